// Importing employees or payslips from a file.
import { HR } from './access';

export default [
    {
        name: 'Import',
        path: 'admin/import/:kind(employees|payslips)',
        access: HR,
        screen: () => require('../../screens/admin/imports/ImportScreen').default,
    },
];
