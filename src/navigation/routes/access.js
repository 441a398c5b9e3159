// Who may open a route.
export { HR, STAFF, STAFF_AND_LEAVERS } from '@staffroom/functions/domain/roles';

export const SIGNED_OUT = [null];
