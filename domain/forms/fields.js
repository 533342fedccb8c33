/**
 * A field owns the answer under its `id`. It may also own check boxes (`items`), further answers that its editor
 * draws (`subfields`), and table rows (`rowPrefix`).
 */
import { ANSWER_TYPES, isAnswered } from './answerTypes.js';
import { readNumber } from './parseNumber.js';

const ownerIndexes = new WeakMap();

function listOwnedEntries(field) {
  return [
    [field.id, field],
    ...(field.items ?? []).map((item) => [item.id, { ...item, type: 'checkbox' }]),
    ...(field.subfields ?? []).map((subfield) => [subfield.id, subfield]),
    ...(field.rowPrefix ? [[`${field.rowPrefix}:`, field]] : []),
  ];
}

function buildOwnerIndex(sections) {
  const ownerIndex = new Map();
  const fieldEntries = sections.flatMap((section) => section.fields.map((field) => ({ section, field })));
  fieldEntries.forEach(({ section, field }, fieldIndex) => {
    for (const [key, definition] of listOwnedEntries(field)) {
      ownerIndex.set(key, { section, field, fieldIndex, definition });
    }
  });
  return ownerIndex;
}

/**
 * Finds the field that owns an answer.
 *
 * @param {{sections: object[]}} template
 * @param {string} fieldId - a key of `answers`
 * @returns {{section: object, field: object, fieldIndex: number, definition: object}|null} `fieldIndex` counts through
 *   all sections; `definition` is the check box or subfield itself, otherwise `field`
 */
export function findFieldOwner({ sections }, fieldId) {
  if (!ownerIndexes.has(sections)) ownerIndexes.set(sections, buildOwnerIndex(sections));

  // Every row of a table, such as `plant:<rowId>`, has the key `plant:`.
  const ownerKey = fieldId.replace(/:.*/s, ':');
  return ownerIndexes.get(sections).get(ownerKey) ?? null;
}

/**
 * @param {object} field
 * @param {object} answers
 * @returns {boolean} a hidden field keeps its answer, but is not validated or printed
 */
export function isFieldVisible(field, answers) {
  return field.isVisible?.(answers) ?? true;
}

/**
 * @param {object} field
 * @param {*} value - the stored answer
 * @returns {string|null} why `value` is invalid; null when it is valid or blank
 */
export function validateValue(field, value) {
  if (!isAnswered(value)) return null;
  return ANSWER_TYPES[field.type]?.validate(value, field) ?? null;
}

function collectFieldErrors(field, answers, errors) {
  if (!isFieldVisible(field, answers)) return;

  // A table or another composite editor validates the answers that it owns.
  const answerType = ANSWER_TYPES[field.type];
  if (!answerType) {
    errors.push(...(field.validateRows?.(answers) ?? []));
    return;
  }

  const value = answers[field.id];
  const isMissing = field.required && !isAnswered(value);
  const message = isMissing ? (field.requiredMessage ?? answerType.requiredMessage) : validateValue(field, value);
  if (message) errors.push({ fieldId: field.id, message });
  for (const subfield of field.subfields ?? []) collectFieldErrors(subfield, answers, errors);
}

/**
 * Checks every visible field against its own definition.
 *
 * @param {object[]} sections
 * @param {object} answers
 * @returns {Array<{fieldId: string, message: string}>}
 */
export function validateFields(sections, answers) {
  const errors = [];
  for (const { fields } of sections) {
    for (const field of fields) collectFieldErrors(field, answers, errors);
  }
  return errors;
}

/**
 * @param {{sections: object[]}} template
 * @returns {object[]} every field and subfield
 */
export function listFields({ sections }) {
  return sections.flatMap((section) => section.fields).flatMap((field) => [field, ...(field.subfields ?? [])]);
}

/**
 * @param {Array<{id: string}>} items - check boxes
 * @param {object} answers
 * @returns {object[]} the checked items
 */
export function listCheckedItems(items, answers) {
  return items.filter((item) => answers[item.id] === true);
}

/**
 * @param {object[]} fields
 * @returns {Array<{title: string|undefined, fields: object[]}>} each run of consecutive fields with the same `group`
 */
export function splitIntoGroups(fields) {
  const groups = [];
  for (const field of fields) {
    const lastGroup = groups.at(-1);
    if (lastGroup && lastGroup.title === field.group) lastGroup.fields.push(field);
    else groups.push({ title: field.group, fields: [field] });
  }
  return groups;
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
