// What all of HR's actions on one employee share.
import { HOUR } from '../../domain/days.js';
import { HR } from '../../domain/roles.js';

/** `run` gets the `employee` and the `headcount` in its `docs`, and any of the named `catalogs`. */
export const employeeAction = ({ catalogs = [], ...action }) => ({
    access: HR,
    limit: { count: 120, per: HOUR },
    reads: ({ org, input }) => ({
        employee: org.employee(input.id),
        ...Object.fromEntries(['headcount', ...catalogs].map((name) => [name, org.catalog(name)])),
    }),
    ...action,
});
