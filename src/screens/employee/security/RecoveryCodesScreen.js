// Recovery codes: shown once when they are issued, and afterwards only counted.
import { RECOVERY_CODE_COUNT } from '@staffroom/functions/domain/security/factors';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button, Callout, Meter, Page, Panel, QueryState, Text } from '../../../components/kit';
import CodeText from '../../../components/security/CodeText';
import FactorChangeSheet from '../../../components/security/FactorChangeSheet';
import { useCopy, useNewRecoveryCodes, useSecurity } from '../../../hooks/security';
import { inGroups } from '../../../utils/codeText';

const NewCodes = ({ codes }) => {
    const { t } = useTranslation();
    const copy = useCopy();
    const shown = codes.map((code) => inGroups(code, 5, '-'));
    return (
        <>
            <Callout
                tone="warning"
                title={t('security.recovery.once')}
                message={t('security.recovery.onceHint')}
            />
            <Panel padded style={styles.codes} note={t('security.recovery.purpose')}>
                {shown.map((code) => (
                    <CodeText key={code} style={styles.code}>
                        {code}
                    </CodeText>
                ))}
            </Panel>
            <Button
                variant="secondary"
                icon="content-copy"
                label={t('security.recovery.copy')}
                onPress={() => copy.mutate(shown.join('\n'))}
            />
        </>
    );
};

const CodesLeft = ({ count }) => {
    const { t } = useTranslation();
    const words = t('security.recovery.leftOf', { count, total: RECOVERY_CODE_COUNT });
    return (
        <Panel padded note={t('security.recovery.hidden')}>
            <Text variant="title">{words}</Text>
            <Meter label={words} fraction={count / RECOVERY_CODE_COUNT} />
            <Text tone="muted">{t('security.recovery.purpose')}</Text>
        </Panel>
    );
};

const RecoveryCodesScreen = ({ navigation }) => {
    const { t } = useTranslation();
    const query = useSecurity();
    const codes = useNewRecoveryCodes();
    const [isAsking, setIsAsking] = useState(false);
    const footer = codes ? (
        <Button label={t('security.recovery.saved')} onPress={navigation.goBack} />
    ) : (
        <Button
            label={t('security.recovery.regenerate')}
            disabled={!query.data}
            onPress={() => setIsAsking(true)}
        />
    );
    return (
        <Page title={t('security.recovery.title')} footer={footer}>
            {codes ? (
                <NewCodes codes={codes} />
            ) : (
                <QueryState query={query}>
                    {({ recoveryCodesLeft }) => <CodesLeft count={recoveryCodesLeft} />}
                </QueryState>
            )}
            {isAsking ? (
                <FactorChangeSheet
                    security={query.data}
                    change="regenerateRecovery"
                    onClose={() => setIsAsking(false)}
                />
            ) : null}
        </Page>
    );
};

const styles = StyleSheet.create({
    codes: { flexDirection: 'row', flexWrap: 'wrap' },
    code: { flexGrow: 1, minWidth: '40%' },
});

export default RecoveryCodesScreen;
