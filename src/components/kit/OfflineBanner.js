// Says that the phone has no connection, for as long as that is so.
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useIsOnline } from '../../context/connection';
import { spacing, usePalette } from '../../theme';
import Icon from './Icon';
import Text from './Text';

const OfflineBanner = () => {
    const { t } = useTranslation();
    const backgroundColor = usePalette().warningSoft;
    return useIsOnline() ? null : (
        <View role="status" aria-live="polite" style={[styles.banner, { backgroundColor }]}>
            <Icon name="cloud-off-outline" size={16} tone="warning" />
            <Text variant="label" tone="warning">
                {t('common.offlineBanner')}
            </Text>
        </View>
    );
};

const styles = StyleSheet.create({
    banner: {
        flexDirection: 'row',
        alignItems: 'center',
        justifyContent: 'center',
        gap: spacing.sm,
        padding: 6,
    },
});

export default OfflineBanner;
