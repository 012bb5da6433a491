import { execFile } from 'node:child_process';
import { readdir, writeFile } from 'node:fs/promises';
import { extname, join, sep } from 'node:path';
import { promisify } from 'node:util';
import { EXPO_ENVIRONMENT } from '../server/expoEnvironment.js';
import { resolveProjectPath } from '../server/paths.js';

export const PHONE_BUILD_DIRECTORY = resolveProjectPath('dev/dist');

/** Runs the Expo CLI in the workspace `directory`. Resolves to `{ stdout, stderr }`. */
export function runExpo(directory, args, environment) {
  return promisify(execFile)('npx', ['expo', ...args], {
    cwd: resolveProjectPath(directory),
    env: { ...process.env, ...EXPO_ENVIRONMENT, ...environment },
  });
}

/** Exports the browser build, for an API on its own origin, and lists its files for the service worker. */
export async function exportPhoneApp() {
  await runExpo('dev', ['export', '--platform', 'web'], { EXPO_PUBLIC_API_URL: '/' });
  const paths = await readdir(PHONE_BUILD_DIRECTORY, { recursive: true });
  const urls = paths.filter((path) => extname(path)).map((path) => `/${path.replaceAll(sep, '/')}`);
  await writeFile(join(PHONE_BUILD_DIRECTORY, 'appFiles.json'), JSON.stringify(['/', ...urls]));
}
