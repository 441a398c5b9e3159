// Searching as people expect: any word, in any order, whatever its case or accents.

// Letters that Unicode does not split into a base and an accent.
const PLAIN = { ß: 'ss', æ: 'ae', œ: 'oe', ø: 'o', ł: 'l', đ: 'd', ð: 'd', þ: 'th', ı: 'i', ħ: 'h', ς: 'σ' };
const UNSPLIT = new RegExp(`[${Object.keys(PLAIN).join('')}]`, 'g');

// Accents, Hebrew points, Arabic vowel marks and apostrophes. Indic vowel signs are letters, and stay.
const IGNORED = /[\u0300-\u036f\u0591-\u05c7\u064b-\u065f\u0670'’]/g;

// Hermes asks the operating system to normalize, which is slow, and most text has no need of it.
const UNMARKED = /^[\w .,-]*$/;

export const foldText = (text) =>
    UNMARKED.test(text)
        ? text.toLowerCase()
        : text
              .normalize('NFKD')
              .toLowerCase()
              .replace(IGNORED, '')
              .replace(UNSPLIT, (letter) => PLAIN[letter]);

export const wordsOf = (query) =>
    foldText(query)
        .split(/[\s,]+/)
        .filter(Boolean);

/** Gives a test for folded text: does it hold every word of the query? */
export const matcherFor = (query) => {
    const words = wordsOf(query);
    return (folded) => words.every((word) => folded.includes(word));
};
