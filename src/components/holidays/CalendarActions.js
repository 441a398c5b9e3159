// The bar's buttons that edit and delete a holiday calendar.
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDeleteCalendar } from '../../hooks/holidays';
import { ConfirmSheet, IconButton } from '../kit';
import CalendarSheet from './CalendarSheet';

const CalendarActions = ({ calendar, isDefault, onDeleted }) => {
    const { t } = useTranslation();
    const [sheet, setSheet] = useState(null);
    const deletion = useDeleteCalendar();
    const close = () => setSheet(null);
    return (
        <>
            <IconButton
                icon="pencil-outline"
                label={t('leave.calendars.edit')}
                onPress={() => setSheet('edit')}
            />
            <IconButton
                icon="trash-can-outline"
                label={t('leave.calendars.delete')}
                onPress={() => setSheet('delete')}
            />
            {sheet === 'edit' ? (
                <CalendarSheet calendar={calendar} offersDefault={!isDefault} onClose={close} />
            ) : null}
            <ConfirmSheet
                destructive
                visible={sheet === 'delete'}
                title={t('leave.calendars.deleteQuestion', { name: calendar.name })}
                message={t('leave.calendars.deleteEffect')}
                confirmLabel={t('common.delete')}
                onConfirm={() => deletion.mutateAsync(calendar.id).then(onDeleted)}
                onClose={close}
            />
        </>
    );
};

export default CalendarActions;
