// The list behind Home's bell.
import NotificationsScreen from '../../screens/employee/notifications/NotificationsScreen';
import { STAFF } from './access';

export default [
    { name: 'Notifications', path: 'notifications', access: STAFF, screen: () => NotificationsScreen },
];
