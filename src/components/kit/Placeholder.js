// Stands where content would be: says why there is none, and what to do next.
import { StyleSheet, View } from 'react-native';
import { spacing, usePalette } from '../../theme';
import Button from './Button';
import Icon from './Icon';
import Text from './Text';

/** Its props for a search that found nothing. */
export const noMatches = (t) => ({
    icon: 'magnify',
    title: t('common.noMatches'),
    message: t('common.noMatchesHint'),
});

const Placeholder = ({ icon = 'tray', tone = 'accent', title, message, action, compact }) => {
    const backgroundColor = usePalette()[`${tone}Soft`];
    return (
        <View style={[styles.placeholder, compact && styles.compact]}>
            {compact ? null : (
                <View style={[styles.disc, { backgroundColor }]}>
                    <Icon name={icon} size={28} tone={tone} />
                </View>
            )}
            <Text variant={compact ? 'strong' : 'title'} centered>
                {title}
            </Text>
            {message ? (
                <Text variant={compact ? 'detail' : 'body'} tone="muted" centered style={styles.message}>
                    {message}
                </Text>
            ) : null}
            {action ? (
                <Button variant="secondary" compact={compact} style={styles.action} {...action} />
            ) : null}
        </View>
    );
};

const styles = StyleSheet.create({
    placeholder: {
        alignItems: 'center',
        gap: spacing.xs,
        paddingHorizontal: spacing.lg,
        paddingVertical: 48,
    },
    compact: { paddingVertical: spacing.lg },
    disc: {
        width: 56,
        height: 56,
        borderRadius: 28,
        alignItems: 'center',
        justifyContent: 'center',
        marginBottom: spacing.sm,
    },
    message: { maxWidth: 320 },
    action: { marginTop: spacing.md },
});

export default Placeholder;
