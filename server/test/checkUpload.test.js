import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { DAY_MS } from '@midrail/rules';
import { buildCheck } from '../../dev/sample/recordBuilder.js';
import { setUpServerFixture } from '../../dev/testing/serverFixture.js';
import { QUESTION_INDEXES } from '../../dev/testing/testJsa.js';
import { publishNextVersion } from '../../dev/testing/testOrganisation.js';
import { retireJsa } from '../src/services/jsas.js';
import { setUserSites } from '../src/services/users.js';
import {
  createCheck,
  createStop,
  FAILED_ANSWER,
  getJson,
  listIds,
  sendTwentyAtOnce,
} from './support/records.js';

const { context, org } = await setUpServerFixture();
const postCheck = (check) => org.api.worker.post('/checks').send(check);
const createWorkerCheck = (overrides) => createCheck(org.api.worker, org.jsa, overrides);
const getCheck = ({ id }) => getJson(org.api.worker, `/checks/${id}`);
const overrideAnswer = (questionKey, answer) => ({
  answerOverrides: { [QUESTION_INDEXES[questionKey]]: answer },
});

test('a repeated check gets 200 and the same record as the first send', async () => {
  const changes = [{ value: 'no', changedAt: '2027-01-01T10:00:00+11:00' }];
  const check = buildCheck(org.jsa, {
    assetId: org.asset.id,
    ...overrideAnswer('ordinaryControl', { changes, photoIds: [randomUUID()] }),
  });
  check.answers.reverse();
  const { body } = await postCheck(check).expect(201);
  await postCheck(check).expect(200, body);
});

test('a repeat with different answers does not alter the check', async () => {
  const storedCheck = await createWorkerCheck(overrideAnswer('ordinaryControl', FAILED_ANSWER));
  await postCheck(buildCheck(org.jsa, { id: storedCheck.id })).expect(200, storedCheck);
});

test('twenty simultaneous sends store one check', async () => {
  const check = buildCheck(org.jsa);
  assert.deepEqual(await sendTwentyAtOnce(() => postCheck(check)), { 200: 19, 201: 1 });
  assert.deepEqual(listIds((await getCheck(check)).answers), listIds(check.answers));
});

test("someone else's check id gets 409 without the record", async () => {
  const { id } = await createCheck(org.api.coworker, org.jsa);
  const { body } = await postCheck(buildCheck(org.jsa, { id })).expect(409);
  assert.deepEqual(Object.keys(body), ['code', 'message']);
});

test('a check is stored under the signed-in user, whichever user it names', async () => {
  const { userId } = await createWorkerCheck({ userId: org.users.coworker.id });
  assert.equal(userId, org.users.worker.id);
});

for (const [questionKey, value, expectedResult] of [
  ['ordinaryControl', 'no', 'fail'],
  ['noControl', 'no', 'pass'],
  ['criticalControl', 'na', 'pass'],
  ['stopReading', '23,9', 'fail'],
  ['stopReading', '23.5', 'pass'],
  ['ordinaryReading', '0', 'pass'],
  ['ordinaryReading', '−11', 'fail'],
]) {
  test(`"${value}" on ${questionKey} gives "${expectedResult}", whichever result is sent`, async () => {
    const check = await createWorkerCheck({
      result: expectedResult === 'pass' ? 'fail' : 'pass',
      ...overrideAnswer(questionKey, { value, comment: 'Checked twice.' }),
    });
    assert.equal(check.result, expectedResult);
  });
}

test('N/A on a critical control is counted as not verified', async () => {
  const { counts } = await createWorkerCheck(
    overrideAnswer('criticalControl', { value: 'na', comment: 'No entry.' }),
  );
  assert.equal(counts.unverified, 1);
});

for (const [description, questionKey, answer] of [
  ['a missing value', 'briefing', { value: null }],
  ['an unknown choice', 'briefing', { value: 'Yes' }],
  ['"No" without evidence', 'ordinaryControl', { value: 'no', comment: ' \0 ' }],
  ['N/A without a comment', 'ordinaryControl', { value: 'na', photoIds: [randomUUID()] }],
  ['an ambiguous reading', 'ordinaryReading', { value: '1,000' }],
  ['a text answer of spaces', 'text', { value: '   ' }],
  ['a sixth photo', 'briefing', { photoIds: Array.from({ length: 6 }, () => randomUUID()) }],
]) {
  test(`${description} gets 422 that names the question`, async () => {
    const question = org.jsa.questions[QUESTION_INDEXES[questionKey]];
    const { body } = await postCheck(buildCheck(org.jsa, overrideAnswer(questionKey, answer))).expect(422);
    assert.ok(body.message.includes(question.text), body.message);
    assert.equal(body.details[0].questionId, question.id);
  });
}

test('a second answer cannot hide a failing answer to the same question', async () => {
  const check = buildCheck(org.jsa, overrideAnswer('ordinaryControl', FAILED_ANSWER));
  check.answers.push({ ...check.answers[QUESTION_INDEXES.ordinaryControl], value: 'yes' });
  await postCheck(check).expect(422, /is repeated/);
});

test('a check of an earlier version is judged and shown by that version', async () => {
  const questions = org.jsa.questions.map((question) => ({
    ...question,
    text: 'Reworded?',
    max: question.max && 99,
  }));
  await publishNextVersion(context, org.admin, org.jsa, { questions });
  const check = await createWorkerCheck(overrideAnswer('ordinaryReading', { value: '50' }));
  const { result, jsa } = await getCheck(check);
  assert.equal(result, 'fail');
  assert.deepEqual(jsa.questions, org.jsa.questions);
});

test('a check of a retired JSA is accepted', async () => {
  await retireJsa(context, org.admin, org.jsa.id);
  await postCheck(buildCheck(org.jsa)).expect(201);
});

test('a check at a site that the user has left is accepted', async () => {
  await setUserSites(context, org.admin, org.users.worker.id, []);
  await postCheck(buildCheck(org.jsa)).expect(201);
});

test('a check at a site that the user never had gets 403', async () => {
  await org.api.otherSupervisor.post('/checks').send(buildCheck(org.jsa)).expect(403);
});

test("another site's JSA cannot be checked under the user's own site", async () => {
  const check = buildCheck(org.jsa, { siteId: org.otherSite.id });
  await org.api.otherSupervisor
    .post('/checks')
    .send(check)
    .expect(422, /never published at this site/);
});

test('a check is "stopped" when its stop arrived first', async () => {
  const { checkId } = await createStop(org.api.worker, org.jsa);
  assert.equal((await createWorkerCheck({ id: checkId })).result, 'stopped');
});

test('a check becomes "stopped" when its stop arrives later', async () => {
  const check = await createWorkerCheck();
  await createStop(org.api.worker, org.jsa, { checkId: check.id });
  assert.equal((await getCheck(check)).result, 'stopped');
});

test("someone else's stop neither stops a check nor shows in it", async () => {
  const stop = await createStop(org.api.coworker, org.jsa);
  const { result, stopEvents } = await getCheck(
    await createWorkerCheck({ id: stop.checkId, followsStopIds: [stop.id] }),
  );
  assert.deepEqual({ result, stopEvents }, { result: 'pass', stopEvents: [] });
});

test('a followed stop is linked to the check without stopping it', async () => {
  const stop = await createStop(org.api.worker, org.jsa);
  const { id, result, stopEvents } = await getCheck(await createWorkerCheck({ followsStopIds: [stop.id] }));
  assert.deepEqual([result, stopEvents[0].linkedCheckId], ['pass', id]);
});

for (const [description, offsetMs, expectedFlag] of [
  ['now', 0, false],
  ['next year', 365 * DAY_MS, true],
  ['before the version was published', -DAY_MS, true],
]) {
  test(`a device time of ${description} is kept, with clockFlagged ${expectedFlag}`, async () => {
    const submittedAt = new Date(Date.now() + offsetMs).toISOString();
    const check = await createWorkerCheck({ submittedAt });
    assert.deepEqual([check.submittedAt, check.clockFlagged], [submittedAt, expectedFlag]);
  });
}

test('a coordinate of 0 is a position', async () => {
  const { lat, lng, locationMissing } = await createWorkerCheck({ lat: 0, lng: 0 });
  assert.deepEqual([lat, lng, locationMissing], [0, 0, false]);
});

test('a check without coordinates has locationMissing', async () => {
  assert.equal((await createWorkerCheck({ lat: null, lng: null })).locationMissing, true);
});
