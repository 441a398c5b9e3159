// Every action is sent spoiled input over HTTP. A refusal must be a 4xx with a code, and write nothing.
import '../stack/attach.mjs';
import { checkInput } from '../../functions/domain/input.js';
import { actionTable, prepareCall, sendCall } from '../actions/index.mjs';
import { liftLimit } from '../actions/setUp.mjs';
import { readStored, writtenSince } from '../actions/stored.mjs';
import { allActions, createTeam } from '../company/index.mjs';
import { malformationsOf, mutated, odditiesOf } from './mutations.mjs';
import { inTurn, replyTo, shuffled, tally, unlessEqual } from './tools.mjs';

// A company is read whole around each refusal, so it is replaced before it grows.
const CALLS_PER_COMPANY = 25;

const sceneMaker = () => {
    let team;
    let made = 0;
    return async (name) => {
        team = made++ % CALLS_PER_COMPANY === 0 ? await createTeam() : team;
        const { org } = team;
        const call = await prepareCall(name, team);
        const before = await readStored(org);
        return {
            call,
            checkUnchanged: async (what) => unlessEqual(`${what} wrote`, await writtenSince(org, before), []),
        };
    };
};

const send = async (call, mutation) => {
    const reply = await replyTo(sendCall({ ...call, input: mutated(call.input, mutation) }));
    const { status, code } = reply;
    const what = `${call.name} with ${mutation.path.join('.') || 'input'} = ${JSON.stringify(mutation.value)?.slice(0, 60)}`;
    const isClearRefusal = status >= 400 && status < 500 && Boolean(code);
    return { ...reply, what, faults: isClearRefusal ? [] : [`${what} gave ${status}`] };
};

const tryAction = async (name, { malformed, odd, seed }, newScene) => {
    const schema = allActions[name].input;
    let scene = await newScene(name);
    const { call } = scene;

    const replies = await inTurn(shuffled(malformationsOf(call.input, schema), seed, malformed), (mutation) =>
        send(call, mutation),
    );
    const faults = [
        ...replies.flatMap((reply) => reply.faults),
        ...(await scene.checkUnchanged(`Malformed ${name}`)),
    ];

    const reachesHandler = (mutation) =>
        checkInput(schema, mutated(call.input, mutation)).problems.length === 0;
    for (const mutation of shuffled(odditiesOf(call.input, schema, seed).filter(reachesHandler), seed, odd)) {
        scene ??= await newScene(name);
        await liftLimit(scene.call.caller, name);
        const reply = await send(scene.call, mutation);
        replies.push(reply);
        // A wrong code is the one refusal that is meant to write: it counts towards the lock.
        if (reply.status === 200 || reply.code === 'security.wrongCode') {
            scene = null;
        } else {
            faults.push(...reply.faults, ...(await scene.checkUnchanged(reply.what)));
        }
    }
    return { replies, faults };
};

/** Each action gets at most `malformed` inputs that it must refuse, and `odd` ones that its schema lets through. */
export const provoke = async ({ seed, ...counts }) => {
    const newScene = sceneMaker();
    const results = await inTurn(Object.keys(actionTable), (name, index) =>
        tryAction(name, { ...counts, seed: seed + index }, newScene),
    );
    const statuses = results.flatMap(({ replies }) => replies.map(({ status }) => status));
    return {
        figures: { actions: results.length, calls: statuses.length, replies: tally(statuses) },
        faults: results.flatMap(({ faults }) => faults),
    };
};
