import { MIGRATIONS } from './migrations.js';
import { createSerialQueue } from './serialQueue.js';

/** Wraps an expo-sqlite connection in the `sql` object that every query function takes. */
function createExecutor(connection) {
  const sql = {
    changedRowCount: 0,
    async run(statement, params = []) {
      const { changes } = await connection.runAsync(statement, params);
      sql.changedRowCount += changes;
    },
    /** Runs a write that has a RETURNING clause. */
    async runReturning(statement, params) {
      const rows = await sql.getRows(statement, params);
      sql.changedRowCount += rows.length;
      return rows;
    },
    runScript: (script) => connection.execAsync(script),
    getRows: (statement, params = []) => connection.getAllAsync(statement, params),
    async getRow(statement, params) {
      return (await sql.getRows(statement, params))[0] ?? null;
    },
    /** Parses the JSON in the `document` column of each row. */
    async getDocuments(statement, params) {
      return (await sql.getRows(statement, params)).map((row) => JSON.parse(row.document));
    },
    async getDocument(statement, params) {
      return (await sql.getDocuments(statement, params))[0] ?? null;
    },
  };
  return sql;
}

function createDatabase(connection) {
  const listeners = new Set();
  // Operations run one at a time, so that no query joins another caller's transaction.
  const enqueue = createSerialQueue();
  const enqueueOperation = (operation) => enqueue(() => operation(createExecutor(connection)));

  async function runTransaction(sql, operation) {
    await sql.runScript('BEGIN IMMEDIATE');
    try {
      const result = await operation(sql);
      await sql.runScript('COMMIT');
      return result;
    } catch (error) {
      // SQLite rolls back by itself on some errors, such as a full disk, and ROLLBACK then fails.
      await sql.runScript('ROLLBACK').catch(() => {});
      throw error;
    }
  }

  return {
    read: enqueueOperation,
    /** Runs `operation(sql)` in a transaction. Subscribers hear of changed rows unless `isSilent` is set. */
    write(operation, { isSilent = false } = {}) {
      return enqueueOperation(async (sql) => {
        const result = await runTransaction(sql, operation);
        if (!isSilent && sql.changedRowCount > 0) listeners.forEach((listener) => listener());
        return result;
      });
    },
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}

export async function openDatabase(connection) {
  // With the default 2 MB page cache, a large first pull rewrites the same index pages many times.
  await connection.execAsync(
    'PRAGMA journal_mode = WAL; PRAGMA synchronous = FULL; PRAGMA foreign_keys = ON; PRAGMA cache_size = -16000',
  );
  const database = createDatabase(connection);
  const { user_version: schemaVersion } = await database.read((sql) => sql.getRow('PRAGMA user_version'));
  if (schemaVersion > MIGRATIONS.length) {
    throw new Error(`Database schema version ${schemaVersion} is newer than ${MIGRATIONS.length}`);
  }
  for (let version = schemaVersion; version < MIGRATIONS.length; version += 1) {
    await database.write((sql) =>
      sql.runScript(`${MIGRATIONS[version]} PRAGMA user_version = ${version + 1};`),
    );
  }
  return database;
}
