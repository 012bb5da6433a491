import assert from 'node:assert/strict';
import { test } from 'node:test';
import { LIMITS } from '@midrail/rules';
import { replyWithError, replyWithJson } from './faults.js';
import {
  addStopPhoto,
  listItemStates,
  processQueue,
  raiseAndUpload,
  reconnectAndSync,
  setStopComment,
} from './phoneActions.js';
import { ROUTES, setUpSyncFixture } from './syncFixture.js';

const { org, network, createPhone, listServerRows } = await setUpSyncFixture();

const getServerStop = async () => (await listServerRows('stop_records'))[0];

async function createPhoneWithStop() {
  const phone = await createPhone();
  return { phone, stop: await raiseAndUpload(phone, org.jsa) };
}

/** Returns two phones of one user that both hold revision 1 of a stop. */
async function createTwoPhonesWithStop() {
  const { phone: offlinePhone, stop } = await createPhoneWithStop();
  await offlinePhone.setOnline(false);
  return { offlinePhone, onlinePhone: await createPhone(), stop };
}

test('an edit made while the stop is in flight goes in the same pass', async () => {
  const phone = await createPhone();
  const stops = network.holdRequests(ROUTES.stop);
  const stop = await phone.raiseStop(org.jsa);
  const pass = processQueue(phone);
  await stops.waitForRequests();
  await setStopComment(phone, stop, 'Two of the crew missed it');
  stops.releaseRequests();
  await pass;
  assert.equal((await getServerStop()).comment, 'Two of the crew missed it');
});

test('a reply that echoes an earlier revision does not complete the item', async () => {
  const { phone, stop } = await createPhoneWithStop();
  network.injectFault(ROUTES.stop, replyWithJson(await getServerStop()));
  await phone.resumeWork(stop);
  await processQueue(phone);
  assert.deepEqual(listItemStates(phone), ['queued']);
});

test("a pull adds the supervisor's note and keeps the worker's unsent fields", async () => {
  const { phone, stop } = await createPhoneWithStop();
  network.injectFault(ROUTES.stop, replyWithError(503));
  await setStopComment(phone, stop, 'No briefing');
  await phone.resumeWork(stop);
  await org.api.supervisor
    .patch(`/stop-events/${stop.id}`)
    .send({ status: 'resolved', supervisorNote: 'Briefed' });
  await phone.syncNow();
  await phone.relaunchApp();
  const [{ comment, adviser, status, supervisorNote }] = phone.listStops();
  assert.deepEqual(
    [comment, adviser, status, supervisorNote],
    ['No briefing', 'Priya Nair', 'resolved', 'Briefed'],
  );
});

test('a stop shows as received only once the server has it', async () => {
  network.injectFault(ROUTES.stop, replyWithError(503));
  const { phone } = await createPhoneWithStop();
  assert.ok(!phone.listStops()[0].receivedAt);
  network.clearFaults();
  await phone.clock.advanceTime(30_000);
  assert.equal(phone.listStops()[0].receivedAt, (await getServerStop()).receivedAt.toISOString());
});

for (const [description, comment, expectedComment] of [
  ['a NUL and half an emoji', 'Gas\0 leak \ud83d', 'Gas leak \ufffd'],
  ['too many characters', 'x'.repeat(LIMITS.textLength + 1), 'x'.repeat(LIMITS.textLength)],
]) {
  test(`a stop's comment with ${description} arrives as one revision`, async () => {
    const { phone, stop } = await createPhoneWithStop();
    await setStopComment(phone, stop, comment);
    await phone.syncNow();
    const serverStop = await getServerStop();
    assert.deepEqual([serverStop.revision, serverStop.comment], [2, expectedComment]);
    assert.equal(phone.listStops()[0].comment, comment);
  });
}

test("a stop's comment typed while its draft is being deleted blocks no later save", async () => {
  const { phone, stop } = await createPhoneWithStop();
  phone.beforeStep = (step) => {
    if (step.includes('DELETE FROM drafts')) phone.services.stopWork.setStopComment(stop.id, 'No briefing');
  };
  await phone.services.drafts.deleteDraft(stop.checkId);
  assert.equal(await phone.services.checkStore.saveChanges(), true);
});

test('evidence added offline arrives after another phone has resumed the stop', async () => {
  const { offlinePhone, onlinePhone, stop } = await createTwoPhonesWithStop();
  await addStopPhoto(offlinePhone, stop);
  await onlinePhone.resumeWork(stop);
  await onlinePhone.syncNow();
  await reconnectAndSync(offlinePhone);
  const { photoIds, adviser } = await getServerStop();
  assert.deepEqual([photoIds.length, adviser], [1, 'Priya Nair']);
});

test('comments written on two phones are both kept', async () => {
  const { offlinePhone, onlinePhone, stop } = await createTwoPhonesWithStop();
  await setStopComment(offlinePhone, stop, 'Lock is missing');
  await setStopComment(onlinePhone, stop, 'Tag');
  await setStopComment(onlinePhone, stop, 'Tag is torn');
  await onlinePhone.syncNow();
  await reconnectAndSync(offlinePhone);
  await onlinePhone.syncNow();
  const copies = [await getServerStop(), offlinePhone.listStops()[0], onlinePhone.listStops()[0]];
  assert.deepEqual(new Set(copies.map((copy) => copy.comment)), new Set(['Tag is torn\nLock is missing']));
});

test('a stop with six photos from two phones can still be resumed', async () => {
  const { offlinePhone, onlinePhone, stop } = await createTwoPhonesWithStop();
  for (let index = 0; index < 3; index += 1) {
    await addStopPhoto(offlinePhone, stop);
    await addStopPhoto(onlinePhone, stop);
  }
  await onlinePhone.syncNow();
  await reconnectAndSync(offlinePhone);
  await offlinePhone.resumeWork(stop);
  await offlinePhone.syncNow();
  const { photoIds, adviser } = await getServerStop();
  assert.deepEqual([photoIds.length, adviser], [6, 'Priya Nair']);
});

test("a comment finished while another phone's revision is being pulled is kept", async () => {
  const { offlinePhone, onlinePhone, stop } = await createTwoPhonesWithStop();
  await setStopComment(onlinePhone, stop, 'Tag is torn');
  await onlinePhone.syncNow();
  network.injectFault(ROUTES.stop, replyWithError(503));
  offlinePhone.beforeStep = (step) => {
    if (!step.includes('AS is_unsent')) return;
    offlinePhone.beforeStep = null;
    setStopComment(offlinePhone, stop, 'Lock is missing');
  };
  await reconnectAndSync(offlinePhone);
  assert.equal(offlinePhone.listStops()[0].comment, 'Tag is torn\nLock is missing');
});

test('a comment that another phone overtakes twice is sent again later', async () => {
  const { offlinePhone, onlinePhone, stop } = await createTwoPhonesWithStop();
  await setStopComment(offlinePhone, stop, 'Lock is missing');
  const offlineToken = offlinePhone.hardware.tokens.get(stop.userId);
  const competingComments = ['Tag', 'Tag is torn'];
  network.injectFault(ROUTES.stop, async (request, _response, next) => {
    if (request.get('Authorization').endsWith(offlineToken) && competingComments.length > 0) {
      await setStopComment(onlinePhone, stop, competingComments.shift());
      await processQueue(onlinePhone);
    }
    next();
  });
  await offlinePhone.setOnline(true);
  await processQueue(offlinePhone);
  await offlinePhone.clock.advanceTime(30_000);
  assert.equal((await getServerStop()).comment, 'Tag is torn\nLock is missing');
});
