// The lines of a conversation, in words.
import { t } from 'i18next';

const authorOf = ({ senderId, senderName }, myId) => (senderId === myId ? t('chat.you') : senderName);

/** A change to a group, such as "You added Cleo Abara". */
export const eventText = (line, myId) =>
    t(`chat.events.${line.event}`, { author: authorOf(line, myId), subject: line.body });

/** The last message on one line, after its author unless that is plain from the title. */
export const previewOf = ({ kind, lastMessage }, myId) => {
    if (lastMessage.event) {
        return eventText(lastMessage, myId);
    }
    const body = lastMessage.body.replace(/\s+/g, ' ');
    return kind === 'direct' && lastMessage.senderId !== myId
        ? body
        : t('chat.preview', { author: authorOf(lastMessage, myId), body });
};

const MOST_READERS_NAMED = 2;

export const receiptText = ({ kind, names }, readBy, isReadByAll) => {
    if (isReadByAll) {
        return t(kind === 'direct' ? 'chat.states.read' : 'chat.readBy.everyone');
    }
    const named = readBy.slice(0, MOST_READERS_NAMED).map((id) => names[id]);
    const more = readBy.length - named.length;
    return t(more > 0 ? 'chat.readBy.many' : 'chat.readBy.few', { names: named.join(', '), more });
};
