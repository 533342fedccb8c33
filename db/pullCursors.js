/** The `pull_cursors` table. A cursor holds only server times, so the phone's clock cannot make a pull miss a change. */

/**
 * @param {object} sql
 * @returns {Promise<Map<string, {since: string, afterId: string|null, hasMore: boolean}>>} by project id
 */
export async function getPullCursors(sql) {
  const rows = await sql.getAll('SELECT project_id, since, after_id, has_more FROM pull_cursors');
  return new Map(
    rows.map((row) => [row.project_id, { since: row.since, afterId: row.after_id, hasMore: row.has_more === 1 }]),
  );
}

/** Stores the cursor of the project `projectId`. Call it in the transaction that stores its page of records. */
export async function savePullCursor(sql, projectId, { since, afterId = null, hasMore }) {
  await sql.run('INSERT OR REPLACE INTO pull_cursors (project_id, since, after_id, has_more) VALUES (?, ?, ?, ?)', [
    projectId,
    since,
    afterId,
    hasMore ? 1 : 0,
  ]);
}

/** Removes the cursor of the project `projectId`, so that its next pull starts from the beginning. */
export async function removePullCursor(sql, projectId) {
  await sql.run('DELETE FROM pull_cursors WHERE project_id = ?', [projectId]);
}
