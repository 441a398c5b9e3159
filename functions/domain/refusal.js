// A refusal is an expected "no" that the app can translate and show beside a field.

export class Refusal extends Error {
    /** `code` is `topic.name`, or a bare name for the common ones. `status` is a callable's error code. */
    constructor(code, { field = null, params = {}, status = 'failed-precondition' } = {}) {
        super(code);
        this.name = 'Refusal';
        Object.assign(this, { code, field, params, status });
    }
}

export const refuse = (code, field, params) => {
    throw new Refusal(code, { field, params });
};

export const forbid = () => {
    throw new Refusal('notPermitted', { status: 'permission-denied' });
};

export const demandSignIn = () => {
    throw new Refusal('signedOut', { status: 'unauthenticated' });
};

/** Returns the record, or refuses because it is gone. */
export const found = (record, field) => {
    if (!record) {
        throw new Refusal('notFound', { field, status: 'not-found' });
    }
    return record;
};
