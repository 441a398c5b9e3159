// The tab bar.
import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Icon, shortCount } from '../components/kit';
import { useUnreadConversationCount } from '../hooks/chat';
import { usePalette } from '../theme';
import { tabs } from './tabs';

const Tab = createBottomTabNavigator();

const TabNavigator = () => {
    const { t } = useTranslation();
    const palette = usePalette();
    const insets = useSafeAreaInsets();
    const count = useUnreadConversationCount();
    const unread = count > 0 && {
        tabBarBadge: shortCount(count),
        tabBarAccessibilityLabel: t('chat.tabWithUnread', { count }),
    };
    return (
        <Tab.Navigator
            screenOptions={{
                headerShown: false,
                tabBarHideOnKeyboard: true,
                tabBarAllowFontScaling: false,
                tabBarLabelPosition: 'below-icon',
                tabBarInactiveTintColor: palette.faint,
                tabBarLabelStyle: styles.label,
                tabBarBadgeStyle: [styles.badge, { color: palette.onAccent }],
                tabBarStyle: { height: 56 + insets.bottom },
            }}
        >
            {tabs.map(({ name, icon, screen }) => (
                <Tab.Screen
                    key={name}
                    name={name}
                    getComponent={screen}
                    options={{
                        title: t(`common.tabs.${name}`),
                        ...(name === 'Chat' && unread),
                        tabBarIcon: ({ focused }) => (
                            <Icon
                                name={focused ? icon : `${icon}-outline`}
                                size={24}
                                tone={focused ? 'accent' : 'faint'}
                            />
                        ),
                    }}
                />
            ))}
        </Tab.Navigator>
    );
};

const styles = StyleSheet.create({
    label: { fontSize: 11, lineHeight: 14, marginHorizontal: -5, maxWidth: '130%' },
    badge: { fontSize: 11, fontWeight: '600' },
});

export default TabNavigator;
