/** What the state forms share. A finding is `{ value, reason }`, and its value is null while it is undecided. */
import { mapValues } from 'es-toolkit';
import { EVIDENCE, VERDICTS_BY_EVIDENCE } from '../../calc/determination.js';
import { createRemarksField, groupFields } from '../fieldBuilders.js';
import { formatYesNo } from '../formatValues.js';
import { readPlants } from '../plants/plantRows.js';
import { assessSoil } from '../regional/soilFinding.js';
import { createVerdictField } from '../verdictField.js';

/**
 * @param {string} factor - `vegetation`, `soil` or `hydrology`
 * @param {string} verdictLabel
 * @param {string} remarksLabel
 * @returns {object[]} the verdict and remarks fields that end the factor's section
 */
export function createFindingFields(factor, verdictLabel, remarksLabel) {
  return groupFields('Finding', [
    createVerdictField(factor, verdictLabel),
    createRemarksField(`${factor}Remarks`, remarksLabel),
  ]);
}

/**
 * @param {object} answers
 * @param {object[]} strata
 * @returns {object[]} the plants in `strata`, without the Corps' re-rating for adaptations
 */
export function readStatePlants(answers, strata) {
  return readPlants(answers, strata)
    .filter((plant) => plant.stratum !== null)
    .map((plant) => ({ ...plant, hasAdaptations: false }));
}

/**
 * @param {object[]} soilBoxes
 * @param {object} answers
 * @returns {{value: ?boolean, reason: string}} whether the checked NRCS indicators make the soil hydric
 */
export function assessSoilBoxes(soilBoxes, answers) {
  const { evidence, reason, basis } = assessSoil(soilBoxes, answers);
  if (evidence === EVIDENCE.conditional) return { value: null, reason: `Only a ${basis} is checked. Decide yourself.` };
  return { value: VERDICTS_BY_EVIDENCE[evidence], reason };
}

/**
 * @param {Object<string, {value: ?boolean, reason: string}>} findings - by factor
 * @param {object} answers
 * @returns {object} the verdicts that createVerdictField shows, with the user's overrides applied
 */
export function applyOverrides(findings, answers) {
  return mapValues(findings, ({ value, reason }, factor) => {
    const override = answers[`${factor}Override`];
    return { value: typeof override === 'boolean' ? override : value, calculatedValue: value, reason };
  });
}

/**
 * @param {Object<string, string>} labelsByFactor - the form's own questions
 * @param {object} verdicts
 * @returns {object} a worksheet
 */
export function createFindingsWorksheet(labelsByFactor, verdicts) {
  const rows = Object.entries(labelsByFactor).map(([factor, label]) => {
    const { value, calculatedValue } = verdicts[factor];
    return [label, value === calculatedValue ? formatYesNo(value) : `${formatYesNo(value)} (set by the delineator)`];
  });
  return { id: 'summary', sectionId: 'site', title: 'Summary of findings', rows, note: null };
}
