import assert from 'node:assert/strict';
import { test } from 'node:test';
import { startOfflineDraft } from './offlineDraft.js';

async function startStoppedDraft() {
  const draft = await startOfflineDraft();
  draft.setValue('stopReading', '17.8');
  draft.leavePage();
  await draft.saveChanges();
  return { ...draft, stop: draft.phone.listStops()[0] };
}

function countStoredRows(phone) {
  return ['draft_answers', 'stops', 'sync_items'].map(
    (table) => phone.queryRows(`SELECT 1 FROM ${table}`).length,
  );
}

test('a stop whose write fails still blocks, and stores none of its rows', async () => {
  const { phone, setValue, saveChanges, leavePage } = await startOfflineDraft();
  phone.hardware.isDiskFull = true;
  setValue('stopControl', 'no');
  assert.equal(await saveChanges(), false);
  assert.equal(leavePage(), false);
  assert.deepEqual(countStoredRows(phone), [0, 0, 0]);
});

test('a retry after a failed write stores the answer, the stop and its queue item', async () => {
  const { phone, setValue, saveChanges } = await startOfflineDraft();
  phone.hardware.isDiskFull = true;
  setValue('stopControl', 'no');
  await saveChanges();
  phone.hardware.isDiskFull = false;
  await saveChanges();
  assert.deepEqual(countStoredRows(phone), [1, 1, 1]);
});

test('the status is "saved" only after the write commits', async () => {
  const { phone, setValue, saveChanges } = await startOfflineDraft();
  const getStatus = () => phone.services.checkStore.getState().saveStatus;
  setValue('briefing', 'yes');
  assert.equal(getStatus(), 'saving');
  await saveChanges();
  assert.equal(getStatus(), 'saved');
});

test('resuming needs both the confirmation and a name', async () => {
  const { phone, stop } = await startStoppedDraft();
  const { resumeWork } = phone.services.stopWork;
  assert.equal(resumeWork(stop.id, { isAdviceConfirmed: false, adviser: 'Priya' }), false);
  assert.equal(resumeWork(stop.id, { isAdviceConfirmed: true, adviser: ' ' }), false);
});

test('revisiting a resumed reading raises nothing', async () => {
  const { phone, stop, leavePage } = await startStoppedDraft();
  await phone.resumeWork(stop);
  assert.equal(leavePage(), true);
});

test('a new bad reading raises a new stop', async () => {
  const { phone, stop, setValue, leavePage } = await startStoppedDraft();
  await phone.resumeWork(stop);
  setValue('stopReading', '18.2');
  leavePage();
  assert.deepEqual(
    phone.listStops().map(({ value }) => value),
    ['17.8', '18.2'],
  );
});

test("a stop's comment is also its answer's", async () => {
  const { phone, stop, loadAnswer } = await startStoppedDraft();
  phone.services.stopWork.setStopComment(stop.id, 'Low at the bottom');
  assert.equal((await loadAnswer('stopReading')).comment, 'Low at the bottom');
});

test("clearing the answer's comment leaves the stop's", async () => {
  const { phone, stop, setComment, leavePage } = await startStoppedDraft();
  phone.services.stopWork.setStopComment(stop.id, 'Low at the bottom');
  await phone.resumeWork(stop);
  setComment('stopReading', '');
  leavePage();
  assert.equal(phone.listStops()[0].comment, 'Low at the bottom');
});

test('a finished edit raises the revision once, not once per keystroke', async () => {
  const { phone, stop } = await startStoppedDraft();
  for (const text of ['L', 'Lo', 'Low']) phone.services.stopWork.setStopComment(stop.id, text);
  phone.services.stopWork.finishStopEdits();
  assert.equal(phone.listStops()[0].revision, 2);
});

test('a relaunch finishes an interrupted edit', async () => {
  const { phone, stop, saveChanges } = await startStoppedDraft();
  phone.services.stopWork.setStopComment(stop.id, 'Lo');
  await saveChanges();
  await phone.relaunchApp();
  const [{ comment, revision }] = phone.listStops();
  assert.deepEqual([comment, revision], ['Lo', 2]);
});

test('a stop on one asset blocks a check that names no asset, but not one on another asset', async () => {
  const { phone, jsa, checkId } = await startOfflineDraft();
  await phone.raiseStop(jsa, { assetId: 'asset-1' });
  const otherAssetCheckId = await phone.services.drafts.startDraft({ jsaId: jsa.id, assetId: 'asset-2' });
  assert.deepEqual([checkId, otherAssetCheckId].map(phone.services.runner.confirmDraft), [false, true]);
});

test('only the next check follows an unsubmitted stop', async () => {
  const { phone, jsa, stop } = await startStoppedDraft();
  await phone.resumeWork(stop);
  const { getRecord } = phone.services.records;
  const nextCheck = await getRecord(await phone.submitCheck(jsa));
  const laterCheck = await getRecord(await phone.submitCheck(jsa));
  assert.deepEqual([nextCheck.followsStopIds, laterCheck.followsStopIds], [[stop.id], []]);
});

test('a bad reading left by a relaunch stops the next check of that JSA', async () => {
  const { phone, jsa, setValue, saveChanges } = await startOfflineDraft();
  setValue('stopReading', '15');
  await saveChanges();
  await phone.relaunchApp();
  const newCheckId = await phone.services.drafts.startDraft({ jsaId: jsa.id });
  assert.equal(phone.services.runner.confirmDraft(newCheckId), false);
});

test('a bad reading left by a relaunch stops an older draft from being submitted', async () => {
  const { phone, jsa, setValue, saveChanges } = await startOfflineDraft();
  const otherCheckId = await phone.services.drafts.startDraft({ jsaId: jsa.id });
  phone.answerRemaining(otherCheckId);
  phone.services.runner.confirmDraft(otherCheckId);
  setValue('stopReading', '15');
  await saveChanges();
  await phone.relaunchApp();
  await phone.services.checkStore.loadDraft(otherCheckId);
  assert.equal(await phone.services.submission.submitDraft(otherCheckId), false);
});

test("a pause in typing finishes the edit of a stop's comment", async () => {
  const { phone, stop } = await startStoppedDraft();
  phone.services.stopWork.setStopComment(stop.id, 'Low');
  await phone.clock.advanceTime(2000);
  assert.equal(phone.listStops()[0].revision, 2);
});

test('a comment typed after resuming reaches the stop, even if the answer is then corrected', async () => {
  const { phone, stop, setComment, setValue } = await startStoppedDraft();
  await phone.resumeWork(stop);
  setComment('stopReading', 'Ventilated');
  setValue('stopReading', '20.9');
  assert.equal(phone.listStops()[0].comment, 'Ventilated');
});
