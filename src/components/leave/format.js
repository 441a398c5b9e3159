// Days and dates of leave, as they are shown.
import { yearOf } from '@staffroom/functions/domain/days';
import { t } from 'i18next';
import { formatDay, formatDayRange } from '../../utils/format';

export const formatDayCount = (count) => t('leave.days', { count });

export const formatDaysLeft = ({ uncapped, left }) =>
    uncapped ? t('leave.balance.noLimit') : t('leave.balance.leftDays', { count: left });

/** A request's dates, with the year once where once is enough. */
export const formatLeaveDates = ({ startDate, endDate }) =>
    startDate !== endDate && yearOf(startDate) === yearOf(endDate)
        ? `${formatDay(startDate, 'short')} – ${formatDay(endDate)}`
        : formatDayRange(startDate, endDate, 'medium');

export const formatDateList = (dates) => dates.map((date) => formatDay(date, 'short')).join(', ');

/** Says that a group was too large to be read whole. */
export const formatCut = (cutAt) => (cutAt ? t('leave.out.partial', { count: cutAt }) : null);
