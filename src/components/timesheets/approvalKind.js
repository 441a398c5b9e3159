// A submitted week in the approvals inbox: its grid, entered against clocked.
import { MINUTE } from '@staffroom/functions/domain/days';
import { dayTotalsOf } from '@staffroom/functions/domain/timesheets/grid';
import { hoursAndMinutes, sumOf } from '@staffroom/functions/domain/timesheets/hours';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme';
import { formatDuration, formatSigned, joinFacts, unbroken } from '../../utils/format';
import { weekText } from '../../utils/timesheetText';
import { FigureStrip, Hairline, Panel } from '../kit';
import DayHeader from './DayHeader';
import DaysOff from './DaysOff';
import { ClockedTotals, EnteredTotals } from './DayTotals';
import HoursRow from './HoursRow';

// In whole minutes, so that it agrees with the two figures beside it.
const differenceOf = (entered, clocked) => {
    const minutes = Math.floor(entered / MINUTE) - Math.floor(clocked / MINUTE);
    return formatSigned(minutes * MINUTE, hoursAndMinutes);
};

const Details = ({ approval: { firstDay, summary }, details: { days } }) => {
    const { t } = useTranslation();
    const clocked = sumOf(days.map((day) => day.clocked));
    const figures = [
        { label: t('timesheets.entered'), value: hoursAndMinutes(summary.total) },
        { label: t('timesheets.clocked'), value: hoursAndMinutes(clocked) },
        { label: t('timesheets.difference'), value: differenceOf(summary.total, clocked) },
    ];
    return (
        <>
            <Panel title={weekText(firstDay)}>
                <FigureStrip variant="title" figures={figures} />
            </Panel>
            <View style={styles.edgeToEdge}>
                <Hairline inset={0} />
                <DayHeader days={days} />
                {summary.rows.map((row) => (
                    <HoursRow key={row.id} row={row} days={days} />
                ))}
                <EnteredTotals days={days} totals={dayTotalsOf(summary.rows)} />
                <ClockedTotals days={days} />
            </View>
            <DaysOff days={days} />
        </>
    );
};

const styles = StyleSheet.create({
    edgeToEdge: { marginHorizontal: -spacing.lg },
});

const summarize = ({ firstDay, summary }) =>
    joinFacts(weekText(firstDay), unbroken(formatDuration(summary.total)));

export default { summarize, Details };
