import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { LIMITS } from '@midrail/rules';
import { QUESTION_INDEXES } from '../../../dev/testing/testJsa.js';
import { createTestOrganisation } from '../../../dev/testing/testOrganisation.js';
import { assertFieldError, setUpAdminFixture } from './adminFixture.js';

const { server, org, getAdminJson, pullAsWorker } = await setUpAdminFixture();
const { stopControl, stopReading, ordinaryReading, text } = QUESTION_INDEXES;

const getJsaPath = (suffix = '') => `/admin/jsas/${org.jsa.id}${suffix}`;
const postAction = (action, body) => org.adminApi.post(getJsaPath(`/${action}`)).send(body);
const putOwner = (ownerUserId) =>
  org.adminApi
    .put(getJsaPath('/control-owner'))
    .send({ controlId: org.jsa.questions[stopControl].controlId, ownerUserId });

/** Applies `mutateDraft` to the current draft and saves it. Returns the response body. */
async function editDraft(mutateDraft, expectedStatus = 200) {
  const { draft, draftRevision } = await getAdminJson(getJsaPath());
  mutateDraft(draft);
  return (await org.adminApi.put(getJsaPath('/draft')).send({ draft, draftRevision }).expect(expectedStatus))
    .body;
}

const renameDraft = (title) => editDraft((draft) => Object.assign(draft, { title }));

test('a new JSA starts with a stop-work question about understanding the steps', async () => {
  const { body } = await org.adminApi
    .post('/admin/jsas')
    .send({ title: 'Lift', activity: 'Lifting', siteId: org.site.id })
    .expect(201);
  const [question] = (await getAdminJson(`/admin/jsas/${body.id}`)).draft.questions;
  assert.match(question.text, /read and understood every step/);
  assert.equal(question.stopWorkOnNo, true);
});

test('phones see an edit only once it is published', async () => {
  const { draftRevision } = await renameDraft('Silo entry');
  assert.equal((await pullAsWorker()).jsas[0].title, 'Vessel entry');
  await postAction('publish', { draftRevision }).expect(200);
  assert.equal((await pullAsWorker()).jsas[0].title, 'Silo entry');
});

test('an earlier version keeps its wording', async () => {
  await postAction('publish', await renameDraft('Silo entry')).expect(200);
  assert.equal((await getAdminJson(getJsaPath('/versions/1'))).title, 'Vessel entry');
});

test('of two saves from the same revision, one is refused', async () => {
  const { draft, draftRevision } = await getAdminJson(getJsaPath());
  const saveTitle = (title) =>
    org.adminApi.put(getJsaPath('/draft')).send({ draft: { ...draft, title }, draftRevision });
  const responses = await Promise.all([saveTitle('First'), saveTitle('Second')]);
  assert.deepEqual(responses.map((response) => response.status).sort(), [200, 409]);
});

for (const action of ['publish', 'discard']) {
  test(`no one can ${action} edits that they have not seen`, async () => {
    const { draftRevision } = await renameDraft('Seen');
    await renameDraft('Unseen');
    await postAction(action, { draftRevision }).expect(409);
  });
}

test('discarding a draft goes back to the published wording', async () => {
  await postAction('discard', await renameDraft('Silo entry')).expect(200);
  assert.equal((await getAdminJson(getJsaPath())).draft.title, 'Vessel entry');
});

const setQuestion = (index, fields) => (draft) => Object.assign(draft.questions[index], fields);
const UNPUBLISHABLE_DRAFTS = [
  ['no steps', (draft) => draft.steps.splice(0), 'steps'],
  ['no questions', (draft) => draft.questions.splice(0), 'questions'],
  [
    'a critical control with no question',
    (draft) => draft.questions.splice(stopControl, 1),
    'steps.0.hazards.0.controls.0',
  ],
  ['min above max', setQuestion(stopReading, { min: 24 }), `questions.${stopReading}.min`],
  [
    'a stop-work reading with no limit',
    setQuestion(ordinaryReading, { stopWorkOutOfRange: true, min: null, max: null }),
    `questions.${ordinaryReading}.stopWorkOutOfRange`,
  ],
  ['a stop-work text question', setQuestion(text, { stopWorkOnNo: true }), `questions.${text}.stopWorkOnNo`],
];

for (const [problem, mutateDraft, expectedPath] of UNPUBLISHABLE_DRAFTS) {
  test(`publishing is refused, with its path, for ${problem}`, async () => {
    await assertFieldError(postAction('publish', await editDraft(mutateDraft)), expectedPath);
  });
}

test('a draft with a duplicate id is refused', async () => {
  const { message } = await editDraft((draft) => draft.questions.push(draft.questions[0]), 422);
  assert.match(message, /its own id/);
});

test('a draft over the step limit is refused, naming the limit', async () => {
  const steps = Array.from({ length: LIMITS.stepsPerJsa }, () => ({
    id: randomUUID(),
    instruction: '',
    hazards: [],
  }));
  const { message } = await editDraft((draft) => draft.steps.push(...steps), 422);
  assert.match(message, /100 steps/);
});

test('a retired JSA leaves phones, and returns when it is restored', async () => {
  const { updatedAt } = await pullAsWorker();
  await postAction('retire').expect(200);
  const pull = await pullAsWorker(updatedAt);
  assert.deepEqual(pull.retiredJsaIds, [org.jsa.id]);
  await postAction('restore').expect(200);
  assert.equal((await pullAsWorker(pull.updatedAt)).jsas[0].id, org.jsa.id);
});

test('a copy at another site can be published and has its own control ids', async () => {
  const { body: copy } = await postAction('copy', { siteId: org.otherSite.id }).expect(201);
  await org.adminApi.post(`/admin/jsas/${copy.id}/publish`).send(copy).expect(200);
  const { siteId, questions } = await getAdminJson(`/admin/jsas/${copy.id}/versions/1`);
  assert.equal(siteId, org.otherSite.id);
  assert.notEqual(questions[stopControl].controlId, org.jsa.questions[stopControl].controlId);
});

test("phones pull the removal of a control's owner without a new version", async () => {
  const { updatedAt } = await pullAsWorker();
  await putOwner(null).expect(204);
  const [{ version, steps }] = (await pullAsWorker(updatedAt)).jsas;
  assert.deepEqual([version, steps[0].hazards[0].controls[0].ownerUserId], [1, null]);
});

test("a JSA cannot use another organisation's site, asset or owner", async () => {
  const { site, asset, users } = await createTestOrganisation(server);
  await assertFieldError(postAction('copy', { siteId: site.id }), 'siteId');
  await assertFieldError(org.adminApi.put(getJsaPath('/assets')).send({ assetIds: [asset.id] }), 'assetIds');
  await assertFieldError(putOwner(users.owner.id), 'ownerUserId');
});
