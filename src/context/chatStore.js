// What chat keeps on this phone for the signed-in account.
import { create } from 'zustand';

export const useChatStore = create(() => ({
    /** The outbox's messages, oldest first. */
    queue: [],
    /** What was typed and not sent, by conversation. */
    drafts: {},
    /** `{ count, readAt }` by conversation: reading that the server has not heard of yet. */
    unreported: {},
}));
