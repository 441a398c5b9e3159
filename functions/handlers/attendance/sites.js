// HR's list of sites. An event keeps its site's name, so changing the list leaves history as it was.
import { MOST_SITES, siteInput } from '../../domain/attendance/sites.js';
import { itemOf, itemsOf } from '../../domain/catalog.js';
import { idInput } from '../../domain/input.js';
import { refuse } from '../../domain/refusal.js';
import { HR } from '../../domain/roles.js';
import { foldText } from '../../domain/search.js';
import { audit } from '../../lib/audit.js';
import { putCatalogItem, removeCatalogItem } from '../../lib/catalog.js';

const reads = ({ org }) => ({ sites: org.catalog('sites') });

const audited = ({ name, lat, lng, radiusM }) => ({ name, lat, lng, radiusM });

export const saveSite = {
    access: HR,
    input: siteInput,
    reads,
    run: (context) => {
        const { input: site, docs } = context;
        const before = itemOf(docs.sites, site.id);
        if (Object.keys(site).every((field) => site[field] === before?.[field])) {
            return;
        }
        const others = itemsOf(docs.sites).filter(({ id }) => id !== site.id);
        if (others.some(({ name }) => foldText(name) === foldText(site.name))) {
            refuse('attendance.siteNameTaken', 'name');
        }
        if (others.length >= MOST_SITES) {
            refuse('tooMany', null, { limit: MOST_SITES });
        }
        putCatalogItem(context, 'sites', site);
        audit(context, {
            kind: before ? 'attendance.siteChanged' : 'attendance.siteAdded',
            label: site.name,
            before: before && audited(before),
            after: audited(site),
        });
    },
};

export const deleteSite = {
    access: HR,
    input: idInput,
    reads,
    run: (context) => {
        const site = itemOf(context.docs.sites, context.input.id);
        if (site) {
            removeCatalogItem(context, 'sites', site.id);
            audit(context, { kind: 'attendance.siteDeleted', label: site.name, before: audited(site) });
        }
    },
};
