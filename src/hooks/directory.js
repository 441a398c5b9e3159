// The organization's active people.
import { directoryShards } from '@staffroom/functions/domain/sources/directory';
import { useLive } from './data';

const indexed = (shards) => {
    const people = shards
        .flatMap((shard) => Object.entries(shard.people).map(([id, person]) => ({ id, ...person })))
        .sort((a, b) => a.fullName.localeCompare(b.fullName));
    return { people, byId: Object.fromEntries(people.map((person) => [person.id, person])) };
};

/** A query whose data is `{ people, byId }`, with `people` in order of name. */
export const useDirectory = () => useLive(directoryShards, {}, { select: indexed });
