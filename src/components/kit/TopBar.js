// A screen's bar: back where there is a way back, the title, and its actions.
import { useNavigation, useNavigationState, useRoute } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { spacing, usePalette } from '../../theme';
import IconButton from './IconButton';
import Text from './Text';

const TopBar = ({ title, subtitle, leading, actions, plain }) => {
    const { t } = useTranslation();
    const borderColor = usePalette().border;
    const navigation = useNavigation();
    const { key } = useRoute();
    const hasWayBack = useNavigationState((state) => state.type === 'stack' && state.routes[0].key !== key);
    return (
        <View style={[styles.bar, hasWayBack && styles.withBack, !plain && [styles.ruled, { borderColor }]]}>
            {hasWayBack ? (
                <IconButton icon="arrow-left" label={t('common.back')} onPress={navigation.goBack} />
            ) : null}
            {leading ? <View style={styles.leading}>{leading}</View> : null}
            <View style={styles.titles}>
                {title ? (
                    <Text role="heading" aria-level={1} variant="title" numberOfLines={1}>
                        {title}
                    </Text>
                ) : null}
                {subtitle ? (
                    <Text variant="caption" numberOfLines={1}>
                        {subtitle}
                    </Text>
                ) : null}
            </View>
            {actions}
        </View>
    );
};

const styles = StyleSheet.create({
    bar: {
        minHeight: 56,
        flexDirection: 'row',
        alignItems: 'center',
        gap: spacing.xs,
        paddingLeft: spacing.lg,
        paddingRight: spacing.sm,
    },
    withBack: { paddingLeft: spacing.xs },
    ruled: { borderBottomWidth: StyleSheet.hairlineWidth },
    leading: { marginRight: 6 },
    titles: { flex: 1, paddingVertical: spacing.sm },
});

export default TopBar;
