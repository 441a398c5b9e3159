// Timesheet grids for the tests and the benchmarks.
import { NO_HOURS } from '../../functions/domain/timesheets/grid.js';

/** `projects` maps each project to what is typed from Monday on. */
export const weekOf = (weekStart, projects = { Atlas: ['8', '7.5'] }) => ({
    weekStart,
    rows: Object.entries(projects).map(([project, typed], index) => ({
        id: `row${index}`,
        project,
        hours: NO_HOURS.map((blank, column) => typed[column] ?? blank),
    })),
});
