import assert from 'node:assert/strict';
import { beforeEach, test } from 'node:test';
import { HOUR_MS } from '@midrail/rules';
import { setUpServerFixture } from '../../dev/testing/serverFixture.js';
import { buildTestJsa, QUESTION_INDEXES } from '../../dev/testing/testJsa.js';
import { publishNextVersion } from '../../dev/testing/testOrganisation.js';
import { retireJsa } from '../src/services/jsas.js';
import { setUserSites } from '../src/services/users.js';
import { createCheck, createStop, FAILED_ANSWER, getJson } from './support/records.js';
import { createOwnerSchedule } from './support/schedules.js';

const { context, org } = await setUpServerFixture();
beforeEach(() => createOwnerSchedule(context, org));

const pullSchedules = async () => (await getJson(org.api.owner, '/sync/pull')).schedules;
const createControlStop = () =>
  createStop(org.api.worker, org.jsa, { questionIndex: QUESTION_INDEXES.stopControl });

function answerControl(answer, overrides) {
  return createCheck(org.api.worker, org.jsa, {
    answerOverrides: { [QUESTION_INDEXES.stopControl]: answer },
    submittedAt: context.clock.now().toISOString(),
    ...overrides,
  });
}

for (const [description, applyChange] of Object.entries({
  'retiring the JSA': () => retireJsa(context, org.admin, org.jsa.id),
  'removing the control': () => publishNextVersion(context, org.admin, org.jsa, buildTestJsa()),
  'the owner leaving the site': () => setUserSites(context, org.admin, org.users.owner.id, []),
})) {
  test(`${description} suspends the schedule`, async () => {
    assert.equal((await pullSchedules()).length, 1);
    await applyChange();
    assert.deepEqual(await pullSchedules(), []);
  });
}

test('only the owner pulls a schedule', async () => {
  assert.deepEqual((await getJson(org.api.supervisor, '/sync/pull')).schedules, []);
});

test("anyone's passing answer verifies the control", async () => {
  const { submittedAt } = await answerControl({ value: 'yes' });
  const [{ latestResults, lastVerifiedAt }] = await pullSchedules();
  assert.deepEqual([latestResults, lastVerifiedAt], [['pass'], submittedAt]);
});

test('N/A does not verify the control', async () => {
  await answerControl({ value: 'na', comment: 'No entry today.' });
  const [{ latestResults, lastVerifiedAt }] = await pullSchedules();
  assert.deepEqual([latestResults, lastVerifiedAt], [['na'], null]);
});

test('a stop whose check was never submitted counts as a failure', async () => {
  await createControlStop();
  assert.deepEqual((await pullSchedules())[0].latestResults, ['fail']);
});

test('a stop whose answer was changed to Yes counts as one failure', async () => {
  const { checkId, raisedAt } = await createControlStop();
  await answerControl({ value: 'yes', changes: [{ value: 'no', changedAt: raisedAt }] }, { id: checkId });
  const [{ latestResults, lastVerifiedAt }] = await pullSchedules();
  assert.deepEqual([latestResults, lastVerifiedAt], [['fail'], null]);
});

test('an old pass that arrives late does not hide a newer failure', async () => {
  const submittedAt = context.clock.now().toISOString();
  context.clock.advanceTime(HOUR_MS);
  await answerControl(FAILED_ANSWER);
  await answerControl({ value: 'yes' }, { submittedAt });
  assert.deepEqual((await pullSchedules())[0].latestResults, ['fail', 'pass']);
});

test('a failure from a phone set to 1970 is ordered by its arrival', async () => {
  await answerControl({ value: 'yes' });
  await answerControl(FAILED_ANSWER, { submittedAt: '1970-01-02T00:00:00.000Z' });
  assert.deepEqual((await pullSchedules())[0].latestResults, ['fail', 'pass']);
});
