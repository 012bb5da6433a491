import { availableParallelism } from 'node:os';
import { LIMITS } from '@midrail/rules';
import bcrypt from 'bcrypt';
import pLimit from 'p-limit';

const BCRYPT_COST = 11;
// Well-formed but matches no password. Comparing with it makes an unknown account take as long as a known one.
const UNMATCHABLE_HASH = `$2b$${BCRYPT_COST}$${'.'.repeat(53)}`;

// bcrypt shares libuv's four threads with zlib and DNS. A rush of sign-ins must leave a thread and a core free.
const limitHashing = pLimit(Math.max(1, Math.min(3, availableParallelism() - 1)));

export function hashPassword(password) {
  return limitHashing(() => bcrypt.hash(password, BCRYPT_COST));
}

/** `passwordHash` may be null or undefined, in which case the result is false. */
export async function verifyPassword(password, passwordHash) {
  // bcrypt ignores bytes past its limit, so a longer input would match on its prefix.
  if (Buffer.byteLength(password) > LIMITS.passwordMaxBytes) return false;
  return limitHashing(() => bcrypt.compare(password, passwordHash ?? UNMATCHABLE_HASH));
}
