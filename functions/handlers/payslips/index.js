// Payslips: drafting, publishing, opening and withdrawing them.
export { discardPayslipDraft, savePayslipDraft } from './drafts.js';
export { getPayslip } from './getPayslip.js';
export { discardPayroll, publishPayroll } from './payroll.js';
export { withdrawPayslip } from './withdrawPayslip.js';
