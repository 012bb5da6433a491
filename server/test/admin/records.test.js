import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { parse } from 'csv-parse/sync';
import { DateTime } from 'luxon';
import { QUESTION_INDEXES } from '../../../dev/testing/testJsa.js';
import { createApiClient, publishNextVersion } from '../../../dev/testing/testOrganisation.js';
import { setUpAdminFixture } from './adminFixture.js';

const { server, context, org, getAdminJson, listAdminItems, uploadCheck, uploadStop } =
  await setUpAdminFixture();
const { ordinaryControl, ordinaryReading, text } = QUESTION_INDEXES;

const FAILING_ANSWERS = { [ordinaryControl]: { value: 'no', comment: 'Fan is off' } };

const listIds = async (path, query) => (await listAdminItems(path, query)).map((record) => record.id);

async function exportRows(name, query = {}) {
  const response = await org.adminApi.get(`/admin/exports/${name}.csv`).query(query).expect(200);
  return parse(response.text, { bom: true, columns: true });
}

test('each filter selects its checks, newest first', async () => {
  const passed = await uploadCheck({ assetId: org.asset.id });
  const failed = await uploadCheck({ answerOverrides: FAILING_ANSWERS }, 'coworker');
  const stopped = await uploadCheck({ id: (await uploadStop()).checkId });
  const { controlId } = org.jsa.questions[ordinaryControl];
  const cases = [
    [{ siteId: org.site.id, jsaId: org.jsa.id }, [stopped, failed, passed]],
    [{ siteId: org.otherSite.id }, []],
    [{ jsaId: randomUUID() }, []],
    [{ assetId: org.asset.id }, [passed]],
    [{ userId: org.users.coworker.id }, [failed]],
    [{ result: 'pass' }, [passed]],
    [{ result: 'fail' }, [failed]],
    [{ result: 'stopped' }, [stopped]],
    [{ controlId, controlOutcome: 'failed' }, [failed]],
  ];
  for (const [query, expectedChecks] of cases) {
    assert.deepEqual(
      await listIds('/admin/checks', query),
      expectedChecks.map((check) => check.id),
      JSON.stringify(query),
    );
  }
});

test('a date filter uses the day of the work at the site, not the day of the upload', async () => {
  await org.adminApi.patch(`/admin/sites/${org.site.id}`).send({ timeZone: 'Australia/Perth' }).expect(200);
  const midnight = DateTime.now().setZone('Australia/Perth').plus({ days: 2 }).startOf('day');
  context.clock.setTime(midnight.plus({ days: 3 }).toMillis());
  org.adminApi = await createApiClient(server, org.admin, 'console');
  await uploadCheck({ submittedAt: midnight.minus({ minutes: 1 }).toISO() });
  const expected = await uploadCheck({ submittedAt: midnight.toISO() });
  await uploadCheck({ submittedAt: midnight.plus({ days: 1 }).toISO() });

  const date = midnight.toISODate();
  assert.deepEqual(await listIds('/admin/checks', { from: date, to: date }), [expected.id]);
});

test('paging loses and repeats no check when their times are equal', async () => {
  const submittedAt = new Date().toISOString().replace('Z', '456Z');
  await Promise.all([1, 2, 3].map(() => uploadCheck({ submittedAt })));
  const { items, nextCursor } = await getAdminJson('/admin/checks', { limit: 2 });
  const ids = [
    ...items.map((check) => check.id),
    ...(await listIds('/admin/checks', { cursor: nextCursor })),
  ];
  assert.deepEqual(ids, await listIds('/admin/checks'));
});

test('stops are filtered by status', async () => {
  const open = await uploadStop();
  const resumed = await uploadStop({ adviser: 'Priya', resumedAt: new Date().toISOString() });
  const resolved = await uploadStop();
  await org.api.supervisor
    .patch(`/stop-events/${resolved.id}`)
    .send({ status: 'resolved', supervisorNote: 'Fixed' })
    .expect(200);
  for (const [status, stop] of Object.entries({ open, resumed, resolved })) {
    assert.deepEqual(await listIds('/admin/stops', { status }), [stop.id]);
  }
});

test('an export starts with a byte order mark and ends its lines with CRLF', async () => {
  const response = await org.adminApi.get('/admin/exports/checks.csv').expect('Content-Type', /text\/csv/);
  assert.match(response.text, /^\ufeff"Check ID",.*\r\n$/);
});

test('an export holds only the filtered records', async () => {
  await uploadCheck();
  const { id } = await uploadCheck({ answerOverrides: FAILING_ANSWERS });
  assert.deepEqual(
    (await exportRows('checks', { result: 'fail' })).map((row) => row['Check ID']),
    [id],
  );
});

test('an export of several batches holds every answer once', async () => {
  const checkCount = 60;
  await Promise.all(Array.from({ length: checkCount }, () => uploadCheck()));
  const rows = await exportRows('answers');
  assert.equal(rows.length, checkCount * org.jsa.questions.length);
  assert.equal(new Set(rows.map((row) => row['Check ID'])).size, checkCount);
});

for (const formula of ['=1+1', '+1+1', '-1+1', '@SUM(A1)']) {
  test(`exported text "${formula}" is not a formula`, async () => {
    await uploadCheck({ answerOverrides: { [text]: { value: formula } } });
    await uploadStop({ comment: formula });
    assert.equal((await exportRows('answers'))[text].Answer, `'${formula}`);
    assert.equal((await exportRows('stops'))[0].Comment, `'${formula}`);
  });
}

test("exported times are in the site's time zone", async () => {
  await org.adminApi.patch(`/admin/sites/${org.site.id}`).send({ timeZone: 'Australia/Perth' }).expect(200);
  await uploadCheck({ submittedAt: '2026-03-01T16:05:09Z' });
  assert.equal((await exportRows('checks'))[0].Submitted, '2026-03-02 00:05:09');
});

test('a negative reading is exported as a number', async () => {
  await uploadCheck({ answerOverrides: { [ordinaryReading]: { value: '−5,5' } } });
  assert.equal((await exportRows('answers'))[ordinaryReading].Answer, '-5.5');
});

test('quotes, commas, line breaks and other scripts survive an export', async () => {
  const comment = 'Valve "B", seized\n阀门卡住';
  await uploadStop({ comment });
  assert.equal((await exportRows('stops'))[0].Comment, comment);
});

test('an exported answer has the wording of its own version', async () => {
  await uploadCheck();
  const questions = org.jsa.questions.map((question) => ({ ...question, text: 'Reworded' }));
  await publishNextVersion(context, org.admin, org.jsa, { questions });
  assert.equal((await exportRows('answers'))[0].Question, 'Is the crew briefed?');
});
