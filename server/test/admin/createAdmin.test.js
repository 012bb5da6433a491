import assert from 'node:assert/strict';
import { test } from 'node:test';
import { inspectPasswordLink } from '../../src/services/passwordLinks.js';
import { setUpAdminFixture } from './adminFixture.js';
import { runCreateAdmin } from './runCreateAdmin.js';

const { server, context, org } = await setUpAdminFixture();

test('create-admin prints a new link for an existing administrator', async () => {
  const link = await runCreateAdmin(server, { email: org.admin.email });
  assert.equal((await inspectPasswordLink(context, new URL(link).hash.slice(1))).email, org.admin.email);
});

test('create-admin does not duplicate an organisation', async () => {
  const options = { email: 'new@midrail.test', name: 'Jo', organisation: 'test works' };
  await assert.rejects(runCreateAdmin(server, options), /already exists/);
});

test('create-admin names a missing option', async () => {
  await assert.rejects(runCreateAdmin(server, { email: 'new@midrail.test' }), /--name is required/);
});
