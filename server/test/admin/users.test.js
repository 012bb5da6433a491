import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { createApiClient, createTestOrganisation } from '../../../dev/testing/testOrganisation.js';
import { assertFieldError, setUpAdminFixture } from './adminFixture.js';

const { server, org, pullAsWorker } = await setUpAdminFixture();

const patchUser = (user, changes, api = org.adminApi) => api.patch(`/admin/users/${user.id}`).send(changes);

function postUser(overrides) {
  const user = {
    displayName: 'Jo Bennett',
    email: `${randomUUID()}@midrail.test`,
    role: 'worker',
    employment: 'contractor',
  };
  return org.adminApi
    .post('/admin/users')
    .send({ ...user, isAdmin: false, siteIds: [org.site.id], ...overrides });
}

test('an email that differs only by case and spaces is a duplicate', async () => {
  await assertFieldError(postUser({ email: ` ${org.users.worker.email.toUpperCase()} ` }), 'email');
});

test("another organisation's site cannot be granted", async () => {
  const { site } = await createTestOrganisation(server);
  await assertFieldError(postUser({ siteIds: [site.id] }), 'siteIds');
  await assertFieldError(patchUser(org.users.worker, { siteIds: [site.id] }), 'siteIds');
});

test('the last administrator can be neither demoted nor deactivated', async () => {
  await assertFieldError(patchUser(org.admin, { isAdmin: false }), 'isAdmin');
  await assertFieldError(patchUser(org.admin, { active: false }), 'active');
});

test('two administrators who demote each other at once leave one', async () => {
  const { body: secondAdmin } = await postUser({ isAdmin: true }).expect(201);
  const secondApi = await createApiClient(server, secondAdmin, 'console');
  await Promise.all([
    patchUser(secondAdmin, { isAdmin: false }),
    patchUser(org.admin, { isAdmin: false }, secondApi),
  ]);
  const admins = await server.queryRows('SELECT id FROM users WHERE org_id = $1 AND is_admin', [
    org.admin.orgId,
  ]);
  assert.equal(admins.length, 1);
});

test('reactivating a person does not revive their old session', async () => {
  await patchUser(org.users.worker, { active: false }).expect(200);
  await patchUser(org.users.worker, { active: true }).expect(200);
  await org.api.worker.get('/sync/pull').expect(401);
});

test('only a change of sites makes the next pull a full one', async () => {
  const { updatedAt } = await pullAsWorker();
  await patchUser(org.users.worker, { displayName: 'Dana', siteIds: [org.site.id] }).expect(200);
  assert.equal((await pullAsWorker(updatedAt)).isFull, false);
  await patchUser(org.users.worker, { siteIds: [org.otherSite.id] }).expect(200);
  assert.equal((await pullAsWorker(updatedAt)).isFull, true);
});
