import assert from 'node:assert/strict';
import { test } from 'node:test';
import { DAY_MS, MINUTE_MS } from '@midrail/rules';
import { DateTime } from 'luxon';
import { QUESTION_INDEXES } from '../../../dev/testing/testJsa.js';
import { getOverview } from '../../src/services/overview.js';
import { setUpAdminFixture } from './adminFixture.js';

const { server, context, org, uploadCheck, uploadStop } = await setUpAdminFixture();
const { stopControl, criticalControl } = QUESTION_INDEXES;

const readOverview = (query) => getOverview(context, org.admin, { days: 90, ...query });
const readControl = async (description) =>
  (await readOverview()).controls.find((control) => control.description === description);
const answerRescueKit = (value) =>
  uploadCheck({ answerOverrides: { [criticalControl]: { value, comment: 'In the truck' } } });
const reviewStop = (stop, review) =>
  org.api.supervisor.patch(`/stop-events/${stop.id}`).send(review).expect(200);

test('critical controls are counted and listed worst first', async () => {
  for (const value of ['yes', 'no', 'no', 'na']) await answerRescueKit(value);
  const { checkId } = await uploadStop({ questionIndex: stopControl });
  await uploadCheck({ id: checkId, answerOverrides: { [stopControl]: { value: 'no', comment: 'No lock' } } });

  const { controls } = await readOverview();
  assert.deepEqual(
    controls.map((control) => [
      control.description,
      control.verifiedCount,
      control.failedCount,
      control.skippedCount,
      control.stopCount,
    ]),
    [
      ['Rescue kit', 2, 2, 1, 0],
      ['Valves locked', 4, 1, 0, 1],
      ['Gas test', 5, 0, 0, 0],
    ],
  );
});

test('the stops of a check that was never submitted are one failure of their control', async () => {
  const { checkId } = await uploadStop({ questionIndex: stopControl });
  await uploadStop({ questionIndex: stopControl, checkId });
  const { failedCount, stopCount } = await readControl('Valves locked');
  assert.deepEqual({ failedCount, stopCount }, { failedCount: 1, stopCount: 2 });
});

test('a control that has only been answered N/A was never verified', async () => {
  await answerRescueKit('na');
  assert.equal((await readControl('Rescue kit')).lastVerifiedAt, null);
});

test('a verification before the period is not counted, but is still the last one', async () => {
  const { submittedAt } = await uploadCheck();
  context.clock.advanceTime(91 * DAY_MS);
  const { verifiedCount, lastVerifiedAt } = await readControl('Gas test');
  assert.deepEqual(
    { verifiedCount, lastVerifiedAt },
    { verifiedCount: 0, lastVerifiedAt: new Date(submittedAt) },
  );
});

test("results are split into weeks at Monday midnight in the site's time zone", async () => {
  await org.adminApi.patch(`/admin/sites/${org.site.id}`).send({ timeZone: 'America/Denver' }).expect(200);
  const monday = DateTime.now().setZone('America/Denver').plus({ weeks: 2 }).startOf('week');
  context.clock.setTime(monday.plus({ days: 1 }).toMillis());
  const submittedAt = monday.toISO();
  await uploadCheck({ submittedAt: monday.minus({ minutes: 1 }).toISO() });
  await uploadCheck({
    submittedAt,
    answerOverrides: { [criticalControl]: { value: 'no', comment: 'Missing' } },
  });
  await uploadCheck({ submittedAt, id: (await uploadStop()).checkId });

  const { weeks } = await readOverview();
  assert.deepEqual(
    weeks.slice(-2).map(({ pass, fail, stopped }) => ({ pass, fail, stopped })),
    [
      { pass: 1, fail: 0, stopped: 0 },
      { pass: 0, fail: 1, stopped: 1 },
    ],
  );
});

test('open stops are those not yet resolved, however old', async () => {
  await uploadStop();
  await reviewStop(await uploadStop(), { seen: true });
  await reviewStop(await uploadStop(), { status: 'resolved', supervisorNote: 'Fixed' });
  context.clock.advanceTime(200 * DAY_MS);
  const { totalCount, unseenCount } = (await readOverview()).openStops;
  assert.deepEqual({ totalCount, unseenCount }, { totalCount: 2, unseenCount: 1 });
});

test('time to seen is the median and the longest over the stops that were seen', async () => {
  const raisedAt = new Date().toISOString();
  await uploadStop({ raisedAt });
  for (const minutes of [2, 10, 60]) {
    const stop = await uploadStop({ raisedAt });
    context.clock.setTime(Date.parse(raisedAt) + minutes * MINUTE_MS);
    await reviewStop(stop, { seen: true });
  }
  const { seenCount, medianSeconds, longestSeconds } = (await readOverview()).timeToSeen;
  assert.deepEqual([seenCount, Math.floor(medianSeconds / 60), Math.floor(longestSeconds / 60)], [3, 10, 60]);
});

test("a site's overview leaves out the other sites", async () => {
  await uploadCheck();
  await uploadStop();
  const { openStops, weeks, controls } = await readOverview({ siteId: org.otherSite.id });
  assert.deepEqual([openStops.totalCount, weeks.at(-1).pass, controls], [0, 0, []]);
});

test('the overview says when e-mail is not set up', async () => {
  assert.equal((await readOverview()).mail.isConfigured, false);
});

test('the overview says when e-mail is failing', async () => {
  const { id } = await uploadStop();
  await server.queryRows("UPDATE alerts SET email_error = 'Invalid login' WHERE stop_id = $1", [id]);
  const { failingCount, latestError } = (await readOverview()).mail;
  assert.deepEqual({ failingCount, latestError }, { failingCount: 1, latestError: 'Invalid login' });
});
