import assert from 'node:assert/strict';
import { test } from 'node:test';
import { setUpAdminFixture } from './adminFixture.js';

const { server, org, getAdminJson, listAdminItems } = await setUpAdminFixture();

const listEntries = (query) => listAdminItems('/admin/change-log', query);
const patchUser = (user, changes) => org.adminApi.patch(`/admin/users/${user.id}`).send(changes);

test('an entry names who changed which field, from what to what', async () => {
  await patchUser(org.users.worker, { role: 'supervisor' }).expect(200);
  const [{ actorName, subjectName, changes }] = await listEntries();
  assert.deepEqual([actorName, subjectName], ['admin', 'worker']);
  assert.deepEqual(changes, [{ label: 'Role', from: 'Worker', to: 'Supervisor' }]);
});

test('a refused change is not logged', async () => {
  const expectedEntries = await listEntries();
  await patchUser(org.admin, { isAdmin: false }).expect(422);
  assert.deepEqual(await listEntries(), expectedEntries);
});

test('a run of draft saves is one entry', async () => {
  const { draft, draftRevision } = await getAdminJson(`/admin/jsas/${org.jsa.id}`);
  for (const offset of [0, 1, 2]) {
    await org.adminApi
      .put(`/admin/jsas/${org.jsa.id}/draft`)
      .send({ draft, draftRevision: draftRevision + offset })
      .expect(200);
  }
  assert.equal((await listEntries()).filter((entry) => entry.action === 'draftEdited').length, 1);
});

test('pages of the log join up', async () => {
  const { items, nextCursor } = await getAdminJson('/admin/change-log', { limit: 3 });
  assert.deepEqual([...items, ...(await listEntries({ cursor: nextCursor }))], await listEntries());
});

test('PostgreSQL refuses to rewrite or delete the log', async () => {
  for (const statement of [
    "UPDATE change_log SET actor_name = ''",
    'DELETE FROM change_log',
    'TRUNCATE change_log',
  ]) {
    await assert.rejects(server.queryRows(statement), /append-only/);
  }
});
