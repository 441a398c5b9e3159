// HR's overview, closing a month, exports and the audit log.
export { listOwnChanges, searchAuditLog } from './auditLog.js';
export { closeMonth, reopenMonth } from './closing.js';
export { readExportPart, startExport } from './exports.js';
export { listConcerns } from './overview.js';
export { compareTimesheets, reviewMonth } from './review.js';
