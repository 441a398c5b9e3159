// A tinted note that explains a state, with an optional `{ label, onPress }` action.
import { StyleSheet, View } from 'react-native';
import { corners, spacing, usePalette } from '../../theme';
import Button from './Button';
import Icon from './Icon';
import Text from './Text';

const ICONS = { success: 'check-circle-outline', warning: 'alert-outline', danger: 'alert-circle-outline' };

const Callout = ({
    tone = 'accent',
    icon = ICONS[tone] ?? 'information-outline',
    title,
    message,
    action,
}) => (
    <View
        role={tone === 'danger' ? 'alert' : undefined}
        aria-live="polite"
        style={[styles.callout, { backgroundColor: usePalette()[`${tone}Soft`] }]}
    >
        <Icon name={icon} size={18} tone={tone} />
        <View style={styles.words}>
            {title ? (
                <Text variant="label" tone={tone}>
                    {title}
                </Text>
            ) : null}
            {message ? (
                <Text variant="detail" tone={title ? 'muted' : tone}>
                    {message}
                </Text>
            ) : null}
            {action ? <Button compact variant="secondary" style={styles.action} {...action} /> : null}
        </View>
    </View>
);

const styles = StyleSheet.create({
    callout: { flexDirection: 'row', gap: spacing.sm, padding: spacing.md, borderRadius: corners.md },
    words: { flex: 1, gap: 2 },
    action: { alignSelf: 'flex-start', marginTop: spacing.sm },
});

export default Callout;
