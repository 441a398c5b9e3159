// The ways from Home to what has no tab.
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Dot, Icon, ListRow, Panel, Tappable, Text } from '../../../components/kit';
import { useUnreadAnnouncements } from '../../../hooks/announcements';
import { useIsHr } from '../../../hooks/session';
import { spacing } from '../../../theme';

const SHORTCUTS = {
    Leave: 'calendar-heart-outline',
    Timesheet: 'table-clock',
    Payslips: 'wallet-outline',
    Updates: 'bullhorn-outline',
};

const Shortcuts = () => {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const hasUnread = { Updates: useUnreadAnnouncements().length > 0 };
    return (
        <Panel>
            <View style={styles.row}>
                {Object.entries(SHORTCUTS).map(([route, icon]) => (
                    <Tappable key={route} onPress={() => navigation.navigate(route)} style={styles.shortcut}>
                        <Icon name={icon} size={24} tone="accent" />
                        <Text variant="caption" tone="text" maxFontSizeMultiplier={1.15} numberOfLines={1}>
                            {t(`home.shortcuts.${route}`)}
                        </Text>
                        {hasUnread[route] ? (
                            <Dot tone="danger" label={t('common.unread')} style={styles.dot} />
                        ) : null}
                    </Tappable>
                ))}
            </View>
            {useIsHr() ? (
                <ListRow
                    icon="office-building-cog-outline"
                    title={t('home.shortcuts.Admin')}
                    onPress={() => navigation.navigate('Admin')}
                />
            ) : null}
        </Panel>
    );
};

const styles = StyleSheet.create({
    row: { flexDirection: 'row' },
    shortcut: { flex: 1, alignItems: 'center', gap: 6, paddingVertical: spacing.lg },
    dot: { position: 'absolute', top: spacing.md, left: '50%', marginLeft: spacing.md },
});

export default Shortcuts;
