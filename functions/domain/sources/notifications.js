// Reads of one person's notifications.

export const notifications = ({ orgId, employeeId, onlyUnread }) => ({
    collection: `orgs/${orgId}/employees/${employeeId}/notifications`,
    where: onlyUnread ? [['readAt', '==', null]] : [],
    orderBy: [['createdAt', 'desc']],
    limit: 30,
    mirror: true,
});

/** Watched on every screen, for the bell and for alerts, so it is kept short. */
export const newestUnreadNotifications = ({ orgId, employeeId }) => ({
    ...notifications({ orgId, employeeId, onlyUnread: true }),
    limit: 2,
});
