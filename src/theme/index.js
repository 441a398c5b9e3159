// The light and dark themes, in the shape that react-native-paper expects.
import { MD3DarkTheme, MD3LightTheme, useTheme } from 'react-native-paper';
import { dark, light } from './palettes';

export * from './tokens';

const themeOf = (base, palette) => ({
    ...base,
    palette,
    colors: {
        ...base.colors,
        primary: palette.accent,
        onPrimary: palette.onAccent,
        background: palette.page,
        surface: palette.surface,
        surfaceVariant: palette.sunken,
        onSurface: palette.text,
        onSurfaceVariant: palette.muted,
        outline: palette.inputBorder,
        outlineVariant: palette.border,
        error: palette.danger,
    },
});

export const themes = { light: themeOf(MD3LightTheme, light), dark: themeOf(MD3DarkTheme, dark) };

export const usePalette = () => useTheme().palette;
