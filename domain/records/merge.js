/**
 * Field-level last-writer-wins.
 *
 * A stamp `{ version, updatedAt, deviceId, authorId }` describes a field's last change. An entry is a stored record
 * with its stamps: `{ entity, record, fieldStamps: { created, changed } }`. `changed` maps field paths to stamps, and
 * `created` is the one stamp of every field that still has its first value.
 *
 * An edit is `{ changes, baseVersion, updatedAt, fieldUpdatedAt, deviceId, authorId }`. All times are ISO strings in
 * UTC on the server's clock, so they compare as text.
 */
import { compact, isEqual, isNull, mapValues, omitBy, pick, pickBy } from 'es-toolkit';
import { applyChanges, flattenFields, getFieldValue } from './changes.js';
import { ENTITIES } from './entities.js';

/**
 * @param {object} edit
 * @param {string} path - a field path of `edit.changes`
 * @returns {string} the time at which the edit changed that field
 */
export function getFieldTime(edit, path) {
  return edit.fieldUpdatedAt[path] ?? edit.updatedAt;
}

/**
 * @param {object|null} edit - the edit that creates a record; null when no device wrote its first values
 * @returns {object} the `fieldStamps` of a new record
 */
export function createFieldStamps(edit) {
  return { created: edit && createStamp(edit, 1, edit.updatedAt), changed: {} };
}

/**
 * @param {object} entry
 * @param {object} edit
 * @returns {object} the stamp of each field that another device changed since `edit.baseVersion`, by field path
 */
export function getConcurrentStamps(entry, edit) {
  const creationStamps = edit.baseVersion === 0 ? getCreationStamps(entry) : {};
  const stamps = { ...creationStamps, ...entry.fieldStamps.changed };
  return pickBy(stamps, (stamp) => stamp.version > edit.baseVersion && isFromOtherDevice(stamp, edit));
}

/**
 * Merges an edit into a stored record. Times are compared only for a field that another device changed after
 * `edit.baseVersion`, where the later change wins.
 *
 * @param {object} entry - not mutated
 * @param {object} edit
 * @returns {object} the entry at its next version
 */
export function mergeEdit(entry, edit) {
  const { entity, record, fieldStamps } = entry;
  const version = record.version + 1;
  const stampsByPath = getConcurrentStamps(entry, edit);
  const acceptedChanges = {};
  const changedStamps = { ...fieldStamps.changed };

  for (const paths of groupPaths(entity, edit.changes)) {
    const editedPaths = paths.filter((path) => path in edit.changes);
    const updatedAt = getLatestTime(editedPaths.map((path) => getFieldTime(edit, path)));
    const concurrentStamps = compact(paths.map((path) => stampsByPath[path]));
    if (concurrentStamps.some((stamp) => stamp.updatedAt > updatedAt)) continue;

    // An unchanged value gets no new stamp, so that it cannot override an edit that arrives later.
    const isUnchanged = editedPaths.every((path) => isEqual(edit.changes[path], getFieldValue(record, path)));
    if (isUnchanged && concurrentStamps.length === 0) continue;

    for (const path of editedPaths) acceptedChanges[path] = edit.changes[path];
    for (const path of paths) changedStamps[path] = createStamp(edit, version, updatedAt);
  }

  const mergedRecord = {
    ...applyChanges(record, acceptedChanges),
    version,
    updatedAt: getLatestTime([record.updatedAt, edit.updatedAt]),
    updatedBy: edit.authorId,
  };
  return { entity, record: mergedRecord, fieldStamps: { ...fieldStamps, changed: changedStamps } };
}

/** Returns the units of a merge: each changed path alone, except the entity's atomic fields, which form one unit. */
function groupPaths(entity, changes) {
  const { atomicFields = [] } = ENTITIES[entity];
  const paths = Object.keys(changes);
  const singlePathGroups = paths.filter((path) => !atomicFields.includes(path)).map((path) => [path]);
  return singlePathGroups.length === paths.length ? singlePathGroups : [...singlePathGroups, atomicFields];
}

function getCreationStamps({ entity, record, fieldStamps }) {
  if (fieldStamps.created === null) return {};
  const writableFields = pick(record, Object.keys(ENTITIES[entity].schema.shape));
  return mapValues(omitBy(flattenFields(writableFields), isNull), () => fieldStamps.created);
}

function createStamp({ deviceId, authorId }, version, updatedAt) {
  return { version, updatedAt, deviceId, authorId };
}

// Two users of one phone have separate databases, so they count as two devices.
function isFromOtherDevice(stamp, edit) {
  return stamp.deviceId !== edit.deviceId || stamp.authorId !== edit.authorId;
}

function getLatestTime(times) {
  return times.reduce((latestTime, time) => (time > latestTime ? time : latestTime));
}
