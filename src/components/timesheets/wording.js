// How timesheets put hours, weeks and rows into words.
import { HOUR } from '@staffroom/functions/domain/days';
import { weekEndOf } from '@staffroom/functions/domain/timesheets/week';
import { t } from 'i18next';
import { formatDayRange, formatNumber, joinFacts } from '../../utils/format';

export const hoursFigure = (duration) => formatNumber(duration / HOUR);

export const hoursInWords = (duration) => t('common.duration.hours', { hours: hoursFigure(duration) });

export const weekInWords = (weekStart) => formatDayRange(weekStart, weekEndOf(weekStart));

export const rowInWords = ({ project, task }) => joinFacts(project, task);
