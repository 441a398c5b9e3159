// A screen of audit entries, under the organization's days.
import { wallClockOf } from '@staffroom/functions/domain/attendance/shifts';
import { useState } from 'react';
import { formatDay } from '../../utils/format';
import { ListPage } from '../kit';
import EntryRow from './EntryRow';
import EntrySheet from './EntrySheet';

const underDays = (entries) =>
    entries.flatMap((entry, index) => {
        const { day } = wallClockOf(entry);
        const isSameDay = index > 0 && wallClockOf(entries[index - 1]).day === day;
        return isSameDay ? entry : [{ id: day, heading: formatDay(day) }, entry];
    });

const EntriesPage = ({ query, namesSubject, ...page }) => {
    const [opened, setOpened] = useState(null);
    return (
        <>
            <ListPage
                query={query}
                items={underDays(query.data ?? [])}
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
