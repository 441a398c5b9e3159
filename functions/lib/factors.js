// Where an account's second factors are kept. No client can read them.
import { isBoundHere } from './accounts.js';
import { db } from './admin.js';
import { readOne } from './store.js';

export const factorsRef = (authUserId) => db.doc(`factors/${authUserId}`);

export const saveFactors = ({ tx }, { id, ...factors }) => tx.set(factorsRef(id), factors);

/** Factors belong to the account, so this gives null once it has joined another organization. */
export const readFactorsOf = async (context, employee) =>
    (await isBoundHere(context, employee)) ? readOne(context.tx, factorsRef(employee.authUserId)) : null;
