import { LIMITS } from '@midrail/rules';
import { SITES } from '../../dev/sample/organisation.js';
import { openSignedInConsole } from '../support/ConsoleDriver.js';
import { expect, FAILED_REQUEST_LOG, test } from '../support/fixtures.js';
import { inspectPage } from '../support/inspectPage.js';

const SAVED = /^Saved$/;

async function openTankEntry(pages) {
  const admin = await openSignedInConsole(pages);
  await admin.openJsa('Tank entry');
  return admin;
}

async function openNewJsa(pages) {
  const admin = await openSignedInConsole(pages);
  await admin.createJsa('Seal change', 'North Quarry');
  await admin.clickButton('Add step');
  return admin;
}

const listSteps = (admin) =>
  admin.getField(/^Step \d+$/).evaluateAll((fields) => fields.map((field) => field.value));

test('a pasted list becomes steps, which keep their new order after a reload', async ({ pages }) => {
  const admin = await openNewJsa(pages);
  await admin.pasteText('1.\tIsolate\r\n\r\n\uf0b7\tDrain\r\n1.5 m clearance\r\n');
  await admin.chooseAction('Step 3', 'Move up');
  await admin.expectText(SAVED);
  await admin.page.reload();
  await expect.poll(() => listSteps(admin)).toEqual(['Isolate', '1.5 m clearance', 'Drain']);
});

test('a paste past the step limit is refused whole', async ({ pages }) => {
  const admin = await openNewJsa(pages);
  await admin.pasteText('Isolate\n'.repeat(LIMITS.stepsPerJsa + 1));
  await admin.expectText('Nothing was pasted. A JSA can have up to 100 steps.');
  expect(await listSteps(admin)).toEqual(['']);
});

test('a refused publish points to each problem', async ({ pages }) => {
  const admin = await openTankEntry(pages);
  const minimum = admin.getField('Safe minimum').first();
  await minimum.fill('24,5');
  await admin.chooseAction('Question 2', 'Remove');
  await admin.submitDialog('Remove');
  await admin.clickButton('Publish');
  await expect(
    admin.getByRole('group', 'Step 1, hazard 1, control 1').getByRole('button', { name: 'Add question' }),
  ).toBeFocused();
  await inspectPage(admin.page, 'console/full-1440/editor-problems');
  await admin.clickButton(/The minimum is above the maximum/);
  await expect(minimum).toBeFocused();
});

test('removing a step moves focus to Add step', async ({ pages }) => {
  const admin = await openTankEntry(pages);
  await admin.chooseAction('Step 1', 'Remove');
  await admin.submitDialog('Remove');
  await expect(admin.getByRole('button', 'Add step')).toBeFocused();
});

test('a limit that is not a number blocks publishing', async ({ pages }) => {
  const admin = await openTankEntry(pages);
  await admin.getField('Safe maximum').first().fill('1,000');
  await admin.clickButton('Publish');
  await admin.expectText('1,000 can be read two ways.');
  await expect(admin.page.getByRole('dialog')).toBeHidden();
});

test('leaving straight after an edit saves it first', async ({ pages }) => {
  const admin = await openTankEntry(pages);
  await admin.fillFields({ 'Step 1': 'Edited' });
  await admin.openJsa('Tank entry');
  await expect(admin.getField('Step 1')).toHaveValue('Edited');
});

for (const [choice, expectedText] of [
  ['Drop mine and load theirs', 'First'],
  ['Replace theirs with mine', 'Second'],
]) {
  test(`the second of two editors is told, and can choose "${choice}"`, async ({ pages }) => {
    pages.allowConsoleError(FAILED_REQUEST_LOG);
    const [first, second] = await Promise.all([openTankEntry(pages), openTankEntry(pages)]);
    await first.fillFields({ 'Step 1': 'First' });
    await first.expectText(SAVED);
    await second.fillFields({ 'Step 1': 'Second' });
    await second.clickButton(choice);
    await second.expectText(SAVED);
    await first.page.reload();
    for (const editor of [first, second]) await expect(editor.getField('Step 1')).toHaveValue(expectedText);
  });
}

test('an edit made while the server is down is guarded, then saved when it returns', async ({
  pages,
  server,
}) => {
  pages.allowConsoleError(FAILED_REQUEST_LOG);
  const admin = await openTankEntry(pages);
  server.interceptor = (_request, response) => response.sendStatus(502);
  await admin.fillFields({ 'Step 1': 'Edited' });
  await admin.clickLink('JSAs');
  await admin.submitDialog('Keep editing');
  server.interceptor = null;
  await admin.expectText(SAVED);
});

test('an edit survives the end of the session', async ({ pages, server }) => {
  pages.allowConsoleError(FAILED_REQUEST_LOG);
  const admin = await openTankEntry(pages);
  server.context.clock.advanceTime(LIMITS.consoleSessionMs);
  await admin.fillFields({ 'Step 1': 'Edited' });
  await admin.signIn();
  await admin.expectText(SAVED);
  await expect(admin.getField('Step 1')).toHaveValue('Edited');
});

test('a copy at another site takes an owner from that site', async ({ pages }) => {
  const admin = await openTankEntry(pages);
  await admin.chooseAction('this JSA', 'Copy to a site');
  await admin.chooseOption('Site', SITES.terminal);
  await admin.submitDialog('Copy');
  await admin.expectText('Crews see nothing until you publish.');
  await admin.clickButton('Owner: No owner');
  await admin.getByRole('menuitem', 'Owen Clarke').click();
  await expect(admin.getByRole('button', 'Owner: Owen Clarke')).toBeVisible();
});
