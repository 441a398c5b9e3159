// Talks to the emulators over HTTP, as a phone does.
import { ports } from '../stack/attach.mjs';
import { API_KEY, PROJECT_ID, urlOf } from '../stack/settings.mjs';

const post = (url, body, headers) =>
    fetch(url, {
        method: 'POST',
        headers: { 'content-type': 'application/json', ...headers },
        body: JSON.stringify(body),
    });

/** Calls a method of Firebase Auth's REST API, such as `signInWithPassword`. */
export const callAuth = async (method, body) => {
    const response = await post(`${process.env.AUTH_API_URL}/v1/accounts:${method}?key=${API_KEY}`, {
        returnSecureToken: true,
        ...body,
    });
    const answer = await response.json();
    if (!response.ok) {
        throw new Error(answer.error.message);
    }
    return answer;
};

/** Gives a callable's result, or throws its `{ code, field, params }` with the `httpStatus`. */
export const callFunction = async (name, data, idToken) => {
    const url = `${urlOf(ports.functions)}/${PROJECT_ID}/us-central1/${name}`;
    const response = await post(url, { data }, idToken && { authorization: `Bearer ${idToken}` });
    const { result, error } = await response.json();
    if (error) {
        throw Object.assign(new Error(error.message), error.details, { httpStatus: response.status });
    }
    return result;
};

export const callAction = (action, input, idToken) => callFunction('act', { action, input }, idToken);

/** The unused links that Firebase Auth has mailed to an address, oldest first. */
export const mailsTo = async (email) => {
    const response = await fetch(`${urlOf(ports.auth)}/emulator/v1/projects/${PROJECT_ID}/oobCodes`);
    return (await response.json()).oobCodes.filter((mail) => mail.email === email);
};
