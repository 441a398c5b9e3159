// Setting up an authenticator: a proof of identity if one is due, then the key and a code from it.
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FormPage, MissingPage, Panel } from '../../../components/kit';
import CodeField from '../../../components/security/CodeField';
import EnrolmentKey from '../../../components/security/EnrolmentKey';
import ProofFields from '../../../components/security/ProofFields';
import { useEnrolmentForm, useEnrolmentStart, useSecurity } from '../../../hooks/security';

const Start = ({ security, onDone }) => {
    const { t } = useTranslation();
    const form = useEnrolmentStart(security, onDone);
    return (
        <FormPage
            unguarded
            form={form}
            title={t('security.setup.title')}
            submitLabel={t('security.setup.continue')}
        >
            <ProofFields form={form} security={security} />
        </FormPage>
    );
};

const Confirm = ({ enrolment, onDone }) => {
    const { t } = useTranslation();
    const form = useEnrolmentForm(onDone);
    return (
        <FormPage
            unguarded
            form={form}
            title={t('security.setup.title')}
            submitLabel={t('security.setup.confirm')}
        >
            <EnrolmentKey enrolment={enrolment} />
            <Panel padded title={t('security.setup.enter')}>
                <CodeField form={form} />
            </Panel>
        </FormPage>
    );
};

const AuthenticatorSetupScreen = ({ navigation }) => {
    const { t } = useTranslation();
    const query = useSecurity();
    const [enrolment, setEnrolment] = useState(null);
    const finish = (hasNewCodes) => (hasNewCodes ? navigation.replace('RecoveryCodes') : navigation.goBack());
    if (enrolment) {
        return <Confirm enrolment={enrolment} onDone={finish} />;
    }
    return query.data ? (
        <Start security={query.data} onDone={setEnrolment} />
    ) : (
        <MissingPage title={t('security.setup.title')} query={query} />
    );
};

export default AuthenticatorSetupScreen;
