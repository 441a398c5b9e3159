// HR's search among all employees. Firestore matches only whole values, so each employee carries the
// beginnings of their words as keys: a query asks for one key, and the phone checks the other words.
import { foldText } from '../search.js';

const LONGEST_KEY = 12;

const wordsOf = (text) =>
    foldText(text)
        .split(/[\s.,@_+()/-]+/)
        .filter(Boolean);

const wordsOfEmployee = ({ fullName, employeeNumber }, address) =>
    wordsOf(`${fullName} ${employeeNumber ?? ''} ${address}`);

// Everyone shares the domain, so it would narrow nothing.
const withoutDomain = (text) => text.replace(/@\S*/g, '');

const beginningsOf = (word) =>
    [...word].slice(0, LONGEST_KEY).map((_, index, letters) => letters.slice(0, index + 1).join(''));

/** Employee numbers that differ only in case are the same number. */
export const numberKeyOf = ({ employeeNumber }) => employeeNumber?.toLowerCase() ?? null;

export const searchFieldsOf = (employee) => ({
    numberKey: numberKeyOf(employee),
    sortName: foldText(employee.fullName),
    searchKeys: [...new Set(wordsOfEmployee(employee, withoutDomain(employee.email)).flatMap(beginningsOf))],
});

/** The key that is likely to match the fewest people, or null for an empty search. */
export const searchKeyOf = (search) => {
    const [longest] = wordsOf(withoutDomain(search)).sort((a, b) => b.length - a.length);
    return longest ? beginningsOf(longest).at(-1) : null;
};

export const matchesSearch = (employee, search) => {
    const own = wordsOfEmployee(employee, employee.email);
    return wordsOf(search).every((typed) => own.some((word) => word.startsWith(typed)));
};
