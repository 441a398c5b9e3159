// The kinds of request that the inbox decides. src/components/approvals/kinds.js draws them. A kind has:
//   reads({ org, approval })
//       optional; gives `{ name: ref }`, read in one round trip and handed over as `docs`
//   decide(context, { approval, requester, docs, status, comment })
//       applies the decision, audits it and tells the requester
//   describe(context, { approval, requester, docs })
//       gives what an approver needs to see; it runs outside a transaction
export { default as correction } from '../attendance/approvalKind.js';
export { default as leave } from '../leave/approvalKind.js';
export { default as timesheet } from '../timesheets/approvalKind.js';
