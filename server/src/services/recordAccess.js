import { NotFoundError } from '../errors.js';
import { findCheck } from '../queries/checks.js';
import { isOwnerOfCheckedControl, listOwnedControls } from '../queries/controlOwnership.js';
import { findStop } from '../queries/stops.js';

/** `checkOwnership` is called last, because it may cost a query. */
async function canReadRecord(user, record, checkOwnership) {
  if (!record || !user.siteIds.includes(record.siteId)) return false;
  return record.userId === user.id || user.role === 'supervisor' || checkOwnership();
}

export function canReadCheck(db, user, check) {
  return canReadRecord(user, check, () => isOwnerOfCheckedControl(db, user.id, check));
}

export async function filterReadableStops(db, user, stops) {
  const ownedControls = await listOwnedControls(
    db,
    user.id,
    stops.map((stop) => stop.controlId),
  );
  const ownsControl = (stop) =>
    ownedControls.some(({ jsaId, controlId }) => jsaId === stop.jsaId && controlId === stop.controlId);
  const readableStops = [];
  for (const stop of stops) {
    if (await canReadRecord(user, stop, () => ownsControl(stop))) readableStops.push(stop);
  }
  return readableStops;
}

export async function canReadStop(db, user, stop) {
  return Boolean(stop) && (await filterReadableStops(db, user, [stop])).length > 0;
}

// An unreadable record is a 404, so that the reply does not reveal that it exists.
export async function getReadableCheck(context, user, checkId) {
  const check = await findCheck(context.pool, checkId);
  if (!(await canReadCheck(context.pool, user, check))) throw new NotFoundError();
  return check;
}

export async function getReadableStop(context, user, stopId) {
  const stop = await findStop(context.pool, stopId);
  if (!(await canReadStop(context.pool, user, stop))) throw new NotFoundError();
  return stop;
}
