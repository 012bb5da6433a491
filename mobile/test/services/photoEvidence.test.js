import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createCacheFile } from '../../../dev/testing/testDevice.js';
import { CameraDeniedError } from '../../src/services/checks/photoEvidence.js';
import { startOfflineDraft } from './offlineDraft.js';

test('a denied camera is reported as such', async () => {
  const { phone, addPhoto } = await startOfflineDraft();
  phone.hardware.isCameraAllowed = false;
  await assert.rejects(addPhoto('noControl'), CameraDeniedError);
});

test('a cancelled picker adds nothing', async () => {
  const { phone, addPhoto, loadAnswer } = await startOfflineDraft();
  phone.hardware.pickedUris = [];
  await addPhoto('noControl');
  assert.equal(await loadAnswer('noControl'), undefined);
});

test('a full disk refuses the photo and keeps the earlier one', async () => {
  const { phone, addPhoto, loadAnswer } = await startOfflineDraft();
  await addPhoto('noControl');
  phone.hardware.isDiskFull = true;
  await assert.rejects(addPhoto('noControl'));
  assert.equal((await loadAnswer('noControl')).photoIds.length, 1);
});

test('a photo taken while Android killed the app reaches its answer at launch', async () => {
  const { phone, addPhoto, loadAnswer } = await startOfflineDraft();
  phone.hardware.pickedUris = new Promise(() => {});
  addPhoto('ordinaryControl');
  // Any read waits for the write of the pending target.
  await phone.services.drafts.listDrafts();
  phone.hardware.pendingPhotoUris = [createCacheFile(phone.hardware)];
  await phone.relaunchApp();
  assert.equal((await loadAnswer('ordinaryControl')).photoIds.length, 1);
});

test("a stop's photo cannot be removed", async () => {
  const { phone, addPhoto, setValue, loadAnswer, getTarget } = await startOfflineDraft();
  await addPhoto('stopControl');
  setValue('stopControl', 'no');
  const [stop] = phone.listStops();
  await phone.resumeWork(stop);
  await phone.services.photoEvidence.removePhoto(getTarget('stopControl'), stop.photoIds[0]);
  assert.deepEqual((await loadAnswer('stopControl')).photoIds, stop.photoIds);
});

test("deleting a draft deletes its photos, except a stop's", async () => {
  const { phone, checkId, addPhoto, setValue } = await startOfflineDraft();
  await addPhoto('noControl');
  await addPhoto('stopControl');
  setValue('stopControl', 'no');
  await phone.services.drafts.deleteDraft(checkId);
  assert.deepEqual(phone.queryRows('SELECT id FROM photos'), [{ id: phone.listStops()[0].photoIds[0] }]);
  assert.equal(phone.hardware.documentFiles.size, 1);
});
