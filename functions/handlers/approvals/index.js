export { approveSeveral, decideApproval } from './decide.js';
export { nameStandIn, reassignApproval, removeStandIn } from './handOver.js';
export { findApprovers, listApprovals, showApproval } from './inbox.js';
