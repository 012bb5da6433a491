import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import supertest from 'supertest';
import { QUESTION_INDEXES } from '../../dev/testing/testJsa.js';
import { createApiClient, createTestOrganisation } from '../../dev/testing/testOrganisation.js';
import { saveJsaDraft } from '../src/services/jsas.js';
import { createSchedule } from '../src/services/schedules.js';
import { ACCESS_TABLE, attachPhoto, CALLERS, CONSOLE_CALLERS } from './accessTable.js';
import { setUpAdminFixture } from './admin/adminFixture.js';
import { listRoutes } from './listRoutes.js';

const OUTSIDERS = ['anonymous', 'otherSupervisor', 'foreignSupervisor', 'foreignAdmin'];

const { server, context, org, getAdminJson, uploadCheck, uploadStop } = await setUpAdminFixture();
const foreignOrg = await createTestOrganisation(server);

async function createFixtures() {
  const questionIndex = QUESTION_INDEXES.stopControl;
  const { controlId } = org.jsa.questions[questionIndex];
  const photo = { id: randomUUID(), checkId: randomUUID() };
  await attachPhoto(org.api.worker.post('/photos'), photo).expect(201);
  const stop = await uploadStop({ questionIndex, checkId: photo.checkId, photoIds: [photo.id] });
  const check = await uploadCheck({ id: photo.checkId });
  const schedule = await createSchedule(context, org.admin, {
    jsaId: org.jsa.id,
    controlId,
    ownerUserId: org.users.owner.id,
    recurrence: 'weekly',
    firstDueDate: new Date().toISOString().slice(0, 10),
  });
  const jsaDetail = await getAdminJson(`/admin/jsas/${org.jsa.id}`);
  const { draftRevision } = await saveJsaDraft(context, org.admin, org.jsa.id, jsaDetail);
  return { ...org, person: org.users.worker, controlId, photo, stop, check, schedule, draftRevision };
}

function getCallerUser(caller) {
  return {
    ...org.users,
    admin: org.admin,
    consoleAdmin: org.admin,
    // A console session outlives the removal of its user's administrator flag.
    demotedAdmin: org.users.supervisor,
    foreignSupervisor: foreignOrg.users.supervisor,
    foreignAdmin: foreignOrg.admin,
  }[caller];
}

async function sendRequest(route, caller, fixtures) {
  const { target, buildBody, hasPhoto } = ACCESS_TABLE[route];
  const [method, pattern] = route.split(' ');
  const path = pattern.replace(':id', fixtures[target]?.id).replace(':version', '1').replace('{/*page}', '/');
  const user = getCallerUser(caller);
  const sessionKind = CONSOLE_CALLERS.includes(caller) ? 'console' : 'phone';
  const api = user ? await createApiClient(server, user, sessionKind) : supertest(server.url);
  const request = api[method.toLowerCase()](path);
  return hasPhoto ? attachPhoto(request) : request.send(buildBody?.({ ...fixtures, user }));
}

test('the access table lists exactly the routes of the server', () => {
  assert.deepEqual(Object.keys(ACCESS_TABLE).sort(), listRoutes(context).sort());
});

for (const [route, { expected }] of Object.entries(ACCESS_TABLE)) {
  test(`${route} admits only its callers, and shows outsiders nothing of the site`, async () => {
    const fixtures = await createFixtures();
    const privateNames = ['site', 'asset', 'jsa', 'person', 'photo', 'stop', 'check', 'schedule'];
    const statuses = {};
    for (const caller of CALLERS) {
      const { status, text = '' } = await sendRequest(route, caller, fixtures);
      statuses[caller] = status;
      const shownNames = privateNames.filter((name) => text.includes(fixtures[name].id));
      if (OUTSIDERS.includes(caller)) assert.deepEqual(shownNames, [], `Shown to ${caller}`);
    }
    assert.deepEqual(statuses, expected);
  });
}
