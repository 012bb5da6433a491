import { expect, jest, test } from '@jest/globals';
import { act, screen } from '@testing-library/react-native';
import { findText, pressControl, renderApp, renderRunner } from './renderApp.jsx';

test.each([
  ['Scan/PIN', 'Point at the QR code'],
  [/^History/, 'No history yet'],
  ['Alerts', 'No alerts'],
  [/^Sync/, 'Nothing to send'],
  [/^Profile/, 'What Midrail collects'],
])('%s renders on a new phone', async (buttonName, expectedText) => {
  await renderApp();
  await pressControl(buttonName);
  expect(await findText(expectedText)).toBeTruthy();
});

test('a screen whose query fails offers Retry, which recovers', async () => {
  const { hardware } = await renderApp();
  hardware.sqlite.exec('ALTER TABLE jsas RENAME TO unreadable_jsas');
  await pressControl('Find');
  await findText('This could not be loaded');
  hardware.sqlite.exec('ALTER TABLE unreadable_jsas RENAME TO jsas');
  await pressControl('Retry');
  expect(await findText('Vessel entry')).toBeTruthy();
});

test('a crash shows a recovery screen, and the draft survives it', async () => {
  const { services, backend } = await renderRunner();
  await pressControl('Yes', 'radio');
  const { profile } = await act(() => services.openUserServices(backend.user.id));
  const errorLog = jest.spyOn(console, 'error').mockImplementation(() => {});
  await act(async () => profile.store.setState({ user: null }));
  errorLog.mockRestore();
  expect(screen.getByText('Midrail hit a problem')).toBeTruthy();

  await pressControl('Reopen Midrail');
  await pressControl('Drafts', 'tab');
  expect(await findText(/^1 of 8 answered/)).toBeTruthy();
});
