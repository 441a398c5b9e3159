// A small dark pill that keeps white text and marks readable over a picture.
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme';
import { shade } from '../../theme/skies';

const Tag = ({ children }) => <View style={styles.tag}>{children}</View>;

const styles = StyleSheet.create({
    tag: {
        minHeight: 26,
        alignSelf: 'flex-start',
        flexDirection: 'row',
        alignItems: 'center',
        gap: spacing.xs,
        paddingHorizontal: 10,
        borderRadius: 999,
        backgroundColor: shade.soft,
    },
});

export default Tag;
