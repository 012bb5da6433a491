import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { isOverdue } from '@midrail/rules';
import { buildCheck } from '../../dev/sample/recordBuilder.js';
import { setUpServerFixture } from '../../dev/testing/serverFixture.js';
import { createApiClient } from '../../dev/testing/testOrganisation.js';
import { createCheck, CRITICAL_FAILURE, getJson, sendTwentyAtOnce } from './support/records.js';
import { createOwnerSchedule } from './support/schedules.js';

const { server, context, org } = await setUpServerFixture();
const formatNoon = (date) => `${date}T12:00:00.000Z`;
const formatDayEnd = (date) => `${date}T23:59:59.999Z`;
const pullSchedule = async () => (await getJson(org.api.owner, '/sync/pull')).schedules[0];

/** Moves the server's clock to noon UTC on `date`, with a session that is valid then. */
async function setToday(date) {
  context.clock.setTime(formatNoon(date));
  org.api.owner = await createApiClient(server, org.users.owner);
}

async function createScheduleDueToday(recurrence, today, timeZone = 'UTC') {
  await server.queryRows('UPDATE sites SET time_zone = $2 WHERE id = $1', [org.site.id, timeZone]);
  await setToday(today);
  return createOwnerSchedule(context, org, { recurrence, firstDueDate: today });
}

function buildScheduleFields(schedule, dueDate) {
  return {
    scheduleId: schedule.id,
    scheduleDueAt: formatDayEnd(dueDate),
    submittedAt: context.clock.now().toISOString(),
  };
}

function answerOccurrence(schedule, dueDate, overrides) {
  return createCheck(org.api.owner, org.jsa, { ...buildScheduleFields(schedule, dueDate), ...overrides });
}

async function assertProgress(expectedDueDate, expectedMissedCount = 0) {
  const { nextDue, missedCount } = await pullSchedule();
  assert.deepEqual([nextDue, missedCount], [formatDayEnd(expectedDueDate), expectedMissedCount]);
}

async function listOccurrenceValues(key) {
  return (await pullSchedule()).occurrences.map((occurrence) => occurrence[key]);
}

test('a weekly check that is a day late moves nextDue by seven days', async () => {
  const schedule = await createScheduleDueToday('weekly', '2027-03-01');
  await setToday('2027-03-02');
  await answerOccurrence(schedule, '2027-03-01');
  await assertProgress('2027-03-08');
});

test('the period after a late check can go overdue', async () => {
  const schedule = await createScheduleDueToday('weekly', '2027-03-01');
  await setToday('2027-03-02');
  await answerOccurrence(schedule, '2027-03-01');
  await setToday('2027-03-09');
  const [occurrence] = (await pullSchedule()).occurrences;
  assert.deepEqual([occurrence.dueDate, isOverdue(occurrence, context.clock.now())], ['2027-03-08', true]);
});

test('two checks for one occurrence advance once', async () => {
  const schedule = await createScheduleDueToday('daily', '2027-03-01');
  await answerOccurrence(schedule, '2027-03-01');
  await setToday('2027-03-05');
  await answerOccurrence(schedule, '2027-03-01');
  await assertProgress('2027-03-02');
});

test('twenty simultaneous sends of a failed check give one record, one advance and one set of alerts', async () => {
  const schedule = await createScheduleDueToday('weekly', '2027-03-01');
  await setToday('2027-03-02');
  // Without scheduleDueAt, each send answers the current occurrence, so a second advance would show.
  const check = buildCheck(org.jsa, {
    scheduleId: schedule.id,
    submittedAt: formatNoon('2027-03-02'),
    ...CRITICAL_FAILURE,
  });
  assert.deepEqual(await sendTwentyAtOnce(() => org.api.owner.post('/checks').send(check)), {
    200: 19,
    201: 1,
  });
  await assertProgress('2027-03-08');
  const alerts = await server.queryRows('SELECT user_id FROM alerts WHERE check_id = $1', [check.id]);
  assert.deepEqual(alerts, [{ userId: org.users.supervisor.id }]);
});

test('ten days late on a daily moves to today and counts nine as missed', async () => {
  const schedule = await createScheduleDueToday('daily', '2027-03-01');
  await setToday('2027-03-11');
  await answerOccurrence(schedule, '2027-03-01');
  await assertProgress('2027-03-11', 9);
});

for (const days of [
  [1, 2, 4],
  [4, 2, 1],
  [2, 4, 1],
]) {
  test(`offline daily checks that arrive in the order ${days.join(', ')} leave only day 3 missed`, async () => {
    const schedule = await createScheduleDueToday('daily', '2027-03-01');
    await setToday('2027-03-07');
    for (const day of days) {
      await answerOccurrence(schedule, `2027-03-0${day}`, { submittedAt: formatNoon(`2027-03-0${day}`) });
    }
    await assertProgress('2027-03-05', 1);
  });
}

test('a phone set to next year advances one period', async () => {
  const schedule = await createScheduleDueToday('daily', '2027-03-01');
  await answerOccurrence(schedule, '2027-03-01', { submittedAt: formatNoon('2028-03-01') });
  await assertProgress('2027-03-02');
});

test('a check early in its period answers the occurrence', async () => {
  const schedule = await createScheduleDueToday('weekly', '2027-03-08');
  await setToday('2027-03-02');
  await answerOccurrence(schedule, '2027-03-08');
  await assertProgress('2027-03-15');
});

test('a check before its period began is stored as unscheduled', async () => {
  const schedule = await createScheduleDueToday('weekly', '2027-03-08');
  await setToday('2027-03-01');
  assert.equal((await answerOccurrence(schedule, '2027-03-08')).scheduleId, null);
  await assertProgress('2027-03-08');
});

test("a check by someone other than the schedule's owner is stored as unscheduled", async () => {
  const schedule = await createScheduleDueToday('weekly', '2027-03-01');
  const api = await createApiClient(server, org.users.worker);
  assert.equal(
    (await createCheck(api, org.jsa, buildScheduleFields(schedule, '2027-03-01'))).scheduleId,
    null,
  );
  await assertProgress('2027-03-01');
});

test('a check for an unknown schedule is stored as unscheduled', async () => {
  assert.equal((await answerOccurrence({ id: randomUUID() }, '2027-03-01')).scheduleId, null);
});

for (const dueDate of ['0001-01-01', '9999-12-31']) {
  test(`a check for an occurrence on ${dueDate} is stored as unscheduled`, async () => {
    const schedule = await createScheduleDueToday('daily', '2027-03-01', 'Australia/Sydney');
    assert.equal((await answerOccurrence(schedule, dueDate)).scheduleId, null);
  });
}

test('monthly from 31 January gives 28 February, then 31 March', async () => {
  const schedule = await createScheduleDueToday('monthly', '2027-01-31');
  await answerOccurrence(schedule, '2027-01-31');
  await assertProgress('2027-02-28');
  await setToday('2027-02-28');
  await answerOccurrence(schedule, '2027-02-28');
  assert.deepEqual(await listOccurrenceValues('dueDate'), ['2027-03-31', '2027-04-30', '2027-05-31']);
});

test('a pull lists occurrences for the coming 35 days', async () => {
  await createScheduleDueToday('daily', '2027-03-01');
  assert.equal((await listOccurrenceValues('dueDate')).at(-1), '2027-04-05');
});

test('the end of daylight saving in Sydney moves neither 08:00 nor the end of the day', async () => {
  await createScheduleDueToday('daily', '2027-04-03', 'Australia/Sydney');
  assert.deepEqual((await listOccurrenceValues('remindAt')).slice(0, 2), [
    '2027-04-02T21:00:00.000Z',
    '2027-04-03T22:00:00.000Z',
  ]);
  assert.deepEqual((await listOccurrenceValues('dueAt')).slice(0, 2), [
    '2027-04-03T12:59:59.999Z',
    '2027-04-04T13:59:59.999Z',
  ]);
});

test('the start of daylight saving in New York moves neither 08:00 nor the end of the day', async () => {
  await createScheduleDueToday('weekly', '2027-03-07', 'America/New_York');
  assert.deepEqual((await listOccurrenceValues('remindAt')).slice(0, 2), [
    '2027-03-07T13:00:00.000Z',
    '2027-03-14T12:00:00.000Z',
  ]);
  assert.deepEqual((await listOccurrenceValues('dueAt')).slice(0, 2), [
    '2027-03-08T04:59:59.999Z',
    '2027-03-15T03:59:59.999Z',
  ]);
});
