// Adds a holiday to a calendar, or changes or removes one.
import { useTranslation } from 'react-i18next';
import { useHolidayForm, useHolidaySaving } from '../../hooks/holidays';
import { ConfirmButton, DateBox, FormField, FormSheet, FormText } from '../kit';
import BookedLeaveSheet from './BookedLeaveSheet';

const HolidaySheet = ({ calendar, holiday, startAt, onClose }) => {
    const { t } = useTranslation();
    const { save, remove, question } = useHolidaySaving(calendar.id, onClose);
    const form = useHolidayForm(calendar, holiday, save);
    return (
        <FormSheet
            form={form}
            title={t(holiday ? 'leave.holidays.edit' : 'leave.holidays.add')}
            onClose={onClose}
        >
            <FormText form={form} name="name" label={t('leave.name')} />
            <FormField as={DateBox} form={form} name="date" label={t('leave.date')} startAt={startAt} />
            {holiday ? (
                <ConfirmButton
                    destructive
                    variant="dangerOutline"
                    label={t('leave.holidays.remove')}
                    question={{
                        title: t('leave.holidays.removeQuestion', { name: holiday.name }),
                        message: t('leave.holidays.removeEffect'),
                        confirmLabel: t('common.remove'),
                    }}
                    onConfirm={() => remove(holiday.date)}
                />
            ) : null}
            {question ? <BookedLeaveSheet question={question} /> : null}
        </FormSheet>
    );
};

export default HolidaySheet;
