import { findJsaVersion } from '../queries/jsaVersions.js';

/** Returns a published version, or null. Versions are frozen, so a cached one is never stale. */
export async function loadJsaVersion({ pool, jsaVersionCache }, jsaId, version) {
  const cacheKey = `${jsaId}:${version}`;
  const cachedJsa = jsaVersionCache.get(cacheKey);
  if (cachedJsa) return cachedJsa;

  const jsa = await findJsaVersion(pool, jsaId, version);
  if (jsa) jsaVersionCache.set(cacheKey, jsa);
  return jsa;
}
