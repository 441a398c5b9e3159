// Leave, who is out, leave types and public holidays.
import { HR, STAFF } from './access';

export default [
    {
        name: 'Leave',
        path: 'leave',
        access: STAFF,
        screen: () => require('../../screens/employee/leave/LeaveScreen').default,
    },
    {
        name: 'LeaveForm',
        path: 'leave/apply',
        access: STAFF,
        screen: () => require('../../screens/employee/leave/LeaveFormScreen').default,
    },
    {
        name: 'LeaveRequest',
        path: 'leave/requests/:id',
        access: STAFF,
        screen: () => require('../../screens/employee/leave/LeaveRequestScreen').default,
    },
    {
        name: 'WhoIsOut',
        path: 'leave/who-is-out',
        access: STAFF,
        screen: () => require('../../screens/employee/leave/WhoIsOutScreen').default,
    },
    {
        name: 'MyHolidays',
        path: 'leave/holidays',
        access: STAFF,
        screen: () => require('../../screens/employee/leave/MyHolidaysScreen').default,
    },
    {
        name: 'EmployeeLeave',
        path: 'admin/employees/:id/leave',
        access: HR,
        screen: () => require('../../screens/admin/leave/EmployeeLeaveScreen').default,
    },
    {
        name: 'LeaveTypes',
        path: 'admin/leave-types',
        access: HR,
        screen: () => require('../../screens/admin/leave/LeaveTypesScreen').default,
    },
    {
        name: 'LeaveType',
        path: 'admin/leave-types/edit/:id?',
        access: HR,
        screen: () => require('../../screens/admin/leave/LeaveTypeScreen').default,
    },
    {
        name: 'Holidays',
        path: 'admin/holidays',
        access: HR,
        screen: () => require('../../screens/admin/leave/HolidaysScreen').default,
    },
    {
        name: 'HolidayCalendar',
        path: 'admin/holidays/:id',
        access: HR,
        screen: () => require('../../screens/admin/leave/HolidayCalendarScreen').default,
    },
    {
        name: 'LoadHolidays',
        path: 'admin/holidays/:id/load/:year',
        access: HR,
        screen: () => require('../../screens/admin/leave/LoadHolidaysScreen').default,
    },
];
