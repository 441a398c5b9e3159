// Above the grid: the way to other weeks, where this one stands, and why any of it cannot be changed.
import { monthOf, yearOf } from '@staffroom/functions/domain/days';
import {
    addWeeks,
    furthestWeekOn,
    weekStageOf,
    weekEndOf,
} from '@staffroom/functions/domain/timesheets/week';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import ApproverNote from '../../../components/approvals/ApproverNote';
import { Callout, PeriodStepper } from '../../../components/kit';
import StageLabel from '../../../components/timesheets/StageLabel';
import { useToday } from '../../../hooks/session';
import { spacing, usePalette } from '../../../theme';
import { joinFacts } from '../../../utils/format';
import { weekText } from '../../../utils/timesheetText';

const StageNote = ({ week }) => {
    const { t } = useTranslation();
    const stage = weekStageOf(week);
    if (stage === 'submitted') {
        return <ApproverNote approvalId={week.approvalId} />;
    }
    return stage === 'draft' ? null : (
        <Callout
            tone={stage === 'approved' ? 'success' : 'warning'}
            title={t(`timesheets.decided.${stage}`, { name: week.approverName })}
            message={joinFacts(
                week.comment,
                week.countsIn && t('timesheets.countsIn', { month: week.countsIn }),
            )}
        />
    );
};

const WeekHeading = ({ weekStart, sheet, days, onOpen }) => {
    const { t } = useTranslation();
    const today = useToday();
    const closed = days.find(({ isClosed }) => isClosed);
    const year = yearOf(weekEndOf(weekStart));
    return (
        <View style={[styles.heading, { borderColor: usePalette().border }]}>
            <View>
                <PeriodStepper
                    title={weekText(weekStart) + (year === yearOf(today) ? '' : ` ${year}`)}
                    previous={{
                        label: t('timesheets.previousWeek'),
                        onPress: () => onOpen(addWeeks(weekStart, -1)),
                    }}
                    next={{
                        label: t('timesheets.nextWeek'),
                        disabled: weekStart >= furthestWeekOn(today),
                        onPress: () => onOpen(addWeeks(weekStart, 1)),
                    }}
                />
                <View style={styles.stage}>{sheet ? <StageLabel week={sheet.week} /> : null}</View>
            </View>
            {sheet ? <StageNote week={sheet.week} /> : null}
            {closed ? (
                <Callout
                    icon="lock-outline"
                    message={t('timesheets.closed', { month: monthOf(closed.day) })}
                />
            ) : null}
        </View>
    );
};

const styles = StyleSheet.create({
    heading: {
        gap: spacing.md,
        paddingHorizontal: spacing.lg,
        paddingTop: spacing.xs,
        paddingBottom: spacing.md,
        borderBottomWidth: StyleSheet.hairlineWidth,
    },
    stage: { minHeight: 18, alignSelf: 'center', marginTop: -spacing.sm },
});

export default WeekHeading;
