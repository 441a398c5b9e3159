// What a thread shows. Stored messages come newest first, as they are read.
import { MINUTE } from '../days.js';

const LONGEST_GAP_IN_RUN = 5 * MINUTE;

/** Keeps what slid out of the live window. A window that leapt past all that is `held` starts afresh. */
export const joinNewest = (held, newest) => {
    const overlap = held.findIndex(({ id }) => id === newest.at(-1)?.id);
    return overlap < 0 ? newest : [...newest, ...held.slice(overlap + 1)];
};

/** Whether the thread holds this queued message, though the reply that says so may have been lost. */
export const isStored = (queued, messages) =>
    queued.status === 'sent'
        ? queued.sentAt <= messages[0]?.sentAt
        : messages.some(({ id }) => id === queued.id);

/** A message's `readBy`, from the members' own markers. */
export const readByOf = ({ senderId, sentAt }, readers) =>
    readers.filter(({ id, readAt }) => id !== senderId && readAt >= sentAt).map(({ id }) => id);

/** Nobody waits for a member who is no longer among the directory's `people`, once those have loaded. */
export const isReadByAll = ({ senderId }, readBy, { memberIds, people }) =>
    readBy.length > 0 &&
    memberIds.every((id) => id === senderId || readBy.includes(id) || (people && !people[id]));

const continues = (earlier, later) =>
    earlier?.senderId === later.senderId &&
    !earlier.event &&
    later.sentAt - earlier.sentAt <= LONGEST_GAP_IN_RUN;

/**
 * One row for each stored and queued message, oldest first. A row has a `day` if it is the first of that
 * day, an `unreadCount` if it is the first of the `unread.count` received up to `unread.upTo`, and
 * `startsRun` unless it closely follows one from the same sender.
 */
export const threadRows = ({ messages, queued, myId, unread, dayOf }) => {
    const firstUnread = messages.filter(
        ({ senderId, event, sentAt }) => senderId !== myId && !event && sentAt <= unread?.upTo,
    )[unread?.count - 1];
    const lines = [...messages].reverse().concat(queued.filter((message) => !isStored(message, messages)));
    // A queued message stays at the end however old it is, so it must not start an earlier day.
    let latest = 0;
    const days = lines.map(({ sentAt }) => dayOf((latest = Math.max(latest, sentAt))));
    return lines.map((line, index) => {
        const day = days[index] === days[index - 1] ? null : days[index];
        const unreadCount = line === firstUnread ? unread.count : 0;
        return {
            status: 'sent',
            ...line,
            day,
            unreadCount,
            isMine: line.senderId === myId,
            isLast: index === lines.length - 1,
            startsRun: Boolean(day || unreadCount) || !continues(lines[index - 1], line),
        };
    });
};
