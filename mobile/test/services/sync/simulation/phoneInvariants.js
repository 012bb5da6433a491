import assert from 'node:assert/strict';
import { HOUR_MS } from '@midrail/rules';
import { createSignedInPhone } from '../../../../../dev/testing/testPhone.js';
import { getSignedInUserId, listUnsentItems } from '../phoneActions.js';
import { readCache } from '../readCache.js';

const findUser = (org, userId) => Object.values(org.users).find((user) => user.id === userId);

function listUnsentRows(phone) {
  return phone.queryRows("SELECT * FROM sync_items JOIN accounts USING (user_id) WHERE state <> 'done'");
}

/** With the faults gone, an hour in a pocket must send everything that does not need its user. */
export async function assertQueueDrainsUnattended({ expected }, phone) {
  phone.scheduleKill(Infinity);
  Object.assign(phone.hardware, { isDiskFull: false, isKeychainLocked: false });
  await phone.ensureRunning();
  await phone.setOnline(true);
  await phone.setForeground(false);
  await phone.app.syncAllUsers();
  await phone.clock.advanceTime(HOUR_MS);

  const items = listUnsentRows(phone);
  const needsUser = (item) =>
    item.status === 'inactive' ||
    expected.deletedPhotoIds.has(item.ref_id) ||
    (item.state === 'failed' && item.status === 'active' && item.kind !== 'stopEvent');
  const isBlockedCheck = (item) =>
    item.kind === 'check' && items.some((other) => other.check_id === item.check_id && needsUser(other));
  assert.deepEqual(
    items.filter((item) => !needsUser(item) && !isBlockedCheck(item)),
    [],
  );
}

async function retryQueue(phone) {
  const { queueStatus } = phone.services;
  await queueStatus.retryItems();
  for (const item of await listUnsentItems(phone)) {
    if (item.canSkip) await queueStatus.skipPhoto(item.refId);
  }
}

/** Signs in each user who has unsent items. Retry, and skipping missing photos, must send them all. */
export async function assertRetryDrainsQueue({ org }, phone) {
  for (const userId of new Set(listUnsentRows(phone).map((item) => item.user_id))) {
    await phone.signIn(findUser(org, userId));
    await retryQueue(phone);
  }
  assert.deepEqual(listUnsentRows(phone), []);
}

async function readSyncedState(phone, userId, unsentIds) {
  await phone.syncNow();
  const { records, profile } = phone.services;
  const [checks, stops] = [await records.listChecks({ limit: 1000 }), phone.listStops()];
  assert.deepEqual(
    [...checks, ...stops].filter((record) => record.userId !== userId),
    [],
  );

  const { siteIds } = profile.store.getState().user;
  const summaries = [...checks, ...stops]
    .filter((record) => siteIds.includes(record.siteId) && !unsentIds.has(record.id))
    .map(({ id, state, result, status, comment, adviser, photoIds }) => [
      id,
      { state, result, status, comment, adviser, photoIds },
    ]);
  return { cache: readCache(phone, userId), records: Object.fromEntries(summaries) };
}

/** Run this before any further sign-in, whose full pull would hide a fault in the incremental ones. */
export async function assertCacheEqualsFreshPull({ server, org }, phone) {
  const userId = getSignedInUserId(phone);
  if (!userId) return;
  // The server may or may not hold a record that awaits Retry, because its replies may have been dropped.
  const unsentIds = new Set(listUnsentRows(phone).map((item) => item.ref_id));
  const freshPhone = await createSignedInPhone(server, findUser(org, userId));
  try {
    assert.deepEqual(
      await readSyncedState(phone, userId, unsentIds),
      await readSyncedState(freshPhone, userId, unsentIds),
    );
  } finally {
    freshPhone.close();
  }
}
