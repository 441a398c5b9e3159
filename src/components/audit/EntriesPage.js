// A screen of audit entries, under the organization's days.
import { wallClockOf } from '@staffroom/functions/domain/attendance/shifts';
import { useState } from 'react';
import { formatDay } from '../../utils/format';
import { underHeadings } from '../../utils/underHeadings';
import { ListPage } from '../kit';
import EntryRow from './EntryRow';
import EntrySheet from './EntrySheet';

const dayOf = (entry) => wallClockOf(entry).day;

const EntriesPage = ({ query, namesSubject, ...page }) => {
    const [opened, setOpened] = useState(null);
    return (
        <>
            <ListPage
                query={query}
                items={underHeadings(query.data ?? [], dayOf, formatDay)}
                renderRow={(entry) => (
                    <EntryRow entry={entry} namesSubject={namesSubject} onPress={() => setOpened(entry)} />
                )}
                {...page}
            />
            {opened ? <EntrySheet entry={opened} onClose={() => setOpened(null)} /> : null}
        </>
    );
};

export default EntriesPage;
