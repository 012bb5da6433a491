import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';
import { resolveProjectPath } from '../server/paths.js';

// An empty value hides the same setting in a developer's .env.
const DEFAULT_SETTINGS = {
  PORT: '0',
  BIND_ADDRESS: '127.0.0.1',
  SMTP_URL: '',
  MAIL_FROM: '',
  TRUSTED_PROXIES: '',
};

/**
 * Spawns the production entry point with the environment variables in `settings`. `exited` resolves to the
 * exit code. `listening` resolves to the server's address, or to null if the process exits first.
 */
export function spawnServerProcess(settings, entryPath = resolveProjectPath('server/src/main.js')) {
  const child = spawn(process.execPath, [entryPath], {
    env: { ...process.env, ...DEFAULT_SETTINGS, ...settings },
  });
  const output = { stdout: '', stderr: '' };
  for (const streamName of Object.keys(output)) {
    child[streamName].setEncoding('utf8').on('data', (text) => (output[streamName] += text));
  }
  const exited = once(child, 'close').then(([exitCode]) => exitCode);
  const address = once(createInterface(child.stdout), 'line').then(
    ([line]) => `http://127.0.0.1:${JSON.parse(line).port}`,
  );
  return {
    pid: child.pid,
    output,
    exited,
    listening: Promise.race([address, exited.then(() => null)]),
    /** Sends `signal` and resolves to the exit code. */
    stop(signal = 'SIGTERM') {
      child.kill(signal);
      return exited;
    },
  };
}

/** Like `spawnServerProcess`, but waits until the server listens and adds its `url`. */
export async function startServerProcess(settings, entryPath) {
  const serverProcess = spawnServerProcess(settings, entryPath);
  const url = await serverProcess.listening;
  if (!url) throw new Error(`The server process exited before listening: ${serverProcess.output.stderr}`);
  return { ...serverProcess, url };
}
