// An employee's payslips, and HR's payroll.
import { HR, STAFF_AND_LEAVERS } from './access';

export default [
    {
        name: 'Payslips',
        path: 'payslips',
        access: STAFF_AND_LEAVERS,
        screen: () => require('../../screens/employee/payslips/PayslipsScreen').default,
    },
    {
        name: 'Payslip',
        path: 'payslips/:id',
        access: STAFF_AND_LEAVERS,
        screen: () => require('../../screens/employee/payslips/PayslipDetailScreen').default,
    },
    {
        name: 'Payroll',
        path: 'admin/payroll',
        access: HR,
        screen: () => require('../../screens/admin/payroll/PayrollScreen').default,
    },
    {
        name: 'PayrollEntry',
        path: 'admin/payroll/:period/:employeeId',
        access: HR,
        screen: () => require('../../screens/admin/payroll/PayrollEntryScreen').default,
    },
    {
        name: 'PayslipForm',
        path: 'admin/payroll/:period/:employeeId/draft',
        access: HR,
        screen: () => require('../../screens/admin/payroll/PayslipFormScreen').default,
    },
];
