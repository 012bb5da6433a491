import { ACCOUNTS } from '../../dev/sample/accounts.js';
import { createFirstAdministrator, openConsole } from '../support/ConsoleDriver.js';
import { FAKE_CAMERA_OPTIONS, showToCamera } from '../support/fakeCamera.js';
import { expect, test } from '../support/fixtures.js';

const CONTROL = 'Step 1, hazard 1, control 1';
const WORKER = { email: 'jo@midrail.test', password: 'chosen by the worker' };

test.use({ ...FAKE_CAMERA_OPTIONS, hasSampleData: false });

test('from an empty database to a stop on site, and back to the console', async ({
  pages,
  server,
  openPhone,
}) => {
  const admin = await openConsole(pages);

  await test.step('the first administrator signs in and adds a site', async () => {
    await admin.setPassword(await createFirstAdministrator(server), ACCOUNTS.admin.password);
    await admin.clickLink('Open the console');
    await admin.signIn();
    await admin.clickLink('Add a site');
    await admin.clickButton('Add site');
    await admin.fillFields({ Name: 'River Intake' });
    await admin.chooseOption('Time zone', 'Australia/Perth');
    await admin.submitDialog();
  });

  await test.step('a worker is added and sets a password', async () => {
    await admin.openSection('People');
    await admin.clickButton('Add person');
    await admin.fillFields({ Name: 'Jo Bennett', Email: WORKER.email });
    await admin.clickButton('Save');
    await admin.clickButton('Create link');
    const link = await admin.getField('Link').inputValue();
    await admin.submitDialog('Done');
    const workerBrowser = await openConsole(pages, 390);
    await workerBrowser.setPassword(link, WORKER.password);
  });

  const labelImage = await test.step('an asset is added and its label printed', async () => {
    await admin.openSection('Assets');
    await admin.clickButton('Add asset');
    await admin.fillFields({ Name: 'Pump P-1' });
    await admin.submitDialog();
    await admin.clickLink('Print labels');
    await admin.page.emulateMedia({ media: 'print' });
    const image = await admin.page.getByRole('listitem').filter({ hasText: 'Pump P-1' }).screenshot();
    await admin.page.emulateMedia({ media: 'screen' });
    return image;
  });

  await test.step('a JSA is written and published', async () => {
    await admin.createJsa('Seal change', 'River Intake');
    for (const [noun, text] of Object.entries({
      step: 'Isolate',
      hazard: 'Start-up',
      control: 'Breaker locked out',
    })) {
      await admin.clickButton(`Add ${noun}`);
      await admin.page.keyboard.type(text);
    }
    await admin.getByRole('checkbox', 'Critical control').check();
    await admin.clickButton('Link assets');
    await admin.getByRole('checkbox', 'Pump P-1').check();
    await admin.submitDialog();
    await admin.publishJsa(1);
  });

  await test.step('the worker scans the label and stops work', async () => {
    const phone = await openPhone();
    await phone.submitSignIn(WORKER);
    await showToCamera(phone.page, labelImage);
    await phone.tapButton('Scan/PIN');
    await phone.tapRow(/^Seal change/);
    await phone.tapButton('Start verification');
    await phone.answerQuestions(['Yes']);
    await phone.enterAnswer('No');
    await phone.expectText('Sent. No one has seen it yet');
  });

  await test.step("the console shows the stop and the control's failure", async () => {
    await admin.openSection('Overview');
    await expect(admin.getByRole('link', /^Open stops 1 /)).toBeVisible();
    await admin.clickLink('1 Failed: Breaker locked out');
    await expect(admin.getByRole('table', 'Stops')).toContainText('Seal change · Pump P-1');
  });

  await test.step("after version 2, the record keeps version 1's wording", async () => {
    await admin.openJsa('Seal change');
    await admin.fillFields({ [CONTROL]: 'Motor isolated and tested' });
    await admin.publishJsa(2);
    await admin.openSection('Overview');
    await admin.clickLink('1 Stops: Motor isolated and tested');
    await admin.getByRole('table', 'Stops').getByRole('link').click();
    await admin.expectText('Is this control in place: Breaker locked out? Answered No.');
    await expect(admin.page.getByRole('main')).not.toContainText('Motor isolated');
  });
});
