// A form's `code` field, for an `authenticator` code, a `recovery` code or `either`.
import { useTranslation } from 'react-i18next';
import { FormText } from '../kit';

const DIGITS = { inputMode: 'numeric', autoComplete: 'one-time-code' };
const LETTERS = { autoCapitalize: 'characters', autoComplete: 'off', autoCorrect: false };

const CodeField = ({ kind = 'authenticator', ...props }) => {
    const { t } = useTranslation();
    const keyboard = kind === 'authenticator' ? DIGITS : LETTERS;
    return <FormText last name="code" label={t(`security.code.${kind}`)} {...keyboard} {...props} />;
};

export default CodeField;
