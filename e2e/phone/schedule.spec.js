import { DateTime } from 'luxon';
import { expect, FAILED_REQUEST_LOG, test } from '../support/fixtures.js';

const WEEKLY_ROW = /^Conveyor guard interlock/;
const DANGER_COLOR = 'rgb(185, 28, 28)';

async function getWeeklyDueDate(server) {
  const [{ nextDueDate }] = await server.queryRows(
    "SELECT next_due_date FROM schedule_records WHERE recurrence = 'weekly'",
  );
  return DateTime.fromISO(nextDueDate);
}

async function completeWeeklyCheck(phone, expectedDelivery) {
  await phone.tapRow(WEEKLY_ROW);
  await phone.answerQuestions(['Yes']);
  await phone.expectText('Your scheduled control');
  await phone.answerQuestions(Array(6).fill('Yes'));
  await phone.submitCheck(expectedDelivery);
  await phone.openTab('Due');
  await phone.expectText('Brakes tested');
}

test('a weekly check due yesterday is red, and submitting it moves it on by 7 days', async ({
  openPhone,
  server,
}) => {
  const phone = await openPhone('owner');
  const dueDate = await getWeeklyDueDate(server);
  await expect(phone.getText(/^Overdue by 1 day · Weekly/)).toHaveCSS('color', DANGER_COLOR);
  await completeWeeklyCheck(phone);
  await expect(phone.getButton(WEEKLY_ROW)).toHaveCount(0);
  expect((await getWeeklyDueDate(server)).diff(dueDate, 'days').days).toBe(7);
});

test('submitting offline also takes the row off Due', async ({ openPhone, pages }) => {
  pages.allowConsoleError(FAILED_REQUEST_LOG);
  const phone = await openPhone('owner');
  await phone.setOffline(true);
  await completeWeeklyCheck(phone, 'Submitted, waiting to send');
  await expect(phone.getButton(WEEKLY_ROW)).toHaveCount(0);
});

test('a check before its period says beforehand that it counts as unscheduled', async ({ openPhone }) => {
  const phone = await openPhone('owner');
  await phone.tapRow(/^Brakes tested/);
  await phone.answerQuestions(['Yes', 'Yes', '900', 'Yes', 'Yes', 'Yes']);
  await phone.submitCheck();
  await phone.tapButton('My Schedule');
  await phone.tapRow(/^Brakes tested/);
  await phone.expectText('counts as unscheduled');
});

test('tapping an 08:00 reminder opens its check', async ({ openPhone }) => {
  const phone = await openPhone('owner');
  const findReminder = () =>
    phone
      .listDeviceCalls('replaceReminders')
      .at(-1)
      ?.find(({ title }) => title.endsWith('Brakes tested'));
  await expect.poll(findReminder).toBeDefined();
  expect(DateTime.fromISO(findReminder().remindAt).toFormat('HH:mm')).toBe('08:00');
  await phone.tapNotification(findReminder());
  await phone.expectText('Question 1 of 6');
});
