// Notifications. A title may show on a locked screen, so it carries no pay figure or leave reason.
import { randomUUID } from 'node:crypto';

/**
 * Adds a notification to the context's transaction or batch. Tapping it opens the route named
 * `targetRoute` with `{ id: targetId }`. A fan-out passes its own `id`, so that a repeat adds nothing.
 */
export const notify = (
    { tx, org, now },
    employeeId,
    { id = randomUUID(), kind, title, targetRoute, targetId = null },
) =>
    tx.set(org.employee(employeeId, 'notifications', id), {
        employeeId,
        kind,
        title,
        targetRoute,
        targetId,
        readAt: null,
        createdAt: now,
    });
