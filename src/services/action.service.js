// Calls a server action as the signed-in person.
import { callAction } from './call.service';
import { withAccess } from './session.service';

export const act = (action, input, options) => withAccess(() => callAction(action, input, options));
