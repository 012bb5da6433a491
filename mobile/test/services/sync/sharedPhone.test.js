import assert from 'node:assert/strict';
import { test } from 'node:test';
import { DAY_MS, HOUR_MS } from '@midrail/rules';
import { createHttpBackend } from '../../../src/services/backend/httpBackend.js';
import { dropRequest, replyWithError, replyWithJson } from './faults.js';
import {
  getSignedInUserId,
  listItemStates,
  raiseAndUpload,
  reconnectAndSync,
  signOutAndSync,
} from './phoneActions.js';
import { ROUTES, setUpSyncFixture } from './syncFixture.js';

const { server, org, network, createPhone, createOfflinePhone, listServerIds } = await setUpSyncFixture();

const getWorkerToken = (phone) => phone.hardware.tokens.get(org.users.worker.id);
const pullWithToken = (token) => createHttpBackend(server.url).pullChanges(token, null);
const countImageCacheClears = (phone) =>
  phone.hardware.calls.filter(({ name }) => name === 'clearImages').length;

/** Returns an offline phone on which the worker left a photo, a check, a stop and its draft, and signed out. */
async function signOutWithUnsentWork() {
  const phone = await createOfflinePhone();
  const token = getWorkerToken(phone);
  const checkId = await phone.submitCheck(org.jsa, { photoCount: 1 });
  const stop = await phone.raiseStop(org.jsa);
  await signOutAndSync(phone);
  return { phone, token, checkId, stop };
}

async function reconnectAndSignIn(phone, user) {
  await phone.setOnline(true);
  await phone.signIn(user);
}

async function countServerRecords(user) {
  const idLists = await Promise.all(
    ['photos', 'checks', 'stop_events'].map((table) => listServerIds(table, user)),
  );
  return idLists.flat().length;
}

test('signing out with an empty queue revokes and deletes the token', async () => {
  const phone = await createPhone();
  const token = getWorkerToken(phone);
  await signOutAndSync(phone);
  assert.equal(phone.hardware.tokens.size, 0);
  await assert.rejects(pullWithToken(token), { status: 401 });
});

for (const [description, fault] of [
  ['no reply', dropRequest],
  ["a login page's JSON", replyWithJson({ captive: true })],
]) {
  test(`a revocation that gets ${description} is tried again`, async () => {
    const phone = await createPhone();
    const token = getWorkerToken(phone);
    network.injectFault(ROUTES.logout, fault);
    await signOutAndSync(phone);
    network.clearFaults();
    await phone.syncNow();
    await assert.rejects(pullWithToken(token), { status: 401 });
  });
}

test('a sign-out made offline holds after a relaunch', async () => {
  const { phone } = await signOutWithUnsentWork();
  await phone.relaunchApp();
  assert.equal(getSignedInUserId(phone), null);
});

test('unsent work uploads after sign-out, and the token is then revoked', async () => {
  const { phone, token } = await signOutWithUnsentWork();
  await reconnectAndSync(phone);
  assert.equal(await countServerRecords(org.users.worker), 3);
  await assert.rejects(pullWithToken(token), { status: 401 });
});

test('nothing is pulled for a signed-out user', async () => {
  await reconnectAndSync((await signOutWithUnsentWork()).phone);
  assert.equal(network.countRequests(ROUTES.pull), 0);
});

test("a signed-out user's failed items keep trying, since no one can tap Retry", async () => {
  const { phone } = await signOutWithUnsentWork();
  network.injectFault(ROUTES.any, replyWithError(503));
  await reconnectAndSync(phone);
  await phone.clock.advanceTime(3 * HOUR_MS);
  assert.deepEqual(listItemStates(phone), ['failed', 'queued', 'failed']);
  network.clearFaults();
  await phone.clock.advanceTime(HOUR_MS);
  assert.equal(await countServerRecords(org.users.worker), 3);
});

test("a clock set forward does not strand a signed-out user's work", async () => {
  const { phone } = await signOutWithUnsentWork();
  phone.clock.setWallTime(Date.now() + 365 * DAY_MS);
  await phone.syncNow();
  await reconnectAndSync(phone);
  assert.equal(await countServerRecords(org.users.worker), 3);
});

test('signing in while the old token is being revoked keeps the new session', async () => {
  const { phone } = await signOutWithUnsentWork();
  const logouts = network.holdRequests(ROUTES.logout);
  const sync = reconnectAndSync(phone);
  await logouts.waitForRequests();
  await phone.signIn(org.users.worker);
  logouts.releaseRequests();
  await sync;
  assert.equal((await pullWithToken(getWorkerToken(phone))).user.id, getSignedInUserId(phone));
});

test("the second user sees nothing of the first's", async () => {
  const { phone, checkId, stop } = await signOutWithUnsentWork();
  await reconnectAndSignIn(phone, org.users.otherSupervisor);
  const { records, drafts, checkStore, queueStatus, catalogue } = phone.services;
  const { unsentItems } = await queueStatus.getQueue();
  const visibleRows = [
    unsentItems,
    phone.listStops(),
    await drafts.listDrafts(),
    await records.listChecks({ limit: 10 }),
  ];
  assert.deepEqual(visibleRows.flat(), []);
  assert.equal(await checkStore.loadDraft(stop.checkId), null);
  assert.equal(await catalogue.getJsaListing(org.jsa.id), null);
  await assert.rejects(records.getRecord(checkId), { status: 404 });
});

test("the first user's work uploads under their own token while the second is signed in", async () => {
  const { phone } = await signOutWithUnsentWork();
  await reconnectAndSignIn(phone, org.users.coworker);
  await phone.syncNow();
  assert.deepEqual(
    [await countServerRecords(org.users.worker), await countServerRecords(org.users.coworker)],
    [3, 0],
  );
});

test("the second user sends nothing of the first's, even when the first's token is dead", async () => {
  const { phone, token } = await signOutWithUnsentWork();
  await createHttpBackend(server.url).logout(token);
  await reconnectAndSignIn(phone, org.users.coworker);
  await phone.syncNow();
  await phone.services.queueStatus.retryItems();
  assert.deepEqual(listItemStates(phone), ['queued', 'queued', 'queued']);
  assert.deepEqual(
    [await countServerRecords(org.users.coworker), getSignedInUserId(phone)],
    [0, org.users.coworker.id],
  );
});

test('signing out clears notifications and cached images', async () => {
  await raiseAndUpload(await createPhone(), org.jsa);
  const phone = await createPhone(org.users.supervisor);
  await phone.syncNow();
  assert.equal(phone.hardware.shownNotifications.length, 1);
  await signOutAndSync(phone);
  assert.deepEqual([phone.hardware.shownNotifications, countImageCacheClears(phone)], [[], 1]);
});

test('a launch finishes the cleanup of a sign-out that a kill interrupted', async () => {
  const phone = await createPhone();
  await phone.syncNow();
  phone.hardware.reminders = [{ title: 'Due today: Valves locked' }];
  phone.queryRows("UPDATE accounts SET status = 'draining'");
  await phone.relaunchApp();
  await phone.syncNow();
  assert.deepEqual([phone.hardware.reminders, countImageCacheClears(phone)], [[], 1]);
});
