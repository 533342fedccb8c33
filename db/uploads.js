/** The `uploads` table: one row for each file that the server does not have yet. */
import { JSON_LIST } from './statements.js';
import { TOPICS } from './topics.js';

/** Queues the upload of the file of the record `recordId`. */
export async function addUpload(sql, recordId) {
  await sql.run('INSERT OR REPLACE INTO uploads (record_id) VALUES (?)', [recordId]);
  sql.changedTopics.add(TOPICS.uploads);
}

/**
 * The upload of a deleted record is left out, and resumes if the record is restored.
 *
 * @param {object} sql
 * @returns {Promise<object[]>} `{ id, entity, projectId, uploadState, attempts, lastError, isRecordSynced }`, fewest
 *   attempts first, so that a file that keeps failing does not block the others
 */
export async function listUploads(sql) {
  const rows = await sql.getAll(
    `SELECT id, entity, project_id AS projectId, state AS uploadState, attempts, last_error AS lastError,
            server_copy IS NOT NULL AS isRecordSynced
     FROM uploads CROSS JOIN records ON id = record_id WHERE NOT deleted ORDER BY attempts, uploads.rowid`,
  );
  return rows.map((row) => ({ ...row, isRecordSynced: row.isRecordSynced === 1 }));
}

/** Stores the outcome of a failed attempt to upload the file of the record `recordId`. */
export async function saveUploadFailure(sql, recordId, { uploadState, attempts, lastError }) {
  await sql.run('UPDATE uploads SET state = ?, attempts = ?, last_error = ? WHERE record_id = ?', [
    uploadState,
    attempts,
    lastError,
    recordId,
  ]);
  sql.changedTopics.add(TOPICS.uploads);
}

/** Makes every failed upload pending again, with an attempt count of 0. */
export async function resetFailedUploads(sql) {
  await sql.run(`UPDATE uploads SET state = 'pending', attempts = 0, last_error = NULL WHERE state = 'failed'`);
  sql.changedTopics.add(TOPICS.uploads);
}

/** Removes the uploads of the records `recordIds`, once the server has their files. */
export async function removeUploads(sql, recordIds) {
  if (recordIds.length === 0) return;

  const { changes } = await sql.run(`DELETE FROM uploads WHERE record_id IN ${JSON_LIST}`, [JSON.stringify(recordIds)]);
  if (changes > 0) sql.changedTopics.add(TOPICS.uploads);
}
