import { createAlerts } from './alerts.js';
import { createAssets } from './assets.js';
import { createCatalogue } from './catalogue.js';
import { createCheckStore } from './checks/checkStore.js';
import { createDrafts } from './checks/drafts.js';
import { createPhotoEvidence } from './checks/photoEvidence.js';
import { createRunner } from './checks/runner.js';
import { createStopWork } from './checks/stopWork.js';
import { createSubmission } from './checks/submission.js';
import { createPhotoLibrary } from './photoLibrary.js';
import { createProfile } from './profile.js';
import { createRecordSharing } from './recordSharing.js';
import { createRecords } from './records.js';
import { readSchedules } from './schedules.js';
import { createSearch } from './search.js';
import { downloadHistory } from './sync/downloadHistory.js';
import { createQueueStatus } from './sync/queueStatus.js';
import { createUserSync } from './sync/userSync.js';
import { createTeamReview } from './teamReview.js';

/** Builds the services of one user. Each reads only that user's rows and sends only that user's token. */
export async function createUserServices({ session, notifier, ...dependencies }, userId) {
  const scope = {
    ...dependencies,
    userId,
    getToken: () => session.getToken(userId),
    callWithToken: (request, isExpectedReply) => session.callWithToken(userId, request, isExpectedReply),
  };

  const sync = createUserSync(scope, {
    session,
    saveChanges: () => checkStore.saveChanges(),
    onPulled: handlePull,
    onStopUploaded: () => checkStore.reloadStops(),
  });
  const checkStore = createCheckStore(scope, { onStopQueued: sync.processQueue });
  const runner = createRunner(scope, checkStore);
  const stopWork = createStopWork(scope, checkStore);
  const photoEvidence = createPhotoEvidence(scope, { checkStore, runner, stopWork });
  const drafts = createDrafts(scope, { checkStore, runner });
  const photoLibrary = createPhotoLibrary(scope);
  const alerts = createAlerts(scope);
  const profile = createProfile(scope);
  const records = createRecords(scope, checkStore);

  /** Refreshes the in-memory state from SQLite, after a pull or a sign-in has written to it. */
  async function reloadState() {
    await profile.reloadProfile();
    await checkStore.reloadStops();
  }

  async function handlePull(pull) {
    await reloadState();
    await notifier.refreshNotifications();
    await alerts.sendReadMarks();
    await downloadHistory(scope, pull);
    await photoLibrary.deleteExpiredFiles();
  }

  function handleCheckQueued() {
    sync.processQueue();
    // The check may have answered an occurrence that has a reminder.
    notifier.refreshNotifications();
  }

  await reloadState();
  await stopWork.finishStopEdits();

  return {
    userId,
    reloadState,
    profile,
    sync,
    checkStore,
    runner,
    stopWork,
    photoEvidence,
    photoLibrary,
    records,
    alerts,
    assets: createAssets(scope),
    schedules: { listSchedules: () => scope.database.read((sql) => readSchedules(sql, userId)) },
    recordSharing: createRecordSharing(scope),
    teamReview: createTeamReview(scope, { sync }),
    queueStatus: createQueueStatus(scope, { sync, stopWork }),
    catalogue: createCatalogue(scope),
    search: createSearch(scope),
    drafts,
    submission: createSubmission(scope, {
      checkStore,
      runner,
      drafts,
      photoEvidence,
      onCheckQueued: handleCheckQueued,
    }),
  };
}
