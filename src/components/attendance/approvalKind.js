// How the approvals inbox shows an attendance correction: what was recorded against what is asked for.
import { timeWorked } from '@staffroom/functions/domain/attendance/shifts';
import { t } from 'i18next';
import { changesText, spanText } from '../../utils/attendanceText';
import { formatDay, formatDuration, joinFacts } from '../../utils/format';
import { ListRow, Panel, Text } from '../kit';
import ShiftPanels from './ShiftPanels';

const ShiftRow = ({ title, shift, day }) => (
    <ListRow
        title={title}
        subtitle={shift ? spanText([shift], day) : t('attendance.day.noEvents')}
        value={formatDuration(shift ? timeWorked([shift]) : 0)}
        valueTone="text"
    />
);

const Details = ({ details: { correction, shifts, events } }) => {
    const { day, before, changes, reason } = correction;
    const asked = { in: changes.in ?? before.in, out: changes.out ?? before.out };
    return (
        <>
            <Panel title={formatDay(day, 'full')}>
                <ShiftRow title={t('attendance.correction.recorded')} shift={before} day={day} />
                <ShiftRow title={t('attendance.correction.asked')} shift={asked} day={day} />
                <ListRow
                    title={t('attendance.correction.reason')}
                    below={<Text variant="detail">{reason}</Text>}
                />
            </Panel>
            <ShiftPanels shifts={shifts} events={events} />
        </>
    );
};

export default {
    summarize: ({ firstDay, summary }) =>
        joinFacts(formatDay(firstDay, 'withWeekday'), changesText(summary, firstDay)),
    Details,
};
