import { randomUUID } from 'node:crypto';
import { jsaDraftSchema } from '@midrail/rules/src/schemas/jsa.js';
import { createAsset } from '@midrail/server/src/services/assets.js';
import { publishJsa, saveJsaDraft, setControlOwner } from '@midrail/server/src/services/jsas.js';
import { loadJsaVersion } from '@midrail/server/src/services/jsaVersions.js';
import { createOrganisation } from '@midrail/server/src/services/organisations.js';
import { createSession } from '@midrail/server/src/services/sessions.js';
import { createSite } from '@midrail/server/src/services/sites.js';
import { createUser } from '@midrail/server/src/services/users.js';
import bcrypt from 'bcrypt';
import supertest from 'supertest';
import { ACCOUNTS } from '../sample/accounts.js';
import { publishOutline } from '../sample/publishOutline.js';
import { createEach } from '../sample/seedCatalogue.js';
import { QUESTION_INDEXES, TEST_OUTLINE } from './testJsa.js';

export const TEST_PASSWORD = ACCOUNTS.worker.password;
// The lowest cost keeps sign-in fast in tests. bcrypt reads the cost from the hash.
const passwordHash = bcrypt.hashSync(TEST_PASSWORD, 4);

const USERS = {
  worker: { role: 'worker' },
  coworker: { role: 'worker', employment: 'contractor' },
  supervisor: { role: 'supervisor' },
  owner: { role: 'controlOwner' },
  otherSupervisor: { role: 'supervisor', isAtOtherSite: true },
};

export function buildUserFields(displayName) {
  const email = `${displayName}-${randomUUID()}@midrail.test`.toLowerCase();
  return { displayName, email, passwordHash, role: 'worker', employment: 'staff' };
}

/** Returns a supertest agent that sends a new `kind` session's token with every request. */
export async function createApiClient(server, user, kind = 'phone') {
  const token = await createSession(server.context, user.id, kind);
  return supertest.agent(server.url).set('Authorization', `Bearer ${token}`);
}

/** Publishes `jsa` with `changes` as its next version, and returns that version. */
export async function publishNextVersion(context, admin, jsa, changes = {}) {
  const { rows } = await context.pool.query('SELECT draft_revision FROM jsas WHERE id = $1', [jsa.id]);
  const draft = jsaDraftSchema.parse({ ...jsa, ...changes });
  await saveJsaDraft(context, admin, jsa.id, { draft, draftRevision: rows[0].draft_revision });
  const { version } = await publishJsa(context, admin, jsa.id);
  return loadJsaVersion(context, jsa.id, version);
}

/**
 * Creates an isolated organisation with two sites, one user of each kind, one asset and the test JSA.
 * `users` and `api` (phone API clients) share their keys. The owner owns "Valves locked" and "Rescue kit".
 */
export async function createTestOrganisation(server, { timeZone = 'UTC' } = {}) {
  const { context } = server;
  const admin = await createOrganisation(context, {
    name: 'Test Works',
    administrator: buildUserFields('admin'),
  });
  const site = await createSite(context, admin, { name: 'Site A', timeZone });
  const otherSite = await createSite(context, admin, { name: 'Site B', timeZone });
  const users = await createEach(USERS, ({ isAtOtherSite, ...fields }, name) =>
    createUser(context, admin, {
      ...buildUserFields(name),
      ...fields,
      siteIds: [isAtOtherSite ? otherSite.id : site.id],
    }),
  );
  const asset = await createAsset(context, admin, {
    siteId: site.id,
    name: 'Vessel V-1',
    type: 'equipment',
    pin: '004821',
    qrValue: 'QR-V-1',
  });
  const jsa = await publishOutline(context, admin, {
    siteId: site.id,
    outline: TEST_OUTLINE,
    assetIds: [asset.id],
  });
  for (const index of [QUESTION_INDEXES.stopControl, QUESTION_INDEXES.criticalControl]) {
    await setControlOwner(context, admin, jsa.id, {
      controlId: jsa.questions[index].controlId,
      ownerUserId: users.owner.id,
    });
  }
  const api = await createEach(users, (user) => createApiClient(server, user));
  return { admin, site, otherSite, users, asset, jsa, api };
}
