// Leave, put into words.
import { yearOf } from '@staffroom/functions/domain/days';
import { t } from 'i18next';
import { formatDay, formatDayRange } from '../../utils/format';

export const daysText = (count) => t('leave.days', { count });

/** A request's dates, with the year once where once is enough. */
export const datesText = ({ startDate, endDate }) =>
    startDate !== endDate && yearOf(startDate) === yearOf(endDate)
        ? `${formatDay(startDate, 'short')} – ${formatDay(endDate)}`
        : formatDayRange(startDate, endDate, 'medium');

export const dateListText = (dates) => dates.map((date) => formatDay(date, 'short')).join(', ');
