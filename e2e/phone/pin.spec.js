import { expect, FAILED_REQUEST_LOG, test } from '../support/fixtures.js';
import { TANK_ENTRY_ANSWERS } from '../support/PhoneDriver.js';
import { getLatestCheck } from '../support/records.js';

const OTHER_SITE_PIN = '615228';

test('PIN 482913 lists the JSAs and controls linked to its asset', async ({ phone }) => {
  await phone.enterPin('482913');
  await expect(phone.getButton(/questions$/)).toHaveText([/Tank entry/, /Work at height/]);
  await phone.expectText('Feed valves locked and tagged');
});

test('a check started from a pasted "482 913" records the asset', async ({ phone, server }) => {
  await phone.enterPin('482 913');
  await phone.tapRow(/^Tank entry/);
  await phone.tapButton('Start verification');
  await phone.answerQuestions(TANK_ENTRY_ANSWERS);
  await phone.submitCheck();
  expect(await getLatestCheck(server)).toMatchObject({ assetName: 'Tank T-204' });
});

for (const connection of ['online', 'offline']) {
  test(`a contractor is refused the PIN of another site while ${connection}`, async ({
    openPhone,
    pages,
  }) => {
    pages.allowConsoleError(FAILED_REQUEST_LOG);
    const phone = await openPhone('contractor');
    await phone.setOffline(connection === 'offline');
    await phone.enterPin(OTHER_SITE_PIN);
    await phone.expectText('Not available for your sites.');
    await phone.getField('6-digit PIN').fill('999999');
    await phone.expectText('No asset found for this code.');
  });
}

test('with the camera denied, a banner opens the settings', async ({ phone }) => {
  await phone.tapButton('Scan/PIN');
  await phone.tapButton('Open settings');
  await expect.poll(() => phone.listDeviceCalls('openSettings')).toHaveLength(1);
});
