import { createHash, randomBytes } from 'node:crypto';
import { LIMITS, MINUTE_MS } from '@midrail/rules';
import { UnauthenticatedError } from '../errors.js';
import { deleteSession, extendSession, findSessionUser, insertSession } from '../queries/sessions.js';
import { runWithCurrentCredentials } from './credentials.js';

const SESSION_DURATIONS_MS = { phone: LIMITS.phoneSessionMs, console: LIMITS.consoleSessionMs };
// Limits a busy phone to one session write a minute.
const MIN_EXTENSION_MS = MINUTE_MS;

export function generateToken() {
  return randomBytes(32).toString('base64url');
}

export function hashToken(token) {
  return createHash('sha256').update(token).digest();
}

function calculateExpiry(now, kind) {
  return new Date(now.getTime() + SESSION_DURATIONS_MS[kind]);
}

export async function createSession({ pool, clock }, userId, kind, db = pool) {
  const token = generateToken();
  const now = clock.now();
  await insertSession(db, {
    tokenHash: hashToken(token),
    userId,
    kind,
    now,
    expiresAt: calculateExpiry(now, kind),
  });
  return token;
}

/** Returns a new session's token for an `account` from `verifyCredentials`. */
export function createVerifiedSession(context, account, kind) {
  return runWithCurrentCredentials(context, account, (client) =>
    createSession(context, account.id, kind, client),
  );
}

/** Returns the current profile of the token's user. A phone session's expiry slides; a console's does not. */
export async function authenticateToken({ pool, clock }, token, kind) {
  const tokenHash = hashToken(token);
  const now = clock.now();
  const sessionUser = await findSessionUser(pool, { tokenHash, kind, now });
  if (!sessionUser) throw new UnauthenticatedError();

  const { expiresAt, ...user } = sessionUser;
  const newExpiry = calculateExpiry(now, kind);
  if (kind === 'phone' && newExpiry - expiresAt > MIN_EXTENSION_MS) {
    await extendSession(pool, tokenHash, newExpiry);
  }
  return user;
}

export async function revokeSession({ pool }, token) {
  await deleteSession(pool, hashToken(token));
}
