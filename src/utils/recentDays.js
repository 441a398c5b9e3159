// Days as a feed or a messenger names them, in the phone's time zone.
import { dayAt, daysApart, yearOf } from '@staffroom/functions/domain/days';
import { t } from 'i18next';
import { formatDay, phoneOffsetAt } from './format';

export const phoneDayAt = (instant) => dayAt(instant, phoneOffsetAt(instant));

/** "Today", "Yesterday", a day of this year in the given `style`, or a date with its year. */
export const recentDayName = (day, today, style = 'full') => {
    const age = daysApart(day, today);
    if (age <= 1) {
        return t(age === 1 ? 'common.yesterday' : 'common.today');
    }
    return formatDay(day, yearOf(day) === yearOf(today) ? style : 'medium');
};
