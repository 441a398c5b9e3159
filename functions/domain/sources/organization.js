// Sources are reads declared as data: the app and the server run them, and the indexes derive from them.
// `mirror` allows the app to keep a copy on the phone.

export const organization = ({ orgId }) => ({ doc: `orgs/${orgId}`, mirror: true });

export const catalog = ({ orgId, name }) => ({
    doc: `orgs/${orgId}/catalog/${name}`,
    mirror: true,
});

export const employee = ({ orgId, employeeId }) => ({
    doc: `orgs/${orgId}/employees/${employeeId}`,
    mirror: true,
});
