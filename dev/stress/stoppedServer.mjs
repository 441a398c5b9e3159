// The server is killed in the middle of a fan-out, a payroll publish and an import, and each is retried.
import '../stack/ownDatabase.mjs';
import { db } from '../../functions/lib/admin.js';
import { readOne } from '../../functions/lib/store.js';
import { create } from '../actions/setUp.mjs';
import { addCrowd } from '../company/crowd.mjs';
import { csvFile } from '../company/files.mjs';
import { mailsTo } from '../company/http.mjs';
import { importFile, publishPayroll, readPayroll } from '../company/imports.mjs';
import { createCompany, newEmail } from '../company/index.mjs';
import { openKillableServer } from './killableServer.mjs';
import { inTurn, tally, unlessEqual } from './tools.mjs';

const period = '2026-11';

const readGroup = async (org, group, kind) =>
    (await db.collectionGroup(group).get()).docs
        .filter((doc) => doc.ref.path.startsWith(org.ref.path) && (!kind || doc.get('kind') === kind))
        .map((doc) => doc.data());

const unlessOneEach = (what, owners, found) =>
    unlessEqual(
        `People by their number of ${what}`,
        tally(owners.map((owner) => found.filter((each) => each === owner).length)),
        { 1: owners.length },
    );

const checkRecords = async ({ org, crowd }, group, kind) =>
    unlessOneEach(
        group,
        crowd.map(({ id }) => id),
        (await readGroup(org, group, kind)).map(({ employeeId }) => employeeId),
    );

const checkAudit = async ({ org }, kind, count) =>
    unlessEqual(`Audit entries of ${kind}`, (await readGroup(org, 'audit', kind)).length, count);

const fanOut = async (scene) => {
    const { org, hr, call } = scene;
    const id = await create(hr, 'publishAnnouncement', { title: 'Fire drill', body: 'At noon.' });
    while (await readOne(db, org.doc('fanOuts', id))) {
        await call('fanOut', org.id, id);
    }
    return [
        await checkRecords(scene, 'notifications', 'updates.published'),
        await checkAudit(scene, 'updates.published', 1),
    ];
};

const payroll = async (scene) => {
    const { hr, steadyHr, crowd } = scene;
    const rows = crowd.map(({ email }) => [email, period, 'GBP', 3000, 3000]);
    await importFile(steadyHr, {
        kind: 'payslips',
        file: csvFile([['Email', 'Period', 'Currency', 'Gross', 'Net'], ...rows]),
    });
    await publishPayroll(hr, period);
    const { draftCount, publishedCount } = await readPayroll(hr, period);
    return [
        unlessEqual('Drafts and published payslips', [draftCount, publishedCount], [0, crowd.length]),
        await checkRecords(scene, 'payslips'),
        await checkRecords(scene, 'notifications', 'payslips.published'),
        await checkAudit(scene, 'payslips.published', crowd.length),
        await checkAudit(scene, 'payslips.corrected', 0),
    ];
};

const emailsOf = (records) => records.map(({ email }) => email);

const employeeImport = async (scene) => {
    const { org, hr, steadyHr, crowd } = scene;
    const emails = crowd.map(newEmail);
    const file = csvFile([
        ['Name', 'Email'],
        ...emails.map((email, number) => [`Newcomer ${number}`, email]),
    ]);
    const { unconfirmed } = await importFile(hr, { kind: 'employees', file });
    await importFile(steadyHr, { kind: 'employees', file });
    const employees = await readGroup(org, 'employees');
    const mails = (await inTurn(emails, (email) => mailsTo(email))).flat();
    // A mail cannot be part of a commit, so HR is shown whose may not have gone out.
    const shownToHr = employees.filter(({ id }) => unconfirmed.some((entry) => entry.id === id));
    const { byStatus } = await readOne(db, org.catalog('headcount'));
    return [
        unlessOneEach('records', emails, emailsOf(employees)),
        unlessOneEach('invitations, mailed or shown to HR', emails, emailsOf([...mails, ...shownToHr])),
        unlessEqual('Invited in the headcount', byStatus.invited, emails.length),
        await checkAudit(scene, 'people.added', emails.length),
    ];
};

export const provoke = async ({ people, kills }) => {
    const { org, hr: steadyHr } = await createCompany();
    const crowd = await addCrowd(org, people);
    const server = openKillableServer();
    const report = { figures: { people }, faults: [] };
    try {
        for (const [name, job] of Object.entries({ fanOut, payroll, employeeImport })) {
            const { call, killed } = server.killedAt(kills);
            const hr = { ...steadyHr, act: (action, input) => call('act', steadyHr.token, action, input) };
            const faults = await job({ org, crowd, hr, steadyHr, call });
            report.faults.push(...faults.flat().map((fault) => `${name}: ${fault}`));
            report.figures[name] = tally(killed);
        }
    } finally {
        await server.close();
    }
    return report;
};
