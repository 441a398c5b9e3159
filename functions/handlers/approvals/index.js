// The approvals inbox: reading it, deciding, reassigning and stand-ins.
export { approveSeveral, decideApproval } from './decide.js';
export { nameStandIn, reassignApproval, removeStandIn } from './handOver.js';
export { findApprovers, listApprovals, showApproval } from './inbox.js';
