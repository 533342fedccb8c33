import { mapValues } from 'es-toolkit';
import { CONDITION, determineWetland, EVIDENCE } from '../../calc/determination.js';
import { calculateVegetation } from '../../calc/vegetation.js';
import { readPlants, readSparseStrataOptions } from '../plants/plantRows.js';
import { assessHydrology } from './hydrologyFinding.js';
import { isFactorAtypical } from './siteSection.js';
import { assessSoil } from './soilFinding.js';
import { assessVegetation } from './vegetationFinding.js';

const NEEDED_FACTORS = {
  vegetation: 'hydric soil and wetland hydrology',
  soil: 'hydrophytic vegetation and wetland hydrology',
};

function calculatePlants({ plantTable }, answers) {
  const strata = plantTable.listStrata(answers);
  const plants = readPlants(answers, strata)
    .filter((plant) => plant.stratum !== null)
    .map((plant) => (plantTable.offersAdaptations ? plant : { ...plant, hasAdaptations: false }));
  return calculateVegetation(plants, readSparseStrataOptions(answers, strata));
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
  const findings = {
    vegetation: assessVegetation(sheet.vegetationIndicators, answers, vegetation),
    soil: assessSoil(sheet.soilBoxes, answers),
    hydrology: assessHydrology(sheet, answers, vegetation),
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
    hydrology: findings.hydrology.counts,
  };
}
