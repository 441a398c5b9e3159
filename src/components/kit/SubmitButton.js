// A form's main button, under whatever failure belongs to no field.
import { useTranslation } from 'react-i18next';
import Button from './Button';
import FailureNote from './FailureNote';

const SubmitButton = ({ form, label, ...props }) => {
    const { t } = useTranslation();
    return (
        <>
            <FailureNote failure={form.failure} onRetry={form.submit} />
            <Button label={label ?? t('common.save')} busy={form.isSaving} onPress={form.submit} {...props} />
        </>
    );
};

export default SubmitButton;
