// The server's own code in a process that can be killed. Told a moment, it halts there and says so.
import '../stack/ownDatabase.mjs';
import { runNextBatch } from '../../functions/handlers/updates/fanOut.js';
import { db } from '../../functions/lib/admin.js';
import { orgRefs } from '../../functions/lib/store.js';
import { actAs } from '../company/index.mjs';

const TASKS = {
    act: actAs,
    fanOut: (orgId, announcementId) => runNextBatch(orgRefs(orgId), announcementId),
};

let haltAt;

const passing = (moment) => (result) =>
    moment === haltAt ? new Promise(() => process.send({ hasHalted: true })) : result;

const runTransaction = db.runTransaction.bind(db);
db.runTransaction = (work, options) =>
    runTransaction((tx) => work(tx).then(passing('beforeCommit')), options).then(passing('afterCommit'));

process.on('message', ({ task, args, moment }) => {
    haltAt = moment;
    TASKS[task](...args)
        .then(passing('beforeReply'))
        .then(
            (answer) => process.send({ answer }),
            ({ message, code }) => process.send({ error: { message, code } }),
        );
});

process.on('disconnect', () => process.exit());
