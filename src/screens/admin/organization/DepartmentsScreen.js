// The departments, each indented under the one that it is part of.
import { departmentTree } from '@staffroom/functions/domain/people/departments';
import { useTranslation } from 'react-i18next';
import { Button, ListPage, ListRow } from '../../../components/kit';
import { useDirectory } from '../../../hooks/directory';
import { useCatalog } from '../../../hooks/session';
import { spacing } from '../../../theme';
import { joinFacts } from '../../../utils/format';

// Any deeper, and a narrow phone would have no room for the name.
const DEEPEST_INDENT = 5;

const DepartmentsScreen = ({ navigation }) => {
    const { t } = useTranslation();
    const departments = useCatalog('departments', { select: departmentTree });
    const headcount = useCatalog('headcount');
    const people = useDirectory().data?.byId;
    const add = { label: t('people.departments.add'), onPress: () => navigation.navigate('DepartmentForm') };
    return (
        <ListPage
            title={t('people.departments.title')}
            query={[departments, headcount]}
            footer={departments.data?.length > 0 ? <Button icon="plus" {...add} /> : null}
            empty={{
                icon: 'sitemap-outline',
                title: t('people.departments.empty'),
                message: t('people.departments.emptyHint'),
                action: add,
            }}
            renderRow={({ id, name, depth, headEmployeeId }) => (
                <ListRow
                    icon={depth === 0 ? 'sitemap-outline' : 'subdirectory-arrow-right'}
                    title={name}
                    subtitle={joinFacts(
                        people?.[headEmployeeId]?.fullName,
                        t('people.departments.size', { count: headcount.data.byDepartment[id] ?? 0 }),
                    )}
                    style={{ paddingLeft: spacing.lg * (1 + Math.min(depth, DEEPEST_INDENT)) }}
                    onPress={() => navigation.navigate('DepartmentForm', { id })}
                />
            )}
        />
    );
};

export default DepartmentsScreen;
