import { createApp } from '@midrail/server/src/app.js';
import { createContext } from '@midrail/server/src/context.js';
import { createPool } from '@midrail/server/src/database/pool.js';
import { createLogger } from '@midrail/server/src/logger.js';
import {
  dropReplyAfterCommit,
  dropRequest,
  replyWithError,
  replyWithHtml,
  replyWithJson,
} from '../faults.js';

const REORDERING_DELAY_MS = 15;

const FAULTS = [
  dropRequest,
  dropReplyAfterCommit,
  dropReplyAfterCommit,
  replyWithError(500),
  replyWithError(429),
  replyWithHtml(503),
  replyWithHtml(200),
  replyWithJson({ captive: true }),
  (_request, _response, next) => setTimeout(next, REORDERING_DELAY_MS),
];

const logger = createLogger('silent');

/** Runs the app with its own pool and caches. `kill` cuts its requests and database connections at once. */
function startInstance({ settings, clock }) {
  const pool = createPool({ databaseUrl: settings.databaseUrl, logger });
  const app = createApp(createContext({ pool, logger, settings, clock }));
  const clients = [];
  const openResponses = new Set();
  pool.on('connect', (client) => clients.push(client));
  return {
    handleRequest(request, response) {
      openResponses.add(response);
      response.on('close', () => openResponses.delete(response));
      app(request, response);
    },
    async kill() {
      openResponses.forEach((response) => response.destroy());
      await Promise.all([pool.end(), ...clients.map((client) => client.end())]);
    },
  };
}

/** Routes the requests of `server` to a restartable instance, and fails the share `faultRate` of them. */
export function createUnreliableServer(server, random) {
  let instance = startInstance(server.context);

  const unreliableServer = {
    faultRate: 0.25,
    async restart() {
      const previousInstance = instance;
      instance = startInstance(server.context);
      await previousInstance.kill();
    },
    async close() {
      server.interceptor = null;
      await instance.kill();
    },
  };

  server.interceptor = (request, response) => {
    const forwardRequest = () => instance.handleRequest(request, response);
    if (!random.drawBoolean(unreliableServer.faultRate)) return forwardRequest();
    return random.pickItem(FAULTS)(request, response, forwardRequest);
  };
  return unreliableServer;
}
