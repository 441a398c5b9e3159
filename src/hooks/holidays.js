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

export const useRemoveHoliday = (calendarId) =>
    useAction((date) => act('removeHoliday', { calendarId, date }), {
        success: t('leave.holidays.removed'),
    });

/** `save` takes `{ holidays, replaces }`. Where leave is booked over them, it raises a `question` instead. */
export const useHolidaySaving = (calendarId, onSaved) => {
    const [question, setQuestion] = useState(null);
    const save = async (change) => {
        const { affected } = await act('saveHolidays', { calendarId, ...change }, { timeout: MINUTE });
        if (affected) {
            const confirm = () => save({ ...change, confirmed: true });
            setQuestion({ affected, confirm, dismiss: () => setQuestion(null) });
        } else {
            showToast(t('leave.holidays.saved', { count: change.holidays.length }));
            onSaved();
        }
    };
    return { save, question };
};

export const useHolidayForm = (calendar, holiday, save) =>
    useActionForm({
        schema: holidayFormInput(calendar.days, holiday?.date),
        defaults: holiday ?? { date: null, name: '' },
        send: (fields) => save({ holidays: [fields], replaces: holiday?.date }),
    });
