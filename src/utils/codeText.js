// Codes, keys and countdowns as they are shown.

export const inGroups = (code, size, separator = ' ') =>
    code.match(new RegExp(`.{1,${size}}`, 'g')).join(separator);

export const formatCountdown = (seconds) =>
    `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, '0')}`;
