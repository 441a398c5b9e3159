// Names a holiday calendar, and can make it the default.
import { useTranslation } from 'react-i18next';
import { useCalendarForm } from '../../hooks/holidays';
import { FormField, FormSheet, FormText, SwitchBox } from '../kit';

const CalendarSheet = ({ calendar, offersDefault, onSaved, onClose }) => {
    const { t } = useTranslation();
    const form = useCalendarForm(calendar, (id) => {
        onClose();
        onSaved?.(id);
    });
    return (
        <FormSheet
            form={form}
            title={t(calendar ? 'leave.calendars.edit' : 'leave.calendars.add')}
            onClose={onClose}
        >
            <FormText
                form={form}
                name="name"
                label={t('leave.name')}
                hint={t('leave.calendars.nameHint')}
                last
            />
            {offersDefault ? (
                <FormField
                    as={SwitchBox}
                    form={form}
                    name="isDefault"
                    label={t('leave.calendars.makeDefault')}
                    hint={t('leave.calendars.makeDefaultHint')}
                />
            ) : null}
        </FormSheet>
    );
};

export default CalendarSheet;
