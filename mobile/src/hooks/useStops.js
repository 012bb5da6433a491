import { useServices } from '../context/ServicesContext.js';
import { useStore } from './useStore.js';

/** Returns the user's own stops, oldest first. */
export function useStops() {
  return useStore(useServices().checkStore, (state) => state.stops);
}
