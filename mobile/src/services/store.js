/** An observable immutable state object, in the shape that React's useSyncExternalStore reads. */
export function createStore(initialState) {
  const listeners = new Set();
  let state = initialState;
  return {
    getState: () => state,
    setState(changes) {
      state = { ...state, ...changes };
      listeners.forEach((listener) => listener());
    },
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
