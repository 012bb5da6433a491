import { createTestPhone } from '../../../../../dev/testing/testPhone.js';
import { UserError } from '../../../../src/services/userError.js';

function ignoreInjectedError(error) {
  if (!(error instanceof UserError) && !/SQLITE_FULL|ENOSPC/.test(error.message)) throw error;
}

/** A test phone with its sync triggers running, which can be killed at any step of any action or upload. */
export async function createSimulatedPhone(server) {
  const phone = await createTestPhone({ url: server.url });
  let remainingStepCount = Infinity;
  let isRunning = false;
  let abandonAction = () => {};

  phone.beforeStep = () => {
    remainingStepCount -= 1;
    if (remainingStepCount > 0) return;
    remainingStepCount = Infinity;
    isRunning = false;
    phone.killApp();
    abandonAction();
  };

  async function ensureRunning() {
    if (isRunning) return;
    await phone.relaunchApp();
    phone.app.startSyncTriggers();
    isRunning = true;
  }

  return Object.assign(phone, {
    ensureRunning,
    scheduleKill(stepCount) {
      remainingStepCount = stepCount;
    },
    /** Resolves when `action` ends, fails as the user would be told, or is cut short by a kill. */
    runAction: (action) =>
      new Promise((resolve, reject) => {
        abandonAction = resolve;
        ensureRunning().then(action).catch(ignoreInjectedError).then(resolve, reject);
      }),
  });
}
