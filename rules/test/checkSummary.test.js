import assert from 'node:assert/strict';
import { test } from 'node:test';
import { buildCheck } from '../../dev/sample/recordBuilder.js';
import { buildTestJsa, QUESTION_INDEXES } from '../../dev/testing/testJsa.js';
import { describeResult, HOUR_MS, isDraftStale, shouldRaiseStop, summarizeCheck } from '../src/index.js';

const jsa = buildTestJsa();

function summarizeWith(questionName, answer, hasStop = false) {
  const index = QUESTION_INDEXES[questionName];
  const { answers } = buildCheck(jsa, { answerOverrides: { [index]: answer } });
  const summary = summarizeCheck({ jsa, answers, hasStop });
  return { ...summary, entry: summary.entries[index] };
}

// Question, value, result without a stop, raises a stop, needs a comment or photo, needs attention.
const ANSWER_CASES = [
  ['briefing', 'no', 'pass', true, true, true],
  ['briefing', 'na', 'pass', false, true, true],
  ['stopControl', 'yes', 'pass', false, false, false],
  ['stopControl', 'no', 'fail', true, true, true],
  ['stopReading', '23,9', 'fail', true, true, true],
  ['stopReading', '19.5', 'pass', false, false, false],
  ['stopReading', '0', 'fail', true, true, true],
  ['ordinaryControl', 'no', 'fail', false, true, true],
  ['ordinaryControl', 'na', 'pass', false, true, false],
  ['criticalControl', 'no', 'fail', false, true, true],
  ['criticalControl', 'na', 'pass', false, true, true],
  ['ordinaryReading', '36', 'fail', false, false, true],
  ['noControl', 'no', 'pass', false, false, true],
  ['text', 'no', 'pass', false, false, false],
  ['text', 'na', 'pass', false, false, false],
];

for (const [questionName, value, ...expected] of ANSWER_CASES) {
  test(`"${value}" on the ${questionName} question is judged by the rules`, () => {
    const { result, entry } = summarizeWith(questionName, { value });
    assert.deepEqual(
      [result, shouldRaiseStop(entry.question, value), entry.problem !== null, entry.needsAttention],
      expected,
    );
  });
}

test('a stop makes the result stopped whatever the answers', () => {
  assert.equal(summarizeWith('stopControl', { value: 'yes' }, true).result, 'stopped');
});

test('a photo is evidence for "no"', () => {
  assert.equal(summarizeWith('ordinaryControl', { value: 'no', photoIds: ['photo'] }).entry.problem, null);
});

test('a photo is not a reason for N/A', () => {
  assert.equal(
    summarizeWith('ordinaryControl', { value: 'na', photoIds: ['photo'] }).entry.problem.field,
    'comment',
  );
});

test('a comment of spaces and invisible characters is empty', () => {
  const { entry } = summarizeWith('ordinaryControl', { value: 'no', comment: ' \n\u00a0\u200b\0' });
  assert.equal(entry.problem.field, 'comment');
});

test('the comment limit counts characters, not UTF-16 units', () => {
  assert.equal(summarizeWith('noControl', { comment: '\u{1F9BA}'.repeat(2000) }).entry.problem, null);
  assert.match(summarizeWith('noControl', { comment: 'x'.repeat(2001) }).entry.problem.message, /2,000/);
});

test('a pass with N/A on a critical control is amber and says so', () => {
  const { label, tone } = describeResult(summarizeWith('criticalControl', { value: 'na' }));
  assert.deepEqual([label, tone], ['Pass, 1 critical control not verified', 'warning']);
});

test('a pass that follows an unsubmitted stop is amber', () => {
  const check = { ...summarizeWith('stopControl', { value: 'yes' }), followsStopIds: ['stop'] };
  assert.equal(describeResult(check).tone, 'warning');
});

test('a draft is stale 12 hours after its first answer', () => {
  const draft = { firstAnsweredAt: new Date(0).toISOString() };
  assert.deepEqual([isDraftStale(draft, 12 * HOUR_MS), isDraftStale(draft, 12 * HOUR_MS + 1)], [false, true]);
});
