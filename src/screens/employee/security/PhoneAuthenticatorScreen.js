// This phone as an authenticator: it keeps the account's key, and shows the current code behind the device lock.
import { STEP, codeAt } from '@staffroom/functions/domain/security/totp';
import { useTranslation } from 'react-i18next';
import { ConfirmButton, ListRow, Page, Panel, Placeholder, QueryState, Text } from '../../../components/kit';
import KeyIntake from '../../../components/security/KeyIntake';
import TimedFigure from '../../../components/security/TimedFigure';
import UnlockButton from '../../../components/security/UnlockButton';
import { useSecurityOverview } from '../../../hooks/security';
import { useForgetKey, useThisPhone, useUnlockKey } from '../../../hooks/thisPhone';
import { useNow } from '../../../hooks/time';
import { inGroups } from '../../../utils/codeText';

const CurrentCode = () => {
    const { t } = useTranslation();
    const unlock = useUnlockKey();
    const stepStart = useNow(STEP);
    return unlock.data ? (
        <TimedFigure
            caption={t('security.onPhone.current')}
            figure={inGroups(codeAt(unlock.data, stepStart), 3)}
            until="nextCode"
            deadline={stepStart + STEP}
            span={STEP}
        />
    ) : (
        <Panel padded>
            <Text tone="muted">{t('security.onPhone.locked')}</Text>
            <UnlockButton label={t('security.onPhone.show')} action={unlock} />
        </Panel>
    );
};

const KeptKey = () => {
    const { t } = useTranslation();
    const forget = useForgetKey();
    return (
        <>
            <CurrentCode />
            <Panel note={t('security.onPhone.replace')}>
                <ConfirmButton
                    destructive
                    as={ListRow}
                    icon="trash-can-outline"
                    tone="danger"
                    title={t('security.onPhone.remove')}
                    chevron={false}
                    question={{
                        title: t('security.onPhone.askRemove'),
                        message: t('security.onPhone.removeHint'),
                        confirmLabel: t('common.remove'),
                    }}
                    onConfirm={forget.mutateAsync}
                />
            </Panel>
        </>
    );
};

const NoKey = ({ hasLock }) => {
    const { t } = useTranslation();
    const overview = useSecurityOverview();
    return hasLock ? (
        <QueryState query={overview}>{({ email }) => <KeyIntake email={email} />}</QueryState>
    ) : (
        <Placeholder
            icon="lock-open-variant-outline"
            tone="warning"
            title={t('security.onPhone.noLock')}
            message={t('security.onPhone.noLockHint')}
        />
    );
};

const PhoneAuthenticatorScreen = () => {
    const { t } = useTranslation();
    const thisPhone = useThisPhone();
    return (
        <Page title={t('security.onPhone.title')}>
            <QueryState query={thisPhone}>
                {({ hasKey, hasLock }) => (hasKey ? <KeptKey /> : <NoKey hasLock={hasLock} />)}
            </QueryState>
        </Page>
    );
};

export default PhoneAuthenticatorScreen;
