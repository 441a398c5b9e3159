// Everyone in the organization, searched on the phone.
import { itemOf } from '@staffroom/functions/domain/catalog';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import PersonRow from '../../../components/directory/PersonRow';
import { Button, ListPage, SearchBox, noMatches } from '../../../components/kit';
import { useDirectorySearch } from '../../../hooks/directory';
import { joinFacts } from '../../../utils/format';

const DirectoryScreen = ({ navigation }) => {
    const { t } = useTranslation();
    const [wanted, setWanted] = useState('');
    const { directory, departments, people } = useDirectorySearch(wanted);
    const items = useMemo(
        () =>
            people.length > 0
                ? [{ id: 'count', heading: t('directory.people', { count: people.length }) }].concat(people)
                : [],
        [people, t],
    );
    return (
        <ListPage
            title={t('common.tabs.Directory')}
            actions={
                <Button
                    compact
                    variant="quiet"
                    icon="sitemap-outline"
                    label={t('directory.tree.title')}
                    onPress={() => navigation.navigate('OrgTree')}
                />
            }
            toolbar={
                <SearchBox
                    label={t('directory.search')}
                    placeholder={t('directory.searchHint')}
                    onSearch={setWanted}
                />
            }
            query={directory}
            items={items}
            scrollsToTopOn={wanted}
            renderRow={(person) => (
                <PersonRow
                    person={person}
                    subtitle={joinFacts(person.title, itemOf(departments, person.departmentId)?.name)}
                />
            )}
            empty={noMatches(t)}
        />
    );
};

export default DirectoryScreen;
