import assert from 'node:assert/strict';
import { test } from 'node:test';
import { HOUR_MS } from '@midrail/rules';
import { createCacheFile } from '../../../../dev/testing/testDevice.js';
import { replyWithError } from './faults.js';
import {
  listItemStates,
  processQueue,
  raiseAndUpload,
  submitAndUpload,
  waitUntilDone,
} from './phoneActions.js';
import { ROUTES, setUpSyncFixture } from './syncFixture.js';

const { org, network, createPhone, createOfflinePhone, listServerIds, listServerRows } =
  await setUpSyncFixture();

async function startTriggers(phone) {
  const stopTriggers = phone.app.startSyncTriggers();
  await phone.syncNow();
  return stopTriggers;
}

test('submitting a check uploads it', async () => {
  const phone = await createPhone();
  const checkId = await phone.submitCheck(org.jsa);
  await waitUntilDone(phone, 'check');
  assert.deepEqual(await listServerIds('checks'), [checkId]);
});

test('raising a stop uploads it', async () => {
  const phone = await createPhone();
  const stop = await phone.raiseStop(org.jsa);
  await waitUntilDone(phone, 'stopEvent');
  assert.deepEqual(await listServerIds('stop_events'), [stop.id]);
});

test('a reconnect uploads the queue', async () => {
  const phone = await createOfflinePhone();
  await startTriggers(phone);
  await phone.submitCheck(org.jsa, { photoCount: 2 });
  assert.deepEqual(listItemStates(phone), ['queued', 'queued', 'queued']);
  await phone.setOnline(true);
  assert.deepEqual(listItemStates(phone), ['done', 'done', 'done']);
});

test('a duplicate network event starts no sync', async () => {
  const phone = await createPhone();
  await startTriggers(phone);
  const pullCount = network.countRequests(ROUTES.pull);
  await phone.setOnline(true);
  assert.equal(network.countRequests(ROUTES.pull), pullCount);
});

test('coming to the foreground uploads the queue, though no network event arrived', async () => {
  const phone = await createOfflinePhone();
  await startTriggers(phone);
  await phone.submitCheck(org.jsa);
  await phone.setForeground(false);
  phone.hardware.isOnline = true;
  await phone.setForeground(true);
  assert.deepEqual(listItemStates(phone), ['done']);
});

test('the backoff timer uploads with no other trigger running', async () => {
  const phone = await createPhone();
  network.injectFault(ROUTES.check, replyWithError(503));
  await submitAndUpload(phone, org.jsa);
  network.clearFaults();
  await phone.clock.advanceTime(30_000);
  assert.deepEqual(listItemStates(phone), ['done']);
});

test('signing in uploads the queue that a 401 paused', async () => {
  const phone = await createPhone();
  await startTriggers(phone);
  network.injectFault(ROUTES.check, replyWithError(401));
  const checkId = await submitAndUpload(phone, org.jsa);
  network.clearFaults();
  await phone.signIn(org.users.worker);
  await waitUntilDone(phone, 'check');
  assert.deepEqual(await listServerIds('checks'), [checkId]);
});

test('the app pulls every 30 s in the foreground', async () => {
  const phone = await createPhone();
  await startTriggers(phone);
  const pullCount = network.countRequests(ROUTES.pull);
  await phone.clock.advanceTime(90_000);
  assert.equal(network.countRequests(ROUTES.pull), pullCount + 3);
});

test('the app does not poll in the background', async () => {
  const phone = await createPhone();
  await startTriggers(phone);
  const pullCount = network.countRequests(ROUTES.pull);
  await phone.setForeground(false);
  await phone.clock.advanceTime(HOUR_MS);
  assert.equal(network.countRequests(ROUTES.pull), pullCount);
});

test("locking the phone sends a stop's half-typed comment", async () => {
  const phone = await createPhone();
  await startTriggers(phone);
  const stop = await raiseAndUpload(phone, org.jsa);
  phone.services.stopWork.setStopComment(stop.id, 'Smell of gas at the');
  await phone.setForeground(false);
  await processQueue(phone);
  assert.equal((await listServerRows('stop_records'))[0].comment, 'Smell of gas at the');
});

test('the background task uploads with no screen mounted', async () => {
  const phone = await createOfflinePhone();
  await phone.submitCheck(org.jsa, { photoCount: 1 });
  await phone.raiseStop(org.jsa);
  phone.hardware.isOnline = true;
  await phone.relaunchApp({ isBackground: true });
  await phone.app.syncAllUsers();
  assert.deepEqual(listItemStates(phone), ['done', 'done', 'done']);
});

test("the background task ends a stop's backoff when it finds the network is back", async () => {
  const phone = await createPhone();
  network.injectFault(ROUTES.stop, replyWithError(503));
  await raiseAndUpload(phone, org.jsa);
  await phone.setOnline(false);
  network.clearFaults();
  phone.hardware.isOnline = true;
  await phone.app.syncAllUsers();
  assert.deepEqual(listItemStates(phone), ['done']);
});

test('a background task that starts while the camera is open does not lose the photo', async () => {
  const phone = await createPhone();
  const checkId = await phone.services.drafts.startDraft({ jsaId: org.jsa.id });
  const questionId = org.jsa.questions[0].id;
  await new Promise((resolve) => {
    phone.app.device.photoPicker.takePhoto = () => new Promise(() => resolve());
    phone.services.photoEvidence.addPhotos({ checkId, questionId }, 'camera');
  });
  await phone.relaunchApp({ isBackground: true });
  await phone.app.syncAllUsers();
  phone.hardware.pendingPhotoUris = [createCacheFile(phone.hardware)];
  const { checkStore } = await phone.app.openUserServices(org.users.worker.id);
  assert.equal((await checkStore.loadDraft(checkId)).answers[questionId].photoIds.length, 1);
});

test('a stop that a full disk refused is stored and sent by the next sync', async () => {
  const phone = await createPhone();
  const checkId = await phone.services.drafts.startDraft({ jsaId: org.jsa.id });
  phone.hardware.isDiskFull = true;
  phone.services.runner.raiseStop(checkId, null);
  assert.equal(await phone.services.checkStore.saveChanges(), false);
  phone.hardware.isDiskFull = false;
  await phone.syncNow();
  assert.equal((await listServerIds('stop_events')).length, 1);
});

test('a stop raised offline updates the pending count on screen', async () => {
  const phone = await createOfflinePhone();
  const itemCounts = [];
  phone.app.subscribeToData(() => itemCounts.push(phone.listItems().length));
  await phone.raiseStop(org.jsa);
  assert.deepEqual(itemCounts, [1]);
});
