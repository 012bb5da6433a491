import { pingDatabase } from '../queries/health.js';
import { StartupError } from '../startupError.js';
import { createPool } from './pool.js';

function describeConnectionError(error) {
  // SQLSTATE class 28 is invalid authorization. pg raises the SASL error itself when no password is set.
  if (error.code?.startsWith('28') || error.message.startsWith('SASL')) {
    return `PostgreSQL refused the login (${error.message}). Set the user and password in DATABASE_URL.`;
  }
  if (error.code === '3D000') {
    return `PostgreSQL reports that ${error.message}. Create it, or set DATABASE_URL to an existing database.`;
  }
  return `Cannot reach PostgreSQL (${error.message || error.code}). Start it, or set DATABASE_URL to its address.`;
}

/** Returns a pool that has answered one query, or throws a StartupError that says what to set. */
export async function connectDatabase({ databaseUrl, logger }) {
  const pool = createPool({ databaseUrl, logger });
  try {
    await pingDatabase(pool);
    return pool;
  } catch (error) {
    await pool.end();
    throw new StartupError(describeConnectionError(error), { cause: error });
  }
}
