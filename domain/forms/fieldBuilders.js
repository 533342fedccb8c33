/** Shorthands for writing templates. */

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
 * @param {string} group - the title of the card that holds the fields
 * @param {object[]} fields
 * @returns {object[]}
 */
export function groupFields(group, fields) {
  return fields.map((field) => ({ ...field, group }));
}
