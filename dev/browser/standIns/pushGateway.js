// The fake PushGateway: it passes on what the emulators hold, and whatever `emitPush` is given.
import { listenerGateway } from '../../../src/services/push.service';
import { newId } from '../../../src/utils/newId';

const SAMPLES = {
    approval: { title: 'Approve this sign-in?', targetRoute: 'ApprovalPrompt', targetId: 'sample' },
    notification: { title: 'A sample notification', targetRoute: 'Notifications', targetId: null },
};

const handlers = new Set();

/** Emits an `approval` or a `notification`. `fields` replace those of the sample. */
export const emitPush = (kind, fields) =>
    handlers.forEach((handler) => handler({ id: newId(), kind, ...SAMPLES[kind], ...fields }));

// For the browser's console and the tests.
window.emitPush = emitPush;

export const pushGateway = {
    ...listenerGateway,
    onMessage: (handler) => {
        const stopListening = listenerGateway.onMessage(handler);
        handlers.add(handler);
        return () => {
            stopListening();
            handlers.delete(handler);
        };
    },
};
