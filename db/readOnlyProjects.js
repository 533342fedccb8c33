/** The `read_only_projects` table: projects that the server no longer lists, kept for their unsynced work. */
import { RecordError } from './RecordError.js';
import { TOPICS } from './topics.js';

/** Returns the ids of the read-only projects. */
export async function listReadOnlyProjectIds(sql) {
  const rows = await sql.getAll('SELECT project_id FROM read_only_projects');
  return rows.map((row) => row.project_id);
}

/** Sets whether the project `projectId` is read-only. */
export async function setProjectReadOnly(sql, projectId, isReadOnly) {
  const statement = isReadOnly
    ? 'INSERT OR IGNORE INTO read_only_projects (project_id) VALUES (?)'
    : 'DELETE FROM read_only_projects WHERE project_id = ?';
  await sql.run(statement, [projectId]);
  sql.changedTopics.add(TOPICS.readOnlyProjects);
}

/** Throws a RecordError when the project `projectId` is read-only or has left the phone. */
export async function assertProjectWritable(sql, projectId) {
  const row = await sql.getFirst(
    'SELECT id FROM records WHERE id = ? AND id NOT IN (SELECT project_id FROM read_only_projects)',
    [projectId],
  );
  if (row) return;

  throw new RecordError(
    `projectId ${projectId} is read-only or does not exist`,
    'You are no longer a member of this project, so it can’t be changed.',
  );
}
