import assert from 'node:assert/strict';
import { test } from 'node:test';
import { setImmediate } from 'node:timers/promises';
import { createCacheFile } from '../../../dev/testing/testDevice.js';
import { startOfflineDraft } from './offlineDraft.js';

async function startCompleteDraft() {
  const draft = await startOfflineDraft();
  const { phone, checkId } = draft;
  phone.answerRemaining(checkId);
  return {
    ...draft,
    submitDraft: () => phone.services.submission.submitDraft(checkId),
    getRecord: () => phone.services.records.getRecord(checkId),
  };
}

test('a double tap submits once', async () => {
  const { phone, submitDraft } = await startCompleteDraft();
  assert.deepEqual(await Promise.all([submitDraft(), submitDraft()]), [true, true]);
  assert.equal(phone.listItems().length, 1);
});

test('a coordinate of 0 is a position', async () => {
  const { phone, submitDraft, getRecord } = await startCompleteDraft();
  phone.hardware.position = { lat: 0, lng: 0 };
  await submitDraft();
  const { lat, lng, locationMissing } = await getRecord();
  assert.deepEqual([lat, lng, locationMissing], [0, 0, false]);
});

test('Submit waits at most 5 s for a position', async () => {
  const { phone, checkId, submitDraft, getRecord } = await startCompleteDraft();
  phone.hardware.position = new Promise(() => {});
  const submission = submitDraft();
  while (!phone.services.checkStore.getDraft(checkId).isLocked) await setImmediate();
  await phone.clock.advanceTime(5000);
  await submission;
  assert.equal((await getRecord()).locationMissing, true);
});

test('Submit waits for photos that are still being attached', async () => {
  const { phone, addPhoto, submitDraft, getRecord } = await startCompleteDraft();
  phone.hardware.pickedUris = Array.from({ length: 5 }, () => createCacheFile(phone.hardware));
  const addition = addPhoto('noControl');
  while (phone.hardware.documentFiles.size === 0) await setImmediate();
  await Promise.all([submitDraft(), addition]);
  assert.equal((await getRecord()).counts.photos, 5);
});

test('a failed submit keeps the draft, which submits later', async () => {
  const { phone, submitDraft } = await startCompleteDraft();
  phone.hardware.isDiskFull = true;
  await assert.rejects(submitDraft());
  phone.hardware.isDiskFull = false;
  assert.equal(await submitDraft(), true);
});

for (const statement of [
  "UPDATE checks SET answers = '[]'",
  "UPDATE checks SET document = '{}'",
  'DELETE FROM checks',
]) {
  test(`SQLite refuses "${statement}" on a submitted check`, async () => {
    const { phone, submitDraft } = await startCompleteDraft();
    await submitDraft();
    assert.throws(() => phone.queryRows(statement), /read-only/);
  });
}
