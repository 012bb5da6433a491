import { useSyncExternalStore } from 'react';

/** Subscribes to a service store. `selectValue` must return a primitive or an object held by the state. */
export function useStore(store, selectValue) {
  return useSyncExternalStore(store.subscribe, () => selectValue(store.getState()));
}
