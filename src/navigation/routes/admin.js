// HR's menu.
import AdminScreen from '../../screens/admin/AdminScreen';
import { HR } from './access';

export default [{ name: 'Admin', path: 'admin', access: HR, screen: () => AdminScreen }];
