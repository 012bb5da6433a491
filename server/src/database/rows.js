const keysByColumnName = new Map();

function convertToCamelCase(columnName) {
  if (!keysByColumnName.has(columnName)) {
    const key = columnName.replace(/_(.)/g, (_match, letter) => letter.toUpperCase());
    keysByColumnName.set(columnName, key);
  }
  return keysByColumnName.get(columnName);
}

/** Runs `query` (SQL text or a pg query config) on a pool or client, and returns rows with camelCase keys. */
export async function queryRows(db, query, values) {
  const { rows, fields } = await db.query(query, values);
  const keyPairs = fields.map(({ name }) => [name, convertToCamelCase(name)]);
  return rows.map((row) => {
    const record = {};
    for (const [columnName, key] of keyPairs) record[key] = row[columnName];
    return record;
  });
}

/** Like `queryRows`, but returns the first row or null. */
export async function queryRow(db, query, values) {
  const rows = await queryRows(db, query, values);
  return rows[0] ?? null;
}
