// A form's field for a password that is being chosen.
import { SHORTEST_PASSWORD } from '@staffroom/functions/domain/security/password';
import { useTranslation } from 'react-i18next';
import { FormText } from '../kit';

const NewPasswordField = ({ form }) => {
    const { t } = useTranslation();
    return (
        <FormText
            secret
            last
            form={form}
            name="password"
            label={t('security.password.new')}
            hint={t('security.password.hint', { count: SHORTEST_PASSWORD })}
            autoComplete="new-password"
        />
    );
};

export default NewPasswordField;
