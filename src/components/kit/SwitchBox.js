// A yes-or-no field of a form.
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme';
import CheckRow from './CheckRow';
import Labelled from './Labelled';
import { useBoxStyle } from './useBoxStyle';

const SwitchBox = ({ value, hint, error, ...row }) => (
    <Labelled hint={hint} error={error}>
        <View style={useBoxStyle({ error })}>
            <CheckRow role="switch" checked={value} style={styles.row} {...row} />
        </View>
    </Labelled>
);

const styles = StyleSheet.create({
    row: { flex: 1, minHeight: 0, paddingHorizontal: spacing.md, paddingVertical: spacing.xs },
});

export default SwitchBox;
