// The panel's second phone is a named frame, which gives it storage of its own.
export const phoneName = window.name || 'phone';
