// Keeps the directory on the phone, and brings it up to date by fetching only the shards that changed.
// It is too large for one entry of the mirror, so each shard is stored apart, and read only when needed.
import { EMPTY_DIRECTORY, versionOf, withShards } from '@staffroom/functions/domain/people/directory';
import { changedShards } from '@staffroom/functions/domain/sources/directory';
import { readAllStored, readStored, writeStored } from './accountStorage.service';
import { readSource } from './store.service';

const SHARD = 'directory:shard:';
const VERSIONS = 'directory:versions';

const save = (directory, shards) =>
    Promise.all([
        writeStored(VERSIONS, directory.versions),
        ...shards.map((shard) => writeStored(SHARD + shard.id, shard)),
    ]);

// A save that was cut short would leave a gap that no later fetch fills, so such a copy is not used.
const restore = async () => {
    const [versions, entries] = await Promise.all([readStored(VERSIONS), readAllStored(SHARD)]);
    const shards = entries.map(([, shard]) => shard).filter(({ id, version }) => versions?.[id] === version);
    const isWhole = versions && shards.length === Object.keys(versions).length;
    return isWhole ? withShards(EMPTY_DIRECTORY, shards) : null;
};

export const updateDirectory = async (orgId, held) => {
    const shards = await readSource(changedShards({ orgId, since: versionOf(held) }));
    if (shards.length === 0) {
        return held;
    }
    const directory = withShards(held, shards);
    // A full disk costs only the offline copy.
    save(directory, shards).catch(() => {});
    return directory;
};

/** The phone's copy, however old, or else the server's. */
export const openDirectory = async (orgId) => (await restore()) ?? updateDirectory(orgId, EMPTY_DIRECTORY);
