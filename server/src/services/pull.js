import { hash } from 'node:crypto';
import { digestAssetCode, LIMITS, listControls } from '@midrail/rules';
import { readSnapshot } from '../database/transactions.js';
import { findPullStamps, listChangedAssets, listChangedJsas, listOtherSiteCodes } from '../queries/pull.js';
import { countChecks } from '../queries/recordLists.js';
import { listSitesByIds } from '../queries/sites.js';
import { listCurrentUserStops } from '../queries/stops.js';
import { findUser } from '../queries/users.js';
import { listStopNotices, listUserAlerts } from './alertFeed.js';
import { listUserSchedules } from './scheduleFeed.js';

const hashText = (text) => hash('sha256', text);

async function listOtherSiteDigests(client, user) {
  const codes = await listOtherSiteCodes(client, user);
  const digests = await Promise.all(codes.map((code) => digestAssetCode(hashText, user.orgId, code)));
  return digests.sort();
}

async function pullAssets(client, user, since) {
  const changedAssets = await listChangedAssets(client, user.orgId, since ?? '-infinity');
  const assets = [];
  const removedAssetIds = [];
  for (const { archived, ...asset } of changedAssets) {
    if (!archived && user.siteIds.includes(asset.siteId)) assets.push(asset);
    else if (since) removedAssetIds.push(asset.id);
  }
  const isUnchanged = since && changedAssets.length === 0;
  const otherSiteDigests = isUnchanged ? null : await listOtherSiteDigests(client, user);
  return { assets, removedAssetIds, otherSiteDigests };
}

async function pullJsas(client, user, since) {
  const jsas = [];
  const retiredJsaIds = [];
  for (const { controlOwners, ...jsa } of await listChangedJsas(client, user.siteIds, since ?? '-infinity')) {
    if (jsa.status === 'published') {
      for (const { control } of listControls(jsa)) control.ownerUserId = controlOwners?.[control.id] ?? null;
      jsas.push(jsa);
    } else if (since) {
      retiredJsaIds.push(jsa.id);
    }
  }
  return { jsas, retiredJsaIds };
}

/** Returns what changed for the user after the stamp `requestedSince`, or everything when it is null. */
export function pullChanges({ pool, clock }, userId, requestedSince) {
  return readSnapshot(pool, async (client) => {
    // The user is read inside the snapshot, so that siteIds and the stamp agree.
    const user = await findUser(client, userId);
    const { updatedAt, sitesUpdatedAt } = await findPullStamps(client, userId);
    // A stamp ahead of the server's means that the database was restored from a backup.
    const isFull = !requestedSince || requestedSince < sitesUpdatedAt || requestedSince > updatedAt;
    const since = isFull ? null : requestedSince;
    const recentSince = new Date(clock.now() - LIMITS.recentRecordMs);
    return {
      updatedAt,
      isFull,
      user,
      sites: await listSitesByIds(client, user.siteIds),
      ...(await pullAssets(client, user, since)),
      ...(await pullJsas(client, user, since)),
      // A full pull may be a new phone's, whose History needs the older stops too.
      stopEvents: await listCurrentUserStops(client, user, isFull ? '-infinity' : recentSince),
      stopNotices: await listStopNotices(client, user),
      alerts: await listUserAlerts(client, user, recentSince),
      schedules: await listUserSchedules(client, user, clock.now()),
      checkCount: await countChecks(client, { userId, siteIds: user.siteIds }),
    };
  });
}
