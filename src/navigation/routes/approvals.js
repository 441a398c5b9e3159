// The approvals inbox. Anyone may be an approver, so these are open to all staff.
import { STAFF } from './access';

export default [
    {
        name: 'Approvals',
        path: 'approvals',
        access: STAFF,
        screen: () => require('../../screens/manager/approvals/ApprovalsScreen').default,
    },
    {
        name: 'Approval',
        path: 'approvals/:id',
        access: STAFF,
        screen: () => require('../../screens/manager/approvals/ApprovalScreen').default,
    },
    {
        name: 'StandIn',
        path: 'stand-in',
        access: STAFF,
        screen: () => require('../../screens/manager/approvals/StandInScreen').default,
    },
];
