/** An entry is a synced record as the store holds it: `{ entity, record, fieldStamps }`. */
import { createFieldStamps } from '@sedgeline/domain/records/merge.js';
import { formatTime } from '../clock.js';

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
    record: { ...fields, version: 1, createdBy: authorId, updatedBy: authorId, updatedAt },
    fieldStamps: createFieldStamps(deviceId ? creation : null),
  };
}

/**
 * @param {object} entry - not mutated
 * @param {object} fields - server-owned fields
 * @returns {object} the entry with `fields` set, at the same version
 */
export function setFields(entry, fields) {
  return { ...entry, record: { ...entry.record, ...fields } };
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
 * @returns {Promise<string>} the new `changedAt`
 */
export async function saveProjectChanges(transaction, clock, projectEntry, entries = []) {
  const changedAt = formatTime(Math.max(clock.now(), Date.parse(projectEntry.record.changedAt) + 1));
  await transaction.saveEntries([projectEntry, ...entries].map((entry) => setFields(entry, { changedAt })));
  return changedAt;
}
