// HR's overview and menu, month end, exports and the audit log.
import { HR, STAFF } from './access';

export default [
    {
        name: 'Admin',
        path: 'admin',
        access: HR,
        screen: () => require('../../screens/admin/AdminScreen').default,
    },
    {
        name: 'MonthEnd',
        path: 'admin/month-end',
        access: HR,
        screen: () => require('../../screens/admin/monthEnd/MonthEndScreen').default,
    },
    {
        name: 'Exports',
        path: 'admin/exports',
        access: HR,
        screen: () => require('../../screens/admin/monthEnd/ExportsScreen').default,
    },
    {
        name: 'AuditLog',
        path: 'admin/audit-log',
        access: HR,
        screen: () => require('../../screens/admin/audit/AuditLogScreen').default,
    },
    {
        name: 'MyChanges',
        path: 'my-changes',
        access: STAFF,
        screen: () => require('../../screens/employee/profile/MyChangesScreen').default,
    },
];
