const CHECK_DOCUMENT = "json_set(document, '$.state', state)";

export function insertSubmittedCheck(sql, userId, { answers, ...check }) {
  return sql.run(
    "INSERT INTO checks (id, user_id, state, document, answers) VALUES (?, ?, 'submitted', ?, ?)",
    [check.id, userId, JSON.stringify(check), JSON.stringify(answers)],
  );
}

export function markCheckSynced(sql, checkId) {
  return sql.run("UPDATE checks SET state = 'synced' WHERE id = ?", [checkId]);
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
