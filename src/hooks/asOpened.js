// Keeps a record as it was first loaded, so that its form stays on screen while the record is being deleted.
import { useState } from 'react';

/** The first `record` that was not missing. */
export const useAsOpened = (record) => {
    const [opened, setOpened] = useState(record);
    if (record && !opened) {
        setOpened(record);
    }
    return opened ?? record;
};
