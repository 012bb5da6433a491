import { useServices } from '../context/ServicesContext.js';
import { useStore } from './useStore.js';

/** True without a network, and on a network that does not reach the server. */
export function useIsOffline() {
  const { connectivity, sync } = useServices();
  const isOnline = useStore(connectivity, (state) => state.isOnline);
  const isServerUnreachable = useStore(sync.store, (state) => state.isServerUnreachable);
  return !isOnline || isServerUnreachable;
}
