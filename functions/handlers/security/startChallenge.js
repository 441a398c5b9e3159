// The step after the password: a session for an account without a second factor, else a challenge.
import { randomInt, randomUUID } from 'node:crypto';
import { DAY } from '../../domain/days.js';
import { LEAVER } from '../../domain/roles.js';
import {
    ATTEMPT_LIMIT,
    CHALLENGE_LIFETIME,
    PROMPT_LIMIT,
    placeOfTimezone,
    startInput,
} from '../../domain/security/challenge.js';
import {
    approvingPhones,
    hasSecondFactor,
    lockedUntil,
    registeredPhones,
} from '../../domain/security/factors.js';
import { latestPrompt } from '../../domain/sources/challenges.js';
import { invitationsTo } from '../../domain/sources/people.js';
import { db } from '../../lib/admin.js';
import { saveFactors } from '../../lib/factors.js';
import { notify } from '../../lib/notify.js';
import { PASSWORD } from '../../lib/perform.js';
import { countUse } from '../../lib/rateLimit.js';
import { hashSecret, newSecret } from '../../lib/secrets.js';
import { addSession, readMembership } from '../../lib/sessions.js';
import { readList } from '../../lib/store.js';
import { isTimezone } from '../../lib/zone.js';
import { challengeRef, challengeSecretRef } from './challengeStore.js';
import { phoneHolding } from './codes.js';
import { withFactors } from './withFactors.js';

const KEPT_FOR = 30 * DAY;

const isLeaverInvited = async ({ tx, user, input }, { role }) =>
    role === LEAVER &&
    !input.asLeaver &&
    user.emailVerified &&
    (await readList(tx, invitationsTo({ email: user.email }))).length > 0;

/** Gives `asked`, or why no approval phone is asked. The person can still sign in with a code. */
const approvalFor = ({ factors, input, now }, ownPhone) => {
    const others = approvingPhones(factors).filter((phone) => phone !== ownPhone);
    if (others.length === 0) {
        return 'noPhone';
    }
    if (input.silent || lockedUntil(factors, now)) {
        return 'notAsked';
    }
    return factors.prompts?.resetsAt > now && factors.prompts.used >= PROMPT_LIMIT.count ? 'paused' : 'asked';
};

const addChallenge = ({ tx, user, input, address, now }, ownPhone) => {
    const challengeId = randomUUID();
    const secret = newSecret();
    const shown = { matchNumber: randomInt(10, 100), expiresAt: now + CHALLENGE_LIFETIME };
    const purgeAt = new Date(now + KEPT_FOR);
    tx.create(challengeRef(challengeId), {
        ...shown,
        authUserId: user.uid,
        deviceInfo: input.deviceName,
        approxPlace: input.timezone && isTimezone(input.timezone) ? placeOfTimezone(input.timezone) : null,
        address,
        status: 'waiting',
        createdAt: now,
        claimedAt: null,
        purgeAt,
    });
    tx.create(challengeSecretRef(challengeId), {
        hash: hashSecret(secret),
        phoneId: ownPhone?.id ?? null,
        purgeAt,
    });
    return { ...shown, challengeId, secret };
};

const askPhones = ({ tx, now }, { org, employee }, { challengeId, expiresAt }) => {
    tx.set(db.doc(latestPrompt({ orgId: org.id, employeeId: employee.id }).doc), { challengeId, expiresAt });
    notify({ tx, org, now }, employee.id, {
        kind: 'security.challenge',
        title: 'Are you trying to sign in?',
        targetRoute: 'ApprovalPrompt',
        targetId: challengeId,
    });
};

export const startChallenge = {
    access: PASSWORD,
    input: startInput,
    run: withFactors(async (context) => {
        const { tx, user, factors, input, now } = context;
        const membership = await readMembership(tx, user.uid, now);
        if (!membership || (await isLeaverInvited(context, membership))) {
            return { step: 'join' };
        }
        if (!hasSecondFactor(factors)) {
            return { step: 'done', grant: await addSession(context, membership, input.deviceName) };
        }
        const ownPhone = phoneHolding(registeredPhones(factors), input.phone);
        const approval = approvalFor(context, ownPhone);
        saveFactors(context, {
            ...factors,
            attempts: countUse(factors.attempts, ATTEMPT_LIMIT, now),
            prompts: approval === 'asked' ? countUse(factors.prompts, PROMPT_LIMIT, now) : factors.prompts,
        });
        const challenge = addChallenge(context, ownPhone);
        if (approval === 'asked') {
            askPhones(context, membership, challenge);
        }
        return {
            step: 'secondFactor',
            ...challenge,
            approval,
            isApprovalPhone: approvingPhones(factors).includes(ownPhone),
            isSuspendedPhone: Boolean(ownPhone?.isSuspended),
            hasAuthenticator: Boolean(factors.authenticator),
            lockedUntil: lockedUntil(factors, now),
            issuedAt: now,
        };
    }),
};
