/** Soil materials that several indicators share, as defined in the glossary of Field Indicators 9.3. */
import { MAX_VALUE_3_CHROMA_1, DEPLETED, DEPLETED_WITHOUT_CONCENTRATIONS, GLEYED } from '../colorRules.js';
import { CONCENTRATIONS, checkFeatures } from './featureChecks.js';
import { createFailure, FAILURE_SCORES, requireAll, requireAny } from './findings.js';
import { checkMatrix, checkMatrixPercent, checkTexture } from './matrixChecks.js';
import { checkLayerObservation } from './observationChecks.js';
import { SANDY } from '../textures.js';

/**
 * A depleted matrix in 60 percent of the layer. The lightest grays need no concentrations, except in an A, E or calcic
 * horizon, which can be gray without being wet.
 *
 * @param {object} layer
 * @returns {import('./findings.js').Finding}
 */
export function checkDepletedMatrix(layer) {
  const color = checkMatrixPercent(layer, DEPLETED, { minPercent: 60 });
  if (color.outcome === 'fail') return color;

  const concentrations = checkFeatures(layer, CONCENTRATIONS, { minPercent: 2 });
  const lightGray = checkMatrixPercent(layer, DEPLETED_WITHOUT_CONCENTRATIONS, { minPercent: 60 });
  const exemption = requireAll([lightGray, checkLayerObservation(layer, 'isAEOrCalcic', false)]);
  if (exemption.outcome !== 'fail') return requireAll([color, requireAny([concentrations, exemption])]);

  if (lightGray.outcome === 'pass' && concentrations.outcome === 'fail') {
    return createFailure(
      `${layer.label} is an A, E or calcic horizon, so it needs 2% ${CONCENTRATIONS.label}.`,
      FAILURE_SCORES.horizonType,
    );
  }
  return requireAll([color, concentrations]);
}

/**
 * A gleyed matrix in 60 percent of the layer.
 *
 * @param {object} layer
 * @returns {import('./findings.js').Finding}
 */
export function checkGleyedMatrix(layer) {
  return checkMatrixPercent(layer, GLEYED, { minPercent: 60 });
}

/**
 * Sandy material of value 3 or less and chroma 1 or less, with 70 percent of its grains masked.
 *
 * @param {object} layer
 * @returns {import('./findings.js').Finding}
 */
export function checkDarkMaskedSand(layer) {
  return requireAll([
    checkTexture(layer, SANDY),
    checkMatrix(layer, MAX_VALUE_3_CHROMA_1),
    checkLayerObservation(layer, 'isMasked'),
  ]);
}
