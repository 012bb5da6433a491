import { useServices } from '../context/ServicesContext.js';
import { useStore } from './useStore.js';

/** Returns the signed-in `{ user, sites }` as of the last pull. */
export function useAccount() {
  return useStore(useServices().profile.store, (state) => state);
}
