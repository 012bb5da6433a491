/** Presents a sql.js database through the expo-sqlite methods that the app calls. */
export function createSqliteConnection(sqlite, beforeStatement) {
  return {
    async execAsync(script) {
      await beforeStatement(script);
      sqlite.exec(script);
    },
    async runAsync(statement, params) {
      await beforeStatement(statement);
      sqlite.run(statement, params);
      return { changes: sqlite.getRowsModified() };
    },
    async getAllAsync(statement, params) {
      await beforeStatement(statement);
      return selectRows(sqlite, statement, params);
    },
  };
}

export function selectRows(sqlite, statement, params = []) {
  const prepared = sqlite.prepare(statement, params);
  try {
    const rows = [];
    while (prepared.step()) rows.push(prepared.getAsObject());
    return rows;
  } finally {
    prepared.free();
  }
}
