// Each table maps a CSV header to the function that reads its cell.
import {
  describeRange,
  describeStopCause,
  formatAnswerValue,
  listAnswerRemarks,
  parseReading,
  RESULT_LABELS,
  STOP_STATUS_LABELS,
} from '@midrail/rules';
import { formatFlag } from './changeLog.js';

const OUTCOME_LABELS = { pass: 'Pass', fail: 'Fail', na: 'N/A', noted: 'Needs attention' };

const timeFormatsByZone = new Map();

/** Site time as "2027-01-08 14:05:00", which is the sv-SE form and a date to Excel in every locale. */
function formatTime(time, { timeZone }) {
  if (!time) return null;
  if (!timeFormatsByZone.has(timeZone)) {
    const options = { timeZone, dateStyle: 'short', timeStyle: 'medium' };
    timeFormatsByZone.set(timeZone, new Intl.DateTimeFormat('sv-SE', options));
  }
  return timeFormatsByZone.get(timeZone).format(new Date(time));
}

const readTime = (field) => (record) => formatTime(record[field], record);

const ORIGIN_COLUMNS = {
  'Time zone': (record) => record.timeZone,
  Site: (record) => record.siteName,
  JSA: (record) => record.jsaTitle,
  Version: (record) => record.jsaVersion,
  Asset: (record) => record.assetName,
  Person: (record) => record.userName,
};

export const CHECK_IDENTITY_COLUMNS = {
  'Check ID': (check) => check.id,
  Submitted: readTime('submittedAt'),
  ...ORIGIN_COLUMNS,
  Result: (check) => RESULT_LABELS[check.result],
};

export const CHECK_COLUMNS = {
  ...CHECK_IDENTITY_COLUMNS,
  Passed: (check) => check.counts.passed,
  Failed: (check) => check.counts.failed,
  'N/A': (check) => check.counts.notApplicable,
  'Critical not verified': (check) => check.counts.unverified,
  Photos: (check) => check.counts.photos,
  Scheduled: (check) => formatFlag(check.scheduleId),
  Started: readTime('startedAt'),
  Received: readTime('receivedAt'),
  Latitude: (check) => check.lat,
  Longitude: (check) => check.lng,
  'Location missing': (check) => formatFlag(check.locationMissing),
  'Clock flagged': (check) => formatFlag(check.clockFlagged),
};

/** Read from an entry of `summarizeCheck` and its check. They follow CHECK_IDENTITY_COLUMNS in each row. */
export const ANSWER_COLUMNS = {
  'Question number': ({ index }) => index + 1,
  Question: ({ question }) => question.text,
  Step: ({ step }) => step?.instruction,
  Hazard: ({ hazard }) => hazard?.description,
  Control: ({ control }) => control?.description,
  Critical: ({ control }) => formatFlag(control?.critical),
  // A reading is a number cell, so that it can be charted and -5 needs no escaping.
  Answer: ({ question, answer }) =>
    question.type === 'number'
      ? parseReading(answer.value).number
      : formatAnswerValue(question, answer.value),
  Unit: ({ question }) => question.unit,
  'Safe range': ({ question }) => describeRange(question),
  Outcome: ({ outcome }) => OUTCOME_LABELS[outcome],
  Comment: ({ answer }) => answer.comment,
  Photos: ({ answer }) => answer.photoIds.length,
  Answered: ({ answer }, check) => formatTime(answer.answeredAt, check),
  Remarks: (entry, check) => listAnswerRemarks(entry, (time) => formatTime(time, check)).join('; '),
};

export const STOP_COLUMNS = {
  'Stop ID': (stop) => stop.id,
  Stopped: readTime('raisedAt'),
  ...ORIGIN_COLUMNS,
  Status: (stop) => STOP_STATUS_LABELS[stop.status],
  Cause: (stop) => describeStopCause(stop).title,
  Finding: (stop) => describeStopCause(stop).detail,
  Comment: (stop) => stop.comment,
  Photos: (stop) => stop.photoIds.length,
  Received: readTime('receivedAt'),
  Seen: readTime('seenAt'),
  'Seen by': (stop) => stop.seenByName,
  Resumed: readTime('resumedAt'),
  Adviser: (stop) => stop.adviser,
  Resolved: readTime('resolvedAt'),
  'Resolved by': (stop) => stop.resolvedByName,
  'Supervisor note': (stop) => stop.supervisorNote,
  'Clock flagged': (stop) => formatFlag(stop.clockFlagged),
  'Check ID': (stop) => stop.linkedCheckId,
};
