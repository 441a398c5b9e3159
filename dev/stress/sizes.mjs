// How large each fault is in `npm run stress`. Each is a module of that name, whose `provoke` takes
// these and a `seed`, and gives `{ figures, faults }`.

export const FULL_SIZES = {
    morningRush: { people: 1000 },
    lossyChat: { phones: 20, messagesEach: 50 },
    stoppedServer: {
        people: 1000,
        kills: {
            0: 'beforeReply',
            2: 'beforeCommit',
            3: 'afterCommit',
            8: 'afterCommit',
            15: 'afterCommit',
            20: 'beforeReply',
        },
    },
    badInput: { malformed: 60, odd: 10 },
    rateLimits: { atOnce: 4 },
};
