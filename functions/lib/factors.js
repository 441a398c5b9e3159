// Where an account's second factors are kept. No client can read them.
import { db } from './admin.js';

export const factorsRef = (authUserId) => db.doc(`factors/${authUserId}`);

export const saveFactors = ({ tx }, { id, ...factors }) => tx.set(factorsRef(id), factors);
