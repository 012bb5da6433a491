import { once } from 'node:events';
import { createServer } from 'node:http';
import { createApp } from './app.js';
import { createContext } from './context.js';
import { connectDatabase } from './database/connect.js';
import { migrateDatabase } from './database/migrate.js';
import { startJobRunner } from './jobs/jobRunner.js';
import { StartupError } from './startupError.js';

/** Connects to `settings.databaseUrl`, migrates it and returns the service context. */
export async function openContext({ settings, logger, clock, mailer }) {
  const pool = await connectDatabase({ databaseUrl: settings.databaseUrl, logger });
  await migrateDatabase({ pool, logger });
  return createContext({ pool, logger, settings, clock, mailer });
}

/** Starts the API and the background jobs. Returns `{ port, close }`; `close` waits for open requests. */
export async function startServer(context, { host } = {}) {
  const { port } = context.settings;
  const httpServer = createServer(createApp(context)).listen(port, host);
  try {
    await once(httpServer, 'listening');
  } catch (error) {
    throw new StartupError(`Cannot listen on port ${port} (${error.code}). Set PORT to a free port.`);
  }
  const jobRunner = await startJobRunner(context);
  return {
    port: httpServer.address().port,
    async close() {
      httpServer.close();
      await Promise.all([once(httpServer, 'close'), jobRunner.stop()]);
    },
  };
}
