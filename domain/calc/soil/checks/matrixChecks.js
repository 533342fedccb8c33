/** Requirements on the texture and matrix of one described layer. */
import { createFailure, createUnknown, FAILURE_SCORES, PASS } from './findings.js';
import { roundAmount } from '../layers.js';
import { TEXTURE_CLASS_LABELS, hasTexture } from '../textures.js';

/**
 * @param {object} layer
 * @param {import('../textures.js').TextureRule} textureRule
 * @returns {import('./findings.js').Finding}
 */
export function checkTexture(layer, textureRule) {
  if (hasTexture(layer, textureRule)) return PASS;
  if (!layer.textureClass) return createUnknown(`Choose the texture of ${layer.label}.`);

  const texture = TEXTURE_CLASS_LABELS[layer.textureClass].toLowerCase();
  return createFailure(`${layer.label} is ${texture}. Needs ${textureRule.label}.`);
}

// The least and greatest percent of the layer that can match. Colors without a percent share the remaining volume.
function measureMatrix(layer, matches) {
  let min = 0;
  let max = 0;
  let unstatedCount = 0;
  let unstatedMatchCount = 0;
  let canUnstatedMatch = false;

  for (const { color, percent } of layer.matrixColors) {
    const isMatch = color !== null && matches(color);
    const canMatch = isMatch || color === null;
    if (percent === null) {
      unstatedCount += 1;
      if (isMatch) unstatedMatchCount += 1;
      if (canMatch) canUnstatedMatch = true;
    } else {
      if (isMatch) min += percent;
      if (canMatch) max += percent;
    }
  }
  if (canUnstatedMatch) max += layer.remainingPercent;
  if (canUnstatedMatch && unstatedMatchCount === unstatedCount) min += layer.remainingPercent;
  return { min: roundAmount(min), max: roundAmount(max) };
}

const hasAllColors = (layer) => layer.matrixColors.length > 0 && layer.matrixColors.every((entry) => entry.color);

function createMatrixRequest(layer) {
  const missingInput = hasAllColors(layer) ? 'percent of each matrix color' : 'matrix color';
  return createUnknown(`Enter the ${missingInput} of ${layer.label}.`);
}

function createMatrixFailure(layer, colorRule) {
  const notations = layer.matrixColors.filter((entry) => entry.color).map((entry) => entry.color.notation);
  return createFailure(`${layer.label} is ${notations.join(' and ')}. Needs ${colorRule.label}.`);
}

/**
 * Checks the dominant color: matching colors must occupy more of the matrix than the others.
 *
 * @param {object} layer
 * @param {import('../colorRules.js').ColorRule} colorRule
 * @returns {import('./findings.js').Finding}
 */
export function checkMatrix(layer, colorRule) {
  if (!layer.dominantColor) return createMatrixRequest(layer);
  if (layer.matrixColors.length === 1) {
    return colorRule.matches(layer.dominantColor) ? PASS : createMatrixFailure(layer, colorRule);
  }

  const matching = measureMatrix(layer, colorRule.matches);
  const other = measureMatrix(layer, (color) => !colorRule.matches(color));
  if (matching.min > other.max) return PASS;
  return matching.max > other.min ? createMatrixRequest(layer) : createMatrixFailure(layer, colorRule);
}

/**
 * @param {object} layer
 * @param {import('../colorRules.js').ColorRule} colorRule
 * @param {{minPercent: number}} limit - of the layer's volume, inclusive, summed over the matching matrix colors
 * @returns {import('./findings.js').Finding}
 */
export function checkMatrixPercent(layer, colorRule, { minPercent }) {
  const { min, max } = measureMatrix(layer, colorRule.matches);
  if (min >= minPercent) return PASS;
  if (max >= minPercent || layer.matrixColors.length === 0) return createMatrixRequest(layer);
  if (max === 0) return createMatrixFailure(layer, colorRule);
  return createFailure(
    `Only ${max}% of ${layer.label} has ${colorRule.label}. Needs ${minPercent}%.`,
    FAILURE_SCORES.matrixPercent,
  );
}
