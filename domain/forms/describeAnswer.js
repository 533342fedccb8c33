import { lowerCase, upperFirst } from 'es-toolkit';
import { ANSWER_TYPES, isAnswered, stringifyValue } from './answerTypes.js';
import { findFieldOwner } from './fields.js';
import { isTableRow } from './tableRows.js';

function describeRow(field, value) {
  if (!isTableRow(value)) return { label: field.label, text: 'Removed' };
  return { label: field.getRowLabel?.(value) ?? field.label, text: field.describeRow(value) };
}

function describeValue(definition, value) {
  if (definition.type !== 'checkbox' && !isAnswered(value)) return 'Blank';
  return ANSWER_TYPES[definition.type]?.describe(value, definition) ?? stringifyValue(value);
}

/**
 * Formats one answer as user-facing text, for the conflict review and exports.
 *
 * @param {object|null} template - null when the sheet's template version is unknown
 * @param {string} fieldId - a key of `answers`
 * @param {*} value - null for a cleared answer
 * @returns {{label: string, text: string}}
 */
export function describeAnswer(template, fieldId, value) {
  const owner = template && findFieldOwner(template, fieldId);
  const definition = owner?.definition ?? { label: upperFirst(lowerCase(fieldId.split(':')[0])) };
  if (definition.rowPrefix) return describeRow(definition, value);
  return { label: definition.label, text: describeValue(definition, value) };
}
