// Importing employees or payslips from a file.
import ImportScreen from '../../screens/admin/imports/ImportScreen';
import { HR } from './access';

export default [
    {
        name: 'Import',
        path: 'admin/import/:kind(employees|payslips)',
        access: HR,
        screen: () => ImportScreen,
    },
];
