import { LIMITS } from '@midrail/rules';
import bcrypt from 'bcrypt';

const BCRYPT_COST = 11;
// Well-formed but matches no password. Comparing with it makes an unknown account take as long as a known one.
const UNMATCHABLE_HASH = `$2b$${BCRYPT_COST}$${'.'.repeat(53)}`;

export function hashPassword(password) {
  return bcrypt.hash(password, BCRYPT_COST);
}

/** `passwordHash` may be null or undefined, in which case the result is false. */
export async function verifyPassword(password, passwordHash) {
  // bcrypt ignores bytes past its limit, so a longer input would match on its prefix.
  if (Buffer.byteLength(password) > LIMITS.passwordMaxBytes) return false;
  return bcrypt.compare(password, passwordHash ?? UNMATCHABLE_HASH);
}
