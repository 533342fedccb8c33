import sqlite from 'node-sqlite3-wasm';

/**
 * Opens a real SQLite database in Node, behind the part of expo-sqlite's async interface that the app uses.
 *
 * @param {string} filePath - a file in an existing directory, or `:memory:`
 */
export async function openNodeDatabase(filePath) {
  const database = new sqlite.Database(filePath);

  return {
    execAsync: async (sql) => database.exec(sql),
    runAsync: async (sql, params) => {
      const { changes, lastInsertRowid } = database.run(sql, params);
      return { changes, lastInsertRowId: lastInsertRowid };
    },
    getAllAsync: async (sql, params) => database.all(sql, params),
    getFirstAsync: async (sql, params) => database.get(sql, params),
    closeAsync: async () => database.close(),
  };
}
