import { getAccount } from '../../storage/accounts.js';
import { markPhotoLost } from '../../storage/photos.js';
import {
  countUnsentItems,
  deleteItem,
  listCompletedItems,
  listUnsentItems,
  resetUnsentItems,
} from '../../storage/syncItems.js';
import { SAVE_FAILED_MESSAGE, UserError } from '../userError.js';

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
    if (!(await database.write((sql) => markPhotoLost(sql, userId, photoId)))) return;
    if (!(await stopWork.resendStopsWithPhoto(photoId))) throw new UserError(SAVE_FAILED_MESSAGE);
    // The item goes last, so that Sync offers the skip again if the app is killed before this point.
    await database.write((sql) => deleteItem(sql, photoId));
    await sync.processQueue();
  }

  return {
    countUnsentItems: () => database.read((sql) => countUnsentItems(sql, userId)),
    getQueue: () => database.read(readQueue),
    retryItems,
    skipPhoto,
  };
}
