import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { LIMITS } from '@midrail/rules';
import supertest from 'supertest';
import { buildCheck, buildStop } from '../../dev/sample/recordBuilder.js';
import { setUpServerFixture } from '../../dev/testing/serverFixture.js';
import { QUESTION_INDEXES } from '../../dev/testing/testJsa.js';
import { TEST_PASSWORD } from '../../dev/testing/testOrganisation.js';
import { listRoutes } from './listRoutes.js';
import { assertRequestDocumented, assertResponseDocumented, OPERATIONS } from './support/openApi.js';
import {
  buildResumption,
  createCheck,
  createStop,
  CRITICAL_FAILURE,
  JPEG,
  patchStop,
  postPhoto,
  RESOLUTION,
} from './support/records.js';
import { createOwnerSchedule } from './support/schedules.js';

const { server, context, org } = await setUpServerFixture();

/** Stores records that fill every list and optional field of the replies, and returns their request bodies. */
async function createRecords() {
  const { owner, supervisor, worker } = org.api;
  const now = new Date().toISOString();
  const { id, checkId } = (await postPhoto(owner).expect(201)).body;
  const photoIds = [id, randomUUID(), randomUUID()];
  const origin = { assetId: org.asset.id, lostPhotoIds: [photoIds[2]] };
  const stop = buildStop(org.jsa, {
    ...origin,
    ...buildResumption(),
    questionIndex: QUESTION_INDEXES.stopControl,
    checkId,
    photoIds,
    comment: 'Lock cut.',
    revision: 2,
  });
  const check = buildCheck(org.jsa, {
    ...origin,
    id: checkId,
    scheduleId: (await createOwnerSchedule(context, org)).id,
    scheduleDueAt: now,
    followsStopIds: [(await createStop(owner, org.jsa, { questionId: null, value: null })).id],
    answerOverrides: {
      [QUESTION_INDEXES.stopControl]: { photoIds, changes: [{ value: 'no', changedAt: now }] },
    },
  });
  await owner.post('/stop-events').send(stop).expect(201);
  await owner.post('/checks').send(check).expect(201);
  await patchStop(supervisor, stop, RESOLUTION);
  await createStop(worker, org.jsa, { questionIndex: QUESTION_INDEXES.stopControl });
  await createCheck(worker, org.jsa, CRITICAL_FAILURE);
  return { check, stop, photo: { id, checkId, takenAt: now, file: JPEG } };
}

const repeatUntilBlocked = (exchange) => [
  ...Array(LIMITS.loginFailures).fill(exchange),
  { ...exchange, status: 429 },
];
const listReadExchanges = ({ id }) => [
  { status: 200, id },
  { status: 404, id, user: 'worker' },
];

function listUploadExchanges(body) {
  return [
    { status: 200, body },
    { status: 201, body: { ...body, id: randomUUID() } },
    { status: 403, body, user: 'otherSupervisor' },
    { status: 409, body, user: 'worker' },
    { status: 422, body: {} },
  ];
}

// For each route, requests that produce each documented status. The owner sends them unless `user` is set.
const EXCHANGES = {
  'POST /auth/login': () => [
    { status: 200, body: { email: org.users.owner.email, password: TEST_PASSWORD } },
    { status: 422, body: {} },
    ...repeatUntilBlocked({ status: 401, body: { email: org.users.owner.email, password: 'incorrect' } }),
  ],
  'POST /auth/logout': () => [{ status: 204 }],
  'POST /auth/password': () => [
    { status: 204, body: { currentPassword: TEST_PASSWORD, newPassword: TEST_PASSWORD }, user: 'worker' },
    ...repeatUntilBlocked({
      status: 422,
      body: { currentPassword: 'incorrect', newPassword: TEST_PASSWORD },
    }),
  ],
  'GET /sync/pull': () => [
    { status: 200 },
    { status: 200, query: { since: org.jsa.publishedAt.toISOString() } },
    { status: 422, query: { since: 'today' } },
  ],
  'POST /photos': ({ photo }) => [
    { status: 200, form: photo },
    { status: 201, form: { ...photo, id: randomUUID() } },
    { status: 409, form: photo, user: 'worker' },
    { status: 413, form: { ...photo, file: Buffer.alloc(LIMITS.photoBytes + 1) } },
    { status: 415, form: { ...photo, file: Buffer.from('text') } },
    { status: 422, form: { ...photo, id: 'photo' } },
  ],
  'GET /photos/:id': ({ photo }) => listReadExchanges(photo),
  'POST /checks': ({ check }) => [
    ...listUploadExchanges(check),
    { status: 413, body: { padding: 'a'.repeat(LIMITS.jsonBodyBytes) } },
    { status: 422, body: { ...check, answers: [] } },
  ],
  'GET /checks': () => [
    { status: 200, query: { limit: 1 } },
    { status: 422, query: { limit: 0 } },
  ],
  'GET /checks/:id': ({ check }) => listReadExchanges(check),
  'POST /stop-events': ({ stop }) => listUploadExchanges(stop),
  'GET /stop-events/:id': ({ stop }) => listReadExchanges(stop),
  'PATCH /stop-events/:id': ({ stop: { id } }) => [
    { status: 200, id, body: { seen: true }, user: 'supervisor' },
    { status: 200, id, body: RESOLUTION, user: 'supervisor' },
    { status: 403, id, body: RESOLUTION },
    { status: 404, id, body: RESOLUTION, user: 'otherSupervisor' },
    { status: 422, id, body: {}, user: 'supervisor' },
  ],
  'POST /alerts/read': () => [
    { status: 204, body: { ids: [randomUUID()] } },
    { status: 422, body: {} },
  ],
  'GET /team-review': () => [
    { status: 200, query: { limit: 1 }, user: 'supervisor' },
    {
      status: 200,
      query: { siteId: org.site.id, userId: org.users.worker.id, result: 'fail' },
      user: 'supervisor',
    },
    { status: 403 },
    { status: 422, query: { stopCursor: 'next' }, user: 'supervisor' },
  ],
  'GET /health': () => [{ status: 200 }],
};

function sendRequest(route, { user = 'owner', id, query = {}, body, form }) {
  const [method, path] = route.split(' ');
  const api = user ? org.api[user] : supertest(server.url);
  const request = api[method.toLowerCase()](path.replace(':id', id)).query(query);
  if (!form) return request.send(body);
  const { file, ...fields } = form;
  return request.field(fields).attach('file', file, 'photo.jpg');
}

test("the document describes exactly the phone's routes", () => {
  const phoneRoutes = listRoutes(context).filter((route) => !/ \/($|admin\b|console\b)/.test(route));
  assert.deepEqual(Object.keys(OPERATIONS).sort(), phoneRoutes.sort());
});

for (const [route, { responses, security }] of Object.entries(OPERATIONS)) {
  test(`${route} takes and gives what is documented, for every documented status`, async () => {
    const exchanges = EXCHANGES[route](await createRecords());
    if (!security) exchanges.push({ ...exchanges[0], status: 401, user: null });

    for (const exchange of exchanges) {
      if (exchange.status < 300) assertRequestDocumented(route, exchange);
      assertResponseDocumented(route, await sendRequest(route, exchange).expect(exchange.status));
    }
    const testedStatuses = new Set(['default', ...exchanges.map(({ status }) => String(status))]);
    assert.deepEqual(testedStatuses, new Set(Object.keys(responses)));
  });
}

test('an undocumented field in a reply fails validation', async () => {
  const body = await createCheck(org.api.worker, org.jsa);
  body.answers[0].undocumentedField = true;
  assert.throws(
    () => assertResponseDocumented('POST /checks', { status: 201, type: 'application/json', body }),
    /undocumentedField/,
  );
});
