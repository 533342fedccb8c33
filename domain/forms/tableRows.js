/**
 * A table row (a plant, a soil layer) is one answer, `<rowPrefix>:<rowId>`, so that two people who add rows to one
 * sheet both keep them.
 */
import { copyObject } from '../copyObject.js';
import { readNumber } from './parseNumber.js';

const getSortIndex = (row) => readNumber(row.sortIndex) ?? 0;

// Rows added on two phones can share a sortIndex. The field id then gives every phone the same order.
function compareRows(first, second) {
  return getSortIndex(first) - getSortIndex(second) || (first.fieldId < second.fieldId ? -1 : 1);
}

/**
 * @param {*} answer - a stored value
 * @returns {boolean} whether `answer` has the shape of a table row
 */
export function isTableRow(answer) {
  return typeof answer === 'object' && answer !== null && !Array.isArray(answer);
}

/**
 * @param {object} answers
 * @param {string} rowPrefix - such as `plant` or `layer`
 * @returns {object[]} each row with its `fieldId`, in ascending `sortIndex`
 */
export function listTableRows(answers, rowPrefix) {
  const fieldIdPrefix = `${rowPrefix}:`;
  return Object.keys(answers)
    .filter((fieldId) => fieldId.startsWith(fieldIdPrefix) && isTableRow(answers[fieldId]))
    .map((fieldId) => copyObject(answers[fieldId], { fieldId }))
    .sort(compareRows);
}

/**
 * @param {object} answers
 * @param {string} rowPrefix
 * @returns {number} the `sortIndex` that puts a new row last
 */
export function getNextSortIndex(answers, rowPrefix) {
  const lastRow = listTableRows(answers, rowPrefix).at(-1);
  return lastRow ? getSortIndex(lastRow) + 1 : 0;
}
