// Giving back the leave that was booked for after a leaver's last day.
import { leaverRefundOf } from '../../domain/leave/revisions.js';
import { leaveEndingAfter } from '../../domain/sources/leave.js';
import { db } from '../../lib/admin.js';
import { readList } from '../../lib/store.js';
import { reviseInTurn } from './revise.js';

export const releaseLeaveAfter = async (context, employeeId, day) => {
    const requests = await readList(db, leaveEndingAfter({ orgId: context.org.id, employeeId, day }));
    await reviseInTurn(context, requests, { event: 'released', revisionOf: leaverRefundOf });
};
