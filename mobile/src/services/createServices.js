import { listAccountsWithToken } from '../storage/accounts.js';
import { openDatabase } from '../storage/database.js';
import { requeueSendingItems } from '../storage/syncItems.js';
import { systemClock } from './clock.js';
import { createUserServices } from './createUserServices.js';
import { memoizeAsync } from './memoizeAsync.js';
import { createNotifier } from './notifier.js';
import { loadPreferences } from './preferences.js';
import { createSession } from './session/session.js';
import { createStore } from './store.js';
import { startSyncTriggers } from './sync/syncTriggers.js';

/** Builds everything the app does, free of React. The screens and the background task share one instance. */
export async function createServices({ device, backend, clock = systemClock }) {
  const database = await openDatabase(await device.openDatabase());
  await database.write(requeueSendingItems);
  const preferences = await loadPreferences(database);
  const connectivity = createStore({ isOnline: await device.network.isConnected() });
  const session = createSession({ database, device, backend, clock });
  const notifier = createNotifier({ database, device, clock, session });
  const getUserServices = memoizeAsync((userId) =>
    createUserServices({ database, device, backend, clock, connectivity, session, notifier }, userId),
  );

  /** Returns the services of the user who has signed in. They may date from an earlier sign-in. */
  async function openUserServices(userId) {
    const userServices = await getUserServices(userId);
    await userServices.reloadState();
    return userServices;
  }

  /** Syncs the signed-in user, and uploads what signed-out users left unsent. */
  async function syncAllUsers(options) {
    // No network listener runs in the background task, so the state is read again here.
    connectivity.setState({ isOnline: await device.network.isConnected() });
    const accounts = await database.read(listAccountsWithToken);
    await Promise.all(
      accounts.map(async ({ userId }) => (await getUserServices(userId)).sync.syncNow(options)),
    );
  }

  async function signOut() {
    await session.signOut();
    // Not awaited: sign-out works offline, and the token is revoked by whichever sync empties the queue.
    syncAllUsers();
  }

  await session.restoreSession();
  // Phones are shared, so a session that ends in any way leaves no notification or cached photo behind.
  session.store.subscribe(() => {
    notifier.refreshNotifications();
    if (!session.store.getState().userId) device.imageCache.clearImages();
  });
  const { userId } = session.store.getState();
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
    startSyncTriggers: () => startSyncTriggers({ device, clock, connectivity, syncAllUsers }),
  };
}
