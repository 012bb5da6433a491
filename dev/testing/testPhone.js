import { createHttpBackend } from '@midrail/mobile/src/services/backend/httpBackend.js';
import { createServices } from '@midrail/mobile/src/services/createServices.js';
import initSqlJs from 'sql.js';
import { getPassingValue } from '../sample/recordBuilder.js';
import { createManualClock } from './manualClock.js';
import { selectRows } from './sqliteConnection.js';
import { createHardware } from './testDevice.js';
import { createTestLaunch } from './testLaunch.js';
import { TEST_PASSWORD } from './testOrganisation.js';

const { Database } = await initSqlJs();

/**
 * The real phone services on real SQLite, without screens. `services` holds the app's services and,
 * once signed in, the user's. Sync runs only when a test or a queued record asks for it.
 */
export async function createTestPhone({ url, backend, clock = createManualClock() }) {
  const hardware = createHardware(new Database());
  let currentLaunch = null;

  /** A background launch mounts no screen, so it opens no user's services. */
  async function launchApp({ isBackground = false } = {}) {
    currentLaunch = createTestLaunch(hardware, backend ?? createHttpBackend(url), (step) =>
      phone.beforeStep?.(step),
    );
    phone.app = await createServices({ device: currentLaunch.device, backend: currentLaunch.backend, clock });
    phone.services = phone.app;
    if (!isBackground) await selectCurrentUser();
  }

  async function selectCurrentUser() {
    const { userId } = phone.app.session.store.getState();
    phone.services = { ...phone.app, ...(userId && (await phone.app.openUserServices(userId))) };
  }

  /** Stops the app between two steps. SQLite discards the open transaction, as after a real kill. */
  function killApp() {
    currentLaunch.isKilled = true;
    clock.clearAllTimers();
    hardware.networkListeners.clear();
    hardware.appStateListeners.clear();
    // The savepoint opens a transaction if none is open, so that ROLLBACK always has one to end.
    hardware.sqlite.exec('SAVEPOINT kill_app; ROLLBACK');
  }

  const phone = {
    hardware,
    clock,
    /** Called with each SQL statement, and the name of each request or device call, before it runs. */
    beforeStep: null,
    killApp,
    queryRows: (statement, params) => selectRows(hardware.sqlite, statement, params),
    listItems: () => phone.queryRows('SELECT kind, state, attempts FROM sync_items ORDER BY id'),
    listStops: () => phone.services.checkStore.getState().stops,
    syncNow: (options) => phone.app.syncAllUsers(options),
    async signIn({ email }) {
      await phone.app.session.signIn({ email, password: TEST_PASSWORD });
      await selectCurrentUser();
    },
    async relaunchApp(options) {
      killApp();
      await launchApp(options);
    },
    setForeground: (isForeground) =>
      Promise.all([...hardware.appStateListeners].map((listener) => listener(isForeground))),
    /** Changes the network state. With sync triggers started, a reconnect also syncs. */
    async setOnline(isOnline) {
      hardware.isOnline = isOnline;
      const triggeredSyncs = [...hardware.networkListeners].map((listener) => listener(isOnline));
      phone.app.connectivity.setState({ isOnline });
      await Promise.all(triggeredSyncs);
    },
    /** Gives every unanswered question of the draft a passing value. */
    answerRemaining(checkId) {
      const { jsa, answers } = phone.services.checkStore.getDraft(checkId);
      for (const question of jsa.questions.filter(({ id }) => !answers[id]?.value)) {
        phone.services.runner.setAnswerValue(checkId, question.id, getPassingValue(question));
      }
    },
    /** Starts, completes and submits a passing check, with one photo on each of the first `photoCount` questions. */
    async submitCheck(jsa, { photoCount = 0, comment = '', ...subject } = {}) {
      const { drafts, runner, photoEvidence, submission } = phone.services;
      const checkId = await drafts.startDraft({ jsaId: jsa.id, ...subject });
      phone.answerRemaining(checkId);
      runner.setAnswerComment(checkId, jsa.questions[0].id, comment);
      for (const question of jsa.questions.slice(0, photoCount)) {
        await photoEvidence.addPhotos({ checkId, questionId: question.id }, 'camera');
      }
      if (!(await submission.submitDraft(checkId)))
        throw new Error(`Draft ${checkId} could not be submitted`);
      return checkId;
    },
    /** Starts a draft and answers "no" to its first question, which must be a stop-work question. */
    async raiseStop(jsa, subject) {
      const { drafts, runner, checkStore } = phone.services;
      const checkId = await drafts.startDraft({ jsaId: jsa.id, ...subject });
      runner.setAnswerValue(checkId, jsa.questions[0].id, 'no');
      await checkStore.saveChanges();
      return phone.listStops().find((stop) => stop.checkId === checkId);
    },
    async resumeWork(stop) {
      phone.services.stopWork.resumeWork(stop.id, { isAdviceConfirmed: true, adviser: 'Priya Nair' });
      await phone.services.checkStore.saveChanges();
    },
    close() {
      killApp();
      hardware.sqlite.close();
    },
  };

  await launchApp();
  return phone;
}

export async function createSignedInPhone(server, user) {
  const phone = await createTestPhone({
    url: server.url,
    clock: createManualClock(server.context.clock.now().getTime()),
  });
  await phone.signIn(user);
  return phone;
}
