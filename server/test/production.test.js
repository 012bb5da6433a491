import assert from 'node:assert/strict';
import { once } from 'node:events';
import { Agent, request as createRequest } from 'node:http';
import { test } from 'node:test';
import { LIMITS } from '@midrail/rules';
import supertest from 'supertest';
import { buildStop } from '../../dev/sample/recordBuilder.js';
import { TEST_PASSWORD } from '../../dev/testing/testOrganisation.js';
import { createSession } from '../src/services/sessions.js';
import { createDeployment } from './support/deployment.js';
import { createStop } from './support/records.js';
import { waitUntil } from './support/waitUntil.js';

test('two servers on one database send each alert once', async (t) => {
  const { org, smtp, startServer, waitForEmails } = await createDeployment(t);
  const servers = await Promise.all([startServer(), startServer()]);
  const comments = Array.from({ length: 10 }, (_, index) => `Stop number ${index}`);
  for (const comment of comments) {
    const stop = buildStop(org.jsa, { comment });
    await Promise.all(servers.map(({ api }) => api.post('/stop-events').send(stop)));
  }
  await waitForEmails();
  await Promise.all(servers.map((server) => server.stop()));
  assert.deepEqual(smtp.messages.map(({ text }) => text.match(/Stop number \d/)[0]).sort(), comments);
});

test('SIGTERM finishes an open request and exits without waiting for its keep-alive connection', async (t) => {
  const { context, org, startServer } = await createDeployment(t);
  const server = await startServer();
  const token = await createSession(context, org.users.worker.id, 'phone');
  const request = createRequest(`${server.url}/stop-events`, {
    method: 'POST',
    agent: new Agent({ keepAlive: true }),
    headers: { Authorization: `Bearer ${token}`, 'Content-Type': 'application/json', Expect: '100-continue' },
  });
  await once(request, 'continue');

  server.stop('SIGTERM');
  await waitUntil(() => server.output.stdout.includes('Shutting down'));
  // npm forwards the signal that its process group has already received.
  server.stop('SIGTERM');
  const [response] = await once(request.end(JSON.stringify(buildStop(org.jsa))), 'response');

  assert.equal(response.resume().statusCode, 201);
  // Waiting for the connection would end in the shutdown timeout, with exit code 1.
  assert.equal(await server.exited, 0);
});

test('SIGTERM finishes an e-mail that is being sent', async (t) => {
  const { context, org, smtp, startServer } = await createDeployment(t);
  const server = await startServer();
  const releaseReplies = smtp.holdReplies();
  await createStop(server.api, org.jsa);
  await waitUntil(() => smtp.messages.length === 1);

  server.stop('SIGTERM');
  await waitUntil(() => server.output.stdout.includes('Shutting down'));
  releaseReplies();

  assert.equal(await server.exited, 0);
  assert.equal((await context.pool.query('SELECT FROM alerts WHERE emailed_at IS NOT NULL')).rowCount, 1);
});

test('logs hold no password, token or comment, even when a request fails', async (t) => {
  const { context, org, smtp, startServer } = await createDeployment(t);
  smtp.isDown = true;
  const server = await startServer({ SMTP_URL: smtp.url.replace('//', '//midrail:private-smtp@') });
  const api = supertest.agent(server.url);
  const { email } = org.users.worker;
  const { token } = (await api.post('/auth/login').send({ email, password: TEST_PASSWORD }).expect(200)).body;
  api.auth(token, { type: 'bearer' });

  await api.post('/auth/login').send({ email, password: 'private-password' }).expect(401);
  await api.post('/auth/login').type('json').send('{"password": private-password}').expect(400);
  await api.get('/checks').query({ token }).expect(200);
  await createStop(api, org.jsa, { comment: 'private comment' });
  await waitUntil(() => server.output.stdout.includes('Service down'));
  // PostgreSQL quotes the whole row in the detail of a constraint violation.
  await context.pool.query('ALTER TABLE stop_revisions ADD CONSTRAINT always_fails CHECK (false) NOT VALID');
  await api
    .post('/stop-events')
    .send(buildStop(org.jsa, { comment: 'private comment' }))
    .expect(500);
  await server.stop();

  const log = server.output.stdout + server.output.stderr;
  assert.match(log, /always_fails/);
  for (const secret of [TEST_PASSWORD, token, 'private-password', 'private-smtp', 'private comment']) {
    assert.ok(!log.includes(secret), `The log contains "${secret}"`);
  }
});

test("behind a trusted proxy, the sign-in limit follows the client's address", async (t) => {
  const { org, startServer } = await createDeployment(t);
  const { api } = await startServer({ TRUSTED_PROXIES: '::1, 127.0.0.0/8' });
  const postLogin = (forwardedFor, password) =>
    api
      .post('/auth/login')
      .set('X-Forwarded-For', forwardedFor)
      .send({ email: org.users.worker.email, password });

  // The proxy appends the client's address to whatever the client has put in the header.
  for (let attempt = 0; attempt < LIMITS.loginFailures; attempt += 1) {
    await postLogin(`198.51.100.${attempt}, 192.0.2.1`, 'incorrect').expect(401);
  }
  await postLogin('192.0.2.1', TEST_PASSWORD).expect(429);
  await postLogin('192.0.2.2', TEST_PASSWORD).expect(200);
});
