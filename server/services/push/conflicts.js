import { randomUUID } from 'node:crypto';
import { getConcurrentStamps, getFieldTime } from '@sedgeline/domain/records/merge.js';
import { compact, mapValues, maxBy, uniq } from 'es-toolkit';
import { ApiError } from '../../errors.js';
import { createEntry, setFields } from '../entries.js';
import { isLocked } from './itemAccess.js';

const MAX_CONFLICT_BYTES_PER_PUSH = 64 * 1024 * 1024;

/**
 * A conflict copies its record twice, so a small push of stale items could otherwise exhaust the server's memory.
 *
 * @returns {(conflict: object) => void} counts a conflict, and throws `request_too_large` once the total is too large
 */
export function createConflictCounter() {
  let byteCount = 0;
  return (conflict) => {
    byteCount += Buffer.byteLength(JSON.stringify(conflict));
    if (byteCount <= MAX_CONFLICT_BYTES_PER_PUSH) return;
    throw new ApiError(
      'request_too_large',
      `items: expected at most ${MAX_CONFLICT_BYTES_PER_PUSH} bytes of conflicts`,
    );
  };
}

/**
 * Builds the conflict that keeps both copies of a record. Its authors' names are added by addAuthorNames.
 *
 * @param {object} options
 * @param {object} options.item - a stale item, from parseItem
 * @param {object} options.storedEntry - the entry before the item
 * @param {object} options.incomingRecord - the stored record with all the item's changes
 * @param {number} options.recordVersion - the record's version after the item
 * @returns {object} the conflict's entry
 */
export function createConflictEntry({ item, storedEntry, incomingRecord, recordVersion }) {
  const conflict = {
    id: randomUUID(),
    projectId: item.projectId,
    entity: item.entity,
    entityId: item.entityId,
    recordVersion,
    wasLocked: isLocked(storedEntry.record),
    resolved: false,
    createdAt: item.receivedAt,
    serverCopy: describeServerCopy(storedEntry, item),
    incomingCopy: describeIncomingCopy(incomingRecord, item),
  };
  return createEntry('conflict', conflict, { authorId: item.authorId, updatedAt: item.receivedAt });
}

/**
 * Copies the authors' names into conflicts, because an author may leave the project before the review.
 *
 * @param {object} transaction
 * @param {object[]} conflictEntries - from createConflictEntry
 * @returns {Promise<object[]>} the entries with `authorName` in each copy
 */
export async function addAuthorNames(transaction, conflictEntries) {
  const authorIds = conflictEntries.flatMap(({ record }) => [record.serverCopy.authorId, record.incomingCopy.authorId]);
  const authors = await transaction.listUsers(uniq(authorIds));
  const authorNames = new Map(authors.map((author) => [author.id, author.displayName]));
  const addName = (copy) => ({ ...copy, authorName: authorNames.get(copy.authorId) });

  return conflictEntries.map((entry) => {
    const { serverCopy, incomingCopy } = entry.record;
    return setFields(entry, { serverCopy: addName(serverCopy), incomingCopy: addName(incomingCopy) });
  });
}

/**
 * @param {object} transaction
 * @param {object[]} results - as stored; a 409 result has a `conflictId`
 * @param {(conflict: object) => boolean} canRead - whether the caller is still a member of the conflict's project
 * @returns {Promise<object[]>} the results to send; a 409 result has the `conflict` and its `record` as they are now
 */
export async function attachConflicts(transaction, results, canRead) {
  const conflictIds = compact(results.map((result) => result.conflictId));
  const conflicts = (await loadRecords(transaction, ['conflict'], conflictIds)).filter(canRead);
  const entities = uniq(conflicts.map((conflict) => conflict.entity));
  const entityIds = conflicts.map((conflict) => conflict.entityId);
  const records = await loadRecords(transaction, entities, entityIds);
  const recordsById = new Map([...conflicts, ...records].map((record) => [record.id, record]));
  const countConflict = createConflictCounter();

  return results.map(({ conflictId, ...result }) => {
    const conflict = recordsById.get(conflictId);
    if (!conflict) return result;
    countConflict(conflict);
    return { ...result, record: recordsById.get(conflict.entityId), conflict };
  });
}

async function loadRecords(transaction, entities, ids) {
  const entries = [];
  for (const entity of entities) entries.push(...(await transaction.listEntries(entity, ids)));
  return entries.map((entry) => entry.record);
}

function describeServerCopy(storedEntry, item) {
  const { record } = storedEntry;
  const stamps = getConcurrentStamps(storedEntry, item);
  // Several people may have edited the record. The review names the one whose values the item contests.
  const contestedStamps = compact(Object.keys(item.changes).map((path) => stamps[path]));
  const contestedStamp = maxBy(contestedStamps, (stamp) => stamp.version);

  return {
    record,
    authorId: contestedStamp?.authorId ?? record.updatedBy,
    updatedAt: contestedStamp?.updatedAt ?? record.updatedAt,
    changedFields: Object.keys(stamps),
    fieldUpdatedAt: mapValues(stamps, (stamp) => stamp.updatedAt),
  };
}

function describeIncomingCopy(record, item) {
  const { authorId, updatedAt } = item;
  return {
    record: { ...record, updatedAt, updatedBy: authorId },
    authorId,
    updatedAt,
    changedFields: Object.keys(item.changes),
    fieldUpdatedAt: mapValues(item.changes, (value, path) => getFieldTime(item, path)),
  };
}
