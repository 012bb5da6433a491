import assert from 'node:assert/strict';
import { test } from 'node:test';
import { DAY_MS } from '@midrail/rules';
import { dropRequest, replyWithError } from './faults.js';
import {
  killBeforeStep,
  listItemStates,
  listUnsentItems,
  reconnectAndSync,
  signOutAndSync,
  submitAndUpload,
  waitUntilDone,
} from './phoneActions.js';
import { ROUTES, setUpSyncFixture } from './syncFixture.js';

const { org, network, createPhone, createOfflinePhone, listServerIds, listServerRows } =
  await setUpSyncFixture();

test('photos upload before their check', async () => {
  await submitAndUpload(await createPhone(), org.jsa, { photoCount: 2 });
  assert.deepEqual(network.requestedRoutes.slice(-3), [ROUTES.photo, ROUTES.photo, ROUTES.check]);
});

test('a check uses no attempt while it waits for its photo', async () => {
  const phone = await createPhone();
  network.injectFault(ROUTES.photo, replyWithError(500));
  await submitAndUpload(phone, org.jsa, { photoCount: 1 });
  await phone.clock.advanceTime(DAY_MS);
  const [, checkItem] = await listUnsentItems(phone);
  assert.deepEqual([checkItem.attempts, Boolean(checkItem.isWaitingForDependency)], [0, true]);
  assert.equal(network.countRequests(ROUTES.check), 0);
});

test('a check waits for its stop, so that the server never shows it as a pass', async () => {
  const phone = await createOfflinePhone();
  const stop = await phone.raiseStop(org.jsa);
  await phone.resumeWork(stop);
  phone.services.runner.setAnswerValue(stop.checkId, stop.questionId, 'yes');
  phone.answerRemaining(stop.checkId);
  await phone.services.submission.submitDraft(stop.checkId);
  network.injectFault(ROUTES.stop, replyWithError(500));
  await reconnectAndSync(phone);
  assert.deepEqual(await listServerIds('checks'), []);
  network.clearFaults();
  await phone.clock.advanceTime(30_000);
  assert.equal((await listServerRows('check_records'))[0].result, 'stopped');
});

test("one check's hanging photos hold up no other check", async () => {
  const phone = await createPhone();
  const photos = network.holdRequests(ROUTES.photo);
  await phone.submitCheck(org.jsa, { photoCount: 5 });
  await photos.waitForRequests(2);
  const checkId = await phone.submitCheck(org.jsa);
  await waitUntilDone(phone, 'check');
  assert.deepEqual(await listServerIds('checks'), [checkId]);
});

test('a stop raised while a photo upload hangs arrives first', async () => {
  const phone = await createPhone();
  const photos = network.holdRequests(ROUTES.photo);
  await phone.submitCheck(org.jsa, { photoCount: 5 });
  await photos.waitForRequests(2);
  const stop = await phone.raiseStop(org.jsa);
  await waitUntilDone(phone, 'stopEvent');
  assert.deepEqual([await listServerIds('stop_events'), await listServerIds('photos')], [[stop.id], []]);
});

test("three users' photos together leave a connection free for a stop", async () => {
  const phone = await createPhone();
  const photos = network.holdRequests(ROUTES.photo);
  for (const nextUser of [org.users.coworker, org.users.owner, org.users.supervisor]) {
    await phone.setOnline(false);
    await phone.submitCheck(org.jsa, { photoCount: 2 });
    await signOutAndSync(phone);
    phone.hardware.isOnline = true;
    await phone.signIn(nextUser);
  }
  const sync = phone.syncNow();
  await photos.waitForRequests(3);
  await phone.raiseStop(org.jsa);
  await waitUntilDone(phone, 'stopEvent');
  assert.equal(network.countRequests(ROUTES.photo), 3);
  photos.releaseRequests();
  await sync;
  assert.deepEqual(new Set(listItemStates(phone)), new Set(['done']));
});

test("a relaunch puts an item in 'sending' back in the queue", async () => {
  const phone = await createPhone();
  const checks = network.holdRequests(ROUTES.check);
  const checkId = await phone.submitCheck(org.jsa);
  await checks.waitForRequests();
  assert.deepEqual(listItemStates(phone), ['sending']);
  await phone.relaunchApp();
  assert.deepEqual(phone.listItems(), [{ kind: 'check', state: 'queued', attempts: 0 }]);
  checks.releaseRequests(dropRequest);
  await phone.syncNow();
  assert.deepEqual(await listServerIds('checks'), [checkId]);
});

test('a kill inside the submit transaction keeps the draft and queues nothing', async () => {
  const phone = await createPhone();
  phone.submitCheck(org.jsa, { photoCount: 1 });
  await killBeforeStep(phone, 'INSERT INTO sync_items');
  await phone.relaunchApp();
  assert.equal((await phone.services.drafts.listDrafts()).length, 1);
  assert.deepEqual([await phone.services.records.listChecks({ limit: 10 }), phone.listItems()], [[], []]);
});

test('the app opens on a full disk, with its queue intact', async () => {
  const phone = await createOfflinePhone();
  await phone.submitCheck(org.jsa);
  phone.hardware.isDiskFull = true;
  await phone.relaunchApp();
  assert.equal((await listUnsentItems(phone)).length, 1);
});

for (const [description, wallTimeMs] of [
  ['1970', 0],
  ['next year', Date.now() + 365 * DAY_MS],
]) {
  test(`a phone set to ${description} uploads its records with their times as sent`, async () => {
    const phone = await createPhone();
    phone.clock.setWallTime(wallTimeMs);
    await phone.submitCheck(org.jsa, { photoCount: 1 });
    await phone.raiseStop(org.jsa);
    await phone.syncNow();
    assert.deepEqual(listItemStates(phone), ['done', 'done', 'done']);
    const [check] = await listServerRows('checks');
    assert.deepEqual([check.submittedAt.getTime(), check.clockFlagged], [wallTimeMs, true]);
  });
}

test('a NUL and half an emoji in a comment do not strand a check', async () => {
  await submitAndUpload(await createPhone(), org.jsa, { comment: 'Valve\0 stuck \ud83d open 🔧' });
  const [checkId] = await listServerIds('checks');
  const { body } = await org.api.worker.get(`/checks/${checkId}`);
  assert.equal(body.answers[0].comment, 'Valve stuck \ufffd open 🔧');
});
