import { getAccount } from '../../storage/accounts.js';
import { makeStopsDue } from '../../storage/syncItems.js';
import { ConnectionError, TokenUnavailableError } from '../backend/backendErrors.js';
import { coalesceCalls } from '../coalesceCalls.js';
import { createStore } from '../store.js';
import { describeError } from '../userError.js';
import { pullChanges } from './pullChanges.js';
import { createUploadQueue } from './uploadQueue.js';

/** Runs one user's uploads and pulls. State: `{ pullError, isServerUnreachable }`. Nothing here rejects. */
export function createUserSync(scope, { session, saveChanges, onPulled, onStopUploaded }) {
  const { userId, database, connectivity } = scope;
  const store = createStore({ pullError: null, isServerUnreachable: false });

  const queue = createUploadQueue(scope, {
    async onUploaded({ kind }) {
      if (kind === 'stopEvent') await onStopUploaded();
    },
  });

  function recordPullError(error) {
    store.setState({
      pullError: describeError(error),
      isServerUnreachable: error instanceof ConnectionError,
    });
  }

  /** Sends waiting stops now, without their backoff. */
  async function retryStops() {
    await database.write((sql) => makeStopsDue(sql, userId)).catch(recordPullError);
    await queue.processQueue();
  }

  const runPull = coalesceCalls(async () => {
    const { status } = await database.read((sql) => getAccount(sql, userId));
    if (status !== 'active' || !connectivity.getState().isOnline) return false;
    const hadFailed = store.getState().pullError !== null;
    await onPulled(await pullChanges(scope));
    store.setState({ pullError: null, isServerUnreachable: false });
    return hadFailed;
  });

  async function pullNow() {
    try {
      const hasServerRecovered = await runPull();
      if (hasServerRecovered) await retryStops();
    } catch (error) {
      recordPullError(error);
      if (error instanceof TokenUnavailableError) return;
    }
    // Checked after the pull, so that a clock set forward cannot end a session that the server still accepts.
    await session.expireIfStale(userId).catch(recordPullError);
  }

  async function syncNow({ shouldRetryStops = false } = {}) {
    // A stop whose write failed is only in memory. It is stored and sent as soon as storage allows.
    const isSaved = await saveChanges();
    await Promise.all([shouldRetryStops ? retryStops() : queue.processQueue(), pullNow()]);
    if (isSaved) await session.revokeIfDrained(userId).catch(recordPullError);
  }

  return { store, processQueue: queue.processQueue, pullNow, syncNow };
}
