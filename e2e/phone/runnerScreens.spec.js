import { expect, test } from '../support/fixtures.js';
import { TANK_ENTRY_ANSWERS } from '../support/PhoneDriver.js';
import { publishLongWordedJsa } from '../support/records.js';
import { defineScreenTour } from '../support/screenTour.js';

// What is left of a 568 px screen above the keyboard.
const KEYBOARD_OPEN_VIEWPORT = { width: 320, height: 300 };

defineScreenTour('a whole check holds', 'worker', async ({ phone, inspectScreen }) => {
  await phone.openJsa('Tank entry');
  await phone.tapButton(/^Asset:/);
  await inspectScreen('jsa-asset-sheet');
  await phone.getRadio('Tank T-204').click();
  await inspectScreen('jsa-detail');
  await phone.tapButton('Start verification');
  await phone.tapButton('Next');
  await inspectScreen('runner-unanswered');
  await phone.answerQuestions(['Yes', 'Yes']);
  await phone.enterAnswer('N/A');
  await inspectScreen('runner-not-applicable');
  await phone.tapButton('Not fitted here');
  await phone.tapButton('Next');
  await phone.enterAnswer('20.9');
  await inspectScreen('runner-reading');
  await phone.answerQuestions(['17.8']);
  await inspectScreen('stop-work');
  await phone.tapButton('Call for advice');
  await inspectScreen('stop-call');
  await phone.tapButton('Close');
  await phone.tapButton('Record and pause');
  await inspectScreen('home-stopped');
  await phone.tapButton('Open the stop');
  await phone.tapButton('Add a comment or photo');
  await phone.getField('Comment').fill('Low at the bottom of the tank.');
  await phone.tapButton('I have received advice');
  await phone.tapButton('Resume check');
  await inspectScreen('stop-resume');
  await phone.tapButton('Close');
  await phone.resumeWork();
  await phone.answerQuestions(TANK_ENTRY_ANSWERS.slice(3, 7));
  await phone.enterAnswer('No');
  await inspectScreen('runner-evidence');
  await phone.addPhoto();
  await phone.tapButton('Photo 1 of 1');
  await inspectScreen('photo-viewer');
  await phone.tapButton('Close');
  await phone.tapButton('Next');
  await phone.enterAnswer('No');
  await inspectScreen('runner-critical-failure');
  await phone.tapButton('View steps');
  await inspectScreen('runner-steps');
  await phone.tapButton('Close');
  await phone.openQuestionList();
  await inspectScreen('runner-questions');
  await phone.tapButton('Go to Summary');
  await phone.tapButton('Submit');
  await inspectScreen('summary-incomplete');
  await phone.tapButton('Back');
  await phone.answerQuestions(TANK_ENTRY_ANSWERS.slice(8));
  await inspectScreen('summary');
  await phone.getButton('Edit question 8').scrollIntoViewIfNeeded();
  await inspectScreen('summary-answers');
  await phone.tapButton('Submit');
  await phone.expectText('Submitted and sent');
  await inspectScreen('summary-submitted');
});

defineScreenTour('long wording holds', 'worker', async ({ phone, inspectScreen, server }) => {
  const title = await publishLongWordedJsa(server);
  await phone.page.reload();
  await phone.openJsa(title);
  await inspectScreen('long-jsa-detail');
  await phone.tapButton('Start verification');
  await inspectScreen('long-runner');
  await phone.tapButton('Stop work');
  await inspectScreen('runner-stop-confirmation');
  await phone.tapButton('Cancel');
  await phone.enterAnswer('No');
  await inspectScreen('long-stop-work');
  await phone.resumeWork();
  await phone.answerQuestions(['Yes']);
  await inspectScreen('long-summary');
});

test('with the keyboard open, a growing comment and Next both stay in view', async ({ phone }) => {
  await phone.startTankEntryAt(3);
  await phone.getField('Comment').click();
  await phone.page.setViewportSize(KEYBOARD_OPEN_VIEWPORT);
  await phone.page.keyboard.type(
    'The drain valve is seized half open, and the handle has been removed for repair.',
  );
  await expect(phone.getField('Comment')).toBeInViewport({ ratio: 1 });
  await expect(phone.getButton('Next')).toBeInViewport({ ratio: 1 });
  expect(await phone.getField('Comment').evaluate((field) => field.scrollHeight - field.clientHeight)).toBe(
    0,
  );
});

test('with the keyboard open, the reading stays in view', async ({ phone }) => {
  await phone.startTankEntryAt(4);
  await phone.getField(/^Reading/).click();
  await phone.page.setViewportSize(KEYBOARD_OPEN_VIEWPORT);
  await expect(phone.getField(/^Reading/)).toBeInViewport({ ratio: 1 });
});

test("with the keyboard open, the adviser's name stays in view", async ({ phone }) => {
  await phone.startTankEntryAt(1);
  await phone.enterAnswer('No');
  await phone.tapButton('I have received advice');
  await phone.getField('Who advised you?').click();
  await phone.page.setViewportSize(KEYBOARD_OPEN_VIEWPORT);
  await expect(phone.getField('Who advised you?')).toBeInViewport({ ratio: 1 });
});
