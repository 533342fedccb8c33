/** Shorthands for writing templates. */
import { validateValue } from './fields.js';
import { readNumber } from './parseNumber.js';

/**
 * @param {Object<string, string>} labelsByValue
 * @returns {Array<{value: string, label: string}>} the options of a `choice` field
 */
export function createOptions(labelsByValue) {
  return Object.entries(labelsByValue).map(([value, label]) => ({ value, label }));
}

/**
 * @param {string} id
 * @param {string} label
 * @param {object} [keys] - further keys of the field
 * @returns {object} a multiline `text` field
 */
export function createRemarksField(id, label, keys) {
  return { id, type: 'text', label, isMultiline: true, ...keys };
}

/**
 * @param {string} id
 * @param {string} text
 * @returns {object} a `notice` field, which shows `text` and stores nothing
 */
export function createNoticeField(id, text) {
  return { id, type: 'notice', label: text };
}

/**
 * @param {object} field - a `number` field
 * @param {object} answers
 * @returns {number|null} null when the answer is blank or invalid
 */
export function readValidNumber(field, answers) {
  return validateValue(field, answers[field.id]) ? null : readNumber(answers[field.id]);
}

/**
 * @param {object} field - a `choice` field
 * @param {object} answers
 * @returns {object|null} the chosen option
 */
export function findChosenOption(field, answers) {
  return field.options.find((option) => option.value === answers[field.id]) ?? null;
}

/**
 * @param {Object<string, string|false|null>} messagesByFieldId
 * @returns {Array<{fieldId: string, message: string}>} errors or warnings, without the falsy messages
 */
export function listMessages(messagesByFieldId) {
  return Object.entries(messagesByFieldId)
    .filter(([, message]) => message)
    .map(([fieldId, message]) => ({ fieldId, message }));
}
