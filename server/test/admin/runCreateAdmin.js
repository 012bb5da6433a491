import { execFile } from 'node:child_process';
import { promisify } from 'node:util';
import { resolveProjectPath } from '../../../dev/server/paths.js';

/** Runs `npm run create-admin` with `options` on the test server's database. Returns the link that it prints. */
export async function runCreateAdmin(server, options) {
  const args = Object.entries(options).flatMap(([name, value]) => [`--${name}`, value]);
  const { stdout } = await promisify(execFile)('npm', ['run', '--silent', 'create-admin', '--', ...args], {
    cwd: resolveProjectPath(''),
    env: { ...process.env, DATABASE_URL: server.context.settings.databaseUrl, PUBLIC_URL: server.url },
  });
  return stdout.trim().split('\n').at(-1);
}
