import { MINUTE_MS } from '@midrail/rules';
import { ForbiddenError } from '../errors.js';
import { hasEverHadSite } from '../queries/users.js';
import { createFieldError } from '../validation.js';
import { loadJsaVersion } from './jsaVersions.js';

// Ordinary drift between a phone and the server is not worth a flag.
const CLOCK_TOLERANCE_MS = 2 * MINUTE_MS;

/** Verifies the site and JSA version that a check or stop names, and returns that JSA version. */
export async function verifyRecordOrigin(context, user, { siteId, jsaId, jsaVersion }) {
  const { pool } = context;
  if (!user.siteIds.includes(siteId) && !(await hasEverHadSite(pool, user.id, siteId))) {
    throw new ForbiddenError();
  }
  const jsa = await loadJsaVersion(context, jsaId, jsaVersion);
  if (jsa?.siteId !== siteId) {
    throw createFieldError(
      'jsaVersion',
      `Version ${jsaVersion} of this JSA was never published at this site.`,
    );
  }
  return jsa;
}

/** Rethrows the `error` of inserting a check or stop, as a 422 when its asset is not the organisation's. */
export function rethrowInsertError(error) {
  if (error.constraint !== 'asset_in_organisation') throw error;
  throw createFieldError('assetId', 'This asset does not exist.');
}

/** True when any of `deviceTimes` is after `receivedAt` or before `jsa` was published. Nulls are ignored. */
export function hasImplausibleTime(deviceTimes, jsa, receivedAt) {
  const earliestMs = jsa.publishedAt.getTime() - CLOCK_TOLERANCE_MS;
  const latestMs = receivedAt.getTime() + CLOCK_TOLERANCE_MS;
  return deviceTimes.some((deviceTime) => {
    const timeMs = Date.parse(deviceTime);
    return timeMs < earliestMs || timeMs > latestMs;
  });
}
