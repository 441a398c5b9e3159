// How long tokens last, and what a refresh token is made of.
import * as v from 'valibot';
import { DAY, MINUTE } from '../days.js';
import { id, text } from '../input.js';

export const ACCESS_LIFETIME = 15 * MINUTE;
export const SESSION_LIFETIME = 30 * DAY;

/** For one person. Disabling them ends all their sessions in one transaction, which must stay small. */
export const MOST_SESSIONS = 50;

export const refreshTokenInput = v.object({ orgId: id, sessionId: id, secret: text(128) });

export const revocationInput = v.union([v.object({ id }), v.object({ allOthers: v.literal(true) })]);
