// The tabs. Each icon also has an `-outline` form, shown while its tab is not the open one.
import AttendanceScreen from '../screens/employee/attendance/AttendanceScreen';
import ConversationsScreen from '../screens/employee/chat/ConversationsScreen';
import DirectoryScreen from '../screens/employee/directory/DirectoryScreen';
import HomeScreen from '../screens/employee/home/HomeScreen';
import ProfileScreen from '../screens/employee/profile/ProfileScreen';

export const tabs = [
    { name: 'Home', path: '', icon: 'home', screen: () => HomeScreen },
    { name: 'Attendance', path: 'attendance', icon: 'clock', screen: () => AttendanceScreen },
    { name: 'Directory', path: 'directory', icon: 'account-group', screen: () => DirectoryScreen },
    { name: 'Chat', path: 'chat', icon: 'message-text', screen: () => ConversationsScreen },
    { name: 'Profile', path: 'profile', icon: 'account-circle', screen: () => ProfileScreen },
];
