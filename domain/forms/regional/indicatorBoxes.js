/**
 * An entry of a region's indicator list is one of:
 *
 * - a code, such as `A1`;
 * - `{ code, name?, setting?, lrr?, mlra?, excludedMlra?, states? }`, for one that the sheet renames or restricts;
 * - `{ id, name }`, for one without a code.
 */
import { isInArea, readLocation } from '../../calc/soil/areas.js';
import { readText } from '../answerTypes.js';
import { listCheckedItems } from '../fields.js';

function normalizeEntry(entry) {
  return typeof entry === 'string' ? { code: entry } : entry;
}

function describeRestriction({ lrr, mlra, excludedMlra, states }, setting) {
  const parts = [
    lrr && `LRR ${lrr.join(', ')}`,
    mlra && `MLRA ${mlra.join(', ')}`,
    excludedMlra && `outside MLRA ${excludedMlra.join(', ')}`,
    states?.join(', '),
    setting,
  ];
  return parts.filter(Boolean).join(', ') || null;
}

/**
 * @param {string} category - `primary`, `secondary`, `soil` or `problematic`; one code can be in several lists
 * @param {Array<string|object>} entries - a region's list
 * @param {Object<string, {name: string, description?: string}>} catalog - indicators by code
 * @returns {Array<{id: string, code: string|null, label: string, restriction: string|null, appliesTo: object|null}>}
 */
export function createIndicatorBoxes(category, entries, catalog) {
  return entries.map(normalizeEntry).map(({ id, code = null, name, setting, ...appliesTo }) => ({
    id: id ?? `${category}${code}`,
    code,
    category,
    label: code ? `${name ?? catalog[code].name} (${code})` : name,
    description: catalog[code]?.description,
    restriction: describeRestriction(appliesTo, setting),
    appliesTo: Object.keys(appliesTo).length > 0 ? appliesTo : null,
  }));
}

/**
 * @param {string} category
 * @param {string} remarksFieldId - the box counts only when this answer explains it
 * @returns {object} the "Other" box that ends a list
 */
export function createOtherBox(category, remarksFieldId) {
  const label = 'Other (Explain in Remarks)';
  return { id: `${category}Other`, code: null, category, label, restriction: null, appliesTo: null, remarksFieldId };
}

/**
 * @param {{remarksFieldId?: string}} box
 * @param {object} answers
 * @returns {boolean} whether the box needs a remark and has none
 */
export function lacksRemark(box, answers) {
  return box.remarksFieldId !== undefined && readText(answers[box.remarksFieldId]) === '';
}

/**
 * @param {{appliesTo: object|null}} box
 * @param {object} answers
 * @returns {boolean} whether the sheet's state, LRR and MLRA are known to be within the box's restriction
 */
export function appliesAtSite({ appliesTo }, answers) {
  if (!appliesTo) return true;
  if (appliesTo.states) return appliesTo.states.includes(answers.state);
  return isInArea(readLocation(answers), appliesTo) === true;
}

/**
 * @param {object[]} boxes
 * @param {object} answers
 * @returns {object[]} the checked boxes, without those that lack their remark
 */
export function listCountedBoxes(boxes, answers) {
  return listCheckedItems(boxes, answers).filter((box) => !lacksRemark(box, answers));
}

/**
 * @param {object[]} boxes
 * @returns {string} such as "A11, F3"
 */
export function formatBoxCodes(boxes) {
  return boxes.map((box) => box.code ?? box.label).join(', ');
}
