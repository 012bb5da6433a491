import { classifyControls, summarizeCheck } from '@midrail/rules';
import { runTransaction } from '../database/transactions.js';
import { ConflictError, ValidationError } from '../errors.js';
import { findCheck, insertCheck, listAnswers } from '../queries/checks.js';
import { createFieldError } from '../validation.js';
import { alertCriticalFailure } from './alerts.js';
import { hasImplausibleTime, verifyRecordOrigin } from './recordOrigin.js';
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

/** Validates and inserts the check. Returns false when its id is already stored. */
async function storeCheck(context, user, { answers, ...check }) {
  const jsa = await verifyRecordOrigin(context, user, check);
  const { result, counts, entries } = summarizeCheck({ jsa, answers, hasStop: false });
  assertAnswersComplete(entries, answers);

  const receivedAt = context.clock.now();
  const deviceTimes = [check.startedAt, check.submittedAt, ...answers.map((answer) => answer.answeredAt)];
  const checkRow = {
    ...check,
    orgId: user.orgId,
    userId: user.id,
    receivedAt,
    clockFlagged: hasImplausibleTime(deviceTimes, jsa, receivedAt),
    answersResult: result,
    counts,
    ...classifyControls(entries),
  };
  const answerRows = entries.map(({ answer, question, index, outcome }) => ({
    ...answer,
    questionIndex: index,
    controlId: question.controlId,
    outcome,
  }));
  const failedCriticalControls = entries
    .filter(({ control, outcome }) => control?.critical && outcome === 'fail')
    .map((entry) => entry.control);

  // Most checks have no side effect, and one statement needs no transaction.
  if (!check.scheduleId && failedCriticalControls.length === 0) {
    return insertCheck(context.pool, { ...checkRow, scheduleDueAt: null }, answerRows);
  }
  return runTransaction(context.pool, async (client) => {
    const scheduleFields = await resolveScheduleFields(client, checkRow);
    if (!(await insertCheck(client, { ...checkRow, ...scheduleFields }, answerRows))) return false;
    if (scheduleFields.scheduleId) await updateScheduleProgress(client, scheduleFields.scheduleId);
    await alertCriticalFailure(context, client, check.id, failedCriticalControls);
    return true;
  });
}

/** Stores a parsed check once. Returns `{ check, isNew }`, where `check` is the stored record. */
export async function submitCheck(context, user, input) {
  const isNew = await storeCheck(context, user, input);
  // A separate statement: the loser of a concurrent insert cannot see the winner's row in its own.
  const check = await findCheck(context.pool, input.id);
  if (check.userId !== user.id) throw new ConflictError();
  return { check: { ...check, answers: await listAnswers(context.pool, check.id) }, isNew };
}
