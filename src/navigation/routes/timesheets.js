// The weekly timesheet.
import { STAFF } from './access';

export default [
    {
        name: 'Timesheet',
        path: 'timesheet/:id?',
        access: STAFF,
        screen: () => require('../../screens/employee/timesheet/TimesheetScreen').default,
    },
];
