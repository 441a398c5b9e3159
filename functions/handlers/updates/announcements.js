// Publishing, editing and withdrawing announcements. Each answers at once, and leaves the telling to a fan-out.
import { isDeepStrictEqual } from 'node:util';
import { itemOf } from '../../domain/catalog.js';
import { HOUR } from '../../domain/days.js';
import { idInput } from '../../domain/input.js';
import { found, refuse } from '../../domain/refusal.js';
import { HR } from '../../domain/roles.js';
import { announcementInput, audienceOf } from '../../domain/updates/announcements.js';
import { audit } from '../../lib/audit.js';
import { isRetry } from '../../lib/retries.js';
import { resumeFanOut, startFanOut } from './fanOut.js';

const byHr = {
    access: HR,
    limit: { count: 30, per: HOUR },
    reads: ({ org, input }) => ({
        announcement: org.doc('announcements', input.id),
        fanOut: org.doc('fanOuts', input.id),
        departments: org.catalog('departments'),
    }),
};

const contentOf = ({ title, body, audienceDepartmentIds }, { departments, announcement }) => {
    const added = audienceDepartmentIds?.filter((id) => !announcement?.audienceDepartmentIds?.includes(id));
    if (added?.some((id) => !itemOf(departments, id))) {
        refuse('updates.departmentGone', 'audienceDepartmentIds');
    }
    return { title, body, audienceDepartmentIds, audience: audienceOf(departments, audienceDepartmentIds) };
};

const audited = ({ title, body, audienceDepartmentIds }, departments) => ({
    title,
    body,
    departments: audienceDepartmentIds?.flatMap((id) => itemOf(departments, id)?.name ?? []).join(', '),
});

export const publishAnnouncement = {
    ...byHr,
    input: announcementInput,
    run: ({ input, docs, ...context }) => {
        if (isRetry(docs.announcement, input)) {
            resumeFanOut(context, docs.fanOut);
            return;
        }
        const { tx, org, me, now } = context;
        tx.create(org.doc('announcements', input.id), {
            ...contentOf(input, docs),
            orgId: org.id,
            authorId: me.id,
            authorName: me.fullName,
            publishedAt: now,
            editedAt: null,
        });
        startFanOut(context, input.id, { isFirst: true });
        audit(context, {
            kind: 'updates.published',
            label: input.title,
            after: audited(input, docs.departments),
        });
    },
};

export const changeAnnouncement = {
    ...byHr,
    input: announcementInput,
    run: ({ input, docs, ...context }) => {
        const before = found(docs.announcement);
        const content = contentOf(input, docs);
        const changed = Object.keys(content).filter(
            (field) => !isDeepStrictEqual(before[field], content[field]),
        );
        if (changed.includes('title') || changed.includes('audience')) {
            startFanOut(context, input.id);
        } else {
            resumeFanOut(context, docs.fanOut);
        }
        if (changed.length > 0) {
            context.tx.update(context.org.doc('announcements', input.id), {
                ...content,
                editedAt: context.now,
            });
            audit(context, {
                kind: 'updates.changed',
                label: input.title,
                before: audited(before, docs.departments),
                after: audited(input, docs.departments),
            });
        }
    },
};

export const withdrawAnnouncement = {
    ...byHr,
    input: idInput,
    run: ({ input, docs, ...context }) => {
        if (!docs.announcement) {
            resumeFanOut(context, docs.fanOut);
            return;
        }
        context.tx.delete(context.org.doc('announcements', input.id));
        startFanOut(context, input.id);
        audit(context, {
            kind: 'updates.withdrawn',
            label: docs.announcement.title,
            before: audited(docs.announcement, docs.departments),
        });
    },
};
