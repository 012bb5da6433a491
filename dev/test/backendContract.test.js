import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { createHttpBackend } from '@midrail/mobile/src/services/backend/httpBackend.js';
import { drawPhoto } from '../sample/drawPhoto.js';
import { buildCheck, buildStop } from '../sample/recordBuilder.js';
import { createMemoryBackend } from '../testing/memoryBackend.js';
import { setUpServerFixture } from '../testing/serverFixture.js';
import { TEST_PASSWORD } from '../testing/testOrganisation.js';

const { server, org } = await setUpServerFixture();

async function signIn(backend) {
  const session = await backend.login({ email: org.users.worker.email, password: TEST_PASSWORD });
  return { backend, session, token: session.token };
}

/** Defines a test that `observe` gives the same value for the stand-in as for the real server. */
function defineContract(title, observe) {
  test(`the in-memory backend and the server agree on ${title}`, async () => {
    const expected = await observe(await signIn(createHttpBackend(server.url)));
    assert.deepEqual(await observe(await signIn(createMemoryBackend(org.jsa))), expected);
  });
}

const listKeys = (object) => Object.keys(object).sort();
const describeFailure = (error) => [error.constructor.name, error.status, error.message];

defineContract('the shape of a sign-in', ({ session }) =>
  [session, session.user, session.sites[0]].map(listKeys),
);

defineContract('a pull with no change', async ({ backend, token, session }) => {
  const { user, sites, updatedAt, ...changes } = await backend.pullChanges(token, session.updatedAt);
  return changes;
});

defineContract('a repeated check', async ({ backend, token }) => {
  const check = buildCheck(org.jsa);
  await backend.uploadCheck(token, check);
  const reply = await backend.uploadCheck(token, { ...check, lat: 1 });
  return [reply.id === check.id, reply.lat, reply.state];
});

defineContract('the revisions of a stop', async ({ backend, token }) => {
  const stop = buildStop(org.jsa, { comment: 'First' });
  await backend.uploadStop(token, { ...stop, revision: 2, comment: 'Second' });
  const reply = await backend.uploadStop(token, stop);
  return [reply.id === stop.id, reply.revision, reply.comment, reply.status];
});

defineContract('a photo upload', async ({ backend, token }) => {
  const id = randomUUID();
  const reply = await backend.uploadPhoto(token, {
    id,
    checkId: id,
    file: new File([drawPhoto()], 'photo.jpg'),
  });
  return [reply.id === id, reply.remotePath.replace(id, ':id')];
});

defineContract('an ended session', ({ backend }) => {
  backend.failure = 'unauthorized';
  return backend.pullChanges('revoked-token', null).catch(describeFailure);
});

defineContract('a request that gets no reply', ({ backend, token }) => {
  backend.failure = 'timeout';
  server.interceptor = (_request, response) => response.destroy();
  return backend.pullChanges(token, null).catch(describeFailure);
});
