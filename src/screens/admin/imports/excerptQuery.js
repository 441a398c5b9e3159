// A preview's `{ count, first }` in the shape that the kit's lists take, under a heading if it is cut short.
import { t } from 'i18next';

export const excerptQuery = ({ count, first }, refetch) => {
    const rows = first.map((item, index) => ({ ...item, id: String(index) }));
    const heading = t('imports.preview.firstOnly', { shown: first.length, total: count });
    return { data: count > first.length ? [{ id: 'heading', heading }, ...rows] : rows, refetch };
};
