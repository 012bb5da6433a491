import { getAccount } from '../../storage/accounts.js';
import {
  capWaits,
  claimDueItems,
  completeItem,
  findNextAttemptTime,
  rescheduleItem,
} from '../../storage/syncItems.js';
import { coalesceCalls } from '../coalesceCalls.js';
import { MAX_WAIT_MS, MIN_WAIT_MS, planRetry } from './retryPolicy.js';
import { createUploaders } from './uploaders.js';

// Android allows five requests per host. Three bulk uploads and a pull always leave one free for a stop.
const MAX_BULK_UPLOADS = 3;
const MAX_UPLOADS_BY_KIND = { stopEvent: 4, check: MAX_BULK_UPLOADS, photo: MAX_BULK_UPLOADS - 1 };

/** Uploads one user's sync items. `onUploaded(item)` runs after each is stored as done. */
export function createUploadQueue(scope, { onUploaded }) {
  const { userId, database, connectivity, clock } = scope;
  const uploaders = createUploaders(scope);
  const activeItems = new Set();
  // A task outlives its item's slot: it also starts the uploads that follow.
  const runningTasks = new Set();
  let retryTimer = null;

  const isOnline = () => connectivity.getState().isOnline;

  function countFreeSlots(kind, busyItems) {
    const kindSlots = MAX_UPLOADS_BY_KIND[kind] - busyItems.filter((item) => item.kind === kind).length;
    if (kind === 'stopEvent') return kindSlots;
    return Math.min(
      kindSlots,
      MAX_BULK_UPLOADS - busyItems.filter((item) => item.kind !== 'stopEvent').length,
    );
  }

  function scheduleRetry(delayMs) {
    clock.clearTimeout(retryTimer);
    retryTimer = clock.setTimeout(processQueue, delayMs);
  }

  async function claimItems(sql) {
    const { status } = await getAccount(sql, userId);
    if (status === 'inactive') return [];
    const nowMs = clock.now();
    await capWaits(sql, userId, nowMs + MAX_WAIT_MS);

    const excludedIds = [...activeItems].map((item) => item.id);
    const claimedItems = [];
    for (const kind of Object.keys(MAX_UPLOADS_BY_KIND)) {
      const limit = countFreeSlots(kind, [...activeItems, ...claimedItems]);
      if (limit > 0)
        claimedItems.push(...(await claimDueItems(sql, userId, { kind, limit, excludedIds, nowMs })));
    }
    const nextAttemptAt = await findNextAttemptTime(sql, userId, nowMs);
    if (nextAttemptAt !== null) scheduleRetry(nextAttemptAt - nowMs);
    return claimedItems;
  }

  async function uploadItem(item) {
    const { send, saveReply } = uploaders[item.kind];
    let reply;
    try {
      reply = await send(item);
    } catch (error) {
      const retry = planRetry(item, error, { isOnline: isOnline(), nowMs: clock.now() });
      await database.write((sql) => rescheduleItem(sql, item.id, retry));
      return;
    }
    await database.write(async (sql) => {
      await saveReply(sql, reply);
      await completeItem(sql, item.id, clock.now());
    });
    await onUploaded(item);
  }

  async function runUpload(item) {
    try {
      await uploadItem(item);
    } catch {
      // SQLite could not store the outcome. The item is still 'sending', which a later pass claims again.
      scheduleRetry(MIN_WAIT_MS);
      return;
    } finally {
      activeItems.delete(item);
    }
    await startDueUploads();
  }

  function startUpload(item) {
    activeItems.add(item);
    const task = runUpload(item).finally(() => runningTasks.delete(task));
    runningTasks.add(task);
  }

  const startDueUploads = coalesceCalls(async () => {
    if (!isOnline()) return;
    try {
      const items = await database.write(claimItems);
      items.forEach(startUpload);
    } catch {
      scheduleRetry(MIN_WAIT_MS);
    }
  });

  /** Starts every due upload, and resolves when nothing more can be sent. It never rejects. */
  async function processQueue() {
    await startDueUploads();
    while (runningTasks.size > 0) await Promise.all(runningTasks);
  }

  return { processQueue };
}
