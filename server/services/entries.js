/**
 * An entry is a synced record as the store holds it: `{ entity, record, fieldStamps }`. It is saved with the `patch`
 * of its latest change, which a pull can send in place of the record.
 */
import { copyObject } from '@sedgeline/domain/copyObject.js';
import { diffRecords } from '@sedgeline/domain/records/changes.js';
import { createFieldStamps } from '@sedgeline/domain/records/merge.js';
import { formatTime } from '../clock.js';

// Characters of JSON. A pull reads the patches of a whole page before it knows the page's size.
const MAX_PATCH_LENGTH = 8 * 1024;

/**
 * @param {string} entity
 * @param {object} fields - the entity's fields, with `id` and `projectId`
 * @param {{authorId: string, updatedAt: string, deviceId?: string}} creation - no `deviceId` outside a pushed item
 * @returns {object} the entry of a new record, at version 1
 */
export function createEntry(entity, fields, creation) {
  const { authorId, updatedAt, deviceId } = creation;
  return {
    entity,
    record: copyObject(fields, { version: 1, createdBy: authorId, updatedBy: authorId, updatedAt }),
    fieldStamps: createFieldStamps(deviceId ? creation : null),
  };
}

/**
 * @param {object} entry - not mutated
 * @param {object} fields - server-owned fields
 * @returns {object} the entry with `fields` set, at the same version
 */
export function setFields(entry, fields) {
  return { ...entry, record: copyObject(entry.record, fields) };
}

/**
 * @param {object} entry - not mutated
 * @param {object} [fields] - server-owned fields
 * @returns {object} the entry with `fields` set, at its next version
 */
export function reviseEntry(entry, fields) {
  return setFields(entry, { ...fields, version: entry.record.version + 1 });
}

/**
 * Saves a project and its changed records under one `changedAt`, which is later than any that the project had before.
 * The caller holds the project's row lock, so `changedAt` follows commit order and a pull cursor never skips a change.
 *
 * @param {object} transaction
 * @param {{now: () => number}} clock
 * @param {object} projectEntry
 * @param {object[]} [entries] - the project's other changed records
 * @param {Map<string, object>} [previousRecords] - by id, as stored before this change; these records get a patch
 * @returns {Promise<string>} the new `changedAt`
 */
export async function saveProjectChanges(transaction, clock, projectEntry, entries = [], previousRecords = new Map()) {
  const changedAt = formatTime(Math.max(clock.now(), Date.parse(projectEntry.record.changedAt) + 1));
  const changedEntries = [projectEntry, ...entries].map((entry) => setFields(entry, { changedAt }));
  for (const entry of changedEntries) entry.patch = createPatch(previousRecords.get(entry.record.id), entry.record);
  await transaction.saveEntries(changedEntries);
  return changedAt;
}

function createPatch(previousRecord, record) {
  if (!previousRecord) return null;
  const patch = {
    baseChangedAt: previousRecord.changedAt,
    authorIds: [previousRecord.updatedBy, record.updatedBy],
    changes: diffRecords(previousRecord, record),
  };
  return JSON.stringify(patch).length <= MAX_PATCH_LENGTH ? patch : null;
}
