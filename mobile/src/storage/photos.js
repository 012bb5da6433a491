const SELECT_PHOTOS = `
  SELECT id, check_id AS checkId, taken_at AS takenAt, file_name AS fileName, remote_path AS remotePath,
    upload_state AS uploadState
  FROM photos`;

export const IS_PHOTO_UNSENDABLE = "upload_state IN ('failed', 'lost')";

export function insertPhoto(sql, userId, { id, checkId, takenAt, fileName }) {
  return sql.run(
    "INSERT INTO photos (id, user_id, check_id, taken_at, file_name, upload_state) VALUES (?, ?, ?, ?, ?, 'pending')",
    [id, userId, checkId, takenAt, fileName],
  );
}

export function findPhoto(sql, userId, photoId) {
  return sql.getRow(`${SELECT_PHOTOS} WHERE user_id = ? AND id = ?`, [userId, photoId]);
}

export function deletePhoto(sql, photoId) {
  return sql.run('DELETE FROM photos WHERE id = ?', [photoId]);
}

/** Deletes the check's photo rows that are not queued, as a stop's are, and returns their file names. */
export async function deleteUnqueuedPhotos(sql, checkId) {
  const rows = await sql.runReturning(
    `DELETE FROM photos
     WHERE check_id = ? AND upload_state = 'pending' AND id NOT IN (SELECT ref_id FROM sync_items)
     RETURNING file_name`,
    [checkId],
  );
  return rows.map((row) => row.file_name);
}

export function markPhotoUploaded(sql, { id, remotePath }, nowMs) {
  return sql.run(
    "UPDATE photos SET upload_state = 'uploaded', remote_path = ?, uploaded_at = ? WHERE id = ?",
    [remotePath, nowMs, id],
  );
}

export function markPhotoFailed(sql, photoId) {
  return sql.run("UPDATE photos SET upload_state = 'failed' WHERE id = ? AND upload_state = 'pending'", [
    photoId,
  ]);
}

/** Returns false, and changes nothing, unless the photo's file is gone or was refused. */
export async function markPhotoLost(sql, userId, photoId) {
  const rows = await sql.runReturning(
    `UPDATE photos SET upload_state = 'lost' WHERE user_id = ? AND id = ? AND ${IS_PHOTO_UNSENDABLE} RETURNING id`,
    [userId, photoId],
  );
  return rows.length > 0;
}

export async function listLostPhotoIds(sql, checkId) {
  const rows = await sql.getRows("SELECT id FROM photos WHERE check_id = ? AND upload_state = 'lost'", [
    checkId,
  ]);
  return rows.map((row) => row.id);
}

/** Lists local copies uploaded before `uploadedBeforeMs`, except those that a draft still shows. */
export function listExpiredPhotoFiles(sql, uploadedBeforeMs) {
  return sql.getRows(
    `${SELECT_PHOTOS} WHERE file_name IS NOT NULL AND upload_state = 'uploaded'
       AND uploaded_at < ? AND check_id NOT IN (SELECT id FROM drafts)`,
    [uploadedBeforeMs],
  );
}

export function clearPhotoFileName(sql, photoId) {
  return sql.run('UPDATE photos SET file_name = NULL WHERE id = ?', [photoId]);
}
