// Ids made on the phone let a retried create change nothing. They must be unique, not secret.

const randomPart = () => Math.random().toString(36).slice(2, 10).padEnd(8, '0');

export const newId = () => Date.now().toString(36) + randomPart() + randomPart();
