import { getFieldValue } from '@sedgeline/domain/records/changes.js';
import { ENTITIES } from '@sedgeline/domain/records/entities.js';
import { difference, intersection, isEqual, uniq } from 'es-toolkit';

/** The key of the one entry that stands for all of an entity's atomic fields. */
export const GEOMETRY_KEY = 'geometry';

// A sheet is completed from its form, where the user sees it whole, and never by a pick.
const COMPLETION_FIELDS = ['status', 'completedAt'];

function describeValue(record, key, paths) {
  const changes = Object.fromEntries(paths.map((path) => [path, getFieldValue(record, path)]));
  return { value: key === GEOMETRY_KEY ? changes : changes[key], changes };
}

function describeSide({ record, fieldUpdatedAt, updatedAt }, key, paths) {
  return { ...describeValue(record, key, paths), updatedAt: fieldUpdatedAt[paths[0]] ?? updatedAt };
}

/**
 * @param {string} entity
 * @param {object} copy - a conflict's `serverCopy` or `incomingCopy`
 * @returns {string[]} the paths that the copy changed, with GEOMETRY_KEY for the atomic fields, and without `status`
 *   and `completedAt`
 */
export function listChangedKeys(entity, copy) {
  const { atomicFields = [] } = ENTITIES[entity];
  const paths = difference(copy.changedFields, COMPLETION_FIELDS);
  return uniq(paths.map((path) => (atomicFields.includes(path) ? GEOMETRY_KEY : path)));
}

/**
 * Lists what there is to decide: the fields edited on both sides or rejected by a lock, unless both copies have
 * the same value.
 *
 * @param {object} conflict
 * @param {object} record - the phone's current record
 * @returns {Array<{key: string, server: object, incoming: object, current: object}>} `key` is a field path or
 *   GEOMETRY_KEY. Each side has its `value` and the `changes` that write it; the two copies also have `updatedAt`.
 */
export function listContestedFields({ entity, wasLocked, serverCopy, incomingCopy }, record) {
  const { atomicFields = [] } = ENTITIES[entity];
  const incomingKeys = listChangedKeys(entity, incomingCopy);
  const keys = wasLocked ? incomingKeys : intersection(incomingKeys, listChangedKeys(entity, serverCopy));

  const fields = keys.map((key) => {
    const paths = key === GEOMETRY_KEY ? atomicFields : [key];
    return {
      key,
      server: describeSide(serverCopy, key, paths),
      incoming: describeSide(incomingCopy, key, paths),
      current: describeValue(record, key, paths),
    };
  });
  return fields.filter(({ server, incoming }) => !isEqual(server.value, incoming.value));
}
