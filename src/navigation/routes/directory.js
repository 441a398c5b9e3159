// Colleagues' cards and the org tree.
import OrgTreeScreen from '../../screens/employee/directory/OrgTreeScreen';
import PersonScreen from '../../screens/employee/directory/PersonScreen';
import { STAFF } from './access';

export default [
    { name: 'Person', path: 'people/:id', access: STAFF, screen: () => PersonScreen },
    { name: 'OrgTree', path: 'org-tree', access: STAFF, screen: () => OrgTreeScreen },
];
