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
    // Screens read these rows from the in-memory state, so a keystroke need not reload their queries.
    await database.write(
      async (sql) => {
        for (const [, write] of batch) await write(sql);
      },
      { isSilent: true },
    );
    for (const [key, write] of batch) {
      if (pendingWrites.get(key) === write) pendingWrites.delete(key);
    }
  });

  return {
    /** Buffers `write(sql)` after all others, and drops any earlier write with the same `key`. */
    addWrite(key, write) {
      pendingWrites.delete(key);
      pendingWrites.set(key, write);
    },
    hasPendingWrites: () => pendingWrites.size > 0,
    flushWrites,
  };
}
