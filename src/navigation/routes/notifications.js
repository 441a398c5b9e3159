// The list behind Home's bell.
import { STAFF } from './access';

export default [
    {
        name: 'Notifications',
        path: 'notifications',
        access: STAFF,
        screen: () => require('../../screens/employee/notifications/NotificationsScreen').default,
    },
];
