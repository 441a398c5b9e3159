// Where the phone is. It is held in memory only.
import { create } from 'zustand';
import { onSignOut } from './sessionStore';

export const usePositionStore = create(() => ({
    /** The latest `{ lat, lng, accuracyM, mocked, takenAt }`, whether or not it is good enough to clock with. */
    fix: null,
    /** Why there is no fix: `denied`, `approximate` or `unavailable`. */
    obstacle: null,
    isSearching: false,
}));

onSignOut(() => usePositionStore.setState(usePositionStore.getInitialState()));
