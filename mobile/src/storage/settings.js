export function readSetting(sql, key) {
  return sql.getDocument('SELECT document FROM settings WHERE key = ?', [key]);
}

export function writeSetting(sql, key, value) {
  return sql.run('INSERT OR REPLACE INTO settings (key, document) VALUES (?, ?)', [
    key,
    JSON.stringify(value),
  ]);
}
