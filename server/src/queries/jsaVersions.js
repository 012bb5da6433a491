import { queryRow, queryRows } from '../database/rows.js';

export async function insertJsaVersion(db, jsaVersion) {
  const { jsaId, version, title, activity, steps, questions, publishedAt, publishedBy } = jsaVersion;
  await db.query(
    `INSERT INTO jsa_versions (jsa_id, version, title, activity, steps, questions, published_at, published_by)
     VALUES ($1, $2, $3, $4, $5, $6, $7, $8)`,
    [
      jsaId,
      version,
      title,
      activity,
      JSON.stringify(steps),
      JSON.stringify(questions),
      publishedAt,
      publishedBy,
    ],
  );
}

export function findJsaVersion(db, jsaId, version) {
  return queryRow(
    db,
    `SELECT j.id, j.site_id, v.version, v.title, v.activity, v.steps, v.questions, v.published_at
     FROM jsa_versions v JOIN jsas j ON j.id = v.jsa_id WHERE v.jsa_id = $1 AND v.version = $2`,
    [jsaId, version],
  );
}

export async function replacePublishedControls(db, jsaId, controls) {
  await db.query('DELETE FROM published_controls WHERE jsa_id = $1', [jsaId]);
  await db.query(
    `INSERT INTO published_controls (jsa_id, control_id, description, critical)
     SELECT $1, * FROM json_to_recordset($2) AS input (id uuid, description text, critical boolean)`,
    [jsaId, JSON.stringify(controls)],
  );
}

export function listJsaVersions(db, jsaId) {
  return queryRows(
    db,
    `SELECT v.version, v.published_at, users.display_name AS published_by_name
     FROM jsa_versions v JOIN users ON users.id = v.published_by WHERE v.jsa_id = $1 ORDER BY v.version DESC`,
    [jsaId],
  );
}

export async function isControlPublished(db, jsaId, controlId) {
  const { rowCount } = await db.query(
    'SELECT FROM published_controls WHERE jsa_id = $1 AND control_id = $2',
    [jsaId, controlId],
  );
  return rowCount > 0;
}
