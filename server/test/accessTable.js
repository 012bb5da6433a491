import { randomUUID } from 'node:crypto';
import { existsSync } from 'node:fs';
import { drawPhoto } from '../../dev/sample/drawPhoto.js';
import { buildCheck, buildStop } from '../../dev/sample/recordBuilder.js';
import { resolveProjectPath } from '../../dev/server/paths.js';
import { buildUserFields, TEST_PASSWORD } from '../../dev/testing/testOrganisation.js';

/*
 * The records under test are the worker's, at site A, and concern a control of the owner. `admin` has no site.
 * `otherSupervisor` is at site B, and the two foreign callers are in another organisation.
 */
const SITE_MEMBERS = ['worker', 'coworker', 'supervisor', 'owner'];
const PHONE_CALLERS = [...SITE_MEMBERS, 'otherSupervisor', 'foreignSupervisor', 'admin'];
export const CONSOLE_CALLERS = ['demotedAdmin', 'foreignAdmin', 'consoleAdmin'];
export const CALLERS = ['anonymous', ...PHONE_CALLERS, ...CONSOLE_CALLERS];

const isConsoleBuilt = existsSync(resolveProjectPath('console/dist/index.html'));

const mapStatus = (callers, status) => Object.fromEntries(callers.map((caller) => [caller, status]));
const allowEveryone = (status) => mapStatus(CALLERS, status);
const allowPhones = (status, callers = PHONE_CALLERS, deniedStatus = 403) => ({
  ...mapStatus(CALLERS, 401),
  ...mapStatus(PHONE_CALLERS, deniedStatus),
  ...mapStatus(callers, status),
});
const allowAdmins = (status, foreignStatus = status) => ({
  ...mapStatus(CALLERS, 401),
  demotedAdmin: 403,
  foreignAdmin: foreignStatus,
  consoleAdmin: status,
});

const RECORD_READERS = allowPhones(200, ['worker', 'supervisor', 'owner'], 404);
const SUPERVISORS = allowPhones(200, ['supervisor', 'otherSupervisor', 'foreignSupervisor']);
const OWN_ADMIN = allowAdmins(200, 404);
const ADMIN_LIST = { expected: allowAdmins(200) };

const buildCredentials = ({ user }) => ({
  email: user?.email ?? 'nobody@midrail.test',
  password: TEST_PASSWORD,
});
const buildPasswordChange = () => ({ currentPassword: TEST_PASSWORD, newPassword: TEST_PASSWORD });
const buildSiteChoice = ({ site }) => ({ siteId: site.id });
const buildOwnerChoice = ({ controlId, users }) => ({ controlId, ownerUserId: users.owner.id });
const buildDraftRevision = ({ draftRevision }) => ({ draftRevision });

export function attachPhoto(request, { id = randomUUID(), checkId = randomUUID() } = {}) {
  return request.field({ id, checkId }).attach('file', drawPhoto({ width: 16, height: 16 }), 'photo.jpg');
}

/** `target` names the fixture whose id fills :id. `buildBody` takes the fixtures and the calling `user`. */
export const ACCESS_TABLE = {
  'GET /health': { expected: allowEveryone(200) },
  'GET /': { expected: allowEveryone(302) },
  'GET /console{/*page}': { expected: allowEveryone(isConsoleBuilt ? 200 : 404) },
  'POST /auth/login': { buildBody: buildCredentials, expected: { ...allowEveryone(200), anonymous: 401 } },
  'POST /auth/logout': { expected: allowPhones(204) },
  'POST /auth/password': { buildBody: buildPasswordChange, expected: allowPhones(204) },
  'GET /sync/pull': { expected: allowPhones(200) },
  'POST /alerts/read': { buildBody: () => ({ ids: [randomUUID()] }), expected: allowPhones(204) },
  'POST /checks': { buildBody: ({ jsa }) => buildCheck(jsa), expected: allowPhones(201, SITE_MEMBERS) },
  'GET /checks': { expected: allowPhones(200) },
  'GET /checks/:id': { target: 'check', expected: RECORD_READERS },
  'POST /stop-events': { buildBody: ({ jsa }) => buildStop(jsa), expected: allowPhones(201, SITE_MEMBERS) },
  'GET /stop-events/:id': { target: 'stop', expected: RECORD_READERS },
  'PATCH /stop-events/:id': {
    target: 'stop',
    buildBody: () => ({ seen: true }),
    expected: { ...SUPERVISORS, otherSupervisor: 404, foreignSupervisor: 404 },
  },
  'POST /photos': { hasPhoto: true, expected: allowPhones(201) },
  'GET /photos/:id': { target: 'photo', expected: RECORD_READERS },
  'GET /team-review': { expected: SUPERVISORS },

  'POST /admin/auth/login': {
    buildBody: buildCredentials,
    expected: {
      ...mapStatus(CALLERS, 403),
      anonymous: 401,
      admin: 200,
      foreignAdmin: 200,
      consoleAdmin: 200,
    },
  },
  // Only a link's own token opens these two, whatever session comes with the request.
  'POST /admin/password-link/inspect': {
    buildBody: () => ({ token: 'unknown' }),
    expected: mapStatus(CALLERS, 404),
  },
  'POST /admin/password-link/redeem': {
    buildBody: () => ({ token: 'unknown', newPassword: TEST_PASSWORD }),
    expected: mapStatus(CALLERS, 404),
  },
  'GET /admin/auth/session': { expected: allowAdmins(200) },
  'POST /admin/auth/password': { buildBody: buildPasswordChange, expected: allowAdmins(204) },
  'POST /admin/auth/logout': { expected: allowAdmins(204) },

  'GET /admin/sites': ADMIN_LIST,
  'POST /admin/sites': { buildBody: () => ({ name: 'Depot', timeZone: 'UTC' }), expected: allowAdmins(201) },
  'PATCH /admin/sites/:id': { target: 'site', buildBody: () => ({ name: 'Depot' }), expected: OWN_ADMIN },

  'GET /admin/users': ADMIN_LIST,
  'POST /admin/users': {
    buildBody: ({ site }) => ({ ...buildUserFields('new'), isAdmin: false, siteIds: [site.id] }),
    expected: allowAdmins(201, 422),
  },
  'PATCH /admin/users/:id': { target: 'person', buildBody: () => ({ active: false }), expected: OWN_ADMIN },
  'POST /admin/users/:id/password-link': { target: 'person', expected: allowAdmins(201, 404) },

  'GET /admin/assets': ADMIN_LIST,
  'POST /admin/assets': {
    buildBody: ({ site }) => ({ name: 'Pump', type: 'machinery', siteId: site.id }),
    expected: allowAdmins(201, 422),
  },
  'PATCH /admin/assets/:id': { target: 'asset', buildBody: () => ({ archived: true }), expected: OWN_ADMIN },

  'GET /admin/jsas': ADMIN_LIST,
  'POST /admin/jsas': {
    buildBody: ({ site }) => ({ title: 'Lift', activity: 'Lifting', siteId: site.id }),
    expected: allowAdmins(201, 422),
  },
  'GET /admin/jsas/:id': { target: 'jsa', expected: OWN_ADMIN },
  'GET /admin/jsas/:id/versions/:version': { target: 'jsa', expected: OWN_ADMIN },
  'PUT /admin/jsas/:id/draft': {
    target: 'jsa',
    buildBody: ({ jsa, draftRevision }) => ({ draft: jsa, draftRevision }),
    expected: OWN_ADMIN,
  },
  'POST /admin/jsas/:id/discard': { target: 'jsa', buildBody: buildDraftRevision, expected: OWN_ADMIN },
  'POST /admin/jsas/:id/publish': { target: 'jsa', buildBody: buildDraftRevision, expected: OWN_ADMIN },
  'POST /admin/jsas/:id/retire': { target: 'jsa', expected: OWN_ADMIN },
  'POST /admin/jsas/:id/restore': { target: 'jsa', expected: OWN_ADMIN },
  'POST /admin/jsas/:id/copy': { target: 'jsa', buildBody: buildSiteChoice, expected: allowAdmins(201, 404) },
  'PUT /admin/jsas/:id/assets': {
    target: 'jsa',
    buildBody: () => ({ assetIds: [] }),
    expected: allowAdmins(204, 404),
  },
  'PUT /admin/jsas/:id/control-owner': {
    target: 'jsa',
    buildBody: buildOwnerChoice,
    expected: allowAdmins(204, 404),
  },

  'GET /admin/schedules': ADMIN_LIST,
  'POST /admin/schedules': { buildBody: ({ schedule }) => schedule, expected: allowAdmins(201, 422) },
  'PATCH /admin/schedules/:id': {
    target: 'schedule',
    buildBody: ({ person }) => ({ ownerUserId: person.id }),
    expected: OWN_ADMIN,
  },
  'POST /admin/schedules/:id/end': { target: 'schedule', expected: allowAdmins(204, 404) },

  'GET /admin/checks': ADMIN_LIST,
  'GET /admin/checks/:id': { target: 'check', expected: OWN_ADMIN },
  'GET /admin/stops': ADMIN_LIST,
  'GET /admin/stops/:id': { target: 'stop', expected: OWN_ADMIN },
  'GET /admin/photos/:id': { target: 'photo', expected: OWN_ADMIN },
  'GET /admin/overview': ADMIN_LIST,
  'GET /admin/change-log': ADMIN_LIST,
  'GET /admin/exports/checks.csv': ADMIN_LIST,
  'GET /admin/exports/answers.csv': ADMIN_LIST,
  'GET /admin/exports/stops.csv': ADMIN_LIST,
};
