import { LIMITS } from './limits.js';

/** Returns the message for a new `password` that is outside the limits, or null. */
export function findPasswordError(password) {
  if (new TextEncoder().encode(password).length > LIMITS.passwordMaxBytes) {
    return `Use a shorter password. The limit is ${LIMITS.passwordMaxBytes} bytes, and an accented letter counts as two.`;
  }
  if (Array.from(password).length < LIMITS.passwordMinLength) {
    return `Use at least ${LIMITS.passwordMinLength} characters.`;
  }
  return null;
}
