import fc from 'fast-check';
import { createOutbox } from '../../functions/domain/chat/outbox';
import { refuse } from '../../functions/domain/refusal';

/** A phone and its server. Each request meets the next of `fates`, and succeeds once they run out. */
const setUp = (fates = []) => {
    const world = { disk: [], shown: [], stored: new Set(), requests: 0, isOnline: true };
    const send = async ({ id }) => {
        const fate = fates[world.requests++];
        if (!world.disk.some((saved) => saved.id === id)) {
            refuse('sentBeforeSaving');
        }
        if (!fate || fate === 'replyLost') {
            world.stored.add(id);
        }
        return fate ? refuse(fate === 'replyLost' ? 'serverFailed' : fate) : { sentAt: 1 };
    };
    world.restart = () => {
        world.outbox?.close();
        world.outbox = createOutbox({
            saved: world.disk,
            send,
            save: async (queue) => (world.disk = queue),
            isOnline: () => world.isOnline,
            wait: async () => {},
            onChange: (queue) => (world.shown = queue),
        });
    };
    world.add = (id, conversationId = 'thread') => world.outbox.add({ id, conversationId });
    world.statuses = () => world.shown.map(({ status }) => status);
    world.restart();
    return world;
};

test('time offline spends no attempt, and order is kept through a restart', async () => {
    const world = setUp();
    world.isOnline = false;
    await Promise.all(['a', 'b', 'c'].map((id) => world.add(id)));
    await new Promise(setImmediate);
    expect(world.statuses()).toEqual(['sending', 'sending', 'sending']);
    world.restart();
    world.isOnline = true;
    await world.outbox.flush();
    expect([...world.stored]).toEqual(['a', 'b', 'c']);
    expect(world.requests).toBe(3);
});

test('a dropped connection and a rate limit spend no attempt', async () => {
    const world = setUp(['serverFailed', 'offline', 'rateLimited', 'serverFailed', 'offline', 'rateLimited']);
    await world.add('a');
    expect(world.statuses()).toEqual(['sent']);
});

test('after 3 attempts a message fails, with those behind it in its thread but no others', async () => {
    const world = setUp(['serverFailed', 'serverFailed', 'serverFailed']);
    await Promise.all([world.add('a'), world.add('b'), world.add('c', 'elsewhere')]);
    expect(world.statuses()).toEqual(['failed', 'failed', 'sent']);
    await world.outbox.retry('thread');
    expect([...world.stored]).toEqual(['c', 'a', 'b']);
});

test('a refusal fails at once with its reason', async () => {
    const world = setUp(['notPermitted']);
    await world.add('a');
    expect(world.shown).toMatchObject([{ status: 'failed', failure: 'notPermitted' }]);
    expect(world.requests).toBe(1);
});

test('a message written after a failed one does not overtake it', async () => {
    const world = setUp(['serverFailed', 'serverFailed', 'serverFailed']);
    await world.add('a');
    await world.add('b', 'elsewhere');
    expect(world.statuses()).toEqual(['failed', 'sent']);
    await world.add('c');
    expect([...world.stored]).toEqual(['b', 'a', 'c']);
});

test('a closed outbox sends nothing more, so the next account cannot', async () => {
    const world = setUp();
    const flushed = world.add('a');
    world.outbox.close();
    await flushed;
    expect(world.requests).toBe(0);
});

test('whatever is dropped, retrying delivers every message in order', () => {
    const fate = fc.constantFrom(null, 'serverFailed', 'replyLost', 'offline', 'rateLimited');
    const ids = [...'abcdefghij'];
    const property = fc.asyncProperty(fc.array(fate, { maxLength: 60, size: 'max' }), async (fates) => {
        const world = setUp(fates);
        await Promise.all(ids.slice(0, 5).map((id) => world.add(id)));
        for (const id of ids.slice(5)) {
            await world.add(id);
        }
        for (let round = 0; round < fates.length; round += 1) {
            world.restart();
            await world.outbox.retry('thread');
        }
        expect([...world.stored]).toEqual(ids);
    });
    return fc.assert(property, { seed: 12, numRuns: 50 });
});
