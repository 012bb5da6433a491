import { findAnswerProblem, getAnswerOutcome, isCriticalQuestion } from './answers.js';
import { listQuestionEntries } from './jsaIndex.js';
import { LIMITS } from './limits.js';

// The fields are listed, because spreading `entry` and then adding to it is many times slower in V8.
function evaluateEntry(entry, answer) {
  const { question, index, step, stepNumber, hazard, control } = entry;
  const outcome = getAnswerOutcome(question, answer?.value);
  const isUnverified = outcome === 'na' && isCriticalQuestion(entry);
  const wasChanged = answer?.changes?.length > 0;
  return {
    question,
    index,
    step,
    stepNumber,
    hazard,
    control,
    answer,
    outcome,
    isUnverified,
    needsAttention: outcome === 'fail' || outcome === 'noted' || isUnverified || wasChanged,
    problem: findAnswerProblem(question, answer),
  };
}

function countEntries(entries) {
  const countWhere = (predicate) => entries.filter(predicate).length;
  return {
    passed: countWhere((entry) => entry.outcome === 'pass'),
    failed: countWhere((entry) => entry.outcome === 'fail'),
    failedReadings: countWhere((entry) => entry.outcome === 'fail' && entry.question.type === 'number'),
    notApplicable: countWhere((entry) => entry.outcome === 'na'),
    unverified: countWhere((entry) => entry.isUnverified),
    attention: countWhere((entry) => entry.needsAttention),
    photos: entries.reduce((total, entry) => total + (entry.answer?.photoIds.length ?? 0), 0),
  };
}

/**
 * Evaluates `answers` against the pinned `jsa`. Returns `{ result, counts, entries }`, where each
 * question entry gains `answer`, `outcome`, `isUnverified`, `needsAttention` and `problem`.
 */
export function summarizeCheck({ jsa, answers, hasStop }) {
  const answersByQuestionId = new Map(answers.map((answer) => [answer.questionId, answer]));
  const entries = listQuestionEntries(jsa).map((entry) =>
    evaluateEntry(entry, answersByQuestionId.get(entry.question.id)),
  );
  const counts = countEntries(entries);
  const answersResult = counts.failed > 0 ? 'fail' : 'pass';
  return { result: hasStop ? 'stopped' : answersResult, counts, entries };
}

/** Summarises a full record. Its `stopEvents` may include followed stops, which do not make it "stopped". */
export function summarizeRecord({ id, jsa, answers, stopEvents, followsStopIds }) {
  const hasStop = stopEvents.some((stop) => stop.checkId === id);
  return { ...summarizeCheck({ jsa, answers, hasStop }), followsStopIds };
}

export function isDraftStale({ firstAnsweredAt }, nowMs) {
  return firstAnsweredAt !== null && nowMs - Date.parse(firstAnsweredAt) > LIMITS.staleDraftMs;
}
