import { hasAccounts, listAccountsWithToken } from '../storage/accounts.js';
import { openDatabase } from '../storage/database.js';
import { requeueItemsAtLaunch } from '../storage/syncItems.js';
import { systemClock } from './clock.js';
import { createUserServices } from './createUserServices.js';
import { memoizeAsync } from './memoizeAsync.js';
import { createNotifier } from './notifier.js';
import { loadPreferences } from './preferences.js';
import { createSession } from './session/session.js';
import { createStore } from './store.js';
import { startSyncTriggers } from './sync/syncTriggers.js';

/** Wraps an `operation` that has no caller to report to. A later trigger runs it again. */
function logFailures(description, operation) {
  return (...args) => operation(...args).catch((error) => console.warn(`${description} failed`, error));
}

/** Builds everything the app does, free of React. The screens and the background task share one instance. */
export async function createServices({ device, backend, clock = systemClock }) {
  const database = await openDatabase(await device.openDatabase());
  // A full disk must not keep the app from starting. The queue also claims items left in 'sending'.
  await database.write(requeueItemsAtLaunch).catch(() => {});
  const preferences = await loadPreferences(database);
  const connectivity = createStore({ isOnline: await device.network.isConnected() });
  const session = createSession({ database, device, backend, clock });
  const notifier = createNotifier({ database, device, clock, session });
  const dependencies = { database, device, backend, clock, connectivity, session, notifier };
  const getUserServices = memoizeAsync((userId) => createUserServices(dependencies, userId));

  /** Returns the services of the user who has signed in. They may date from an earlier sign-in. */
  async function openUserServices(userId) {
    const userServices = await getUserServices(userId);
    await userServices.reloadState();
    // Not in the background task, which can start while the camera is still open and has no result yet.
    // An unreadable result must not keep the app from starting. Its answer still asks for evidence.
    await userServices.photoEvidence.recoverPendingPhotos().catch(() => {});
    return userServices;
  }

  /** Runs `operation(userServices)` for the signed-in user and each signed-out user with a token. */
  async function runForEachUser(operation) {
    const accounts = await database.read(listAccountsWithToken);
    await Promise.all(accounts.map(async ({ userId }) => operation(await getUserServices(userId))));
  }

  /** Syncs the signed-in user, and uploads what signed-out users left unsent. */
  async function syncAllUsers({ shouldRetryStops = false } = {}) {
    // No network listener runs in the background task, so a reconnect is also detected here.
    const wasOffline = !connectivity.getState().isOnline;
    connectivity.setState({ isOnline: await device.network.isConnected() });
    await runForEachUser(({ sync }) => sync.syncNow({ shouldRetryStops: shouldRetryStops || wasOffline }));
  }

  const requestSync = logFailures('Sync', syncAllUsers);

  // A comment field keeps its focus when the phone is locked, so no blur event finishes the edit.
  const finishStopEdits = logFailures('Finishing stop edits', () =>
    runForEachUser(({ stopWork }) => stopWork.finishStopEdits()),
  );

  async function signOut() {
    await finishStopEdits();
    await session.signOut();
    // Not awaited: sign-out works offline, and the token is revoked by whichever sync empties the queue.
    requestSync({ shouldRetryStops: true });
  }

  // Phones are shared, so a session that ends in any way leaves no notification or cached photo behind.
  const handleSessionChange = logFailures('Clearing the image cache', async () => {
    notifier.refreshNotifications();
    if (!session.store.getState().userId) await device.imageCache.clearImages();
  });

  await session.restoreSession();
  session.store.subscribe(handleSessionChange);
  const { userId } = session.store.getState();
  // The app may have been killed between the end of a session and its cleanup.
  if (!userId && (await database.read(hasAccounts))) handleSessionChange();
  if (userId && !connectivity.getState().isOnline) await session.expireIfStale(userId);

  return {
    device,
    clock,
    connectivity,
    notifier,
    preferences,
    session,
    subscribeToData: database.subscribe,
    openUserServices,
    signOut,
    syncAllUsers,
    startSyncTriggers: () => startSyncTriggers(dependencies, { requestSync, onBackground: finishStopEdits }),
  };
}
