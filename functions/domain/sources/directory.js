// Reads of the directory.

export const changedShards = ({ orgId, since = 0 }) => ({
    collection: `orgs/${orgId}/directory`,
    where: [['version', '>', since]],
});

export const nextShard = ({ orgId, afterId }) => ({
    collection: `orgs/${orgId}/directory`,
    orderBy: [['__name__']],
    after: afterId && [afterId],
    limit: 1,
});
