// A short `useActionForm` in a sheet, which asks before what was typed is thrown away.
import { useState } from 'react';
import { useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import BottomSheet from './BottomSheet';
import Button from './Button';
import ButtonRow from './ButtonRow';
import Callout from './Callout';
import SubmitButton from './SubmitButton';

const FormSheet = ({ form, submitLabel, destructive, onClose, ...sheet }) => {
    const { t } = useTranslation();
    const { isDirty } = useFormState({ control: form.control });
    const [isAsking, setIsAsking] = useState(false);
    const close = () => {
        setIsAsking(false);
        onClose();
    };
    const question = (
        <>
            <Callout tone="warning" title={t('common.discard.title')} />
            <ButtonRow>
                <Button
                    variant="secondary"
                    label={t('common.discard.keep')}
                    onPress={() => setIsAsking(false)}
                />
                <Button variant="danger" label={t('common.discard.confirm')} onPress={close} />
            </ButtonRow>
        </>
    );
    const submit = (
        <SubmitButton form={form} label={submitLabel} variant={destructive ? 'danger' : 'primary'} />
    );
    return (
        <BottomSheet
            onClose={() => form.isSaving || (isDirty ? setIsAsking(true) : close())}
            footer={isAsking ? question : submit}
            {...sheet}
        />
    );
};

export default FormSheet;
