import { LIMITS } from './limits.js';
import { formatQuantity, hasRange, isInRange, parseReading } from './readings.js';
import { describeLengthLimit, findLengthError, isBlank, isTooLong } from './text.js';

export const CHOICE_LABELS = { yes: 'Yes', no: 'No', na: 'N/A' };
const CHOICES = Object.keys(CHOICE_LABELS);

export const PHOTO_LIMIT_MESSAGE = `An answer can have up to ${LIMITS.photosPerAnswer} photos.`;

/** Returns the message for a missing or malformed `value`, or null. */
export function findValueError(question, value) {
  if (question.type === 'number') return parseReading(value).error ?? null;
  if (question.type === 'text')
    return isBlank(value) ? 'Type an answer to continue.' : findLengthError(value);
  return CHOICES.includes(value) ? null : 'Choose Yes, No or N/A to continue.';
}

/** True for "no" and for an out-of-range reading, whether or not it fails the check. */
export function isAdverseValue(question, value) {
  if (question.type === 'yesNoNa') return value === 'no';
  if (question.type !== 'number') return false;
  const { number, error } = parseReading(value);
  return !error && !isInRange(question, number);
}

export function isStopWorkQuestion(question) {
  if (question.type === 'yesNoNa') return question.stopWorkOnNo;
  return question.type === 'number' && question.stopWorkOutOfRange && hasRange(question);
}

export function shouldRaiseStop(question, value) {
  return isStopWorkQuestion(question) && isAdverseValue(question, value);
}

/** True when the question verifies a critical control or can stop work. `control` may be null. */
export function isCriticalQuestion({ question, control }) {
  return Boolean(control?.critical) || isStopWorkQuestion(question);
}

/**
 * Classifies `value` as 'missing', 'pass', 'fail', 'na' or 'noted'.
 * 'noted' is "no" on a question without a control, which does not fail the check.
 */
export function getAnswerOutcome(question, value) {
  if (findValueError(question, value)) return 'missing';
  if (question.type === 'yesNoNa' && value === 'na') return 'na';
  if (!isAdverseValue(question, value)) return 'pass';
  return question.type === 'number' || question.controlId ? 'fail' : 'noted';
}

/** Returns what `value` must be accompanied by: 'reason' (a comment), 'evidence' (comment or photo) or null. */
export function getEvidenceRequirement(question, value) {
  const outcome = getAnswerOutcome(question, value);
  if (outcome === 'na') return 'reason';
  const isFailedControl = question.type === 'yesNoNa' && outcome === 'fail';
  return isFailedControl || shouldRaiseStop(question, value) ? 'evidence' : null;
}

/** Returns the first `{ field, message }` that blocks submission, or null. `answer` may be undefined. */
export function findAnswerProblem(question, answer) {
  const valueError = findValueError(question, answer?.value);
  if (valueError) return { field: 'value', message: valueError };
  if (isTooLong(answer.comment)) return { field: 'comment', message: describeLengthLimit() };
  if (answer.photoIds.length > LIMITS.photosPerAnswer) {
    return { field: 'photoIds', message: PHOTO_LIMIT_MESSAGE };
  }
  if (!isBlank(answer.comment)) return null;

  const requirement = getEvidenceRequirement(question, answer.value);
  if (requirement === 'reason') return { field: 'comment', message: 'Say why this does not apply.' };
  if (requirement === 'evidence' && answer.photoIds.length === 0) {
    return { field: 'comment', message: 'Add a comment or a photo to continue.' };
  }
  return null;
}

export function formatAnswerValue(question, value) {
  if (isBlank(value)) return 'Not answered';
  if (question.type === 'yesNoNa') return CHOICE_LABELS[value];
  if (question.type === 'text' || parseReading(value).error) return value.trim();
  return formatQuantity(value.trim().replace(',', '.'), question.unit);
}
