import { once } from 'node:events';
import { createServer } from 'node:http';
import { createApp } from './app.js';
import { createContext } from './context.js';
import { connectDatabase } from './database/connect.js';
import { migrateDatabase } from './database/migrate.js';
import { startJobRunner } from './jobs/jobRunner.js';
import { StartupError } from './startupError.js';

// Longer than the usual 60 s of a proxy, which would otherwise reuse a connection as it closes.
const KEEP_ALIVE_TIMEOUT_MS = 75_000;
const DRAIN_INTERVAL_MS = 50;

/** Connects to `settings.databaseUrl`, migrates it and returns the service context. */
export async function openContext({ settings, logger, clock, mailer }) {
  const pool = await connectDatabase({ databaseUrl: settings.databaseUrl, logger });
  await migrateDatabase({ pool, logger });
  return createContext({ pool, logger, settings, clock, mailer });
}

async function listenOnPort(httpServer, port, host) {
  try {
    await once(httpServer.listen(port, host), 'listening');
  } catch (error) {
    throw new StartupError(
      error.code === 'EADDRNOTAVAIL'
        ? `Cannot listen on ${host}. Set BIND_ADDRESS to an IP address of this machine.`
        : `Cannot listen on port ${port} (${error.code}). Set PORT to a free port.`,
    );
  }
}

async function drainConnections(httpServer) {
  // close() ends only the connections that are idle now. The others would stay open after their reply.
  const interval = setInterval(() => httpServer.closeIdleConnections(), DRAIN_INTERVAL_MS);
  httpServer.prependListener('request', (_request, response) => response.setHeader('Connection', 'close'));
  await once(httpServer.close(), 'close');
  clearInterval(interval);
}

/** Starts the API and the background jobs. Returns `{ port, close }`; `close` waits for open requests. */
export async function startServer(context, { host = context.settings.bindAddress } = {}) {
  const httpServer = createServer({ keepAliveTimeout: KEEP_ALIVE_TIMEOUT_MS }, createApp(context));
  await listenOnPort(httpServer, context.settings.port, host);
  const jobRunner = startJobRunner(context);
  return {
    port: httpServer.address().port,
    async close() {
      await Promise.all([drainConnections(httpServer), jobRunner.stop()]);
    },
  };
}
