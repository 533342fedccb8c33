/** Pure functions over queue items. */
import { applyChanges } from '@sedgeline/domain/records/changes.js';
import { calculateDerivedFields } from '@sedgeline/domain/records/derivedFields.js';
import { ENTITIES } from '@sedgeline/domain/records/entities.js';
import { pick } from 'es-toolkit';

/**
 * @param {{createId: Function, getNow: Function}} context
 * @param {{entity: string, entityId: string, projectId: string, baseVersion: number, changes: object}} edit
 * @returns {object} an unsent item
 */
export function buildItem({ createId, getNow }, edit) {
  return {
    id: createId(),
    op: edit.changes.deleted ? 'delete' : 'upsert',
    state: 'unsent',
    attempts: 0,
    lastError: null,
    updatedAt: getNow().toISOString(),
    fieldUpdatedAt: {},
    ...edit,
  };
}

/**
 * @param {object} item - keeps its `id` and `state`
 * @param {object} laterItem - an item of the same record, whose values win
 * @returns {object} one item, with the older `baseVersion`, in which each field keeps the time of its own last edit
 */
export function mergeItems(item, laterItem) {
  const changes = { ...item.changes, ...laterItem.changes };
  const fieldUpdatedAt = { ...laterItem.fieldUpdatedAt };
  for (const path of Object.keys(item.changes)) {
    if (!(path in laterItem.changes)) fieldUpdatedAt[path] = item.fieldUpdatedAt[path] ?? item.updatedAt;
  }
  return {
    ...item,
    op: changes.deleted ? 'delete' : 'upsert',
    baseVersion: Math.min(item.baseVersion, laterItem.baseVersion),
    updatedAt: laterItem.updatedAt,
    changes,
    fieldUpdatedAt,
  };
}

/**
 * @param {object} item - the first item of a record that has no server copy
 * @param {object} user - its author
 * @returns {object} the fields that the server will add to the new record
 */
function buildInitialRecord({ entity, entityId, projectId, updatedAt }, user) {
  const record = { id: entityId, projectId, version: 0, createdBy: user.id };
  if (entity === 'project') {
    const members = [pick(user, ['id', 'email', 'displayName'])];
    return { ...record, ownerId: user.id, memberIds: [user.id], members, createdAt: updatedAt };
  }
  if (entity === 'datasheet') return { ...record, answers: {} };
  return ENTITIES[entity].hasFile ? { ...record, remoteKey: null } : record;
}

/**
 * @param {object|null} serverCopy
 * @param {object[]} items - the record's items, oldest first; at least one
 * @param {object} user - the author of the items
 * @returns {object} the record with the items applied and its derived fields recalculated
 */
export function applyItems(serverCopy, items, user) {
  let record = serverCopy ?? buildInitialRecord(items[0], user);
  for (const item of items) record = applyChanges(record, item.changes);
  return { ...record, ...calculateDerivedFields(items[0].entity, record), updatedAt: items.at(-1).updatedAt };
}
