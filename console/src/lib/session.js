const STORAGE_KEY = 'midrail.consoleToken';

const listeners = new Set();

export function getToken() {
  return localStorage.getItem(STORAGE_KEY);
}

/** A null `token` signs the browser out. */
export function setToken(token) {
  if (token) localStorage.setItem(STORAGE_KEY, token);
  else localStorage.removeItem(STORAGE_KEY);
  for (const listener of listeners) listener();
}

/** Calls `listener` when the token changes, in this tab or another. Returns the unsubscribe function. */
export function subscribeToToken(listener) {
  listeners.add(listener);
  window.addEventListener('storage', listener);
  return () => {
    listeners.delete(listener);
    window.removeEventListener('storage', listener);
  };
}
