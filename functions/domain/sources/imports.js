// Reads for imports.

/** The progress of the latest import of a kind. */
export const latestImport = ({ orgId, kind }) => ({ doc: `orgs/${orgId}/imports/${kind}` });

export const everyEmployee = ({ orgId }) => ({ collection: `orgs/${orgId}/employees` });
