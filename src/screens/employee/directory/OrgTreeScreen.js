// The departments as they nest. Tapping one shows its people. With an `id`, it shows that one's place.
import { itemOf } from '@staffroom/functions/domain/catalog';
import { branchesAround, branchesOf, treeRows } from '@staffroom/functions/domain/people/orgTree';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import TreeRow from '../../../components/directory/TreeRow';
import { Button, ListPage } from '../../../components/kit';
import { useDirectory } from '../../../hooks/directory';
import { useCatalog, useIsHr } from '../../../hooks/session';

const OrgTreeScreen = ({ navigation, route }) => {
    const { t } = useTranslation();
    const directory = useDirectory();
    const departments = useCatalog('departments');
    const isHr = useIsHr();
    const [openIds, setOpenIds] = useState([route.params?.id]);
    const people = directory.data?.people;
    const branches = useMemo(() => branchesOf(departments.data, people ?? []), [departments.data, people]);
    const focus = itemOf(departments.data, route.params?.id);
    const shown = focus ? branchesAround(branches, departments.data, focus.id) : branches;
    const toggle = (id) =>
        setOpenIds(openIds.includes(id) ? openIds.filter((each) => each !== id) : [...openIds, id]);
    return (
        <ListPage
            title={t('directory.tree.title')}
            subtitle={people && t('directory.people', { count: people.length })}
            actions={
                focus ? (
                    <Button
                        compact
                        variant="quiet"
                        label={t('common.seeAll')}
                        onPress={() => navigation.replaceParams({})}
                    />
                ) : null
            }
            query={[directory, departments]}
            items={shown.some(({ name }) => name) ? treeRows(shown, openIds) : []}
            renderRow={(row) => (
                <TreeRow row={row} head={directory.data.byId[row.branch?.headEmployeeId]} onToggle={toggle} />
            )}
            empty={{
                icon: 'sitemap-outline',
                title: t('common.nothingYet'),
                message: t('directory.tree.empty'),
                action: isHr && {
                    label: t('directory.tree.add'),
                    onPress: () => navigation.navigate('Departments'),
                },
            }}
        />
    );
};

export default OrgTreeScreen;
