// After a lost reply a form is still open and can be edited, though its record may exist by then. The server
// takes the next try for a retry and keeps what it has, so the edits follow as a change of their own.
import { useRef } from 'react';
import { isSame } from '../utils/isSame';

/** A form's `send`. `amend` gets the values to store, and those of the unanswered tries that differed. */
export const useCreation = (create, amend) => {
    const unanswered = useRef([]);
    return async (values) => {
        try {
            const answer = await create(values);
            const earlier = unanswered.current.filter((each) => !isSame(each, values));
            if (earlier.length > 0) {
                await amend(values, earlier);
            }
            return answer;
        } catch (refusal) {
            if (refusal.status === 'unavailable') {
                unanswered.current.push(values);
            }
            throw refusal;
        }
    };
};
