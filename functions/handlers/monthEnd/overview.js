// What needs HR's attention. It reads the same few documents at any company size.
import { noInput } from '../../domain/input.js';
import { concernsOf } from '../../domain/monthEnd/attention.js';
import { HR } from '../../domain/roles.js';
import { hasSecondFactor } from '../../domain/security/factors.js';
import { activeAdmins } from '../../domain/sources/people.js';
import { db } from '../../lib/admin.js';
import { readRouting } from '../../lib/approvals/index.js';
import { factorsRef } from '../../lib/factors.js';
import { readEach, readList } from '../../lib/store.js';
import { dayIn, todayOf } from '../../lib/zone.js';

const MOST_ADMINS_CHECKED = 100;

const readAdmins = async (context) => {
    const admins = await readList(db, activeAdmins({ orgId: context.org.id, limit: MOST_ADMINS_CHECKED }));
    const factorRefs = admins.map(({ authUserId }) => factorsRef(authUserId));
    // Any request can fall to an admin, so only a sole admin can lack an approver.
    const [factors, soleRouting] = await Promise.all([
        readEach(db, factorRefs),
        admins.length === 1 && readRouting(context, admins[0]),
    ]);
    return admins.map((admin, index) => ({
        ...admin,
        hasSecondFactor: hasSecondFactor(factors[index]),
        hasApprover: !soleRouting || soleRouting.approvers.length > 0,
    }));
};

export const listConcerns = {
    access: HR,
    input: noInput,
    transaction: false,
    reads: ({ org }) => ({
        headcount: org.catalog('headcount'),
        sites: org.catalog('sites'),
        leaveTypes: org.catalog('leaveTypes'),
        holidays: org.catalog('holidays'),
    }),
    run: async (context) => {
        const { timezone, createdAt, closedMonths } = context.organization;
        return concernsOf({
            ...context.docs,
            admins: await readAdmins(context),
            callerId: context.me.id,
            closedMonths,
            foundedOn: dayIn(timezone, createdAt),
            today: todayOf(context),
        });
    },
};
