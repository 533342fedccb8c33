import { applyChanges } from '@sedgeline/domain/records/changes.js';
import { ENTITIES } from '@sedgeline/domain/records/entities.js';
import { mergeEdit } from '@sedgeline/domain/records/merge.js';
import { omit } from 'es-toolkit';
import { ApiError } from '../../errors.js';
import { parseInput } from '../../validation.js';
import { createEntry } from '../entries.js';
import { createConflictEntry } from './conflicts.js';
import { finalizeRecord } from './finalizeRecord.js';
import { isLocked } from './itemAccess.js';

/**
 * Calculates the effect of an authorized item.
 *
 * @param {object} item - from parseItem
 * @param {object|undefined} storedEntry - not mutated; undefined for a new record
 * @returns {{entry: object, conflictEntry?: object}} `entry` is `storedEntry` itself when the item changes nothing
 * @throws {ApiError} a 422 refusal
 */
export function calculateItemEffect(item, storedEntry) {
  if (!storedEntry) return { entry: createRecord(item) };

  const isStale = item.baseVersion !== storedEntry.record.version;
  if (isStale && ENTITIES[item.entity].keepsConflicts) return keepBothCopies(item, storedEntry);
  return { entry: mergeItem(item, storedEntry) };
}

function createRecord(item) {
  const { entity, entityId, projectId, changes } = item;
  if (item.baseVersion > 0 || entity === 'conflict') throw new ApiError('unknown_record');

  const { schema, hasFile } = ENTITIES[entity];
  const fields = { ...parseInput(schema, applyChanges({}, changes), 'changes'), id: entityId, projectId };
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
