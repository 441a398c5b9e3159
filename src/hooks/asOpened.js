// A form keeps its record as it was opened, so that deleting the record does not pull the form from under its sheet.
import { useState } from 'react';

/** The first `record` that was not missing. */
export const useAsOpened = (record) => {
    const [opened, setOpened] = useState(record);
    if (record && !opened) {
        setOpened(record);
    }
    return opened ?? record;
};
