import { getPhotoPath } from '@midrail/rules';
import { ConflictError, NotFoundError, UnsupportedMediaError } from '../errors.js';
import {
  findCheckWithPhoto,
  findPhoto,
  findPhotoContent,
  insertPhoto,
  listStopsWithPhoto,
  listUserPhotos,
} from '../queries/photos.js';
import { createFieldError } from '../validation.js';
import { canReadCheck, canReadStop } from './recordAccess.js';

const JPEG_SIGNATURE = Buffer.from([0xff, 0xd8, 0xff]);

function describeStoredPhoto({ id, checkId, takenAt }) {
  return { id, checkId, takenAt, remotePath: getPhotoPath(id), uploadState: 'uploaded' };
}

/** Stores a JPEG once. Returns `{ photo, isNew }`. */
export async function storePhoto({ pool, clock }, user, upload) {
  if (!upload.content) throw createFieldError('file', 'The multipart field "file" is required.');
  if (!upload.content.subarray(0, JPEG_SIGNATURE.length).equals(JPEG_SIGNATURE)) {
    throw new UnsupportedMediaError();
  }
  const isNew = await insertPhoto(pool, { ...upload, userId: user.id, receivedAt: clock.now() });
  const photo = await findPhoto(pool, upload.id);
  if (photo.userId !== user.id) throw new ConflictError();
  return { photo: describeStoredPhoto(photo), isNew };
}

async function canReadPhoto(context, user, photo) {
  const check = await findCheckWithPhoto(context.pool, photo);
  const stops = await listStopsWithPhoto(context.pool, photo);
  if (!check && stops.length === 0) return photo.userId === user.id;

  const permissions = await Promise.all([
    canReadCheck(context.pool, user, check),
    ...stops.map((stop) => canReadStop(context.pool, user, stop)),
  ]);
  return permissions.includes(true);
}

export async function readPhotoContent(context, user, photoId) {
  const photo = await findPhoto(context.pool, photoId);
  if (!photo || !(await canReadPhoto(context, user, photo))) throw new NotFoundError();
  return findPhotoContent(context.pool, photoId);
}

/** Describes each of a record's `photoIds` as 'uploaded', 'pending' or 'lost'. Only uploads by `userId` count. */
export async function describePhotos({ pool }, { userId, photoIds, lostPhotoIds }) {
  if (photoIds.length === 0) return [];
  const storedPhotos = await listUserPhotos(pool, userId, photoIds);
  const photosById = new Map(storedPhotos.map((photo) => [photo.id, describeStoredPhoto(photo)]));
  return photoIds.map(
    (id) =>
      photosById.get(id) ?? {
        id,
        remotePath: null,
        uploadState: lostPhotoIds.includes(id) ? 'lost' : 'pending',
      },
  );
}
