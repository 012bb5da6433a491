import { createApiClient, createTestOrganisation } from '../../../dev/testing/testOrganisation.js';
import { startServerProcess } from '../../../dev/testing/serverProcess.js';
import { createScratchDatabase, openScratchContext } from '../../../dev/testing/testServer.js';
import { MAIL_FROM, startSmtpListener } from './smtpListener.js';
import { waitUntil } from './waitUntil.js';

/** Creates a database with a test organisation and a mail server, which last until `testContext` ends. */
export async function createDeployment(testContext) {
  const database = await createScratchDatabase();
  const context = await openScratchContext(database);
  const smtp = await startSmtpListener();
  const org = await createTestOrganisation({ context });
  const servers = [];
  testContext.after(async () => {
    await Promise.all(servers.map((server) => server.stop('SIGKILL')));
    await Promise.all([smtp.close(), context.pool.end()]);
    await database.drop();
  });

  /** Starts a server process. Its `api` is signed in as the worker. */
  async function startServer(settings) {
    const server = await startServerProcess({
      DATABASE_URL: database.url,
      SMTP_URL: smtp.url,
      MAIL_FROM,
      ...settings,
    });
    servers.push(server);
    return { ...server, api: await createApiClient({ context, url: server.url }, org.users.worker) };
  }

  function waitForEmails() {
    return waitUntil(async () => {
      const { rowCount } = await context.pool.query('SELECT FROM alerts WHERE emailed_at IS NULL');
      return rowCount === 0;
    });
  }

  return { database, context, smtp, org, startServer, waitForEmails };
}
