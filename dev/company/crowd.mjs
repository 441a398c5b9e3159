// Fills a company with active people who have no login, for whatever needs it to be large.
import { db } from '../../functions/lib/admin.js';
import { newEmployee, writeEmployees } from '../../functions/lib/employees.js';
import { readOne } from '../../functions/lib/store.js';

export const addCrowd = async (org, count, fieldsOf = () => ({})) => {
    const people = Array.from({ length: count }, (_, number) =>
        newEmployee({
            id: `crowd-${number}`,
            fullName: `Person ${number}`,
            email: `person${number}@example.com`,
            status: 'active',
            ...fieldsOf(number),
        }),
    );
    await db.runTransaction(async (tx) =>
        writeEmployees(
            { tx, org, organization: await readOne(tx, org.ref), now: Date.now() },
            await readOne(tx, org.catalog('headcount')),
            people.map((after) => ({ before: null, after })),
        ),
    );
    return people;
};
