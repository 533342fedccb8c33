/** Applies the server's answers to the queue and to the server copies. */
import { keyBy } from 'es-toolkit';
import { listRecordItems, MEMBER_ENTITY, removeItems, saveItems } from '../db/queue.js';
import { applyItems, mergeItems } from '../db/queueItem.js';
import { getServerCopies } from '../db/records.js';
import { saveServerCopies } from '../db/serverCopies.js';
import { getRefusalMessage } from './refusalMessages.js';

export const ACCEPTED_STATUS = 200;
const CONFLICT_STATUS = 409;

/** A 409 is not a refusal: the server merged the item, or keeps its values in a conflict. */
const isRefused = (result) => result.statusCode !== ACCEPTED_STATUS && result.statusCode !== CONFLICT_STATUS;

/** Returns the record's one item after `item` is answered, or undefined when nothing stays queued. */
function getRemainingItem(item, result, laterItem) {
  if (isRefused(result)) {
    const refusedItem = { ...item, state: 'refused', lastError: getRefusalMessage(result.error) };
    return laterItem ? mergeItems(refusedItem, laterItem) : refusedItem;
  }
  // After a 409, or from an older baseVersion, the user has not seen a teammate's change: the later item stays stale.
  const isLaterItemCurrent = result.statusCode === ACCEPTED_STATUS && laterItem?.baseVersion === item.baseVersion;
  return isLaterItemCurrent ? { ...laterItem, baseVersion: result.version } : laterItem;
}

function getNextServerCopy(serverCopy, { item, result }, user, changedAtByProject) {
  const currentVersion = serverCopy?.version ?? 0;
  if (result.record) return result.record.version >= currentVersion ? result.record : serverCopy;
  if (result.statusCode !== ACCEPTED_STATUS || result.version <= currentVersion) return serverCopy;

  return {
    ...applyItems(serverCopy, [item], user),
    version: result.version,
    updatedAt: result.updatedAt,
    updatedBy: user.id,
    changedAt: changedAtByProject[item.projectId],
  };
}

/**
 * @param {object} sql - a transaction
 * @param {object} user - the signed-in user
 * @param {Array<{item: object, result: object}>} answers - sent items of distinct records, each with its result
 * @param {object} changedAtByProject - the server's commit times, for the projects whose reply carries one
 */
export async function savePushResults(sql, user, answers, changedAtByProject) {
  const recordIds = answers.map(({ item }) => item.entityId);
  const sentItemIds = answers.map(({ item }) => item.id);
  // An item is missing when its project was discarded during the request.
  const queuedItemIds = new Set(await removeItems(sql, sentItemIds));

  const laterItems = await listRecordItems(sql, recordIds);
  const laterItemsByRecordId = keyBy(laterItems, (item) => item.entityId);
  const serverCopies = await getServerCopies(sql, recordIds);
  const remainingItems = [];
  const updates = [];

  for (const { item, result } of answers.filter((answer) => queuedItemIds.has(answer.item.id))) {
    const { entity, entityId: id } = item;
    const remainingItem = getRemainingItem(item, result, laterItemsByRecordId[id]);
    if (remainingItem) remainingItems.push(remainingItem);

    if (entity !== MEMBER_ENTITY) {
      const serverCopy = getNextServerCopy(serverCopies.get(id) ?? null, { item, result }, user, changedAtByProject);
      updates.push({ entity, id, serverCopy });
    }
    if (result.project) updates.push({ entity: 'project', id: result.project.id, serverCopy: result.project });
    if (result.conflict) updates.push({ entity: 'conflict', id: result.conflict.id, serverCopy: result.conflict });
  }

  const laterItemIds = laterItems.map((item) => item.id);
  await removeItems(sql, laterItemIds);
  await saveItems(sql, remainingItems);
  await saveServerCopies(sql, user, updates);
}
