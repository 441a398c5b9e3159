// Clocking and asking for corrections. The server's answer is shown at once, without waiting for a listener.
import { placeForEvent } from '@staffroom/functions/domain/attendance/fix';
import { employee } from '@staffroom/functions/domain/sources/organization';
import { queryClient } from '../context/queryClient';
import { useSessionStore } from '../context/sessionStore';
import { act } from './action.service';
import { takeFix } from './position.service';

const actOnClock = async (action, input) => {
    const myKey = ['live', employee(useSessionStore.getState().account)];
    const { clock } = await act(action, input);
    queryClient.setQueryData(myKey, (me) =>
        me && clock?.version > (me.clock?.version ?? 0) ? { ...me, clock } : undefined,
    );
    return clock;
};

/** With the `sites` at hand, a poor fix or a missing note is refused without a round trip. Gives the new clock. */
export const sendClockEvent = async (event, sites) => {
    const input = { ...event, fix: await takeFix() };
    if (sites) {
        placeForEvent(input, sites);
    }
    return actOnClock('recordClockEvent', input);
};

export const requestCorrection = (input) => actOnClock('requestCorrection', input);
