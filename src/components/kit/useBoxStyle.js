// The outline that text boxes and pickers share.
import { StyleSheet } from 'react-native';
import { corners, sizes, usePalette } from '../../theme';

export const useBoxStyle = ({ error, isFocused, disabled }) => {
    const palette = usePalette();
    const restingEdge = isFocused ? palette.accent : palette.inputBorder;
    return [
        styles.box,
        {
            borderColor: error ? palette.danger : restingEdge,
            backgroundColor: disabled ? palette.neutralSoft : palette.surface,
        },
    ];
};

const styles = StyleSheet.create({
    box: {
        minHeight: sizes.control,
        flexDirection: 'row',
        alignItems: 'center',
        borderWidth: 1,
        borderRadius: corners.md,
        overflow: 'hidden',
    },
});
