import { copyObject } from '@sedgeline/domain/copyObject.js';
import { flattenFields, getAnswerFieldId } from '@sedgeline/domain/records/changes.js';
import { ENTITIES, ENTITY_NAMES } from '@sedgeline/domain/records/entities.js';
import { idSchema } from '@sedgeline/domain/records/schemas.js';
import { clamp, isEqual, isPlainObject, mapValues, pickBy } from 'es-toolkit';
import { z } from 'zod';
import { formatTime } from '../../clock.js';
import { ApiError } from '../../errors.js';
import { sanitizeJson } from '../../sanitizeJson.js';
import { keySchema, parseInput, phoneTimeSchema } from '../../validation.js';

// A client may send a whole record back. The server owns these fields, or they mean something only on the phone.
const IGNORED_FIELDS = new Set([
  ...['id', 'projectId', 'version', 'createdAt', 'createdBy', 'updatedAt', 'updatedBy', 'changedAt'],
  ...['ownerId', 'memberIds', 'members', 'results', 'areaM2', 'lengthM', 'remoteKey', 'localUri', 'uploadState'],
  ...['entity', 'entityId', 'recordVersion', 'wasLocked', 'serverCopy', 'incomingCopy'],
]);

const objectSchema = z.custom(isPlainObject, 'Invalid input: expected object');

const itemSchema = z.object({
  id: keySchema,
  entity: z.enum(ENTITY_NAMES),
  entityId: idSchema,
  projectId: idSchema,
  op: z.enum(['upsert', 'delete', 'withdraw']),
  baseVersion: z.int().nonnegative(),
  updatedAt: phoneTimeSchema,
  changes: objectSchema.default({}),
  fieldUpdatedAt: objectSchema.default({}),
});

/**
 * Validates one pushed item and puts it in the form that the merge takes.
 *
 * @param {*} rawItem - untrusted
 * @param {{authorId: string, deviceId: string, sentAt: string, receivedAtMs: number}} sender
 * @returns {object} the item as an edit (see domain/records/merge.js), with its times on the server's clock.
 *   `isAltered` is whether validation changed a value.
 * @throws {ApiError} `invalid_field`
 */
export function parseItem(rawItem, { authorId, deviceId, sentAt, receivedAtMs }) {
  const item = parseInput(itemSchema, rawItem, 'item');
  const clockOffsetMs = receivedAtMs - Date.parse(sentAt);
  const correctTime = (time) => formatTime(clamp(Date.parse(time) + clockOffsetMs, 0, receivedAtMs));
  const sentChanges = getChangeSet(item);
  const changes = parseChanges(item.entity, sanitizeJson(sentChanges, 'changes'));

  return copyObject(item, {
    authorId,
    deviceId,
    changes,
    isAltered: !hasSameValues(changes, sentChanges),
    receivedAt: formatTime(receivedAtMs),
    updatedAt: correctTime(item.updatedAt),
    fieldUpdatedAt: mapValues(parseFieldTimes(item.fieldUpdatedAt, changes), correctTime),
  });
}

// A client may send a sheet's answers as one object instead of by field path.
function getChangeSet({ op, changes }) {
  const fields = op === 'delete' ? { ...changes, deleted: true } : changes;
  if (!('answers' in fields)) return fields;

  parseInput(objectSchema, fields.answers, 'changes.answers');
  return flattenFields(fields);
}

function hasSameValues(changes, sentChanges) {
  const paths = Object.keys(changes);
  const isSameValue = (path) => changes[path] === sentChanges[path] || isEqual(changes[path], sentChanges[path]);
  return paths.length === Object.keys(sentChanges).length && paths.every(isSameValue);
}

function parseFieldTimes(rawTimes, changes) {
  const times = pickBy(rawTimes, (time, path) => Object.hasOwn(changes, path));
  return mapValues(times, (time, path) => parseInput(phoneTimeSchema, time, `item.fieldUpdatedAt.${path}`));
}

function parseChanges(entity, rawChanges) {
  const changes = {};
  for (const [path, value] of Object.entries(rawChanges)) {
    if (!IGNORED_FIELDS.has(path)) changes[path] = parseField(entity, path, value);
  }

  // Only the server locks a sheet.
  if (changes.status === 'synced_locked') delete changes.status;
  // The stored vertex metadata describes the stored coordinates, not the new ones.
  if ('coordinates' in changes) changes.vertices ??= [];
  return changes;
}

function parseField(entity, path, value) {
  const fieldSchemas = ENTITIES[entity].schema.shape;
  // Answers are written one path at a time, so that an edit never replaces those that it does not name.
  const isRecordField = path !== 'answers' && Object.hasOwn(fieldSchemas, path);
  if (isRecordField) return parseInput(fieldSchemas[path], value, `changes.${path}`);

  const fieldId = getAnswerFieldId(path);
  if (fieldId && fieldId !== '__proto__' && 'answers' in fieldSchemas) return value;
  // Dropping the field instead would acknowledge data that was never stored.
  throw new ApiError('invalid_field', `changes.${path}: not a field of ${entity}`);
}
