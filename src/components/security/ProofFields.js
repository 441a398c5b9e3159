// The fields of a `useProvenForm`. They show only while a proof of identity is due.
import { useTranslation } from 'react-i18next';
import { Callout, FormText } from '../kit';
import CodeField from './CodeField';

const ProofFields = ({ form, security }) => {
    const { t } = useTranslation();
    if (!form.isProofDue) {
        return null;
    }
    return (
        <>
            <Callout icon="shield-lock-outline" message={t('security.proof.message')} />
            <FormText
                secret
                form={form}
                name="password"
                label={t('security.signIn.password')}
                autoComplete="current-password"
                {...(security.hasSecondFactor ? { next: 'code' } : { last: true })}
            />
            {security.hasSecondFactor ? (
                <CodeField
                    form={form}
                    kind={security.authenticatorAddedAt ? 'either' : 'recovery'}
                    hint={form.canUsePhone ? t('security.proof.orPhone') : null}
                />
            ) : null}
        </>
    );
};

export default ProofFields;
