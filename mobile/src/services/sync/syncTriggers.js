const POLL_INTERVAL_MS = 30_000;

/** Syncs now, on reconnect, on foreground, and every 30 s in the foreground. Returns a function that stops it. */
export function startSyncTriggers({ device, clock, connectivity, syncAllUsers }) {
  let pollTimer = null;

  function schedulePoll() {
    pollTimer = clock.setTimeout(() => {
      schedulePoll();
      return syncAllUsers();
    }, POLL_INTERVAL_MS);
  }

  async function handleForegroundChange(isForeground) {
    clock.clearTimeout(pollTimer);
    if (!isForeground) return;
    schedulePoll();
    await syncAllUsers({ shouldRetryStops: true });
  }

  async function handleNetworkChange(isOnline) {
    const hasReconnected = isOnline && !connectivity.getState().isOnline;
    connectivity.setState({ isOnline });
    if (hasReconnected) await syncAllUsers({ shouldRetryStops: true });
  }

  const unsubscribers = [
    device.network.subscribe(handleNetworkChange),
    device.appState.subscribe(handleForegroundChange),
  ];
  handleForegroundChange(true);

  return () => {
    clock.clearTimeout(pollTimer);
    unsubscribers.forEach((unsubscribe) => unsubscribe());
  };
}
