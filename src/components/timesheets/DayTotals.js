// A band of figures under the grid: the hours entered, or those clocked, on each day.
import { DAY } from '@staffroom/functions/domain/days';
import { hoursAndMinutes, sumOf } from '@staffroom/functions/domain/timesheets/hours';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { NO_VALUE, formatDay, formatDuration } from '../../utils/format';
import { Text } from '../kit';
import GridBand from './GridBand';
import { MOST_COLUMN_SCALE } from './HoursCell';

const DayTotal = memo(({ title, day, total, isWrong }) => (
    <View
        accessible
        role="group"
        aria-label={`${title}, ${formatDay(day, 'weekdayLong')}: ${formatDuration(total)}`}
    >
        <Text
            variant="detail"
            tone={isWrong ? 'danger' : 'muted'}
            centered
            tabular
            maxFontSizeMultiplier={MOST_COLUMN_SCALE}
        >
            {total > 0 ? hoursAndMinutes(total) : NO_VALUE}
        </Text>
    </View>
));

const DayTotals = ({ title, days, totals, wrongColumn, problem }) => (
    <GridBand
        title={title}
        total={formatDuration(sumOf(totals))}
        problem={problem}
        days={days}
        renderDay={({ day }, column) => (
            <DayTotal title={title} day={day} total={totals[column]} isWrong={column === wrongColumn} />
        )}
    />
);

export const EnteredTotals = ({ days, totals }) => {
    const { t } = useTranslation();
    const overfull = totals.findIndex((total) => total > DAY);
    return (
        <DayTotals
            title={t('timesheets.entered')}
            days={days}
            totals={totals}
            wrongColumn={overfull}
            problem={overfull >= 0 && t('timesheets.refusals.dayTooLong', { day: days[overfull].day })}
        />
    );
};

export const ClockedTotals = ({ days }) => {
    const { t } = useTranslation();
    return (
        <DayTotals title={t('timesheets.clocked')} days={days} totals={days.map(({ clocked }) => clocked)} />
    );
};
