import { execFile } from 'node:child_process';
import { promisify } from 'node:util';
import { seedSample } from '../../dev/sample/seedSample.js';
import { resolveProjectPath } from '../../dev/server/paths.js';
import { exportPhoneApp } from '../../dev/testing/exportPhoneApp.js';
import { createScratchDatabase, openScratchContext } from '../../dev/testing/testServer.js';

function buildConsole() {
  return promisify(execFile)('npm', ['run', 'build'], { cwd: resolveProjectPath('') });
}

/** Builds the apps once, and seeds the template that each test copies. SKIP_BUILD=1 reuses the last build. */
export default async function setUpBrowserTests() {
  if (!process.env.SKIP_BUILD) await Promise.all([exportPhoneApp(), buildConsole()]);

  const template = await createScratchDatabase();
  const context = await openScratchContext(template);
  await seedSample(context);
  await context.pool.end();
  process.env.SAMPLE_TEMPLATE_NAME = template.name;
  return template.drop;
}
