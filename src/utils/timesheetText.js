// A timesheet's weeks and rows in words.
import { weekEndOf } from '@staffroom/functions/domain/timesheets/week';
import { formatDayRange, joinFacts } from './format';

export const weekText = (weekStart) => formatDayRange(weekStart, weekEndOf(weekStart));

export const rowText = ({ project, task }) => joinFacts(project, task);
