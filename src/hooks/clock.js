// Clocking in and out, and the two questions that a tap can lead to.
import { noteText, openShiftOf } from '@staffroom/functions/domain/attendance/clock';
import { endedShiftInput } from '@staffroom/functions/domain/attendance/corrections';
import { isOverdue } from '@staffroom/functions/domain/attendance/shifts';
import { t } from 'i18next';
import { useEffect, useState } from 'react';
import * as v from 'valibot';
import { serverNow } from '../context/sessionStore';
import { requestCorrection, sendClockEvent } from '../services/attendance.service';
import { stampTime } from '../utils/attendanceText';
import { newId } from '../utils/newId';
import { showToast } from '../utils/toast';
import { correctionDefaults } from './corrections';
import { useAction } from './data';
import { useActionForm } from './form';
import { useCatalogItems } from './session';

const QUESTIONS = { 'attendance.noteRequired': 'note', 'attendance.leavingTimeNeeded': 'leavingTime' };

/**
 * The event that follows `clock`. Every try sends the same id, so mount it afresh when the clock changes.
 * `question` is `note` or `leavingTime` while a tap is waiting for that answer.
 */
export const useNextClockEvent = (clock) => {
    const sites = useCatalogItems('sites').data;
    const [id] = useState(newId);
    const [question, setQuestion] = useState(null);
    const open = openShiftOf(clock);
    const type = open ? 'out' : 'in';

    const send = async ({ note }) => {
        const { shifts } = await sendClockEvent({ id, type, note }, sites);
        const last = shifts.at(-1);
        showToast(
            t(`attendance.clocked.${last.out ? 'out' : 'in'}`, { time: stampTime(last.out ?? last.in) }),
        );
    };
    const action = useAction(send);

    const tap = () => {
        if (open && isOverdue(open, serverNow())) {
            setQuestion('leavingTime');
        } else {
            action.mutate({ note: null }, { onError: ({ code }) => setQuestion(QUESTIONS[code]) });
        }
    };

    return {
        type,
        tap,
        send,
        isBusy: action.isPending,
        failure: QUESTIONS[action.error?.code] ? null : action.error,
        forgetFailure: action.reset,
        question,
        closeQuestion: () => setQuestion(null),
    };
};

const DOUBLE_TAP = 700;

/** True for a moment after the clock has moved, when the second tap of a double tap would undo the first. */
export const useHasJustMoved = (clock) => {
    const version = clock?.version;
    const [settledVersion, setSettledVersion] = useState(version);
    useEffect(() => {
        const timer = setTimeout(() => setSettledVersion(version), DOUBLE_TAP);
        return () => clearTimeout(timer);
    }, [version]);
    return version !== settledVersion;
};

const noteInput = v.object({ note: noteText });

export const useOffsiteNoteForm = (send) =>
    useActionForm({ schema: noteInput, defaults: { note: '' }, send });

export const useLeavingTimeForm = (clock) =>
    useActionForm({
        schema: endedShiftInput,
        defaults: {
            ...correctionDefaults(clock.day, openShiftOf(clock)),
            reason: t('attendance.leaving.reason'),
        },
        send: requestCorrection,
        success: t('attendance.leaving.sent'),
    });
