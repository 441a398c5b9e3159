// HR's payroll: a month's drafts and issued payslips, and the changes to them.
import { decimalsOf } from '@staffroom/functions/domain/payslips/money';
import { draftInput, withdrawalInput } from '@staffroom/functions/domain/payslips/payslip';
import {
    payroll,
    payrollEntries,
    payrollEntry,
    recentPayrolls,
} from '@staffroom/functions/domain/sources/payslips';
import { t } from 'i18next';
import * as v from 'valibot';
import { act } from '../services/action.service';
import { actUntilDone } from '../services/batches.service';
import { newId } from '../utils/newId';
import { combined } from './combined';
import { useAction, useLive, useLivePages } from './data';
import { useActionForm } from './form';
import { FORGET_AT_ONCE } from './payslips';
import { useEmployee } from './session';

export const usePayroll = (period) => useLive(payroll, { period }, FORGET_AT_ONCE);

export const useRecentPayrolls = () => useLive(recentPayrolls, {}, FORGET_AT_ONCE);

export const usePayrollEntries = (period, list) =>
    useLivePages(payrollEntries, { period, list }, FORGET_AT_ONCE);

/** One person's month, as `{ person, draft, issued }`. */
export const usePayrollEntry = ({ period, employeeId }) =>
    combined({
        person: useEmployee(employeeId),
        draft: useLive(payrollEntry, { period, employeeId, list: 'drafts' }, FORGET_AT_ONCE),
        issued: useLive(payrollEntry, { period, employeeId, list: 'issued' }),
    });

export const blankLine = (kind) => ({ kind, label: '', amount: '' });

const asTyped = ({ currency, gross, net, lines }) => {
    const typed = (amount) => amount.toFixed(decimalsOf(currency));
    return {
        currency,
        gross: typed(gross),
        net: typed(net),
        lines: lines.map((line) => ({ ...line, amount: typed(line.amount) })),
    };
};

// With a point or a comma as the decimal mark, 3,000 would pass for 3 and still add up.
const ungrouped = v.pipe(
    v.string(),
    v.check((typed) => !/\d[.,]\d{3}\s*$/.test(typed), 'payslips.grouped'),
);

const ungroupedDraft = v.pipe(
    v.looseObject({ gross: ungrouped, net: ungrouped, lines: v.array(v.looseObject({ amount: ungrouped })) }),
    draftInput,
);

const typedDraft = v.lazy(({ currency }) => (decimalsOf(currency) < 3 ? ungroupedDraft : draftInput));

export const usePayslipForm = ({ period, employeeId, draft, currency, onDone }) => {
    const blank = {
        currency,
        gross: '',
        net: '',
        lines: [{ ...blankLine('earning'), label: t('payslips.form.basicPay') }],
    };
    return useActionForm({
        schema: typedDraft,
        defaults: {
            ...(draft ? asTyped(draft) : blank),
            id: draft?.draftId ?? newId(),
            period,
            employeeId,
            reason: draft?.reason ?? '',
        },
        send: (input) => act('savePayslipDraft', input),
        success: t('payslips.form.saved'),
        onDone,
    });
};

export const useDiscardDraft = () =>
    useAction(({ period, employeeId }) => act('discardPayslipDraft', { period, employeeId }), {
        success: t('payslips.discard.done'),
    });

/** `action` is `publishPayroll` or `discardPayroll`, and takes the month's summary as HR reviewed it. */
export const useSettlePayroll = (action) =>
    useAction(({ period, version }) => actUntilDone(action, { period, version }), {
        success: t(`payslips.${action}.done`),
    });

export const useWithdrawalForm = ({ period, employeeId, correction }, onDone) =>
    useActionForm({
        schema: withdrawalInput,
        defaults: { period, employeeId, correction, reason: '' },
        send: (input) => act('withdrawPayslip', input),
        success: t('payslips.withdraw.done'),
        onDone,
    });
