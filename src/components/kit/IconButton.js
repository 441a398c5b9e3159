// A button that shows only an icon, with a dot when something is waiting behind it.
import { StyleSheet } from 'react-native';
import { sizes } from '../../theme';
import Dot from './Dot';
import Icon from './Icon';
import Tappable from './Tappable';

const IconButton = ({ icon, label, tone = 'text', dotted, disabled, style, ...props }) => (
    <Tappable
        aria-label={label}
        disabled={disabled}
        style={[styles.button, disabled && styles.disabled, style]}
        {...props}
    >
        <Icon name={icon} size={22} tone={tone} />
        {dotted ? <Dot tone="danger" style={styles.dot} /> : null}
    </Tappable>
);

const styles = StyleSheet.create({
    button: {
        width: sizes.target,
        height: sizes.target,
        borderRadius: sizes.target / 2,
        alignItems: 'center',
        justifyContent: 'center',
    },
    disabled: { opacity: 0.35 },
    dot: { position: 'absolute', top: 10, right: 10 },
});

export default IconButton;
