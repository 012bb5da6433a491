import { expect } from '@playwright/test';
import { ACCOUNTS } from '../../dev/sample/accounts.js';
import { drawPhoto } from '../../dev/sample/drawPhoto.js';

const DEVICE_LOG_PREFIX = '[device] ';

export const PHONE_CONTEXT_OPTIONS = {
  viewport: { width: 390, height: 844 },
  permissions: ['geolocation'],
  geolocation: { latitude: -32.9283, longitude: 151.7817 },
};

export const STOP_INSTRUCTION = 'Do not continue. Seek advice from your supervisor before resuming.';

/** Passing answers to the sample's Tank entry, in order. */
export const TANK_ENTRY_ANSWERS = [
  'Yes',
  'Yes',
  'Yes',
  '20.9',
  '0',
  '0',
  '2',
  'Yes',
  'Yes',
  'Jo Bennett',
  'Yes',
];

export function buildPhotoFile(size) {
  return { name: 'photo.jpg', mimeType: 'image/jpeg', buffer: drawPhoto(size) };
}

/** Drives the phone app as a user does: by roles, labels and visible text. */
export class PhoneDriver {
  /** What the browser stand-ins were asked to do, as `{ name, detail }`. */
  deviceCalls = [];

  constructor(page) {
    this.page = page;
    page.on('console', (message) => {
      const text = message.text();
      if (text.startsWith(DEVICE_LOG_PREFIX))
        this.deviceCalls.push(JSON.parse(text.slice(DEVICE_LOG_PREFIX.length)));
    });
  }

  listDeviceCalls(name) {
    return this.deviceCalls.filter((call) => call.name === name).map((call) => call.detail);
  }

  getButton(name) {
    return this.page.getByRole('button', { name, exact: true });
  }

  getField(name) {
    return this.page.getByRole('textbox', { name, exact: true }).last();
  }

  getRadio(name) {
    return this.page.getByRole('radio', { name, exact: true });
  }

  /** Inactive tabs and screens stay in the DOM, so text inside them is excluded. */
  getText(text) {
    return this.page.getByText(text).and(this.page.locator(':not([aria-hidden="true"] *)')).first();
  }

  /** The last match wins, because an open dialog comes last in the DOM. */
  tapButton(name) {
    return this.getButton(name).last().click();
  }

  tapRow(name) {
    return this.getButton(name).first().click();
  }

  openTab(name) {
    return this.page.getByRole('tab', { name }).click();
  }

  openQuestionList() {
    return this.tapButton(/^(Question )?\d+ of \d+/);
  }

  expectText(text) {
    return expect(this.getText(text)).toBeVisible();
  }

  expectQuestion(questionNumber) {
    return expect(this.getButton(new RegExp(`^(Question )?${questionNumber} of`))).toBeVisible();
  }

  expectStopWork() {
    return this.expectText(STOP_INSTRUCTION);
  }

  async submitSignIn({ email, password }) {
    await this.getField('Email').fill(email);
    await this.getField('Password').fill(password);
    await this.tapButton('Sign in');
  }

  async signInAs(accountName) {
    await this.submitSignIn(ACCOUNTS[accountName]);
    await this.expectText(/^Hello /);
  }

  async signOut() {
    await this.tapButton(/^Profile/);
    await this.tapButton('Sign out');
    await this.page.getByRole('dialog').getByRole('button', { name: 'Sign out' }).click();
  }

  /** Returning to the foreground makes the app sync. */
  returnToForeground() {
    return this.page.evaluate(() => document.dispatchEvent(new Event('visibilitychange')));
  }

  tapNotification({ data }) {
    return this.page.evaluate(
      (detail) => window.dispatchEvent(new CustomEvent('notificationtap', { detail })),
      data,
    );
  }

  /** Scrolls a virtualised list until `locator` has been rendered and is on screen. */
  async scrollTo(locator) {
    await this.page.mouse.move(160, 300);
    await expect(async () => {
      await this.page.mouse.wheel(0, 1500);
      await locator.scrollIntoViewIfNeeded({ timeout: 300 });
    }).toPass({ intervals: [0], timeout: 20_000 });
  }

  async expectPhotoLoaded(label) {
    const image = this.getButton(label).last().locator('img');
    await expect.poll(() => image.evaluate((element) => element.naturalWidth)).toBeGreaterThan(0);
  }

  async selectOption(chipLabel, optionName) {
    await this.tapButton(new RegExp(`^${chipLabel}:`));
    await this.getRadio(optionName).click();
  }

  async enterPin(pin) {
    await this.tapButton('Scan/PIN');
    await this.getField('6-digit PIN').fill(pin);
  }

  async openJsa(title) {
    await this.tapButton('Find');
    await this.tapRow(new RegExp(`^${title}`));
  }

  async startCheck(title) {
    await this.openJsa(title);
    await this.tapButton('Start verification');
  }

  async enterAnswer(value) {
    if (['Yes', 'No', 'N/A'].includes(value)) await this.getRadio(value).click();
    else await this.getField(/^(Reading|Answer)/).fill(value);
  }

  async answerQuestions(values) {
    for (const value of values) {
      await this.enterAnswer(value);
      await this.tapButton('Next');
    }
  }

  /** Starts Tank entry and passes every question before `questionNumber`. One past the last opens Summary. */
  async startTankEntryAt(questionNumber) {
    await this.startCheck('Tank entry');
    await this.answerQuestions(TANK_ENTRY_ANSWERS.slice(0, questionNumber - 1));
  }

  /** Answers "No" to the feed valve question of Tank entry. */
  async raiseValveStop(expectedDelivery = 'Sent. No one has seen it yet') {
    await this.startTankEntryAt(2);
    await this.enterAnswer('No');
    await this.expectText(expectedDelivery);
  }

  /** Submits from Summary and returns to Home. */
  async submitCheck(expectedDelivery = 'Submitted and sent') {
    await this.tapButton('Submit');
    await this.expectText(expectedDelivery);
    await this.tapButton('Done');
  }

  async choosePhotos(files = buildPhotoFile(), source = 'Gallery') {
    await this.tapButton(/^Add photo/);
    const [fileChooser] = await Promise.all([this.page.waitForEvent('filechooser'), this.tapButton(source)]);
    await fileChooser.setFiles(files);
  }

  async addPhoto(file) {
    const thumbnails = this.getButton(/^Photo \d of \d$/);
    const photoCount = await thumbnails.count();
    await this.choosePhotos(file, 'Camera');
    await expect(thumbnails).toHaveCount(photoCount + 1);
    await expect(this.page.locator('[aria-busy="true"]')).toHaveCount(0);
  }

  async resumeWork(adviser = 'Priya Nair') {
    await this.tapButton('I have received advice');
    await this.page.getByRole('checkbox').click();
    await this.getField('Who advised you?').fill(adviser);
    await this.tapButton('Resume check');
  }

  async setOffline(isOffline) {
    // The service worker must have cached the app's files before the network goes.
    await this.page.evaluate(() => navigator.serviceWorker.ready);
    await this.page.context().setOffline(isOffline);
  }
}
