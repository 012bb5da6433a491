import { isBlank, listQuestionEntries } from '@midrail/rules';
import { runTransaction } from '../database/transactions.js';
import { ConflictError } from '../errors.js';
import {
  findStop,
  insertStop,
  insertStopResumption,
  insertStopRevision,
  lockStop,
} from '../queries/stops.js';
import { createFieldError } from '../validation.js';
import { alertStop } from './alerts.js';
import { hasImplausibleTime, rethrowInsertError, verifyRecordOrigin } from './recordOrigin.js';

function getStopCause(jsa, questionId) {
  if (!questionId) return { question: null, controlId: null, controlDescription: null };
  const entry = listQuestionEntries(jsa).find(({ question }) => question.id === questionId);
  if (!entry) throw createFieldError('questionId', `questionId ${questionId} is not in this JSA version.`);
  const { question, control } = entry;
  return { question, controlId: question.controlId, controlDescription: control?.description ?? null };
}

/** Appends the facts in `input` that `storedStop` lacks: a later revision, and the resumption. */
async function appendStopFacts(client, { input, storedStop, jsa, receivedAt }) {
  if (input.revision > (storedStop.revision ?? 0)) {
    // A later revision cannot remove a photo or erase the comment.
    const photoIds = [...new Set([...(storedStop.photoIds ?? []), ...input.photoIds])];
    const comment = isBlank(input.comment) ? (storedStop.comment ?? '') : input.comment;
    await insertStopRevision(client, { ...input, comment, photoIds, receivedAt });
  }
  if (input.adviser && !storedStop.adviser) {
    const clockFlagged = hasImplausibleTime([input.resumedAt], jsa, receivedAt);
    await insertStopResumption(client, { ...input, receivedAt, clockFlagged });
  }
}

/** Stores a parsed stop, or adds its new facts to the stored one. Returns `{ stop, isNew }`. */
export async function submitStop(context, user, input) {
  const jsa = await verifyRecordOrigin(context, user, input);
  const receivedAt = context.clock.now();
  const stopRow = {
    ...input,
    ...getStopCause(jsa, input.questionId),
    orgId: user.orgId,
    userId: user.id,
    receivedAt,
    clockFlagged: hasImplausibleTime([input.raisedAt], jsa, receivedAt),
  };

  return runTransaction(context.pool, async (client) => {
    const isNew = await insertStop(client, stopRow).catch(rethrowInsertError);
    await lockStop(client, input.id);
    const storedStop = await findStop(client, input.id);
    if (storedStop.userId !== user.id) throw new ConflictError();

    await appendStopFacts(client, { input, storedStop, jsa, receivedAt });
    const stop = await findStop(client, input.id);
    if (isNew) await alertStop(context, client, stop);
    return { stop, isNew };
  });
}
