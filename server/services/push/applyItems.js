import { ApiError } from '../../errors.js';
import { toRefusalResult } from '../itemResults.js';
import { addAuthorNames } from './conflicts.js';
import { authorizeItem } from './itemAccess.js';
import { calculateItemEffect } from './itemEffect.js';

/** A conflict copies its record twice, so a small push of stale items could otherwise exhaust the server's memory. */
export const MAX_CONFLICT_BYTES_PER_PUSH = 64 * 1024 * 1024;

/**
 * Applies items to the working set in order. A refused item changes nothing and never blocks another.
 *
 * @param {object} transaction
 * @param {import('./workingSet.js').WorkingSet} workingSet
 * @param {object[]} items - from parseItem; none has been answered before
 * @returns {Promise<object[]>} one result per item; a 409 result has a `conflictId`
 */
export async function applyItems(transaction, workingSet, items) {
  await workingSet.loadRecords(transaction, items);
  const results = [];
  const conflictEntries = [];
  let conflictByteCount = 0;

  for (const item of items) {
    const { result, conflictEntry } = applyItem(item, workingSet);
    results.push(result);
    if (!conflictEntry) continue;

    conflictEntries.push(conflictEntry);
    conflictByteCount += Buffer.byteLength(JSON.stringify(conflictEntry.record));
    if (conflictByteCount > MAX_CONFLICT_BYTES_PER_PUSH) {
      throw new ApiError('request_too_large', `items: conflicts exceed ${MAX_CONFLICT_BYTES_PER_PUSH} bytes`);
    }
  }

  for (const entry of await addAuthorNames(transaction, conflictEntries)) workingSet.putEntry(entry);
  return results;
}

function applyItem(item, workingSet) {
  try {
    const storedEntry = authorizeItem(item, workingSet);
    const { entry, conflictEntry } = calculateItemEffect(item, storedEntry);
    if (entry !== storedEntry) workingSet.putEntry(entry);

    const { version, updatedAt } = entry.record;
    if (!conflictEntry) return { result: { id: item.id, statusCode: 200, version, updatedAt } };
    const conflictResult = toRefusalResult(item.id, new ApiError('version_conflict'));
    return { result: { ...conflictResult, version, conflictId: conflictEntry.record.id }, conflictEntry };
  } catch (error) {
    return { result: toRefusalResult(item.id, error) };
  }
}
