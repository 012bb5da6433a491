import { describeRecordSubject, listFollowedStops, summarizeRecord } from '@midrail/rules';
import { insertSubmittedCheck } from '../../storage/checks.js';
import { enqueueItemOnce } from '../../storage/syncItems.js';
import { getTimestamp } from '../clock.js';
import { buildSubmittedAnswer } from './answerModel.js';
import { createPositionRequest } from './positionRequest.js';

/** Returns a draft in the shape of a stored record: the check with `jsa`, `answers` and `stopEvents`. */
export function buildDraftRecord({ check, jsa, answers }, stops) {
  const followedStops = listFollowedStops(stops, check);
  return {
    ...check,
    jsa,
    answers: Object.values(answers),
    followsStopIds: followedStops.map((stop) => stop.id),
    stopEvents: [...followedStops, ...stops.filter((stop) => stop.checkId === check.id)],
  };
}

export function createSubmission(scope, { checkStore, runner, drafts, photoEvidence, onCheckQueued }) {
  const { userId, clock } = scope;
  const { prefetchPosition, waitForPosition } = createPositionRequest(scope);
  const activeSubmissions = new Map();

  function buildSubmittedCheck(draft, record, position) {
    const { result, counts } = summarizeRecord(record);
    const { firstAnsweredAt, questionIndex, questionCount, scheduledControlId, ...check } = draft.check;
    const submittedAt = getTimestamp(clock);
    return {
      ...check,
      submittedAt,
      updatedAt: submittedAt,
      lat: position?.lat ?? null,
      lng: position?.lng ?? null,
      locationMissing: position === null,
      result,
      counts,
      followsStopIds: record.followsStopIds,
      answers: draft.entries.map(({ question }) => buildSubmittedAnswer(draft.answers[question.id])),
    };
  }

  async function storeCheck(sql, check) {
    await insertSubmittedCheck(sql, userId, check);
    const item = { checkId: check.id, label: describeRecordSubject(check) };
    for (const refId of check.answers.flatMap((answer) => answer.photoIds)) {
      await enqueueItemOnce(sql, userId, { ...item, kind: 'photo', refId });
    }
    await enqueueItemOnce(sql, userId, { ...item, kind: 'check', refId: check.id });
  }

  async function runSubmission(checkId) {
    if (!checkStore.getDraft(checkId)) return false;
    await drafts.confirmInterruptedDrafts(checkStore.getDraft(checkId).check.jsaId);
    await photoEvidence.waitForPhotos();
    if (!runner.confirmDraft(checkId)) return false;
    const draft = checkStore.getDraft(checkId);
    const record = buildDraftRecord(draft, checkStore.getState().stops);
    if (summarizeRecord(record).entries.some((entry) => entry.problem)) return false;

    await checkStore.runWithDraftLocked(checkId, async () => {
      const check = buildSubmittedCheck(draft, record, await waitForPosition());
      await checkStore.closeDraft(checkId, (sql) => storeCheck(sql, check));
    });
    await checkStore.reloadStops();
    onCheckQueued();
    return true;
  }

  /** Resolves to false when an answer is incomplete or a stop blocks. Concurrent calls share one submission. */
  function submitDraft(checkId) {
    if (!activeSubmissions.has(checkId)) {
      activeSubmissions.set(
        checkId,
        runSubmission(checkId).finally(() => activeSubmissions.delete(checkId)),
      );
    }
    return activeSubmissions.get(checkId);
  }

  return { prefetchPosition, submitDraft };
}
