// Attendance beyond its tab, and HR's sites.
import MissingClockOutsScreen from '../../screens/admin/attendance/MissingClockOutsScreen';
import SiteFormScreen from '../../screens/admin/attendance/SiteFormScreen';
import SitesScreen from '../../screens/admin/attendance/SitesScreen';
import AttendanceDayScreen from '../../screens/employee/attendance/AttendanceDayScreen';
import CorrectionScreen from '../../screens/employee/attendance/CorrectionScreen';
import PersonMonthsScreen from '../../screens/manager/attendance/PersonMonthsScreen';
import { HR, STAFF } from './access';

export default [
    { name: 'AttendanceDay', path: 'attendance/days/:id', access: STAFF, screen: () => AttendanceDayScreen },
    { name: 'Correction', path: 'attendance/correct/:day', access: STAFF, screen: () => CorrectionScreen },
    {
        name: 'EmployeeAttendance',
        path: 'attendance/people/:id',
        access: STAFF,
        screen: () => PersonMonthsScreen,
    },
    {
        name: 'MissingClockOuts',
        path: 'admin/missing-clock-outs',
        access: HR,
        screen: () => MissingClockOutsScreen,
    },
    { name: 'Sites', path: 'admin/sites', access: HR, screen: () => SitesScreen },
    { name: 'SiteForm', path: 'admin/site', access: HR, screen: () => SiteFormScreen },
];
