/** The work that exists only on this phone: queue items and files that are not uploaded. */
import { countBy, partition, pick } from 'es-toolkit';
import { getMemberEmail } from './members.js';
import { getItems, listItemHeaders, listRecordItems, MEMBER_ENTITY, removeItems } from './queue.js';
import { describeRecords } from './recordLabels.js';
import { getServerCopy } from './records.js';
import { saveServerCopies } from './serverCopies.js';
import { listUploads } from './uploads.js';

const LABEL_FIELDS = ['label', 'typeLabel', 'projectName'];

/**
 * @param {object} sql
 * @returns {Promise<Array<{id: string, projectId: string}>>} each unsynced record or member change, once
 */
export function listUnsyncedIds(sql) {
  return sql.getAll(
    `SELECT entity_id AS id, project_id AS projectId FROM queue_items
     UNION SELECT id, project_id FROM uploads CROSS JOIN records ON id = record_id WHERE NOT deleted`,
  );
}

/** Returns the number of unsynced records by project id. A photo counts once, for its record and its file. */
export async function countUnsyncedByProject(sql) {
  return countBy(await listUnsyncedIds(sql), (entry) => entry.projectId);
}

function describeItem(item, descriptions) {
  if (item.entity !== MEMBER_ENTITY) return { ...item, ...pick(descriptions.get(item.entityId), LABEL_FIELDS) };

  return {
    ...item,
    label: getMemberEmail(item),
    typeLabel: 'Member',
    projectName: descriptions.get(item.projectId)?.projectName ?? null,
  };
}

/**
 * @param {object} sql
 * @returns {Promise<{pendingItems: object[], refusedItems: object[], uploads: object[]}>} each entry has `label`,
 *   `typeLabel` and `projectName`. A record has one entry in `pendingItems`. Only refused items have their `changes`.
 */
export async function getUnsyncedWork(sql) {
  const headers = await listItemHeaders(sql);
  const uploads = await listUploads(sql);
  const descriptions = await describeRecords(sql, [
    ...headers.flatMap((header) => [header.entityId, header.projectId]),
    ...uploads.map((upload) => upload.id),
  ]);

  const [refusedHeaders, pendingHeaders] = partition(headers, (header) => header.state === 'refused');
  const latestPendingHeaders = new Map(pendingHeaders.map((header) => [header.entityId, header]));
  const refusedIds = refusedHeaders.map((header) => header.id);
  const refusedItems = await getItems(sql, refusedIds);
  return {
    pendingItems: [...latestPendingHeaders.values()].map((header) => describeItem(header, descriptions)),
    refusedItems: refusedItems.map((item) => describeItem(item, descriptions)),
    uploads: uploads.map((upload) => ({ ...upload, ...pick(descriptions.get(upload.id), LABEL_FIELDS) })),
  };
}

/** Returns the refused item of the record `recordId`, or null. */
export async function getRefusedItem(sql, recordId) {
  const items = await listRecordItems(sql, [recordId]);
  return items.find((item) => item.state === 'refused') ?? null;
}

/**
 * Removes a refused item. Its record returns to the server copy, or leaves the phone when it never had one.
 *
 * @param {object} sql - a transaction
 * @param {object} user - the signed-in user
 * @param {string} itemId
 * @returns {Promise<Array<{entity: string, id: string}>>} the removed records
 */
export async function discardRefusedItem(sql, user, itemId) {
  const [item] = await getItems(sql, [itemId]);
  if (item?.state !== 'refused') return [];

  await removeItems(sql, [itemId]);
  const { entity, entityId: id } = item;
  const serverCopy = await getServerCopy(sql, id);
  return saveServerCopies(sql, user, [{ entity, id, serverCopy }]);
}
