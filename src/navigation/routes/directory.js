// Colleagues' cards and the org tree.
import { STAFF } from './access';

export default [
    {
        name: 'Person',
        path: 'people/:id',
        access: STAFF,
        screen: () => require('../../screens/employee/directory/PersonScreen').default,
    },
    {
        name: 'OrgTree',
        path: 'org-tree',
        access: STAFF,
        screen: () => require('../../screens/employee/directory/OrgTreeScreen').default,
    },
];
