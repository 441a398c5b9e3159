// The weekly timesheet.
import TimesheetScreen from '../../screens/employee/timesheet/TimesheetScreen';
import { STAFF } from './access';

export default [{ name: 'Timesheet', path: 'timesheet/:id?', access: STAFF, screen: () => TimesheetScreen }];
