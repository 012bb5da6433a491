import QRCode from 'qrcode';
import { FAKE_CAMERA_OPTIONS, showToCamera } from '../support/fakeCamera.js';
import { expect, test } from '../support/fixtures.js';

test.use(FAKE_CAMERA_OPTIONS);

async function scanQrCode(phone, qrValue) {
  await showToCamera(phone.page, await QRCode.toBuffer(qrValue, { width: 200 }));
  await phone.tapButton('Scan/PIN');
}

test("scanning an asset's QR code lists its JSAs", async ({ phone }) => {
  await scanQrCode(phone, 'REDGUM-482913');
  await expect(phone.getButton(/^Tank entry/)).toBeVisible();
});

test('scanning an unknown QR code finds no asset, and never opens it as a link', async ({
  phone,
  server,
}) => {
  await scanQrCode(phone, `${server.url}/health`);
  await phone.expectText('No asset found for this code.');
  expect(
    phone.page
      .context()
      .pages()
      .map((page) => page.url()),
  ).toEqual([`${server.url}/`]);
});
