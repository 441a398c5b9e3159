// Choosing whom to write to.
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import ConversationPortrait from '../../../components/chat/ConversationPortrait';
import { ListPage, ListRow, Panel, SearchBox, noMatches } from '../../../components/kit';
import PersonPortrait from '../../../components/people/PersonPortrait';
import { useMessagePerson } from '../../../hooks/chat';
import { useDirectorySearch } from '../../../hooks/directory';
import { useAccount } from '../../../hooks/session';

const NewConversationScreen = ({ navigation }) => {
    const { t } = useTranslation();
    const { employeeId } = useAccount();
    const messagePerson = useMessagePerson({ replacesScreen: true });
    const [search, setSearch] = useState('');
    const { directory, people } = useDirectorySearch(search);
    return (
        <ListPage
            title={t('chat.new')}
            toolbar={<SearchBox label={t('chat.searchPeople')} onSearch={setSearch} />}
            header={
                search ? null : (
                    <Panel>
                        <ListRow
                            leading={<ConversationPortrait size={40} />}
                            title={t('chat.group.new')}
                            onPress={() => navigation.replace('NewGroup')}
                        />
                    </Panel>
                )
            }
            query={directory}
            items={people.filter(({ id }) => id !== employeeId)}
            scrollsToTopOn={search}
            renderRow={(person) => (
                <ListRow
                    leading={<PersonPortrait person={person} />}
                    title={person.fullName}
                    subtitle={person.title}
                    onPress={() => messagePerson(person.id)}
                />
            )}
            empty={search ? noMatches(t) : { title: t('common.nothingYet'), message: t('chat.noColleagues') }}
        />
    );
};

export default NewConversationScreen;
