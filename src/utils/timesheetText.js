// How timesheets put weeks and rows into words.
import { weekEndOf } from '@staffroom/functions/domain/timesheets/week';
import { formatDayRange, joinFacts } from '../../utils/format';

export const weekInWords = (weekStart) => formatDayRange(weekStart, weekEndOf(weekStart));

export const rowInWords = ({ project, task }) => joinFacts(project, task);
