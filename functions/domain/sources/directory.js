// Reads of the directory.

export const directoryShards = ({ orgId }) => ({ collection: `orgs/${orgId}/directory`, mirror: true });
