// The account's second factors, password and sessions.
import { useTranslation } from 'react-i18next';
import { Callout, ListRow, Page, Panel, QueryState } from '../../../components/kit';
import SignOutButton from '../../../components/profile/SignOutButton';
import ApprovalPhonesPanel from '../../../components/security/ApprovalPhonesPanel';
import AuthenticatorPanel from '../../../components/security/AuthenticatorPanel';
import SessionsPanel from '../../../components/security/SessionsPanel';
import { useSecurity } from '../../../hooks/security';

const FEW_CODES = 3;

const SecurityScreen = ({ navigation }) => {
    const { t } = useTranslation();
    const query = useSecurity();
    return (
        <Page title={t('security.title')} refreshes={query}>
            <QueryState query={query}>
                {(security) => (
                    <>
                        {security.hasSecondFactor ? (
                            <Callout
                                tone="success"
                                icon="shield-check-outline"
                                title={t('security.state.on')}
                                message={t('security.state.onHint')}
                            />
                        ) : (
                            <Callout
                                tone="warning"
                                icon="shield-alert-outline"
                                title={t('security.state.off')}
                                message={t('security.state.offHint')}
                            />
                        )}
                        <AuthenticatorPanel security={security} />
                        <ApprovalPhonesPanel security={security} />
                        <Panel title={t('security.password.heading')}>
                            <ListRow
                                icon="form-textbox-password"
                                title={t('security.password.change')}
                                onPress={() => navigation.navigate('ChangePassword')}
                            />
                            {security.hasSecondFactor ? (
                                <ListRow
                                    icon="lifebuoy"
                                    title={t('security.recovery.title')}
                                    value={t('security.recovery.left', { count: security.recoveryCodesLeft })}
                                    valueTone={security.recoveryCodesLeft <= FEW_CODES ? 'warning' : 'muted'}
                                    onPress={() => navigation.navigate('RecoveryCodes')}
                                />
                            ) : null}
                        </Panel>
                        <SessionsPanel security={security} />
                        <SignOutButton />
                    </>
                )}
            </QueryState>
        </Page>
    );
};

export default SecurityScreen;
