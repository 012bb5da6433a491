import assert from 'node:assert/strict';
import { after, beforeEach, test } from 'node:test';
import { DAY_MS, MINUTE_MS } from '@midrail/rules';
import { parseCrontab, runOnce } from 'graphile-worker';
import { buildStop } from '../../dev/sample/recordBuilder.js';
import { setUpServerFixture } from '../../dev/testing/serverFixture.js';
import { QUESTION_INDEXES } from '../../dev/testing/testJsa.js';
import { publishNextVersion } from '../../dev/testing/testOrganisation.js';
import { createRunnerOptions } from '../src/jobs/jobRunner.js';
import { createMailer } from '../src/mailer.js';
import { createCheck, createStop, CRITICAL_FAILURE, patchStop, RESOLUTION } from './support/records.js';
import { MAIL_FROM, startSmtpListener } from './support/smtpListener.js';
import { waitUntil } from './support/waitUntil.js';

const smtp = await startSmtpListener();
const mailer = createMailer({ smtpUrl: smtp.url, mailFrom: MAIL_FROM });
const { server, context, org } = await setUpServerFixture({ mailer });
after(() => smtp.close());
beforeEach(() => {
  smtp.isDown = false;
});

const runJobs = () => runOnce(createRunnerOptions(context));
const listSupervisorMessages = () => smtp.listMessagesTo(org.users.supervisor);
const listEmailErrors = (stop) =>
  server.queryRows('SELECT email_error FROM alerts WHERE stop_id = $1', [stop.id]);

/** Advances the clock, then runs the crontab's tasks and the jobs that they add. */
async function runCrontabAfter(durationMs) {
  context.clock.advanceTime(durationMs);
  const { crontab, taskList } = createRunnerOptions(context);
  for (const { task } of parseCrontab(crontab)) await taskList[task]();
  await runJobs();
}

async function createStopWhileMailIsDown() {
  smtp.isDown = true;
  const stop = await createStop(org.api.worker, org.jsa);
  await runJobs();
  return stop;
}

test("a stop's e-mail says who, where, what and when, in site time", async () => {
  await server.queryRows(`UPDATE sites SET time_zone = 'Australia/Sydney' WHERE id = $1`, [org.site.id]);
  await createStop(org.api.worker, org.jsa, {
    questionIndex: QUESTION_INDEXES.stopReading,
    value: '17',
    comment: 'Alarm sounded.',
    assetId: org.asset.id,
    raisedAt: '2027-01-05T22:30:00Z',
  });
  await runJobs();
  const [{ from, subject, text }] = listSupervisorMessages();
  assert.deepEqual([from.text, subject], [MAIL_FROM, 'Work stopped: Vessel entry · Vessel V-1']);
  assert.match(text, /worker stopped work at Site A\. Failed control: Gas test/);
  assert.match(text, /The reading was 17 %.*Alarm sounded\..*09:30 on 6 January 2027/s);
});

test("a critical failure is e-mailed to the control's owner", async () => {
  await createCheck(org.api.worker, org.jsa, CRITICAL_FAILURE);
  await runJobs();
  assert.match(smtp.listMessagesTo(org.users.owner)[0].text, /Rescue kit/);
});

test('a resolution is e-mailed to the worker', async () => {
  await patchStop(org.api.supervisor, await createStop(org.api.worker, org.jsa), RESOLUTION);
  await runJobs();
  assert.match(smtp.listMessagesTo(org.users.worker)[0].text, /supervisor: Valves relocked\./);
});

test('an unseen stop is e-mailed to the administrators with a link to the console', async () => {
  await createStop(org.api.worker, org.jsa);
  await runCrontabAfter(15 * MINUTE_MS);
  const [{ text }] = smtp.listMessagesTo(org.admin);
  assert.match(text, /No supervisor has seen this in 15 minutes/);
  assert.ok(text.includes(`${server.url}/console/`));
});

test('markup and SMTP commands in a comment stay text', async () => {
  const comment = '<img src=x> &amp;\n.\nRCPT TO:<other@midrail.test>';
  await createStop(org.api.worker, org.jsa, { comment });
  await runJobs();
  const [{ html, text }] = listSupervisorMessages();
  assert.equal(html, false);
  assert.ok(text.includes(comment));
});

test('header characters in a title or a name add no header and no recipient', async () => {
  const text = 'A", <other@midrail.test>\r\nBcc: other@midrail.test\r\nX-Extra: 1';
  await server.queryRows('UPDATE users SET display_name = $2 WHERE id = $1', [org.users.supervisor.id, text]);
  await createStop(org.api.worker, await publishNextVersion(context, org.admin, org.jsa, { title: text }));
  await runJobs();
  const [{ recipients, headers, subject }] = listSupervisorMessages();
  assert.deepEqual(recipients, [org.users.supervisor.email]);
  assert.deepEqual([headers.has('bcc'), headers.has('x-extra')], [false, false]);
  assert.match(subject, /X-Extra: 1$/);
});

test('a mail server that does not reply delays no upload', async () => {
  const releaseReplies = smtp.holdReplies();
  await createStop(org.api.worker, org.jsa);
  const jobs = runJobs();
  await waitUntil(() => listSupervisorMessages().length === 1);
  await org.api.worker.post('/stop-events').send(buildStop(org.jsa)).expect(201);
  releaseReplies();
  await jobs;
});

test('an e-mail that is being sent is not sent again by the sweep', async () => {
  await runJobs();
  const releaseReplies = smtp.holdReplies();
  await createStop(org.api.worker, org.jsa);
  const jobs = runJobs();
  await waitUntil(() => listSupervisorMessages().length === 1);
  await runCrontabAfter(MINUTE_MS);
  releaseReplies();
  await jobs;
  assert.equal(listSupervisorMessages().length, 1);
});

test('a sent e-mail is not sent again', async () => {
  await createStop(org.api.worker, org.jsa);
  await runJobs();
  await runCrontabAfter(DAY_MS);
  assert.equal(listSupervisorMessages().length, 1);
});

test('an alert records why its e-mail failed, until it is sent', async () => {
  const stop = await createStopWhileMailIsDown();
  assert.match((await listEmailErrors(stop))[0].emailError, /Service down/);
  smtp.isDown = false;
  await runCrontabAfter(MINUTE_MS);
  assert.deepEqual(await listEmailErrors(stop), [{ emailError: null }]);
});

test('after a day without a mail server, the e-mail goes within ten minutes', async () => {
  await createStopWhileMailIsDown();
  await runCrontabAfter(DAY_MS);
  smtp.isDown = false;
  await runCrontabAfter(10 * MINUTE_MS);
  assert.equal(listSupervisorMessages().length, 1);
});

test('a user who has since been deactivated is not e-mailed', async () => {
  const stop = await createStopWhileMailIsDown();
  await server.queryRows('UPDATE users SET active = false WHERE id = $1', [org.users.supervisor.id]);
  smtp.isDown = false;
  await runCrontabAfter(MINUTE_MS);
  assert.deepEqual([listSupervisorMessages(), await listEmailErrors(stop)], [[], [{ emailError: null }]]);
});
