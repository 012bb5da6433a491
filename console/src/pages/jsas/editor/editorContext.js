import { createContext, use, useSyncExternalStore } from 'react';

/** Holds `{ jsa, reloadJsa, store, users, sites, assets }`. */
export const EditorContext = createContext(null);

export function useEditor() {
  return use(EditorContext);
}

/** Renders the caller again only when the value that `selectValue` picks from the store's state changes. */
export function useDraftState(selectValue) {
  const { store } = useEditor();
  return useSyncExternalStore(store.subscribe, () => selectValue(store.getState()));
}

export function useProblemMessage(fieldId) {
  return useDraftState(({ problems }) => problems.find((problem) => problem.fieldId === fieldId)?.message);
}

/** Returns a function that merges its argument into the outline's item at `path`. */
export function useItemUpdater(path) {
  const { store } = useEditor();
  return (changes) => store.editOutline(path, (item) => Object.assign(item, changes));
}
