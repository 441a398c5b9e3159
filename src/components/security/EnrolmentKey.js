// A new authenticator key in its three forms: a QR code, letters to type, and a link for an app on this phone.
import { useTranslation } from 'react-i18next';
import { Linking, StyleSheet, View } from 'react-native';
import QRCode from 'react-native-qrcode-svg';
import { useCopy } from '../../hooks/security';
import { corners, spacing } from '../../theme';
import { inGroups } from '../../utils/codeText';
import { showToast } from '../../utils/toast';
import { ListRow, Panel, Text } from '../kit';
import CodeText from './CodeText';

const inTwoLines = (key) =>
    inGroups(key, 16)
        .split(' ')
        .map((line) => inGroups(line, 4))
        .join('\n');

const EnrolmentKey = ({ enrolment: { key, link } }) => {
    const { t } = useTranslation();
    const copy = useCopy();
    const openApp = () => Linking.openURL(link).catch(() => showToast(t('security.setup.noApp'), 'warning'));
    return (
        <Panel title={t('security.setup.add')}>
            <View style={styles.key}>
                <View accessible role="img" aria-label={t('security.setup.qr')} style={styles.qr}>
                    <QRCode value={link} size={184} quietZone={spacing.lg} />
                </View>
                <Text variant="caption">{t('security.setup.manual')}</Text>
                <CodeText>{inTwoLines(key)}</CodeText>
            </View>
            <ListRow
                icon="content-copy"
                tone="accent"
                title={t('security.setup.copy')}
                chevron={false}
                onPress={() => copy.mutate(key)}
            />
            <ListRow
                role="link"
                icon="open-in-new"
                tone="accent"
                title={t('security.setup.open')}
                chevron={false}
                onPress={openApp}
            />
        </Panel>
    );
};

const styles = StyleSheet.create({
    key: { alignItems: 'center', gap: spacing.xs, padding: spacing.md },
    qr: { borderRadius: corners.md, overflow: 'hidden', marginBottom: spacing.xs },
});

export default EnrolmentKey;
