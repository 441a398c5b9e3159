// Drafts that save themselves. Each edit is kept on the phone at once, and sent after a pause in typing or,
// failing that, once there is a connection again.
import { problemIn } from '@staffroom/functions/domain/timesheets/grid';
import { focusManager, onlineManager } from '@tanstack/react-query';
import { useDraftStore } from '../context/timesheetDraftStore';
import { readAllStored, removeStored, writeStored } from './accountStorage.service';
import { act } from './action.service';

const NAME = 'timesheet:';
const TYPING_PAUSE = 800;
const RETRY_PAUSE = 15_000;

let timer;
let lastCall = Promise.resolve();

// One call at a time, so that an earlier grid never lands on a later one.
const inTurn = (call) => (lastCall = lastCall.then(call, call));

const draftOf = (weekStart) => useDraftStore.getState()[weekStart];

const mayPassLater = ({ status }) => ['unavailable', 'resource-exhausted'].includes(status);

/** Notes how sending a draft ended, unless more has been typed since. */
const settle = async (weekStart, { id, basedOn, rows }, outcome) => {
    if (draftOf(weekStart)?.rows !== rows) {
        return;
    }
    useDraftStore.setState({ [weekStart]: { id, basedOn, rows, ...outcome } });
    if (outcome.revision) {
        await removeStored(NAME + weekStart);
    }
};

const send = async (action, weekStart, draft) => {
    const { id, basedOn, rows } = draft;
    const { revision } = await act(action, { weekStart, rows, draft: { id, basedOn } });
    await settle(weekStart, draft, { revision });
};

const saveDraft = async (weekStart) => {
    const draft = draftOf(weekStart);
    if (!draft || draft.revision || draft.isRefused || problemIn({ weekStart, rows: draft.rows })) {
        return;
    }
    try {
        await send('saveTimesheet', weekStart, draft);
    } catch (failure) {
        await settle(weekStart, draft, { failure, isRefused: !mayPassLater(failure) });
        // Typing in the meantime has already asked for an earlier try.
        if (draftOf(weekStart)?.failure) {
            saveAfter(RETRY_PAUSE);
        }
    }
};

const saveDrafts = () =>
    Object.keys(useDraftStore.getState()).forEach((weekStart) => inTurn(() => saveDraft(weekStart)));

const saveAfter = (pause) => {
    clearTimeout(timer);
    timer = setTimeout(saveDrafts, pause);
};

export const keepDraft = (weekStart, { id, basedOn, rows }) => {
    const draft = { id, basedOn, rows };
    useDraftStore.setState({ [weekStart]: draft });
    // On a full disk the draft still reaches the server from memory.
    writeStored(NAME + weekStart, draft).catch(() => {});
    saveAfter(TYPING_PAUSE);
};

export const discardDraft = (weekStart) => {
    useDraftStore.setState({ [weekStart]: null });
    return removeStored(NAME + weekStart);
};

export const submitWeek = (weekStart, draft) => inTurn(() => send('submitTimesheet', weekStart, draft));

const restoreDrafts = async () => {
    const kept = (await readAllStored(NAME)).map(([name, draft]) => [name.slice(NAME.length), draft]);
    useDraftStore.setState((typed) => ({ ...Object.fromEntries(kept), ...typed }));
};

/** Picks up what an earlier run left unsent. Gives the function that stops sending. */
export const keepSavingDrafts = () => {
    restoreDrafts().then(saveDrafts);
    const stops = [onlineManager.subscribe(saveDrafts), focusManager.subscribe(saveDrafts)];
    return () => {
        clearTimeout(timer);
        stops.forEach((stop) => stop());
    };
};
