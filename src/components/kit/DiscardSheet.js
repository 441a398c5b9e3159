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

    // Leaving does not call back a save that is on its way.
    const question = form.isSaving ? 'common.stillSaving' : 'common.discard';
    return (
        <ConfirmSheet
            destructive
            visible={Boolean(heldAction)}
            title={t(`${question}.title`)}
            message={t(`${question}.message`)}
            confirmLabel={t(`${question}.confirm`)}
            cancelLabel={t(`${question}.keep`)}
            onConfirm={leave}
            onClose={() => setHeldAction(null)}
        />
    );
};

export default DiscardSheet;
