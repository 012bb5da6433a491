const POLL_INTERVAL_MS = 30_000;

/**
 * Calls `requestSync(options)` now, on sign-in, reconnect and foreground, and every 30 s in the foreground.
 * Returns a function that stops it.
 */
export function startSyncTriggers({ device, clock, connectivity, session }, { requestSync, onBackground }) {
  let pollTimer = null;

  function schedulePoll() {
    pollTimer = clock.setTimeout(() => {
      schedulePoll();
      return requestSync();
    }, POLL_INTERVAL_MS);
  }

  function handleForegroundChange(isForeground) {
    clock.clearTimeout(pollTimer);
    if (!isForeground) return onBackground();
    schedulePoll();
    return requestSync({ shouldRetryStops: true });
  }

  async function handleNetworkChange(isOnline) {
    const hasReconnected = isOnline && !connectivity.getState().isOnline;
    connectivity.setState({ isOnline });
    if (hasReconnected) await requestSync({ shouldRetryStops: true });
  }

  function handleSessionChange() {
    if (session.store.getState().userId) requestSync({ shouldRetryStops: true });
  }

  const unsubscribers = [
    device.network.subscribe(handleNetworkChange),
    device.appState.subscribe(handleForegroundChange),
    session.store.subscribe(handleSessionChange),
  ];
  handleForegroundChange(true);

  return () => {
    clock.clearTimeout(pollTimer);
    unsubscribers.forEach((unsubscribe) => unsubscribe());
  };
}
