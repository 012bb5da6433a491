import { readFile } from 'node:fs/promises';
import { updateAsset } from '@midrail/server/src/services/assets.js';
import { updateSite } from '@midrail/server/src/services/sites.js';
import { updateUser } from '@midrail/server/src/services/users.js';
import { parse } from 'csv-parse/sync';
import { buildCheck, buildStop } from '../../dev/sample/recordBuilder.js';
import { QUESTION_INDEXES } from '../../dev/testing/testJsa.js';
import {
  createTestOrganisation,
  publishNextVersion,
  TEST_PASSWORD,
} from '../../dev/testing/testOrganisation.js';
import { openConsole, openSignedInConsole } from '../support/ConsoleDriver.js';
import { expect, test } from '../support/fixtures.js';

const MARKUP = '"></title><mark>&amp;</mark>';
const JSA_TEXT_FIELDS = ['title', 'activity', 'instruction', 'description', 'text', 'unit'];

/** Creates an organisation and a stopped check in which every name and text is MARKUP. */
async function createMarkupRecord(server) {
  const { context } = server;
  const { admin, site, asset, users, api, jsa: plainJsa } = await createTestOrganisation(server);
  await updateSite(context, admin, site.id, { name: MARKUP });
  await updateAsset(context, admin, asset.id, { name: MARKUP });
  await updateUser(context, admin, users.worker.id, { displayName: MARKUP });
  const content = JSON.parse(JSON.stringify(plainJsa), (key, value) =>
    JSA_TEXT_FIELDS.includes(key) ? MARKUP : value,
  );
  const jsa = await publishNextVersion(context, admin, plainJsa, content);

  const stop = buildStop(jsa, {
    questionIndex: QUESTION_INDEXES.stopControl,
    assetId: asset.id,
    comment: MARKUP,
  });
  await api.worker
    .post('/stop-events')
    .send({ ...stop, adviser: MARKUP, resumedAt: stop.raisedAt })
    .expect(201);
  await api.supervisor
    .patch(`/stop-events/${stop.id}`)
    .send({ status: 'resolved', supervisorNote: MARKUP })
    .expect(200);
  const answerOverrides = { [QUESTION_INDEXES.text]: { value: MARKUP, comment: MARKUP } };
  await api.worker
    .post('/checks')
    .send(buildCheck(jsa, { id: stop.checkId, assetId: asset.id, answerOverrides }))
    .expect(201);
  return { email: admin.email, stop };
}

test('markup in any field shows as text on every page and in print', async ({ pages, server }) => {
  const { email, stop } = await createMarkupRecord(server);
  const admin = await openConsole(pages);
  await admin.signIn({ email, password: TEST_PASSWORD });
  async function expectPlainText(container) {
    await expect(container).toContainText(MARKUP);
    await admin.waitUntilLoaded();
    await expect(container.locator('mark')).toHaveCount(0);
  }

  const recordPaths = [`records/stops/${stop.id}`, `records/checks/${stop.checkId}`];
  const listPaths = [
    '',
    'records/checks',
    'records/stops',
    'jsas',
    'assets',
    'assets/labels',
    'people',
    'sites',
    'change-log',
  ];
  for (const path of [...listPaths, `jsas/${stop.jsaId}`, `jsas/${stop.jsaId}/versions/2`, ...recordPaths]) {
    await admin.page.goto(`/console/${path}`);
    await expectPlainText(admin.page.getByRole('main'));
    if (recordPaths.includes(path)) await expectPlainText(await admin.printRecord());
  }
});

test('the export holds the checks that the filter shows', async ({ pages, server }) => {
  const stoppedChecks = await server.queryRows(
    "SELECT id FROM check_records WHERE result = 'stopped' ORDER BY submitted_at DESC",
  );
  const admin = await openSignedInConsole(pages);
  await admin.openSection('Records');
  await admin.chooseOption('Result', 'Stopped');
  await expect(admin.getByRole('table', 'Checks').getByRole('link')).toHaveCount(stoppedChecks.length);

  const [download] = await Promise.all([
    admin.page.waitForEvent('download'),
    admin.clickButton('Export checks'),
  ]);
  const rows = parse(await readFile(await download.path()), { bom: true, columns: true });
  expect(rows.map((row) => ({ id: row['Check ID'] }))).toEqual(stoppedChecks);
});

test('going back from a record returns to the same page of the list', async ({ pages }) => {
  const admin = await openSignedInConsole(pages);
  await admin.openSection('Records');
  await admin.clickButton('Next page');
  await admin.expectText('Page 2');
  await admin.getByRole('table', 'Checks').getByRole('link').first().click();
  await admin.clickButton('Back');
  await admin.expectText('Page 2');
});

test("a stop's photo is shown and printed", async ({ pages, server }) => {
  const [stop] = await server.queryRows("SELECT id FROM stop_records WHERE photo_ids <> '{}'");
  const admin = await openSignedInConsole(pages);
  await admin.page.goto(`/console/records/stops/${stop.id}`);
  for (const container of [admin.page.getByRole('main'), await admin.printRecord()]) {
    await expect
      .poll(() =>
        container
          .locator('img')
          .first()
          .evaluate((image) => image.naturalWidth),
      )
      .toBeGreaterThan(0);
  }
});
