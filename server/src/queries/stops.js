import { getStopStatus } from '@midrail/rules';
import { queryRows } from '../database/rows.js';

/** Runs a `query` that selects whole rows of stop_records, and adds each stop's `status`. */
export async function queryStops(db, query, values) {
  const rows = await queryRows(db, query, values);
  return rows.map((row) => ({ ...row, status: getStopStatus(row) }));
}

export async function findStop(db, stopId) {
  const [stop] = await queryStops(
    db,
    { name: 'findStop', text: 'SELECT * FROM stop_records WHERE id = $1' },
    [stopId],
  );
  return stop ?? null;
}

/** Lists the stops raised in `check` and the earlier ones that it follows. */
export function listCheckStops(db, check) {
  return queryStops(
    db,
    `SELECT * FROM stop_records
     WHERE user_id = $1 AND site_id = $2 AND (check_id = $3 OR id = ANY ($4)) ORDER BY raised_at`,
    [check.userId, check.siteId, check.id, check.followsStopIds],
  );
}

/** Lists the user's stops that are unresolved, have no adviser, or changed after `recentSince`. */
export function listCurrentUserStops(db, user, recentSince) {
  return queryStops(
    db,
    `SELECT * FROM stop_records
     WHERE user_id = $1 AND site_id = ANY ($2)
       AND (resolved_at IS NULL OR adviser IS NULL OR greatest(resolved_at, resumed_at) > $3)
     ORDER BY received_at DESC`,
    [user.id, user.siteIds, recentSince],
  );
}

/** Returns false when the id already exists. */
export async function insertStop(db, stop) {
  const { rowCount } = await db.query(
    `INSERT INTO stop_events (id, org_id, site_id, user_id, check_id, jsa_id, jsa_version, asset_id, question_id,
       control_id, question, control_description, value, raised_at, received_at, clock_flagged)
     SELECT * FROM json_to_record($1) AS input (id uuid, "orgId" uuid, "siteId" uuid, "userId" uuid,
       "checkId" uuid, "jsaId" uuid, "jsaVersion" int, "assetId" uuid, "questionId" uuid, "controlId" uuid,
       question jsonb, "controlDescription" text, value text, "raisedAt" timestamptz, "receivedAt" timestamptz,
       "clockFlagged" boolean)
     ON CONFLICT (id) DO NOTHING`,
    [JSON.stringify(stop)],
  );
  return rowCount > 0;
}

/** Serialises concurrent writers of one stop until the transaction ends. */
export async function lockStop(client, stopId) {
  await client.query('SELECT FROM stop_events WHERE id = $1 FOR NO KEY UPDATE', [stopId]);
}

export async function insertStopRevision(db, { id, revision, comment, photoIds, lostPhotoIds, receivedAt }) {
  await db.query(
    `INSERT INTO stop_revisions (stop_id, revision, comment, photo_ids, lost_photo_ids, received_at)
     VALUES ($1, $2, $3, $4, $5, $6)`,
    [id, revision, comment, photoIds, lostPhotoIds, receivedAt],
  );
}

export async function insertStopResumption(db, { id, adviser, resumedAt, receivedAt, clockFlagged }) {
  await db.query(
    `INSERT INTO stop_resumptions (stop_id, adviser, resumed_at, received_at, clock_flagged)
     VALUES ($1, $2, $3, $4, $5)`,
    [id, adviser, resumedAt, receivedAt, clockFlagged],
  );
}
