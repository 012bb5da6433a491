import assert from 'node:assert/strict';
import { test } from 'node:test';
import { setUserSites } from '@midrail/server/src/services/users.js';
import { publishOutline } from '../../../../dev/sample/publishOutline.js';
import { buildCheck } from '../../../../dev/sample/recordBuilder.js';
import { TEST_OUTLINE } from '../../../../dev/testing/testJsa.js';
import { dropReplyAfterCommit, replyWithJson } from './faults.js';
import { submitAndUpload } from './phoneActions.js';
import { ROUTES, setUpSyncFixture } from './syncFixture.js';

const { context, org, network, createPhone } = await setUpSyncFixture();

const TWO_PAGE_CHECK_COUNT = 201;

const listChecks = (phone) => phone.services.records.listChecks({ limit: 1000 });

async function storeChecks(checkCount) {
  for (let index = 0; index < checkCount; index += 1) {
    await org.api.worker.post('/checks').send(buildCheck(org.jsa)).expect(201);
  }
}

test('a new phone downloads every page of earlier checks', async () => {
  await storeChecks(TWO_PAGE_CHECK_COUNT);
  const phone = await createPhone();
  await phone.syncNow();
  assert.equal((await listChecks(phone)).length, TWO_PAGE_CHECK_COUNT);
});

test('a check made on another phone appears at the next sync', async () => {
  const phone = await createPhone();
  await phone.syncNow();
  const checkId = await submitAndUpload(await createPhone(), org.jsa);
  await phone.syncNow();
  const [check] = await listChecks(phone);
  assert.deepEqual([check.id, check.state], [checkId, 'synced']);
});

test("another phone's check opens offline once it has been opened online", async () => {
  const checkId = await submitAndUpload(await createPhone(), org.jsa, { comment: 'Crew of four' });
  const phone = await createPhone();
  await phone.syncNow();
  await phone.services.records.getRecord(checkId);
  await phone.setOnline(false);
  assert.equal((await phone.services.records.getRecord(checkId)).answers[0].comment, 'Crew of four');
});

test('a download that a login page interrupted is finished by the next sync', async () => {
  await storeChecks(2);
  const phone = await createPhone();
  network.injectFault(ROUTES.history, replyWithJson({ captive: true }));
  await phone.syncNow();
  network.clearFaults();
  await phone.syncNow();
  assert.equal((await listChecks(phone)).length, 2);
});

test('a dropped reply does not download the whole history again', async () => {
  await storeChecks(TWO_PAGE_CHECK_COUNT);
  const phone = await createPhone();
  await phone.syncNow();
  network.injectFault(ROUTES.check, dropReplyAfterCommit);
  await submitAndUpload(phone, org.jsa);
  network.requestedRoutes.length = 0;
  await phone.syncNow();
  assert.equal(network.countRequests(ROUTES.history), 1);
});

test("a download that a sign-in overtook does not hide the new site's checks", async () => {
  const { admin, users, site, otherSite } = org;
  const setSites = (...sites) =>
    setUserSites(
      context,
      admin,
      users.worker.id,
      sites.map(({ id }) => id),
    );
  const otherJsa = await publishOutline(context, admin, { siteId: otherSite.id, outline: TEST_OUTLINE });
  await storeChecks(1);
  await setSites(otherSite);
  const { body: otherCheck } = await org.api.worker.post('/checks').send(buildCheck(otherJsa));
  await setSites(site);
  const phone = await createPhone();
  const pages = network.holdRequests(ROUTES.history);
  phone.syncNow();
  await pages.waitForRequests();
  await setSites(otherSite);
  await phone.signIn(users.worker);
  pages.releaseRequests(replyWithJson({ checks: [], nextCursor: null }));
  await phone.syncNow();
  assert.deepEqual(
    (await listChecks(phone)).map(({ id }) => id),
    [otherCheck.id],
  );
});
