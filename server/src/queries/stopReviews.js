import { queryStops } from './stops.js';

export async function insertStopAcknowledgement(db, { stopId, userId, now }) {
  await db.query(
    'INSERT INTO stop_acknowledgements (stop_id, user_id, seen_at) VALUES ($1, $2, $3) ON CONFLICT DO NOTHING',
    [stopId, userId, now],
  );
}

/** Returns false when the stop is already resolved. */
export async function insertStopResolution(db, { stopId, userId, supervisorNote, now }) {
  const { rowCount } = await db.query(
    `INSERT INTO stop_resolutions (stop_id, user_id, supervisor_note, resolved_at)
     VALUES ($1, $2, $3, $4) ON CONFLICT DO NOTHING`,
    [stopId, userId, supervisorNote, now],
  );
  return rowCount > 0;
}

/** Lists the unseen stops received before `receivedBefore` that have not been escalated. */
export function listStopsToEscalate(db, receivedBefore) {
  return queryStops(
    db,
    `SELECT * FROM stop_records WHERE id = ANY (ARRAY(
       SELECT id FROM stop_events s WHERE received_at <= $1
         AND NOT EXISTS (SELECT FROM stop_acknowledgements WHERE stop_id = s.id)
         AND NOT EXISTS (SELECT FROM alerts WHERE stop_id = s.id AND kind = 'escalation')))`,
    [receivedBefore],
  );
}
