// Telling from its header what a column holds.
import { foldText } from '../search.js';

// A remark in brackets, as in "Gross (GBP)", changes nothing, unless it is one of these.
const REMARK =
    / ?\((?![^()]*\b(ytd|year|annual|cumulative|personal|private|home|manager|hours|taken|used)\b)[^()]*\)$/i;

/** A name without its case, accents, spaces and punctuation. */
export const keyOf = (name) =>
    foldText(String(name))
        .replace('#', 'no')
        .replace(/[^\p{L}\p{M}\p{N}]/gu, '');

/**
 * Turns `{ meaning: 'spelling, spelling' }` into a function that gives a word's `{ meaning, doubt }`, or null.
 * Spellings are listed surest first, and `doubt` grows along the list.
 */
export const vocabulary = (spellings) => {
    const entries = new Map(
        Object.entries(spellings).flatMap(([meaning, words]) =>
            words.split(',').map((word, doubt) => [keyOf(word), { meaning, doubt }]),
        ),
    );
    return (word) => entries.get(keyOf(word)) ?? entries.get(keyOf(String(word).replace(REMARK, ''))) ?? null;
};

/**
 * Each column's field. The surest spelling wins, so "Work email" does over "Email". Equally sure columns
 * that differ all get the field, which is then reported for HR to settle.
 */
export const fieldsOf = ({ headers, rows }, fieldNamed) => {
    const names = headers.map(fieldNamed);
    const areAlike = (a, b) => rows.every(({ cells }) => cells[a] === cells[b]);
    return names.map((name, column) => {
        const displaces = (other, at) =>
            other?.meaning === name.meaning &&
            (other.doubt === name.doubt ? at < column && areAlike(at, column) : other.doubt < name.doubt);
        return name && !names.some(displaces) ? name.meaning : null;
    });
};
