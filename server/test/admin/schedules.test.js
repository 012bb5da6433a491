import assert from 'node:assert/strict';
import { test } from 'node:test';
import { DateTime } from 'luxon';
import { QUESTION_INDEXES } from '../../../dev/testing/testJsa.js';
import { createTestOrganisation } from '../../../dev/testing/testOrganisation.js';
import { assertFieldError, setUpAdminFixture } from './adminFixture.js';

const { server, org, listAdminItems, getAdminJson } = await setUpAdminFixture();

const getDateIn = (days) => DateTime.utc().plus({ days }).toISODate();
const getControlId = (jsa) => jsa.questions[QUESTION_INDEXES.stopControl].controlId;

function postSchedule(overrides) {
  const schedule = { jsaId: org.jsa.id, controlId: getControlId(org.jsa), ownerUserId: org.users.owner.id };
  return org.adminApi
    .post('/admin/schedules')
    .send({ ...schedule, recurrence: 'weekly', firstDueDate: getDateIn(1), ...overrides });
}

for (const [daysAgo, status, missedCount] of [
  [-1, 'onTrack', 0],
  [2, 'overdue', 0],
  [16, 'overdue', 2],
]) {
  test(`a weekly schedule first due ${daysAgo} days ago is ${status} with ${missedCount} missed`, async () => {
    await postSchedule({ firstDueDate: getDateIn(-daysAgo) }).expect(201);
    const [schedule] = await listAdminItems('/admin/schedules');
    assert.deepEqual([schedule.status, schedule.missedCount], [status, missedCount]);
  });
}

test('the overview lists only the overdue schedules', async () => {
  await postSchedule().expect(201);
  const { body: overdue } = await postSchedule({ firstDueDate: getDateIn(-2) }).expect(201);
  const { overdueSchedules } = await getAdminJson('/admin/overview');
  assert.deepEqual(
    overdueSchedules.map((schedule) => schedule.id),
    [overdue.id],
  );
});

test('a schedule whose owner left is suspended until it is reassigned', async () => {
  const { body } = await postSchedule().expect(201);
  await org.adminApi.patch(`/admin/users/${org.users.owner.id}`).send({ siteIds: [] }).expect(200);
  assert.equal((await listAdminItems('/admin/schedules'))[0].status, 'suspended');
  await org.adminApi
    .patch(`/admin/schedules/${body.id}`)
    .send({ ownerUserId: org.users.worker.id })
    .expect(200);
  assert.equal((await listAdminItems('/admin/schedules'))[0].status, 'onTrack');
});

test("a schedule's recurrence cannot be rewritten", async () => {
  const { body } = await postSchedule().expect(201);
  await org.adminApi
    .patch(`/admin/schedules/${body.id}`)
    .send({ ownerUserId: body.ownerUserId, recurrence: 'daily' })
    .expect(422);
});

test("an ended schedule leaves its owner's phone", async () => {
  const { body } = await postSchedule().expect(201);
  await org.adminApi.post(`/admin/schedules/${body.id}/end`).expect(204);
  assert.deepEqual((await org.api.owner.get('/sync/pull')).body.schedules, []);
});

test('a mistyped year is refused', () =>
  assertFieldError(postSchedule({ firstDueDate: '0027-01-08' }), 'firstDueDate'));

test("a schedule cannot use another organisation's JSA, control or owner", async () => {
  const { jsa, users } = await createTestOrganisation(server);
  await assertFieldError(postSchedule({ jsaId: jsa.id, controlId: getControlId(jsa) }), 'jsaId');
  await assertFieldError(postSchedule({ controlId: getControlId(jsa) }), 'controlId');
  await assertFieldError(postSchedule({ ownerUserId: users.owner.id }), 'ownerUserId');
});
