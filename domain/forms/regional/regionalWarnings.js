/** What a Corps reviewer would question on a regional sheet. Warnings never block Mark complete. */
import { upperFirst } from 'es-toolkit';
import { CONDITION } from '../../calc/determination.js';
import { isAnswered, readText } from '../answerTypes.js';
import { listCheckedItems } from '../fields.js';
import { formatYesNo } from '../formatValues.js';
import { listPlantWarnings } from '../plants/plantWarnings.js';
import { listSoilWarnings } from '../soil/index.js';
import { listHydrologyWarnings } from './hydrologyWarnings.js';
import { appliesAtSite, lacksRemark } from './indicatorBoxes.js';
import { listSiteWarnings } from './siteWarnings.js';
import { needsPrimaryHydrology } from './soilFinding.js';
import { JUDGMENT_BOXES } from './vegetationSection.js';

function describeBoxProblem(box, answers) {
  if (lacksRemark(box, answers)) {
    return { fieldId: box.remarksFieldId, message: `${box.label} counts only once the remarks explain it.` };
  }
  if (appliesAtSite(box, answers)) return null;

  const advice = box.appliesTo.mlra && !isAnswered(answers.mlra) ? ' Enter the MLRA of this point.' : '';
  return { fieldId: box.id, message: `${box.label} is checked, but is limited to: ${box.restriction}.${advice}` };
}

function listBoxWarnings(sheet, answers) {
  const judgmentBoxes = JUDGMENT_BOXES.filter((box) => sheet.vegetationIndicators.includes(box.id));
  const boxes = [...sheet.primaryBoxes, ...sheet.secondaryBoxes, ...sheet.soilBoxes, ...judgmentBoxes];
  return listCheckedItems(boxes, answers).flatMap((box) => describeBoxProblem(box, answers) ?? []);
}

function listOverrideWarnings(answers, { verdicts }) {
  return Object.entries(verdicts)
    .filter(([, { value, calculatedValue }]) => calculatedValue !== null && value !== calculatedValue)
    .filter(([factor]) => !readText(answers[`${factor}OverrideRemark`]))
    .map(([factor, { value, calculatedValue }]) => ({
      fieldId: `${factor}Override`,
      message: `${upperFirst(factor)} is set to ${formatYesNo(value)}, but its section shows ${formatYesNo(calculatedValue)}.`,
    }));
}

function listAdaptationWarnings(answers, { vegetation }) {
  if (!vegetation.withAdaptations || readText(answers.vegetationRemarks)) return [];
  return [{ fieldId: 'vegetationRemarks', message: 'Morphological adaptations need supporting data in the remarks.' }];
}

function listProblematicSoilWarnings(sheet, answers, { verdicts, hydrology }) {
  const checkedBoxes = listCheckedItems(sheet.soilBoxes, answers);
  if (checkedBoxes.length === 0 || checkedBoxes.some((box) => !box.isProblematic)) return [];

  const [{ id: fieldId, label }] = checkedBoxes;
  if (verdicts.soil.condition === CONDITION.failed) {
    return [{ fieldId, message: `${label} counts only with hydrophytic vegetation and wetland hydrology.` }];
  }
  if (needsPrimaryHydrology(sheet, answers) && hydrology.primaryCount === 0) {
    return [{ fieldId, message: `In this region, ${label} needs a primary hydrology indicator.` }];
  }
  return [];
}

/**
 * @param {object} sheet - an entry of REGIONAL_SHEETS, with its plant table and boxes
 * @param {object} answers
 * @param {object} results - calculated from `answers`
 * @param {object} context - facts from outside the sheet; see listSiteWarnings and listPlantWarnings
 * @returns {Array<{fieldId: string, message: string}>}
 */
export function listRegionalWarnings(sheet, answers, results, context) {
  return [
    ...listSiteWarnings(sheet, answers, results, context),
    ...listHydrologyWarnings(sheet, answers, results),
    ...listPlantWarnings(sheet.plantTable, answers, results.vegetation, context),
    ...listAdaptationWarnings(answers, results),
    ...listSoilWarnings(answers, sheet.soilBoxes),
    ...listProblematicSoilWarnings(sheet, answers, results),
    ...listBoxWarnings(sheet, answers),
    ...listOverrideWarnings(answers, results),
  ];
}
