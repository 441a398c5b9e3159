// Wording shared by the notifications about leave.

export const daysInWords = (days) => (days === 1 ? '1 day' : `${days} days`);
