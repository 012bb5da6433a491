import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import pg from 'pg';
import { buildStop } from '../../dev/sample/recordBuilder.js';
import { buildDatabaseUrl } from '../../dev/server/databases.js';
import { runTransaction } from '../src/database/transactions.js';
import { requeueAlertEmails } from '../src/services/alertEmail.js';
import { createDeployment } from './support/deployment.js';
import { createStop } from './support/records.js';
import { waitUntil } from './support/waitUntil.js';

const maintenancePool = new pg.Pool({ connectionString: buildDatabaseUrl('postgres') });
after(() => maintenancePool.end());

function setConnectionsAllowed(database, isAllowed) {
  return maintenancePool.query(`ALTER DATABASE ${database.name} ALLOW_CONNECTIONS ${isAllowed}`);
}

/** Ends the connections to `database` that match the SQL `condition`, and returns their count. */
async function terminateConnections(database, condition = 'true') {
  const { rowCount } = await maintenancePool.query(
    `SELECT pg_terminate_backend(pid, 5000) FROM pg_stat_activity
     WHERE datname = $1 AND usename = current_user AND ${condition}`,
    [database.name],
  );
  return rowCount;
}

async function startOutage(database) {
  await setConnectionsAllowed(database, false);
  await terminateConnections(database);
}

test('a database outage gives 503s, and uploads and e-mails work after it', async (t) => {
  const { database, org, smtp, startServer, waitForEmails } = await createDeployment(t);
  const server = await startServer();
  await createStop(server.api, org.jsa);
  await waitForEmails();
  const stop = buildStop(org.jsa);

  await startOutage(database);
  await server.api.get('/health').expect(503);
  await server.api
    .post('/stop-events')
    .send(stop)
    .expect(503, /unavailable/);
  await setConnectionsAllowed(database, true);

  await server.api.get('/health').expect(200);
  await server.api.post('/stop-events').send(stop).expect(201);
  await waitForEmails();
  assert.equal(smtp.messages.length, 2);
  assert.equal(await server.stop(), 0);
});

test('a connection cut inside a transaction gives 503 and stores nothing', async (t) => {
  const { database, context, org, startServer } = await createDeployment(t);
  const { api } = await startServer();
  const stop = buildStop(org.jsa);

  await runTransaction(context.pool, async (client) => {
    await client.query('LOCK TABLE alerts IN SHARE MODE');
    await Promise.all([
      api.post('/stop-events').send(stop).expect(503),
      waitUntil(() => terminateConnections(database, `wait_event_type = 'Lock'`)),
    ]);
  });

  await api.post('/stop-events').send(stop).expect(201);
});

test('the job runner restarts after losing the database during a job', async (t) => {
  const { database, org, smtp, startServer } = await createDeployment(t);
  const server = await startServer();
  const releaseReplies = smtp.holdReplies();
  await createStop(server.api, org.jsa);
  await waitUntil(() => smtp.messages.length === 1);

  await startOutage(database);
  releaseReplies();
  await waitUntil(() => server.output.stdout.includes('Job runner failed'));
  await setConnectionsAllowed(database, true);

  await createStop(server.api, org.jsa, { comment: 'After the outage' });
  assert.match((await waitUntil(() => smtp.messages[1])).text, /After the outage/);
  assert.equal(await server.stop(), 0);
});

test('an e-mail that a killed server was sending is sent by another when its lease expires', async (t) => {
  const { context, org, smtp, startServer, waitForEmails } = await createDeployment(t);
  const killedServer = await startServer();
  const releaseReplies = smtp.holdReplies();
  await createStop(killedServer.api, org.jsa);
  await waitUntil(() => smtp.messages.pop());
  await killedServer.stop('SIGKILL');
  releaseReplies();

  await context.pool.query('UPDATE alerts SET email_due_at = created_at WHERE email_due_at IS NOT NULL');
  await requeueAlertEmails(context);
  await startServer();

  await waitForEmails();
  assert.equal(smtp.listMessagesTo(org.users.supervisor).length, 1);
});

test('SIGTERM during a database outage exits cleanly', async (t) => {
  const { database, org, startServer, waitForEmails } = await createDeployment(t);
  const server = await startServer();
  await createStop(server.api, org.jsa);
  await waitForEmails();
  await startOutage(database);
  assert.equal(await server.stop('SIGTERM'), 0);
});
