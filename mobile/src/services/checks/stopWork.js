import { findResumeErrors, isStopBlocking } from '@midrail/rules';
import { getTimestamp } from '../clock.js';
import { reviseStop } from './stopModel.js';

const TYPING_PAUSE_MS = 2000;

/** Editing and resuming the user's own stops. */
export function createStopWork({ clock }, checkStore) {
  const { getDraft, getStop, applyChanges } = checkStore;
  let typingTimer = null;

  /** Returns the draft answer that shares the stop's evidence, if its draft is loaded. */
  function findLinkedAnswer(stop) {
    const draft = getDraft(stop.checkId);
    const answer = draft?.answers[stop.questionId];
    // A locked draft's row is being deleted. A write to its answer would fail, and block every later write.
    return answer?.stopId === stop.id && !draft.isLocked ? answer : undefined;
  }

  /** Loads the stop's draft, so that evidence reaches its answer too. Call it before editing the stop. */
  function openStop(stopId) {
    return checkStore.loadDraft(getStop(stopId).checkId);
  }

  /** Saves a keystroke without raising the revision. A pause in typing finishes the edit. */
  function setStopComment(stopId, comment) {
    const stop = getStop(stopId);
    const answer = findLinkedAnswer(stop);
    applyChanges({
      stop: { ...stop, comment, hasUnfinishedEdit: true },
      answer: answer && { ...answer, comment },
    });
    clock.clearTimeout(typingTimer);
    typingTimer = clock.setTimeout(finishStopEdits, TYPING_PAUSE_MS);
  }

  /** Queues a new revision of each stop that matches `predicate`. Resolves to false when saving fails. */
  function reviseStops(predicate) {
    const stops = checkStore.getState().stops.filter(predicate);
    stops.forEach((stop) => applyChanges({ stop: reviseStop(stop, {}) }));
    return checkStore.saveChanges();
  }

  /** Queues every comment typed since its stop's last revision, including one interrupted by a relaunch. */
  const finishStopEdits = () => reviseStops((stop) => stop.hasUnfinishedEdit);

  /** Queues again each stop that has `photoId`, so that the server learns of a change to that photo. */
  const resendStopsWithPhoto = (photoId) => reviseStops((stop) => stop.photoIds.includes(photoId));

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
