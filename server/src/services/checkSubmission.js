import { classifyControls, summarizeCheck } from '@midrail/rules';
import { runTransaction } from '../database/transactions.js';
import { ConflictError, ValidationError } from '../errors.js';
import { findCheck, insertCheck, listAnswers } from '../queries/checks.js';
import { createFieldError } from '../validation.js';
import { alertCriticalFailure } from './alerts.js';
import { hasImplausibleTime, rethrowInsertError, verifyRecordOrigin } from './recordOrigin.js';
import { resolveScheduleFields, updateScheduleProgress } from './scheduleProgress.js';

function assertAnswersComplete(entries, answers) {
  const details = entries
    .filter((entry) => entry.problem)
    .map(({ question, index, problem }) => ({
      path: ['answers'],
      questionId: question.id,
      message: `Question ${index + 1}, "${question.text}": ${problem.message}`,
    }));
  if (details.length > 0) throw new ValidationError(details[0].message, details);
  // Every question has an answer by now, so any surplus is a duplicate or an unknown question.
  const matchedAnswers = new Set(entries.map((entry) => entry.answer));
  const surplusAnswer = answers.find((answer) => !matchedAnswers.has(answer));
  if (surplusAnswer) {
    throw createFieldError(
      'answers',
      `questionId ${surplusAnswer.questionId} is repeated or is not in this JSA version.`,
    );
  }
}

// The fields are listed, because spreading each answer and then adding to it is several times slower in V8.
function buildAnswerRow({ answer, question, index, outcome }) {
  const { id, questionId, value, comment, photoIds, answeredAt, changes } = answer;
  const { controlId } = question;
  return { id, questionId, value, comment, photoIds, answeredAt, changes, index, controlId, outcome };
}

function buildCheckRow({ user, input: { answers, ...check }, jsa, summary, receivedAt }) {
  const deviceTimes = [check.startedAt, check.submittedAt, ...answers.map((answer) => answer.answeredAt)];
  return Object.assign(check, classifyControls(summary.entries), {
    orgId: user.orgId,
    userId: user.id,
    receivedAt,
    clockFlagged: hasImplausibleTime(deviceTimes, jsa, receivedAt),
    answersResult: summary.result,
    counts: summary.counts,
  });
}

/** Inserts a valid check with its side effects. Returns it, or null when its id is already stored. */
function storeCheck(context, checkRow, entries) {
  const answerRows = entries.map(buildAnswerRow);
  const failedCriticalControls = entries
    .filter(({ control, outcome }) => control?.critical && outcome === 'fail')
    .map((entry) => entry.control);

  // Most checks have no side effect, and one statement needs no transaction.
  if (!checkRow.scheduleId && failedCriticalControls.length === 0) {
    return insertCheck(context.pool, { ...checkRow, scheduleDueAt: null }, answerRows);
  }
  return runTransaction(context.pool, async (client) => {
    const scheduleFields = await resolveScheduleFields(client, checkRow);
    const check = await insertCheck(client, { ...checkRow, ...scheduleFields }, answerRows);
    if (!check) return null;
    if (scheduleFields.scheduleId) await updateScheduleProgress(client, scheduleFields.scheduleId);
    await alertCriticalFailure(context, client, check, failedCriticalControls);
    return check;
  });
}

async function loadRepeatedCheck({ pool }, user, checkId) {
  const check = await findCheck(pool, checkId);
  if (check.userId !== user.id) throw new ConflictError();
  return { ...check, answers: await listAnswers(pool, checkId) };
}

/** Stores a parsed check once. Returns `{ check, isNew }`, where `check` is the stored record. */
export async function submitCheck(context, user, input) {
  const jsa = await verifyRecordOrigin(context, user, input);
  const summary = summarizeCheck({ jsa, answers: input.answers, hasStop: false });
  assertAnswersComplete(summary.entries, input.answers);

  const checkRow = buildCheckRow({ user, input, jsa, summary, receivedAt: context.clock.now() });
  const check = await storeCheck(context, checkRow, summary.entries).catch(rethrowInsertError);
  if (!check) return { check: await loadRepeatedCheck(context, user, input.id), isNew: false };

  // The schema has put each answer in its stored form, so new answers need not be read back.
  check.answers = summary.entries.map(({ answer }) => ({ checkId: check.id, ...answer }));
  return { check, isNew: true };
}
