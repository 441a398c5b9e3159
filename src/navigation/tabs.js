// The tabs. Each icon also has an `-outline` form, shown while its tab is not the open one.

export const tabs = [
    {
        name: 'Home',
        path: '',
        icon: 'home',
        screen: () => require('../screens/employee/home/HomeScreen').default,
    },
    {
        name: 'Attendance',
        path: 'attendance',
        icon: 'clock',
        screen: () => require('../screens/employee/attendance/AttendanceScreen').default,
    },
    {
        name: 'Directory',
        path: 'directory',
        icon: 'account-group',
        screen: () => require('../screens/employee/directory/DirectoryScreen').default,
    },
    {
        name: 'Chat',
        path: 'chat',
        icon: 'message-text',
        screen: () => require('../screens/employee/chat/ConversationsScreen').default,
    },
    {
        name: 'Profile',
        path: 'profile',
        icon: 'account-circle',
        screen: () => require('../screens/employee/profile/ProfileScreen').default,
    },
];
