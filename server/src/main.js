// First, because it compiles only the schemas that are defined after it.
import 'zod/compile';
import { createLogger } from './logger.js';
import { createMailer } from './mailer.js';
import { openContext, startServer } from './server.js';
import { parseSettings, readEnvironment } from './settings.js';
import { runCommand } from './startupError.js';

// An upload or an e-mail that is cut off here is retried.
const SHUTDOWN_TIMEOUT_MS = 25_000;

await runCommand(async () => {
  const settings = parseSettings(readEnvironment());
  const logger = createLogger();
  const context = await openContext({ settings, logger, mailer: createMailer(settings) });
  const server = await startServer(context);

  // The listeners stay, because npm and a process manager may each send the signal.
  const shutdownSignal = new Promise((resolve) => process.on('SIGTERM', resolve).on('SIGINT', resolve));
  logger.info({ port: server.port }, 'Listening');
  if (!context.mailer) logger.warn('SMTP_URL is not set, so alerts are not e-mailed');

  logger.info({ signal: await shutdownSignal }, 'Shutting down');
  setTimeout(() => {
    logger.error({ timeoutMs: SHUTDOWN_TIMEOUT_MS }, 'Shutdown timed out');
    process.exit(1);
  }, SHUTDOWN_TIMEOUT_MS).unref();
  await server.close();
  await context.pool.end();
});
