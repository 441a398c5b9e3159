// The approvals inbox, its decisions and stand-ins.
import { countWaiting, isApprover } from '@staffroom/functions/domain/approvals/approvers';
import { decisionInput, reassignmentInput, standInInput } from '@staffroom/functions/domain/approvals/input';
import { MINUTE } from '@staffroom/functions/domain/days';
import { watchedQueues } from '@staffroom/functions/domain/sources/approvals';
import { t } from 'i18next';
import { act } from '../services/action.service';
import { mirrored, useAction, useAnswer, useAnswerPages, useLive, useOutdatedBy } from './data';
import { useActionForm } from './form';
import { useAccount, useToday } from './session';

const ANSWERS = ['listApprovals', 'showApproval', 'findApprovers'].map((action) => ['answer', action]);

/** What waits for the signed-in person, as `counts` by kind and their `total`, kept up to date. */
export const useWaiting = () => {
    const { employeeId: id, role } = useAccount();
    const today = useToday();
    const { data } = useLive(watchedQueues);
    const queues = data ?? [];
    const counts = countWaiting({ id, role }, queues, today);
    return {
        isKnown: Boolean(data),
        hasInbox: isApprover({ id, role }, queues, today),
        counts,
        total: Object.values(counts).reduce((sum, count) => sum + count, 0),
    };
};

// Only the server reads approvals, so a change to a queue is the sign to call the `action` again.
const useFollowQueues = (action) => useOutdatedBy(useLive(watchedQueues).data, ['answer', action]);

/** `view` is `pending`, `history` or, for HR, `everyone`. */
export const useInbox = (view, kind) => {
    useFollowQueues('listApprovals');
    return useAnswerPages('listApprovals', { view, kind }, mirrored(true));
};

export const useApproval = (id) => {
    useFollowQueues('showApproval');
    return useAnswer('showApproval', { id });
};

export const useApprovers = (id) => {
    useFollowQueues('findApprovers');
    return useAnswer('findApprovers', { id });
};

const sendDecision = (decision) => act('decideApproval', decision);

export const useApprove = (id, onDone) =>
    useAction(() => sendDecision({ id, status: 'approved' }).then(onDone), {
        success: t('approvals.approved', { count: 1 }),
        outdates: ANSWERS,
    });

/** Answers `{ refused }`: the id and the refusal of each request that could not be approved. */
export const useApproveSeveral = () =>
    useAction((ids) => act('approveSeveral', { ids }, { timeout: MINUTE }), { outdates: ANSWERS });

export const useRejectionForm = (id, onDone) =>
    useActionForm({
        schema: decisionInput,
        defaults: { id, status: 'rejected', comment: '' },
        send: sendDecision,
        success: t('approvals.rejection.done'),
        outdates: ANSWERS,
        onDone,
    });

export const useReassignmentForm = ({ id, assigneeId }, onDone) =>
    useActionForm({
        schema: reassignmentInput,
        defaults: { id, assigneeId },
        send: (input) => act('reassignApproval', input),
        success: t('approvals.reassignment.done'),
        outdates: ANSWERS,
        onDone,
    });

/** Its data has the stand-in one has `named` and the queues one is `covering`, each until its last day. */
export const useStandIns = () => {
    const { employeeId: id, role } = useAccount();
    const today = useToday();
    const isOwn = (queue) => queue.id === id;
    const select = (queues) => {
        const current = queues.filter(({ standIn }) => standIn?.to >= today);
        return {
            hasTeam: isApprover({ id, role }, queues.filter(isOwn), today),
            named: current.find(isOwn)?.standIn ?? null,
            covering: current.filter((queue) => !isOwn(queue)),
        };
    };
    return useLive(watchedQueues, {}, { select });
};

export const useStandInForm = (named, onDone) => {
    const today = useToday();
    return useActionForm({
        schema: standInInput,
        defaults: { standInId: named?.id ?? null, from: named?.from ?? today, to: named?.to ?? null },
        send: (input) => act('nameStandIn', input),
        success: t('approvals.standIn.saved'),
        onDone,
    });
};

export const useRemoveStandIn = () =>
    useAction(() => act('removeStandIn'), { success: t('approvals.standIn.removed') });
