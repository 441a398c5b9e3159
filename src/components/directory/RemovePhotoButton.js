// HR's way to take down a colleague's unsuitable photo.
import { useTranslation } from 'react-i18next';
import { useRemoveEmployeePhoto } from '../../hooks/profile';
import { ConfirmButton } from '../kit';

const RemovePhotoButton = ({ person }) => {
    const { t } = useTranslation();
    const removal = useRemoveEmployeePhoto();
    return (
        <ConfirmButton
            destructive
            compact
            variant="secondary"
            label={t('profile.photo.byHr.action')}
            question={{
                title: t('profile.photo.byHr.title'),
                message: t('profile.photo.byHr.message', { name: person.fullName }),
                confirmLabel: t('common.remove'),
            }}
            onConfirm={() => removal.mutateAsync(person.id)}
        />
    );
};

export default RemovePhotoButton;
