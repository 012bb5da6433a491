/** Caches the promise of `load(key)` per key. A rejection is not cached, so the next call tries again. */
export function memoizeAsync(load) {
  const promisesByKey = new Map();
  return (key) => {
    if (!promisesByKey.has(key)) {
      const promise = load(key);
      promisesByKey.set(key, promise);
      promise.catch(() => promisesByKey.delete(key));
    }
    return promisesByKey.get(key);
  };
}
