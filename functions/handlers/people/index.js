// The organization and its people: founding, inviting, joining, changing and leaving.
export { createOrganization } from './createOrganization.js';
export { deleteDepartment, saveDepartment } from './departments.js';
export { addEmployee, updateEmployee } from './employees.js';
export { resendInvitation } from './invitations.js';
export { acceptInvitation, listInvitations } from './join.js';
export { markLeaver } from './leaver.js';
export { listTimezones, updateOrganization } from './settings.js';
export { signUp } from './signUp.js';
export { disableEmployee, enableEmployee } from './status.js';
