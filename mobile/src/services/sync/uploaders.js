import { truncateText } from '@midrail/rules';
import { findCheck, markCheckSynced } from '../../storage/checks.js';
import {
  findPhoto,
  listLostPhotoIds,
  markPhotoUploaded,
  updatePhotoUploadState,
} from '../../storage/photos.js';
import { getStopCopies, upsertServerStops } from '../../storage/stops.js';
import { UnexpectedReplyError } from '../backend/backendErrors.js';
import { mergeStopCopies } from '../checks/stopModel.js';
import { UserError } from '../userError.js';

const PHOTO_REFUSAL_STATUSES = [400, 403, 409, 413, 415, 422];

function buildStopPayload(stop, lostPhotoIds) {
  const { id, checkId, siteId, jsaId, jsaVersion, assetId, questionId, value, photoIds } = stop;
  const { revision, raisedAt, adviser, resumedAt } = stop;
  return {
    id,
    checkId,
    siteId,
    jsaId,
    jsaVersion,
    assetId,
    questionId,
    value,
    photoIds,
    revision,
    raisedAt,
    adviser,
    resumedAt,
    // An over-long comment must not delay the stop. The full text stays on the phone until it is shortened.
    comment: truncateText(stop.comment),
    lostPhotoIds: lostPhotoIds.filter((photoId) => photoIds.includes(photoId)),
  };
}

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
    const reply = await callWithToken((token) => backend.uploadCheck(token, check));
    if (reply.id !== refId) throw new UnexpectedReplyError();
    return reply;
  }

  async function sendStop({ refId, checkId }) {
    const payload = await database.read(async (sql) =>
      buildStopPayload(
        mergeStopCopies(await getStopCopies(sql, refId)),
        await listLostPhotoIds(sql, checkId),
      ),
    );
    const reply = await callWithToken((token) => backend.uploadStop(token, payload));
    const isEchoed = reply.id === refId && reply.revision >= payload.revision;
    if (!isEchoed) throw new UnexpectedReplyError();
    return reply;
  }

  async function sendPhoto({ refId }) {
    const { id, checkId, takenAt, fileName } = await database.read((sql) => findPhoto(sql, userId, refId));
    const markUnsendable = () => database.write((sql) => updatePhotoUploadState(sql, id, 'failed'));
    const file = await device.photoFiles.createUploadPart(fileName);
    if (!file) {
      await markUnsendable();
      throw new UserError('This photo is no longer on the phone.');
    }
    try {
      const reply = await callWithToken((token) =>
        backend.uploadPhoto(token, { id, checkId, takenAt, file }),
      );
      if (reply.id !== id || !reply.remotePath) throw new UnexpectedReplyError();
      return reply;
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
