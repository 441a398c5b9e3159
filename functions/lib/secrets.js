// Random secrets that are handed out once and stored only as hashes.
import { createHash, randomBytes } from 'node:crypto';

export const newSecret = () => randomBytes(32).toString('base64url');

// 256 random bits cannot be guessed, so a fast hash is enough.
export const hashSecret = (secret) => createHash('sha256').update(secret).digest('base64url');
