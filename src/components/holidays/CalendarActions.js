// The bar's buttons that edit and delete a holiday calendar.
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDeleteCalendar } from '../../hooks/holidays';
import { ConfirmButton, IconButton } from '../kit';
import CalendarSheet from './CalendarSheet';

const CalendarActions = ({ calendar, isDefault, onDeleted }) => {
    const { t } = useTranslation();
    const [isEditing, setIsEditing] = useState(false);
    const deletion = useDeleteCalendar();
    return (
        <>
            <IconButton
                icon="pencil-outline"
                label={t('leave.calendars.edit')}
                onPress={() => setIsEditing(true)}
            />
            <ConfirmButton
                destructive
                as={IconButton}
                icon="trash-can-outline"
                label={t('leave.calendars.delete')}
                question={{
                    title: t('leave.calendars.deleteQuestion', { name: calendar.name }),
                    message: t('leave.calendars.deleteEffect'),
                    confirmLabel: t('common.delete'),
                }}
                onConfirm={() => deletion.mutateAsync(calendar.id).then(onDeleted)}
            />
            {isEditing ? (
                <CalendarSheet
                    calendar={calendar}
                    offersDefault={!isDefault}
                    onClose={() => setIsEditing(false)}
                />
            ) : null}
        </>
    );
};

export default CalendarActions;
