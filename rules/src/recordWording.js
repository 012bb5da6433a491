import { formatAnswerValue } from './answers.js';
import { RESULT_LABELS } from './labels.js';
import { describeRange } from './readings.js';
import { formatCount } from './text.js';

export const CLOCK_FLAG_MESSAGE = "The phone's clock may have been wrong.";
export const FOLLOWED_STOP_LABEL = 'Earlier stop on this job';

const OUTCOME_TONES = {
  pass: 'success',
  fail: 'danger',
  noted: 'warning',
  na: 'neutral',
  missing: 'neutral',
};

function describeFailures({ failed, failedReadings }) {
  const failedControls = failed - failedReadings;
  return [
    failedControls > 0 && `${formatCount(failedControls, 'control was', 'controls were')} not in place`,
    failedReadings > 0 && `${formatCount(failedReadings, 'reading was', 'readings were')} out of range`,
  ]
    .filter(Boolean)
    .join(' and ');
}

/** Returns `{ label, reason, tone }` for a check, so that every list and record words it alike. */
export function describeResult({ result, counts, followsStopIds = [] }) {
  const label = RESULT_LABELS[result];
  if (result === 'stopped') return { label, reason: 'Work was stopped during this check', tone: 'danger' };
  if (result === 'fail') return { label, reason: describeFailures(counts), tone: 'warning' };
  if (counts.unverified > 0) {
    const reason = `${formatCount(counts.unverified, 'critical control')} not verified`;
    return { label: `${label}, ${reason}`, reason, tone: 'warning' };
  }
  if (counts.attention > 0 || followsStopIds.length > 0) {
    const reason =
      counts.attention > 0
        ? `${formatCount(counts.attention, 'answer needs', 'answers need')} attention`
        : 'It follows an earlier stop';
    return { label: `${label}, needs attention`, reason, tone: 'warning' };
  }
  return { label, reason: 'No control failed', tone: 'success' };
}

export function describeLocation({ locationMissing, lat, lng }) {
  return locationMissing ? 'No location recorded' : `${lat.toFixed(5)}, ${lng.toFixed(5)}`;
}

export function formatQuestionTitle({ question, index }) {
  return `${index + 1}. ${question.text}`;
}

export function getAnswerTone({ outcome, isUnverified }) {
  return isUnverified ? 'warning' : OUTCOME_TONES[outcome];
}

/** Lists why an answered entry needs attention. `formatTime(timestamp)` formats the time of a change. */
export function listAnswerRemarks({ question, answer, outcome, isUnverified }, formatTime) {
  const isOutOfRange = outcome === 'fail' && question.type === 'number';
  return [
    isOutOfRange && `Outside the safe range: ${describeRange(question)}`,
    isUnverified && 'Critical control not verified',
    ...answer.changes.map(
      ({ value, changedAt }) =>
        `Changed from ${formatAnswerValue(question, value)} at ${formatTime(changedAt)}`,
    ),
  ].filter(Boolean);
}
