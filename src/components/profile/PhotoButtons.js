// Adds, changes or removes one's own photo.
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { pickPhoto } from '../../hooks/photo';
import { useRemoveOwnPhoto, useSetOwnPhoto } from '../../hooks/profile';
import { Button, ButtonRow, ConfirmSheet, FailureNote } from '../kit';

const PhotoButtons = ({ hasPhoto }) => {
    const { t } = useTranslation();
    const save = useSetOwnPhoto();
    const remove = useRemoveOwnPhoto();
    const [isRemoving, setIsRemoving] = useState(false);
    return (
        <>
            <FailureNote failure={save.error} onRetry={() => save.mutate(save.variables)} />
            <ButtonRow>
                <Button
                    compact
                    variant="secondary"
                    label={t(hasPhoto ? 'profile.photo.change' : 'profile.photo.add')}
                    busy={save.isPending}
                    onPress={() => pickPhoto(save.mutate)}
                />
                {hasPhoto ? (
                    <Button
                        compact
                        variant="secondary"
                        label={t('common.remove')}
                        disabled={save.isPending}
                        onPress={() => setIsRemoving(true)}
                    />
                ) : null}
            </ButtonRow>
            <ConfirmSheet
                destructive
                visible={isRemoving}
                title={t('profile.photo.removeTitle')}
                message={t('profile.photo.removeMessage')}
                confirmLabel={t('common.remove')}
                onConfirm={remove.mutateAsync}
                onClose={() => setIsRemoving(false)}
            />
        </>
    );
};

export default PhotoButtons;
