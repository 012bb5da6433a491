export function getPhotoPath(photoId) {
  return `/photos/${photoId}`;
}

/** Returns 'lost' or 'pending' when `record` says that the server lacks the photo, and otherwise null. */
export function getPhotoAbsence(record, photoId) {
  const uploadState = record.photos?.find((photo) => photo.id === photoId)?.uploadState;
  if (uploadState) return uploadState === 'uploaded' ? null : uploadState;
  return record.lostPhotoIds?.includes(photoId) ? 'lost' : null;
}

export const PHOTO_ABSENCE_LABELS = { lost: 'Photo lost', pending: 'Photo on its way' };

/** Lists each photo of a full check record once, whether an answer or a stop has it. */
export function listRecordPhotoIds({ answers, stopEvents }) {
  return [...new Set([...answers, ...stopEvents].flatMap((owner) => owner.photoIds))];
}
