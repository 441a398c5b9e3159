// Long work that the server does one batch to a call.
import { act } from './action.service';

export const PATIENT = { timeout: 120_000 };

/** Calls the action until it answers that nothing is `remaining`. */
export const actUntilDone = async (action, input) => {
    let remaining;
    do {
        ({ remaining } = await act(action, input, PATIENT));
    } while (remaining > 0);
};
