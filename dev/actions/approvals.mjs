// Valid calls of the approvals' actions.
import { addDays } from '../../functions/domain/days.js';
import { actFreely, addReport, byHr, byManager, privately, thisWeek, today } from './setUp.mjs';

const openRequest = async (company) =>
    (await (await addReport(company)).act('submitTimesheet', thisWeek())).approvalId;

const aboutRequest = (fields) =>
    privately(byManager(async (company) => ({ id: await openRequest(company), ...fields })));

const cover = ({ colleague }) => ({
    standInId: colleague.id,
    from: addDays(today(), 7),
    to: addDays(today(), 14),
});

export const decideApproval = aboutRequest({ status: 'approved', comment: 'Thank you' });

export const showApproval = aboutRequest();

export const findApprovers = aboutRequest();

export const approveSeveral = byManager(async (company) => ({
    ids: [await openRequest(company), await openRequest(company)],
}));

export const listApprovals = byManager(() => ({ view: 'pending' }));

export const reassignApproval = byHr(async (company) => ({
    id: await openRequest(company),
    assigneeId: company.colleague.id,
}));

export const nameStandIn = byManager(async (company) => {
    await actFreely(company.manager, 'removeStandIn');
    return cover(company);
});

export const removeStandIn = byManager(async (company) => {
    await actFreely(company.manager, 'nameStandIn', cover(company));
});
