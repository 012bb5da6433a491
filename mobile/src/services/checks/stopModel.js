import { getStopStatus, sanitizeText, truncateText } from '@midrail/rules';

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

/** Returns `comment` as the server stores it. */
function normalizeComment(comment) {
  return sanitizeText(truncateText(comment));
}

function mergeComments(serverComment, localComment) {
  if (serverComment.includes(normalizeComment(localComment).trim())) return serverComment;
  return localComment.includes(serverComment) ? localComment : `${serverComment}\n${localComment}`;
}

/** Returns the copy with the current comment. Unsent evidence that another phone has overtaken is rebased. */
function selectCurrentCopy({ localStop, serverStop, isUnsent }) {
  if (!localStop) return serverStop;
  if (!serverStop || localStop.revision > serverStop.revision) return localStop;
  const isSameRevision = localStop.revision === serverStop.revision;
  if (isSameRevision && localStop.hasUnfinishedEdit) return localStop;

  if (isUnsent || localStop.hasUnfinishedEdit) {
    const comment = mergeComments(serverStop.comment, localStop.comment);
    const hasNewPhoto = localStop.photoIds.some((photoId) => !serverStop.photoIds.includes(photoId));
    if (hasNewPhoto || comment !== serverStop.comment) {
      return { ...localStop, comment, revision: serverStop.revision + 1 };
    }
  }
  return isSameRevision && normalizeComment(localStop.comment) === serverStop.comment
    ? localStop
    : serverStop;
}

/** Combines the phone's and the server's copy of a stop. Neither can clear a fact that the other has. */
export function mergeStopCopies(copies) {
  const { localStop, serverStop, linkedCheckId } = copies;
  const stop = { ...selectCurrentCopy(copies) };
  for (const field of [...SERVER_FIELDS, 'adviser', 'resumedAt']) {
    stop[field] = serverStop?.[field] ?? localStop?.[field] ?? null;
  }
  return {
    ...stop,
    photoIds: [...new Set([...(serverStop?.photoIds ?? []), ...(localStop?.photoIds ?? [])])],
    lostPhotoIds: serverStop?.lostPhotoIds ?? [],
    linkedCheckId: linkedCheckId ?? serverStop?.linkedCheckId ?? null,
    status: getStopStatus(stop),
  };
}
