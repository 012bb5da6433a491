import { HOUR_MS, MINUTE_MS } from '@midrail/rules';
import { ConnectionError, TokenUnavailableError } from '../backend/backendErrors.js';
import { describeError } from '../userError.js';

export const MAX_WAIT_MS = HOUR_MS;
export const MIN_WAIT_MS = 30_000;
const BACKOFF_DELAYS_MS = [MIN_WAIT_MS, 2 * MINUTE_MS, 10 * MINUTE_MS];
const MAX_ATTEMPTS = 5;

function isCountedFailure(error, isOnline) {
  if (error instanceof ConnectionError) return isOnline;
  return !(error instanceof TokenUnavailableError) && error.status !== 401 && error.status !== 429;
}

/** Returns the item's `{ state, attempts, lastError, nextAttemptAt }` after its upload threw `error`. */
export function planRetry(item, error, { isOnline, nowMs }) {
  const isCounted = isCountedFailure(error, isOnline);
  const attempts = item.attempts + (isCounted ? 1 : 0);
  const state = attempts >= MAX_ATTEMPTS ? 'failed' : 'queued';
  // The whole queue pauses while offline or signed out, so the item can go as soon as that ends.
  const isQueuePaused = error.status === 401 || (!isCounted && !isOnline);
  if (isQueuePaused) return { state, attempts, lastError: item.lastError, nextAttemptAt: null };

  const waitMs = isCounted ? BACKOFF_DELAYS_MS[attempts - 1] : (error.retryAfterMs ?? MIN_WAIT_MS);
  return {
    state,
    attempts,
    lastError: describeError(error, 'This phone could not read the record.'),
    nextAttemptAt: nowMs + Math.min(waitMs ?? MAX_WAIT_MS, MAX_WAIT_MS),
  };
}
