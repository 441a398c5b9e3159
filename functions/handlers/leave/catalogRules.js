// What leave types and holiday calendars both demand of a new or renamed item.
import { itemsOf } from '../../domain/catalog.js';
import { refuse } from '../../domain/refusal.js';
import { foldText } from '../../domain/search.js';

export const demandPlaceFor = (catalog, item, limit) => {
    const others = itemsOf(catalog).filter(({ id }) => id !== item.id);
    if (others.length >= limit) {
        refuse('tooMany', null, { limit });
    }
    if (others.some(({ name }) => foldText(name) === foldText(item.name))) {
        refuse('leave.nameTaken', 'name');
    }
};
