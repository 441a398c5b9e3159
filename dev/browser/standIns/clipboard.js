// The browser's clipboard.

export const clipboard = { copy: (text) => navigator.clipboard.writeText(text) };
