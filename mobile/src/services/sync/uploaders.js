import { findCheck, markCheckSynced } from '../../storage/checks.js';
import { findPhoto, listLostPhotoIds, markPhotoFailed, markPhotoUploaded } from '../../storage/photos.js';
import { getStopCopies, upsertServerStops } from '../../storage/stops.js';
import { mergeStopCopies } from '../checks/stopModel.js';
import { UserError } from '../userError.js';
import { buildStopPayload } from './stopPayload.js';

const PHOTO_REFUSAL_STATUSES = [400, 403, 409, 413, 415, 422];
const MAX_SENDS_PER_STOP_ATTEMPT = 2;

/**
 * One uploader per item kind. `send(item)` returns the server's reply once it has echoed the record,
 * and `saveReply(sql, reply)` stores it in the transaction that completes the item.
 */
export function createUploaders({ userId, database, device, backend, callWithToken, clock }) {
  async function sendCheck({ refId }) {
    const check = await database.read(async (sql) => ({
      ...(await findCheck(sql, userId, refId)),
      lostPhotoIds: await listLostPhotoIds(sql, refId),
    }));
    return callWithToken(
      (token) => backend.uploadCheck(token, check),
      (reply) => reply.id === refId,
    );
  }

  async function sendStop({ refId, checkId }) {
    const { copies, lostPhotoIds } = await database.read(async (sql) => ({
      copies: await getStopCopies(sql, refId),
      lostPhotoIds: await listLostPhotoIds(sql, checkId),
    }));
    let stop = mergeStopCopies(copies);
    for (let sendCount = 0; sendCount < MAX_SENDS_PER_STOP_ATTEMPT; sendCount += 1) {
      const payload = buildStopPayload(stop, lostPhotoIds);
      const serverStop = await callWithToken(
        (token) => backend.uploadStop(token, payload),
        (reply) => reply.id === refId && reply.revision >= payload.revision,
      );
      // The server ignores the evidence of a revision number that another phone has already used.
      stop = mergeStopCopies({ ...copies, serverStop });
      if (stop.revision <= serverStop.revision) return serverStop;
    }
    throw new UserError('This stop is being changed on another phone.');
  }

  async function sendPhoto({ refId }) {
    const { id, checkId, takenAt, fileName } = await database.read((sql) => findPhoto(sql, userId, refId));
    const markUnsendable = () => database.write((sql) => markPhotoFailed(sql, id));
    const file = await device.photoFiles.createUploadPart(fileName);
    if (!file) {
      await markUnsendable();
      throw new UserError('This photo is no longer on the phone.');
    }
    try {
      return await callWithToken(
        (token) => backend.uploadPhoto(token, { id, checkId, takenAt, file }),
        (reply) => reply.id === id && Boolean(reply.remotePath),
      );
    } catch (error) {
      if (PHOTO_REFUSAL_STATUSES.includes(error.status)) await markUnsendable();
      throw error;
    }
  }

  return {
    check: { send: sendCheck, saveReply: (sql, reply) => markCheckSynced(sql, reply) },
    stopEvent: { send: sendStop, saveReply: (sql, reply) => upsertServerStops(sql, userId, [reply]) },
    photo: { send: sendPhoto, saveReply: (sql, reply) => markPhotoUploaded(sql, reply, clock.now()) },
  };
}
