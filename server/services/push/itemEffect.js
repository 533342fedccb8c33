import { applyChanges } from '@sedgeline/domain/records/changes.js';
import { ENTITIES } from '@sedgeline/domain/records/entities.js';
import { mergeEdit } from '@sedgeline/domain/records/merge.js';
import { attempt, omit } from 'es-toolkit';
import { ApiError } from '../../errors.js';
import { parseInput } from '../../validation.js';
import { createEntry } from '../entries.js';
import { createConflictEntry } from './conflicts.js';
import { finalizeRecord } from './finalizeRecord.js';
import { isLocked } from './itemAccess.js';

/**
 * Calculates the effect of an authorized item.
 *
 * @param {object} item - from parseItem, with the `creation` of prepareCreation
 * @param {object|undefined} storedEntry - not mutated; undefined for a new record
 * @returns {{entry: object, conflictEntry?: object}} `entry` is `storedEntry` itself when the item changes nothing
 * @throws {ApiError} a 422 refusal
 */
export function calculateItemEffect(item, storedEntry) {
  if (!storedEntry) return { entry: getCreatedEntry(item.creation) };

  const isStale = item.baseVersion !== storedEntry.record.version;
  if (isStale && ENTITIES[item.entity].keepsConflicts) return keepBothCopies(item, storedEntry);
  return { entry: mergeItem(item, storedEntry) };
}

/**
 * Builds the record that an item creates if the server does not have it. This needs no stored data, and so no lock.
 *
 * @param {object} item - from parseItem
 * @returns {{entry: ?object, error: ?Error}|null} `error` is the refusal for that case; null when the item creates nothing
 */
export function prepareCreation(item) {
  if (item.baseVersion > 0 || item.entity === 'conflict') return null;
  const [error, entry] = attempt(() => createRecord(item));
  return { entry, error };
}

function getCreatedEntry(creation) {
  if (!creation) throw new ApiError('unknown_record');
  if (creation.error) throw creation.error;
  return creation.entry;
}

function createRecord(item) {
  const { entity, entityId, projectId, changes } = item;
  const { schema, hasFile } = ENTITIES[entity];
  const fields = applyChanges({ id: entityId, projectId }, changes);
  // parseItem has validated the fields that were sent. Each other field takes its default, or is required.
  for (const field of Object.keys(schema.shape)) {
    if (!(field in fields)) fields[field] = parseInput(schema.shape[field], undefined, `changes.${field}`);
  }
  if (hasFile) fields.remoteKey = null;
  return createEntry(entity, finalizeRecord(entity, fields, changes), item);
}

function mergeItem(item, storedEntry) {
  const entry = mergeEdit(storedEntry, item);
  return { ...entry, record: finalizeRecord(item.entity, entry.record, item.changes) };
}

function keepBothCopies(item, storedEntry) {
  // Nobody has seen the merged sheet whole, so the item's completion stays out of it.
  const draftChanges = omit(item.changes, ['status', 'completedAt']);
  const entry = isLocked(storedEntry.record) ? storedEntry : mergeItem({ ...item, changes: draftChanges }, storedEntry);

  const incomingDraft = finalizeRecord(item.entity, applyChanges(storedEntry.record, draftChanges), draftChanges);
  const incomingRecord = applyChanges(incomingDraft, item.changes);
  const conflictEntry = createConflictEntry({ item, storedEntry, incomingRecord, recordVersion: entry.record.version });
  return { entry, conflictEntry };
}
