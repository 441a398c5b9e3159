// Finishing a sign-in with an `authenticator` code or a `recovery` code.
import { codeInput, recoveryInput } from '@staffroom/functions/domain/security/input';
import { useTranslation } from 'react-i18next';
import { useKeptKeySignIn, useSignInCodeForm } from '../../hooks/secondFactor';
import { SubmitButton } from '../kit';
import CodeField from './CodeField';
import UnlockButton from './UnlockButton';

const SCHEMAS = { authenticator: codeInput, recovery: recoveryInput };

const SignInCodeForm = ({ way, attempt: { thisPhone } }) => {
    const { t } = useTranslation();
    const form = useSignInCodeForm(SCHEMAS[way]);
    const keptKey = useKeptKeySignIn();
    const hasOwnCode = way === 'authenticator' && thisPhone.hasKey && thisPhone.hasLock;
    return (
        <>
            <CodeField form={form} kind={way} autoFocus={!hasOwnCode} />
            <SubmitButton form={form} label={t('security.code.verify')} />
            {hasOwnCode ? (
                <UnlockButton
                    variant="secondary"
                    label={t('security.secondFactor.useKeptKey')}
                    action={keptKey}
                />
            ) : null}
        </>
    );
};

export default SignInCodeForm;
