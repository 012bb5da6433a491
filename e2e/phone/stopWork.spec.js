import { expect, test } from '../support/fixtures.js';
import { STOP_INSTRUCTION, TANK_ENTRY_ANSWERS } from '../support/PhoneDriver.js';
import { getLatestCheck, listNewStops, republishJsa } from '../support/records.js';

const OXYGEN_QUESTION = 4;

test('Stop Work vibrates and is announced', async ({ phone }) => {
  await phone.raiseValveStop();
  expect(phone.deviceCalls).toContainEqual({ name: 'playStopAlert', detail: null });
  expect(phone.deviceCalls).toContainEqual({
    name: 'announceText',
    detail: expect.stringContaining(STOP_INSTRUCTION),
  });
});

const PAGE_EXITS = {
  Next: (phone) => phone.tapButton('Next'),
  Back: (phone) => phone.tapButton('Back'),
  Close: (phone) => phone.tapButton('Close check'),
  'a jump': async (phone) => {
    await phone.openQuestionList();
    await phone.tapRow(/^1\. Has everyone/);
  },
};

for (const [exitName, leavePage] of Object.entries(PAGE_EXITS)) {
  test(`leaving an oxygen reading of "23,9" by ${exitName} stops work`, async ({ phone }) => {
    await phone.startTankEntryAt(OXYGEN_QUESTION);
    await phone.enterAnswer('23,9');
    await leavePage(phone);
    await phone.expectStopWork();
    await phone.expectText('The reading was 23.9 %. The safe range is 19.5 to 23.5 %.');
  });
}

for (const reading of ['20,9', '19.5', '20.9']) {
  test(`typing an oxygen reading of "${reading}" key by key raises nothing`, async ({ phone, server }) => {
    await phone.startTankEntryAt(OXYGEN_QUESTION);
    await phone.getField(/^Reading/).pressSequentially(reading, { delay: 30 });
    await phone.tapButton('Next');
    await phone.expectQuestion(OXYGEN_QUESTION + 1);
    expect(await listNewStops(server)).toEqual([]);
  });
}

test('a reload returns to Stop Work', async ({ phone }) => {
  await phone.raiseValveStop();
  await phone.page.reload();
  await phone.expectStopWork();
  await phone.resumeWork();
  await phone.expectQuestion(2);
});

test('a paused draft is marked as stopped and reopens on Stop Work', async ({ phone }) => {
  await phone.raiseValveStop();
  await phone.tapButton('Record and pause');
  await phone.tapRow(/^Tank entry.*Stopped/);
  await phone.expectStopWork();
});

test('an edit from Summary raises a stop too', async ({ phone }) => {
  await phone.startTankEntryAt(12);
  await phone.tapRow(/^2\. Are the feed valves/);
  await phone.enterAnswer('No');
  await phone.expectStopWork();
});

test('changing No to Yes leaves the result stopped, and shows the change', async ({ phone }) => {
  await phone.raiseValveStop();
  await phone.resumeWork();
  await phone.answerQuestions(TANK_ENTRY_ANSWERS.slice(1));
  await phone.expectText('Result: Stopped');
  await phone.expectText(/Changed from No at \d\d:\d\d/);
});

test('after deleting the draft, a new check opens on the stop and records it', async ({ phone, server }) => {
  await phone.raiseValveStop();
  await phone.tapButton('Record and pause');
  await phone.tapButton('Delete draft of Tank entry');
  await phone.tapButton('Delete draft');
  await phone.expectText('No drafts');
  await phone.startCheck('Tank entry');
  await phone.expectStopWork();

  await phone.resumeWork();
  await phone.answerQuestions(TANK_ENTRY_ANSWERS);
  await phone.expectText('Earlier stop on this job');
  await phone.tapButton('Submit');
  await phone.expectText('Submitted and sent');
  const [stop] = await listNewStops(server);
  expect(await getLatestCheck(server)).toMatchObject({ followsStopIds: [stop.id] });
});

test('a check started on a new version opens on the stop', async ({ phone, server }) => {
  await phone.raiseValveStop();
  await republishJsa(server, 'Tank entry');
  await phone.page.reload();
  await phone.tapButton('Record and pause');
  await phone.expectText('This JSA has been updated');
  await phone.startCheck('Tank entry');
  await phone.tapButton('Start a new check');
  await phone.expectStopWork();
});

test('restarting on a new version keeps the stop on the record', async ({ phone, server }) => {
  await phone.raiseValveStop();
  await republishJsa(server, 'Tank entry');
  await phone.page.reload();
  await phone.resumeWork();
  await phone.tapButton('Restart');
  await phone.tapButton('Restart check');
  await phone.expectQuestion(1);
  await phone.answerQuestions(TANK_ENTRY_ANSWERS);
  await phone.expectText('Earlier stop on this job');
});

test('the Stop work button reports a hazard that no question covers', async ({ phone, server }) => {
  await phone.startTankEntryAt(1);
  await phone.tapButton('Stop work');
  await phone.tapButton('Stop work now');
  await phone.getField('Describe the hazard').fill('Loose rock above the hatch');
  await phone.tapButton('Record and pause');
  await expect
    .poll(() => listNewStops(server))
    .toMatchObject([{ questionId: null, comment: 'Loose rock above the hatch' }]);
});

test('a failed critical control offers to stop work', async ({ phone }) => {
  await phone.startTankEntryAt(9);
  await phone.enterAnswer('No');
  await phone.expectText('A critical control is not in place');
  await phone.tapButton('Stop work');
  await phone.expectStopWork();
  await phone.expectText('Rescue kit at the hatch');
});

test('"Call for advice" dials a picked number and forgets it', async ({ phone }) => {
  await phone.raiseValveStop();
  phone.page.once('dialog', (contactPicker) => contactPicker.accept('+61 (2) 5550-0100'));
  await phone.tapButton('Call for advice');
  await phone.tapButton('Choose from contacts');
  await phone.tapButton('Call');
  await expect.poll(() => phone.deviceCalls).toContainEqual({ name: 'dialNumber', detail: '+61255500100' });
  await phone.tapButton('Close');
  await phone.tapButton('Call for advice');
  await expect(phone.getField('Phone number')).toHaveValue('');
});
