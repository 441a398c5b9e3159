// Secrets: those handed out once and stored as hashes, and those that the server must read again.
import { createCipheriv, createDecipheriv, createHash, randomBytes } from 'node:crypto';
import { factorKey } from './settings.js';

export const newSecret = () => randomBytes(32).toString('base64url');

// 256 random bits cannot be guessed, so a fast hash is enough.
export const hashSecret = (secret) => createHash('sha256').update(secret).digest('base64url');

const cipherFor = (create, iv, owner) =>
    create('aes-256-gcm', Buffer.from(factorKey.value(), 'base64'), iv, { authTagLength: 16 }).setAAD(
        Buffer.from(owner),
    );

/** Encrypts under the server's key. The result opens only for the same `owner`, so it cannot be moved to another account. */
export const seal = (text, owner) => {
    const iv = randomBytes(12);
    const cipher = cipherFor(createCipheriv, iv, owner);
    const data = Buffer.concat([cipher.update(text), cipher.final()]);
    return { iv, data, tag: cipher.getAuthTag() };
};

export const unseal = ({ iv, data, tag }, owner) => {
    const cipher = cipherFor(createDecipheriv, iv, owner).setAuthTag(tag);
    return Buffer.concat([cipher.update(data), cipher.final()]).toString();
};
