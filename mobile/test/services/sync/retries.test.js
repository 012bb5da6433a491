import assert from 'node:assert/strict';
import { test } from 'node:test';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '@midrail/rules';
import { dropReplyAfterCommit, dropRequest, replyWithError, replyWithHtml, replyWithJson } from './faults.js';
import {
  listItemStates,
  listUnsentItems,
  processQueue,
  raiseAndUpload,
  submitAndUpload,
} from './phoneActions.js';
import { ROUTES, setUpSyncFixture } from './syncFixture.js';

const { org, network, createPhone, createOfflinePhone, listServerIds } = await setUpSyncFixture();

/** Returns a phone whose check has met `fault` once. */
async function submitWithFault(fault) {
  const phone = await createPhone();
  network.injectFault(ROUTES.check, fault);
  await submitAndUpload(phone, org.jsa);
  return phone;
}

/** Returns a phone in the background whose stop has failed five times. The server has since recovered. */
async function createPhoneWithFailedStop() {
  const phone = await createPhone();
  phone.app.startSyncTriggers();
  await phone.syncNow();
  await phone.setForeground(false);
  network.injectFault(ROUTES.stop, replyWithError(503));
  await raiseAndUpload(phone, org.jsa);
  await phone.clock.advanceTime(73 * MINUTE_MS);
  assert.deepEqual(phone.listItems(), [{ kind: 'stopEvent', state: 'failed', attempts: 5 }]);
  network.clearFaults();
  return phone;
}

test('the waits between attempts are 30 s, 2 min, 10 min and an hour', async () => {
  const phone = await createPhone();
  const attemptTimes = [];
  network.injectFault(ROUTES.check, (request, response) => {
    attemptTimes.push(phone.clock.now());
    dropRequest(request, response);
  });
  await submitAndUpload(phone, org.jsa);
  await phone.clock.advanceTime(DAY_MS);
  const waitsMs = attemptTimes.slice(1).map((timeMs, index) => timeMs - attemptTimes[index]);
  assert.deepEqual(waitsMs, [30_000, 2 * MINUTE_MS, 10 * MINUTE_MS, HOUR_MS]);
});

test('a check that has failed five times waits for Retry', async () => {
  const phone = await submitWithFault(replyWithError(500));
  await phone.clock.advanceTime(DAY_MS);
  network.clearFaults();
  await phone.syncNow({ shouldRetryStops: true });
  assert.deepEqual(await phone.services.queueStatus.countUnsentItems(), { unsentCount: 1, failedCount: 1 });
  await phone.services.queueStatus.retryItems();
  assert.deepEqual(listItemStates(phone), ['done']);
});

test('Retry gives a failed item five new attempts', async () => {
  const phone = await submitWithFault(replyWithError(500));
  await phone.clock.advanceTime(DAY_MS);
  await phone.services.queueStatus.retryItems();
  await phone.clock.advanceTime(DAY_MS);
  assert.equal(network.countRequests(ROUTES.check), 10);
});

for (const [description, fault, expectedReason] of [
  ['a dropped request', dropRequest, /could not be reached/],
  ["a proxy's 502", replyWithHtml(502), /having trouble/],
  ['a 200 login page', replyWithHtml(200), /Wi-Fi may need you to sign in/],
  ['a 511 login page', replyWithHtml(511), /Wi-Fi may need you to sign in/],
  ['JSON that does not echo the id', replyWithJson({ id: 'guest' }), /not from Midrail/],
  [
    'a refusal',
    replyWithError(422, { message: 'Question 2 needs a comment.' }),
    /^Question 2 needs a comment\.$/,
  ],
]) {
  test(`${description} uses an attempt and shows its reason`, async () => {
    const [item] = await listUnsentItems(await submitWithFault(fault));
    assert.deepEqual([item.state, item.attempts], ['queued', 1]);
    assert.match(item.lastError, expectedReason);
  });
}

test('a check whose reply was dropped is sent again and stored once', async () => {
  const phone = await submitWithFault(dropReplyAfterCommit);
  assert.deepEqual(listItemStates(phone), ['queued']);
  network.clearFaults();
  await phone.clock.advanceTime(30_000);
  const [check] = await phone.services.records.listChecks({ limit: 10 });
  assert.equal(check.state, 'synced');
  assert.deepEqual(await listServerIds('checks'), [check.id]);
});

for (const [retryAfter, expectedWaitMs] of [
  ['90', 90_000],
  ['86400', HOUR_MS],
  ['-5', 30_000],
  ['soon', 30_000],
]) {
  test(`a 429 with Retry-After ${retryAfter} uses no attempt and waits ${expectedWaitMs} ms`, async () => {
    const phone = await submitWithFault(replyWithError(429, { headers: { 'Retry-After': retryAfter } }));
    const [item] = await listUnsentItems(phone);
    assert.deepEqual([item.attempts, item.nextAttemptAt - phone.clock.now()], [0, expectedWaitMs]);
  });
}

test('a day in airplane mode uses no attempt', async () => {
  const phone = await createOfflinePhone();
  phone.app.startSyncTriggers();
  await phone.submitCheck(org.jsa, { photoCount: 1 });
  await phone.raiseStop(org.jsa);
  await phone.clock.advanceTime(DAY_MS);
  assert.deepEqual(
    phone.listItems().map((item) => item.attempts),
    [0, 0, 0],
  );
});

test('losing the signal mid-request uses no attempt, though no network event has arrived', async () => {
  const phone = await createPhone();
  network.injectFault(ROUTES.check, (request, response) => {
    phone.hardware.isOnline = false;
    dropRequest(request, response);
  });
  await submitAndUpload(phone, org.jsa);
  assert.deepEqual(phone.listItems(), [{ kind: 'check', state: 'queued', attempts: 0 }]);
});

test('after two hours of 503, the stop arrives at the next poll with no tap', async () => {
  const phone = await createPhone();
  network.injectFault(ROUTES.any, replyWithError(503));
  phone.app.startSyncTriggers();
  const stop = await raiseAndUpload(phone, org.jsa);
  await phone.clock.advanceTime(2 * HOUR_MS);
  assert.deepEqual(listItemStates(phone), ['failed']);
  network.clearFaults();
  await phone.clock.advanceTime(30_000);
  assert.deepEqual(await listServerIds('stop_events'), [stop.id]);
});

for (const [trigger, runTrigger] of Object.entries({
  hourly: (phone) => phone.clock.advanceTime(HOUR_MS),
  'on foreground': (phone) => phone.setForeground(true),
  'on reconnect': (phone) => phone.setOnline(false).then(() => phone.setOnline(true)),
  'on a background launch': (phone) => phone.relaunchApp({ isBackground: true }).then(() => phone.syncNow()),
})) {
  test(`a failed stop tries again ${trigger}`, async () => {
    const phone = await createPhoneWithFailedStop();
    await runTrigger(phone);
    assert.deepEqual(listItemStates(phone), ['done']);
  });
}

test('setting the clock back to 1970 does not lengthen a wait', async () => {
  const phone = await submitWithFault(replyWithError(503));
  network.clearFaults();
  phone.clock.setWallTime(0);
  await phone.clock.advanceTime(30_000);
  assert.deepEqual(listItemStates(phone), ['done']);
});

test('an upload whose outcome a full disk refused is completed later', async () => {
  const phone = await createPhone();
  const checks = network.holdRequests(ROUTES.check);
  await phone.submitCheck(org.jsa);
  await checks.waitForRequests();
  phone.hardware.isDiskFull = true;
  checks.releaseRequests();
  await processQueue(phone);
  phone.hardware.isDiskFull = false;
  await phone.clock.advanceTime(30_000);
  assert.deepEqual(phone.listItems(), [{ kind: 'check', state: 'done', attempts: 0 }]);
});
