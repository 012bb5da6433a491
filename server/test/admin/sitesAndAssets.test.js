import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createTestOrganisation } from '../../../dev/testing/testOrganisation.js';
import { assertFieldError, setUpAdminFixture } from './adminFixture.js';

const { server, org, pullAsWorker } = await setUpAdminFixture();

const postSite = (site) =>
  org.adminApi.post('/admin/sites').send({ name: 'Depot', timeZone: 'UTC', ...site });
const postAsset = (asset) =>
  org.adminApi.post('/admin/assets').send({ name: 'Pump', type: 'machinery', siteId: org.site.id, ...asset });
const patchAsset = (changes) => org.adminApi.patch(`/admin/assets/${org.asset.id}`).send(changes);

test('a site needs a real time zone', () =>
  assertFieldError(postSite({ timeZone: 'Mars/Base' }), 'timeZone'));

test('two sites cannot share a name', () => assertFieldError(postSite({ name: 'site a' }), 'name'));

test('an asset without codes is given its own', async () => {
  const { body: first } = await postAsset({ pin: '', qrValue: '' }).expect(201);
  const { body: second } = await postAsset().expect(201);
  assert.match(first.pin, /^\d{6}$/);
  assert.notEqual(first.pin, second.pin);
  assert.notEqual(first.qrValue, second.qrValue);
});

test("a site's existing codes are kept, leading zeros included", async () => {
  const { body } = await postAsset({ pin: '000 417', qrValue: ' PLANT/17 ' }).expect(201);
  assert.deepEqual([body.pin, body.qrValue], ['000417', 'PLANT/17']);
});

test('a code that another asset has is refused at its field', async () => {
  await assertFieldError(postAsset({ pin: org.asset.pin }), 'pin');
  await assertFieldError(postAsset({ qrValue: org.asset.qrValue }), 'qrValue');
});

test("an asset cannot use another organisation's site or JSA", async () => {
  const { site, jsa } = await createTestOrganisation(server);
  await assertFieldError(postAsset({ siteId: site.id }), 'siteId');
  await assertFieldError(patchAsset({ siteId: site.id }), 'siteId');
  await assertFieldError(postAsset({ jsaIds: [jsa.id] }), 'jsaIds');
});

test('phones pull the JSA that a new asset is linked to', async () => {
  const { updatedAt } = await pullAsWorker();
  const { body: asset } = await postAsset({ jsaIds: [org.jsa.id] }).expect(201);
  assert.ok((await pullAsWorker(updatedAt)).jsas[0].assetIds.includes(asset.id));
});

test('phones remove an archived asset', async () => {
  const { updatedAt } = await pullAsWorker();
  await patchAsset({ archived: true }).expect(200);
  assert.deepEqual((await pullAsWorker(updatedAt)).removedAssetIds, [org.asset.id]);
});

test("an asset that moves site is unlinked from the old site's JSAs", async () => {
  const { updatedAt } = await pullAsWorker();
  await patchAsset({ siteId: org.otherSite.id }).expect(200);
  assert.deepEqual((await pullAsWorker(updatedAt)).jsas[0].assetIds, []);
});
