// Attendance beyond its tab, and HR's sites.
import { HR, STAFF } from './access';

export default [
    {
        name: 'AttendanceDay',
        path: 'attendance/days/:id',
        access: STAFF,
        screen: () => require('../../screens/employee/attendance/AttendanceDayScreen').default,
    },
    {
        name: 'Correction',
        path: 'attendance/correct/:day',
        access: STAFF,
        screen: () => require('../../screens/employee/attendance/CorrectionScreen').default,
    },
    {
        name: 'EmployeeAttendance',
        path: 'attendance/people/:id',
        access: STAFF,
        screen: () => require('../../screens/manager/attendance/PersonMonthsScreen').default,
    },
    {
        name: 'MissingClockOuts',
        path: 'admin/missing-clock-outs',
        access: HR,
        screen: () => require('../../screens/admin/attendance/MissingClockOutsScreen').default,
    },
    {
        name: 'Sites',
        path: 'admin/sites',
        access: HR,
        screen: () => require('../../screens/admin/attendance/SitesScreen').default,
    },
    {
        name: 'SiteForm',
        path: 'admin/site',
        access: HR,
        screen: () => require('../../screens/admin/attendance/SiteFormScreen').default,
    },
];
