// Finds the phone's position. The receiver runs for a short while at a time, ahead of a likely tap.
import { OLDEST_FIX, isAccurate } from '@staffroom/functions/domain/attendance/fix';
import { refuse } from '@staffroom/functions/domain/refusal';
import { device } from '../context/handedIn';
import { usePositionStore } from '../context/positionStore';

const WATCH_TIME = 30_000;

// Well within the server's 30 s, so that a fix does not go stale on its way there.
const REUSE_TIME = 20_000;

// A search that has already come up short gets less time, so that the reason shows soon.
const PATIENCE = { first: 15_000, again: 3000 };

const { getState, setState, subscribe } = usePositionStore;

let stopWatch = null;

// A screen can be left while its permission check, or a tap's search, is still under way.
let isWanted = false;

const endWatch = () => {
    stopWatch?.();
    stopWatch = null;
    setState({ isSearching: false });
};

const block = (obstacle) => setState({ fix: null, obstacle, isSearching: false });

const isPermitted = async (ask) => {
    const permission = await device.location.permission({ ask });
    if (permission !== 'granted') {
        endWatch();
        block(permission);
    }
    return permission === 'granted';
};

const watch = () => {
    endWatch();
    setState({ obstacle: null, isSearching: true });
    const stop = device.location.watch(
        (fix) => setState({ fix, obstacle: null, isSearching: false }),
        () => block('unavailable'),
    );
    const timer = setTimeout(() => {
        if (getState().isSearching) {
            block('unavailable');
        }
        endWatch();
    }, WATCH_TIME);
    stopWatch = () => {
        clearTimeout(timer);
        stop();
    };
};

/** Keeps the position store up to date for a while. Only with `ask` may the system ask for permission. */
export const startLocating = async ({ ask }) => {
    isWanted = true;
    if ((await isPermitted(ask)) && isWanted) {
        watch();
    }
};

export const stopLocating = () => {
    isWanted = false;
    endWatch();
};

const ageOf = (fix) => Math.abs(Date.now() - fix.takenAt);

const isUsable = (fix) => Boolean(fix) && isAccurate(fix) && ageOf(fix) <= REUSE_TIME;

// Android may ignore a timeout, so the deadline is ours.
const search = (patience) =>
    new Promise((resolve) => {
        const finish = () => {
            clearTimeout(deadline);
            unsubscribe();
            resolve();
        };
        const deadline = setTimeout(finish, patience);
        const unsubscribe = subscribe(({ fix }) => isUsable(fix) && finish());
        watch();
    });

/** The best fix to be had now, with its `ageMs`. Permission is checked even when one is at hand. */
export const takeFix = async () => {
    if (!(await isPermitted(true))) {
        refuse(`attendance.${getState().obstacle}`);
    }
    const { fix, obstacle } = getState();
    if (!isUsable(fix)) {
        const cameUpShort = obstacle === 'unavailable' || (fix && !isAccurate(fix));
        await search(cameUpShort ? PATIENCE.again : PATIENCE.first);
    }
    if (!isWanted) {
        endWatch();
    }
    const best = getState().fix;
    if (!best || ageOf(best) > OLDEST_FIX) {
        refuse('attendance.unavailable');
    }
    const { takenAt, ...position } = best;
    return { ...position, ageMs: ageOf(best) };
};
