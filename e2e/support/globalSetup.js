import { seedSample } from '../../dev/sample/seedSample.js';
import { exportPhoneApp } from '../../dev/testing/exportPhoneApp.js';
import { createScratchDatabase, openScratchContext } from '../../dev/testing/testServer.js';

/** Builds the apps once, and seeds the template that each test copies. SKIP_BUILD=1 reuses the last build. */
export default async function setUpBrowserTests() {
  if (!process.env.SKIP_BUILD) await exportPhoneApp();

  const template = await createScratchDatabase();
  const context = await openScratchContext(template);
  await seedSample(context);
  await context.pool.end();
  process.env.SAMPLE_TEMPLATE_NAME = template.name;
  return template.drop;
}
