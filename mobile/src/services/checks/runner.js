import { findAnswerProblem, findValueError, isBlank, shouldRaiseStop } from '@midrail/rules';
import { getTimestamp } from '../clock.js';
import { confirmAnswer, createAnswer } from './answerModel.js';
import { createStop, reviseStop } from './stopModel.js';

/** Answering and navigating a loaded draft. Every action is ignored while a stop blocks the draft. */
export function createRunner({ device, clock }, checkStore) {
  const { getDraft, getEditableDraft, getStop, applyChanges } = checkStore;

  const findEntry = (draft, questionId) => draft.entries.find((entry) => entry.question.id === questionId);

  function getOrCreateAnswer(draft, questionId) {
    return (
      draft.answers[questionId] ??
      createAnswer({ id: device.createId(), checkId: draft.check.id, questionId })
    );
  }

  /** Returns the changes that raise a stop on `entry` and make it the current question. */
  function buildStopChanges(check, entry, answer) {
    const stop = createStop({ id: device.createId(), check, entry, answer, raisedAt: getTimestamp(clock) });
    if (!entry) return { stop };
    return { stop, answer: { ...answer, stopId: stop.id }, check: { ...check, questionIndex: entry.index } };
  }

  function judgeAnswer(check, entry, editedAnswer) {
    const answer = confirmAnswer(entry.question, editedAnswer, getTimestamp(clock));
    return shouldRaiseStop(entry.question, answer.value)
      ? buildStopChanges(check, entry, answer)
      : { answer };
  }

  /** A choice is judged at once. A typed value is judged by `confirmDraft`, so "2" of "20.9" raises nothing. */
  function setAnswerValue(checkId, questionId, value) {
    const draft = getEditableDraft(checkId);
    if (!draft || draft.answers[questionId]?.value === value) return;
    // A new value unlinks the answer from its stop, so the stop takes the comment first.
    if (draft.answers[questionId]?.stopId) copyCommentToStop(draft.answers[questionId]);
    const entry = findEntry(draft, questionId);
    const answeredAt = getTimestamp(clock);
    const answer = { ...getOrCreateAnswer(draft, questionId), value, answeredAt, isConfirmed: false };
    const check = draft.check.firstAnsweredAt ? undefined : { ...draft.check, firstAnsweredAt: answeredAt };
    const isChoice = entry.question.type === 'yesNoNa';
    applyChanges({ check, ...(isChoice ? judgeAnswer(check ?? draft.check, entry, answer) : { answer }) });
  }

  function setAnswerComment(checkId, questionId, comment) {
    const draft = getEditableDraft(checkId);
    if (draft) applyChanges({ answer: { ...getOrCreateAnswer(draft, questionId), comment } });
  }

  // A blank comment is not copied, so that clearing the field cannot erase the stop's evidence.
  function copyCommentToStop({ stopId, comment }) {
    const stop = getStop(stopId);
    if (comment !== stop.comment && !isBlank(comment)) applyChanges({ stop: reviseStop(stop, { comment }) });
  }

  /** Judges every edit made since the last call. Runs on each way off a page. Returns false when blocked. */
  function confirmDraft(checkId) {
    const draft = getDraft(checkId);
    if (!draft || draft.isLocked) return false;
    for (const answer of Object.values(draft.answers)) {
      if (!answer.isConfirmed) {
        const entry = findEntry(draft, answer.questionId);
        const isComplete = !findValueError(entry.question, answer.value);
        if (isComplete) applyChanges(judgeAnswer(getDraft(checkId).check, entry, answer));
      } else if (answer.stopId) {
        copyCommentToStop(answer);
      }
    }
    return getEditableDraft(checkId) !== null;
  }

  /** Returns false, and stays on the question, when leaving it raised a stop. */
  function goToQuestion(checkId, questionIndex) {
    if (!confirmDraft(checkId)) return false;
    applyChanges({ check: { ...getDraft(checkId).check, questionIndex } });
    return true;
  }

  /** Judges the current question. Returns `{ canLeave, problem }`; `problem` is null when a stop blocks. */
  function completeQuestion(checkId) {
    if (!confirmDraft(checkId)) return { canLeave: false, problem: null };
    const { check, entries, answers } = getDraft(checkId);
    const { question } = entries[check.questionIndex];
    const problem = findAnswerProblem(question, answers[question.id]);
    return { canLeave: !problem, problem };
  }

  /** Stops work on the failing answer to `questionId`, or on an unlisted hazard when it is null. */
  function raiseStop(checkId, questionId) {
    // If the reading on the page raises a stop by itself, that is the stop the worker means.
    if (!confirmDraft(checkId)) return;
    const draft = getDraft(checkId);
    applyChanges(buildStopChanges(draft.check, findEntry(draft, questionId), draft.answers[questionId]));
  }

  return {
    getOrCreateAnswer,
    setAnswerValue,
    setAnswerComment,
    confirmDraft,
    goToQuestion,
    completeQuestion,
    raiseStop,
  };
}
