// Where a person's leave ledger is kept. domain/leave/ledger.js makes the changes to it.
import { leaveLedger } from '../domain/sources/leave.js';
import { db } from './admin.js';

export const ledgerRef = (org, employeeId) => db.doc(leaveLedger({ orgId: org.id, employeeId }).doc);

export const writeLedger = ({ tx, org }, employeeId, { years, adjustments }) =>
    tx.set(ledgerRef(org, employeeId), { orgId: org.id, employeeId, years, adjustments });
