// A thread, with the composer pinned under it.
import { useTranslation } from 'react-i18next';
import Composer from '../../../components/chat/Composer';
import ConversationPortrait from '../../../components/chat/ConversationPortrait';
import ConversationState from '../../../components/chat/ConversationState';
import Thread from '../../../components/chat/Thread';
import { Callout, IconButton, PageFrame } from '../../../components/kit';
import { useConversation } from '../../../hooks/chat';
import { joinFacts } from '../../../utils/format';

const ConversationScreen = ({ navigation, route }) => {
    const { t } = useTranslation();
    const query = useConversation(route.params);
    const conversation = query.data;
    if (!conversation) {
        return (
            <PageFrame title={t('common.tabs.Chat')}>
                <ConversationState query={query} />
            </PageFrame>
        );
    }
    const { id, name, peer, memberIds, isMuted } = conversation;
    return (
        <PageFrame
            title={name}
            subtitle={joinFacts(
                peer ? peer.title : t('chat.group.memberCount', { count: memberIds.length }),
                isMuted && t('chat.muted'),
            )}
            leading={<ConversationPortrait peer={peer} size={36} />}
            actions={
                <IconButton
                    icon="information-outline"
                    label={t('chat.details')}
                    onPress={() => navigation.navigate('ConversationDetails', route.params)}
                />
            }
            footer={
                peer?.hasLeft ? (
                    <Callout tone="neutral" message={t('chat.refusals.unreachable')} />
                ) : (
                    <Composer conversation={conversation} />
                )
            }
        >
            <Thread key={id} conversation={conversation} isRefreshing={query.isFetching} />
        </PageFrame>
    );
};

export default ConversationScreen;
