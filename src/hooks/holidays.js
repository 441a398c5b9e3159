// Holiday calendars, and the changes to them.
import { itemOf } from '@staffroom/functions/domain/catalog';
import { MINUTE } from '@staffroom/functions/domain/days';
import { calendarInput, holidayFormInput, holidaysIn } from '@staffroom/functions/domain/leave/holidays';
import { scheduleOf } from '@staffroom/functions/domain/workdays';
import { t } from 'i18next';
import { useState } from 'react';
import { act } from '../services/action.service';
import { newId } from '../utils/newId';
import { showToast } from '../utils/toast';
import { combined } from './combined';
import { useAction, useAnswer } from './data';
import { useActionForm } from './form';
import { useCatalog, useMe, useOrganization } from './session';

export const useMyHolidays = (year) =>
    combined(
        { organization: useOrganization(), employee: useMe(), holidays: useCatalog('holidays') },
        (records) => holidaysIn(scheduleOf(records).holidays, year),
    );

export const useHolidayRegions = () => useAnswer('listHolidayRegions', {}, { staleTime: Infinity });

/** A date that the calendar already has keeps the name that HR gave it. */
export const usePublicHolidays = (calendarId, region, year) => {
    const known = itemOf(useCatalog('holidays').data, calendarId)?.days;
    const select = (holidays) => holidays.map(({ date, name }) => ({ date, name: known?.[date] ?? name }));
    return useAnswer(
        'listPublicHolidays',
        { region, year },
        { select, staleTime: Infinity, enabled: Boolean(region) },
    );
};

export const useCalendarForm = (calendar, onDone) =>
    useActionForm({
        schema: calendarInput,
        defaults: { id: calendar?.id ?? newId(), name: calendar?.name ?? '', isDefault: false },
        send: async (fields) => {
            await act('saveHolidayCalendar', fields);
            return fields.id;
        },
        success: t('leave.calendars.saved'),
        onDone,
    });

export const useDeleteCalendar = () =>
    useAction((id) => act('deleteHolidayCalendar', { id }), { success: t('leave.calendars.deleted') });

/** `save` takes `{ holidays, replaces }` and `remove` a date. Over booked leave, each raises a `question` first. */
export const useHolidaySaving = (calendarId, onSaved) => {
    const [question, setQuestion] = useState(null);
    const send = async (action, change, success) => {
        const { affected } = await act(action, { calendarId, ...change }, { timeout: MINUTE });
        if (affected) {
            const confirm = () => send(action, { ...change, confirmed: true }, success);
            setQuestion({ affected, confirm, dismiss: () => setQuestion(null) });
        } else {
            showToast(success);
            onSaved();
        }
    };
    return {
        save: (change) =>
            send('saveHolidays', change, t('leave.holidays.saved', { count: change.holidays.length })),
        remove: (date) => send('removeHoliday', { date }, t('leave.holidays.removed')),
        question,
    };
};

export const useHolidayForm = (calendar, holiday, save) =>
    useActionForm({
        schema: holidayFormInput(calendar.days, holiday?.date),
        defaults: holiday ?? { date: null, name: '' },
        send: (fields) => save({ holidays: [fields], replaces: holiday?.date }),
    });
