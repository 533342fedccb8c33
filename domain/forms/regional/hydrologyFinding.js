import { EVIDENCE } from '../../calc/determination.js';
import { hasWetlandHydrology } from '../../calc/hydrology.js';
import { readNumber } from '../parseNumber.js';
import { WATER_OBSERVATIONS } from './hydrologyObservations.js';
import { listSupportedBoxes } from './hydrologySection.js';
import { formatBoxCodes, listCountedBoxes } from './indicatorBoxes.js';

function countByCategory(boxes) {
  const primaryCount = boxes.filter((box) => box.category === 'primary').length;
  return { primaryCount, secondaryCount: boxes.length - primaryCount };
}

/**
 * Only checked boxes show wetland hydrology. Data that support enough unchecked ones are unanswered, not No.
 *
 * @param {object} sheet - an entry of REGIONAL_SHEETS, with its boxes
 * @param {object} answers
 * @param {object} vegetation - the result of calculateVegetation
 * @returns {{evidence: string, reason: string, counts: {primaryCount: number, secondaryCount: number}}}
 */
export function assessHydrology(sheet, answers, vegetation) {
  const boxes = [...sheet.primaryBoxes, ...sheet.secondaryBoxes];
  // A checked D5 stops counting when the plants, edited since, fail the test.
  const failsFacNeutralTest = vegetation.ratedCover > 0 && !vegetation.passesFacNeutralTest;
  const countedBoxes = listCountedBoxes(boxes, answers).filter((box) => !(box.code === 'D5' && failsFacNeutralTest));
  const counts = countByCategory(countedBoxes);
  const countText = `${counts.primaryCount} primary and ${counts.secondaryCount} secondary indicators.`;
  if (hasWetlandHydrology(counts)) return { counts, evidence: EVIDENCE.present, reason: countText };

  const uncheckedBoxes = listSupportedBoxes(sheet, boxes, answers, vegetation).filter(
    (box) => box.condition === null && answers[box.id] !== true,
  );
  if (hasWetlandHydrology(countByCategory([...countedBoxes, ...uncheckedBoxes]))) {
    const reason = `Check what your entries support (${formatBoxCodes(uncheckedBoxes)}).`;
    return { counts, evidence: EVIDENCE.unanswered, reason };
  }
  const unmeasuredObservation = WATER_OBSERVATIONS.find(
    ({ presentFieldId, depthFieldId }) =>
      answers[presentFieldId] === true && readNumber(answers[depthFieldId]) === null,
  );
  if (unmeasuredObservation) {
    const reason = `Enter the ${unmeasuredObservation.label.toLowerCase()} depth.`;
    return { counts, evidence: EVIDENCE.unanswered, reason };
  }
  return WATER_OBSERVATIONS.every(({ presentFieldId }) => typeof answers[presentFieldId] === 'boolean')
    ? { counts, evidence: EVIDENCE.absent, reason: `${countText} It takes one primary or two secondary.` }
    : {
        counts,
        evidence: EVIDENCE.unanswered,
        reason: 'Answer the three field observations and check any indicators.',
      };
}
