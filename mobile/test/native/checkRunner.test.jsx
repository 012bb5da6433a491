import { expect, jest, test } from '@jest/globals';
import { HOUR_MS } from '@midrail/rules';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { BackHandler } from 'react-native';
import { findText, pressControl, renderRunner } from './renderApp.jsx';

const STOP_INSTRUCTION = /^Do not continue/;

const backListeners = new Set();
jest.spyOn(BackHandler, 'addEventListener').mockImplementation((_eventName, listener) => {
  backListeners.add(listener);
  return { remove: () => backListeners.delete(listener) };
});

const pressHardwareBack = () => act(async () => [...backListeners].reverse().some((listener) => listener()));

async function answerYes(questionCount) {
  for (let count = 0; count < questionCount; count += 1) {
    await pressControl('Yes', 'radio');
    await pressControl('Next');
  }
}

test('a yes/no question takes two taps', async () => {
  await renderRunner();
  await answerYes(1);
  expect(await findText('Are the valves locked?')).toBeTruthy();
});

test('hardware Back judges the reading on the page', async () => {
  await renderRunner();
  await answerYes(2);
  fireEvent.changeText(screen.getByLabelText('Reading in %'), '23,9');
  await pressHardwareBack();
  expect(await findText(STOP_INSTRUCTION)).toBeTruthy();
});

test('hardware Back does not leave Stop Work', async () => {
  await renderRunner();
  await pressControl('No', 'radio');
  const instruction = await findText(STOP_INSTRUCTION);
  await pressHardwareBack();
  expect(screen.getByText(STOP_INSTRUCTION) === instruction).toBe(true);
});

test('a stop that cannot be written still shows, and says that it is not recorded', async () => {
  const { hardware } = await renderRunner();
  hardware.isDiskFull = true;
  await pressControl('No', 'radio');
  expect(await findText('This stop is not recorded')).toBeTruthy();
  expect(screen.queryByText(/Saved on this phone/)).toBeNull();
});

test('an answer that cannot be written shows as not saved', async () => {
  const { hardware } = await renderRunner();
  hardware.isDiskFull = true;
  await pressControl('Yes', 'radio');
  expect(await findText(/^Not saved/)).toBeTruthy();
});

test('a denied camera offers the settings', async () => {
  const { hardware } = await renderRunner();
  hardware.isCameraAllowed = false;
  await pressControl(/Add photo/);
  await pressControl('Camera');
  await pressControl('Open settings');
  expect(hardware.calls.at(-1).name).toBe('openSettings');
});

test('a draft first answered over 12 hours ago says so when reopened', async () => {
  const { services } = await renderRunner();
  await answerYes(1);
  await pressControl('Close check');
  services.clock.setWallTime(services.clock.now() + 13 * HOUR_MS);
  await pressControl(/1 of 8 answered/);
  expect(await findText('This draft is over 12 hours old')).toBeTruthy();
});
