export { createOrganization } from './createOrganization.js';
