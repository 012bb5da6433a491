import { networkInterfaces } from 'node:os';
import { parseArgs } from 'node:util';
import { joinDetails, ROLE_LABELS } from '@midrail/rules';
import { createLogger } from '@midrail/server/src/logger.js';
import { openContext, startServer } from '@midrail/server/src/server.js';
import { readEnvironment } from '@midrail/server/src/settings.js';
import { runCommand, StartupError } from '@midrail/server/src/startupError.js';
import { concurrently } from 'concurrently';
import { ACCOUNTS } from '../sample/accounts.js';
import { PEOPLE, SITES } from '../sample/organisation.js';
import { seedSample } from '../sample/seedSample.js';
import { createDatabase, hasDatabase, readDevSettings } from './databases.js';
import { EXPO_ENVIRONMENT } from './expoEnvironment.js';
import { resolveProjectPath } from './paths.js';

const DEFAULT_PHONE_PORT = 8081;

// The API serves the build, as in production, so password links and the security headers work the same.
const CONSOLE_COMMAND = {
  name: 'console',
  command: 'npx vite build --watch --logLevel warn',
  cwd: resolveProjectPath('console'),
};

const printingMailer = {
  async sendMail({ to, subject, text }) {
    console.log(`[mail] To: ${to.address}\n[mail] Subject: ${subject}\n${text}\n`);
  },
};

async function openDevContext(settings) {
  const databaseName = decodeURIComponent(new URL(settings.databaseUrl).pathname.slice(1));
  if (!(await hasDatabase(databaseName))) await createDatabase(databaseName);
  const context = await openContext({ settings, logger: createLogger('warn'), mailer: printingMailer });
  const { rowCount } = await context.pool.query('SELECT FROM organisations');
  if (rowCount === 0) await seedSample(context);
  return context;
}

function findLanAddress() {
  const lanInterface = Object.values(networkInterfaces())
    .flat()
    .find(({ family, internal }) => family === 'IPv4' && !internal);
  if (!lanInterface) throw new StartupError('--lan needs a network connection with an IPv4 address.');
  return lanInterface.address;
}

function buildExpoCommand({ name, directory, flags, apiUrl }) {
  return {
    name,
    command: `npx expo start ${flags}`,
    cwd: resolveProjectPath(directory),
    env: { ...EXPO_ENVIRONMENT, EXPO_PUBLIC_API_URL: apiUrl },
  };
}

function printBanner(addresses) {
  console.log('\nMidrail is starting. Press Ctrl-C to stop it.\n');
  for (const [label, address] of Object.entries(addresses)) console.log(`  ${label.padEnd(12)}${address}`);
  console.log('\nTest logins:\n');
  for (const [key, { email, password, role, isAdmin }] of Object.entries(ACCOUNTS)) {
    const siteNames = PEOPLE[key].sites.map((site) => SITES[site]);
    const description = joinDetails(isAdmin ? 'Administrator' : ROLE_LABELS[role], siteNames.join(', '));
    console.log(`  ${email.padEnd(27)}${password}   ${description}`);
  }
  console.log();
}

await runCommand(async () => {
  const { lan } = parseArgs({ options: { lan: { type: 'boolean' } } }).values;
  const lanAddress = lan && findLanAddress();
  const phonePort = Number(readEnvironment().PHONE_PORT ?? DEFAULT_PHONE_PORT);
  if (!Number.isInteger(phonePort)) throw new StartupError('PHONE_PORT is invalid. Set it to a port number.');

  const context = await openDevContext(readDevSettings());
  const server = await startServer(context, { host: lan ? '0.0.0.0' : '127.0.0.1' });
  const apiUrl = `http://localhost:${server.port}`;

  const addresses = {
    'Phone app': `http://localhost:${phonePort}`,
    Console: `${apiUrl}/console/`,
    API: apiUrl,
  };
  const commands = [
    CONSOLE_COMMAND,
    buildExpoCommand({
      name: 'phone',
      directory: 'dev',
      flags: `--web --localhost --port ${phonePort}`,
      apiUrl,
    }),
  ];
  if (lan) {
    addresses['Real phone'] = `exp://${lanAddress}:${phonePort + 1}`;
    commands.push(
      buildExpoCommand({
        name: 'lan',
        directory: 'mobile',
        flags: `--lan --port ${phonePort + 1}`,
        apiUrl: `http://${lanAddress}:${server.port}`,
      }),
    );
  }

  printBanner(addresses);
  await concurrently(commands, { killOthersOn: ['failure', 'success'] }).result.catch(() => {
    process.exitCode = 1;
  });
  await server.close();
  await context.pool.end();
});
