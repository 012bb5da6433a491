import { addEventListener, configure, refresh } from '@react-native-community/netinfo';

// A site network may reach the server without reaching the internet, so the reachability probe is off.
// `configure` drops existing listeners, so it runs before any is added.
configure({ reachabilityShouldRun: () => false });

// `isConnected` is null while unknown, which must not pause uploads.
const isOnline = (state) => state.isConnected !== false;

export const network = {
  // `refresh`, not `fetch`: iOS sends no events in the background, so the cached state can be stale.
  isConnected: async () => isOnline(await refresh()),
  subscribe: (listener) => addEventListener((state) => listener(isOnline(state))),
};
