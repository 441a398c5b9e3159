// A person's balances and requests, and the changes to them.
import { itemOf } from '@staffroom/functions/domain/catalog';
import { yearOf } from '@staffroom/functions/domain/days';
import { adjustmentInput, mayAdjust } from '@staffroom/functions/domain/leave/adjustment';
import { balancesOf } from '@staffroom/functions/domain/leave/balance';
import { previewLeave } from '@staffroom/functions/domain/leave/preview';
import { leaveRequestInput, revocationInput } from '@staffroom/functions/domain/leave/request';
import { leaveTypeInput, typesOf } from '@staffroom/functions/domain/leave/types';
import {
    leaveLedger,
    leaveRequest,
    leaveRequests,
    leaveYear,
} from '@staffroom/functions/domain/sources/leave';
import { t } from 'i18next';
import { useWatch } from 'react-hook-form';
import { act } from '../services/action.service';
import { newId } from '../utils/newId';
import { combined } from './combined';
import { useAction, useAnswer, useLive, useLivePages } from './data';
import { useActionForm } from './form';
import { useAccount, useCatalog, useEmployee, useIsHr, useOrganization, useToday } from './session';

export const useThisYear = () => yearOf(useToday());

export const useLeaveTypes = () => useCatalog('leaveTypes', { select: typesOf });

const useBalanceQueries = (employeeId) => ({
    leaveTypes: useCatalog('leaveTypes'),
    employee: useEmployee(employeeId),
    ledger: useLive(leaveLedger, { employeeId }),
});

export const useLeaveBalances = (employeeId, year) =>
    combined(useBalanceQueries(employeeId), (records) => balancesOf({ ...records, year }));

export const useLeaveRequests = (employeeId) => useLivePages(leaveRequests, { employeeId });

export const useLeaveRequest = (employeeId, id) => useLive(leaveRequest, { employeeId, id });

export const useWhoIsOut = (month, departmentId) =>
    useAnswer('listWhoIsOut', { month, departmentId }, { mirror: true });

/** The `records` that `useLeaveForm` needs. */
export const useLeaveRecords = (employeeId) =>
    combined({
        ...useBalanceQueries(employeeId),
        organization: useOrganization(),
        holidays: useCatalog('holidays'),
    });

const usePreview = (records, draft) => {
    const today = useToday();
    const employeeId = records.employee.id;
    const [first, last] = [draft.startDate, draft.endDate].map((date) => yearOf(date ?? today));
    const leaveYears = {
        [first]: useLive(leaveYear, { employeeId, year: first }).data,
        [last]: useLive(leaveYear, { employeeId, year: last }).data,
    };
    const type = itemOf(records.leaveTypes, draft.leaveTypeId);
    return previewLeave({ ...records, type, today, books: { ledger: records.ledger, leaveYears } }, draft);
};

const WHO_IS_OUT = [
    ['answer', 'listWhoIsOut'],
    ['answer', 'listTeamOnLeave'],
];

/** Applies for one's own leave or, for HR, records someone else's. `preview` follows the fields. */
export const useLeaveForm = ({ records, leaveTypeId, onDone }) => {
    const employeeId = records.employee.id;
    const isOwn = useAccount().employeeId === employeeId;
    const form = useActionForm({
        schema: leaveRequestInput,
        defaults: {
            id: newId(),
            leaveTypeId,
            startDate: null,
            endDate: null,
            startHalf: false,
            endHalf: false,
            reason: '',
        },
        send: (request) =>
            isOwn ? act('applyForLeave', request) : act('recordLeave', { ...request, employeeId }),
        success: t(isOwn ? 'leave.form.submitted' : 'leave.form.recorded'),
        outdates: WHO_IS_OUT,
        onDone,
    });
    return { form, isOwn, preview: usePreview(records, useWatch({ control: form.control })) };
};

export const useCancelLeave = () =>
    useAction((id) => act('cancelOwnLeave', { id }), {
        success: t('leave.cancel.done'),
        outdates: WHO_IS_OUT,
    });

export const useRevokeLeaveForm = ({ id, employeeId }, onDone) =>
    useActionForm({
        schema: revocationInput,
        defaults: { id, employeeId, comment: '' },
        send: (revocation) => act('revokeLeave', revocation),
        success: t('leave.cancel.done'),
        outdates: WHO_IS_OUT,
        onDone,
    });

export const useMayAdjust = (employeeId) => {
    const myId = useAccount().employeeId;
    const isHr = useIsHr();
    const headcount = useCatalog('headcount', { enabled: isHr }).data;
    return isHr && Boolean(headcount) && mayAdjust(myId, employeeId, headcount);
};

/** A phone's number pad has no minus sign, so `isDeduction` supplies it. */
export const useAdjustmentForm = ({ employeeId, leaveTypeId, year }, isDeduction, onDone) =>
    useActionForm({
        schema: adjustmentInput,
        defaults: { id: newId(), employeeId, leaveTypeId, year, days: '', reason: '' },
        send: ({ days, ...adjustment }) =>
            act('adjustLeaveBalance', { ...adjustment, days: isDeduction ? -Math.abs(days) : days }),
        success: t('leave.adjust.done'),
        onDone,
    });

export const useLeaveTypeForm = (type, onDone) => {
    const typed = (days) => (type && !type.uncapped ? String(days) : '');
    return useActionForm({
        schema: leaveTypeInput,
        defaults: {
            ...(type ?? { id: newId(), name: '', uncapped: false, requiresReason: false, retired: false }),
            annualDays: typed(type?.annualDays),
            carryOverCap: typed(type?.carryOverCap),
        },
        isLive: Boolean(type),
        send: (fields) => act('saveLeaveType', fields),
        success: t('leave.types.saved'),
        onDone,
    });
};
