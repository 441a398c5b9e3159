// Puts a refusal into words: `leave.overlap` is the string `leave.refusals.overlap`.
import { t } from 'i18next';

export const refusalText = ({ code, params }) => {
    const [name, topic = 'common'] = String(code).split('.').reverse();
    return t([`${topic}.refusals.${name}`, 'common.refusals.unexpected'], params);
};
