/** Field type `indicatorList`: check boxes that can have sub-items, and that ask for details once they are checked. */
import { isAnswered } from './answerTypes.js';
import { validateFields } from './fields.js';

function createItem({ details = [], ...item }) {
  const createDetail = ({ key, label, ...field }) => ({
    ...field,
    key,
    id: `${item.id}${key}`,
    label: `${item.label}, ${label.toLowerCase()}`,
    shortLabel: label,
    isVisible: (answers) => answers[item.id] === true,
  });
  return { ...item, details: details.map(createDetail) };
}

/**
 * @param {object} field - with `id` and `label`
 * @param {object[]} field.items - each `{ id, label, shortLabel?, parentId?, description?, details? }`. A sub-item has a
 *   `parentId` and follows its parent. A detail is a field with a `key` in place of an id, and is stored under the
 *   item's id followed by that key.
 * @returns {object} the field
 */
export function createIndicatorListField(field) {
  const items = field.items.map(createItem);
  const subfields = items.flatMap((item) => item.details);
  return {
    ...field,
    type: 'indicatorList',
    items,
    subfields,
    validateRows: (answers) => validateFields([{ fields: subfields }], answers),
  };
}

/**
 * @param {object} field
 * @param {object} item
 * @param {object} answers
 * @returns {boolean} whether to ask for the item's details. A checked sub-item is asked in place of its parent, unless
 *   the parent already has details of its own.
 */
export function shouldShowDetails(field, item, answers) {
  if (answers[item.id] !== true) return false;
  const hasCheckedSubItem = field.items.some(({ id, parentId }) => parentId === item.id && answers[id] === true);
  return !hasCheckedSubItem || item.details.some((detail) => isAnswered(answers[detail.id]));
}

/**
 * Checking a sub-item checks its parent, and clearing a parent clears its sub-items. Details keep their answers.
 *
 * @param {object} field
 * @param {object} item
 * @param {boolean} isChecked
 * @returns {object} the answers to store
 */
export function createCheckChanges(field, item, isChecked) {
  if (isChecked) return item.parentId ? { [item.parentId]: true, [item.id]: true } : { [item.id]: true };

  const clearedItems = field.items.filter(({ id, parentId }) => id === item.id || parentId === item.id);
  return Object.fromEntries(clearedItems.map(({ id }) => [id, null]));
}
