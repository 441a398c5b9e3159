// Leave in the approvals inbox: deciding a request, and what the approver needs to know first.
import { itemOf } from '../../domain/catalog.js';
import { balanceOf } from '../../domain/leave/balance.js';
import { yearsOf } from '../../domain/leave/books.js';
import { demandEmployed, demandOpenDates } from '../../domain/leave/request.js';
import { bookRefs, requestRef, writeRequest } from './books.js';
import { readAbsences, readTeam } from './whoIsOut.js';

export default {
    reads: ({ org, approval: { employeeId, requestId, firstDay, lastDay } }) => ({
        request: requestRef(org, employeeId, requestId),
        ...bookRefs(org, employeeId, { startDate: firstDay, endDate: lastDay }),
    }),

    // The days were reserved on submitting, so the balance is not checked again.
    decide: (context, { requester, docs, status, comment }) => {
        const { organization, me, now } = context;
        if (status === 'approved') {
            demandOpenDates(organization, docs.request);
            demandEmployed(requester, docs.request);
        }
        writeRequest(
            context,
            { ...docs, employee: requester },
            {
                change: { status, comment, approverId: me.id, decidedAt: now },
                step: { event: status, comment },
                notice: `${me.fullName} ${status} your leave`,
            },
        );
    },

    describe: async (context, { requester, docs: { request, ledger, leaveTypes } }) => {
        const type = itemOf(leaveTypes, request.leaveTypeId);
        const { people, cutAt } = await readTeam(context.org, requester);
        return {
            request,
            typeName: type.name,
            balances: yearsOf(request).map((year) => {
                const { lines, ...figures } = balanceOf({ ledger, employee: requester, type, year });
                return figures;
            }),
            othersOut: await readAbsences(
                context,
                people.filter(({ id }) => id !== requester.id),
                request,
            ),
            cutAt,
        };
    },
};
