// How each kind of request is drawn. functions/handlers/approvals/kinds.js decides them. A kind has:
//   summarize(approval)              the words of its inbox row
//   Details({ approval, details })   the panels that show what the server's `describe` gave
// Its names are the strings under `approvals.kinds`.
import correction from '../attendance/approvalKind';
import leave from '../leave/approvalKind';
import timesheet from '../timesheets/approvalKind';

export const KINDS = { leave, timesheet, correction };
