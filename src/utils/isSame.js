// Compares a form's values, which are plain data with their keys in a fixed order.
export const isSame = (a, b) => JSON.stringify(a) === JSON.stringify(b);
