/**
 * A box is a checkbox that a sheet prints: `{ id, code, label, restriction, appliesTo, isProblematic }`. One code can
 * have two boxes, one where it is approved and one for problematic soils elsewhere.
 */
import { groupBy, keyBy } from 'es-toolkit';
import { describeArea, isInArea, readLocation } from '../../calc/soil/areas.js';
import { SOIL_INDICATORS_BY_CODE } from '../../calc/soil/catalog.js';
import { isIndicatorMet } from '../../calc/soil/index.js';
import { evaluateSoilAnswers, listProblematicCodes } from './soilAnswers.js';

const createNotApplicableResult = (reason) => ({ status: 'not_applicable', reason });

function createBoxContext(answers, boxes) {
  const location = readLocation(answers);
  return {
    location,
    resultsByCode: keyBy(evaluateSoilAnswers(answers, boxes), (result) => result.code),
    problematicCodes: listProblematicCodes(boxes, location),
  };
}

function evaluateBox(box, { location, resultsByCode, problematicCodes }) {
  if (box.appliesTo && isInArea(location, box.appliesTo) === false) {
    return createNotApplicableResult(`This box is for ${describeArea(box.appliesTo)}.`);
  }

  const indicator = SOIL_INDICATORS_BY_CODE[box.code];
  if (!indicator) return { status: null, reason: 'Your judgment. Describe the evidence in the remarks.' };

  const isApproved = isInArea(location, indicator.approvedIn);
  if (!box.isProblematic && !isApproved && problematicCodes.includes(box.code)) {
    return createNotApplicableResult(
      `Approved in ${describeArea(indicator.approvedIn)}. Elsewhere, use its box for problematic soils.`,
    );
  }
  return resultsByCode[box.code];
}

/**
 * @param {object} answers
 * @param {object[]} boxes
 * @returns {object[]} each box with `isChecked` and its indicator's result, `criteria` and `observationKeys`. `status`
 *   is null for a box that Field Indicators 9.3 does not define.
 */
export function evaluateSoilBoxes(answers, boxes) {
  const context = createBoxContext(answers, boxes);
  return boxes.map((box) => {
    const { criteria, observationKeys } = SOIL_INDICATORS_BY_CODE[box.code] ?? {};
    return { ...box, ...evaluateBox(box, context), criteria, observationKeys, isChecked: answers[box.id] === true };
  });
}

/**
 * @param {object} answers
 * @param {object[]} boxes
 * @returns {object[]} the boxes whose indicator the profile meets
 */
export function listSupportedSoilBoxes(answers, boxes) {
  // An upland profile meets nothing, which spares describing the area of each box.
  if (!evaluateSoilAnswers(answers, boxes).some(isIndicatorMet)) return [];

  const context = createBoxContext(answers, boxes);
  return boxes.filter((box) => isIndicatorMet(evaluateBox(box, context)));
}

/**
 * @param {object[]} evaluatedBoxes - from evaluateSoilBoxes
 * @param {{hasLayers: boolean}} profile - no observation is asked for before the first layer
 * @returns {{supported: object[], questioned: object[], other: object[], problematic: object[]}} each box in one group
 */
export function groupSoilBoxes(evaluatedBoxes, { hasLayers }) {
  const groups = groupBy(evaluatedBoxes, (box) => {
    if (isIndicatorMet(box)) return 'supported';
    if (box.isProblematic) return 'problematic';
    return hasLayers && (box.question || box.mayCombine) ? 'questioned' : 'other';
  });
  return { supported: [], questioned: [], other: [], problematic: [], ...groups };
}

/**
 * @param {object[]} evaluatedBoxes - from evaluateSoilBoxes
 * @returns {string[]} each missing input, such as a deeper pit, with the codes of the indicators that need it
 */
export function listProfileRequests(evaluatedBoxes) {
  const undeterminedBoxes = evaluatedBoxes.filter(
    (box) => box.status === 'undetermined' && !box.question && !box.isProblematic,
  );
  return Object.entries(groupBy(undeterminedBoxes, (box) => box.request)).map(
    ([request, boxes]) => `${request} Undetermined: ${boxes.map((box) => box.code).join(', ')}.`,
  );
}
