import assert from 'node:assert/strict';
import { test } from 'node:test';
import { DAY_MS } from '@midrail/rules';
import { dropRequest, replyWithError, replyWithHtml, replyWithJson } from './faults.js';
import { getSignedInUserId, listItemStates, signOutAndSync, submitAndUpload } from './phoneActions.js';
import { ROUTES, setUpSyncFixture } from './syncFixture.js';

const { server, org, network, createPhone, createOfflinePhone, listServerIds } = await setUpSyncFixture();

const assertSignedIn = (phone) => assert.equal(getSignedInUserId(phone), org.users.worker.id);

function assertExpired(phone) {
  const { userId, expiredEmail } = phone.app.session.store.getState();
  assert.deepEqual([userId, expiredEmail, phone.hardware.tokens.size], [null, org.users.worker.email, 0]);
}

async function relaunchAfterDays(phone, dayCount) {
  await phone.clock.advanceTime(dayCount * DAY_MS);
  await phone.relaunchApp();
}

async function submitWithRevokedToken() {
  const phone = await createPhone();
  await server.queryRows('DELETE FROM sessions WHERE user_id = $1', [org.users.worker.id]);
  await submitAndUpload(phone, org.jsa);
  return phone;
}

test('a wrong password shows "Email or password incorrect."', async () => {
  const phone = await createPhone();
  await signOutAndSync(phone);
  await assert.rejects(
    phone.app.session.signIn({ email: org.users.worker.email, password: 'wrong password' }),
    {
      message: 'Email or password incorrect.',
    },
  );
});

for (const [description, fault, message] of [
  ['no reply', dropRequest, /could not be reached/],
  ["a proxy's 503", replyWithHtml(503), /having trouble/],
  ['a 200 login page', replyWithHtml(200), /not from Midrail/],
  ['a 401 login page', replyWithHtml(401), /not from Midrail/],
  ["a login page's JSON", replyWithJson({ captive: true }), /not from Midrail/],
]) {
  test(`a sign-in that gets ${description} does not blame the password`, async () => {
    network.injectFault(ROUTES.login, fault);
    await assert.rejects(createPhone(), { message });
  });
}

test('a cold start with no network restores the session and the cache', async () => {
  const phone = await createOfflinePhone();
  await relaunchAfterDays(phone, 29);
  assertSignedIn(phone);
  assert.equal((await phone.services.catalogue.getJsaListing(org.jsa.id)).title, org.jsa.title);
});

test('a cold start after 30 days offline needs a sign-in', async () => {
  const phone = await createOfflinePhone();
  await relaunchAfterDays(phone, 31);
  assertExpired(phone);
});

test('an app left open expires after 30 days offline', async () => {
  const phone = await createOfflinePhone();
  await phone.clock.advanceTime(31 * DAY_MS);
  await phone.syncNow();
  assertExpired(phone);
});

test('the queue outlives an expired session and uploads after sign-in', async () => {
  const phone = await createOfflinePhone();
  const checkId = await phone.submitCheck(org.jsa, { photoCount: 1 });
  await relaunchAfterDays(phone, 31);
  await phone.setOnline(true);
  await phone.signIn(org.users.worker);
  await phone.syncNow();
  assert.deepEqual(await listServerIds('checks'), [checkId]);
});

test('the 30 days count from the last authenticated reply', async () => {
  const phone = await createPhone();
  await phone.clock.advanceTime(20 * DAY_MS);
  await phone.syncNow();
  await phone.setOnline(false);
  await relaunchAfterDays(phone, 20);
  assertSignedIn(phone);
});

test("a login page's JSON does not extend the session", async () => {
  const phone = await createPhone();
  network.injectFault(ROUTES.any, replyWithJson({ captive: true }));
  await phone.clock.advanceTime(31 * DAY_MS);
  await phone.syncNow();
  assertExpired(phone);
});

test('a clock set to next year does not end a session that the server accepts', async () => {
  const phone = await createPhone();
  await relaunchAfterDays(phone, 365);
  await phone.syncNow();
  assertSignedIn(phone);
});

test('correcting a clock from 1970 while offline does not end the session', async () => {
  const phone = await createPhone();
  phone.clock.setWallTime(0);
  await phone.syncNow();
  await phone.setOnline(false);
  phone.clock.setWallTime(Date.now());
  await phone.relaunchApp();
  assertSignedIn(phone);
  await relaunchAfterDays(phone, 31);
  assertExpired(phone);
});

test('a 401 ends the session', async () => {
  assertExpired(await submitWithRevokedToken());
});

test('a 401 pauses the queue and uses no attempt', async () => {
  const phone = await submitWithRevokedToken();
  await phone.clock.advanceTime(DAY_MS);
  await phone.syncNow();
  assert.deepEqual(phone.listItems(), [{ kind: 'check', state: 'queued', attempts: 0 }]);
  assert.equal(network.countRequests(ROUTES.check), 1);
});

test("a Wi-Fi login page's 401 signs no one out", async () => {
  const phone = await createPhone();
  network.injectFault(ROUTES.any, replyWithHtml(401));
  await phone.syncNow();
  assertSignedIn(phone);
});

test('a late 401 for a replaced token does not end the new session', async () => {
  const phone = await createPhone();
  const pulls = network.holdRequests(ROUTES.pull);
  const sync = phone.syncNow();
  await pulls.waitForRequests();
  await phone.signIn(org.users.worker);
  pulls.releaseRequests(replyWithError(401));
  await sync;
  assertSignedIn(phone);
});

test('a keychain read that throws in the background signs no one out', async () => {
  const phone = await createOfflinePhone();
  await phone.raiseStop(org.jsa);
  Object.assign(phone.hardware, { isOnline: true, isKeychainLocked: true });
  await phone.relaunchApp({ isBackground: true });
  await phone.app.syncAllUsers();
  assertSignedIn(phone);
  assert.deepEqual(phone.listItems(), [{ kind: 'stopEvent', state: 'queued', attempts: 0 }]);
  phone.hardware.isKeychainLocked = false;
  await phone.clock.advanceTime(30_000);
  assert.deepEqual(listItemStates(phone), ['done']);
});

test('a token that outlives a reinstall signs no one in', async () => {
  const phone = await createPhone();
  phone.queryRows('DELETE FROM accounts');
  await phone.relaunchApp();
  assert.equal(getSignedInUserId(phone), null);
});

test('a full disk does not fail a request that succeeded', async () => {
  const phone = await createPhone(org.users.supervisor);
  phone.hardware.isDiskFull = true;
  assert.deepEqual((await phone.services.teamReview.getTeamReview()).checks, []);
});
