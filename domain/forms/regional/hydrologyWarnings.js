import { hasSaturationSource, isWithinDepth, SHALLOW_WATER_DEPTH_IN } from '../../calc/hydrology.js';
import { isAnswered } from '../answerTypes.js';
import { listCheckedItems } from '../fields.js';
import { readHydrologyObservations, WATER_OBSERVATIONS } from './hydrologyObservations.js';
import { listSupportedBoxes } from './hydrologySection.js';

/** By code, the user-facing reason that the sheet does not support a checked indicator. */
const MISSING_DATA_TEXTS = {
  A1: 'surface water is not recorded as present',
  A2: 'no water table is recorded within 12 in',
  A3: 'no saturation is recorded within 12 in',
  C2: 'no water table is recorded between 12 and 24 in',
  D5: 'the plants do not pass the test',
};

function describeMissingData(box, observations) {
  const isSaturated = isWithinDepth(observations.saturationDepthIn, SHALLOW_WATER_DEPTH_IN);
  if (box.code === 'A3' && isSaturated && !hasSaturationSource(observations)) {
    return 'there is no water table below it and no restrictive layer within 12 in';
  }
  return MISSING_DATA_TEXTS[box.code];
}

function listDepthWarnings(answers, { saturationDepthIn, waterTableDepthIn }) {
  const warnings = WATER_OBSERVATIONS.filter(
    ({ presentFieldId, depthFieldId }) => answers[presentFieldId] === true && !isAnswered(answers[depthFieldId]),
  ).map(({ label, depthFieldId }) => ({ fieldId: depthFieldId, message: `${label} is present but has no depth.` }));

  if (waterTableDepthIn !== null && saturationDepthIn > waterTableDepthIn) {
    warnings.push({
      fieldId: 'saturationDepth',
      message: `Saturation starts at ${saturationDepthIn} in, below the water table at ${waterTableDepthIn} in.`,
    });
  }
  if (answers.waterTablePresent === true && answers.saturationPresent === false) {
    warnings.push({ fieldId: 'saturationPresent', message: 'A water table is present, but saturation is marked No.' });
  }
  return warnings;
}

/**
 * Compares the checked hydrology indicators with the depths, the soil and the plants.
 *
 * @param {object} sheet - an entry of REGIONAL_SHEETS, with its boxes
 * @param {object} answers
 * @param {object} results - calculated from `answers`
 * @returns {Array<{fieldId: string, message: string}>}
 */
export function listHydrologyWarnings(sheet, answers, results) {
  const boxes = [...sheet.primaryBoxes, ...sheet.secondaryBoxes];
  const observations = readHydrologyObservations(answers, results.vegetation);
  const supportedBoxes = listSupportedBoxes(sheet, boxes, answers, results.vegetation);

  const unsupportedWarnings = listCheckedItems(boxes, answers)
    .filter((box) => box.code in MISSING_DATA_TEXTS && !supportedBoxes.some(({ id }) => id === box.id))
    .map((box) => ({
      fieldId: box.id,
      message: `${box.label} is checked, but ${describeMissingData(box, observations)}.`,
    }));
  const uncheckedWarnings = supportedBoxes
    .filter(({ id, condition }) => condition === null && answers[id] !== true)
    .map(({ id, label, reason }) => ({ fieldId: id, message: `${label} is not checked. ${reason}` }));

  return [...listDepthWarnings(answers, observations), ...unsupportedWarnings, ...uncheckedWarnings];
}
