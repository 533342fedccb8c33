/** The user's writes. Each one stores a record and its queue item through `writeEdit`. */
import { flattenFields, getAnswerFieldId, getFieldValue } from '@sedgeline/domain/records/changes.js';
import { ENTITIES } from '@sedgeline/domain/records/entities.js';
import { isEqual, mapValues, partition, pick, pickBy } from 'es-toolkit';
import { RecordError } from './RecordError.js';
import { listRecordItems, saveItems, saveMergedItem } from './queue.js';
import { applyItems, buildItem, mergeItems } from './queueItem.js';
import { assertProjectWritable } from './readOnlyProjects.js';
import { getRecord } from './recordQueries.js';
import { getServerCopy, saveRecords } from './records.js';
import { addUpload } from './uploads.js';

function parseValue(schema, value, name) {
  const { data, error } = schema.safeParse(value);
  if (!error) return data;

  const [{ path, message }] = error.issues;
  throw new RecordError(`${[name, ...path].join('.')} is invalid: ${message}`, message);
}

function parseChange(entity, path, value) {
  const { shape } = ENTITIES[entity].schema;
  if (shape.answers && getAnswerFieldId(path) !== null) return value ?? null;
  if (!shape[path]) throw new TypeError(`path "${path}" is not a writable field of ${entity}`);
  return parseValue(shape[path], value, `${entity}.${path}`);
}

/** The user's own push also raises the version, so only a difference in the fields shows someone else's change. */
function hasChangedSince(entity, record, baseRecord) {
  if (record.version === baseRecord.version) return false;
  return Object.keys(ENTITIES[entity].schema.shape).some((field) => !isEqual(record[field], baseRecord[field]));
}

/** Merges `edit` into the record's open item or queues a new one, and returns the new local copy. */
async function writeEdit(sql, context, edit, maxBaseVersion = Infinity) {
  const { entity, entityId } = edit;
  const serverCopy = await getServerCopy(sql, entityId);
  const [sentItems, [openItem]] = partition(await listRecordItems(sql, [entityId]), ({ state }) => state === 'sent');

  const baseVersion = Math.min(maxBaseVersion, sentItems[0]?.baseVersion ?? serverCopy?.version ?? 0);
  const newItem = buildItem(context, { ...edit, baseVersion });
  const item = openItem ? mergeItems(openItem, newItem) : newItem;
  // The server gives all the fields of a new record one time. A time for each would nearly double a sheet's push.
  if (!serverCopy && sentItems.length === 0) item.fieldUpdatedAt = {};
  const localCopy = applyItems(serverCopy, [...sentItems, item], context.user);

  if (openItem) await saveMergedItem(sql, item);
  else await saveItems(sql, [item]);
  await saveRecords(sql, [{ entity, serverCopy, localCopy }]);
  return localCopy;
}

/**
 * @param {object} sql - a transaction
 * @param {{user: object, createId: Function, getNow: Function}} context
 * @param {string} entity
 * @param {object} fields - the schema's fields, `projectId` unless it is a project, and optionally `id`
 * @returns {Promise<object>} the record, with the schema's defaults
 */
export async function createRecord(sql, context, entity, fields) {
  const entityId = fields.id ?? context.createId();
  const projectId = entity === 'project' ? entityId : fields.projectId;
  if (entity !== 'project') await assertProjectWritable(sql, projectId);

  const changes = flattenFields(parseValue(ENTITIES[entity].schema, fields, entity));
  const record = await writeEdit(sql, context, { entity, entityId, projectId, changes });
  if (ENTITIES[entity].hasFile) await addUpload(sql, entityId);
  return record;
}

/**
 * Queues only the values that differ, so that saving an untouched field never overwrites a teammate's edit of it.
 *
 * @param {object} sql - a transaction
 * @param {{user: object, createId: Function, getNow: Function}} context
 * @param {object} update
 * @param {string} update.entity
 * @param {string} update.entityId
 * @param {object} update.changeSet - values by field path; the entries of an `answers` object are merged
 * @param {number} [update.baseVersion] - the record's version when a long edit began, so that a teammate's change that
 *   was pulled since then is kept in a conflict
 * @param {object} [update.baseRecord] - the record that the user was looking at; if the stored one has changed since,
 *   its version is the `baseVersion`
 * @returns {Promise<object>} the changed record
 */
export async function updateRecord(sql, context, { entity, entityId, changeSet, baseVersion = Infinity, baseRecord }) {
  const record = await getRecord(sql, entity, entityId);
  if (!record) throw new RecordError(`${entity} ${entityId} does not exist`, 'This record is no longer on this phone.');
  await assertProjectWritable(sql, record.projectId);

  const values = mapValues(flattenFields(changeSet), (value, path) => parseChange(entity, path, value));
  const changedValues = pickBy(values, (value, path) => !isEqual(value, getFieldValue(record, path)));
  if (Object.keys(changedValues).length === 0) return record;

  const { atomicFields = [] } = ENTITIES[entity];
  const changesAtomicField = atomicFields.some((field) => field in changedValues);
  const changes = changesAtomicField ? { ...pick(record, atomicFields), ...changedValues } : changedValues;
  const seenVersion = baseRecord && hasChangedSince(entity, record, baseRecord) ? baseRecord.version : baseVersion;
  // A record that was unsynced when the edit began has become version 1 since, unless it is still unsynced.
  const maxBaseVersion = Math.max(seenVersion, 1);
  return writeEdit(sql, context, { entity, entityId, projectId: record.projectId, changes }, maxBaseVersion);
}
