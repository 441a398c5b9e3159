// HR's way to take down a colleague's unsuitable photo.
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useRemoveEmployeePhoto } from '../../hooks/profile';
import { Button, ConfirmSheet } from '../kit';

const RemovePhotoButton = ({ person }) => {
    const { t } = useTranslation();
    const removal = useRemoveEmployeePhoto();
    const [isAsking, setIsAsking] = useState(false);
    return (
        <>
            <Button
                compact
                variant="secondary"
                label={t('profile.photo.byHr.action')}
                onPress={() => setIsAsking(true)}
            />
            <ConfirmSheet
                destructive
                visible={isAsking}
                title={t('profile.photo.byHr.title')}
                message={t('profile.photo.byHr.message', { name: person.fullName })}
                confirmLabel={t('common.remove')}
                onConfirm={() => removal.mutateAsync(person.id)}
                onClose={() => setIsAsking(false)}
            />
        </>
    );
};

export default RemovePhotoButton;
