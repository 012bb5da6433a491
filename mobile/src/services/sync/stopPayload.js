import { LIMITS, truncateText } from '@midrail/rules';

/** Returns the body of POST /stop-events. `localLostPhotoIds` are the lost photos of the stop's check. */
export function buildStopPayload(stop, localLostPhotoIds) {
  const { id, checkId, siteId, jsaId, jsaVersion, assetId, questionId, value, photoIds } = stop;
  const { revision, raisedAt, adviser, resumedAt } = stop;
  const lostPhotoIds = [...stop.lostPhotoIds, ...localLostPhotoIds];
  return {
    id,
    checkId,
    siteId,
    jsaId,
    jsaVersion,
    assetId,
    questionId,
    value,
    revision,
    raisedAt,
    adviser,
    resumedAt,
    // An over-long comment must not delay the stop. The full text stays on the phone until it is shortened.
    comment: truncateText(stop.comment),
    // Two phones together can exceed the limit. The server keeps the photos it has, and they come first.
    photoIds: photoIds.slice(-LIMITS.photosPerAnswer),
    lostPhotoIds: photoIds.filter((photoId) => lostPhotoIds.includes(photoId)),
  };
}
