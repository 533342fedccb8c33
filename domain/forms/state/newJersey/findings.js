/** Each assess function returns a finding, `{ value, reason }`. */
import { hasHydricColor } from '../../../calc/newJersey.js';
import { readLayer } from '../../../calc/soil/layers.js';
import { hasTexture, ORGANIC, SANDY } from '../../../calc/soil/textures.js';
import { isAnswered } from '../../answerTypes.js';
import { readValidNumber } from '../../fields.js';
import { formatPercent } from '../../formatValues.js';
import { UNRATED_DOMINANTS_REASON } from '../../regional/vegetationFinding.js';
import { readSoilLayers } from '../../soil/index.js';
import { COLOR_DEPTH_FIELD, hasWaterEvidence, HYDRIC_SOIL_FIELDS } from './sections.js';

/** @param {object} vegetation - the result of calculateNewJerseyVegetation */
export function assessVegetation(vegetation) {
  const share = `${formatPercent(vegetation.dominancePercent)} of the dominants are OBL, FACW or FAC`;
  if (vegetation.passesDominanceTest) return { value: true, reason: `${share}, which is more than 50%.` };
  if (vegetation.passesPrevalenceTest) return { value: true, reason: 'The prevalence index is below 3.0.' };
  if (vegetation.dominantCount === 0) return { value: null, reason: 'Add the dominant plants and their cover.' };
  if (vegetation.mayPassDominanceTest) return { value: null, reason: UNRATED_DOMINANTS_REASON };
  return { value: false, reason: `${share}, which is not more than 50%.` };
}

/**
 * @param {object} answers
 * @returns {object|null} the layer just below the A horizon, from readLayer, with its `mottles`
 */
export function findDiagnosticLayer(answers) {
  const depth = readValidNumber(COLOR_DEPTH_FIELD, answers);
  if (depth === null) return null;

  const layer = readSoilLayers(answers)
    .map(readLayer)
    .find(({ top, bottom }) => top !== null && top <= depth && depth < bottom);
  return layer ? { ...layer, mottles: layer.features.filter(({ type }) => type !== 'masked_sand_grains') } : null;
}

function assessSoilColor(answers) {
  const layer = findDiagnosticLayer(answers);
  if (!layer?.dominantColor) {
    return { value: null, reason: 'Enter the bottom of the A horizon, and describe the layer below it.' };
  }

  const { chroma } = layer.dominantColor;
  const isMottled = layer.mottles.length > 0;
  const colorText = `Below the A horizon, the chroma is ${chroma} ${isMottled ? 'with' : 'without'} mottles.`;
  if (!hasHydricColor({ chroma, isMottled })) {
    return isAnswered(answers.otherSoilIndicators)
      ? { value: null, reason: `${colorText} Decide from the other indicators.` }
      : { value: false, reason: colorText };
  }
  // A leached sand is gray on dry ground too.
  return hasTexture(layer, SANDY) || hasTexture(layer, ORGANIC)
    ? { value: null, reason: `${colorText} Color alone is unreliable in sand or organic soil, so decide yourself.` }
    : { value: true, reason: colorText };
}

/**
 * The soil is assumed hydric from the plants only while no profile is described.
 *
 * @param {object} answers
 * @param {object} vegetation - the result of calculateNewJerseyVegetation
 */
export function assessSoil(answers, vegetation) {
  const indicatorField = HYDRIC_SOIL_FIELDS.find(({ id }) => answers[id] === true);
  if (indicatorField) return { value: true, reason: `Hydric (${indicatorField.label.replace('?', '')}).` };
  if (readSoilLayers(answers).length > 0) return assessSoilColor(answers);

  if (vegetation.hasOnlyObligateDominants) return { value: true, reason: 'Assumed hydric: all dominants are OBL.' };
  if (vegetation.passesRapidTest && answers.hasAbruptBoundary === true) {
    return { value: true, reason: 'Assumed hydric: an abrupt boundary, with only OBL and FACW dominants.' };
  }
  return { value: null, reason: 'Describe the soil profile.' };
}

/**
 * @param {object} answers
 * @param {boolean|null} hasHydricSoil
 */
export function assessHydrology(answers, hasHydricSoil) {
  if (answers.isDrainedForFarming === true && hasHydricSoil) {
    return { value: true, reason: 'Presumed, because this hydric soil was drained for farming.' };
  }
  if (hasWaterEvidence(answers)) {
    const value = typeof answers.isWetForAWeek === 'boolean' ? answers.isWetForAWeek : null;
    return { value, reason: 'Follows your answer on whether the site is wet for a week or more.' };
  }
  return answers.surfaceWaterPresent === false && answers.saturationPresent === false
    ? { value: false, reason: 'There is no evidence of inundation or saturation.' }
    : { value: null, reason: 'Answer the field observations.' };
}
