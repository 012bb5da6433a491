export function upsertStop(sql, userId, stop) {
  return sql.run(
    `INSERT INTO stops (id, user_id, check_id, document) VALUES (?, ?, ?, ?)
     ON CONFLICT (id) DO UPDATE SET document = excluded.document`,
    [stop.id, userId, stop.checkId, JSON.stringify(stop)],
  );
}

export function upsertServerStops(sql, userId, serverStops) {
  // SQLite needs a WHERE clause to parse ON CONFLICT after a SELECT.
  return sql.run(
    `INSERT INTO stops (id, user_id, check_id, server_document)
     SELECT value ->> 'id', ?, value ->> 'checkId', value FROM json_each(?) WHERE true
     ON CONFLICT (id) DO UPDATE SET server_document = excluded.server_document
     WHERE server_document IS NOT excluded.server_document`,
    [userId, JSON.stringify(serverStops)],
  );
}

async function selectStopCopies(sql, condition, params) {
  const rows = await sql.getRows(
    `SELECT id, document, server_document, coalesce(
       (SELECT id FROM checks WHERE id = stops.check_id),
       (SELECT checks.id FROM checks INDEXED BY checks_following, json_each(checks.document, '$.followsStopIds')
        WHERE checks.user_id = stops.user_id AND follows_count > 0 AND value = stops.id)
     ) AS linked_check_id,
     EXISTS (SELECT 1 FROM sync_items WHERE ref_id = stops.id AND state <> 'done') AS is_unsent
     FROM stops WHERE ${condition}`,
    params,
  );
  return rows.map((row) => ({
    id: row.id,
    localStop: JSON.parse(row.document),
    serverStop: JSON.parse(row.server_document),
    linkedCheckId: row.linked_check_id,
    isUnsent: Boolean(row.is_unsent),
  }));
}

/** Lists `{ id, localStop, serverStop, linkedCheckId, isUnsent }`. One of the two copies may be null. */
export function listStopCopies(sql, userId) {
  return selectStopCopies(sql, 'user_id = ?', [userId]);
}

export async function getStopCopies(sql, stopId) {
  const [copies] = await selectStopCopies(sql, 'id = ?', [stopId]);
  return copies;
}
