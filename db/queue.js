/**
 * The `queue_items` table. An item is `unsent`, `sent` (its result has not arrived) or `refused`. A record has at most
 * one sent item, which never changes, and one open item (unsent or refused), into which its edits merge.
 */
import { JSON_LIST, upsertRows } from './statements.js';
import { TOPICS } from './topics.js';

/** The `entity` of an item that adds or removes a project member. It has no record. */
export const MEMBER_ENTITY = 'member';

const HEADER_COLUMNS = `id, entity, entity_id AS entityId, project_id AS projectId, op, state, attempts,
  base_version AS baseVersion, last_error AS lastError, updated_at AS updatedAt, byte_count AS byteCount`;

async function selectItems(sql, condition, params) {
  const rows = await sql.getAll(
    `SELECT ${HEADER_COLUMNS}, changes, field_updated_at AS fieldUpdatedAt
     FROM queue_items WHERE ${condition} ORDER BY sequence`,
    params,
  );
  return rows.map((row) => ({
    ...row,
    changes: JSON.parse(row.changes),
    fieldUpdatedAt: JSON.parse(row.fieldUpdatedAt),
  }));
}

/** Returns the items that have one of `itemIds`, oldest first. */
export function getItems(sql, itemIds) {
  return selectItems(sql, `id IN ${JSON_LIST}`, [JSON.stringify(itemIds)]);
}

/** Returns the items of the records `entityIds`, oldest first. */
export function listRecordItems(sql, entityIds) {
  return selectItems(sql, `entity_id IN ${JSON_LIST}`, [JSON.stringify(entityIds)]);
}

/** Returns the member changes of the project `projectId`, oldest first. */
export function listMemberItems(sql, projectId) {
  return selectItems(sql, 'entity = ? AND project_id = ?', [MEMBER_ENTITY, projectId]);
}

/** Returns every item without its `changes` and `fieldUpdatedAt`, oldest first. */
export function listItemHeaders(sql) {
  return sql.getAll(`SELECT ${HEADER_COLUMNS} FROM queue_items ORDER BY sequence`);
}

/**
 * @param {object} sql
 * @param {object} options
 * @param {string[]} options.entityOrder - every entity, in the order in which to send them
 * @param {string[]} options.activeItemIds - sent items that are left out, because their request is in flight
 * @param {string[]} options.deferredRecordIds - records whose unsent items are left out
 * @param {number} options.maxItemCount
 * @returns {Promise<object[]>} `{ id, entity, baseVersion, byteCount, parentId }` of the sent items, and of the unsent
 *   items that do not wait for one
 */
export function listSendableHeaders(sql, { entityOrder, activeItemIds, deferredRecordIds, maxItemCount }) {
  // The inner limit keeps the sort to the first items of each entity, however long the queue is.
  return sql.getAll(
    `WITH ranks (rank, ranked_entity) AS (SELECT key, value FROM json_each(?))
     SELECT id, entity, base_version AS baseVersion, byte_count AS byteCount,
       (SELECT parent_id FROM records WHERE records.id = entity_id) AS parentId
     FROM ranks CROSS JOIN queue_items ON sequence IN (
       SELECT sequence FROM queue_items AS item
       WHERE entity = ranked_entity AND (
         (state = 'sent' AND id NOT IN ${JSON_LIST}) OR (
           state = 'unsent'
           AND entity_id NOT IN ${JSON_LIST}
           AND NOT EXISTS (SELECT 1 FROM queue_items WHERE entity_id = item.entity_id AND state = 'sent')
         )
       )
       ORDER BY sequence LIMIT ?
     )
     ORDER BY rank, sequence LIMIT ?`,
    [
      ...[entityOrder, activeItemIds, deferredRecordIds].map((list) => JSON.stringify(list)),
      maxItemCount,
      maxItemCount,
    ],
  );
}

/** Returns the number of items that are not refused. */
export async function countPendingItems(sql) {
  const { count } = await sql.getFirst(`SELECT count(*) AS count FROM queue_items WHERE state != 'refused'`);
  return count;
}

function buildRow(item) {
  return {
    id: item.id,
    entity: item.entity,
    entity_id: item.entityId,
    project_id: item.projectId,
    op: item.op,
    state: item.state,
    base_version: item.baseVersion,
    attempts: item.attempts,
    last_error: item.lastError,
    updated_at: item.updatedAt,
    field_updated_at: JSON.stringify(item.fieldUpdatedAt),
    changes: JSON.stringify(item.changes),
  };
}

/** Inserts `items`, or overwrites those whose `id` exists. */
export async function saveItems(sql, items) {
  await upsertRows(sql, 'queue_items', items.map(buildRow));
  sql.changedTopics.add(TOPICS.queue);
}

/** Overwrites `item` after an edit merged into it. It reports no topic, because a keystroke changes no count. */
export async function saveMergedItem(sql, item) {
  await upsertRows(sql, 'queue_items', [buildRow(item)]);
}

/** Marks the items `itemIds` as sent and counts the attempt. This must commit before their request starts. */
export async function markItemsSent(sql, itemIds) {
  await sql.run(`UPDATE queue_items SET state = 'sent', attempts = attempts + 1 WHERE id IN ${JSON_LIST}`, [
    JSON.stringify(itemIds),
  ]);
  sql.changedTopics.add(TOPICS.queue);
}

/** Makes the refused items `itemIds` pending under new ids, because the server repeats its answer to a known id. */
export async function requeueRefusedItems(sql, itemIds, createId) {
  for (const itemId of itemIds) {
    await sql.run(
      `UPDATE queue_items SET id = ?, state = 'unsent', attempts = 0, last_error = NULL
       WHERE id = ? AND state = 'refused'`,
      [createId(), itemId],
    );
  }
  sql.changedTopics.add(TOPICS.queue);
}

/** Removes the items `itemIds`, and returns the ids of those that existed. */
export async function removeItems(sql, itemIds) {
  if (itemIds.length === 0) return [];

  const statement = `DELETE FROM queue_items WHERE id IN ${JSON_LIST} RETURNING id`;
  const rows = await sql.getAll(statement, [JSON.stringify(itemIds)]);
  sql.changedTopics.add(TOPICS.queue);
  return rows.map((row) => row.id);
}
