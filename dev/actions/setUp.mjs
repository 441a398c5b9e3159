// What the table's entries use to set the scene.
import '../stack/attach.mjs';
import { randomBytes, randomUUID } from 'node:crypto';
import sharp from 'sharp';
import { dayAt } from '../../functions/domain/days.js';
import { weekStartOf } from '../../functions/domain/timesheets/week.js';
import { sendPasswordLink } from '../../functions/lib/invitations.js';
import { orgRefs } from '../../functions/lib/store.js';
import { callAuth } from '../company/http.mjs';
import { allActions, newEmail, passwordTokenOf } from '../company/index.mjs';
import { followPasswordLink } from '../company/invitations.mjs';
import { weekOf } from '../company/timesheets.mjs';

export const SIGNED_OUT = { token: undefined, idToken: async () => undefined };

/** Someone who has given their password and nothing more. */
export const withPasswordOnly = ({ authUserId, email, password }) => {
    let signedIn;
    return {
        token: passwordTokenOf(authUserId),
        idToken: async () =>
            (await (signedIn ??= callAuth('signInWithPassword', { email, password }))).idToken,
    };
};

export const choosePassword = async (email) => {
    const password = unique('amber meadow');
    const { uid } = await followPasswordLink(email, password);
    return withPasswordOnly({ authUserId: uid, email, password });
};

/** The holder of a verified account that belongs to no organization. */
export const newFounder = async () => {
    const email = newEmail();
    await sendPasswordLink(email);
    return choosePassword(email);
};

export const liftLimit = async (person, name) => {
    if (allActions[name].limit) {
        await orgRefs(person.orgId).employee(person.id, 'limits', name).delete();
    }
};

/** Runs an action however often it has been run before. */
export const actFreely = async (person, name, input, options) => {
    await liftLimit(person, name);
    return person.act(name, input, options);
};

/** Creates something under a new id, and gives the id. */
export const create = async (person, name, fields, options) => {
    const id = randomUUID();
    await actFreely(person, name, { id, ...fields }, options);
    return id;
};

/** The words with a random ending, so that saving them is always a change. */
export const unique = (words) => `${words} ${randomUUID().slice(0, 8)}`;

export const today = () => dayAt(Date.now());

export const thisWeek = () => weekOf(weekStartOf(today()), { [unique('Atlas')]: ['8', '7.5'] });

/** Someone with no history, for whom every day is a working day. */
export const addReport = ({ addPerson, manager }) =>
    addPerson({ fullName: unique('Noor'), managerId: manager.id, workWeek: [0, 1, 2, 3, 4, 5, 6] });

export const newPhoto = async () => {
    const raw = { width: 8, height: 8, channels: 3 };
    const picture = sharp(randomBytes(raw.width * raw.height * raw.channels), { raw }).resize(640, 480);
    return (await picture.jpeg().toBuffer()).toString('base64');
};

const calledBy = (member, who) => (inputFor) => ({
    who,
    prepare: async (company) => ({ caller: company[member], input: await inputFor?.(company) }),
});

/** These make an entry out of a function that takes the company and gives the input. */
export const byHr = calledBy('hr', 'hr');
export const byManager = calledBy('manager', 'staff');
export const byEmployee = calledBy('employee', 'staff');

/** The same for a call that uses up its caller. `inputFor` takes that person, and then the company. */
export const byNewcomer = (inputFor, who = 'staff') => ({
    who,
    prepare: async (company) => {
        const caller = await addReport(company);
        return { caller, input: await inputFor(caller, company) };
    },
});

export const privately = (entry) => ({ ...entry, isPrivate: true });
