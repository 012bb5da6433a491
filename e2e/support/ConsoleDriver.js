import { expect } from '@playwright/test';
import { ACCOUNTS } from '../../dev/sample/accounts.js';
import { runCreateAdmin } from '../../server/test/admin/runCreateAdmin.js';

/** Drives the console as a user does: by roles, labels and visible text. */
class ConsoleDriver {
  constructor(page) {
    this.page = page;
  }

  getByRole(role, name) {
    return this.page.getByRole(role, { name, exact: true });
  }

  getField(name) {
    return this.getByRole('textbox', name);
  }

  clickButton(name) {
    return this.getByRole('button', name).first().click();
  }

  clickLink(name) {
    return this.getByRole('link', name).first().click();
  }

  chooseOption(name, label) {
    return this.getByRole('combobox', name).selectOption({ label });
  }

  expectText(text) {
    return expect(this.page.getByText(text).filter({ visible: true }).first()).toBeVisible();
  }

  waitUntilLoaded() {
    return expect(this.page.locator('[aria-busy="true"]')).toHaveCount(0);
  }

  async fillFields(valuesByLabel) {
    for (const [label, value] of Object.entries(valuesByLabel)) await this.getField(label).fill(value);
  }

  async chooseAction(subjectName, actionName) {
    await this.clickButton(`Actions for ${subjectName}`);
    await this.getByRole('menuitem', actionName).click();
  }

  async submitDialog(buttonName = 'Save') {
    await this.page.getByRole('dialog').getByRole('button', { name: buttonName, exact: true }).click();
    await expect(this.page.getByRole('dialog')).toBeHidden();
  }

  async openSection(name) {
    await this.getByRole('navigation', 'Console').getByRole('link', { name }).click();
    await expect(this.page.getByRole('heading', { level: 1 })).toHaveText(name);
  }

  async openJsa(title) {
    await this.openSection('JSAs');
    await this.clickLink(title);
    await expect(this.getField('Title')).toHaveValue(title);
  }

  async createJsa(title, siteName) {
    await this.openSection('JSAs');
    await this.clickButton('New JSA');
    await this.fillFields({ Title: title, Activity: 'Maintenance' });
    await this.chooseOption('Site', siteName);
    await this.submitDialog('Create');
  }

  async publishJsa(expectedVersion) {
    await this.clickButton('Publish');
    await this.submitDialog('Publish');
    await this.expectText(`Crews see version ${expectedVersion}.`);
  }

  /** Pastes into the focused field through the real clipboard. */
  async pasteText(text) {
    await this.page.evaluate((clipboardText) => navigator.clipboard.writeText(clipboardText), text);
    await this.page.keyboard.press('ControlOrMeta+V');
  }

  /** Returns the body of the document that the Print button sends to the printer. */
  async printRecord() {
    await expect(this.getByRole('button', 'Print')).toHaveAttribute('aria-busy', 'false');
    await this.clickButton('Print');
    return this.page.frameLocator('#print-frame').locator('body');
  }

  async setPassword(link, password) {
    await this.page.goto(link);
    await this.fillFields({ 'New password': password });
    await this.clickButton('Set password');
    await this.expectText('Your password is set.');
  }

  async signIn({ email, password } = ACCOUNTS.admin) {
    await this.fillFields({ Email: email, Password: password });
    await this.clickButton('Sign in');
    await expect(this.getByRole('navigation', 'Console')).toBeVisible();
  }
}

/** Opens the sign-in page in a new browser context of the `pages` fixture. */
export async function openConsole(pages, width = 1440) {
  const page = await pages.openPage({
    viewport: { width, height: 900 },
    permissions: ['clipboard-read', 'clipboard-write'],
  });
  await page.goto('/console/');
  return new ConsoleDriver(page);
}

export async function openSignedInConsole(pages, width) {
  const admin = await openConsole(pages, width);
  await admin.signIn();
  return admin;
}

/** Runs create-admin for the administrator's test login, and returns its password link. */
export function createFirstAdministrator(server) {
  return runCreateAdmin(server, {
    email: ACCOUNTS.admin.email,
    name: 'Alex Morgan',
    organisation: 'Ironbark Water',
  });
}
