// Finding web addresses in what people write.

// Chinese and Japanese put no space after their punctuation, so it ends an address too.
const OUTSIDE = String.raw`\s()<>"“”\u3001-\u3011\uff01-\uff1f`;
const BRACKETED = String.raw`\([^${OUTSIDE}]*\)`;

// Brackets count only in pairs, and punctuation at the end belongs to the sentence.
const WEB_ADDRESS = new RegExp(
    `(https?://(?:[^${OUTSIDE}]|${BRACKETED})*(?:[^${OUTSIDE}.,;:!?'’]|${BRACKETED}))`,
    'i',
);

export const splitLinks = (written) =>
    written.split(WEB_ADDRESS).map((text, index) => ({ text, isLink: index % 2 === 1 }));
