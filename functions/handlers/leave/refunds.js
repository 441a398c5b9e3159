// Giving back the leave that was booked for after a leaver's last day.
import { leaverRefundOf } from '../../domain/leave/revisions.js';
import { leaveChargedOn, leaveEndingAfter } from '../../domain/sources/leave.js';
import { db } from '../../lib/admin.js';
import { readList } from '../../lib/store.js';
import { reviseInTurn } from './revise.js';
import { sweep } from './sweep.js';

const RELEASE = { event: 'released', revisionOf: leaverRefundOf };

export const releaseLeaveAfter = async (context, employeeId, day) => {
    const requests = await readList(db, leaveEndingAfter({ orgId: context.org.id, employeeId, day }));
    await reviseInTurn(context, requests, RELEASE);
};

/** The same for every leaver who is still charged for any of the dates. */
export const releaseLeaveOn = (context, dates) =>
    sweep(context, null, { ...RELEASE, dates, source: leaveChargedOn });
