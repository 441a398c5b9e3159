// One's own timesheet for the week that `id`, a date, falls in, or for this week.
import { isDay } from '@staffroom/functions/domain/days';
import { furthestWeekOn, weekStartOf } from '@staffroom/functions/domain/timesheets/week';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import InboxRow from '../../../components/approvals/InboxRow';
import { Button, PageFrame, PullToRefresh, QueryState } from '../../../components/kit';
import DayHeader from '../../../components/timesheets/DayHeader';
import DaysOff from '../../../components/timesheets/DaysOff';
import { useToday } from '../../../hooks/session';
import { isEditable, useDraftRefusal, useSheet, useWeekDays } from '../../../hooks/timesheets';
import { column, spacing } from '../../../theme';
import LatestWeeks from './LatestWeeks';
import RefusedDraft from './RefusedDraft';
import SubmitWeek from './SubmitWeek';
import WeekGrid from './WeekGrid';
import WeekHeading from './WeekHeading';

const DAY_HEADER_INDEX = [1];

const footerFor = (sheet, { days, refusal }) => {
    if (refusal) {
        return <RefusedDraft sheet={sheet} refusal={refusal} />;
    }
    return isEditable(sheet, days) ? <SubmitWeek sheet={sheet} /> : null;
};

const TimesheetScreen = ({ navigation, route }) => {
    const { t } = useTranslation();
    const thisWeek = weekStartOf(useToday());
    const wanted = isDay(route.params?.id) && weekStartOf(route.params.id);
    const weekStart = wanted && wanted <= furthestWeekOn(thisWeek) ? wanted : thisWeek;
    const sheet = useSheet(weekStart);
    const days = useWeekDays(weekStart);
    const refusal = useDraftRefusal(weekStart);
    const openWeek = (id) => navigation.setParams({ id });
    const toThisWeek = (
        <Button compact variant="quiet" label={t('timesheets.thisWeek')} onPress={() => openWeek(thisWeek)} />
    );
    return (
        <PageFrame
            title={t('timesheets.title')}
            actions={weekStart === thisWeek ? null : toThisWeek}
            footer={sheet.data ? footerFor(sheet.data, { days, refusal }) : null}
        >
            <ScrollView
                tabIndex={0}
                keyboardShouldPersistTaps="handled"
                stickyHeaderIndices={DAY_HEADER_INDEX}
                contentContainerStyle={column}
                refreshControl={<PullToRefresh query={sheet} />}
            >
                <WeekHeading weekStart={weekStart} sheet={sheet.data} days={days} onOpen={openWeek} />
                <DayHeader days={days} />
                <QueryState query={sheet}>
                    {(data) => <WeekGrid key={weekStart} sheet={data} days={days} />}
                </QueryState>
                <View style={styles.panels}>
                    <DaysOff days={days} />
                    <InboxRow kind="timesheet" />
                    <LatestWeeks except={weekStart} onOpen={openWeek} />
                </View>
            </ScrollView>
        </PageFrame>
    );
};

const styles = StyleSheet.create({
    panels: { gap: spacing.xl, paddingHorizontal: spacing.lg, paddingVertical: spacing.xl },
});

export default TimesheetScreen;
