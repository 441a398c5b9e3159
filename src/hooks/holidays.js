// Holiday calendars, and the changes to them.
import { calendarInput, holidayInput, holidaysIn } from '@staffroom/functions/domain/leave/holidays';
import { scheduleOf } from '@staffroom/functions/domain/workdays';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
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

export const usePublicHolidays = (region, year) =>
    useAnswer('listPublicHolidays', { region, year }, { staleTime: Infinity, enabled: Boolean(region) });

export const useCalendarForm = (calendar, onDone) => {
    const { t } = useTranslation();
    return useActionForm({
        schema: calendarInput,
        defaults: { id: calendar?.id ?? newId(), name: calendar?.name ?? '', isDefault: false },
        send: async (fields) => {
            await act('saveHolidayCalendar', fields);
            return fields.id;
        },
        success: t('leave.calendars.saved'),
        onDone,
    });
};

export const useDeleteCalendar = () => {
    const { t } = useTranslation();
    return useAction((id) => act('deleteHolidayCalendar', { id }), { success: t('leave.calendars.deleted') });
};

export const useRemoveHoliday = (calendarId) => {
    const { t } = useTranslation();
    return useAction((date) => act('removeHoliday', { calendarId, date }), {
        success: t('leave.holidays.removed'),
    });
};

/** `save` takes `{ holidays, replaces }`. Where leave is booked over them, it raises a `question` instead. */
export const useHolidaySaving = (calendarId, onSaved) => {
    const { t } = useTranslation();
    const [question, setQuestion] = useState(null);
    const save = async (change) => {
        const { affected } = await act('saveHolidays', { calendarId, ...change });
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

export const useHolidayForm = (holiday, save) =>
    useActionForm({
        schema: holidayInput,
        defaults: holiday ?? { date: null, name: '' },
        send: (fields) => save({ holidays: [fields], replaces: holiday?.date }),
    });
