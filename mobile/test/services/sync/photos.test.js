import assert from 'node:assert/strict';
import { test } from 'node:test';
import { DAY_MS } from '@midrail/rules';
import { replyWithError, replyWithHtml } from './faults.js';
import {
  addStopPhoto,
  killBeforeStep,
  listItemStates,
  listUnsentItems,
  reconnectAndSync,
  signOutAndSync,
  submitAndUpload,
} from './phoneActions.js';
import { ROUTES, setUpSyncFixture } from './syncFixture.js';

const { org, network, createPhone, createOfflinePhone, listServerRows, listServerIds } =
  await setUpSyncFixture();

/** Returns an offline phone with a submitted check that has one photo. */
async function queueCheckWithPhoto() {
  const phone = await createOfflinePhone();
  const checkId = await phone.submitCheck(org.jsa, { photoCount: 1 });
  const [{ refId: photoId }] = await listUnsentItems(phone);
  const [[fileName, content]] = phone.hardware.documentFiles;
  return { phone, checkId, photoId, fileName, content };
}

/** Returns a phone whose stop has reached the server without its photo, whose file is gone. */
async function uploadStopWithMissingPhoto() {
  const phone = await createOfflinePhone();
  await addStopPhoto(phone, await phone.raiseStop(org.jsa));
  phone.hardware.documentFiles.clear();
  await reconnectAndSync(phone);
  return { phone, photoId: phone.listStops()[0].photoIds[0] };
}

async function syncAfterDays(phone, dayCount) {
  await phone.clock.advanceTime(dayCount * DAY_MS);
  await phone.syncNow();
}

test('an emptied cache directory loses no photo', async () => {
  const { phone, content } = await queueCheckWithPhoto();
  phone.hardware.cacheFiles.clear();
  await reconnectAndSync(phone);
  assert.deepEqual((await listServerRows('photos'))[0].content, content);
});

test('a moved documents directory loses no photo', async () => {
  const { phone, photoId, content } = await queueCheckWithPhoto();
  phone.hardware.documentDirectory = 'file:///install-2/documents';
  await phone.relaunchApp();
  await reconnectAndSync(phone);
  assert.deepEqual((await listServerRows('photos'))[0].content, content);
  assert.match((await phone.services.photoLibrary.locatePhoto(photoId)).source.uri, /install-2/);
});

test("a stop's photo uploads when attached, and not again at Submit", async () => {
  const phone = await createPhone();
  const stop = await phone.raiseStop(org.jsa);
  await addStopPhoto(phone, stop);
  await phone.syncNow();
  assert.equal((await listServerIds('photos')).length, 1);
  await phone.resumeWork(stop);
  phone.answerRemaining(stop.checkId);
  await phone.services.submission.submitDraft(stop.checkId);
  await phone.syncNow();
  assert.deepEqual([network.countRequests(ROUTES.photo), network.countRequests(ROUTES.check)], [1, 1]);
});

for (const [description, damageFile, expectedReason] of [
  ['gone', (files, fileName) => files.delete(fileName), 'This photo is no longer on the phone.'],
  ['refused', (files, fileName) => files.set(fileName, Buffer.from('text')), 'A photo must be a JPEG file.'],
]) {
  async function failPhotoUpload() {
    const queuedCheck = await queueCheckWithPhoto();
    damageFile(queuedCheck.phone.hardware.documentFiles, queuedCheck.fileName);
    await reconnectAndSync(queuedCheck.phone);
    return queuedCheck;
  }

  test(`Sync offers to skip a photo whose file is ${description}, and says why`, async () => {
    const [item] = await listUnsentItems((await failPhotoUpload()).phone);
    assert.deepEqual([Boolean(item.canSkip), item.lastError], [true, expectedReason]);
  });

  test(`a check goes without a photo whose file is ${description}, which shows as lost on both sides`, async () => {
    const { phone, checkId, photoId } = await failPhotoUpload();
    await phone.services.queueStatus.skipPhoto(photoId);
    const { body } = await org.api.worker.get(`/checks/${checkId}`);
    assert.deepEqual(body.photos, [{ id: photoId, remotePath: null, uploadState: 'lost' }]);
    assert.deepEqual(await phone.services.photoLibrary.locatePhoto(photoId), { absence: 'lost' });
  });
}

for (const [description, fault] of [
  ['a 503', replyWithError(503)],
  ["a Wi-Fi login page's 403", replyWithHtml(403)],
]) {
  test(`a photo that met ${description} cannot be skipped`, async () => {
    const { phone, photoId } = await queueCheckWithPhoto();
    network.injectFault(ROUTES.photo, fault);
    await reconnectAndSync(phone);
    await phone.services.queueStatus.skipPhoto(photoId);
    assert.deepEqual(listItemStates(phone), ['queued', 'queued']);
  });
}

test("skipping a stop's photo tells the server that it is lost", async () => {
  const { phone, photoId } = await uploadStopWithMissingPhoto();
  await phone.services.queueStatus.skipPhoto(photoId);
  assert.deepEqual((await listServerRows('stop_records'))[0].lostPhotoIds, [photoId]);
});

test('a skip that a kill interrupted is offered again', async () => {
  const { phone, photoId } = await uploadStopWithMissingPhoto();
  phone.services.queueStatus.skipPhoto(photoId);
  await killBeforeStep(phone, 'INSERT INTO stops');
  await phone.relaunchApp();
  const [item] = await listUnsentItems(phone);
  assert.deepEqual([item.refId, Boolean(item.canSkip)], [photoId, true]);
});

test('the local copy of a synced photo goes after 30 days', async () => {
  const phone = await createPhone();
  await submitAndUpload(phone, org.jsa, { photoCount: 1 });
  await syncAfterDays(phone, 29);
  assert.equal(phone.hardware.documentFiles.size, 1);
  await syncAfterDays(phone, 2);
  assert.equal(phone.hardware.documentFiles.size, 0);
});

test('a photo with no local copy reloads from the server', async () => {
  const { phone, photoId, content } = await queueCheckWithPhoto();
  await reconnectAndSync(phone);
  await syncAfterDays(phone, 31);
  const { source } = await phone.services.photoLibrary.locatePhoto(photoId);
  const response = await fetch(source.uri, { headers: source.headers });
  assert.deepEqual(Buffer.from(await response.arrayBuffer()), content);
});

test("a signed-out user's synced photos also go after 30 days", async () => {
  const phone = await createPhone();
  await submitAndUpload(phone, org.jsa, { photoCount: 1 });
  await signOutAndSync(phone);
  await phone.signIn(org.users.coworker);
  await syncAfterDays(phone, 31);
  assert.equal(phone.hardware.documentFiles.size, 0);
});

test('an unsent photo is never removed', async () => {
  const phone = await createPhone();
  network.injectFault(ROUTES.photo, replyWithError(503));
  await submitAndUpload(phone, org.jsa, { photoCount: 1 });
  await syncAfterDays(phone, 400);
  assert.equal(phone.hardware.documentFiles.size, 1);
});
