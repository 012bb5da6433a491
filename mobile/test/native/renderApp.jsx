import { expect } from '@jest/globals';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import initSqlJs from 'sql.js/dist/sql-wasm-inline.js';
import { createManualClock } from '../../../dev/testing/manualClock.js';
import { createMemoryBackend } from '../../../dev/testing/memoryBackend.js';
import { createHardware, createTestDevice } from '../../../dev/testing/testDevice.js';
import { buildTestJsa } from '../../../dev/testing/testJsa.js';
import { App } from '../../src/App.jsx';
import { createServices } from '../../src/services/createServices.js';

const FIND_OPTIONS = { timeout: 30_000 };

// React Native cannot draw a string outside a Text, and a browser hides the mistake.
function listBareStrings({ type, children }) {
  if (type === 'Text') return [];
  return (children ?? []).flatMap((child) => (typeof child === 'string' ? [child] : listBareStrings(child)));
}

export function findText(text) {
  return screen.findByText(text, {}, FIND_OPTIONS);
}

export async function pressControl(name, role = 'button') {
  const controls = await screen.findAllByRole(role, { name }, FIND_OPTIONS);
  await act(async () => fireEvent.press(controls.at(-1)));
  expect([screen.toJSON()].flat().flatMap(listBareStrings)).toEqual([]);
}

/** Renders the whole app, signed in, on real SQLite and the in-memory backend. */
export async function renderApp() {
  const { Database } = await initSqlJs();
  const hardware = createHardware(new Database());
  const device = createTestDevice(hardware);
  const backend = createMemoryBackend(buildTestJsa());
  const services = await createServices({ device, backend, clock: createManualClock() });
  await services.session.signIn({});
  render(<App loadServices={async () => services} splashScreen={device.splashScreen} />);
  await findText('Hello Dana');
  return { hardware, backend, services };
}

export async function renderRunner() {
  const app = await renderApp();
  await pressControl('Find');
  await pressControl(/Vessel entry/);
  await pressControl('Start verification');
  await findText('Is the crew briefed?');
  return app;
}
