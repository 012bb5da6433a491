import { coalesceCalls } from '../coalesceCalls.js';

/**
 * Collects keyed writes and commits them together. A write stays buffered until it has committed,
 * so a failed transaction loses nothing and the next flush retries it.
 */
export function createWriteBuffer(database) {
  const pendingWrites = new Map();

  const flushWrites = coalesceCalls(async () => {
    const batch = [...pendingWrites];
    if (batch.length === 0) return;
    await database.write(
      async (sql) => {
        for (const [, { write }] of batch) await write(sql);
      },
      { isSilent: batch.every(([, { isSilent }]) => isSilent) },
    );
    for (const [key, entry] of batch) {
      if (pendingWrites.get(key) === entry) pendingWrites.delete(key);
    }
  });

  return {
    /**
     * Buffers `write(sql)` after all others, and drops any earlier write with the same `key`. It is silent
     * by default: screens read most of these rows from memory, so a keystroke need not reload their queries.
     */
    addWrite(key, write, { isSilent = true } = {}) {
      pendingWrites.delete(key);
      pendingWrites.set(key, { write, isSilent });
    },
    isWritePending: (key) => pendingWrites.has(key),
    hasPendingWrites: () => pendingWrites.size > 0,
    flushWrites,
  };
}
