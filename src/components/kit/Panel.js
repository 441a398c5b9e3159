// A surface of hairline-divided rows under a heading. `padded` holds free content instead of rows.
import { Children, Fragment } from 'react';
import { StyleSheet, View } from 'react-native';
import { corners, spacing, usePalette } from '../../theme';
import Hairline from './Hairline';
import SectionHeading from './SectionHeading';
import Text from './Text';

const divided = (children) =>
    Children.toArray(children).map((row, index) => (
        <Fragment key={row.key}>
            {index > 0 ? <Hairline /> : null}
            {row}
        </Fragment>
    ));

const Panel = ({ title, action, note, padded, style, children }) => {
    const palette = usePalette();
    const colors = { backgroundColor: palette.surface, borderColor: palette.border };
    return (
        <View style={styles.section}>
            {title ? <SectionHeading title={title} action={action} /> : null}
            <View style={[styles.surface, colors, padded && styles.padded, style]}>
                {padded ? children : divided(children)}
            </View>
            {note ? (
                <Text variant="caption" style={styles.note}>
                    {note}
                </Text>
            ) : null}
        </View>
    );
};

const styles = StyleSheet.create({
    section: { gap: spacing.sm },
    surface: { borderRadius: corners.lg, borderWidth: StyleSheet.hairlineWidth, overflow: 'hidden' },
    padded: { padding: spacing.lg, gap: spacing.md },
    note: { paddingHorizontal: spacing.xs },
});

export default Panel;
