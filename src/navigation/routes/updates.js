// Announcements and insights, and HR's screens for announcements and the welcome banner.
import AnnouncementFormScreen from '../../screens/admin/updates/AnnouncementFormScreen';
import AnnouncementsScreen from '../../screens/admin/updates/AnnouncementsScreen';
import BannersScreen from '../../screens/admin/updates/BannersScreen';
import AnnouncementScreen from '../../screens/employee/updates/AnnouncementScreen';
import UpdatesScreen from '../../screens/employee/updates/UpdatesScreen';
import { HR, STAFF } from './access';

export default [
    { name: 'Updates', path: 'updates', access: STAFF, screen: () => UpdatesScreen },
    { name: 'Announcement', path: 'updates/:id', access: STAFF, screen: () => AnnouncementScreen },
    { name: 'Announcements', path: 'admin/announcements', access: HR, screen: () => AnnouncementsScreen },
    {
        name: 'AnnouncementForm',
        path: 'admin/announcements/write',
        access: HR,
        screen: () => AnnouncementFormScreen,
    },
    { name: 'Banners', path: 'admin/banners', access: HR, screen: () => BannersScreen },
];
