import { expect, test } from '../support/fixtures.js';

async function openFailedCheck(phone) {
  await phone.tapButton(/^History/);
  await phone.selectOption('Result', 'Fail');
  await phone.tapRow(/^Tank entry.*Fail/);
}

test('a new phone shows an earlier check, read-only and with its photo', async ({ phone }) => {
  await openFailedCheck(phone);
  await phone.expectPhotoLoaded('Photo 1 of 1');
  await expect(phone.getButton(/^Edit|^Submit|^\d+\. /)).toHaveCount(0);
});

test('a record is shared as a PDF with its photo inlined', async ({ phone }) => {
  await openFailedCheck(phone);
  await phone.tapButton('Share as PDF');
  await expect.poll(() => phone.listDeviceCalls('sharePdf')).toHaveLength(1);
  const [{ html }] = phone.listDeviceCalls('sharePdf');
  expect(html).toContain('Drain valve is seized half open.');
  expect(html).toContain('data:image/jpeg;base64,/9j/');
});

test('History filters by site', async ({ phone }) => {
  await phone.tapButton(/^History/);
  await phone.selectOption('Site', 'Harbour Terminal');
  await expect(phone.getButton(/Harbour Terminal Pass/).first()).toBeVisible();
  await expect(phone.getButton(/North Quarry/)).toHaveCount(0);
});

test('History filters by date', async ({ phone }) => {
  await phone.startTankEntryAt(12);
  await phone.submitCheck();
  await phone.tapButton(/^History/);
  await phone.selectOption('Date', 'Today');
  await expect(phone.getButton(/Synced$/)).toHaveCount(1);
});

test('Recent lists the last 10 checks', async ({ phone }) => {
  await phone.openTab('Recent');
  await expect(phone.getButton(/Synced$/)).toHaveCount(10);
});
