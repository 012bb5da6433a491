import assert from 'node:assert/strict';
import { test } from 'node:test';
import { DAY_MS, isListedAsDue, isOverdue } from '@midrail/rules';
import { retireJsa } from '@midrail/server/src/services/jsas.js';
import { createSchedule } from '@midrail/server/src/services/schedules.js';
import { setUpServerFixture } from '../../../dev/testing/serverFixture.js';
import { createSignedInPhone } from '../../../dev/testing/testPhone.js';

const FIRST_DUE_DATE = '2040-03-05';

const { server, context, org } = await setUpServerFixture();

/** Returns the owner's phone at 07:00 on the first due date, with `scheduleCount` schedules pulled. */
async function signInOwner(recurrence, scheduleCount = 1) {
  context.clock.setTime(`${FIRST_DUE_DATE}T07:00:00Z`);
  const { jsa, admin, users } = org;
  const schedule = {
    jsaId: jsa.id,
    controlId: jsa.questions[1].controlId,
    ownerUserId: users.owner.id,
    recurrence,
    firstDueDate: FIRST_DUE_DATE,
  };
  for (let count = 0; count < scheduleCount; count += 1) await createSchedule(context, admin, schedule);
  const phone = await createSignedInPhone(server, users.owner);
  await phone.syncNow();
  return phone;
}

async function getSchedule(phone) {
  return (await phone.services.schedules.listSchedules())[0];
}

async function submitNextOccurrence(phone) {
  const { id, occurrences } = await getSchedule(phone);
  await phone.submitCheck(org.jsa, { scheduleId: id, scheduleDueAt: occurrences[0].dueAt });
  await phone.syncNow();
}

async function advanceDays(phone, dayCount) {
  context.clock.advanceTime(dayCount * DAY_MS);
  await phone.clock.advanceTime(dayCount * DAY_MS);
}

test('a daily schedule is due again each day while offline, and three days sync with none missed', async () => {
  const phone = await signInOwner('daily');
  const isDue = async () => isListedAsDue(await getSchedule(phone), phone.clock.now());
  await phone.setOnline(false);
  for (let day = 0; day < 3; day += 1) {
    assert.equal(await isDue(), true);
    await submitNextOccurrence(phone);
    assert.equal(await isDue(), false);
    await advanceDays(phone, 1);
  }
  await phone.setOnline(true);
  await phone.syncNow();
  await phone.services.sync.pullNow();
  const { nextDue, missedCount } = await getSchedule(phone);
  assert.deepEqual([nextDue, missedCount], ['2040-03-08T23:59:59.999Z', 0]);
});

test('the period after a late check can go overdue offline', async () => {
  const phone = await signInOwner('weekly');
  await phone.setOnline(false);
  await advanceDays(phone, 2);
  await submitNextOccurrence(phone);
  await advanceDays(phone, 6);
  const [next] = (await getSchedule(phone)).occurrences;
  assert.deepEqual([next.dueDate, isOverdue(next, phone.clock.now())], ['2040-03-12', true]);
});

test('an occurrence answered by a phone whose clock ran ahead is due again once the server says so', async () => {
  const phone = await signInOwner('daily');
  await submitNextOccurrence(phone);
  await phone.clock.advanceTime(DAY_MS);
  await submitNextOccurrence(phone);
  assert.equal((await getSchedule(phone)).occurrences[0].dueDate, '2040-03-06');
});

test('200 schedules give 60 reminders, the soonest first', async () => {
  const phone = await signInOwner('daily', 200);
  assert.deepEqual(
    phone.hardware.reminders.map(({ remindAt }) => remindAt),
    Array(60).fill('2040-03-05T08:00:00.000Z'),
  );
});

test('answering an occurrence cancels its reminder', async () => {
  const phone = await signInOwner('weekly');
  await submitNextOccurrence(phone);
  assert.equal(phone.hardware.reminders[0].remindAt, '2040-03-12T08:00:00.000Z');
});

test('a suspended schedule loses its reminders', async () => {
  const phone = await signInOwner('weekly');
  await retireJsa(context, org.admin, org.jsa.id);
  await phone.syncNow();
  assert.deepEqual(phone.hardware.reminders, []);
});
