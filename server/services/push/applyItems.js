import { ApiError } from '../../errors.js';
import { toRefusalResult } from '../itemResults.js';
import { addAuthorNames, createConflictCounter } from './conflicts.js';
import { authorizeItem, isLocked } from './itemAccess.js';
import { calculateItemEffect } from './itemEffect.js';

/**
 * Applies items to the working set in order. A refused item changes nothing and never blocks another.
 *
 * @param {{transaction: object, workingSet: import('./workingSet.js').WorkingSet, logger: object}} pushContext
 * @param {object[]} items - from parseItem; none has been answered before
 * @returns {Promise<object[]>} one result per item; a 409 result has a `conflictId`
 */
export async function applyItems({ transaction, workingSet, logger }, items) {
  await workingSet.loadRecords(transaction, items);
  const results = [];
  const conflictEntries = [];
  const countConflict = createConflictCounter();

  for (const item of items) {
    const { result, conflictEntry } = applyItem(item, workingSet, logger);
    results.push(result);
    if (!conflictEntry) continue;

    conflictEntries.push(conflictEntry);
    countConflict(conflictEntry.record);
  }

  for (const entry of await addAuthorNames(transaction, conflictEntries)) workingSet.putEntry(entry);
  return results;
}

function toAcceptedResult(itemId, record) {
  const result = { id: itemId, statusCode: 200, version: record.version, updatedAt: record.updatedAt };
  return isLocked(record) ? { ...result, status: record.status } : result;
}

function applyItem(item, workingSet, logger) {
  // The refusal becomes the id's first result, so the item is not applied even if its request arrives after all.
  if (item.op === 'withdraw') return { result: toRefusalResult(item.id, new ApiError('item_withdrawn')) };

  try {
    const storedEntry = authorizeItem(item, workingSet);
    const { entry, conflictEntry } = calculateItemEffect(item, storedEntry);
    if (entry !== storedEntry) workingSet.putEntry(entry);

    if (!conflictEntry) return { result: toAcceptedResult(item.id, entry.record) };
    const { version } = entry.record;
    const conflictResult = toRefusalResult(item.id, new ApiError('version_conflict'));
    return { result: { ...conflictResult, version, conflictId: conflictEntry.record.id }, conflictEntry };
  } catch (error) {
    if (error instanceof ApiError) return { result: toRefusalResult(item.id, error) };
    // This code does no I/O, so the fault would recur. A 500 would then block the phone's whole queue permanently.
    logger.error({ err: error, entity: item.entity, entityId: item.entityId }, 'item failed');
    return { result: toRefusalResult(item.id, new ApiError('item_failed')) };
  }
}
