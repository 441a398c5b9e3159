// Calls the server with whatever token the SDK holds. Signed-in code uses action.service instead.
import { httpsCallable } from 'firebase/functions';
import { firebase } from '../context/handedIn';
import { request } from './failure.service';

export const callFunction = (name, input, { timeout } = {}) =>
    request(async () => (await httpsCallable(firebase.functions, name, { timeout })(input)).data, timeout);

export const callAction = (action, input, options) => callFunction('act', { action, input }, options);
