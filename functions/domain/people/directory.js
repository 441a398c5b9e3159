// The directory as a phone holds it: put together from the server's shards, and searched in place.
import { foldText, matcherFor, wordsOf } from '../search.js';

/** `people` is in order of name, and `versions` has each shard's version by its id. */
export const EMPTY_DIRECTORY = { people: [], byId: {}, versions: {} };

export const versionOf = (directory) => Math.max(0, ...Object.values(directory.versions));

const peopleOf = (shard) =>
    Object.entries(shard.people).map(([id, entry]) => ({
        id,
        ...entry,
        shardId: shard.id,
        foldedName: foldText(entry.fullName),
    }));

// On Hermes each `localeCompare` builds a collator, so that sorting 10,000 names with it takes seconds.
const inNameOrder = (a, b) => {
    const isFirst = a.foldedName === b.foldedName ? a.id < b.id : a.foldedName < b.foldedName;
    return isFirst ? -1 : 1;
};

/** The directory with each of these shards in place of its older copy. */
export const withShards = (directory, shards) => {
    const versions = Object.fromEntries(shards.map(({ id, version }) => [id, version]));
    const people = directory.people
        .filter(({ shardId }) => !(shardId in versions))
        .concat(...shards.map(peopleOf))
        .sort(inNameOrder);
    return {
        people,
        byId: Object.fromEntries(people.map((person) => [person.id, person])),
        versions: { ...directory.versions, ...versions },
    };
};

/** Gives a search by name, title or department. Those whose names begin with the query's words come first. */
export const searchOver = (people, departments) => {
    const departmentNames = new Map(
        Object.values(departments?.items ?? {}).map(({ id, name }) => [id, foldText(name)]),
    );
    const texts = people.map(
        ({ foldedName, title, departmentId }) =>
            `${foldedName} ${foldText(title ?? '')} ${departmentNames.get(departmentId) ?? ''}`,
    );
    return (query) => {
        const words = wordsOf(query);
        if (words.length === 0) {
            return people;
        }
        const matches = matcherFor(query);
        const isNamed = (name) => words.every((word) => name.startsWith(word) || name.includes(` ${word}`));
        const named = [];
        const others = [];
        people.forEach((person, index) => {
            if (matches(texts[index])) {
                (isNamed(person.foldedName) ? named : others).push(person);
            }
        });
        return named.concat(others);
    };
};
