// Choosing whom to write to.
import { foldText, matcherFor } from '@staffroom/functions/domain/search';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ListPage, ListRow, Panel, SearchBox } from '../../../components/kit';
import PersonPortrait from '../../../components/people/PersonPortrait';
import ConversationPortrait from '../../../components/chat/ConversationPortrait';
import { useMessagePerson } from '../../../hooks/chat';
import { useDirectory } from '../../../hooks/directory';
import { useAccount } from '../../../hooks/session';

const NewConversationScreen = ({ navigation }) => {
    const { t } = useTranslation();
    const { employeeId } = useAccount();
    const directory = useDirectory();
    const messagePerson = useMessagePerson({ replacesScreen: true });
    const [search, setSearch] = useState('');
    const people = directory.data?.people;
    const folded = useMemo(
        () => people?.map(({ fullName, title }) => foldText(`${fullName} ${title ?? ''}`)),
        [people],
    );
    const matches = matcherFor(search);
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
            items={people?.filter(({ id }, index) => id !== employeeId && matches(folded[index]))}
            scrollsToTopOn={search}
            renderRow={(person) => (
                <ListRow
                    leading={<PersonPortrait person={person} />}
                    title={person.fullName}
                    subtitle={person.title}
                    onPress={() => messagePerson(person.id)}
                />
            )}
            empty={
                search
                    ? { icon: 'magnify', title: t('common.noMatches'), message: t('common.noMatchesHint') }
                    : { title: t('common.nothingYet'), message: t('chat.noColleagues') }
            }
        />
    );
};

export default NewConversationScreen;
