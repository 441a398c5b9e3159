// Chat, beyond its tab.
import { STAFF } from './access';

export default [
    {
        name: 'NewConversation',
        path: 'new-chat',
        access: STAFF,
        screen: () => require('../../screens/employee/chat/NewConversationScreen').default,
    },
    {
        name: 'NewGroup',
        path: 'new-group',
        access: STAFF,
        screen: () => require('../../screens/employee/chat/NewGroupScreen').default,
    },
    {
        name: 'Conversation',
        path: 'chat/:id',
        access: STAFF,
        screen: () => require('../../screens/employee/chat/ConversationScreen').default,
    },
    {
        name: 'ConversationDetails',
        path: 'chat/:id/details',
        access: STAFF,
        screen: () => require('../../screens/employee/chat/ConversationDetailsScreen').default,
    },
];
