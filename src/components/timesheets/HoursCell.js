// One day's hours in one row.
import { LONGEST_HOURS_TEXT } from '@staffroom/functions/domain/timesheets/grid';
import { memo } from 'react';
import { Platform, StyleSheet, TextInput, View } from 'react-native';
import { corners, sizes, usePalette } from '../../theme';
import { inLatinDigits } from '../../utils/digits';
import { writesDecimalComma } from '../../utils/format';

// No decimal pad has a colon. iOS has another keypad that does; on Android the row offers one.
const KEYBOARD = Platform.select({ ios: 'numbers-and-punctuation', default: 'decimal-pad' });

const WRITES_COMMA = writesDecimalComma();

// A column is too narrow for the text to grow further.
export const MOST_COLUMN_SCALE = 1.1;

/** `events` belongs to the row, and each of its functions takes the `column` first. */
const HoursCell = ({ label, text, column, isWrong, isFocused, isRestDay, isReadOnly, events }) => {
    const palette = usePalette();
    const restingEdge = isFocused ? palette.accent : palette.inputBorder;
    const box = {
        backgroundColor: isReadOnly || isRestDay ? palette.neutralSoft : palette.surface,
        borderColor: isWrong ? palette.danger : restingEdge,
        borderWidth: isReadOnly ? 0 : 1,
    };
    return (
        <View>
            <View style={[styles.box, box]} />
            <TextInput
                ref={(input) => events.attach(column, input)}
                aria-label={label}
                aria-invalid={isWrong}
                value={WRITES_COMMA ? text.replace('.', ',') : text}
                readOnly={isReadOnly}
                maxLength={LONGEST_HOURS_TEXT}
                keyboardType={KEYBOARD}
                enterKeyHint={column < 6 ? 'next' : 'done'}
                submitBehavior={column < 6 ? 'submit' : 'blurAndSubmit'}
                autoComplete="off"
                autoCorrect={false}
                selectTextOnFocus={!isReadOnly}
                maxFontSizeMultiplier={MOST_COLUMN_SCALE}
                onChangeText={(typed) => events.type(column, inLatinDigits(typed))}
                onFocus={() => events.focus(column)}
                onBlur={() => events.blur(column)}
                onSubmitEditing={() => events.moveOn(column)}
                style={[styles.input, { color: isWrong ? palette.danger : palette.text }]}
            />
        </View>
    );
};

const styles = StyleSheet.create({
    // The box is drawn behind the input, so that the gaps between boxes can be tapped too.
    box: { position: 'absolute', top: 0, bottom: 0, left: 2, right: 2, borderRadius: corners.sm },
    input: {
        position: 'relative',
        width: '100%',
        height: sizes.target,
        padding: 0,
        fontSize: 14,
        fontVariant: ['tabular-nums'],
        textAlign: 'center',
        outlineStyle: 'solid',
        outlineWidth: 0,
    },
});

export default memo(HoursCell);
