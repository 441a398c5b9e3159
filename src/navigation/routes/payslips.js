// An employee's payslips, and HR's payroll.
import PayrollEntryScreen from '../../screens/admin/payroll/PayrollEntryScreen';
import PayrollScreen from '../../screens/admin/payroll/PayrollScreen';
import PayslipFormScreen from '../../screens/admin/payroll/PayslipFormScreen';
import PayslipDetailScreen from '../../screens/employee/payslips/PayslipDetailScreen';
import PayslipsScreen from '../../screens/employee/payslips/PayslipsScreen';
import { HR, STAFF_AND_LEAVERS } from './access';

export default [
    { name: 'Payslips', path: 'payslips', access: STAFF_AND_LEAVERS, screen: () => PayslipsScreen },
    { name: 'Payslip', path: 'payslips/:id', access: STAFF_AND_LEAVERS, screen: () => PayslipDetailScreen },
    { name: 'Payroll', path: 'admin/payroll', access: HR, screen: () => PayrollScreen },
    {
        name: 'PayrollEntry',
        path: 'admin/payroll/:period/:employeeId',
        access: HR,
        screen: () => PayrollEntryScreen,
    },
    {
        name: 'PayslipForm',
        path: 'admin/payroll/:period/:employeeId/draft',
        access: HR,
        screen: () => PayslipFormScreen,
    },
];
