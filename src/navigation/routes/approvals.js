// The approvals inbox. Anyone may be an approver, so these are open to all staff.
import ApprovalScreen from '../../screens/manager/approvals/ApprovalScreen';
import ApprovalsScreen from '../../screens/manager/approvals/ApprovalsScreen';
import StandInScreen from '../../screens/manager/approvals/StandInScreen';
import { STAFF } from './access';

export default [
    { name: 'Approvals', path: 'approvals', access: STAFF, screen: () => ApprovalsScreen },
    { name: 'Approval', path: 'approvals/:id', access: STAFF, screen: () => ApprovalScreen },
    { name: 'StandIn', path: 'stand-in', access: STAFF, screen: () => StandInScreen },
];
