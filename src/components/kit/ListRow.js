// A row: an icon or `leading`, title and subtitle with anything `below`, a value or `trailing`, a chevron.
import { PixelRatio, StyleSheet, View } from 'react-native';
import { sizes, spacing } from '../../theme';
import Icon from './Icon';
import Tappable from './Tappable';
import Text from './Text';

const ListRow = ({
    icon,
    leading,
    title,
    subtitle,
    below,
    value,
    valueTone = 'muted',
    trailing,
    tone,
    lines = 2,
    onPress,
    chevron = Boolean(onPress),
    style,
    ...props
}) => {
    const Frame = onPress ? Tappable : View;
    // Larger text gets more lines, so that no more of it is cut off.
    const mostLines = Math.ceil(lines * PixelRatio.getFontScale());
    return (
        <Frame
            {...(onPress && { onPress })}
            style={[styles.row, props.disabled && styles.disabled, style]}
            {...props}
        >
            {icon ? <Icon name={icon} size={22} tone={tone} /> : leading}
            <View style={styles.words}>
                <Text variant="strong" tone={tone} numberOfLines={mostLines}>
                    {title}
                </Text>
                {subtitle ? (
                    <Text variant="detail" numberOfLines={mostLines}>
                        {subtitle}
                    </Text>
                ) : null}
                {below}
            </View>
            {value === undefined || value === null ? null : (
                <Text tone={valueTone} tabular style={styles.value}>
                    {value}
                </Text>
            )}
            {trailing}
            {chevron ? <Icon name="chevron-right" tone="faint" style={styles.chevron} /> : null}
        </Frame>
    );
};

const styles = StyleSheet.create({
    row: {
        minHeight: sizes.row,
        flexDirection: 'row',
        alignItems: 'center',
        gap: spacing.md,
        paddingHorizontal: spacing.lg,
        paddingVertical: 10,
    },
    disabled: { opacity: 0.5 },
    words: { flex: 1, gap: 2 },
    value: { maxWidth: '60%', textAlign: 'right' },
    chevron: { marginHorizontal: -spacing.xs },
});

export default ListRow;
