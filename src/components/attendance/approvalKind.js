// How the approvals inbox shows an attendance correction: what was recorded against what is asked for.
import { shiftAfter } from '@staffroom/functions/domain/attendance/corrections';
import { timeWorked } from '@staffroom/functions/domain/attendance/shifts';
import { t } from 'i18next';
import { changesText, spanText } from '../../utils/attendanceText';
import { formatDay, formatDuration, joinFacts } from '../../utils/format';
import { ListRow, Panel, Text } from '../kit';
import ShiftPanels from './ShiftPanels';

const ShiftRow = ({ title, shift, day, without }) => (
    <ListRow
        title={title}
        subtitle={shift ? spanText([shift], day) : without}
        value={formatDuration(shift ? timeWorked([shift]) : 0)}
        valueTone="text"
    />
);

const Details = ({ details: { correction, shifts, events } }) => {
    const { day, before, reason } = correction;
    return (
        <>
            <Panel title={formatDay(day, 'full')}>
                <ShiftRow
                    title={t('attendance.correction.recorded')}
                    shift={before}
                    day={day}
                    without={t('attendance.day.noEvents')}
                />
                <ShiftRow
                    title={t('attendance.correction.asked')}
                    shift={shiftAfter(correction)}
                    day={day}
                    without={t('attendance.removal.name')}
                />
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
