import { isAdverseValue, parseReading } from '@midrail/rules';

/**
 * Beside the uploaded fields, a draft answer has `confirmedValue` (the value last judged), `isConfirmed`
 * (false after an edit that has not been judged) and `stopId` (the stop that shares its evidence).
 */
export function createAnswer({ id, checkId, questionId }) {
  return {
    id,
    checkId,
    questionId,
    value: null,
    comment: '',
    photoIds: [],
    answeredAt: null,
    changes: [],
    confirmedValue: null,
    isConfirmed: true,
    stopId: null,
  };
}

function isSameValue(question, left, right) {
  return question.type === 'number'
    ? parseReading(left).number === parseReading(right).number
    : left === right;
}

/** Marks the answer's value as judged. An adverse value that it replaces is appended to `changes`. */
export function confirmAnswer(question, answer, timestamp) {
  const { value, confirmedValue, changes } = answer;
  const confirmedAnswer = { ...answer, confirmedValue: value, isConfirmed: true };
  if (isSameValue(question, value, confirmedValue)) return confirmedAnswer;

  const newChanges = isAdverseValue(question, confirmedValue)
    ? [{ value: confirmedValue.trim(), changedAt: timestamp }]
    : [];
  return { ...confirmedAnswer, changes: [...changes, ...newChanges], stopId: null };
}

export function buildSubmittedAnswer({
  id,
  checkId,
  questionId,
  value,
  comment,
  photoIds,
  answeredAt,
  changes,
}) {
  return {
    id,
    checkId,
    questionId,
    value: value.trim(),
    comment: comment.trim(),
    photoIds,
    answeredAt,
    changes,
  };
}
