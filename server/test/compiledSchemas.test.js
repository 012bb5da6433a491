// Only the production entry point compiles the schemas, so its replies are compared with the test server's.
import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, test } from 'node:test';
import { LIMITS } from '@midrail/rules';
import { buildCheck } from '../../dev/sample/recordBuilder.js';
import { startServerProcess } from '../../dev/testing/serverProcess.js';
import { createApiClient, createTestOrganisation } from '../../dev/testing/testOrganisation.js';
import { startTestServer } from '../../dev/testing/testServer.js';

const server = await startTestServer();
const { context } = server;
const serverProcess = await startServerProcess({ DATABASE_URL: context.settings.databaseUrl });
after(async () => {
  await serverProcess.stop();
  await server.close();
});

const org = await createTestOrganisation(server);
const productionApi = await createApiClient({ context, url: serverProcess.url }, org.users.worker);

const PHOTO_ID = randomUUID();
const ANSWER_CASES = [
  ['omitted optional fields', 201, { comment: undefined, photoIds: undefined, answeredAt: undefined }],
  ['an upper-case id', 201, { photoIds: [PHOTO_ID.toUpperCase()] }],
  ['a NUL and a lone surrogate', 201, { comment: 'a\0b\ud800' }],
  ['a time with an offset', 201, { answeredAt: '2026-03-01T10:00:00+10:00' }],
  ['an unknown field', 201, { outcome: 'fail' }],
  ['a comment over the limit', 422, { comment: 'a'.repeat(LIMITS.textLength + 1) }],
  ['a repeated photo id', 422, { photoIds: [PHOTO_ID, PHOTO_ID] }],
  ['a malformed photo id', 422, { photoIds: ['photo'] }],
  ['a malformed time in a change', 422, { changes: [{ value: 'no', changedAt: 'today' }] }],
];

async function uploadCheck(api, check, expectedStatus) {
  const { body } = await api
    .post('/checks')
    .send({ ...check, id: randomUUID() })
    .expect(expectedStatus);
  return { details: body.details, answers: body.answers?.map((answer) => ({ ...answer, checkId: null })) };
}

for (const [description, expectedStatus, answer] of ANSWER_CASES) {
  test(`compiled schemas give the same ${expectedStatus} for an answer with ${description}`, async () => {
    const check = buildCheck(org.jsa, { answerOverrides: { 0: answer } });
    assert.deepEqual(
      await uploadCheck(productionApi, check, expectedStatus),
      await uploadCheck(org.api.worker, check, expectedStatus),
    );
  });
}
