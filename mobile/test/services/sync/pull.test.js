import assert from 'node:assert/strict';
import { test } from 'node:test';
import { DAY_MS, HOUR_MS } from '@midrail/rules';
import { createAsset } from '@midrail/server/src/services/assets.js';
import { retireJsa, setControlOwner, setJsaAssets } from '@midrail/server/src/services/jsas.js';
import { setUserSites } from '@midrail/server/src/services/users.js';
import { publishOutline } from '../../../../dev/sample/publishOutline.js';
import { QUESTION_INDEXES, TEST_OUTLINE } from '../../../../dev/testing/testJsa.js';
import { publishNextVersion } from '../../../../dev/testing/testOrganisation.js';
import { dropRequest, replyWithHtml, replyWithJson } from './faults.js';
import { killBeforeStep, reconnectAndSync, submitAndUpload } from './phoneActions.js';
import { readCache } from './readCache.js';
import { ROUTES, setUpSyncFixture } from './syncFixture.js';

const { context, org, network, createPhone, createOfflinePhone, listServerIds, listServerRows } =
  await setUpSyncFixture();

const readWorkerCache = (phone) => readCache(phone, org.users.worker.id);
const setWorkerSites = (...sites) =>
  setUserSites(
    context,
    org.admin,
    org.users.worker.id,
    sites.map((site) => site.id),
  );
const publishNewTitle = () =>
  publishNextVersion(context, org.admin, org.jsa, { title: 'Vessel entry, revised' });
const getListing = (phone, jsa = org.jsa) => phone.services.catalogue.getJsaListing(jsa.id);

const CATALOGUE_CHANGES = {
  'a new version': publishNewTitle,
  'a retirement': () => retireJsa(context, org.admin, org.jsa.id),
  'a move to another site': () => setWorkerSites(org.otherSite),
  'an unlinked asset': () => setJsaAssets(context, org.admin, org.jsa.id, []),
  'a new control owner': () =>
    setControlOwner(context, org.admin, org.jsa.id, {
      controlId: org.jsa.questions[QUESTION_INDEXES.stopControl].controlId,
      ownerUserId: org.users.supervisor.id,
    }),
  "another site's new asset": () =>
    createAsset(context, org.admin, {
      siteId: org.otherSite.id,
      name: 'Pump',
      type: 'equipment',
      pin: '111111',
      qrValue: 'QR-P',
    }),
};

for (const [description, changeCatalogue] of Object.entries(CATALOGUE_CHANGES)) {
  test(`after ${description}, the cache equals a fresh pull`, async () => {
    const phone = await createPhone();
    await changeCatalogue();
    await phone.syncNow();
    assert.deepEqual(readWorkerCache(phone), readWorkerCache(await createPhone()));
  });
}

for (const description of ['a new version', 'a retirement', 'a move to another site']) {
  test(`after ${description} mid-check, the check uploads on its own version`, async () => {
    const phone = await createPhone();
    const checkId = await phone.services.drafts.startDraft({ jsaId: org.jsa.id });
    await CATALOGUE_CHANGES[description]();
    await phone.syncNow();
    await phone.relaunchApp();
    await phone.services.checkStore.loadDraft(checkId);
    phone.answerRemaining(checkId);
    await phone.services.submission.submitDraft(checkId);
    await phone.syncNow();
    const [check] = await listServerRows('checks');
    assert.deepEqual([check.id, check.jsaVersion], [checkId, 1]);
  });
}

test('a sync with no change is one request', async () => {
  const phone = await createPhone();
  await submitAndUpload(phone, org.jsa);
  network.requestedRoutes.length = 0;
  await phone.syncNow();
  assert.deepEqual(network.requestedRoutes, [ROUTES.pull]);
});

test('a retired JSA is hidden', async () => {
  const phone = await createPhone();
  await retireJsa(context, org.admin, org.jsa.id);
  await phone.syncNow();
  assert.equal(await getListing(phone), null);
});

test('a newly granted site brings its old JSAs', async () => {
  const oldJsa = await publishOutline(context, org.admin, {
    siteId: org.otherSite.id,
    outline: TEST_OUTLINE,
  });
  const phone = await createPhone();
  assert.equal(await getListing(phone, oldJsa), null);
  await setWorkerSites(org.site, org.otherSite);
  await phone.syncNow();
  assert.equal((await getListing(phone, oldJsa)).siteId, org.otherSite.id);
});

test('replacing the cache leaves the queue alone', async () => {
  const phone = await createOfflinePhone();
  const checkId = await phone.submitCheck(org.jsa, { photoCount: 1 });
  await setWorkerSites(org.otherSite);
  await phone.setOnline(true);
  await phone.services.sync.pullNow();
  await reconnectAndSync(phone);
  assert.deepEqual(await listServerIds('checks'), [checkId]);
});

test("a submitted check keeps its own version's wording offline", async () => {
  const phone = await createPhone();
  const checkId = await submitAndUpload(phone, org.jsa);
  await publishNewTitle();
  await phone.syncNow();
  await phone.setOnline(false);
  assert.equal((await phone.services.records.getRecord(checkId)).jsa.title, 'Vessel entry');
});

test('a version that no record uses is dropped', async () => {
  const phone = await createPhone();
  await publishNewTitle();
  await phone.syncNow();
  assert.deepEqual(phone.queryRows('SELECT version FROM jsa_versions'), [{ version: 2 }]);
});

test('a phone set to next year still pulls later changes', async () => {
  const phone = await createPhone();
  phone.clock.setWallTime(Date.now() + 365 * DAY_MS);
  await phone.syncNow();
  await publishNewTitle();
  await phone.syncNow();
  assert.equal((await getListing(phone)).version, 2);
});

test('a kill while a pull is being applied leaves the cache as it was', async () => {
  const phone = await createPhone();
  const expectedCache = readWorkerCache(phone);
  await publishNewTitle();
  phone.syncNow();
  await killBeforeStep(phone, 'INTO jsa_versions');
  await phone.relaunchApp();
  assert.deepEqual(readWorkerCache(phone), expectedCache);
});

for (const [description, fault] of [
  ['no reply', dropRequest],
  ['a 200 login page', replyWithHtml(200)],
  ["a login page's JSON", replyWithJson({ captive: true })],
]) {
  test(`a pull that gets ${description} is not a successful sync`, async () => {
    const phone = await createPhone();
    const signedInAt = phone.clock.now();
    await phone.clock.advanceTime(HOUR_MS);
    network.injectFault(ROUTES.pull, fault);
    await phone.syncNow();
    assert.equal(phone.services.sync.store.getState().isServerUnreachable, true);
    assert.equal((await phone.services.queueStatus.getQueue()).lastSyncedAt, signedInAt);
  });
}

test('a successful pull clears the error and records its time', async () => {
  const phone = await createPhone();
  network.injectFault(ROUTES.pull, dropRequest);
  await phone.syncNow();
  network.clearFaults();
  await phone.clock.advanceTime(HOUR_MS);
  await phone.syncNow();
  assert.deepEqual(phone.services.sync.store.getState(), { pullError: null, isServerUnreachable: false });
  assert.equal((await phone.services.queueStatus.getQueue()).lastSyncedAt, phone.clock.now());
});
