// The server's time as it passes. Timers stop in the background, so it is read afresh on coming back.
import { MINUTE } from '@staffroom/functions/domain/days';
import { focusManager } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';
import { serverNow } from '../context/sessionStore';
import { phoneDayAt } from '../utils/recentDays';

const everySecond = (onTick) => {
    const timer = setInterval(onTick, 1000);
    const stopFocus = focusManager.subscribe(onTick);
    return () => {
        clearInterval(timer);
        stopFocus();
    };
};

/** Draws again only when `derive(now)`, a string or number, changes. */
export const useClock = (derive) => useSyncExternalStore(everySecond, () => derive(serverNow()));

export const useNow = (step = MINUTE) => useClock((now) => now - (now % step));

/** Today where the phone is. Chat and notifications go by it, not by the organization's day. */
export const usePhoneDay = () => useClock(phoneDayAt);

export const useSecondsUntil = (deadline) =>
    useClock((now) => Math.max(0, Math.ceil(((deadline ?? 0) - now) / 1000)));
