// Draws a `useConversation` query, or says that this person is not in that conversation.
import { useTranslation } from 'react-i18next';
import { QueryState } from '../kit';

const ConversationState = (props) => {
    const { t } = useTranslation();
    const empty = { icon: 'message-off-outline', title: t('chat.closed'), message: t('chat.closedHint') };
    return <QueryState empty={empty} {...props} />;
};

export default ConversationState;
