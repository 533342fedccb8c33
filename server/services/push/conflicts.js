import { randomUUID } from 'node:crypto';
import { getConcurrentStamps, getFieldTime } from '@sedgeline/domain/records/merge.js';
import { compact, mapValues, maxBy, uniq } from 'es-toolkit';
import { createEntry, setFields } from '../entries.js';
import { isLocked } from './itemAccess.js';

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
