import { findResumeErrors, isStopBlocking } from '@midrail/rules';
import { getTimestamp } from '../clock.js';
import { reviseStop } from './stopModel.js';

/** Editing and resuming the user's own stops. */
export function createStopWork({ clock }, checkStore) {
  const { getDraft, getStop, applyChanges } = checkStore;

  /** Returns the draft answer that shares the stop's evidence, if its draft is loaded. */
  function findLinkedAnswer(stop) {
    const answer = getDraft(stop.checkId)?.answers[stop.questionId];
    return answer?.stopId === stop.id ? answer : undefined;
  }

  /** Loads the stop's draft, so that evidence reaches its answer too. Call it before editing the stop. */
  function openStop(stopId) {
    return checkStore.loadDraft(getStop(stopId).checkId);
  }

  /** Saves a keystroke without raising the revision. */
  function setStopComment(stopId, comment) {
    const stop = getStop(stopId);
    const answer = findLinkedAnswer(stop);
    applyChanges({
      stop: { ...stop, comment, hasUnfinishedEdit: true },
      answer: answer && { ...answer, comment },
    });
  }

  /** Queues every comment typed since its stop's last revision, including one interrupted by a relaunch. */
  function finishStopEdits() {
    const editedStops = checkStore.getState().stops.filter((stop) => stop.hasUnfinishedEdit);
    editedStops.forEach((stop) => applyChanges({ stop: reviseStop(stop, {}) }));
  }

  /** Queues again each stop that has `photoId`, so that the server learns of a change to that photo. */
  function resendStopsWithPhoto(photoId) {
    const stops = checkStore.getState().stops.filter((stop) => stop.photoIds.includes(photoId));
    return Promise.all(stops.map((stop) => applyChanges({ stop: reviseStop(stop, {}) })));
  }

  /** Returns false, and changes nothing, while `findResumeErrors` finds any. */
  function resumeWork(stopId, advice) {
    const stop = getStop(stopId);
    if (Object.keys(findResumeErrors(stop, advice)).length > 0) return false;
    if (isStopBlocking(stop)) {
      applyChanges({
        stop: reviseStop(stop, { adviser: advice.adviser.trim(), resumedAt: getTimestamp(clock) }),
      });
    }
    return true;
  }

  return { findLinkedAnswer, openStop, setStopComment, finishStopEdits, resendStopsWithPhoto, resumeWork };
}
