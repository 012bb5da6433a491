import { ACCOUNTS } from '../../dev/sample/accounts.js';
import { createFirstAdministrator, openConsole, openSignedInConsole } from '../support/ConsoleDriver.js';
import { expect, test } from '../support/fixtures.js';
import { inspectPage } from '../support/inspectPage.js';

const SECTIONS = ['Overview', 'Records', 'JSAs', 'Schedules', 'Assets', 'People', 'Sites', 'Change log'];
const ADD_BUTTONS = {
  JSAs: 'New JSA',
  Schedules: 'Add schedule',
  Assets: 'Add asset',
  People: 'Add person',
  Sites: 'Add site',
};

/** Runs in the page. Lists the page and each table that scrolls sideways. */
function listOverflows() {
  const tableFrames = [...document.querySelectorAll('table')].map((table) => table.parentElement);
  return [document.documentElement, ...tableFrames]
    .filter((element) => element.scrollWidth > element.clientWidth)
    .map((element) => element.tagName);
}

function createInspector(admin, directory) {
  return async (screenName, expectedText) => {
    if (expectedText) await admin.expectText(expectedText);
    await admin.waitUntilLoaded();
    const fullPage = !(await admin.page.getByRole('dialog').isVisible());
    await inspectPage(admin.page, `console/${directory}/${screenName.toLowerCase().replaceAll(' ', '-')}`, {
      fullPage,
    });
    expect.soft(await admin.page.evaluate(listOverflows), `layout of ${screenName}`).toEqual([]);
  };
}

for (const width of [1440, 768]) {
  test(`the sample's lists and forms at ${width} px`, async ({ pages }) => {
    const admin = await openSignedInConsole(pages, width);
    const inspect = createInspector(admin, `full-${width}`);
    for (const section of SECTIONS) {
      await admin.openSection(section);
      await inspect(section);
      if (!ADD_BUTTONS[section]) continue;
      await admin.clickButton(ADD_BUTTONS[section]);
      await admin.clickButton(/^(Save|Create)$/);
      await inspect(`${section} form`);
      await admin.submitDialog('Cancel');
    }
  });

  test(`the sample's records, JSA and labels at ${width} px`, async ({ pages }) => {
    const admin = await openSignedInConsole(pages, width);
    const inspect = createInspector(admin, `full-${width}`);
    await admin.openSection('Records');
    await admin.clickLink('Stops');
    await inspect('stops', 'Cause');
    await admin.page.getByRole('row', { name: 'Resolved' }).getByRole('link').first().click();
    await inspect('stop', 'Why work stopped');
    await admin.clickLink('Open the check');
    await inspect('check', 'Result: Stopped');

    await admin.openJsa('Tank entry');
    await inspect('editor');
    await admin.clickLink('Version 1');
    await inspect('version', 'Stops work');

    await admin.openSection('Assets');
    await admin.clickLink('Print labels');
    await inspect('labels', 'Scan with Midrail');

    await admin.openSection('People');
    await admin.chooseAction('Sam Okafor', 'Password link');
    await admin.clickButton('Create link');
    await inspect('password link', 'Copy link');
  });

  test.describe(() => {
    test.use({ hasSampleData: false });

    test(`a new organisation's pages at ${width} px`, async ({ pages, server }) => {
      const admin = await openConsole(pages, width);
      const inspect = createInspector(admin, `empty-${width}`);
      await inspect('sign in', 'Forgot your password?');
      const link = await createFirstAdministrator(server);
      await admin.page.goto(link);
      await inspect('set password', 'Welcome to Midrail');
      await admin.setPassword(link, ACCOUNTS.admin.password);
      await admin.clickLink('Open the console');
      await admin.signIn();
      for (const section of SECTIONS) {
        await admin.openSection(section);
        await inspect(section);
      }
    });
  });
}
