// A labelled button: `primary`, `secondary`, `quiet`, `danger` or `dangerOutline`.
import { StyleSheet } from 'react-native';
import { corners, sizes, spacing, usePalette } from '../../theme';
import Icon from './Icon';
import Spinner from './Spinner';
import Tappable from './Tappable';
import Text from './Text';

const LOOKS = {
    primary: { ground: 'accent', edge: 'accent', ink: 'onAccent' },
    secondary: { ground: 'surface', edge: 'inputBorder', ink: 'text' },
    quiet: { ink: 'accent' },
    danger: { ground: 'danger', edge: 'danger', ink: 'onAccent' },
    dangerOutline: { ground: 'surface', edge: 'inputBorder', ink: 'danger' },
};

const Button = ({ label, variant = 'primary', icon, busy, disabled, compact, style, ...props }) => {
    const palette = usePalette();
    const { ground, edge, ink } = LOOKS[variant];
    const colors = {
        backgroundColor: palette[ground] ?? 'transparent',
        borderColor: palette[edge] ?? 'transparent',
    };
    return (
        <Tappable
            aria-label={label}
            aria-busy={busy}
            disabled={Boolean(disabled || busy)}
            style={[styles.button, compact && styles.compact, colors, disabled && styles.disabled, style]}
            {...props}
        >
            {busy ? <Spinner aria-hidden tone={ink} /> : null}
            {icon && !busy ? <Icon name={icon} size={18} tone={ink} /> : null}
            <Text variant={compact ? 'label' : 'strong'} tone={ink} centered style={styles.label}>
                {label}
            </Text>
        </Tappable>
    );
};

const styles = StyleSheet.create({
    button: {
        minHeight: sizes.control,
        flexDirection: 'row',
        alignItems: 'center',
        justifyContent: 'center',
        gap: spacing.sm,
        paddingHorizontal: spacing.lg,
        paddingVertical: spacing.sm,
        borderRadius: corners.md,
        borderWidth: 1,
    },
    compact: { minHeight: sizes.target, paddingHorizontal: spacing.md, gap: 6 },
    disabled: { opacity: 0.45 },
    label: { flexShrink: 1, fontWeight: '600' },
});

export default Button;
