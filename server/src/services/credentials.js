import { LIMITS, MINUTE_MS } from '@midrail/rules';
import { runTransaction } from '../database/transactions.js';
import { InvalidCredentialsError, RateLimitError } from '../errors.js';
import { insertLoginFailure, listLoginFailureTimes } from '../queries/loginFailures.js';
import { findActiveCredentials, lockCredentials } from '../queries/users.js';
import { verifyPassword } from './passwordHashes.js';

const WINDOW_MINUTES = LIMITS.loginFailureWindowMs / MINUTE_MS;
const RATE_LIMIT_MESSAGE = `Sign-in failed ${LIMITS.loginFailures} times. Wait ${WINDOW_MINUTES} minutes and try again.`;

async function assertUnderFailureLimit(pool, attempt) {
  const failureTimes = await listLoginFailureTimes(pool, attempt);
  if (failureTimes.length < LIMITS.loginFailures) return;
  const retryAfterMs = failureTimes[LIMITS.loginFailures - 1] - attempt.windowStart;
  throw new RateLimitError(RATE_LIMIT_MESSAGE, Math.ceil(retryAfterMs / 1000));
}

/** Returns `{ id, passwordHash }` of the active user with this normalised `email` and `password`. */
export async function verifyCredentials({ pool, clock }, { email, password, ipAddress }) {
  const now = clock.now();
  const attempt = { email, ipAddress, now, windowStart: new Date(now - LIMITS.loginFailureWindowMs) };
  await assertUnderFailureLimit(pool, attempt);

  const account = await findActiveCredentials(pool, email);
  const isMatch = await verifyPassword(password, account?.passwordHash);
  // Concurrent attempts may have reached the limit while this one was hashing.
  await assertUnderFailureLimit(pool, attempt);
  if (isMatch) return account;

  await insertLoginFailure(pool, attempt);
  throw new InvalidCredentialsError();
}

/**
 * Runs `operation` in a transaction, unless the password of a verified `account` has since changed or the
 * user has been deactivated. A concurrent change either commits first or waits for this transaction.
 */
export function runWithCurrentCredentials({ pool }, account, operation) {
  return runTransaction(pool, async (client) => {
    if (!(await lockCredentials(client, account))) throw new InvalidCredentialsError();
    return operation(client);
  });
}
