import { userInfo } from 'node:os';
import { connectDatabase } from '@midrail/server/src/database/connect.js';
import { createLogger } from '@midrail/server/src/logger.js';
import { parseSettings, readEnvironment } from '@midrail/server/src/settings.js';
import { StartupError } from '@midrail/server/src/startupError.js';
import pg from 'pg';

const DEFAULT_DATABASE_URL = 'postgres://localhost:5432/midrail_dev';

// pg takes its default user name from USER, which containers often leave unset.
process.env.PGUSER ??= userInfo().username;

export function readDevSettings() {
  return parseSettings({ DATABASE_URL: DEFAULT_DATABASE_URL, ...readEnvironment() });
}

/** Returns the address of the database `databaseName` on the configured server. */
export function buildDatabaseUrl(databaseName) {
  const url = new URL(readDevSettings().databaseUrl);
  url.pathname = `/${databaseName}`;
  return url.href;
}

async function runMaintenanceQuery(text, values) {
  const pool = await connectDatabase({
    databaseUrl: buildDatabaseUrl('postgres'),
    logger: createLogger('silent'),
  });
  try {
    return await pool.query(text, values);
  } finally {
    await pool.end();
  }
}

export async function hasDatabase(databaseName) {
  const { rowCount } = await runMaintenanceQuery('SELECT FROM pg_database WHERE datname = $1', [
    databaseName,
  ]);
  return rowCount > 0;
}

export async function createDatabase(databaseName, templateName = 'template0') {
  const [name, template] = [databaseName, templateName].map(pg.escapeIdentifier);
  await runMaintenanceQuery(`CREATE DATABASE ${name} TEMPLATE ${template} ENCODING 'UTF8'`).catch((error) => {
    if (error.code !== '42501') throw error;
    throw new StartupError(
      'This PostgreSQL role may not create databases. Set DATABASE_URL to a role that may.',
    );
  });
}

export async function dropDatabase(databaseName) {
  await runMaintenanceQuery(`DROP DATABASE IF EXISTS ${pg.escapeIdentifier(databaseName)} WITH (FORCE)`);
}
