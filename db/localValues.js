/** The `local_values` table: a user's state that is never synced, such as a drawing in progress. */
import { TOPICS } from './topics.js';

/** Returns the keys that start with `prefix`. */
export async function listLocalKeys(sql, prefix) {
  const rows = await sql.getAll('SELECT key FROM local_values WHERE instr(key, ?) = 1', [prefix]);
  return rows.map((row) => row.key);
}

/** Returns the JSON value stored under `key`, or null. */
export async function getLocalValue(sql, key) {
  const row = await sql.getFirst('SELECT value FROM local_values WHERE key = ?', [key]);
  return row && JSON.parse(row.value);
}

/** Stores the JSON value `value` under `key`. Null removes the key. */
export async function setLocalValue(sql, key, value) {
  if (value === null) await sql.run('DELETE FROM local_values WHERE key = ?', [key]);
  else await sql.run('INSERT OR REPLACE INTO local_values (key, value) VALUES (?, ?)', [key, JSON.stringify(value)]);
  sql.changedTopics.add(TOPICS.localValues);
}
