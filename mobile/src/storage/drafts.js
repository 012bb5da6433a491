export function insertDraft(sql, userId, check) {
  return sql.run('INSERT INTO drafts (id, user_id, document) VALUES (?, ?, ?)', [
    check.id,
    userId,
    JSON.stringify(check),
  ]);
}

export function updateDraft(sql, check) {
  return sql.run('UPDATE drafts SET document = ? WHERE id = ?', [JSON.stringify(check), check.id]);
}

/** Deletes the draft and, by cascade, its answers. */
export function deleteDraft(sql, checkId) {
  return sql.run('DELETE FROM drafts WHERE id = ?', [checkId]);
}

export function findDraft(sql, userId, checkId) {
  return sql.getDocument('SELECT document FROM drafts WHERE user_id = ? AND id = ?', [userId, checkId]);
}

/** Lists drafts, newest first, with `answeredCount` and `latestVersion` (null once the JSA is withdrawn). */
export function listDrafts(sql, userId) {
  return sql.getDocuments(
    `SELECT json_set(drafts.document, '$.latestVersion', jsas.version, '$.answeredCount', (
       SELECT count(*) FROM draft_answers
       WHERE check_id = drafts.id AND trim(draft_answers.document ->> 'value') <> ''
     )) AS document
     FROM drafts LEFT JOIN jsas ON jsas.user_id = drafts.user_id AND jsas.id = drafts.jsa_id
     WHERE drafts.user_id = ? ORDER BY drafts.rowid DESC`,
    [userId],
  );
}

export function upsertDraftAnswer(sql, answer) {
  return sql.run('INSERT OR REPLACE INTO draft_answers (check_id, question_id, document) VALUES (?, ?, ?)', [
    answer.checkId,
    answer.questionId,
    JSON.stringify(answer),
  ]);
}

export function listDraftAnswers(sql, checkId) {
  return sql.getDocuments('SELECT document FROM draft_answers WHERE check_id = ?', [checkId]);
}

export async function listUnconfirmedDraftIds(sql, userId, jsaId) {
  const rows = await sql.getRows(
    `SELECT id FROM drafts WHERE user_id = ? AND jsa_id = ? AND EXISTS (
       SELECT 1 FROM draft_answers WHERE check_id = drafts.id AND NOT draft_answers.document ->> 'isConfirmed')`,
    [userId, jsaId],
  );
  return rows.map((row) => row.id);
}
