/** Replaces each of `listsByName`, the lists that come whole in every pull. An equal list is not rewritten. */
export function writePulledLists(sql, userId, listsByName) {
  return sql.run(
    `INSERT INTO pulled_lists (user_id, name, document) SELECT ?, key, value FROM json_each(?) WHERE true
     ON CONFLICT (user_id, name) DO UPDATE SET document = excluded.document WHERE document <> excluded.document`,
    [userId, JSON.stringify(listsByName)],
  );
}

export function readPulledList(sql, userId, name) {
  return sql.getDocument('SELECT document FROM pulled_lists WHERE user_id = ? AND name = ?', [userId, name]);
}
