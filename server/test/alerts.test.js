import assert from 'node:assert/strict';
import { test } from 'node:test';
import { MINUTE_MS } from '@midrail/rules';
import { setUpServerFixture } from '../../dev/testing/serverFixture.js';
import { QUESTION_INDEXES } from '../../dev/testing/testJsa.js';
import { escalateUnseenStops } from '../src/services/alerts.js';
import { setUserSites } from '../src/services/users.js';
import {
  buildResumption,
  createCheck,
  createStop,
  CRITICAL_FAILURE,
  FAILED_ANSWER,
  getJson,
  listIds,
  patchStop,
  RESOLUTION,
} from './support/records.js';

const { server, context, org } = await setUpServerFixture();
const OWNED_CONTROL_STOP = { questionIndex: QUESTION_INDEXES.stopControl };
const createWorkerStop = (overrides) => createStop(org.api.worker, org.jsa, overrides);
const pullAlerts = async (api) => (await getJson(api, '/sync/pull')).alerts;

/** Lists the display names of the users who have a `kind` alert, once for each alert. */
async function listRecipients(kind) {
  const rows = await server.queryRows(
    'SELECT display_name FROM alerts a JOIN users u ON u.id = a.user_id WHERE a.org_id = $1 AND kind = $2',
    [org.admin.orgId, kind],
  );
  return rows.map((row) => row.displayName).sort();
}

async function escalateAfter(minutes) {
  context.clock.advanceTime(minutes * MINUTE_MS);
  await escalateUnseenStops(context);
}

test("a stop alerts the site's supervisor and the control's owner", async () => {
  await createWorkerStop(OWNED_CONTROL_STOP);
  assert.deepEqual(await listRecipients('stop'), ['owner', 'supervisor']);
});

test("a supervisor's stop alerts only the site's other supervisors", async () => {
  await setUserSites(context, org.admin, org.users.otherSupervisor.id, [org.site.id]);
  await createStop(org.api.supervisor, org.jsa);
  assert.deepEqual(await listRecipients('stop'), ['otherSupervisor']);
  assert.deepEqual(await listRecipients('escalation'), []);
});

test('an owner who has left the site is not alerted', async () => {
  await setUserSites(context, org.admin, org.users.owner.id, []);
  await createWorkerStop(OWNED_CONTROL_STOP);
  assert.deepEqual(await listRecipients('stop'), ['supervisor']);
});

test('a stop and its alerts are stored by one transaction', async () => {
  const { id } = await createWorkerStop();
  const rows = await server.queryRows(
    'SELECT a.xmin = s.xmin AS is_same_transaction FROM alerts a JOIN stop_events s ON s.id = a.stop_id WHERE s.id = $1',
    [id],
  );
  assert.deepEqual(rows, [{ isSameTransaction: true }]);
});

test('a failed critical control with no stop alerts the supervisor and the owner', async () => {
  await createCheck(org.api.worker, org.jsa, CRITICAL_FAILURE);
  assert.deepEqual(await listRecipients('criticalFailure'), ['owner', 'supervisor']);
});

test('a failed ordinary control alerts no one', async () => {
  await createCheck(org.api.worker, org.jsa, {
    answerOverrides: { [QUESTION_INDEXES.ordinaryControl]: FAILED_ANSWER },
  });
  assert.deepEqual(await listRecipients('criticalFailure'), []);
});

test('a failure that a stop has reported does not alert again', async () => {
  const { checkId } = await createWorkerStop(OWNED_CONTROL_STOP);
  await createCheck(org.api.worker, org.jsa, {
    id: checkId,
    answerOverrides: { [QUESTION_INDEXES.stopControl]: FAILED_ANSWER },
  });
  assert.deepEqual(await listRecipients('criticalFailure'), []);
});

test('a stop on one control does not hide the failure of another', async () => {
  const { checkId } = await createWorkerStop(OWNED_CONTROL_STOP);
  await createCheck(org.api.worker, org.jsa, { id: checkId, ...CRITICAL_FAILURE });
  assert.deepEqual(await listRecipients('criticalFailure'), ['owner', 'supervisor']);
});

test('a resolution alerts the worker once', async () => {
  const stop = await createWorkerStop();
  await Promise.all([1, 2].map(() => patchStop(org.api.supervisor, stop, RESOLUTION)));
  assert.deepEqual(await listRecipients('resolution'), ['worker']);
});

test('a pulled alert carries its stop', async () => {
  const stop = await createWorkerStop();
  const [alert] = await pullAlerts(org.api.supervisor);
  assert.deepEqual([alert.title, alert.isRead, alert.stop], ['Work stopped: Vessel entry', false, stop]);
});

test('alerts of a site that the user has left are not pulled', async () => {
  await createWorkerStop();
  await setUserSites(context, org.admin, org.users.supervisor.id, []);
  assert.deepEqual(await pullAlerts(org.api.supervisor), []);
});

test("marking alerts as read changes only the user's own", async () => {
  await createWorkerStop(OWNED_CONTROL_STOP);
  const pullBothAlerts = async () => [
    ...(await pullAlerts(org.api.supervisor)),
    ...(await pullAlerts(org.api.owner)),
  ];
  await org.api.supervisor
    .post('/alerts/read')
    .send({ ids: listIds(await pullBothAlerts()) })
    .expect(204);
  assert.deepEqual(
    (await pullBothAlerts()).map((alert) => alert.isRead),
    [true, false],
  );
});

test('an unseen stop is not escalated before 15 minutes', async () => {
  await createWorkerStop();
  await escalateAfter(14);
  assert.deepEqual(await listRecipients('escalation'), []);
});

test('an unseen stop is escalated to the administrators once, even by two sweeps together', async () => {
  await createWorkerStop();
  await Promise.all([escalateAfter(15), escalateAfter(0)]);
  assert.deepEqual(await listRecipients('escalation'), ['admin']);
});

test('resuming does not prevent escalation', async () => {
  await createWorkerStop(buildResumption());
  await escalateAfter(15);
  assert.deepEqual(await listRecipients('escalation'), ['admin']);
});

test('a seen stop is not escalated', async () => {
  await patchStop(org.api.supervisor, await createWorkerStop(), { seen: true });
  await escalateAfter(15);
  assert.deepEqual(await listRecipients('escalation'), []);
});

test("a stop by the site's only supervisor is escalated at once", async () => {
  await createStop(org.api.supervisor, org.jsa, OWNED_CONTROL_STOP);
  assert.deepEqual(await listRecipients('escalation'), ['admin']);
});

test('a stop is escalated at once when the only supervisor is deactivated', async () => {
  await server.queryRows('UPDATE users SET active = false WHERE id = $1', [org.users.supervisor.id]);
  await createWorkerStop();
  assert.deepEqual(await listRecipients('escalation'), ['admin']);
});
