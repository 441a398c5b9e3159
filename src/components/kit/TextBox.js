// A labelled text input. `secret` hides what is typed behind a button that shows it.
import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, TextInput, View } from 'react-native';
import { MOST_TEXT_SCALE, spacing, usePalette } from '../../theme';
import IconButton from './IconButton';
import Labelled from './Labelled';
import { useReveal } from './Scroller';
import { useBoxStyle } from './useBoxStyle';

// iOS scrolls a single line clear of the keyboard, but not several.
const useClearOfKeyboard = (isWanted) => {
    const frame = useRef(null);
    const reveal = useReveal();
    useEffect(() => {
        const opening = isWanted
            ? Keyboard.addListener('keyboardDidShow', () => reveal(frame.current))
            : null;
        return () => opening?.remove();
    }, [isWanted, reveal]);
    return frame;
};

const TextBox = ({
    label,
    hideLabel,
    hint,
    error,
    secret,
    leading,
    trailing,
    disabled,
    style,
    inputStyle,
    onBlur,
    ...input
}) => {
    const { t } = useTranslation();
    const palette = usePalette();
    const [isFocused, setIsFocused] = useState(false);
    const [isRevealed, setIsRevealed] = useState(false);
    const box = useBoxStyle({ error, isFocused, disabled });
    const frame = useClearOfKeyboard(isFocused && input.multiline);
    return (
        <Labelled ref={frame} label={hideLabel ? null : label} hint={hint} error={error} style={style}>
            <View style={box}>
                {leading}
                <TextInput
                    aria-label={label}
                    aria-invalid={Boolean(error)}
                    readOnly={disabled}
                    maxFontSizeMultiplier={MOST_TEXT_SCALE}
                    placeholderTextColor={palette.faint}
                    {...(secret && {
                        secureTextEntry: !isRevealed,
                        autoCapitalize: 'none',
                        autoCorrect: false,
                    })}
                    style={[
                        styles.input,
                        input.multiline && styles.multiline,
                        { color: disabled ? palette.muted : palette.text },
                        inputStyle,
                    ]}
                    onFocus={() => setIsFocused(true)}
                    onBlur={() => {
                        setIsFocused(false);
                        onBlur?.();
                    }}
                    {...input}
                />
                {secret ? (
                    <IconButton
                        icon={isRevealed ? 'eye-off-outline' : 'eye-outline'}
                        tone="faint"
                        label={t(isRevealed ? 'common.hidePassword' : 'common.showPassword')}
                        onPress={() => setIsRevealed(!isRevealed)}
                    />
                ) : (
                    trailing
                )}
            </View>
        </Labelled>
    );
};

const styles = StyleSheet.create({
    // The box draws the focus, so the input itself has no outline.
    input: {
        flex: 1,
        minWidth: 0,
        padding: spacing.md,
        fontSize: 16,
        outlineStyle: 'solid',
        outlineWidth: 0,
    },
    multiline: { minHeight: 96, textAlignVertical: 'top' },
});

export default TextBox;
