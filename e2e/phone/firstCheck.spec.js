import { ACCOUNTS } from '../../dev/sample/accounts.js';
import { expect, FAILED_REQUEST_LOG, test } from '../support/fixtures.js';
import { TANK_ENTRY_ANSWERS } from '../support/PhoneDriver.js';
import { getLatestCheck, listNewStops } from '../support/records.js';

test("signing in opens Home, and Find lists the published JSAs of the user's sites", async ({
  openPhone,
}) => {
  const phone = await openPhone('contractor');
  await phone.tapButton('Find');
  await expect(phone.getButton(/ · /)).toHaveText([
    /Control system software change/,
    /Conveyor isolation/,
    /Tank entry/,
    /Work at height/,
  ]);
});

test('Find forgives a typo', async ({ phone }) => {
  await phone.tapButton('Find');
  await phone.getField('Search JSAs').pressSequentially('convayor');
  await expect(phone.getButton(/ · /)).toHaveText([/Conveyor isolation/]);
});

test('Find filters by site', async ({ phone }) => {
  await phone.tapButton('Find');
  await phone.selectOption('Site', 'Harbour Terminal');
  await expect(phone.getButton(/ · /)).toHaveText([/Forklift pre-start/, /Hot work/]);
});

test('a wrong password is refused and the email stays', async ({ openPhone, pages }) => {
  pages.allowConsoleError(FAILED_REQUEST_LOG);
  const phone = await openPhone();
  await phone.submitSignIn({ email: ACCOUNTS.worker.email, password: 'not the password' });
  await phone.expectText('Email or password incorrect.');
  await expect(phone.getField('Email')).toHaveValue(ACCOUNTS.worker.email);
});

test('"No" on a control blocks Next and asks for evidence', async ({ phone }) => {
  await phone.startTankEntryAt(3);
  await phone.answerQuestions(['No']);
  await phone.expectQuestion(3);
  await phone.expectText('Add a comment or a photo to continue.');
  await expect(phone.getField('Comment')).toBeFocused();
});

test('"No" on a stop-work question stores an open stop that needs an adviser', async ({ phone, server }) => {
  await phone.startTankEntryAt(2);
  await phone.enterAnswer('No');
  await phone.expectStopWork();
  await phone.expectText('Feed valves locked and tagged');
  await expect.poll(() => listNewStops(server)).toMatchObject([{ status: 'open' }]);

  await phone.resumeWork('   ');
  await phone.expectText('Enter the name of the person who advised you.');
  await phone.getField('Who advised you?').fill('Priya Nair');
  await phone.tapButton('Resume check');
  await phone.expectQuestion(2);
});

test('with location denied, the check is stored without coordinates and flagged', async ({
  openPhone,
  server,
}) => {
  const phone = await openPhone('worker', { permissions: [] });
  await phone.startTankEntryAt(12);
  await phone.tapButton('Submit');
  await phone.expectText('Submitted and sent');
  await phone.expectText('No location recorded');
  expect(await getLatestCheck(server)).toMatchObject({
    locationMissing: true,
    lat: null,
    lng: null,
    result: 'pass',
  });
});

test('a stopped check reaches PostgreSQL with its answers, photo and stop', async ({ phone, server }) => {
  await phone.startTankEntryAt(2);
  await phone.enterAnswer('No');
  await phone.tapButton('Add a comment or photo');
  await phone.addPhoto();
  await phone.resumeWork('Priya Nair');
  await phone.tapButton('Next');
  await phone.answerQuestions(TANK_ENTRY_ANSWERS.slice(2));
  await phone.expectText('Result: Stopped');
  await phone.tapButton('Submit');
  await phone.expectText('Submitted and sent');

  const check = await getLatestCheck(server);
  expect(check).toMatchObject({ result: 'stopped', lat: -32.9283, photos: [{ uploadState: 'uploaded' }] });
  expect(check.answers).toHaveLength(TANK_ENTRY_ANSWERS.length);
  expect(check.answers[1]).toMatchObject({ value: 'no', photoIds: [check.photos[0].id] });
  expect(check.stopEvents).toMatchObject([{ adviser: 'Priya Nair', photoIds: [check.photos[0].id] }]);
});
