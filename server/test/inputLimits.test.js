import assert from 'node:assert/strict';
import { test } from 'node:test';
import { LIMITS } from '@midrail/rules';
import { buildTextQuestion } from '../../dev/sample/jsaBuilder.js';
import { publishOutline } from '../../dev/sample/publishOutline.js';
import { buildCheck, buildStop } from '../../dev/sample/recordBuilder.js';
import { setUpServerFixture } from '../../dev/testing/serverFixture.js';
import { QUESTION_INDEXES, TEST_OUTLINE } from '../../dev/testing/testJsa.js';
import { createTestOrganisation } from '../../dev/testing/testOrganisation.js';
import { buildResumption, createCheck, createStop, getJson, patchStop } from './support/records.js';

const { server, context, org } = await setUpServerFixture();
const postCheck = (check) => org.api.worker.post('/checks').send(check);

for (const [description, text, expectedText = text] of [
  ['a NUL', 'a\0b', 'ab'],
  ['half an emoji', 'a\ud83d', 'a\ufffd'],
  ['SQL, markup and escapes', `'); DROP TABLE checks; -- <b>"$1" \\u0000 {a,b} 🦺 توقف`],
]) {
  test(`a check with ${description} in every text is stored`, async () => {
    const answer = {
      value: text,
      comment: text,
      changes: [{ value: text, changedAt: new Date().toISOString() }],
    };
    const { id } = await createCheck(org.api.worker, org.jsa, {
      [text]: text,
      answerOverrides: { [QUESTION_INDEXES.text]: answer },
    });
    const { value, comment, changes } = (await getJson(org.api.worker, `/checks/${id}`)).answers[
      QUESTION_INDEXES.text
    ];
    assert.deepEqual([value, comment, changes[0].value], Array(3).fill(expectedText));
  });

  test(`a stop with ${description} in every text is stored`, async () => {
    const stop = await createStop(org.api.worker, org.jsa, {
      value: text,
      comment: text,
      ...buildResumption(text),
    });
    const { value, comment, adviser, supervisorNote } = await patchStop(org.api.supervisor, stop, {
      status: 'resolved',
      supervisorNote: text,
    });
    assert.deepEqual([value, comment, adviser, supervisorNote], Array(4).fill(expectedText));
  });

  test(`a sign-in with ${description} gets 401`, async () => {
    await org.api.worker.post('/auth/login').send({ email: text, password: text }).expect(401);
  });
}

for (const [path, expectedStatus] of [
  ['/checks/%00', 404],
  ['/photos/%ED%A0%BD', 400],
  ['/checks?cursor=%00', 422],
  ['/checks?limit=501', 422],
  ['/sync/pull?since=%00', 422],
  ['/team-review?userId=%00', 422],
  ['/team-review?result=pass&result=fail', 422],
  ['/unknown', 404],
]) {
  test(`GET ${path} gets a JSON ${expectedStatus}`, async () => {
    await org.api.supervisor.get(path).expect(expectedStatus).expect('Content-Type', /json/);
  });
}

test('a comment of 2,000 emoji is accepted', async () => {
  const comment = '🦺'.repeat(LIMITS.textLength);
  assert.equal((await createStop(org.api.worker, org.jsa, { comment })).comment, comment);
});

test('a comment of 2,001 characters gets 422 that names the field and the limit', async () => {
  const answerOverrides = { 1: { comment: 'a'.repeat(LIMITS.textLength + 1) } };
  await postCheck(buildCheck(org.jsa, { answerOverrides })).expect(
    422,
    /answers\.1\.comment: .*2,000 characters/,
  );
});

test('300 answers, each with the longest value and comment, are accepted', async () => {
  const extraQuestions = Array(LIMITS.questionsPerJsa - org.jsa.questions.length).fill(
    buildTextQuestion('Notes?'),
  );
  const outline = {
    ...TEST_OUTLINE,
    closingQuestions: [...TEST_OUTLINE.closingQuestions, ...extraQuestions],
  };
  const check = buildCheck(await publishOutline(context, org.admin, { siteId: org.site.id, outline }));
  const longestText = '🦺'.repeat(LIMITS.textLength);
  for (const answer of check.answers.slice(QUESTION_INDEXES.text)) {
    Object.assign(answer, { value: longestText, comment: longestText });
  }
  await postCheck(check).expect(201);
});

test('a JSON body over 5 MB gets 413 that names the limit', async () => {
  await postCheck({ padding: 'a'.repeat(LIMITS.jsonBodyBytes) }).expect(413, /5 MB/);
});

test('a million answers are refused for their count alone', async () => {
  const { body } = await postCheck(buildCheck(org.jsa, { answers: Array(1_000_000).fill({}) })).expect(
    422,
    /300/,
  );
  assert.deepEqual(
    body.details.map((detail) => detail.path),
    [['answers']],
  );
});

for (const [path, buildRecord] of Object.entries({ '/checks': buildCheck, '/stop-events': buildStop })) {
  test(`POST ${path} with another organisation's asset gets 422`, async () => {
    const { asset } = await createTestOrganisation(server);
    await org.api.worker
      .post(path)
      .send(buildRecord(org.jsa, { assetId: asset.id }))
      .expect(422, /asset does not exist/);
  });
}

test('malformed JSON gets 400', async () => {
  await org.api.worker.post('/checks').type('json').send('{"id":').expect(400);
});

test('a missing body gets 422', async () => {
  await org.api.worker.post('/checks').expect(422);
});

test('a time with an offset that PostgreSQL rejects is stored as the same instant', async () => {
  const { raisedAt } = await createStop(org.api.worker, org.jsa, { raisedAt: '2027-01-02T00:00:00+23:00' });
  assert.equal(raisedAt, '2027-01-01T01:00:00.000Z');
});

for (const raisedAt of [
  '0000-01-01T00:00:00Z',
  '9999-12-31T23:59:59-10:00',
  '2027-02-30T00:00:00Z',
  'today',
]) {
  test(`the time ${raisedAt} gets 422`, async () => {
    await org.api.worker
      .post('/stop-events')
      .send(buildStop(org.jsa, { raisedAt }))
      .expect(422, /raisedAt/);
  });
}
