import assert from 'node:assert/strict';
import { hash } from 'node:crypto';
import { test } from 'node:test';
import { DAY_MS, HOUR_MS, LIMITS, MINUTE_MS } from '@midrail/rules';
import supertest from 'supertest';
import { setUpServerFixture } from '../../dev/testing/serverFixture.js';
import { createApiClient, TEST_PASSWORD } from '../../dev/testing/testOrganisation.js';
import { UnauthenticatedError } from '../src/errors.js';
import { authenticateToken, createSession } from '../src/services/sessions.js';
import { listIds } from './support/records.js';

const { server, context, org } = await setUpServerFixture();
const INVALID_CREDENTIALS = { code: 'invalidCredentials', message: 'Email or password incorrect.' };

function postLogin(overrides) {
  return supertest(server.url)
    .post('/auth/login')
    .send({ email: org.users.worker.email, password: TEST_PASSWORD, ...overrides });
}

function postPassword(newPassword, currentPassword = TEST_PASSWORD) {
  return org.api.worker.post('/auth/password').send({ currentPassword, newPassword });
}

async function failLogin(attemptCount) {
  for (let attempt = 0; attempt < attemptCount; attempt += 1)
    await postLogin({ password: 'incorrect' }).expect(401);
}

const deactivateWorker = () =>
  server.queryRows('UPDATE users SET active = false WHERE id = $1', [org.users.worker.id]);

test('a sign-in returns the profile, sites and JSAs', async () => {
  const { user, sites, jsas } = (await postLogin().expect(200)).body;
  assert.deepEqual(
    [user.id, listIds(sites), listIds(jsas)],
    [org.users.worker.id, [org.site.id], [org.jsa.id]],
  );
});

test('the pull after a sign-in downloads no JSA again', async () => {
  const { token, updatedAt } = (await postLogin()).body;
  const { body } = await supertest(server.url)
    .get('/sync/pull')
    .query({ since: updatedAt })
    .auth(token, { type: 'bearer' });
  assert.deepEqual(body.jsas, []);
});

test('e-mail matching ignores case and surrounding spaces', async () => {
  await postLogin({ email: ` ${org.users.worker.email.toUpperCase()} ` }).expect(200);
});

test('a wrong password and an unknown e-mail get the same 401', async () => {
  await postLogin({ password: 'incorrect' }).expect(401, INVALID_CREDENTIALS);
  await postLogin({ email: 'unknown@midrail.test' }).expect(401, INVALID_CREDENTIALS);
});

test('a token is stored as its hash', async () => {
  const { token } = (await postLogin()).body;
  const sessions = await server.queryRows('SELECT user_id FROM sessions WHERE token_hash = $1', [
    hash('sha256', token, 'buffer'),
  ]);
  assert.deepEqual(sessions, [{ userId: org.users.worker.id }]);
});

test("no HTTP cache may keep a user's data", async () => {
  await postLogin().expect('Cache-Control', 'no-store');
  await org.api.worker.get('/checks').expect('Cache-Control', 'no-store');
});

test('deactivation ends a session at once', async () => {
  await deactivateWorker();
  await org.api.worker.get('/checks').expect(401, /unauthenticated/);
});

test('a deactivated user cannot sign in', async () => {
  await deactivateWorker();
  await postLogin().expect(401, INVALID_CREDENTIALS);
});

test('a session ends 30 days after its last request', async () => {
  context.clock.advanceTime(30 * DAY_MS);
  await org.api.worker.get('/checks').expect(401);
});

test('each request extends the session', async () => {
  context.clock.advanceTime(29 * DAY_MS);
  await org.api.worker.get('/checks').expect(200);
  context.clock.advanceTime(29 * DAY_MS);
  await org.api.worker.get('/checks').expect(200);
});

test('a console session ends after 12 hours, even when it is in use', async () => {
  const token = await createSession(context, org.admin.id, 'console');
  context.clock.advanceTime(11 * HOUR_MS);
  await authenticateToken(context, token, 'console');
  context.clock.advanceTime(HOUR_MS);
  await assert.rejects(authenticateToken(context, token, 'console'), UnauthenticatedError);
});

test('signing out ends only that session', async () => {
  const otherPhone = await createApiClient(server, org.users.worker);
  await org.api.worker.post('/auth/logout').expect(204);
  await org.api.worker.get('/checks').expect(401);
  await otherPhone.get('/checks').expect(200);
});

test("a password change ends the user's other sessions", async () => {
  const otherPhone = await createApiClient(server, org.users.worker);
  await postPassword('a new password').expect(204);
  await otherPhone.get('/checks').expect(401);
  await org.api.worker.get('/checks').expect(200);
});

test('only the new password signs in after a change', async () => {
  await postPassword('a new password').expect(204);
  await postLogin().expect(401);
  await postLogin({ password: 'a new password' }).expect(200);
});

test('a wrong current password gets 422, which does not sign the phone out', async () => {
  await postPassword('a new password', 'incorrect').expect(422, /not your current password/);
});

test('a new password outside the limits gets 422 that names the limit', async () => {
  await postPassword('a'.repeat(9)).expect(422, /10 characters/);
  await postPassword('é'.repeat(37)).expect(422, /72 bytes/);
});

test('a password of 72 bytes does not match a longer one', async () => {
  const password = 'a'.repeat(LIMITS.passwordMaxBytes);
  await postPassword(password).expect(204);
  await postLogin({ password: `${password}b` }).expect(401);
});

test('a password is not cut off at a NUL', async () => {
  await postPassword('prefix\0first suffix').expect(204);
  await postLogin({ password: 'prefix\0other suffix' }).expect(401);
});

test('nine failed sign-ins do not block the right password', async () => {
  await failLogin(9);
  await postLogin().expect(200);
});

test('ten failed sign-ins block the right password for 15 minutes', async () => {
  await failLogin(10);
  await postLogin().expect(429, /10 times.*15 minutes/);
  context.clock.advanceTime(15 * MINUTE_MS);
  await postLogin().expect(200);
});

test('Retry-After says when a blocked sign-in can succeed', async () => {
  await failLogin(10);
  context.clock.advanceTime(10 * MINUTE_MS);
  const retryAfterMs = (await postLogin().expect(429)).get('Retry-After') * 1000;
  assert.ok(retryAfterMs <= 5 * MINUTE_MS);
  context.clock.advanceTime(retryAfterMs);
  await postLogin().expect(200);
});

test('a blocked account does not block others at the same address', async () => {
  await failLogin(10);
  await postLogin({ email: org.users.coworker.email }).expect(200);
});

test('X-Forwarded-For is ignored by default', async () => {
  await failLogin(10);
  await postLogin().set('X-Forwarded-For', '192.0.2.1').expect(429);
});
