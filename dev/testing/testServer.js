import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { createApp } from '@midrail/server/src/app.js';
import { queryRows } from '@midrail/server/src/database/rows.js';
import { createLogger } from '@midrail/server/src/logger.js';
import { openContext } from '@midrail/server/src/server.js';
import express from 'express';
import { buildDatabaseUrl, createDatabase, dropDatabase, readDevSettings } from '../server/databases.js';

/** Creates an empty database, or a copy of `templateName`. Returns `{ name, url, drop }`. */
export async function createScratchDatabase(templateName) {
  const name = `midrail_test_${randomUUID().replaceAll('-', '')}`;
  await createDatabase(name, templateName);
  return { name, url: buildDatabaseUrl(name), drop: () => dropDatabase(name) };
}

/** The system clock plus an offset that a test can change. */
function createOffsetClock() {
  let offsetMs = 0;
  return {
    now: () => new Date(Date.now() + offsetMs),
    setTime(time) {
      offsetMs = new Date(time).getTime() - Date.now();
    },
    advanceTime(durationMs) {
      offsetMs += durationMs;
    },
  };
}

export function openScratchContext(database, { mailer } = {}) {
  const settings = { ...readDevSettings(), databaseUrl: database.url, trustedProxies: [] };
  return openContext({ settings, logger: createLogger('error'), clock: createOffsetClock(), mailer });
}

/**
 * Runs the real app on a scratch database and a free loopback port. Assign Express middleware to
 * `server.interceptor` to inject faults. `staticDirectory` is served from the same origin.
 */
export async function startTestServer({ templateName, staticDirectory, mailer } = {}) {
  const database = await createScratchDatabase(templateName);
  const context = await openScratchContext(database, { mailer });
  const app = express().use((request, response, next) =>
    server.interceptor ? server.interceptor(request, response, next) : next(),
  );
  if (staticDirectory) app.use(express.static(staticDirectory));
  const httpServer = app.use(createApp(context)).listen(0, '127.0.0.1');
  await once(httpServer, 'listening');
  context.settings.publicUrl = `http://127.0.0.1:${httpServer.address().port}`;

  const server = {
    url: context.settings.publicUrl,
    context,
    interceptor: null,
    queryRows: (text, values) => queryRows(context.pool, text, values),
    async close() {
      httpServer.close();
      httpServer.closeAllConnections();
      await context.pool.end();
      await database.drop();
    },
  };
  return server;
}

/** Lets the request run to its commit, then closes the connection in place of the reply. */
export function dropReply(response) {
  response.json = () => response.destroy();
}
