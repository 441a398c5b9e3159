// Days and dates of leave, as they are shown.
import { yearOf } from '@staffroom/functions/domain/days';
import { t } from 'i18next';
import { formatDay, formatDayRange } from '../../utils/format';

export const formatDayCount = (count) => t('leave.days', { count });

/** A request's dates, with the year once where once is enough. */
export const formatLeaveDates = ({ startDate, endDate }) =>
    startDate !== endDate && yearOf(startDate) === yearOf(endDate)
        ? `${formatDay(startDate, 'short')} – ${formatDay(endDate)}`
        : formatDayRange(startDate, endDate, 'medium');

export const formatDateList = (dates) => dates.map((date) => formatDay(date, 'short')).join(', ');
