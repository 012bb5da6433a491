import { formatAnswerValue } from './answers.js';
import { LIMITS } from './limits.js';
import { describeRange } from './readings.js';
import { findLengthError, isBlank } from './text.js';

export const MISSING_NOTE_MESSAGE = 'Say what was done to make the work safe.';

export function getStopStatus({ resolvedAt, resumedAt }) {
  if (resolvedAt) return 'resolved';
  return resumedAt ? 'resumed' : 'open';
}

/** True when `stop` concerns the same JSA and either the same asset or an unnamed one on either side. */
export function isStopInScope(stop, { jsaId, assetId }) {
  return stop.jsaId === jsaId && (!stop.assetId || !assetId || stop.assetId === assetId);
}

/** A stop blocks its raiser until it has an adviser. A supervisor's resolution does not unblock it. */
export function isStopBlocking(stop) {
  return isBlank(stop.adviser);
}

/** Returns the stop among the user's own `stops` that blocks `check`, or null. */
export function findBlockingStop(stops, check) {
  return stops.find((stop) => isStopBlocking(stop) && isStopInScope(stop, check)) ?? null;
}

/** Lists the stops of other checks that no submitted check records yet, and that `check` must record. */
export function listFollowedStops(stops, check) {
  return stops.filter(
    (stop) => stop.checkId !== check.id && !stop.linkedCheckId && isStopInScope(stop, check),
  );
}

/** Returns messages keyed by 'comment', 'isAdviceConfirmed' and 'adviser'. Empty when work may resume. */
export function findResumeErrors(stop, { isAdviceConfirmed, adviser }) {
  const isUndescribed = !stop.questionId && isBlank(stop.comment);
  const errors = {
    comment: isUndescribed ? 'Describe the hazard before resuming.' : findLengthError(stop.comment),
    isAdviceConfirmed: isAdviceConfirmed ? null : 'Confirm that you have received advice.',
    adviser: isBlank(adviser)
      ? 'Enter the name of the person who advised you.'
      : findLengthError(adviser.trim(), LIMITS.nameLength),
  };
  return Object.fromEntries(Object.entries(errors).filter(([, message]) => message));
}

/** Returns `{ heading, title, detail }` naming what caused `stop`. `detail` may be null. */
export function describeStopCause({ question, controlDescription, value }) {
  if (!question)
    return { heading: 'Reported hazard', title: 'Hazard not covered by a question', detail: null };
  const answerText = formatAnswerValue(question, value);
  const range = question.type === 'number' ? describeRange(question) : null;
  const finding = range
    ? `The reading was ${answerText}. The safe range is ${range}.`
    : `Answered ${answerText}.`;
  if (!controlDescription) return { heading: 'Failed question', title: question.text, detail: finding };
  return { heading: 'Failed control', title: controlDescription, detail: `${question.text} ${finding}` };
}

/** Lists what has happened to `stop` as `{ type, occurredAt, text, note? }`: the stop, then oldest first. */
export function listStopTimeline(stop) {
  const laterEvents = [
    { type: 'seen', occurredAt: stop.seenAt, text: `Seen by ${stop.seenByName}` },
    { type: 'resumed', occurredAt: stop.resumedAt, text: `Resumed on advice from ${stop.adviser}` },
    {
      type: 'resolved',
      occurredAt: stop.resolvedAt,
      text: `Resolved by ${stop.resolvedByName}`,
      note: stop.supervisorNote,
    },
  ]
    .filter((event) => event.occurredAt)
    .sort((left, right) => new Date(left.occurredAt) - new Date(right.occurredAt));
  return [{ type: 'raised', occurredAt: stop.raisedAt, text: 'Work stopped' }, ...laterEvents];
}
