// Correcting attendance.
import { correctionInput, endedShiftInput } from '@staffroom/functions/domain/attendance/corrections';
import { wallClockOf } from '@staffroom/functions/domain/attendance/shifts';
import { t } from 'i18next';
import { act } from '../services/action.service';
import { requestCorrection } from '../services/attendance.service';
import { newId } from '../utils/newId';
import { useAction } from './data';
import { useActionForm } from './form';

export const correctionDefaults = (day, shift) => {
    const left = shift?.out && wallClockOf(shift.out);
    return {
        id: newId(),
        day,
        shiftId: shift?.id ?? null,
        inTime: shift ? wallClockOf(shift.in).time : null,
        inOccurrence: null,
        outDay: left?.day ?? day,
        outTime: left?.time ?? null,
        outOccurrence: null,
        reason: '',
    };
};

/** One's own correction is a request. With someone else's `employeeId`, it is HR's and applies at once. */
const sendingFor = (employeeId) => ({
    send: employeeId ? (input) => act('correctAttendance', { ...input, employeeId }) : requestCorrection,
    success: t(employeeId ? 'attendance.correction.saved' : 'attendance.correction.sent'),
});

export const useCorrectionForm = ({ day, shift, employeeId, onDone }) =>
    useActionForm({
        schema: shift && !shift.out ? correctionInput : endedShiftInput,
        defaults: correctionDefaults(day, shift),
        ...sendingFor(employeeId),
        onDone,
    });

export const useRemovalForm = ({ day, shift, employeeId, onDone }) =>
    useActionForm({
        schema: correctionInput,
        defaults: {
            id: newId(),
            day,
            shiftId: shift.id,
            removes: true,
            reason: t('attendance.removal.reason'),
        },
        ...sendingFor(employeeId),
        onDone,
    });

export const useWithdrawCorrection = () =>
    useAction((id) => act('withdrawCorrection', { id }), { success: t('attendance.correction.withdrawn') });
