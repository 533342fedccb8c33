/**
 * A change set maps field paths to new values. A path is a record's field name, or `answers.<fieldId>` for one answer
 * of a datasheet, so that two edits to different answers never overlap. A null answer clears its entry.
 */
import { isEqual, union } from 'es-toolkit';
import { copyObject } from '../copyObject.js';

const ANSWER_PATH_PREFIX = 'answers.';

/**
 * Converts fields to a change set, with one path for each entry of `answers`.
 *
 * @param {object} fields - such as `{ status: 'draft', answers: { slope: 2 } }`
 * @returns {object} such as `{ status: 'draft', 'answers.slope': 2 }`
 */
export function flattenFields({ answers = {}, ...changes }) {
  for (const [fieldId, value] of Object.entries(answers)) changes[ANSWER_PATH_PREFIX + fieldId] = value;
  return changes;
}

/**
 * @param {string} path - a field path
 * @returns {string|null} the answer's field id, or null when `path` names a field of the record itself
 */
export function getAnswerFieldId(path) {
  return path.startsWith(ANSWER_PATH_PREFIX) ? path.slice(ANSWER_PATH_PREFIX.length) : null;
}

/**
 * @param {object} record
 * @param {string} path - a field path
 * @returns {*} the value at `path`, or null when it is absent
 */
export function getFieldValue(record, path) {
  const fieldId = getAnswerFieldId(path);
  return (fieldId === null ? record[path] : record.answers?.[fieldId]) ?? null;
}

/**
 * @param {object} record - not mutated
 * @param {object} changes - a change set
 * @returns {object} a copy of `record` with `changes` applied
 */
export function applyChanges(record, changes) {
  const changedRecord = copyObject(record);
  let answers = null;

  for (const [path, value] of Object.entries(changes)) {
    const fieldId = getAnswerFieldId(path);
    if (fieldId === null) {
      changedRecord[path] = value;
      continue;
    }
    answers ??= copyObject(record.answers);
    if (value === null) delete answers[fieldId];
    else answers[fieldId] = value;
  }
  if (answers) changedRecord.answers = answers;
  return changedRecord;
}

/**
 * @param {object} previousRecord
 * @param {object} record
 * @returns {object} the change set that turns `previousRecord` into `record`
 */
export function diffRecords(previousRecord, record) {
  const changes = {};
  for (const path of union(Object.keys(flattenFields(previousRecord)), Object.keys(flattenFields(record)))) {
    const value = getFieldValue(record, path);
    if (!isEqual(value, getFieldValue(previousRecord, path))) changes[path] = value;
  }
  return changes;
}
