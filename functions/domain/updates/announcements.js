// Announcements, and whom they reach.
import * as v from 'valibot';
import { itemOf } from '../catalog.js';
import { id, list, optional, text } from '../input.js';
import { withDescendants } from '../people/departments.js';
import { ancestorsOf } from '../people/hierarchy.js';

const EVERYONE = 'everyone';

export const announcementInput = v.object({
    id,
    title: text(120),
    body: text(8000),
    audienceDepartmentIds: v.pipe(
        optional(list(id, 100)),
        v.transform((ids) => (ids?.length > 0 ? [...new Set(ids)].sort() : null)),
    ),
});

/** What the rules check: everyone, or the chosen departments and all those under them. */
export const audienceOf = (departments, audienceDepartmentIds) =>
    audienceDepartmentIds ? withDescendants(departments, audienceDepartmentIds).sort() : [EVERYONE];

/** The audiences that a person is part of. */
export const audiencesWith = ({ departmentId }) => (departmentId ? [EVERYONE, departmentId] : [EVERYONE]);

export const isNewsTo = (announcement, person) =>
    announcement.authorId !== person.id &&
    audiencesWith(person).some((audience) => announcement.audience.includes(audience));

export const notificationIdOf = (announcementId) => `announcement-${announcementId}`;

/** How many people an announcement to these departments reaches, or to everyone if there are none. */
export const reachOf = (departmentIds, { departments, headcount }) =>
    departmentIds.length > 0
        ? audienceOf(departments, departmentIds).reduce(
              (sum, each) => sum + (headcount.byDepartment[each] ?? 0),
              0,
          )
        : headcount.byStatus.active;

/** The departments that gained or lost one beneath them, between two states of the catalog. */
export const reshapedDepartments = (before, after) => {
    const parentIn = (catalog) => (departmentId) => itemOf(catalog, departmentId)?.parentId ?? null;
    const [oldParentOf, newParentOf] = [before, after].map(parentIn);
    const above = Object.keys({ ...before?.items, ...after?.items })
        .filter((each) => oldParentOf(each) !== newParentOf(each))
        .flatMap((moved) => [...ancestorsOf(moved, oldParentOf), ...ancestorsOf(moved, newParentOf)]);
    return [...new Set(above)];
};

/** `readAt` is when the newest announcement that the reader has seen was published. */
export const isUnread = (announcement, { employeeId, readAt }) =>
    announcement.authorId !== employeeId && announcement.publishedAt > readAt;
