import { allActions } from '../../dev/company/index.mjs';
import * as badInput from '../../dev/stress/badInput.mjs';
import * as lossyChat from '../../dev/stress/lossyChat.mjs';
import { FATES } from '../../dev/stress/lossyPhone.mjs';
import * as morningRush from '../../dev/stress/morningRush.mjs';
import * as rateLimits from '../../dev/stress/rateLimits.mjs';

const seed = 1;

test('clock-ins that are each sent twice leave one event each, and summaries that agree', async () => {
    expect(await morningRush.provoke({ people: 8, seed })).toMatchObject({
        figures: { events: 8 },
        faults: [],
    });
});

test('no message is lost, doubled or out of order, whatever befalls its sending', async () => {
    const { figures, faults } = await lossyChat.provoke({ phones: 2, messagesEach: 15, seed });
    expect(faults).toEqual([]);
    expect(figures.stored).toBe(30);
    expect(Object.keys(figures.sends).sort()).toEqual(Object.keys(FATES).sort());
});

test('every action refuses malformed input with a 4xx, and writes nothing', async () => {
    expect(await badInput.provoke({ malformed: 3, odd: 0, seed })).toMatchObject({
        figures: { actions: Object.keys(allActions).length },
        faults: [],
    });
}, 300_000);

test('messages, invitations, challenges and uploads stop at their limits, and then recover', async () => {
    const figures = { sendMessage: 120, addEmployee: 120, startChallenge: 30, setOwnPhoto: 10 };
    expect(await rateLimits.provoke({ names: Object.keys(figures), atOnce: 1 })).toEqual({
        figures,
        faults: [],
    });
});
