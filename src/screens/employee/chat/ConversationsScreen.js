// The Chat tab: this person's conversations, newest first.
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import ConversationRow from '../../../components/chat/ConversationRow';
import { IconButton, ListPage, SearchBox, noMatches } from '../../../components/kit';
import { useConversations } from '../../../hooks/chat';
import { usePhoneDay } from '../../../hooks/time';

const ConversationsScreen = ({ navigation }) => {
    const { t } = useTranslation();
    const today = usePhoneDay();
    const [search, setSearch] = useState('');
    const conversations = useConversations(search);
    const action = { label: t('chat.new'), onPress: () => navigation.navigate('NewConversation') };
    return (
        <ListPage
            title={t('common.tabs.Chat')}
            actions={<IconButton icon="square-edit-outline" tone="accent" {...action} />}
            toolbar={
                search || conversations.data?.length > 0 ? (
                    <SearchBox label={t('chat.search')} onSearch={setSearch} />
                ) : null
            }
            query={conversations}
            scrollsToTopOn={search}
            renderRow={(conversation) => (
                <ConversationRow
                    conversation={conversation}
                    today={today}
                    onPress={() =>
                        navigation.navigate('Conversation', {
                            id: conversation.id,
                            personId: conversation.peer?.id,
                        })
                    }
                />
            )}
            empty={
                search
                    ? { ...noMatches(t), action }
                    : {
                          icon: 'message-text-outline',
                          title: t('common.nothingYet'),
                          message: t('chat.emptyHint'),
                          action,
                      }
            }
        />
    );
};

export default ConversationsScreen;
