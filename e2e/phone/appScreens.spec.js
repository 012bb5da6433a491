import QRCode from 'qrcode';
import { FAKE_CAMERA_OPTIONS, showToCamera } from '../support/fakeCamera.js';
import { expect, FAILED_REQUEST_LOG, test } from '../support/fixtures.js';
import { defineScreenTour } from '../support/screenTour.js';

test.use(FAKE_CAMERA_OPTIONS);

defineScreenTour("a worker's screens hold", 'worker', async ({ phone, inspectScreen }) => {
  await phone.expectText('No checks due. Scan an asset or search for a JSA to start.');
  await inspectScreen('home-empty');
  await phone.openTab('Recent');
  await phone.expectText('Synced');
  await inspectScreen('home-recent');
  await phone.tapButton('Find');
  await inspectScreen('find');
  await phone.getField('Search JSAs').fill('t204');
  await inspectScreen('find-asset');
  await phone.getField('Search JSAs').fill('submarine');
  await inspectScreen('find-empty');
  await phone.tapButton('Back');
  await showToCamera(phone.page, await QRCode.toBuffer('unknown', { width: 140 }));
  await phone.tapButton('Scan/PIN');
  await phone.expectText('No asset found for this code.');
  await inspectScreen('scan');
  await phone.getField('6-digit PIN').fill('482913');
  await phone.expectText('PIN 482 913');
  await inspectScreen('asset');
  await phone.tapButton('Back');
  await phone.tapButton('Back');
  await phone.tapButton(/^History/);
  await inspectScreen('history');
  await phone.selectOption('Result', 'Stopped');
  await inspectScreen('history-stops');
  await phone.tapRow(/^Stop:/);
  await inspectScreen('stop-resolved');
  await phone.tapButton('Back');
  await phone.selectOption('Date', 'Today');
  await inspectScreen('history-empty');
  await phone.tapButton('Back');
  await phone.tapButton(/^Profile/);
  await inspectScreen('profile');
  await phone.tapRow(/^Change password/);
  await phone.tapButton('Save password');
  await inspectScreen('profile-password');
  await phone.tapButton('Close');
  await phone.tapButton('Sign out');
  await inspectScreen('profile-sign-out');
  await phone.tapButton('Sign out');
  await phone.expectText('Check the controls');
  await inspectScreen('sign-in');
  await phone.tapButton('Sign in');
  await inspectScreen('sign-in-errors');
});

defineScreenTour(
  "a supervisor's screens hold",
  'supervisor',
  async ({ phone, inspectScreen, server, pages }) => {
    pages.allowConsoleError(FAILED_REQUEST_LOG);
    await inspectScreen('home-supervisor');
    await phone.tapButton('Team Review');
    await phone.expectText('To resolve');
    await inspectScreen('team-review');
    await phone.tapRow(/^Stop:/);
    await phone.expectText('Seen by Priya Nair');
    await inspectScreen('stop-open');
    await phone.tapButton('Resolve');
    await phone.tapButton('Mark resolved');
    await inspectScreen('stop-resolve');
    await phone.tapButton('Close');

    let releaseReplies;
    const repliesReleased = new Promise((resolve) => (releaseReplies = resolve));
    server.interceptor = (request, response, next) =>
      request.path === '/team-review' ? repliesReleased.then(() => response.sendStatus(500)) : next();
    await phone.page.reload();
    await phone.tapButton('Team Review');
    await inspectScreen('team-review-loading');
    releaseReplies();
    await phone.expectText('This could not be loaded');
    await inspectScreen('team-review-error');
    await phone.tapButton('Back');

    await phone.setOffline(true);
    await phone.tapButton('Team Review');
    await phone.expectText('You are offline');
    await inspectScreen('team-review-offline');
    await phone.tapButton('Back');
    await phone.tapButton(/^Alerts/);
    await phone.tapRow(/^Work stopped/);
    await phone.expectText('This may be out of date');
    await inspectScreen('stop-offline');
  },
);

defineScreenTour("a control owner's screens hold", 'owner', async ({ phone, inspectScreen }) => {
  await phone.expectText('3 checks due');
  await inspectScreen('home-due');
  await phone.tapButton('My Schedule');
  await inspectScreen('schedule');
  await phone.tapButton('Back');
  await phone.tapButton(/^Alerts/);
  await inspectScreen('alerts');
  await phone.page.evaluate(() => localStorage.setItem('notificationPermission', 'undetermined'));
  await phone.returnToForeground();
  await phone.expectText('Notifications are off');
  await inspectScreen('alerts-permission');
});

defineScreenTour('the Sync screen holds', 'admin', async ({ phone, inspectScreen, server, pages }) => {
  pages.allowConsoleError(FAILED_REQUEST_LOG);
  await phone.tapButton('Alerts');
  await inspectScreen('alerts-empty');
  await phone.tapButton('Back');
  await phone.tapButton('Sync: All sent');
  await inspectScreen('sync-empty');
  await phone.tapButton('Back');
  await phone.setOffline(true);
  await phone.raiseValveStop('not been told');
  await phone.tapButton('Add a comment or photo');
  await phone.addPhoto();
  await phone.tapButton('Record and pause');
  await inspectScreen('home-offline');
  await phone.tapButton('Sync: 2 to send');
  await inspectScreen('sync-offline');

  server.interceptor = (request, response, next) =>
    request.path === '/stop-events' ? response.sendStatus(503) : next();
  await phone.setOffline(false);
  await expect(async () => {
    await phone.returnToForeground();
    await expect(phone.getText('1 item failed')).toBeVisible({ timeout: 300 });
  }).toPass({ intervals: [0] });
  await inspectScreen('sync-failed');
  await phone.tapButton('Back');
  await phone.expectText('1 not sent');
  await inspectScreen('home-sync-failed');
});
