// The password policy: length counts, and no mix of characters is demanded. The server also refuses
// common passwords, whose list is too large to ship in the app.
import * as v from 'valibot';
import { text } from '../input.js';

export const SHORTEST_PASSWORD = 10;

/** A password that is only being checked. It is taken exactly as typed. */
export const knownPassword = v.pipe(v.string(), v.nonEmpty(), v.maxLength(4096));

const isRepetition = (password) => /^(.{1,4})\1{2,}.{0,3}$/su.test(password);

export const newPassword = v.pipe(
    v.string(),
    v.nonEmpty(),
    v.minLength(SHORTEST_PASSWORD),
    v.maxLength(128),
    v.check((password) => !isRepetition(password), 'security.commonPassword'),
);

export const passwordLinkInput = v.object({ oobCode: text(512) });

export const setPasswordInput = v.object({ ...passwordLinkInput.entries, password: newPassword });

export const changePasswordInput = v.pipe(
    v.object({ currentPassword: knownPassword, password: newPassword }),
    v.forward(
        v.check(({ currentPassword, password }) => password !== currentPassword, 'security.samePassword'),
        ['password'],
    ),
);
