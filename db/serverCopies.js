import { groupBy, partition } from 'es-toolkit';
import { listRecordItems } from './queue.js';
import { applyItems } from './queueItem.js';
import { removeRecords, saveRecords } from './records.js';
import { removeUploads } from './uploads.js';

/**
 * Stores server copies and rebuilds the local copies from the items that are still queued. A record with neither a
 * server copy nor an item is removed, and a copy with a `remoteKey` ends its upload.
 *
 * @param {object} sql - a transaction
 * @param {object} user - the signed-in user
 * @param {Array<{entity: string, id: string, serverCopy: object|null}>} updates
 * @returns {Promise<Array<{entity: string, id: string}>>} the removed records
 */
export async function saveServerCopies(sql, user, updates) {
  if (updates.length === 0) return [];

  const ids = updates.map((update) => update.id);
  const itemsByRecordId = groupBy(await listRecordItems(sql, ids), (item) => item.entityId);
  const entries = updates.map((update) => {
    const items = itemsByRecordId[update.id];
    return { ...update, localCopy: items ? applyItems(update.serverCopy, items, user) : null };
  });

  const [keptEntries, emptyEntries] = partition(entries, (entry) => Boolean(entry.serverCopy ?? entry.localCopy));
  await saveRecords(sql, keptEntries);
  const uploadedIds = updates.filter((update) => update.serverCopy?.remoteKey).map((update) => update.id);
  await removeUploads(sql, uploadedIds);
  const emptyIds = emptyEntries.map((entry) => entry.id);
  return removeRecords(sql, emptyIds);
}
