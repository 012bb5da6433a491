import { openDatabase as openSqlite } from '@midrail/mobile/src/device/database.js';
import { UserError } from '@midrail/mobile/src/services/userError.js';

// After a reload, the previous page releases its lock within this time.
const LOCK_TIMEOUT_MS = 3000;

/** Resolves once this tab holds the lock, which it then keeps until it closes. */
function acquireTabLock() {
  return new Promise((resolve, reject) => {
    navigator.locks
      .request('midrail-database', { signal: AbortSignal.timeout(LOCK_TIMEOUT_MS) }, () => {
        resolve();
        return new Promise(() => {});
      })
      .catch(reject);
  });
}

let hasTabLock = false;

/** The real SQLite adapter, guarded: in a browser its files can be open in only one tab. */
export async function openDatabase() {
  if (!hasTabLock) {
    await acquireTabLock().catch(() => {
      throw new UserError('Midrail is open in another tab. Close that tab, then reopen this one.');
    });
    hasTabLock = true;
  }
  return openSqlite();
}
