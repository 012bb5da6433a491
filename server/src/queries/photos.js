import { queryRow, queryRows } from '../database/rows.js';

/** Returns false when the id already exists. */
export async function insertPhoto(db, { id, userId, checkId, takenAt, receivedAt, content }) {
  const { rowCount } = await db.query(
    `INSERT INTO photos (id, user_id, check_id, taken_at, received_at, content)
     VALUES ($1, $2, $3, $4, $5, $6) ON CONFLICT (id) DO NOTHING`,
    [id, userId, checkId, takenAt, receivedAt, content],
  );
  return rowCount > 0;
}

export function findPhoto(db, photoId) {
  return queryRow(db, 'SELECT id, user_id, check_id, taken_at FROM photos WHERE id = $1', [photoId]);
}

export async function findPhotoContent(db, photoId) {
  const photo = await queryRow(db, 'SELECT content FROM photos WHERE id = $1', [photoId]);
  return photo?.content ?? null;
}

export function listUserPhotos(db, userId, photoIds) {
  return queryRows(db, 'SELECT id, check_id, taken_at FROM photos WHERE user_id = $1 AND id = ANY ($2)', [
    userId,
    photoIds,
  ]);
}

/** Finds the uploader's check that has `photo` as evidence. */
export function findCheckWithPhoto(db, photo) {
  return queryRow(
    db,
    `SELECT id, user_id, site_id, jsa_id FROM checks
     WHERE id = $1 AND user_id = $2 AND EXISTS (SELECT FROM answers WHERE check_id = $1 AND $3 = ANY (photo_ids))`,
    [photo.checkId, photo.userId, photo.id],
  );
}

/** Lists the uploader's stops that have `photo` as evidence. */
export function listStopsWithPhoto(db, photo) {
  return queryRows(
    db,
    `SELECT user_id, site_id, jsa_id, control_id FROM stop_records
     WHERE check_id = $1 AND user_id = $2 AND $3 = ANY (photo_ids)`,
    [photo.checkId, photo.userId, photo.id],
  );
}
