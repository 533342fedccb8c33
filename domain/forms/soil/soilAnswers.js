/** Reads the soil section's answers. Depths on a sheet are in inches from the actual surface. */
import { pick } from 'es-toolkit';
import { isInArea, readLocation } from '../../calc/soil/areas.js';
import { evaluateSoilIndicators } from '../../calc/soil/index.js';
import { SITE_OBSERVATIONS } from '../../calc/soil/observations.js';
import { copyObject } from '../../copyObject.js';
import { readText } from '../answerTypes.js';
import { readNumber } from '../parseNumber.js';
import { listTableRows } from '../tableRows.js';

export const LAYER_ROW_PREFIX = 'layer';
export const PROFILE_FIELD_ID = 'soilProfile';
export const INDICATORS_FIELD_ID = 'soilIndicators';

const BEDROCK_PATTERN = /^(bedrock|ledge)$/i;
const SITE_OBSERVATION_KEYS = Object.keys(SITE_OBSERVATIONS);

// Every edit recalculates a sheet's results, and most edits leave its soil as it was.
let lastEvaluation = null;

function evaluateUnlessUnchanged(input, options) {
  const key = JSON.stringify([input, options]);
  if (lastEvaluation?.key !== key) lastEvaluation = { key, results: evaluateSoilIndicators(input, options) };
  return lastEvaluation.results;
}

/**
 * @param {object} answers
 * @returns {*} the bedrock observation or, without one, the depth of a restrictive layer that is bedrock
 */
export function getBedrockAnswer({ bedrockDepth, restrictiveLayerType, restrictiveLayerDepth }) {
  return bedrockDepth ?? (BEDROCK_PATTERN.test(readText(restrictiveLayerType)) ? restrictiveLayerDepth : null);
}

/**
 * @param {object} answers
 * @returns {object[]} the layer rows in order, with `topDepth` and `bottomDepth` as numbers or null
 */
export function readSoilLayers(answers) {
  return listTableRows(answers, LAYER_ROW_PREFIX).map((row) =>
    copyObject(row, {
      topDepth: readNumber(row.topDepth),
      bottomDepth: readNumber(row.bottomDepth),
    }),
  );
}

/**
 * @param {object[]} boxes - of a sheet
 * @param {import('../../calc/soil/areas.js').Location} location
 * @returns {string[]} the indicators that the sheet accepts for problematic soils at `location`
 */
export function listProblematicCodes(boxes, location) {
  return boxes.filter((box) => box.isProblematic && isInArea(location, box.appliesTo ?? {})).map((box) => box.code);
}

/**
 * @param {object} answers - site observations are stored under their own keys
 * @param {object[]} [boxes] - the sheet's boxes. The indicator of a problematic box that applies at the point is
 *   evaluated even though NRCS has not approved it there.
 * @returns {object[]} the results of evaluateSoilIndicators, which callers share and must not mutate
 */
export function evaluateSoilAnswers(answers, boxes = []) {
  const { lrr, mlra, state } = answers;
  const observations = { ...pick(answers, SITE_OBSERVATION_KEYS), bedrockDepth: getBedrockAnswer(answers) };
  return evaluateUnlessUnchanged(
    { lrr, mlra, state, depthUnit: 'in', layers: listTableRows(answers, LAYER_ROW_PREFIX), observations },
    { additionalCodes: listProblematicCodes(boxes, readLocation(answers)) },
  );
}
