import { createLogger } from './logger.js';
import { createMailer } from './mailer.js';
import { openContext, startServer } from './server.js';
import { parseSettings, readEnvironment } from './settings.js';
import { runCommand } from './startupError.js';

await runCommand(async () => {
  const settings = parseSettings(readEnvironment());
  const logger = createLogger();
  const context = await openContext({ settings, logger, mailer: createMailer(settings) });
  const server = await startServer(context);
  logger.info({ port: server.port }, 'Listening');

  async function shutDown() {
    await server.close();
    await context.pool.end();
  }
  process.once('SIGTERM', shutDown);
  process.once('SIGINT', shutDown);
});
