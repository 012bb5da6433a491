import { setImmediate } from 'node:timers/promises';
import { ConnectionError } from '@midrail/mobile/src/services/backend/backendErrors.js';
import { createTestDevice } from './testDevice.js';

function wrapMethods(methods, wrapMethod) {
  return Object.fromEntries(
    Object.entries(methods).map(([name, method]) => [name, wrapMethod(method, name)]),
  );
}

/**
 * The `device` and `backend` of one app launch. Once `isKilled` is set, every SQL statement, request,
 * keychain call and file call hangs, so the launch has no further effect. `beforeStep(name)` precedes each.
 */
export function createTestLaunch(hardware, { getPhotoSource, ...requestMethods }, beforeStep) {
  async function startStep(name) {
    // Like a native module, each step yields to the event loop.
    await setImmediate();
    if (!launch.isKilled) await beforeStep(name);
    if (launch.isKilled) await new Promise(() => {});
  }

  const guardDeviceCall =
    (method, name) =>
    async (...args) => {
      await startStep(name);
      return method(...args);
    };

  const guardRequest =
    (sendRequest, name) =>
    async (...args) => {
      await startStep(name);
      if (!hardware.isOnline) throw new ConnectionError();
      return sendRequest(...args).finally(() => startStep(`${name} reply`));
    };

  const device = createTestDevice(hardware, startStep);
  const launch = {
    isKilled: false,
    backend: { ...wrapMethods(requestMethods, guardRequest), getPhotoSource },
    device: {
      ...device,
      tokenStore: wrapMethods(device.tokenStore, guardDeviceCall),
      photoFiles: wrapMethods(device.photoFiles, guardDeviceCall),
    },
  };
  return launch;
}
