import { LIMITS, PHOTO_LIMIT_MESSAGE } from '@midrail/rules';
import { readSetting, writeSetting } from '../../storage/settings.js';
import { getTimestamp } from '../clock.js';
import { UserError } from '../userError.js';
import { reviseStop } from './stopModel.js';

export class CameraDeniedError extends UserError {
  constructor() {
    super('Midrail may not use the camera. Allow it in Settings, or choose from the gallery.');
  }
}

function throwUnreadableFile(cause) {
  throw new UserError('That file could not be read as a picture. Choose another.', { cause });
}

export function buildPhotoFileName(userId, photoId) {
  return `${userId}_${photoId}.jpg`;
}

/** Adding and removing photos. A `target` is `{ checkId, questionId }` for an answer, or `{ checkId, stopId }`. */
export function createPhotoEvidence({ userId, database, device, clock }, { checkStore, runner, stopWork }) {
  const { photoPicker, photoFiles } = device;
  const pendingTargetKey = `pendingPhotoTarget:${userId}`;
  const runningAttachments = new Set();

  const savePendingTarget = (target) =>
    database.write((sql) => writeSetting(sql, pendingTargetKey, target), { isSilent: true });

  /** Returns the `answer` and `stop` that take the target's photos. Either may be undefined. */
  function resolveTarget({ checkId, questionId, stopId }) {
    if (stopId) {
      const stop = checkStore.getStop(stopId);
      return { stop, answer: stop && stopWork.findLinkedAnswer(stop) };
    }
    const draft = checkStore.getDraft(checkId);
    if (!draft || draft.isLocked) return {};
    const answer = runner.getOrCreateAnswer(draft, questionId);
    return { answer, stop: checkStore.getStop(answer.stopId) };
  }

  function countFreeSlots(target) {
    const { answer, stop } = resolveTarget(target);
    const owner = answer ?? stop;
    return owner ? LIMITS.photosPerAnswer - owner.photoIds.length : 0;
  }

  async function attachPhoto(target, sourceUri) {
    const compressedUri = await device.compressPhoto(sourceUri).catch(throwUnreadableFile);
    const id = device.createId();
    const fileName = buildPhotoFileName(userId, id);
    await photoFiles.saveFile(compressedUri, fileName);
    await photoFiles.deleteCacheFile(sourceUri);
    // Checked after the file operations, during which the target may have changed.
    if (countFreeSlots(target) <= 0) {
      await photoFiles.deleteFile(fileName);
      throw new UserError(PHOTO_LIMIT_MESSAGE);
    }
    const { answer, stop } = resolveTarget(target);
    await checkStore.applyChanges({
      addedPhoto: { id, checkId: target.checkId, takenAt: getTimestamp(clock), fileName },
      answer: answer && { ...answer, photoIds: [...answer.photoIds, id] },
      stop: stop && reviseStop(stop, { photoIds: [...stop.photoIds, id] }),
    });
  }

  /** Attaches every readable file, then throws the first error, so one bad file does not drop the rest. */
  async function attachPhotos(target, sourceUris) {
    const errors = [];
    for (const sourceUri of sourceUris)
      await attachPhoto(target, sourceUri).catch((error) => errors.push(error));
    if (errors.length > 0) throw errors[0];
  }

  async function pickSourceUris(source, limit) {
    if (source === 'gallery') return photoPicker.pickFromGallery(limit).catch(throwUnreadableFile);
    if (!(await photoPicker.requestCameraPermission())) throw new CameraDeniedError();
    return photoPicker.takePhoto().catch((cause) => {
      throw new UserError('The camera did not return a picture. Try again, or choose from the gallery.', {
        cause,
      });
    });
  }

  /** `source` is 'camera' or 'gallery'. */
  async function addPhotos(target, source) {
    const freeSlotCount = countFreeSlots(target);
    if (freeSlotCount <= 0) throw new UserError(PHOTO_LIMIT_MESSAGE);
    // Android may kill the app while the picker is open. `recoverPendingPhotos` then needs the target.
    await savePendingTarget(target);
    try {
      const sourceUris = await pickSourceUris(source, freeSlotCount);
      const attachment = attachPhotos(target, sourceUris).finally(() =>
        runningAttachments.delete(attachment),
      );
      runningAttachments.add(attachment);
      await attachment;
    } finally {
      await savePendingTarget(null);
    }
  }

  async function recoverPendingPhotos() {
    const target = await database.read((sql) => readSetting(sql, pendingTargetKey));
    if (!target) return;
    await checkStore.loadDraft(target.checkId);
    await savePendingTarget(null);
    await attachPhotos(target, await photoPicker.getPendingUris());
  }

  function isStopEvidence(photoId) {
    return checkStore.getState().stops.some((stop) => stop.photoIds.includes(photoId));
  }

  async function removePhoto({ checkId, questionId }, photoId) {
    const answer = checkStore.getEditableDraft(checkId)?.answers[questionId];
    if (!answer?.photoIds.includes(photoId) || isStopEvidence(photoId)) return;
    const isSaved = await checkStore.applyChanges({
      answer: { ...answer, photoIds: answer.photoIds.filter((id) => id !== photoId) },
      removedPhotoId: photoId,
    });
    // Until the removal commits, the stored answer still refers to the file.
    if (isSaved) await photoFiles.deleteFile(buildPhotoFileName(userId, photoId));
  }

  return {
    hasPendingPhotos: () => runningAttachments.size > 0,
    /** Waits for picked photos that are still being compressed. Rejects if one of them fails. */
    waitForPhotos: () => Promise.all(runningAttachments),
    addPhotos,
    removePhoto,
    isStopEvidence,
    recoverPendingPhotos,
  };
}
