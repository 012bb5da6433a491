import assert from 'node:assert/strict';
import { test } from 'node:test';
import { DAY_MS } from '@midrail/rules';
import { publishOutline } from '../../dev/sample/publishOutline.js';
import { setUpServerFixture } from '../../dev/testing/serverFixture.js';
import { TEST_OUTLINE } from '../../dev/testing/testJsa.js';
import { createApiClient } from '../../dev/testing/testOrganisation.js';
import { setUserSites } from '../src/services/users.js';
import {
  createCheck,
  createStop,
  CRITICAL_FAILURE,
  getJson,
  listIds,
  patchStop,
  RESOLUTION,
} from './support/records.js';

const { server, context, org } = await setUpServerFixture();
const createWorkerCheck = (overrides) => createCheck(org.api.worker, org.jsa, overrides);
const createWorkerStop = () => createStop(org.api.worker, org.jsa);
const createResolvedStop = async () => patchStop(org.api.supervisor, await createWorkerStop(), RESOLUTION);

// A new session each time, because tests move the clock past the fixture's.
async function getTeamReview(query) {
  return getJson(await createApiClient(server, org.users.supervisor), '/team-review', query);
}

async function createChecksByResult() {
  const { checkId } = await createWorkerStop();
  return {
    pass: await createWorkerCheck(),
    fail: await createWorkerCheck(CRITICAL_FAILURE),
    stopped: await createWorkerCheck({ id: checkId, ...CRITICAL_FAILURE }),
  };
}

test('Team Review counts every recent check, whatever the page or result filter', async () => {
  await createChecksByResult();
  const { counts } = await getTeamReview({ limit: 1, result: 'pass' });
  assert.deepEqual(counts, { checks: 3, failed: 1, stopped: 1, unresolvedStops: 1 });
});

test('Team Review filters by result', async () => {
  for (const [result, check] of Object.entries(await createChecksByResult())) {
    assert.deepEqual(listIds((await getTeamReview({ result })).checks), [check.id]);
  }
});

test('Team Review filters by person', async () => {
  await createChecksByResult();
  const { id, userId } = await createCheck(org.api.coworker, org.jsa);
  const { checks, stopEvents } = await getTeamReview({ userId });
  assert.deepEqual([listIds(checks), stopEvents], [[id], []]);
});

test('Team Review filters by site', async () => {
  await setUserSites(context, org.admin, org.users.supervisor.id, [org.site.id, org.otherSite.id]);
  await createWorkerCheck();
  const jsa = await publishOutline(context, org.admin, { siteId: org.otherSite.id, outline: TEST_OUTLINE });
  const { id, siteId } = await createCheck(org.api.otherSupervisor, jsa);
  assert.deepEqual(listIds((await getTeamReview({ siteId })).checks), [id]);
});

test("Team Review shows nothing of another supervisor's site", async () => {
  await createChecksByResult();
  const { checks, stopEvents, people } = await getJson(org.api.otherSupervisor, '/team-review');
  assert.deepEqual([checks, stopEvents, listIds(people)], [[], [], [org.users.otherSupervisor.id]]);
});

test("a filter on another supervisor's site gets 403", async () => {
  await org.api.otherSupervisor.get('/team-review').query({ siteId: org.site.id }).expect(403);
});

test("the 30 days count from receivedAt, not from the phone's time", async () => {
  const { id } = await createWorkerCheck({ submittedAt: '1970-01-02T00:00:00.000Z' });
  context.clock.advanceTime(29 * DAY_MS);
  assert.deepEqual(listIds((await getTeamReview()).checks), [id]);
});

test('only unresolved stops remain after 30 days', async () => {
  await createWorkerCheck();
  await createResolvedStop();
  const { id } = await createWorkerStop();
  context.clock.advanceTime(31 * DAY_MS);
  const { checks, stopEvents } = await getTeamReview();
  assert.deepEqual([checks, listIds(stopEvents)], [[], [id]]);
});

test('unresolved stops come first, and resolved stops are paged newest first', async () => {
  const unresolvedStop = await createWorkerStop();
  const olderStop = await createResolvedStop();
  const newerStop = await createResolvedStop();
  const firstPage = await getTeamReview({ limit: 1 });
  const secondPage = await getTeamReview({ limit: 1, stopCursor: firstPage.nextStopCursor });
  assert.deepEqual(listIds(firstPage.stopEvents), [unresolvedStop.id, newerStop.id]);
  assert.deepEqual([listIds(secondPage.stopEvents), secondPage.nextStopCursor], [[olderStop.id], null]);
});

for (const [path, userKey] of [
  ['/checks', 'worker'],
  ['/team-review', 'supervisor'],
]) {
  test(`${path} pages through checks of the same millisecond without a gap or a repeat`, async (t) => {
    const now = context.clock.now();
    t.mock.method(context.clock, 'now', () => now);
    const checks = await Promise.all(Array.from({ length: 4 }, () => createWorkerCheck()));
    const firstPage = await getJson(org.api[userKey], path, { limit: 2 });
    const secondPage = await getJson(org.api[userKey], path, { limit: 2, cursor: firstPage.nextCursor });
    assert.deepEqual(listIds([...firstPage.checks, ...secondPage.checks]).sort(), listIds(checks).sort());
    assert.equal(secondPage.nextCursor, null);
  });

  test(`a new check does not shift the next page of ${path}`, async () => {
    const oldestCheck = await createWorkerCheck();
    await createWorkerCheck();
    const { nextCursor } = await getJson(org.api[userKey], path, { limit: 1 });
    await createWorkerCheck();
    const { checks } = await getJson(org.api[userKey], path, { cursor: nextCursor });
    assert.deepEqual(listIds(checks), [oldestCheck.id]);
  });
}

test("/checks lists only the user's own checks, even for a supervisor", async () => {
  await createWorkerCheck();
  const { id } = await createCheck(org.api.supervisor, org.jsa);
  assert.deepEqual(listIds((await getJson(org.api.supervisor, '/checks')).checks), [id]);
});
