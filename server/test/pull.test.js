import assert from 'node:assert/strict';
import { hash } from 'node:crypto';
import { test } from 'node:test';
import { DAY_MS, digestAssetCode, listControls } from '@midrail/rules';
import { publishOutline } from '../../dev/sample/publishOutline.js';
import { buildCheck, buildStop } from '../../dev/sample/recordBuilder.js';
import { setUpServerFixture } from '../../dev/testing/serverFixture.js';
import { QUESTION_INDEXES, TEST_OUTLINE } from '../../dev/testing/testJsa.js';
import { createTestOrganisation, publishNextVersion } from '../../dev/testing/testOrganisation.js';
import { changeCatalogue } from '../src/services/catalogueChange.js';
import { createJsa, retireJsa, setControlOwner } from '../src/services/jsas.js';
import { setUserSites } from '../src/services/users.js';
import {
  buildResumption,
  createStop,
  CRITICAL_FAILURE,
  getJson,
  listIds,
  patchStop,
  RESOLUTION,
} from './support/records.js';

const { context, org } = await setUpServerFixture();
const pullSince = (since) => getJson(org.api.worker, '/sync/pull', { since });
const publishJsaAt = (site) => publishOutline(context, org.admin, { siteId: site.id, outline: TEST_OUTLINE });

/** Returns the incremental pull that follows `applyChange`. */
async function pullAfter(applyChange) {
  const { updatedAt } = await pullSince();
  await applyChange();
  return pullSince(updatedAt);
}

/** Archives the asset, and returns the result of `beforeCommit`, which runs while the transaction is open. */
function archiveAsset(beforeCommit) {
  return changeCatalogue(context, org.admin, async (client, stamp) => {
    await client.query('UPDATE assets SET archived = true, updated_at = $2 WHERE id = $1', [
      org.asset.id,
      stamp,
    ]);
    return beforeCommit?.();
  });
}

test("a first pull holds only the published catalogue of the user's sites", async () => {
  await publishJsaAt(org.otherSite);
  await createJsa(context, org.admin, { siteId: org.site.id, draft: org.jsa });
  await retireJsa(context, org.admin, (await publishJsaAt(org.site)).id);
  const { sites, assets, jsas } = await pullSince();
  assert.deepEqual([sites, assets, jsas].map(listIds), [[org.site.id], [org.asset.id], [org.jsa.id]]);
});

test('a pull with no change sends no catalogue', async () => {
  const { isFull, jsas, assets, otherSiteDigests } = await pullAfter(() => {});
  assert.deepEqual([isFull, jsas, assets, otherSiteDigests], [false, [], [], null]);
});

test('one edited JSA sends only that JSA', async () => {
  await publishJsaAt(org.site);
  const { jsas, assets } = await pullAfter(() =>
    publishNextVersion(context, org.admin, org.jsa, { title: 'Edited' }),
  );
  assert.deepEqual(
    jsas.map(({ id, title, version }) => [id, title, version]),
    [[org.jsa.id, 'Edited', 2]],
  );
  assert.deepEqual(assets, []);
});

test('a new control owner is sent without a new version', async () => {
  const { controlId } = org.jsa.questions[QUESTION_INDEXES.ordinaryControl];
  const ownerUserId = org.users.owner.id;
  const { jsas } = await pullAfter(() =>
    setControlOwner(context, org.admin, org.jsa.id, { controlId, ownerUserId }),
  );
  const { control } = listControls(jsas[0]).find((entry) => entry.control.id === controlId);
  assert.deepEqual([jsas[0].version, control.ownerUserId], [1, ownerUserId]);
});

test('a retirement is sent', async () => {
  const { jsas, retiredJsaIds } = await pullAfter(() => retireJsa(context, org.admin, org.jsa.id));
  assert.deepEqual([jsas, retiredJsaIds], [[], [org.jsa.id]]);
});

test('a removed asset is sent', async () => {
  const { assets, removedAssetIds } = await pullAfter(archiveAsset);
  assert.deepEqual([assets, removedAssetIds], [[], [org.asset.id]]);
});

test('a newly granted site brings its old JSAs', async () => {
  const oldJsa = await publishJsaAt(org.otherSite);
  const { isFull, jsas } = await pullAfter(() =>
    setUserSites(context, org.admin, org.users.worker.id, [org.site.id, org.otherSite.id]),
  );
  assert.equal(isFull, true);
  assert.deepEqual(listIds(jsas).sort(), [org.jsa.id, oldJsa.id].sort());
});

test('leaving a site gives a full pull without it', async () => {
  const { isFull, sites, jsas, assets } = await pullAfter(() =>
    setUserSites(context, org.admin, org.users.worker.id, []),
  );
  assert.deepEqual([isFull, sites, jsas, assets], [true, [], [], []]);
});

test('a change that commits late is still pulled', async () => {
  const pullBeforeCommit = await archiveAsset(pullSince);
  assert.deepEqual(listIds(pullBeforeCommit.assets), [org.asset.id]);
  assert.deepEqual((await pullSince(pullBeforeCommit.updatedAt)).removedAssetIds, [org.asset.id]);
});

test("a change made after the server's clock went back is still pulled", async () => {
  context.clock.advanceTime(-DAY_MS);
  assert.deepEqual((await pullAfter(archiveAsset)).removedAssetIds, [org.asset.id]);
});

test('uploads do not wait for an open catalogue change', { timeout: 60_000 }, async () => {
  const assetId = org.asset.id;
  await archiveAsset(async () => {
    await org.api.worker.post('/stop-events').send(buildStop(org.jsa, { assetId })).expect(201);
    await org.api.worker
      .post('/checks')
      .send(buildCheck(org.jsa, { assetId, ...CRITICAL_FAILURE }))
      .expect(201);
  });
});

test("a stamp ahead of the server's gives a full pull", async () => {
  assert.equal((await pullSince('2999-01-01T00:00:00.000Z')).isFull, true);
});

test("another site's codes come only as digests", async () => {
  const pull = await getJson(org.api.otherSupervisor, '/sync/pull');
  const digestCode = (code) => digestAssetCode((text) => hash('sha256', text), org.admin.orgId, code);
  const expectedDigests = await Promise.all([org.asset.pin, org.asset.qrValue].map(digestCode));
  assert.deepEqual([pull.assets, pull.otherSiteDigests], [[], expectedDigests.sort()]);
});

test("another organisation's codes are not sent", async () => {
  await createTestOrganisation({ context });
  assert.deepEqual((await pullSince()).otherSiteDigests, []);
});

test("the user's stops come whole in an incremental pull", async () => {
  const stop = await createStop(org.api.worker, org.jsa);
  const { stopEvents, stopNotices } = await pullAfter(() => {});
  assert.deepEqual([stopEvents, stopNotices], [[stop], []]);
});

test("someone else's stop comes as a notice without a name or evidence", async () => {
  const overrides = {
    questionIndex: QUESTION_INDEXES.stopControl,
    comment: 'Lock cut',
    ...buildResumption('Sam Reed'),
  };
  const { userId } = await createStop(org.api.coworker, org.jsa, overrides);
  const pull = await pullSince();
  assert.deepEqual(
    pull.stopNotices.map(({ cause, status }) => [cause, status]),
    [['Valves locked', 'resumed']],
  );
  assert.doesNotMatch(JSON.stringify(pull), new RegExp(`coworker|Lock cut|Sam Reed|${userId}`));
});

test('a notice ends when its stop is resolved', async () => {
  await patchStop(org.api.supervisor, await createStop(org.api.coworker, org.jsa), RESOLUTION);
  assert.deepEqual((await pullSince()).stopNotices, []);
});

test('a notice does not reach another site', async () => {
  await createStop(org.api.worker, org.jsa);
  assert.deepEqual((await getJson(org.api.otherSupervisor, '/sync/pull')).stopNotices, []);
});
