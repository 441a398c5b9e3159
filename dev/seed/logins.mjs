// The test logins: an employee, their manager and an HR admin, in that order.
import { readFileSync } from 'node:fs';

export const logins = JSON.parse(readFileSync('dev/logins.json'));
