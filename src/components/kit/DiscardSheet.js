// Holds back leaving the screen while its form has unsaved changes, and asks before they are thrown away.
import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useState } from 'react';
import { useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import ConfirmSheet from './ConfirmSheet';

const DiscardSheet = ({ form }) => {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const { isDirty } = useFormState({ control: form.control });
    const [heldAction, setHeldAction] = useState(null);

    usePreventRemove(isDirty, ({ data: { action } }) =>
        form.wasSaved() ? navigation.dispatch(action) : setHeldAction(action),
    );

    const leave = () => {
        setHeldAction(null);
        navigation.dispatch(heldAction);
    };

    return (
        <ConfirmSheet
            destructive
            visible={Boolean(heldAction)}
            title={t('common.discard.title')}
            message={t('common.discard.message')}
            confirmLabel={t('common.discard.confirm')}
            cancelLabel={t('common.discard.keep')}
            onConfirm={leave}
            onClose={() => setHeldAction(null)}
        />
    );
};

export default DiscardSheet;
