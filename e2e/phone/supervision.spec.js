import { expect, FAILED_REQUEST_LOG, test } from '../support/fixtures.js';
import { listNewStops } from '../support/records.js';

const VALVE_STOP_ROW = /^Stop: Feed valves locked and tagged/;

test('a supervisor resolves an open stop with a note, and the worker sees it in History', async ({
  phone,
  openPhone,
  server,
}) => {
  await phone.raiseValveStop();
  await phone.tapButton('Record and pause');

  const supervisor = await openPhone('supervisor');
  await supervisor.tapButton('Team Review');
  await supervisor.tapRow(VALVE_STOP_ROW);
  await supervisor.tapButton('Resolve');
  await supervisor.getField('Note').fill('Lock fitted and tested.');
  await supervisor.tapButton('Mark resolved');
  await supervisor.expectText('Resolved by Priya Nair');
  expect(await listNewStops(server)).toMatchObject([{ status: 'resolved', linkedCheckId: null }]);

  await phone.returnToForeground();
  await phone.tapButton(/^History/);
  await expect(phone.getButton(VALVE_STOP_ROW)).toContainText(
    /Resolved.*Priya Nair: Lock fitted and tested\./,
  );
});

test('Stop Work says truthfully who knows', async ({ phone, openPhone, pages }) => {
  pages.allowConsoleError(FAILED_REQUEST_LOG);
  await phone.setOffline(true);
  await phone.raiseValveStop('Your supervisor has not been told yet');
  await phone.setOffline(false);
  await phone.expectText('Sent. No one has seen it yet');

  const supervisor = await openPhone('supervisor');
  await supervisor.tapButton('Alerts, 2 new');
  await supervisor.tapRow(/^Work stopped: Tank entry Today/);
  await supervisor.expectText('Seen by Priya Nair');
  await phone.returnToForeground();
  await phone.expectText(/^Seen by Priya Nair at \d\d:\d\d/);
});

test('a background sync notifies the supervisor, and the notification opens the stop', async ({
  phone,
  openPhone,
}) => {
  const supervisor = await openPhone('supervisor');
  const findNotification = () =>
    supervisor.listDeviceCalls('showNotification').find(({ title }) => title === 'Work stopped: Tank entry');
  await phone.raiseValveStop();
  await supervisor.page.evaluate(() => window.dispatchEvent(new Event('backgroundsync')));
  await expect.poll(findNotification).toBeDefined();
  await supervisor.tapNotification(findNotification());
  await expect(supervisor.getButton('Resolve')).toBeVisible();
});

test("the supervisor's open stop page shows evidence that arrives later", async ({
  phone,
  openPhone,
  server,
}) => {
  await phone.raiseValveStop();
  const supervisor = await openPhone('supervisor');
  await supervisor.tapButton('Open the stop');
  await supervisor.expectText('Seen by Priya Nair');
  await phone.tapButton('Add a comment or photo');
  await phone.getField('Comment').fill('The lock has been cut.');
  await expect.poll(() => listNewStops(server)).toMatchObject([{ comment: 'The lock has been cut.' }]);
  await supervisor.returnToForeground();
  await supervisor.expectText('The lock has been cut.');
});

test('others at the site see a notice of the stop, without a name', async ({ phone, openPhone }) => {
  await phone.raiseValveStop();
  const contractor = await openPhone('contractor');
  await contractor.openJsa('Tank entry');
  await contractor.expectText('Work is stopped: Feed valves locked and tagged');
  await expect(contractor.page.getByText('Dana')).toHaveCount(0);
});

test('Team Review filters by result and person, and opens a check with its photo', async ({ openPhone }) => {
  const supervisor = await openPhone('supervisor');
  await supervisor.tapButton('Team Review');
  await supervisor.selectOption('Result', 'Fail');
  await supervisor.selectOption('Person', 'Dana Kowalski');
  await expect(supervisor.getButton(/North Quarry/)).toHaveCount(1);
  await supervisor.tapRow(/Dana Kowalski.*Fail$/);
  await supervisor.expectPhotoLoaded('Photo 1 of 1');
});

test('a photo that is still on its way says so', async ({ phone, openPhone, server, pages }) => {
  pages.allowConsoleError(FAILED_REQUEST_LOG);
  server.interceptor = (request, response, next) =>
    request.path === '/photos' ? response.sendStatus(503) : next();
  await phone.raiseValveStop();
  await phone.tapButton('Add a comment or photo');
  await phone.addPhoto();
  await expect.poll(() => listNewStops(server)).toMatchObject([{ revision: 2 }]);

  const supervisor = await openPhone('supervisor');
  await supervisor.tapButton('Open the stop');
  await supervisor.expectText('Photo on its way');
});

test('Team Review loads further pages', async ({ openPhone, server }) => {
  server.interceptor = (request, _response, next) => {
    if (request.path === '/team-review') request.url += `${request.url.includes('?') ? '&' : '?'}limit=2`;
    next();
  };
  const supervisor = await openPhone('supervisor');
  await supervisor.tapButton('Team Review');
  await supervisor.tapButton('Show more');
  await expect(supervisor.getButton(/North Quarry/)).toHaveCount(4);
});
