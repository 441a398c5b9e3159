// Announcements and insights, and HR's screens for announcements and the welcome banner.
import { HR, STAFF } from './access';

export default [
    {
        name: 'Updates',
        path: 'updates',
        access: STAFF,
        screen: () => require('../../screens/employee/updates/UpdatesScreen').default,
    },
    {
        name: 'Announcement',
        path: 'updates/:id',
        access: STAFF,
        screen: () => require('../../screens/employee/updates/AnnouncementScreen').default,
    },
    {
        name: 'Announcements',
        path: 'admin/announcements',
        access: HR,
        screen: () => require('../../screens/admin/updates/AnnouncementsScreen').default,
    },
    {
        name: 'AnnouncementForm',
        path: 'admin/announcements/write',
        access: HR,
        screen: () => require('../../screens/admin/updates/AnnouncementFormScreen').default,
    },
    {
        name: 'Banners',
        path: 'admin/banners',
        access: HR,
        screen: () => require('../../screens/admin/updates/BannersScreen').default,
    },
];
