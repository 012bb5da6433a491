import jpeg from 'jpeg-js';
import { expect, test } from '../support/fixtures.js';
import { buildPhotoFile } from '../support/PhoneDriver.js';

// An APP1 segment whose only EXIF tag is Orientation = 6 (rotate 90 degrees clockwise).
const ROTATED_EXIF_SEGMENT = Buffer.from(
  'ffe10022457869660000' + '4d4d002a00000008' + '0001' + '011200030000000100060000' + '00000000',
  'hex',
);

/** Attaches `file` to a stop, which uploads it at once, and returns the stored image's size. */
async function uploadPhoto({ phone, server }, file) {
  const listUploads = () =>
    server.queryRows("SELECT content FROM photos WHERE received_at > now() - interval '1 hour'");
  await phone.startTankEntryAt(1);
  await phone.addPhoto(file);
  await phone.enterAnswer('No');
  await expect.poll(listUploads).toHaveLength(1);
  const { width, height } = jpeg.decode((await listUploads())[0].content);
  return { width, height };
}

test('a large sideways photo is stored upright, at 1600 px', async ({ phone, server }) => {
  const file = buildPhotoFile({ width: 2000, height: 1000 });
  const buffer = Buffer.concat([file.buffer.subarray(0, 2), ROTATED_EXIF_SEGMENT, file.buffer.subarray(2)]);
  expect(await uploadPhoto({ phone, server }, { ...file, buffer })).toEqual({ width: 800, height: 1600 });
});

test('a small photo is not enlarged', async ({ phone, server }) => {
  const size = { width: 320, height: 200 };
  expect(await uploadPhoto({ phone, server }, buildPhotoFile(size))).toEqual(size);
});

test('a sixth photo is refused, and the first five are kept', async ({ phone }) => {
  await phone.startTankEntryAt(1);
  await phone.choosePhotos(Array(6).fill(buildPhotoFile()));
  await expect(phone.page.getByRole('alert')).toContainText('An answer can have up to 5 photos.');
  await expect(phone.getButton(/^Photo \d of 5$/)).toHaveCount(5);
});

test('a file that is no picture is refused, and the picture beside it is kept', async ({ phone }) => {
  await phone.startTankEntryAt(1);
  await phone.choosePhotos([{ ...buildPhotoFile(), buffer: Buffer.from('plain text') }, buildPhotoFile()]);
  await phone.expectText('That file could not be read as a picture.');
  await expect(phone.getButton('Photo 1 of 1')).toBeVisible();
});

test('removing the only evidence blocks Next again', async ({ phone }) => {
  await phone.startTankEntryAt(3);
  await phone.enterAnswer('No');
  await phone.addPhoto();
  await phone.tapButton('Photo 1 of 1');
  await phone.tapButton('Remove photo');
  await phone.tapButton('Yes, remove it');
  await phone.tapButton('Next');
  await phone.expectText('Add a comment or a photo to continue.');
  await phone.expectQuestion(3);
});

test("a photo's error does not follow to the next question", async ({ phone }) => {
  await phone.startTankEntryAt(1);
  await phone.choosePhotos({ ...buildPhotoFile(), buffer: Buffer.from('plain text') });
  await phone.expectText('That file could not be read as a picture.');
  await phone.answerQuestions(['Yes']);
  await phone.expectQuestion(2);
  await expect(phone.page.getByRole('alert')).toHaveCount(0);
});
