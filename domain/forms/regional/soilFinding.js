import { EVIDENCE } from '../../calc/determination.js';
import { readSoilLayers } from '../soil/index.js';
import { listSupportedSoilBoxes } from '../soil/soilBoxes.js';
import { formatBoxCodes, listCountedBoxes } from './indicatorBoxes.js';
import { isFactorAtypical } from './siteSection.js';

/**
 * Only checked boxes make a soil hydric. A profile that supports an unchecked one is unanswered, not No.
 *
 * @param {object[]} soilBoxes
 * @param {object} answers
 * @returns {{evidence: string, reason: string, basis?: string}} `basis` names a conditional indicator
 */
export function assessSoil(soilBoxes, answers) {
  const checkedBoxes = listCountedBoxes(soilBoxes, answers);
  const hydricBoxes = checkedBoxes.filter((box) => !box.isProblematic);
  if (hydricBoxes.length > 0) return { evidence: EVIDENCE.present, reason: `Hydric (${formatBoxCodes(hydricBoxes)}).` };
  if (checkedBoxes.length > 0) {
    const basis = `problematic soil indicator ${formatBoxCodes(checkedBoxes)}`;
    return { evidence: EVIDENCE.conditional, basis, reason: `Hydric (${basis}).` };
  }
  if (readSoilLayers(answers).length === 0) {
    return { evidence: EVIDENCE.unanswered, reason: 'Describe the soil profile.' };
  }

  const supportedBoxes = listSupportedSoilBoxes(answers, soilBoxes).filter((box) => !box.isProblematic);
  return supportedBoxes.length > 0
    ? { evidence: EVIDENCE.unanswered, reason: `Check what the profile supports (${formatBoxCodes(supportedBoxes)}).` }
    : { evidence: EVIDENCE.absent, reason: 'No hydric soil indicator is checked.' };
}

/**
 * @param {object} sheet - an entry of REGIONAL_SHEETS
 * @param {object} answers
 * @returns {boolean} whether a problematic soil indicator needs a primary hydrology indicator, as in Alaska
 */
export function needsPrimaryHydrology(sheet, answers) {
  return Boolean(sheet.problematicSoilNeedsPrimaryHydrology) && !isFactorAtypical(answers, 'hydrology');
}
