// Imports files and publishes payroll through the server's actions, as the app does.
import '../stack/attach.mjs';
import { randomUUID } from 'node:crypto';
import { continueImport } from '../../functions/handlers/imports/job.js';
import { db } from '../../functions/lib/admin.js';
import { payrollRefs } from '../../functions/lib/payroll.js';
import { orgRefs, readNamed, readOne } from '../../functions/lib/store.js';

export const actUntilDone = async (person, action, input, options) => {
    const answer = await person.act(action, input, options);
    return answer.remaining > 0 ? actUntilDone(person, action, input, options) : answer;
};

/** `request` is `{ kind, file, roles?, answers? }`. Gives the finished import. */
export const importFile = async (hr, request, options) => {
    const id = randomUUID();
    await hr.act('startImport', { id, ...request }, options);
    await actUntilDone(hr, 'continueImport', { id, kind: request.kind }, options);
    return readOne(db, orgRefs(hr.orgId).doc('imports', request.kind));
};

/** Applies a batch of invitations as a server does that stops straight after its commit. */
export const continueWithoutMailing = (hr, input) =>
    db.runTransaction(async (tx) => {
        const context = { tx, input, org: orgRefs(hr.orgId), now: Date.now(), afterCommit: () => {} };
        return continueImport.run({ ...context, docs: await readNamed(tx, continueImport.reads(context)) });
    });

export const readPayroll = (hr, period) => readOne(db, payrollRefs(orgRefs(hr.orgId), period).summary);

export const publishPayroll = async (hr, period, options) => {
    const { version } = await readPayroll(hr, period);
    return actUntilDone(hr, 'publishPayroll', { period, version }, options);
};
