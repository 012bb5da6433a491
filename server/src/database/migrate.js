import { fileURLToPath } from 'node:url';
import { runMigrations as migrateJobQueue } from 'graphile-worker';
import { runner } from 'node-pg-migrate';
import { acquireMigrationLock } from '../queries/migrationLock.js';
import { StartupError } from '../startupError.js';

const MIGRATIONS_DIRECTORY = fileURLToPath(new URL('../migrations', import.meta.url));

/** Migrates the app's tables and the job queue under one lock, so that servers can start together. */
export async function migrateDatabase({ pool, logger }) {
  const logProgress = (message) => logger.debug(message);
  const client = await pool.connect();
  try {
    await acquireMigrationLock(client);
    await runner({
      dbClient: client,
      dir: MIGRATIONS_DIRECTORY,
      direction: 'up',
      migrationsTable: 'migrations',
      singleTransaction: true,
      noLock: true,
      logger: { info: logProgress, warn: logProgress, error: logProgress },
    });
    await migrateJobQueue({ pgPool: pool });
  } catch (error) {
    const [reason] = error.message.split('\n');
    throw new StartupError(
      `Cannot migrate the database (${reason}). Set DATABASE_URL to Midrail's own database, as its owner.`,
      { cause: error },
    );
  } finally {
    // Destroying the connection releases the lock.
    client.release(true);
  }
}
