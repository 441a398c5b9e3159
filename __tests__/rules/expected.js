// Every kind of stored document, and who may do what with it. An operation that is not named is for nobody.

const STAFF = ['owner', 'colleague', 'manager', 'hr'];
const OWNER = ['owner'];
const HR = ['hr'];
const OVERSEERS = ['owner', 'manager', 'hr'];
const MEMBERS = ['owner', 'colleague'];
const OWNER_OR_LEAVER = ['owner', 'leaver'];

const readBy = (callers) => ({ get: callers, list: callers });
const ownMarker = (data) => ({ data, get: OWNER, update: OWNER });
const each = (paths, access) => Object.fromEntries(paths.map((path) => [path, access]));
const under = (parent, documents) =>
    Object.fromEntries(Object.entries(documents).map(([path, access]) => [`${parent}/${path}`, access]));

export const ORG = 'orgs/acme';
export const OWN = `${ORG}/employees/owner`;

/** `filter` is the one with which the collection is listed. */
export const DOCUMENTS = {
    ...each(['accounts/owner', 'factors/owner', 'challengeSecrets/one', 'signUpLimits/one'], {}),
    'challenges/one': {
        data: { authUserId: 'owner' },
        get: ['passwordOnly', 'owner', 'leaver', 'revoked', 'disabled', 'expired', 'outdated'],
    },
    [ORG]: { get: STAFF },
    [OWN]: {
        data: { role: 'employee', managerId: 'manager', departmentId: 'sales' },
        filter: ['managerId', '==', 'manager'],
        get: OVERSEERS,
        list: ['manager', 'hr'],
    },
    ...under(ORG, {
        ...each(['refreshTokens/owner', 'approvals/one', 'fanOuts/one', 'imports/employees/batches/one'], {}),
        ...each(['catalog/sites', 'photos/one'], { get: STAFF }),
        'closings/2027-01': {},
        'imports/employees': { get: HR },
        ...each(
            ['payroll/2027-01', 'payroll/2027-01/drafts/owner', 'payroll/2027-01/issued/owner'],
            readBy(HR),
        ),
        'directory/0': readBy(STAFF),
        'sessions/owner': { filter: ['employeeId', '==', 'owner'], get: OWNER },
        'audit/one': {
            data: { subjectId: 'owner' },
            filter: ['subjectId', '==', 'owner'],
            ...readBy(['owner', 'hr']),
        },
        'approvalQueues/manager': {
            data: { watcherIds: ['manager'] },
            filter: ['watcherIds', 'array-contains-any', ['manager']],
            list: ['manager', 'hr'],
        },
        'announcements/forAll': {
            data: { audience: ['everyone'] },
            filter: ['audience', 'array-contains-any', ['everyone']],
            ...readBy(STAFF),
        },
        'announcements/forSales': {
            data: { audience: ['sales'] },
            filter: ['audience', 'array-contains-any', ['everyone', 'sales']],
            ...readBy(['owner', 'hr']),
        },
        'conversations/one': {
            data: { memberIds: MEMBERS },
            filter: ['memberIds', 'array-contains', 'owner'],
            get: MEMBERS,
            list: OWNER,
        },
        'conversations/one/messages/one': readBy(MEMBERS),
        'conversations/one/readers/owner': { ...ownMarker({ readAt: 1 }), ...readBy(MEMBERS) },
    }),
    ...under(OWN, {
        ...each(
            [
                'attendanceEvents/one',
                'attendanceMonths/2027-01',
                'corrections/one',
                'leaveBalances/ledger',
                'leaveRequests/one',
                'leaveYears/2027',
                'timesheets/2027-01-04',
            ],
            readBy(OVERSEERS),
        ),
        ...each(['limits/sendMessage', 'exports/attendance'], {}),
        'payslips/one': readBy(OWNER_OR_LEAVER),
        'security/prompt': { get: OWNER_OR_LEAVER },
        'notifications/one': { ...ownMarker({ title: 'Hello', readAt: 1 }), list: OWNER },
        'counts/chat': { get: OWNER },
        'markers/updates': ownMarker({ readAt: 1 }),
        'markers/chat': ownMarker({ read: {}, muted: {} }),
    }),
};
