import { openSignedInConsole } from '../support/ConsoleDriver.js';
import { expect, FAILED_REQUEST_LOG, test } from '../support/fixtures.js';

const MAX_TAB_COUNT = 40;

/** Tabs forward to `target` and presses Enter. */
async function activateByKeyboard(target) {
  const { keyboard } = target.page();
  const isFocused = () => target.evaluate((element) => element === document.activeElement);
  for (let count = 0; count < MAX_TAB_COUNT && !(await isFocused()); count += 1) await keyboard.press('Tab');
  await expect(target).toBeFocused();
  await keyboard.press('Enter');
}

test("the server's refusal shows beside its field, and what was typed stays", async ({ pages }) => {
  pages.allowConsoleError(FAILED_REQUEST_LOG);
  const admin = await openSignedInConsole(pages);
  await admin.openSection('Assets');
  await admin.clickButton('Add asset');
  await admin.fillFields({ Name: 'Pump P-1', PIN: '482913' });
  await admin.chooseOption('Site', 'North Quarry');
  await admin.clickButton('Save');
  await expect(admin.getField('PIN')).toHaveAccessibleDescription(/Another asset has this PIN/);
  await admin.page.keyboard.press('Escape');
  await admin.clickButton('Keep editing');
  await expect(admin.getField('Name')).toHaveValue('Pump P-1');
});

test('a person can be found and edited with the keyboard alone, and focus returns', async ({ pages }) => {
  const admin = await openSignedInConsole(pages);
  const { keyboard } = admin.page;
  await activateByKeyboard(admin.getByRole('link', 'People'));
  await activateByKeyboard(admin.page.getByRole('searchbox'));
  await keyboard.type('okafor');
  await expect(admin.getByRole('button', /^Actions for/)).toHaveCount(1);
  await activateByKeyboard(admin.getByRole('button', 'Actions for Sam Okafor'));
  await expect(admin.getByRole('menuitem', 'Edit')).toBeFocused();
  await keyboard.press('Enter');
  await expect(admin.getField('Name')).toBeFocused();
  await keyboard.type('Samuel Okafor\n');
  await expect(admin.getByRole('button', 'Actions for Samuel Okafor')).toBeFocused();
});

test('a new schedule is shown as suspended once its JSA is retired', async ({ pages }) => {
  const admin = await openSignedInConsole(pages);
  await admin.openSection('Schedules');
  await admin.clickButton('Add schedule');
  await admin.chooseOption('JSA', 'Tank entry · North Quarry');
  await admin.getByRole('combobox', 'Control').selectOption({ index: 1 });
  await admin.chooseOption('Owner', 'Priya Nair');
  await admin.fillFields({ 'First due': new Date().toISOString().slice(0, 10) });
  await admin.submitDialog();

  await admin.openJsa('Tank entry');
  await admin.chooseAction('this JSA', 'Retire');
  await admin.submitDialog('Retire');
  await admin.openSection('Schedules');
  await expect(admin.page.getByRole('row', { name: 'Priya Nair' })).toContainText('The JSA is retired');
});

test('signing out ends the session on the server', async ({ pages, server }) => {
  const admin = await openSignedInConsole(pages);
  await admin.openSection('Sites');
  await admin.clickButton(/^Account/);
  await admin.getByRole('menuitem', 'Sign out').click();
  await admin.expectText('The Midrail console, for administrators.');
  expect(await server.queryRows("SELECT user_id FROM sessions WHERE kind = 'console'")).toEqual([]);
});
