import { chunk } from 'es-toolkit';

// Keeps the widest table under SQLite's limit of 32,766 parameters in a statement.
const ROWS_PER_STATEMENT = 1000;

/** The right side of an `IN`, whose one parameter is a JSON array of any length. */
export const JSON_LIST = '(SELECT value FROM json_each(?))';

/**
 * Inserts or updates many rows in few statements, because each statement is a round trip to the native thread.
 *
 * @param {object} sql
 * @param {string} table - has a unique `id` column
 * @param {object[]} rows - with the same keys, which are column names
 */
export async function upsertRows(sql, table, rows) {
  for (const batch of chunk(rows, ROWS_PER_STATEMENT)) {
    const columns = Object.keys(batch[0]);
    const placeholders = `(${columns.map(() => '?').join()})`;
    const assignments = columns.filter((column) => column !== 'id').map((column) => `${column} = excluded.${column}`);
    await sql.run(
      `INSERT INTO ${table} (${columns.join()}) VALUES ${batch.map(() => placeholders).join()}
       ON CONFLICT (id) DO UPDATE SET ${assignments.join()}`,
      batch.flatMap(Object.values),
    );
  }
}
