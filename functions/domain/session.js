// How long tokens last, and what a device says about itself.
import * as v from 'valibot';
import { DAY, MINUTE } from './days.js';
import { id, optional, text } from './input.js';

export const ACCESS_LIFETIME = 15 * MINUTE;
export const SESSION_LIFETIME = 30 * DAY;

export const deviceInput = v.object({ deviceName: text(80), timezone: optional(text(64)) });

export const refreshTokenInput = v.object({ orgId: id, sessionId: id, secret: text(128) });
