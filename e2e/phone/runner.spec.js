import { expect, test } from '../support/fixtures.js';
import { getLatestCheck, listNewChecks, republishJsa } from '../support/records.js';

test('Next on an unanswered question says so and moves focus to the answer', async ({ phone }) => {
  await phone.startTankEntryAt(1);
  await phone.tapButton('Next');
  await phone.expectText('Choose Yes, No or N/A to continue.');
  await expect(phone.getRadio('Yes')).toBeFocused();
});

test('an ambiguous reading is refused with what to type', async ({ phone }) => {
  await phone.startTankEntryAt(4);
  await phone.answerQuestions(['1,000']);
  await phone.expectText('1,000 can be read two ways. Type 1000 or 1.000.');
});

test('the sign button makes a reading negative', async ({ phone }) => {
  await phone.startTankEntryAt(5);
  await phone.enterAnswer('2');
  await phone.tapButton('Switch between plus and minus');
  await expect(phone.getField(/^Reading/)).toHaveValue('-2');
});

test('a critical control offers no tap-to-fill reason for N/A', async ({ phone }) => {
  await phone.startTankEntryAt(2);
  await phone.enterAnswer('N/A');
  await phone.expectText('Say why this does not apply.');
  await expect(phone.getButton('Not fitted here')).toHaveCount(0);
});

test('a reload in the middle of a comment loses nothing', async ({ phone }) => {
  await phone.startTankEntryAt(3);
  await phone.getField('Comment').pressSequentially('The drain is half bl');
  await phone.expectText(/^Saved/);
  await phone.page.reload();
  await phone.openTab('Drafts');
  await phone.tapRow(/^Tank entry 2 of 11 answered/);
  await phone.expectQuestion(3);
  await expect(phone.getField('Comment')).toHaveValue('The drain is half bl');
});

test('starting a JSA that has a draft offers to resume it', async ({ phone }) => {
  await phone.startTankEntryAt(3);
  await phone.tapButton('Close check');
  await phone.startCheck('Tank entry');
  await phone.tapButton('Resume draft');
  await phone.expectQuestion(3);
});

test('an answer edited from Summary returns to Summary', async ({ phone }) => {
  await phone.startTankEntryAt(12);
  await phone.tapRow(/^3\. Is the drain open/);
  await phone.enterAnswer('No');
  await phone.getField('Comment').fill('Seized shut');
  await phone.tapButton('Summary');
  await phone.expectText('Result: Fail');
  await phone.expectText('1 control was not in place');
});

test('a double tap on the last Next does not submit', async ({ phone }) => {
  await phone.startTankEntryAt(11);
  await phone.enterAnswer('Yes');
  await phone.page.clock.pauseAt(Date.now() + 5000);
  await phone.tapButton('Next');
  await expect(phone.getButton('Submit')).toBeDisabled();
});

test('Summary cannot be left while Submit waits for a position', async ({ phone }) => {
  await phone.page.evaluate(() => (navigator.geolocation.getCurrentPosition = () => {}));
  await phone.startTankEntryAt(12);
  await phone.tapButton('Submit');
  await phone.tapButton('Back');
  expect(await phone.getButton('Next').count()).toBe(0);
});

test('Submit lists what is missing', async ({ phone, server }) => {
  await phone.startTankEntryAt(11);
  await phone.openQuestionList();
  await phone.tapButton('Go to Summary');
  await phone.tapButton('Submit');
  await phone.expectText('Not submitted.');
  await expect(phone.getButton(/^11\. .*Choose Yes, No or N\/A/)).toBeVisible();
  expect(await listNewChecks(server)).toEqual([]);
});

test('a draft of an old version says so and still submits', async ({ phone, server }) => {
  await phone.startTankEntryAt(11);
  await phone.expectText(/^Saved/);
  await republishJsa(server, 'Tank entry');
  await phone.page.reload();
  await phone.openTab('Drafts');
  await phone.tapRow(/^Tank entry.*This JSA has been updated/);
  await phone.answerQuestions(['Yes']);
  await phone.tapButton('Submit');
  await phone.expectText('Submitted and sent');
  expect(await getLatestCheck(server)).toMatchObject({ jsaVersion: 1 });
});
