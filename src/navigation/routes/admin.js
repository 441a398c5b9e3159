// HR's overview and menu, month end, exports and the audit log.
import AdminScreen from '../../screens/admin/AdminScreen';
import AuditLogScreen from '../../screens/admin/audit/AuditLogScreen';
import ExportsScreen from '../../screens/admin/monthEnd/ExportsScreen';
import MonthEndScreen from '../../screens/admin/monthEnd/MonthEndScreen';
import MyChangesScreen from '../../screens/employee/profile/MyChangesScreen';
import { HR, STAFF } from './access';

export default [
    { name: 'Admin', path: 'admin', access: HR, screen: () => AdminScreen },
    { name: 'MonthEnd', path: 'admin/month-end', access: HR, screen: () => MonthEndScreen },
    { name: 'Exports', path: 'admin/exports', access: HR, screen: () => ExportsScreen },
    { name: 'AuditLog', path: 'admin/audit-log', access: HR, screen: () => AuditLogScreen },
    { name: 'MyChanges', path: 'my-changes', access: STAFF, screen: () => MyChangesScreen },
];
