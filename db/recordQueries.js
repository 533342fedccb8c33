/** Reads records as the user sees them: the server copy with the queued changes applied. */
import { groupBy } from 'es-toolkit';
import { JSON_LIST } from './statements.js';

const RECORD_JSON = 'coalesce(record.local_copy, record.server_copy)';

// The longest chain is photo → datasheet → sample point → project, and a project is its own parent.
const RECORDS_WITH_VISIBLE_ANCESTORS = `
  records AS record
  JOIN records AS parent ON parent.id = record.parent_id AND NOT parent.deleted
  JOIN records AS grandparent ON grandparent.id = parent.parent_id AND NOT grandparent.deleted
  JOIN records AS project ON project.id = record.project_id AND NOT project.deleted`;

const parseEntry = (row) => ({ entity: row.entity, record: JSON.parse(row.json) });

async function listVisibleValues(sql, jsonColumn, entity, { projectId, parentId }) {
  const valuesByColumn = { entity, project_id: projectId, parent_id: parentId, deleted: 0 };
  const filters = Object.entries(valuesByColumn).filter(([, value]) => value !== undefined);
  const condition = filters.map(([column]) => `record.${column} = ?`).join(' AND ');

  // One string crosses from the native thread much faster than thousands of rows.
  const { elements } = await sql.getFirst(
    `SELECT group_concat(${jsonColumn}) AS elements FROM ${RECORDS_WITH_VISIBLE_ANCESTORS} WHERE ${condition}`,
    filters.map(([, value]) => value),
  );
  return JSON.parse(`[${elements ?? ''}]`);
}

/**
 * @param {object} sql
 * @param {string} entity
 * @param {string} id
 * @returns {Promise<object|null>} the record, also when it is deleted; null when it is not on the phone
 */
export async function getRecord(sql, entity, id) {
  const row = await sql.getFirst(`SELECT ${RECORD_JSON} AS json FROM records AS record WHERE id = ? AND entity = ?`, [
    id,
    entity,
  ]);
  return row && JSON.parse(row.json);
}

/**
 * @param {object} sql
 * @param {string} entity
 * @param {{projectId?: string, parentId?: string}} [filter]
 * @returns {Promise<object[]>} unordered; without deleted records and their descendants
 */
export function listRecords(sql, entity, filter = {}) {
  return listVisibleValues(sql, RECORD_JSON, entity, filter);
}

/**
 * @param {object} sql
 * @param {string[]} ids
 * @returns {Promise<Map<string, {entity: string, record: object}>>} those records and their ancestors, by id
 */
export async function getRecordsWithAncestors(sql, ids) {
  const rows = await sql.getAll(
    `WITH RECURSIVE lineage (id) AS (
       SELECT * FROM ${JSON_LIST} UNION SELECT parent_id FROM lineage JOIN records USING (id)
     )
     SELECT id, entity, ${RECORD_JSON} AS json FROM lineage JOIN records AS record USING (id)`,
    [JSON.stringify(ids)],
  );
  return new Map(rows.map((row) => [row.id, parseEntry(row)]));
}

/**
 * @param {object} sql
 * @param {string} projectId
 * @returns {Promise<object[]>} the visible sample points, each with the summaries of its `datasheets`
 */
export async function listSamplePointSummaries(sql, projectId) {
  const samplePoints = await listRecords(sql, 'samplePoint', { projectId });
  const summaries = await listVisibleValues(sql, 'record.summary', 'datasheet', { projectId });

  const summariesByPointId = groupBy(summaries, (summary) => summary.samplePointId);
  for (const samplePoint of samplePoints) samplePoint.datasheets = summariesByPointId[samplePoint.id] ?? [];
  return samplePoints;
}

/**
 * @param {object} sql
 * @returns {Promise<object>} the number of sample points that are not deleted, by project id
 */
export async function countSamplePoints(sql) {
  const rows = await sql.getAll(
    `SELECT project_id, count(*) AS count FROM records WHERE entity = 'samplePoint' AND deleted = 0 GROUP BY project_id`,
  );
  return Object.fromEntries(rows.map((row) => [row.project_id, row.count]));
}

/**
 * @param {object} sql
 * @param {string} [projectId] - without it, the deleted projects
 * @returns {Promise<string[]>} the ids of the deleted records that a restore would make visible
 */
export async function listDeletedIds(sql, projectId) {
  const rows = projectId
    ? await sql.getAll(
        `SELECT record.id FROM ${RECORDS_WITH_VISIBLE_ANCESTORS} WHERE record.project_id = ? AND record.deleted`,
        [projectId],
      )
    : await sql.getAll(`SELECT id FROM records WHERE entity = 'project' AND deleted`);
  return rows.map((row) => row.id);
}

/**
 * @param {object} sql
 * @param {string} projectId
 * @returns {Promise<string[]>} the ids of the project and of all its records, deleted ones included
 */
export async function listProjectRecordIds(sql, projectId) {
  const rows = await sql.getAll('SELECT id FROM records WHERE project_id = ?', [projectId]);
  return rows.map((row) => row.id);
}

/**
 * @param {object} sql
 * @returns {Promise<object[]>} the server copy of each project that has one
 */
export async function listSyncedProjects(sql) {
  const rows = await sql.getAll(`SELECT server_copy FROM records WHERE entity = 'project' AND server_copy IS NOT NULL`);
  return rows.map((row) => JSON.parse(row.server_copy));
}

/**
 * @param {object} sql
 * @returns {Promise<string[]>} the ids of the unresolved conflicts, also those of deleted records
 */
export async function listUnresolvedConflictIds(sql) {
  const rows = await sql.getAll(`SELECT id FROM records WHERE entity = 'conflict' AND NOT summary ->> 'resolved'`);
  return rows.map((row) => row.id);
}

/**
 * @param {object} sql
 * @param {string} time - on the server's clock
 * @returns {Promise<Array<{entity: string, record: object}>>} the server copies whose `changedAt` is `time` or later,
 *   or is unknown because no pull has followed their push
 */
export async function listServerCopiesChangedSince(sql, time) {
  const rows = await sql.getAll(
    `SELECT entity, server_copy AS json FROM records
     WHERE server_copy IS NOT NULL AND (server_copy ->> 'changedAt' IS NULL OR server_copy ->> 'changedAt' >= ?)`,
    [time],
  );
  return rows.map(parseEntry);
}
