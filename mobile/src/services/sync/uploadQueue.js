import { getAccount } from '../../storage/accounts.js';
import {
  claimDueItems,
  completeItem,
  rescheduleItem,
  summarizeAutomaticItems,
} from '../../storage/syncItems.js';
import { ConnectionError } from '../backend/backendErrors.js';
import { coalesceCalls } from '../coalesceCalls.js';
import { MAX_WAIT_MS, MIN_WAIT_MS, planRetry } from './retryPolicy.js';
import { createUploaders } from './uploaders.js';

// Photos get fewer slots than the backend client allows in all, so that slow ones hold up no other check.
const MAX_UPLOADS_BY_KIND = { stopEvent: 4, check: 3, photo: 2 };

/** Uploads one user's sync items. `onUploaded(item)` runs after each is stored as done. */
export function createUploadQueue(scope, { onUploaded }) {
  const { userId, database, device, connectivity, clock } = scope;
  const uploaders = createUploaders(scope);
  const activeItems = new Set();
  // A task outlives its item's slot: it also starts the uploads that follow.
  const runningTasks = new Set();
  let retryTimer = null;

  const isOnline = () => connectivity.getState().isOnline;

  function scheduleRetry(delayMs) {
    clock.clearTimeout(retryTimer);
    retryTimer = clock.setTimeout(processQueue, delayMs);
  }

  async function claimItems(sql) {
    const { status } = await getAccount(sql, userId);
    if (status === 'inactive') return [];
    const nowMs = clock.now();
    const timeRange = { nowMs, latestMs: nowMs + MAX_WAIT_MS };
    const summaries = await summarizeAutomaticItems(sql, userId, timeRange);

    const excludedIds = [...activeItems].map((item) => item.id);
    const claimedItems = [];
    for (const { kind } of summaries.filter(({ dueCount }) => dueCount > 0)) {
      const limit = MAX_UPLOADS_BY_KIND[kind] - [...activeItems].filter((item) => item.kind === kind).length;
      if (limit > 0)
        claimedItems.push(...(await claimDueItems(sql, userId, { ...timeRange, kind, limit, excludedIds })));
    }
    const attemptTimes = summaries.flatMap(({ nextAttemptAt }) => nextAttemptAt ?? []);
    if (attemptTimes.length > 0) scheduleRetry(Math.min(...attemptTimes) - nowMs);
    return claimedItems;
  }

  async function recordFailure(item, error) {
    // A request fails as soon as the signal goes, which is before the network listener hears of it.
    if (error instanceof ConnectionError && !(await device.network.isConnected())) {
      connectivity.setState({ isOnline: false });
    }
    const retry = planRetry(item, error, { isOnline: isOnline(), nowMs: clock.now() });
    await database.write((sql) => rescheduleItem(sql, item.id, retry));
  }

  async function uploadItem(item) {
    const { send, saveReply } = uploaders[item.kind];
    let reply;
    try {
      reply = await send(item);
    } catch (error) {
      await recordFailure(item, error);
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
