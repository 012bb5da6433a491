import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { LIMITS } from '@midrail/rules';
import { setUpServerFixture } from '../../dev/testing/serverFixture.js';
import { QUESTION_INDEXES } from '../../dev/testing/testJsa.js';
import { setUserSites } from '../src/services/users.js';
import { createCheck, createStop, getJson, JPEG, postPhoto, sendTwentyAtOnce } from './support/records.js';

const { context, org } = await setUpServerFixture();
const createPhoto = async () => (await postPhoto(org.api.worker).expect(201)).body;
const padJpeg = (byteLength) => Buffer.concat([JPEG], byteLength);

function createCheckWithPhoto(api, { id, checkId }) {
  return createCheck(api, org.jsa, { id: checkId, answerOverrides: { 0: { photoIds: [id] } } });
}

test('a photo is stored without its check and read back unchanged', async () => {
  const { remotePath } = await createPhoto();
  await org.api.worker.get(remotePath).expect('Content-Type', 'image/jpeg').expect(200, JPEG);
});

test('twenty simultaneous sends store one photo', async () => {
  const id = randomUUID();
  assert.deepEqual(await sendTwentyAtOnce(() => postPhoto(org.api.worker, { id })), { 200: 19, 201: 1 });
});

test('a repeat does not replace the content', async () => {
  const photo = await createPhoto();
  await postPhoto(org.api.worker, { id: photo.id, content: padJpeg(4096) }).expect(200, photo);
  await org.api.worker.get(photo.remotePath).expect(200, JPEG);
});

test("someone else's photo id gets 409", async () => {
  await postPhoto(org.api.coworker, await createPhoto()).expect(409);
});

test('a file that is not a JPEG gets 415', async () => {
  await postPhoto(org.api.worker, { content: Buffer.from('<svg/>') }).expect(415, /JPEG/);
});

test('an upload without a file gets 422', async () => {
  await org.api.worker.post('/photos').field({ id: randomUUID(), checkId: randomUUID() }).expect(422, /file/);
});

test('a truncated multipart body gets 400', async () => {
  await org.api.worker
    .post('/photos')
    .set('Content-Type', 'multipart/form-data; boundary=part')
    .send('--part\r\nContent-Disposition: form-data; name="file"; filename="a.jpg"\r\n\r\nabc')
    .expect(400);
});

test('a photo of exactly 5 MB is accepted', async () => {
  await postPhoto(org.api.worker, { content: padJpeg(LIMITS.photoBytes) }).expect(201);
});

test('a photo over 5 MB gets 413 that names the limit', async () => {
  await postPhoto(org.api.worker, { content: padJpeg(LIMITS.photoBytes + 1) }).expect(413, /5 MB/);
});

test("a supervisor reads a photo only once it is in the uploader's check", async () => {
  const photo = await createPhoto();
  await org.api.supervisor.get(photo.remotePath).expect(404);
  await createCheckWithPhoto(org.api.worker, photo);
  await org.api.supervisor.get(photo.remotePath).expect(200);
});

test("a control's owner reads the photo of a stop on that control", async () => {
  const { id, checkId, remotePath } = await createPhoto();
  await createStop(org.api.worker, org.jsa, {
    questionIndex: QUESTION_INDEXES.stopControl,
    checkId,
    photoIds: [id],
  });
  await org.api.owner.get(remotePath).expect(200);
});

test("naming someone else's photo in a record does not make it readable", async () => {
  const photo = await createPhoto();
  await createCheckWithPhoto(org.api.coworker, photo);
  await createStop(org.api.coworker, org.jsa, { checkId: photo.checkId, photoIds: [photo.id] });
  await org.api.coworker.get(photo.remotePath).expect(404);
});

test("leaving a site ends access to one's own photos there", async () => {
  const photo = await createPhoto();
  await createCheckWithPhoto(org.api.worker, photo);
  await setUserSites(context, org.admin, org.users.worker.id, []);
  await org.api.worker.get(photo.remotePath).expect(404);
});

test('a check lists each photo as uploaded, pending or lost', async () => {
  const { id, checkId } = await createPhoto();
  const photoIds = [id, randomUUID(), randomUUID()];
  await createCheck(org.api.worker, org.jsa, {
    id: checkId,
    answerOverrides: { 0: { photoIds } },
    lostPhotoIds: [photoIds[2]],
  });
  const { photos } = await getJson(org.api.supervisor, `/checks/${checkId}`);
  assert.deepEqual(
    photos.map((photo) => photo.uploadState),
    ['uploaded', 'pending', 'lost'],
  );
});

test('a lost photo still counts as evidence', async () => {
  const photoIds = [randomUUID()];
  const answerOverrides = { [QUESTION_INDEXES.ordinaryControl]: { value: 'no', photoIds } };
  const { result } = await createCheck(org.api.worker, org.jsa, { answerOverrides, lostPhotoIds: photoIds });
  assert.equal(result, 'fail');
});
