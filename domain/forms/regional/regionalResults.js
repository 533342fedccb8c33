import { mapValues } from 'es-toolkit';
import { CONDITION, determineWetland, EVIDENCE } from '../../calc/determination.js';
import { hasWetlandHydrology } from '../../calc/hydrology.js';
import { calculateVegetation } from '../../calc/vegetation.js';
import { listCheckedItems } from '../fields.js';
import { readPlants, readSparseStrataOptions } from '../plants/plantRows.js';
import { readSoilLayers } from '../soil/index.js';
import { WATER_OBSERVATIONS } from './hydrologyObservations.js';
import { lacksRemark } from './indicatorBoxes.js';
import { isFactorAtypical } from './siteSection.js';
import { assessVegetation } from './vegetationFinding.js';

const NEEDED_FACTORS = {
  vegetation: 'hydric soil and wetland hydrology',
  soil: 'hydrophytic vegetation and wetland hydrology',
};

const listCodes = (boxes) => boxes.map((box) => box.code ?? box.label).join(', ');
const listCountedBoxes = (boxes, answers) =>
  listCheckedItems(boxes, answers).filter((box) => !lacksRemark(box, answers));

function calculatePlants({ plantTable }, answers) {
  const strata = plantTable.listStrata(answers);
  const plants = readPlants(answers, strata)
    .filter((plant) => plant.stratum !== null)
    .map((plant) => (plantTable.offersAdaptations ? plant : { ...plant, hasAdaptations: false }));
  return calculateVegetation(plants, readSparseStrataOptions(answers, strata));
}

function assessSoil({ soilBoxes }, answers) {
  const checkedBoxes = listCountedBoxes(soilBoxes, answers);
  const hydricBoxes = checkedBoxes.filter((box) => !box.isProblematic);
  if (hydricBoxes.length > 0) return { evidence: EVIDENCE.present, reason: `Hydric (${listCodes(hydricBoxes)}).` };
  if (checkedBoxes.length > 0) {
    const basis = `problematic soil indicator ${listCodes(checkedBoxes)}`;
    return { evidence: EVIDENCE.conditional, basis, reason: `Hydric (${basis}).` };
  }
  return readSoilLayers(answers).length > 0
    ? { evidence: EVIDENCE.absent, reason: 'No hydric soil indicator is checked.' }
    : { evidence: EVIDENCE.unanswered, reason: 'Describe the soil profile.' };
}

// A checked D5 stops counting when the plants, edited since, fail the test.
function countHydrologyIndicators({ primaryBoxes, secondaryBoxes }, answers, vegetation) {
  const failsFacNeutralTest = vegetation.ratedCover > 0 && !vegetation.passesFacNeutralTest;
  const isContradicted = (box) => box.code === 'D5' && failsFacNeutralTest;
  return {
    primaryCount: listCountedBoxes(primaryBoxes, answers).length,
    secondaryCount: listCountedBoxes(secondaryBoxes, answers).filter((box) => !isContradicted(box)).length,
  };
}

function assessHydrology(counts, answers) {
  const countText = `${counts.primaryCount} primary and ${counts.secondaryCount} secondary indicators`;
  if (hasWetlandHydrology(counts)) return { evidence: EVIDENCE.present, reason: `${countText}.` };
  return WATER_OBSERVATIONS.every(({ presentFieldId }) => typeof answers[presentFieldId] === 'boolean')
    ? { evidence: EVIDENCE.absent, reason: `${countText}. It takes one primary or two secondary.` }
    : { evidence: EVIDENCE.unanswered, reason: 'Answer the three field observations and check any indicators.' };
}

function describeFinding(factor, { evidence, reason, basis }, condition) {
  if (evidence !== EVIDENCE.conditional || condition === CONDITION.met) return reason;
  if (condition === CONDITION.pending) return `${reason} This holds only if ${NEEDED_FACTORS[factor]} are present.`;
  if (condition === CONDITION.failed) return `The ${basis} counts only with ${NEEDED_FACTORS[factor]}.`;
  return `Vegetation and soil each count only if the other does (${basis}). Decide one of them yourself.`;
}

/**
 * @param {boolean|null} isWetland
 * @returns {{label: string, tone: string}}
 */
export function describeWetlandOutcome(isWetland) {
  if (isWetland === null) return { label: 'Undetermined', tone: 'undetermined' };
  return isWetland ? { label: 'Wetland', tone: 'positive' } : { label: 'Upland', tone: 'negative' };
}

/**
 * @param {object} sheet - an entry of REGIONAL_SHEETS, with its plant table and boxes
 * @param {object} answers
 * @returns {{outcome: object, isWetland: boolean|null, verdicts: object, vegetation: object, hydrology: object}} each
 *   verdict is `{ value, calculatedValue, condition, reason }`
 */
export function calculateRegionalResults(sheet, answers) {
  const vegetation = calculatePlants(sheet, answers);
  const hydrology = countHydrologyIndicators(sheet, answers, vegetation);
  const findings = {
    vegetation: assessVegetation(sheet.vegetationIndicators, answers, vegetation),
    soil: assessSoil(sheet, answers),
    hydrology: assessHydrology(hydrology, answers),
  };
  const { verdicts, isWetland } = determineWetland(
    mapValues(findings, ({ evidence }, factor) => ({
      evidence,
      override: answers[`${factor}Override`],
      isAtypical: isFactorAtypical(answers, factor),
    })),
  );

  return {
    outcome: describeWetlandOutcome(isWetland),
    isWetland,
    verdicts: mapValues(verdicts, (verdict, factor) => ({
      ...verdict,
      reason: describeFinding(factor, findings[factor], verdict.condition),
    })),
    vegetation,
    hydrology,
  };
}
