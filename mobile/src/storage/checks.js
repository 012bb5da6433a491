const CHECK_DOCUMENT = "json_set(document, '$.state', state)";

export function insertSubmittedCheck(sql, userId, { answers, ...check }) {
  return sql.run(
    `INSERT INTO checks (id, user_id, state, schedule_due_at, document, answers)
     VALUES (?, ?, 'submitted', ?, ?, ?)`,
    [check.id, userId, check.scheduleDueAt, JSON.stringify(check), JSON.stringify(answers)],
  );
}

export function markCheckSynced(sql, { id, scheduleDueAt }) {
  return sql.run("UPDATE checks SET state = 'synced', schedule_due_at = ? WHERE id = ?", [
    scheduleDueAt ?? null,
    id,
  ]);
}

/** Adds the server's checks that this phone lacks, without their answers. */
export function insertDownloadedChecks(sql, userId, checks) {
  return sql.run(
    `INSERT OR IGNORE INTO checks (id, user_id, state, document)
     SELECT value ->> 'id', ?, 'synced', value FROM json_each(?)`,
    [userId, JSON.stringify(checks)],
  );
}

export function saveDownloadedAnswers(sql, checkId, answers) {
  return sql.run('UPDATE checks SET answers = ? WHERE id = ? AND answers IS NULL', [
    JSON.stringify(answers),
    checkId,
  ]);
}

export async function countSyncedChecks(sql, userId, siteIds) {
  const { checkCount } = await sql.getRow(
    `SELECT count(*) AS checkCount FROM checks
     WHERE user_id = ? AND state = 'synced' AND site_id IN (SELECT value FROM json_each(?))`,
    [userId, JSON.stringify(siteIds)],
  );
  return checkCount;
}

/** Lists the checks that answer an occurrence due at or after `earliestDueAt`. */
export function listScheduledChecks(sql, userId, earliestDueAt) {
  return sql.getDocuments('SELECT document FROM checks WHERE user_id = ? AND schedule_due_at >= ?', [
    userId,
    earliestDueAt,
  ]);
}

/** Returns the check with its `answers`, which are null until downloaded if another phone made it. */
export function findCheck(sql, userId, checkId) {
  return sql.getDocument(
    `SELECT json_set(${CHECK_DOCUMENT}, '$.answers', json(answers)) AS document
     FROM checks WHERE user_id = ? AND id = ?`,
    [userId, checkId],
  );
}

/** Lists checks without their answers, newest first. A null filter matches every check. */
export function listChecks(sql, userId, { siteId = null, result = null, from = null, until = null, limit }) {
  return sql.getDocuments(
    `SELECT ${CHECK_DOCUMENT} AS document FROM checks
     WHERE user_id = ?1 AND (?2 IS NULL OR site_id = ?2) AND (?3 IS NULL OR result = ?3)
       AND (?4 IS NULL OR submitted_at >= ?4) AND (?5 IS NULL OR submitted_at < ?5)
     ORDER BY submitted_at DESC LIMIT ?6`,
    [userId, siteId, result, from, until, limit],
  );
}
