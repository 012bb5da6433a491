import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { buildStop } from '../../dev/sample/recordBuilder.js';
import { setUpServerFixture } from '../../dev/testing/serverFixture.js';
import { QUESTION_INDEXES } from '../../dev/testing/testJsa.js';
import { retireJsa } from '../src/services/jsas.js';
import { setUserSites } from '../src/services/users.js';
import {
  buildResumption,
  createStop,
  getJson,
  patchStop,
  resendStop,
  RESOLUTION,
  sendTwentyAtOnce,
} from './support/records.js';

const { server, context, org } = await setUpServerFixture();
const postStop = (stop) => org.api.worker.post('/stop-events').send(stop);
const createWorkerStop = (overrides) => createStop(org.api.worker, org.jsa, overrides);
const resendWorkerStop = (stop, changes) => resendStop(org.api.worker, stop, changes);

test('a stop is stored as open without its check', async () => {
  const stop = await createWorkerStop({ questionIndex: QUESTION_INDEXES.stopControl });
  assert.deepEqual(
    [stop.status, stop.revision, stop.controlDescription, stop.linkedCheckId],
    ['open', 1, 'Valves locked', null],
  );
});

test('a stop needs neither a question nor a description', async () => {
  await postStop(buildStop(org.jsa, { questionId: null, value: null })).expect(201);
});

test('a stop on a retired JSA at a site that the user has left is accepted', async () => {
  await retireJsa(context, org.admin, org.jsa.id);
  await setUserSites(context, org.admin, org.users.worker.id, []);
  await postStop(buildStop(org.jsa)).expect(201);
});

test('a stop from a phone set to 1970 is kept and flagged', async () => {
  const raisedAt = new Date(0).toISOString();
  const stop = await createWorkerStop({ raisedAt });
  assert.deepEqual([stop.raisedAt, stop.clockFlagged], [raisedAt, true]);
});

test('twenty simultaneous sends store one stop and one set of alerts', async () => {
  const stop = buildStop(org.jsa, { questionIndex: QUESTION_INDEXES.stopControl, ...buildResumption() });
  assert.deepEqual(await sendTwentyAtOnce(() => postStop(stop)), { 200: 19, 201: 1 });
  assert.equal((await server.queryRows('SELECT FROM alerts WHERE stop_id = $1', [stop.id])).length, 2);
});

test("someone else's stop id gets 409 and adds nothing", async () => {
  const stop = await createStop(org.api.coworker, org.jsa);
  const { body } = await postStop({ ...stop, revision: 2, ...buildResumption() }).expect(409);
  assert.deepEqual(Object.keys(body), ['code', 'message']);
  assert.deepEqual(await resendStop(org.api.coworker, stop), stop);
});

test('a later revision is appended to the earlier one', async () => {
  const stop = await createWorkerStop({ comment: 'First' });
  assert.equal((await resendWorkerStop(stop, { revision: 2, comment: 'Second' })).comment, 'Second');
  const revisions = await server.queryRows(
    'SELECT comment FROM stop_revisions WHERE stop_id = $1 ORDER BY revision',
    [stop.id],
  );
  assert.deepEqual(revisions, [{ comment: 'First' }, { comment: 'Second' }]);
});

test('an earlier revision that arrives late changes nothing', async () => {
  const stop = await createWorkerStop({ revision: 3, comment: 'Third' });
  assert.deepEqual(await resendWorkerStop(stop, { revision: 2, comment: 'Second' }), stop);
});

test('a later revision cannot remove a photo', async () => {
  const photoIds = [randomUUID(), randomUUID()];
  const stop = await createWorkerStop({ photoIds: [photoIds[0]] });
  assert.deepEqual(
    (await resendWorkerStop(stop, { revision: 2, photoIds: [photoIds[1]] })).photoIds,
    photoIds,
  );
});

test('a later revision cannot erase the comment', async () => {
  const stop = await createWorkerStop({ comment: 'Lock cut' });
  assert.equal((await resendWorkerStop(stop, { revision: 2, comment: ' ' })).comment, 'Lock cut');
});

test('a later revision cannot change what raised the stop', async () => {
  const stop = await createWorkerStop();
  const changes = { revision: 2, value: 'yes', questionId: null, checkId: randomUUID() };
  assert.deepEqual(await resendWorkerStop(stop, changes), { ...stop, revision: 2 });
});

test('an adviser makes the stop "resumed"', async () => {
  const { status, adviser } = await resendWorkerStop(await createWorkerStop(), buildResumption('Sam Reed'));
  assert.deepEqual([status, adviser], ['resumed', 'Sam Reed']);
});

test('the adviser is written once', async () => {
  const stop = await createWorkerStop(buildResumption('Sam Reed'));
  assert.deepEqual(await resendWorkerStop(stop, buildResumption('Kim Lowe')), stop);
});

test('an adviser of spaces is refused', async () => {
  await postStop(buildStop(org.jsa, buildResumption('  '))).expect(422, /adviser/);
});

test('a resumed stop can be resolved', async () => {
  const { status, adviser } = await patchStop(
    org.api.supervisor,
    await createWorkerStop(buildResumption('Sam Reed')),
    RESOLUTION,
  );
  assert.deepEqual([status, adviser], ['resolved', 'Sam Reed']);
});

test('a resolved stop takes an adviser and stays resolved', async () => {
  const stop = await createWorkerStop();
  await patchStop(org.api.supervisor, stop, RESOLUTION);
  const { status, adviser, supervisorNote } = await resendWorkerStop(stop, buildResumption('Sam Reed'));
  assert.deepEqual({ status, adviser, supervisorNote }, { ...RESOLUTION, adviser: 'Sam Reed' });
});

test('the resolution is written once', async () => {
  const stop = await patchStop(org.api.supervisor, await createWorkerStop(), RESOLUTION);
  assert.deepEqual(
    await patchStop(org.api.supervisor, stop, { ...RESOLUTION, supervisorNote: 'Other' }),
    stop,
  );
});

test('a resolution needs a note', async () => {
  const { id } = await createWorkerStop();
  await org.api.supervisor
    .patch(`/stop-events/${id}`)
    .send({ status: 'resolved', supervisorNote: ' ' })
    .expect(422, /Say what was done/);
});

test('a note without a resolution is refused, not dropped', async () => {
  const { id } = await createWorkerStop();
  await org.api.supervisor
    .patch(`/stop-events/${id}`)
    .send({ seen: true, supervisorNote: 'On my way.' })
    .expect(422);
});

test('an upload cannot resolve a stop', async () => {
  const { status, supervisorNote } = await createWorkerStop(RESOLUTION);
  assert.deepEqual([status, supervisorNote], ['open', null]);
});

test('the worker learns who has seen the stop', async () => {
  const { seenAt } = await patchStop(org.api.supervisor, await createWorkerStop(), { seen: true });
  const [stop] = (await getJson(org.api.worker, '/sync/pull')).stopEvents;
  assert.deepEqual([stop.seenByName, stop.seenAt, stop.status], ['supervisor', seenAt, 'open']);
});

test('a stop is not seen when its raiser opens it', async () => {
  const stop = await createStop(org.api.supervisor, org.jsa);
  assert.equal((await patchStop(org.api.supervisor, stop, { seen: true })).seenAt, null);
});
