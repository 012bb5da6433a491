import assert from 'node:assert/strict';
import { test } from 'node:test';
import supertest from 'supertest';
import { setUpServerFixture } from '../../dev/testing/serverFixture.js';
import { TEST_PASSWORD } from '../../dev/testing/testOrganisation.js';
import { runTransaction } from '../src/database/transactions.js';
import { updatePasswordHash, updateUserRow } from '../src/queries/users.js';
import { hashPassword } from '../src/services/passwordHashes.js';
import { waitUntil } from './support/waitUntil.js';

const { server, context, org } = await setUpServerFixture();
const NEW_PASSWORD = 'a new password';
const newPasswordHash = await hashPassword(NEW_PASSWORD);

function postLogin(path, { email }, password = TEST_PASSWORD) {
  return supertest(server.url).post(path).send({ email, password });
}

async function hasBlockedQuery() {
  const rows = await server.queryRows(
    "SELECT FROM pg_stat_activity WHERE datname = current_database() AND wait_event_type = 'Lock'",
  );
  return rows.length > 0;
}

/** Sends `request` while `applyUpdate` is uncommitted, and commits once the request blocks or ends. */
async function sendDuringUpdate(request, applyUpdate) {
  let pendingResponse;
  let hasEnded = false;
  await runTransaction(context.pool, async (client) => {
    await applyUpdate(client);
    pendingResponse = Promise.resolve(request).finally(() => (hasEnded = true));
    await waitUntil(() => hasEnded || hasBlockedQuery());
  });
  return pendingResponse;
}

function sendDuringPasswordReset(request, user) {
  return sendDuringUpdate(request, (client) => updatePasswordHash(client, user.id, newPasswordHash));
}

test('a phone sign-in with the old password fails when a reset commits during it', async () => {
  const { worker } = org.users;
  const { status } = await sendDuringPasswordReset(postLogin('/auth/login', worker), worker);
  assert.equal(status, 401);
});

test('a console sign-in with the old password fails when a reset commits during it', async () => {
  const { status } = await sendDuringPasswordReset(postLogin('/admin/auth/login', org.admin), org.admin);
  assert.equal(status, 401);
});

test('a password change with the old password does not overwrite a concurrent reset', async () => {
  const { worker } = org.users;
  const passwords = { currentPassword: TEST_PASSWORD, newPassword: 'another password' };
  await sendDuringPasswordReset(org.api.worker.post('/auth/password').send(passwords), worker);
  await postLogin('/auth/login', worker, NEW_PASSWORD).expect(200);
});

test('a sign-in fails when a deactivation commits during it', async () => {
  const { worker } = org.users;
  const { status } = await sendDuringUpdate(postLogin('/auth/login', worker), (client) =>
    updateUserRow(client, { ...worker, active: false }),
  );
  assert.equal(status, 401);
});
