import { DAY_MS, getPhotoPath } from '@midrail/rules';
import { clearPhotoFileName, findPhoto, listExpiredPhotoFiles } from '../storage/photos.js';
import { buildPhotoFileName } from './checks/photoEvidence.js';

const LOCAL_RETENTION_MS = 30 * DAY_MS;

/** Finds a photo on the phone or on the server, and frees old local copies. */
export function createPhotoLibrary({ userId, database, device, backend, getToken, clock }) {
  /** Resolves to `{ source }` for an image component, or `{ absence: 'lost' }`. */
  async function locatePhoto(photoId) {
    const photo = await database.read((sql) => findPhoto(sql, userId, photoId));
    const uri = await device.photoFiles.findUri(buildPhotoFileName(userId, photoId));
    if (uri && photo?.uploadState !== 'lost') return { source: { uri } };
    if (photo && !photo.remotePath) return { absence: 'lost' };
    return { source: backend.getPhotoSource(await getToken(), getPhotoPath(photoId)) };
  }

  /** Covers every user of the phone, because one who has signed out may never sync on it again. */
  async function deleteExpiredFiles() {
    const photos = await database.read((sql) => listExpiredPhotoFiles(sql, clock.now() - LOCAL_RETENTION_MS));
    for (const { id, fileName } of photos) {
      await device.photoFiles.deleteFile(fileName);
      await database.write((sql) => clearPhotoFileName(sql, id), { isSilent: true });
    }
  }

  return { locatePhoto, deleteExpiredFiles };
}
