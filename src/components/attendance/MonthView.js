// A person's month: its totals, a plot of the hours, and its days so far, latest first.
import { useNavigation } from '@react-navigation/native';
import { HOUR, monthOf } from '@staffroom/functions/domain/days';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useToday } from '../../hooks/session';
import { spacing } from '../../theme';
import { NO_VALUE, formatNumber, formatPercent } from '../../utils/format';
import { FigureStrip, MonthStepper, Panel, Placeholder, QueryState } from '../kit';
import DayRow from './DayRow';
import HoursPlot from './HoursPlot';

const Summary = ({ summary: { employee, days, worked, daysAttended, rate }, today }) => {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const listed = days.filter(
        ({ day, shifts, isEmployed }) => shifts.length > 0 || (isEmployed && day <= today),
    );
    const figures = [
        {
            label: t('attendance.month.hours'),
            value: formatNumber(worked / HOUR, { maximumFractionDigits: 1 }),
        },
        { label: t('attendance.month.days'), value: formatNumber(daysAttended) },
        { label: t('attendance.month.rate'), value: rate === null ? NO_VALUE : formatPercent(rate) },
    ];
    return (
        <>
            <Panel>
                <FigureStrip figures={figures} />
                {daysAttended > 0 ? (
                    <HoursPlot days={days} />
                ) : (
                    <Placeholder
                        compact
                        title={t('common.nothingYet')}
                        message={t('attendance.month.empty')}
                    />
                )}
            </Panel>
            {listed.length > 0 ? (
                <Panel>
                    {listed.reverse().map((entry) => (
                        <DayRow
                            key={entry.day}
                            entry={entry}
                            employeeId={employee.id}
                            onPress={() =>
                                navigation.navigate('AttendanceDay', {
                                    id: entry.day,
                                    employeeId: employee.id,
                                })
                            }
                        />
                    ))}
                </Panel>
            ) : null}
        </>
    );
};

const MonthView = ({ month, onMonthChange, query }) => {
    const today = useToday();
    return (
        <View style={styles.month}>
            <MonthStepper month={month} last={monthOf(today)} onChange={onMonthChange} />
            <QueryState query={query}>{(summary) => <Summary summary={summary} today={today} />}</QueryState>
        </View>
    );
};

const styles = StyleSheet.create({
    month: { gap: spacing.md, marginTop: -spacing.sm },
});

export default MonthView;
