import { getStopStatus } from '@midrail/rules';

const SERVER_FIELDS = [
  'receivedAt',
  'seenAt',
  'seenByName',
  'resolvedAt',
  'resolvedByName',
  'supervisorNote',
];

/** `entry` and `answer` are undefined for a hazard that no question covers. */
export function createStop({ id, check, entry, answer, raisedAt }) {
  const { siteId, siteName, jsaId, jsaVersion, jsaTitle, assetId, assetName, userId, userName } = check;
  return {
    id,
    checkId: check.id,
    siteId,
    siteName,
    jsaId,
    jsaVersion,
    jsaTitle,
    assetId,
    assetName,
    userId,
    userName,
    questionId: entry?.question.id ?? null,
    question: entry?.question ?? null,
    controlDescription: entry?.control?.description ?? null,
    value: answer?.value.trim() ?? null,
    comment: answer?.comment ?? '',
    photoIds: answer?.photoIds ?? [],
    raisedAt,
    revision: 1,
    hasUnfinishedEdit: false,
    adviser: null,
    resumedAt: null,
    status: 'open',
  };
}

/** Applies a finished edit. The new revision is what queues the stop again. */
export function reviseStop(stop, changes) {
  const revisedStop = { ...stop, ...changes, revision: stop.revision + 1, hasUnfinishedEdit: false };
  return { ...revisedStop, status: getStopStatus(revisedStop) };
}

/** Combines the phone's and the server's copy of a stop. Neither can clear a fact that the other has. */
export function mergeStopCopies({ localStop, serverStop, linkedCheckId }) {
  const isServerNewer = !localStop || serverStop?.revision > localStop.revision;
  const stop = { ...(isServerNewer ? serverStop : localStop) };
  for (const field of [...SERVER_FIELDS, 'adviser', 'resumedAt']) {
    stop[field] = serverStop?.[field] ?? localStop?.[field] ?? null;
  }
  return {
    ...stop,
    linkedCheckId: linkedCheckId ?? serverStop?.linkedCheckId ?? null,
    status: getStopStatus(stop),
  };
}
