/**
 * The `records` table. `server_copy` is the record as the server last reported it. `local_copy` is that copy with the
 * record's queue items applied, and is null when it has none.
 */
import { ENTITIES } from '@sedgeline/domain/records/entities.js';
import { keyBy } from 'es-toolkit';
import { JSON_LIST, upsertRows } from './statements.js';
import { TOPICS } from './topics.js';

/** A summary holds the fields that lists need, so that a list does not parse thousands of large records. */
const SUMMARY_BUILDERS = {
  datasheet: ({ id, samplePointId, formType, templateVersion, status, results }) => {
    return { id, samplePointId, formType, templateVersion, status, outcome: results?.outcome ?? null };
  },
  conflict: ({ resolved }) => ({ resolved }),
};

/**
 * @param {string} entity
 * @param {object} record
 * @returns {string} the id of the record that owns `record`; a project owns itself
 */
export function getParentId(entity, record) {
  return record[ENTITIES[entity].parentField ?? 'projectId'];
}

function buildRow({ entity, serverCopy, localCopy }) {
  const record = localCopy ?? serverCopy;
  const summary = SUMMARY_BUILDERS[entity]?.(record);
  return {
    id: record.id,
    entity,
    project_id: record.projectId,
    parent_id: getParentId(entity, record),
    deleted: record.deleted ? 1 : 0,
    summary: summary ? JSON.stringify(summary) : null,
    local_copy: localCopy && JSON.stringify(localCopy),
    server_copy: serverCopy && JSON.stringify(serverCopy),
  };
}

const getVisibleSummary = (row) => (row && !row.deleted ? row.summary : null);

function reportChange({ changedTopics }, previousRow, nextRow) {
  const { id, entity, project_id: projectId, parent_id: parentId } = nextRow ?? previousRow;
  changedTopics.add(TOPICS.record(id));
  changedTopics.add(TOPICS.list(entity));
  changedTopics.add(TOPICS.list(entity, projectId));
  changedTopics.add(TOPICS.list(entity, parentId));
  if (previousRow?.deleted !== nextRow?.deleted) changedTopics.add(TOPICS.visibility(entity));
  if (getVisibleSummary(previousRow) !== getVisibleSummary(nextRow)) changedTopics.add(TOPICS.summary(projectId));
}

/**
 * @param {object} sql - a transaction
 * @param {Array<{entity: string, serverCopy: object|null, localCopy: object|null}>} entries - each has a copy
 */
export async function saveRecords(sql, entries) {
  if (entries.length === 0) return;

  const rows = entries.map(buildRow);
  const previousRows = await sql.getAll(`SELECT id, deleted, summary FROM records WHERE id IN ${JSON_LIST}`, [
    JSON.stringify(rows.map((row) => row.id)),
  ]);
  await upsertRows(sql, 'records', rows);

  const previousRowsById = keyBy(previousRows, (row) => row.id);
  for (const row of rows) reportChange(sql, previousRowsById[row.id], row);
}

/**
 * Removes rows permanently, with their uploads and cursors. A user's delete is an edit of `deleted` instead.
 *
 * @param {object} sql - a transaction
 * @param {string[]} ids
 * @returns {Promise<Array<{entity: string, id: string}>>} the removed records
 */
export async function removeRecords(sql, ids) {
  if (ids.length === 0) return [];

  const rows = await sql.getAll(
    `DELETE FROM records WHERE id IN ${JSON_LIST} RETURNING id, entity, project_id, parent_id, deleted, summary`,
    [JSON.stringify(ids)],
  );
  for (const row of rows) reportChange(sql, row, null);
  return rows.map(({ entity, id }) => ({ entity, id }));
}

async function selectCopies(sql, column, ids) {
  const rows = await sql.getAll(
    `SELECT id, ${column} AS json FROM records WHERE id IN ${JSON_LIST} AND ${column} IS NOT NULL`,
    [JSON.stringify(ids)],
  );
  return new Map(rows.map((row) => [row.id, JSON.parse(row.json)]));
}

/**
 * @param {object} sql
 * @param {string[]} ids
 * @returns {Promise<Map<string, object>>} the server copies by id; a record that never synced has none
 */
export function getServerCopies(sql, ids) {
  return selectCopies(sql, 'server_copy', ids);
}

/** Returns the server copy of the record `id`, or null when it has none. */
export async function getServerCopy(sql, id) {
  return (await getServerCopies(sql, [id])).get(id) ?? null;
}

/** Like getServerCopies, for the local copies; a record without queue items has none. */
export function getLocalCopies(sql, ids) {
  return selectCopies(sql, 'local_copy', ids);
}

/** Returns the ids of the records that the record `parentId` owns, deleted ones included. */
export async function listChildIds(sql, parentId) {
  const rows = await sql.getAll('SELECT id FROM records WHERE parent_id = ?', [parentId]);
  return rows.map((row) => row.id);
}
