import { listRecordPhotoIds } from '@midrail/rules';
import { listAnswers } from '../queries/checks.js';
import { listCheckStops } from '../queries/stops.js';
import { loadJsaVersion } from './jsaVersions.js';
import { describePhotos } from './photos.js';

/** Adds `answers`, the pinned `jsa`, `stopEvents` and `photos` to a check that the caller may read. */
export async function loadCheckDetail(context, check) {
  const [answers, jsa, stopEvents] = await Promise.all([
    listAnswers(context.pool, check.id),
    loadJsaVersion(context, check.jsaId, check.jsaVersion),
    listCheckStops(context.pool, check),
  ]);
  const photos = await describePhotos(context, {
    userId: check.userId,
    photoIds: listRecordPhotoIds({ answers, stopEvents }),
    lostPhotoIds: [check, ...stopEvents].flatMap((record) => record.lostPhotoIds),
  });
  return { ...check, answers, jsa, stopEvents, photos };
}

/** Adds `photos` to a stop that the caller may read. */
export async function loadStopDetail(context, stop) {
  return { ...stop, photos: await describePhotos(context, stop) };
}
