// Days and dates of leave, as they are shown.
import { t } from 'i18next';
import { formatDay, formatDayRange } from './format';

export const formatDayCount = (count) => t('leave.days', { count });

export const formatDaysLeft = ({ uncapped, left }) =>
    uncapped ? t('leave.balance.noLimit') : t('leave.balance.leftDays', { count: left });

export const formatLeaveDates = ({ startDate, endDate }) => formatDayRange(startDate, endDate, 'medium');

export const formatDateList = (dates) => dates.map((date) => formatDay(date, 'short')).join(', ');

/** Says that a group was too large to be read whole. */
export const formatCut = (cutAt) => (cutAt ? t('leave.out.partial', { count: cutAt }) : null);
