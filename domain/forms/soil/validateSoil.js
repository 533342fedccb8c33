/** Errors in the soil section. They block Mark complete. */
import { readEntries } from '../../calc/soil/layers.js';
import { parseMunsellColor } from '../../calc/soil/munsell.js';
import { NOT_FOUND, SITE_OBSERVATIONS } from '../../calc/soil/observations.js';
import { findProfileSizeError } from '../../calc/soil/profile.js';
import { ORGANIC, hasTexture } from '../../calc/soil/textures.js';
import { isAnswered } from '../answerTypes.js';
import { parseNumber, readNumber } from '../parseNumber.js';
import { listTableRows } from '../tableRows.js';
import { INDICATORS_FIELD_ID, LAYER_ROW_PREFIX, PROFILE_FIELD_ID } from './soilAnswers.js';

const MAX_DEPTH_IN = 120;

function findNumberError(answer, { unit, max, rangeMessage }) {
  if (!isAnswered(answer)) return null;
  if (typeof answer === 'string') return parseNumber(answer, { unit }).error ?? 'Enter the number again.';
  return Number.isFinite(answer) && answer >= 0 && answer <= max ? null : rangeMessage;
}

/**
 * @param {*} answer - a stored depth in inches
 * @returns {string|null} a user-facing message; null when valid or blank
 */
export function findDepthError(answer) {
  const rangeMessage = `Enter a depth from 0 to ${MAX_DEPTH_IN} in, measured from the actual surface.`;
  return findNumberError(answer, { unit: 'in', max: MAX_DEPTH_IN, rangeMessage });
}

/**
 * @param {*} answer - a stored percent
 * @returns {string|null} a user-facing message; null when valid or blank
 */
export function findPercentError(answer) {
  return findNumberError(answer, { unit: '%', max: 100, rangeMessage: 'Enter a percent from 0 to 100.' });
}

/**
 * @param {*} answer - stored Munsell notation
 * @returns {string|null} a user-facing message; null when valid or blank
 */
export function findColorError(answer) {
  if (!isAnswered(answer)) return null;
  return parseMunsellColor(typeof answer === 'string' ? answer : '').error ?? null;
}

function findLayerDepthError({ topDepth, bottomDepth }, previousRow) {
  if (!isAnswered(topDepth)) return 'Enter the top depth.';
  if (!isAnswered(bottomDepth)) return 'Enter the bottom depth.';

  const topError = findDepthError(topDepth);
  const bottomError = findDepthError(bottomDepth);
  if (topError) return `Top depth: ${topError}`;
  if (bottomError) return `Bottom depth: ${bottomError}`;
  if (bottomDepth <= topDepth) {
    return `Depths must increase down the profile. Enter a bottom deeper than ${topDepth} in.`;
  }

  const previousBottom = readNumber(previousRow?.bottomDepth);
  if (previousBottom !== null && topDepth < previousBottom) {
    return `Depths must increase down the profile. The layer above ends at ${previousBottom} in.`;
  }
  return null;
}

function listEntryErrors(entries, label) {
  return readEntries(entries).flatMap(({ color, percent }) => {
    const colorError = isAnswered(color) ? findColorError(color) : 'Choose a color.';
    return [colorError, findPercentError(percent)].filter(Boolean).map((error) => `${label}: ${error}`);
  });
}

/**
 * @param {object} row - a layer row
 * @param {object} [previousRow] - the row above it
 * @returns {string[]} user-facing messages
 */
export function listLayerErrors(row, previousRow) {
  // Leaf litter and other organic layers are often recorded without a color.
  const needsMatrixColor = readEntries(row.matrixColors).length === 0 && !hasTexture(row, ORGANIC);
  const coatingError = findPercentError(row.organicCoatingPercent);
  return [
    findLayerDepthError(row, previousRow),
    needsMatrixColor && 'Choose the matrix color.',
    ...listEntryErrors(row.matrixColors, 'Matrix'),
    ...listEntryErrors(row.redoxFeatures, 'Redox feature'),
    coatingError && `Organic coating: ${coatingError}`,
  ].filter(Boolean);
}

function listObservationErrors(answers) {
  return Object.entries(SITE_OBSERVATIONS)
    .filter(([key, { type }]) => type === 'depth' && answers[key] !== NOT_FOUND)
    .flatMap(([key, { label }]) => {
      const error = findDepthError(answers[key]);
      return error ? [{ fieldId: INDICATORS_FIELD_ID, message: `${label}: ${error}` }] : [];
    });
}

/**
 * @param {object} answers
 * @returns {Array<{fieldId: string, message: string}>} at most one error for each layer
 */
export function validateSoilAnswers(answers) {
  const rows = listTableRows(answers, LAYER_ROW_PREFIX);
  const sizeError = findProfileSizeError(rows);
  if (sizeError) return [{ fieldId: PROFILE_FIELD_ID, message: sizeError }];

  const layerErrors = rows.map((row, index) => ({
    fieldId: row.fieldId,
    message: listLayerErrors(row, rows[index - 1]).join(' '),
  }));
  return [...layerErrors.filter((error) => error.message), ...listObservationErrors(answers)];
}
