import { actionTable, performCall, prepareCall, topics } from '../../dev/actions/index.mjs';
import { SIGNED_OUT, newFounder, withPasswordOnly } from '../../dev/actions/setUp.mjs';
import { readStored, writtenSince } from '../../dev/actions/stored.mjs';
import { allActions, createCompany, createTeam, withNewSession } from '../../dev/company/index.mjs';
import { Refusal } from '../../functions/domain/refusal';

const ADMITTED = {
    hr: ['hr'],
    staff: ['hr', 'manager', 'employee'],
    staffAndLeavers: ['hr', 'manager', 'employee', 'leaver'],
};

// Ids, addresses and made-up names all hold eight random digits.
const TELLTALE = /[0-9a-f]{8}|Alder Works|Reyes|Lindgren|Novak|Abara/g;

const outcomeOf = (call, change) =>
    performCall({ ...call, ...change }).then(
        (answer) => ({ status: 'ok', answer }),
        (error) => (error instanceof Refusal ? { ...error } : Promise.reject(error)),
    );

const withClaims = ({ token }, claims) => ({ token: { ...token, ...claims } });

const revokedSessionOf = async (person) => {
    const other = await withNewSession(person);
    await person.act('revokeSession', { id: other.token.sid });
    return other;
};

const createTeamWithLeaver = async () => {
    const team = await createTeam();
    const formerHr = await team.addPerson({ role: 'hr_admin' });
    await team.hr.act('markLeaver', { id: formerHr.id, leftOn: '2020-01-31', keepsPayslips: true });
    return { ...team, formerHr, leaver: await withNewSession(formerHr) };
};

const unprovenCallers = async (who, { caller }, team) =>
    who === 'password'
        ? {
              signedOut: SIGNED_OUT,
              sessionOnly: team.hr,
              formerPassword: withClaims(caller, { auth_time: 1 }),
          }
        : {
              signedOut: SIGNED_OUT,
              passwordOnly: withPasswordOnly(caller),
              revoked: await revokedSessionOf(caller),
              expired: withClaims(caller, { until: Date.now() }),
              beforeLeaving: team.formerHr,
          };

/** Each `[label, change to the call, status]`. Input is checked last, so bad input shows who got that far. */
const trialsOf = async ({ who, isPrivate }, call, team) => {
    const unproven = Object.entries(await unprovenCallers(who, call, team));
    const roles = who === 'password' ? [] : ADMITTED.staffAndLeavers;
    const bystander = isPrivate && (who === 'password' ? await newFounder() : team.colleague);
    return [
        ...unproven.map(([label, caller]) => [label, { caller }, 'unauthenticated']),
        ...roles.map((role) =>
            ADMITTED[who].includes(role)
                ? [role, { caller: team[role], input: 'nonsense' }, 'invalid-argument']
                : [role, { caller: team[role] }, 'permission-denied'],
        ),
        ...(bystander ? [['bystander', { caller: bystander }, expect.not.stringMatching(/^ok$/)]] : []),
    ];
};

test('the table has an entry for every action, and no others', () => {
    expect(Object.keys(actionTable).sort()).toEqual(Object.keys(allActions).sort());
});

describe.each(Object.keys(topics))('%s', (topic) => {
    let team, stranger;
    let toldToStranger = '';

    beforeAll(async () => {
        team = await createTeamWithLeaver();
        const founder = { fullName: 'Olu Stone', password: 'another garden gate' };
        stranger = (await createCompany({ name: 'Birch Mill', founder })).hr;
    });

    const learnedByStranger = async (who, call, ours) => {
        const caller = who === 'password' ? withPasswordOnly(stranger) : stranger;
        const heard = JSON.stringify(await outcomeOf(call, { caller }), (_, value) =>
            typeof value === 'number' ? null : value,
        );
        const stored = [...ours].join();
        toldToStranger += JSON.stringify(call.input);
        return (heard.match(TELLTALE) ?? []).filter(
            (word) => stored.includes(word) && !toldToStranger.includes(word),
        );
    };

    test.each(Object.entries(topics[topic]))('%s serves its caller and nobody else', async (name, entry) => {
        const call = await prepareCall(name, team);
        if (entry.who !== 'anyone') {
            const trials = await trialsOf(entry, call, team);
            const before = await readStored(team.org);
            for (const [label, change, status] of trials) {
                expect({ label, ...(await outcomeOf(call, change)) }).toMatchObject({ label, status });
            }
            expect(await learnedByStranger(entry.who, call, before)).toEqual([]);
            expect(await writtenSince(team.org, before)).toEqual([]);
        }
        expect(await outcomeOf(call)).toMatchObject({ status: 'ok' });
    });
});
