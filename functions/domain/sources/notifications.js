// Reads of one person's notifications.

export const notifications = ({ orgId, employeeId, onlyUnread }) => ({
    collection: `orgs/${orgId}/employees/${employeeId}/notifications`,
    where: onlyUnread ? [['readAt', '==', null]] : [],
    orderBy: [['createdAt', 'desc']],
    limit: 30,
    mirror: true,
});

export const notification = ({ id, ...account }) => ({ doc: `${notifications(account).collection}/${id}` });

const unread = (account) => notifications({ ...account, onlyUnread: true });

/** Enough for the dot on Home's bell. */
export const newestUnreadNotification = (account) => ({ ...unread(account), limit: 1 });

/** Watched on every screen, for alerts. It starts out empty, so it costs one read. */
export const notificationsArrived = ({ since, ...account }) => {
    const { where, ...source } = unread(account);
    return { ...source, where: [...where, ['createdAt', '>=', since]], mirror: false };
};
