// Sizes and type. LOOK.md says how they are used.

export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 };

export const corners = { sm: 6, md: 10, lg: 12, xl: 16 };

export const sizes = { target: 44, control: 48, row: 52, column: 640 };

/** Text grows with the phone's setting, up to where layouts would break. */
export const MOST_TEXT_SCALE = 1.6;

export const typeScale = {
    display: { fontSize: 24, lineHeight: 30, fontWeight: '700', letterSpacing: -0.3 },
    figure: { fontSize: 20, lineHeight: 26, fontWeight: '600', fontVariant: ['tabular-nums'] },
    title: { fontSize: 17, lineHeight: 23, fontWeight: '600' },
    strong: { fontSize: 15, lineHeight: 21, fontWeight: '500' },
    body: { fontSize: 15, lineHeight: 21, fontWeight: '400' },
    label: { fontSize: 13, lineHeight: 18, fontWeight: '600' },
    detail: { fontSize: 13, lineHeight: 18, fontWeight: '400' },
    caption: { fontSize: 12, lineHeight: 16, fontWeight: '400' },
};

/** Keeps content readable on a tablet. */
export const column = { width: '100%', maxWidth: sizes.column, alignSelf: 'center' };
