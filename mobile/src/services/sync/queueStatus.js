import { getAccount } from '../../storage/accounts.js';
import { findPhoto, updatePhotoUploadState } from '../../storage/photos.js';
import {
  countUnsentItems,
  deleteItem,
  listCompletedItems,
  listUnsentItems,
  resetUnsentItems,
} from '../../storage/syncItems.js';

const COMPLETED_ITEM_COUNT = 30;

/** What the Sync screen shows of the queue, and what the user can do about it. */
export function createQueueStatus({ userId, database }, { sync, stopWork }) {
  async function readQueue(sql) {
    const { lastSyncedAt } = await getAccount(sql, userId);
    return {
      lastSyncedAt,
      unsentItems: await listUnsentItems(sql, userId),
      completedItems: await listCompletedItems(sql, userId, COMPLETED_ITEM_COUNT),
    };
  }

  /** Gives failed items five new attempts, and sends everything without waiting for its backoff. */
  async function retryItems() {
    await database.write((sql) => resetUnsentItems(sql, userId));
    await sync.syncNow();
  }

  /** Lets a check go without a photo that is gone or was refused. The photo keeps its id and shows as lost. */
  async function skipPhoto(photoId) {
    await database.write(async (sql) => {
      const photo = await findPhoto(sql, userId, photoId);
      if (photo.uploadState !== 'failed') return;
      await updatePhotoUploadState(sql, photoId, 'lost');
      await deleteItem(sql, photoId);
    });
    await stopWork.resendStopsWithPhoto(photoId);
    await sync.processQueue();
  }

  return {
    countUnsentItems: () => database.read((sql) => countUnsentItems(sql, userId)),
    getQueue: () => database.read(readQueue),
    retryItems,
    skipPhoto,
  };
}
