import { randomUUID } from 'node:crypto';
import { ConnectionError, HttpError } from '@midrail/mobile/src/services/backend/backendErrors.js';
import { getPhotoPath, getStopStatus } from '@midrail/rules';

const TOKEN = 'memory-backend-token';

/**
 * An in-memory stand-in for the backend client, with one fixed user who can run `jsa`.
 * Set `failure` to 'unauthorized' or 'timeout' to make every call fail that way.
 */
export function createMemoryBackend(jsa) {
  const site = { id: jsa.siteId, orgId: randomUUID(), name: 'Site A', timeZone: 'UTC' };
  const user = {
    id: randomUUID(),
    orgId: site.orgId,
    email: 'worker@midrail.test',
    displayName: 'Dana Kowalski',
    role: 'worker',
    employment: 'staff',
    isAdmin: false,
    active: true,
    siteIds: [site.id],
  };
  const updatedAt = new Date().toISOString();
  const checks = new Map();
  const stops = new Map();

  const defineCall = (handle) => async (_token, input) => {
    if (backend.failure === 'timeout') throw new ConnectionError();
    if (backend.failure === 'unauthorized') throw new HttpError(401, 'Sign in to continue.');
    return handle(input);
  };

  function buildPull(since) {
    return {
      updatedAt,
      isFull: !since,
      user,
      sites: [site],
      assets: [],
      removedAssetIds: [],
      otherSiteDigests: since ? null : [],
      jsas: since ? [] : [jsa],
      retiredJsaIds: [],
      stopEvents: [...stops.values()],
      stopNotices: [],
      alerts: [],
      schedules: [],
      checkCount: checks.size,
    };
  }

  function storeCheck(check) {
    if (!checks.has(check.id)) checks.set(check.id, { ...check, state: 'synced' });
    return checks.get(check.id);
  }

  function storeStop({ revision = 1, ...stop }) {
    if (revision > (stops.get(stop.id)?.revision ?? 0)) {
      stops.set(stop.id, {
        ...stop,
        revision,
        status: getStopStatus(stop),
        receivedAt: new Date().toISOString(),
      });
    }
    return stops.get(stop.id);
  }

  const backend = {
    failure: null,
    user,
    checks,
    stops,
    login: defineCall(() => ({ token: TOKEN, ...buildPull(null) })),
    logout: defineCall(() => ''),
    pullChanges: defineCall(buildPull),
    uploadCheck: defineCall(storeCheck),
    uploadStop: defineCall(storeStop),
    uploadPhoto: defineCall(({ id }) => ({ id, remotePath: getPhotoPath(id) })),
  };
  return backend;
}
