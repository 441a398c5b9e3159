// Chat, beyond its tab.
import ConversationDetailsScreen from '../../screens/employee/chat/ConversationDetailsScreen';
import ConversationScreen from '../../screens/employee/chat/ConversationScreen';
import NewConversationScreen from '../../screens/employee/chat/NewConversationScreen';
import NewGroupScreen from '../../screens/employee/chat/NewGroupScreen';
import { STAFF } from './access';

export default [
    { name: 'NewConversation', path: 'new-chat', access: STAFF, screen: () => NewConversationScreen },
    { name: 'NewGroup', path: 'new-group', access: STAFF, screen: () => NewGroupScreen },
    { name: 'Conversation', path: 'chat/:id', access: STAFF, screen: () => ConversationScreen },
    {
        name: 'ConversationDetails',
        path: 'chat/:id/details',
        access: STAFF,
        screen: () => ConversationDetailsScreen,
    },
];
