// One's own timesheets. A `sheet` is a week as stored, `{ weekStart, week, rows }`; each part of the grid
// selects what it shows from the draft over it, so that a keystroke redraws one row and the totals.
import { workedOn } from '@staffroom/functions/domain/attendance/month';
import { monthOf } from '@staffroom/functions/domain/days';
import { refuse } from '@staffroom/functions/domain/refusal';
import { attendanceMonth } from '@staffroom/functions/domain/sources/attendance';
import { latestTimesheets, timesheetWeek } from '@staffroom/functions/domain/sources/timesheets';
import {
    MOST_ROWS,
    NO_HOURS,
    missingFrom,
    rowName,
    rowsOf,
} from '@staffroom/functions/domain/timesheets/grid';
import { closedDaysOf, daysOfWeek, isLocked, weekEndOf } from '@staffroom/functions/domain/timesheets/week';
import { replaceEqualDeep } from '@tanstack/react-query';
import { t } from 'i18next';
import { useCallback, useEffect, useMemo, useRef } from 'react';
import { useShallow } from 'zustand/react/shallow';
import { useDraftStore } from '../context/timesheetDraftStore';
import { discardDraft, keepDraft, keepSavingDrafts, submitWeek } from '../services/timesheets.service';
import { newId } from '../utils/newId';
import { useAction, useLive } from './data';
import { useActionForm } from './form';
import { useAccount, useOrganization } from './session';
import { useWorkCalendar } from './workCalendar';

export const useTimesheetSaving = () => useEffect(() => keepSavingDrafts(), []);

export const useSheet = (weekStart) => {
    const select = useCallback((week) => ({ weekStart, week, rows: rowsOf(week) }), [weekStart]);
    return useLive(timesheetWeek, { weekStart }, { select });
};

export const useLatestWeeks = () => useLive(latestTimesheets).data ?? [];

/** Each day as `{ day, isClosed, clocked, kind, holiday, leave }`. Typing never waits for these to load. */
export const useWeekDays = (weekStart) => {
    const { employeeId } = useAccount();
    const weekEnd = weekEndOf(weekStart);
    const organization = useOrganization().data;
    const calendar = useWorkCalendar({ employeeId, from: weekStart, to: weekEnd }).data;
    const months = {
        [monthOf(weekStart)]: useLive(attendanceMonth, { month: monthOf(weekStart) }).data,
        [monthOf(weekEnd)]: useLive(attendanceMonth, { month: monthOf(weekEnd) }).data,
    };
    const closedDays = organization ? closedDaysOf(organization, weekStart) : [];
    const days = daysOfWeek(weekStart).map((day) => ({
        day,
        isClosed: closedDays.includes(day),
        clocked: workedOn(months[monthOf(day)], day),
        ...calendar?.[day],
    }));
    // The list stays the same object until a day changes, so that a save redraws no row.
    const shown = useRef();
    shown.current = replaceEqualDeep(shown.current, days);
    return shown.current;
};

export const isEditable = ({ week }, days) => !isLocked(week) && days.some(({ isClosed }) => !isClosed);

// A saved draft stays on show, so that a half-typed `7.` is not tidied away, until another phone saves.
const shownDraft = (drafts, { weekStart, week }) => {
    const draft = drafts[weekStart];
    return isLocked(week) || week?.revision > draft?.revision ? null : draft;
};

const newDraft = ({ week, rows }) => ({ id: newId(), basedOn: week?.revision ?? 0, rows });

const draftNow = (sheet) => shownDraft(useDraftStore.getState(), sheet) ?? newDraft(sheet);

/** Draws again only when a member of what `select` gives has changed. */
export const useRows = (sheet, select = (rows) => rows) =>
    useDraftStore(useShallow((drafts) => select((shownDraft(drafts, sheet) ?? sheet).rows)));

/** Gives `{ isUnsent, failure }`. */
export const useDraftProgress = ({ weekStart }) =>
    useDraftStore(
        useShallow((drafts) => {
            const { rows, revision, failure } = drafts[weekStart] ?? {};
            return { isUnsent: Boolean(rows) && !revision, failure };
        }),
    );

/** Why the server will not take the week's draft, or null. Any other failure is tried again by itself. */
export const useDraftRefusal = (weekStart) =>
    useDraftStore(({ [weekStart]: draft }) => (draft?.isRefused ? draft.failure : null));

const blankRow = ({ project, task }) => ({ id: newId(), project, task, hours: NO_HOURS });

const editorOf = (sheetRef) => {
    const keep = (change) => keepDraft(sheetRef.current.weekStart, change(draftNow(sheetRef.current)));
    const edit = (change) => keep((draft) => ({ ...draft, rows: change(draft.rows) }));
    const editRow = (id, change) =>
        edit((rows) => rows.map((row) => (row.id === id ? { ...row, ...change(row) } : row)));
    return {
        type: (id, column, text) =>
            editRow(id, ({ hours }) => ({ hours: hours.map((old, at) => (at === column ? text : old)) })),
        add: (names) =>
            edit((rows) => [...rows, ...missingFrom(rows, names).map(blankRow)].slice(0, MOST_ROWS)),
        rename: (id, name) => editRow(id, () => name),
        remove: (id) => edit((rows) => rows.filter((row) => row.id !== id)),
        overwrite: (revision) => keep((draft) => ({ ...draft, basedOn: revision })),
        discard: () => discardDraft(sheetRef.current.weekStart),
    };
};

/** Its functions never change, and act on the latest `sheet`. */
export const useSheetEditor = (sheet) => {
    const latest = useRef();
    latest.current = sheet;
    return useMemo(() => editorOf(latest), []);
};

/** Names `row`, or a new one without it. */
export const useRowForm = (sheet, row, onDone) => {
    const editor = useSheetEditor(sheet);
    const send = async (name) => {
        const others = draftNow(sheet).rows.filter(({ id }) => id !== row?.id);
        if (missingFrom(others, [name]).length === 0) {
            refuse('timesheets.repeatedRow', 'project');
        }
        return row ? editor.rename(row.id, name) : editor.add([name]);
    };
    const defaults = { project: row?.project ?? '', task: row?.task ?? '' };
    return useActionForm({ schema: rowName, defaults, send, onDone });
};

export const useSubmitWeek = (sheet) =>
    useAction(() => submitWeek(sheet.weekStart, draftNow(sheet)), {
        success: t('timesheets.submission.done'),
    });
