import { after, beforeEach } from 'node:test';
import { createTestOrganisation } from './testOrganisation.js';
import { startTestServer } from './testServer.js';

/** Starts one server for a node:test file. `org` is refilled with a new organisation before each test. */
export async function setUpServerFixture(serverOptions) {
  const server = await startTestServer(serverOptions);
  const org = {};
  after(() => server.close());
  beforeEach(async () => {
    server.interceptor = null;
    server.context.clock.setTime(Date.now());
    Object.assign(org, await createTestOrganisation(server));
  });
  return { server, context: server.context, org };
}
