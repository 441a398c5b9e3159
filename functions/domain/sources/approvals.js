export const activeAdmins = ({ orgId }) => ({
    collection: `orgs/${orgId}/employees`,
    where: [
        ['role', '==', HR_ADMIN],
        ['status', '==', 'active'],
    ],
    limit: 20,
});
