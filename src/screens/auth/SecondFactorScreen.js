// The second step of signing in: an approval, an authenticator code or a recovery code.
import { LOCK_TIME } from '@staffroom/functions/domain/security/factors';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button, Callout, WelcomePage } from '../../components/kit';
import ApprovalWait from '../../components/security/ApprovalWait';
import Countdown from '../../components/security/Countdown';
import SignInCodeForm from '../../components/security/SignInCodeForm';
import UnlockButton from '../../components/security/UnlockButton';
import { useAttempt, useChallengeProgress, useIsLockedOut, useOwnApproval } from '../../hooks/secondFactor';

const OwnApproval = () => {
    const { t } = useTranslation();
    return <UnlockButton label={t('security.secondFactor.use.thisPhone')} action={useOwnApproval()} />;
};

// The first that is open to the person comes up by itself.
const WAYS = [
    {
        name: 'thisPhone',
        Step: OwnApproval,
        isOpen: (attempt) => attempt.isApprovalPhone && attempt.thisPhone.hasLock,
    },
    { name: 'approval', Step: ApprovalWait, isOpen: (attempt) => attempt.approval !== 'noPhone' },
    { name: 'authenticator', Step: SignInCodeForm, isOpen: (attempt) => attempt.hasAuthenticator },
    { name: 'recovery', Step: SignInCodeForm, isOpen: () => true },
];

const StepPage = ({ name, children }) => {
    const { t } = useTranslation();
    return (
        <WelcomePage
            title={t(`security.secondFactor.${name}.title`)}
            message={t(`security.secondFactor.${name}.message`)}
        >
            {children}
        </WelcomePage>
    );
};

const Attempt = ({ attempt, backButton }) => {
    const { t } = useTranslation();
    const progress = useChallengeProgress(attempt);
    const isLockedOut = useIsLockedOut(attempt);
    const ways = WAYS.filter(({ isOpen }) => isOpen(attempt));
    const [{ name, Step }, setWay] = useState(ways[0]);
    if (progress.status === 'denied') {
        return <StepPage name="denied">{backButton}</StepPage>;
    }
    if (isLockedOut) {
        return (
            <StepPage name="locked">
                <Countdown until="unlock" deadline={attempt.lockedUntil} span={LOCK_TIME} />
                {backButton}
            </StepPage>
        );
    }
    const needsRequest =
        name === 'approval' && (attempt.approval !== 'asked' || progress.status === 'expired');
    return (
        <StepPage name={needsRequest ? 'newRequest' : name}>
            {attempt.isSuspendedPhone ? <Callout message={t('security.secondFactor.suspended')} /> : null}
            <Step key={name} way={name} attempt={attempt} {...progress} />
            <View>
                {ways
                    .filter((way) => way.name !== name)
                    .map((way) => (
                        <Button
                            key={way.name}
                            variant="quiet"
                            label={t(`security.secondFactor.use.${way.name}`)}
                            onPress={() => setWay(way)}
                        />
                    ))}
            </View>
        </StepPage>
    );
};

const SecondFactorScreen = ({ navigation }) => {
    const { t } = useTranslation();
    const attempt = useAttempt();
    const backButton = (
        <Button
            variant="secondary"
            label={t('security.secondFactor.back')}
            onPress={() => navigation.popTo('SignIn')}
        />
    );
    return attempt ? (
        <Attempt attempt={attempt} backButton={backButton} />
    ) : (
        <StepPage name="over">{backButton}</StepPage>
    );
};

export default SecondFactorScreen;
