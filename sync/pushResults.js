/** Applies the server's results to the queue and to the server copies. */
import { keyBy, pick } from 'es-toolkit';
import { listRecordItems, MEMBER_ENTITY, removeItems, saveItems } from '../db/queue.js';
import { applyItems, mergeItems } from '../db/queueItem.js';
import { getLocalCopies, getServerCopies } from '../db/records.js';
import { saveServerCopies } from '../db/serverCopies.js';
import { getRefusalMessage } from './refusalMessages.js';

export const ACCEPTED_STATUS = 200;
const CONFLICT_STATUS = 409;

/** The server has not applied a withdrawn item, and never will under that id. */
const isWithdrawn = (result) => result.error?.code === 'item_withdrawn';

/** A 409 is not a refusal: the server merged the item, or keeps its values in a conflict. */
const isRefused = (result) => result.statusCode !== ACCEPTED_STATUS && result.statusCode !== CONFLICT_STATUS;

/** Returns the record's one item after `item` is answered, or undefined when nothing stays queued. */
function getRemainingItem({ item, result }, laterItem, createId) {
  if (isRefused(result)) {
    const openItem = isWithdrawn(result)
      ? { ...item, state: 'unsent', id: createId() }
      : { ...item, state: 'refused', lastError: getRefusalMessage(result.error) };
    return laterItem ? mergeItems(openItem, laterItem) : openItem;
  }
  // After a 409, or from an older baseVersion, the user has not seen a teammate's change: the later item stays stale.
  const isLaterItemCurrent = result.statusCode === ACCEPTED_STATUS && laterItem?.baseVersion === item.baseVersion;
  return isLaterItemCurrent ? { ...laterItem, baseVersion: result.version } : laterItem;
}

function getNextServerCopy({ item, result }, { serverCopy, localCopy, laterItem }, user, changedAtByProject) {
  const currentVersion = serverCopy?.version ?? 0;
  if (result.record) return result.record.version >= currentVersion ? result.record : serverCopy;
  if (result.statusCode !== ACCEPTED_STATUS || result.version <= currentVersion) return serverCopy;

  // Without a later item, the local copy is already the server copy with `item` applied and its results calculated.
  return {
    ...(laterItem ? applyItems(serverCopy, [item], user) : localCopy),
    // `status` is present when the server locked the sheet.
    ...pick(result, ['version', 'updatedAt', 'status']),
    updatedBy: user.id,
    changedAt: changedAtByProject[item.projectId],
  };
}

/**
 * @param {object} sql - a transaction
 * @param {{user: object, createId: Function}} context
 * @param {Array<{item: object, result: object}>} answeredItems - sent items of distinct records, each with its result
 * @param {object} changedAtByProject - the server's commit times, for the projects whose reply carries one
 */
export async function savePushResults(sql, { user, createId }, answeredItems, changedAtByProject) {
  const recordIds = answeredItems.map(({ item }) => item.entityId);
  const sentItemIds = answeredItems.map(({ item }) => item.id);
  // An item is missing when its project was discarded during the request.
  const queuedItemIds = new Set(await removeItems(sql, sentItemIds));

  const laterItems = await listRecordItems(sql, recordIds);
  const laterItemsByRecordId = keyBy(laterItems, (item) => item.entityId);
  const serverCopies = await getServerCopies(sql, recordIds);
  const localCopies = await getLocalCopies(sql, recordIds);
  const remainingItems = [];
  const updates = [];

  for (const { item, result } of answeredItems.filter((entry) => queuedItemIds.has(entry.item.id))) {
    const { entity, entityId: id } = item;
    const laterItem = laterItemsByRecordId[id];
    const remainingItem = getRemainingItem({ item, result }, laterItem, createId);
    if (remainingItem) remainingItems.push(remainingItem);

    if (entity !== MEMBER_ENTITY) {
      const storedState = { serverCopy: serverCopies.get(id) ?? null, localCopy: localCopies.get(id), laterItem };
      updates.push({
        entity,
        id,
        serverCopy: getNextServerCopy({ item, result }, storedState, user, changedAtByProject),
      });
    }
    if (result.project) updates.push({ entity: 'project', id: result.project.id, serverCopy: result.project });
    if (result.conflict) updates.push({ entity: 'conflict', id: result.conflict.id, serverCopy: result.conflict });
  }

  const laterItemIds = laterItems.map((item) => item.id);
  await removeItems(sql, laterItemIds);
  await saveItems(sql, remainingItems);
  await saveServerCopies(sql, user, updates);
}
