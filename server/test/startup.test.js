import assert from 'node:assert/strict';
import { once } from 'node:events';
import { createServer } from 'node:net';
import { after, test } from 'node:test';
import supertest from 'supertest';
import { spawnServerProcess } from '../../dev/testing/serverProcess.js';
import { createScratchDatabase } from '../../dev/testing/testServer.js';
import { parseSettings } from '../src/settings.js';

const database = await createScratchDatabase();
// Holds a port, and closes every connection to it.
const portHolder = createServer((socket) => socket.destroy()).listen(0, '127.0.0.1');
await once(portHolder, 'listening');
const heldPort = String(portHolder.address().port);
after(() => {
  portHolder.close();
  return database.drop();
});

const PASSWORD = 'database-password';
const changeDatabaseUrl = (parts) => ({ DATABASE_URL: Object.assign(new URL(database.url), parts).href });

for (const [description, settings, expectedMessage] of [
  ['a missing setting', { DATABASE_URL: '' }, /^DATABASE_URL is not set\. Set it to/],
  [
    'an unreachable database',
    changeDatabaseUrl({ hostname: '127.0.0.1', port: heldPort }),
    /^Cannot reach PostgreSQL.*DATABASE_URL/,
  ],
  [
    'a refused login',
    changeDatabaseUrl({ username: 'midrail_missing_role', password: PASSWORD }),
    /^PostgreSQL refused the login.*DATABASE_URL/,
  ],
  [
    'a missing database',
    changeDatabaseUrl({ pathname: `/${database.name}_missing` }),
    /does not exist\. Create it/,
  ],
  [
    'a read-only database',
    { PGOPTIONS: '-c default_transaction_read_only=on' },
    /^Cannot migrate the database.*read-only/,
  ],
  ['a port in use', { PORT: heldPort }, /Set PORT to a free port/],
]) {
  test(`${description} gives exit code 1 and one line that says what to set`, async (t) => {
    const { exited, output, stop } = spawnServerProcess({ DATABASE_URL: database.url, ...settings });
    t.after(() => stop());
    assert.equal(await exited, 1);
    const lines = `${output.stdout}${output.stderr}`.trimEnd().split('\n');
    assert.equal(lines.length, 1, lines.join('\n'));
    assert.match(lines[0], expectedMessage);
    assert.ok(!lines[0].includes(PASSWORD));
  });
}

for (const [name, value] of [
  ['DATABASE_URL', 'mysql://localhost/midrail'],
  ['PORT', 'http'],
  ['BIND_ADDRESS', 'everywhere'],
  ['PUBLIC_URL', 'midrail.example.com'],
  ['SMTP_URL', 'mail.example.com'],
  ['TRUSTED_PROXIES', 'true'],
  ['TRUSTED_PROXIES', '127.0.0.1,0.0.0.0/0'],
]) {
  test(`${name}=${value} is refused by name`, () => {
    assert.throws(
      () => parseSettings({ DATABASE_URL: database.url, [name]: value }),
      new RegExp(`${name} is invalid`),
    );
  });
}

test('SMTP_URL needs MAIL_FROM', () => {
  assert.throws(
    () => parseSettings({ DATABASE_URL: database.url, SMTP_URL: 'smtp://localhost' }),
    /MAIL_FROM is not set/,
  );
});

test('two servers that start together on an empty database both migrate it and serve', async (t) => {
  const emptyDatabase = await createScratchDatabase();
  const servers = [1, 2].map(() => spawnServerProcess({ DATABASE_URL: emptyDatabase.url }));
  t.after(async () => {
    await Promise.all(servers.map((server) => server.stop()));
    await emptyDatabase.drop();
  });
  for (const server of servers) {
    const url = await server.listening;
    assert.equal(server.output.stderr, '');
    await supertest(url).get('/health').expect(200, { status: 'ok' });
  }
});
