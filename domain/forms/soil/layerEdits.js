/** Edits to a profile that involve a layer's neighbors. Each takes the sheet's answers and mutates nothing. */
import { range } from 'es-toolkit';
import { readNumber } from '../parseNumber.js';
import { listTableRows } from '../tableRows.js';
import { LAYER_ROW_PREFIX } from './soilAnswers.js';

const DEPTH_PRESETS_IN = [0.5, ...range(1, 25), ...range(26, 50, 2), 54, 60];
const DEPTH_PRESET_COUNT = 24;

function findNeighbors(answers, fieldId) {
  const rows = listTableRows(answers, LAYER_ROW_PREFIX);
  const index = rows.findIndex((row) => row.fieldId === fieldId);
  return { rowAbove: rows[index - 1], rowBelow: rows[index + 1] };
}

const getDepthBelow = (rowAbove) => (rowAbove ? readNumber(rowAbove.bottomDepth) : 0);

/**
 * @param {object} answers
 * @returns {object} a row that starts where the profile ends
 */
export function createBottomLayer(answers) {
  return { topDepth: getDepthBelow(listTableRows(answers, LAYER_ROW_PREFIX).at(-1)) };
}

/**
 * @param {object} answers
 * @param {string} fieldId - of an existing layer
 * @returns {object} a row that sorts directly above that layer
 */
export function createLayerAbove(answers, fieldId) {
  const { rowAbove } = findNeighbors(answers, fieldId);
  const sortIndex = readNumber(answers[fieldId].sortIndex) ?? 0;
  const sortIndexAbove = readNumber(rowAbove?.sortIndex) ?? sortIndex - 1;
  return { sortIndex: (sortIndexAbove + sortIndex) / 2, topDepth: getDepthBelow(rowAbove) };
}

const getLowerBoundary = (row) => row.bottomDepth ?? row.topDepth;

/**
 * @param {object} answers
 * @param {string} fieldId - of an existing layer
 * @param {object} changes - fields of the row
 * @returns {object} the answers to store. The top of a touching layer below moves with this layer's bottom.
 */
export function changeLayer(answers, fieldId, changes) {
  const changedRow = { ...answers[fieldId], ...changes };
  const { rowBelow } = findNeighbors(answers, fieldId);
  if (!('bottomDepth' in changes) || !rowBelow) return { [fieldId]: changedRow };

  const boundary = getLowerBoundary(answers[fieldId]);
  if ((rowBelow.topDepth ?? boundary) !== boundary) return { [fieldId]: changedRow };
  return {
    [fieldId]: changedRow,
    [rowBelow.fieldId]: { ...answers[rowBelow.fieldId], topDepth: getLowerBoundary(changedRow) },
  };
}

/**
 * @param {object} row - as stored
 * @returns {boolean} whether the row holds nothing but its position
 */
export function isLayerEmpty(row) {
  return Object.entries(row).every(([key, value]) => key === 'sortIndex' || key === 'topDepth' || value === null);
}

/**
 * @param {*} topDepth - as stored
 * @returns {number[]} the bottom depths to offer, in inches
 */
export function listBottomDepthPresets(topDepth) {
  return DEPTH_PRESETS_IN.filter((depth) => depth > (readNumber(topDepth) ?? 0)).slice(0, DEPTH_PRESET_COUNT);
}
