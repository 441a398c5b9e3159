// Anything that can be tapped, with feedback. Give it an `aria-label` unless its text says what it does.
import { TouchableRipple } from 'react-native-paper';
import { usePalette } from '../../theme';

const Tappable = ({ role = 'button', onPress, children, ...props }) => (
    <TouchableRipple
        borderless
        role={role}
        rippleColor={usePalette().pressed}
        onPress={() => onPress()}
        {...props}
    >
        <>{children}</>
    </TouchableRipple>
);

export default Tappable;
