// Draws its children only within 5 minutes of a device-lock or authenticator check, and else asks for one.
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useIsRechecked, useRecheckByLock, useRecheckForm } from '../../hooks/recheck';
import { useSecurityOverview } from '../../hooks/security';
import { useThisPhone } from '../../hooks/thisPhone';
import { spacing } from '../../theme';
import { Button, Placeholder, QueryState, SubmitButton } from '../kit';
import CodeField from './CodeField';
import UnlockButton from './UnlockButton';

const Request = ({ way, children }) => {
    const { t } = useTranslation();
    return (
        <View>
            <Placeholder
                icon="shield-lock-outline"
                title={t('security.proof.title')}
                message={t(`security.recheck.${way}`)}
            />
            <View style={styles.controls}>{children}</View>
        </View>
    );
};

const ByLock = ({ children }) => {
    const { t } = useTranslation();
    const check = useRecheckByLock();
    return (
        <Request way="byLock">
            <UnlockButton label={t('security.recheck.useLock')} action={check} />
            {children}
        </Request>
    );
};

const ByCode = ({ children }) => {
    const { t } = useTranslation();
    const form = useRecheckForm();
    return (
        <Request way="byCode">
            <CodeField form={form} />
            <SubmitButton form={form} label={t('security.code.verify')} />
            {children}
        </Request>
    );
};

const Recheck = ({ hasLock }) => {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const [isByCode, setIsByCode] = useState(!hasLock);
    const overview = useSecurityOverview({ enabled: isByCode });
    const otherWay = hasLock ? (
        <Button
            variant="quiet"
            label={t(isByCode ? 'security.recheck.useLock' : 'security.secondFactor.use.authenticator')}
            onPress={() => setIsByCode(!isByCode)}
        />
    ) : null;
    if (!isByCode) {
        return <ByLock>{otherWay}</ByLock>;
    }
    return (
        <QueryState query={overview}>
            {({ authenticatorAddedAt }) =>
                authenticatorAddedAt ? (
                    <ByCode>{otherWay}</ByCode>
                ) : (
                    <Request way={hasLock ? 'noAuthenticator' : 'neither'}>
                        <Button
                            label={t('security.setup.title')}
                            onPress={() => navigation.navigate('AuthenticatorSetup')}
                        />
                        {otherWay}
                    </Request>
                )
            }
        </QueryState>
    );
};

const RecheckGate = ({ children }) => {
    const isRechecked = useIsRechecked();
    const thisPhone = useThisPhone();
    return isRechecked ? (
        children
    ) : (
        <QueryState query={thisPhone}>
            {({ hasLock }) => <Recheck key={hasLock} hasLock={hasLock} />}
        </QueryState>
    );
};

const styles = StyleSheet.create({
    controls: { gap: spacing.md, marginTop: -spacing.xl },
});

export default RecheckGate;
