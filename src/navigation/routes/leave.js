// Leave, who is out, leave types and public holidays.
import EmployeeLeaveScreen from '../../screens/admin/leave/EmployeeLeaveScreen';
import HolidayCalendarScreen from '../../screens/admin/leave/HolidayCalendarScreen';
import HolidaysScreen from '../../screens/admin/leave/HolidaysScreen';
import LeaveTypeScreen from '../../screens/admin/leave/LeaveTypeScreen';
import LeaveTypesScreen from '../../screens/admin/leave/LeaveTypesScreen';
import LoadHolidaysScreen from '../../screens/admin/leave/LoadHolidaysScreen';
import LeaveFormScreen from '../../screens/employee/leave/LeaveFormScreen';
import LeaveRequestScreen from '../../screens/employee/leave/LeaveRequestScreen';
import LeaveScreen from '../../screens/employee/leave/LeaveScreen';
import MyHolidaysScreen from '../../screens/employee/leave/MyHolidaysScreen';
import WhoIsOutScreen from '../../screens/employee/leave/WhoIsOutScreen';
import { HR, STAFF } from './access';

export default [
    { name: 'Leave', path: 'leave', access: STAFF, screen: () => LeaveScreen },
    { name: 'LeaveForm', path: 'leave/apply', access: STAFF, screen: () => LeaveFormScreen },
    { name: 'LeaveRequest', path: 'leave/requests/:id', access: STAFF, screen: () => LeaveRequestScreen },
    { name: 'WhoIsOut', path: 'leave/who-is-out', access: STAFF, screen: () => WhoIsOutScreen },
    { name: 'MyHolidays', path: 'leave/holidays', access: STAFF, screen: () => MyHolidaysScreen },
    {
        name: 'EmployeeLeave',
        path: 'admin/employees/:id/leave',
        access: HR,
        screen: () => EmployeeLeaveScreen,
    },
    { name: 'LeaveTypes', path: 'admin/leave-types', access: HR, screen: () => LeaveTypesScreen },
    { name: 'LeaveType', path: 'admin/leave-types/edit/:id?', access: HR, screen: () => LeaveTypeScreen },
    { name: 'Holidays', path: 'admin/holidays', access: HR, screen: () => HolidaysScreen },
    { name: 'HolidayCalendar', path: 'admin/holidays/:id', access: HR, screen: () => HolidayCalendarScreen },
    {
        name: 'LoadHolidays',
        path: 'admin/holidays/:id/load/:year',
        access: HR,
        screen: () => LoadHolidaysScreen,
    },
];
