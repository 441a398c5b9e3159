// The line between two rows.
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing, usePalette } from '../../theme';

const Hairline = ({ inset = spacing.lg }) => (
    <View style={[styles.line, { marginLeft: inset, backgroundColor: usePalette().border }]} />
);

const styles = StyleSheet.create({
    line: { height: StyleSheet.hairlineWidth },
});

export default memo(Hairline);
