import { mapValues } from 'es-toolkit';
import { CONDITION, determineWetland, EVIDENCE } from '../../calc/determination.js';
import { calculateVegetation } from '../../calc/vegetation.js';
import { describeWetlandOutcome } from '../outcomes.js';
import { readPlants, readSparseStrataOptions } from '../plants/plantRows.js';
import { assessHydrology } from './hydrologyFinding.js';
import { isFactorAtypical } from './siteSection.js';
import { assessSoil, needsPrimaryHydrology } from './soilFinding.js';
import { assessVegetation } from './vegetationFinding.js';

const NEEDED_FACTORS = {
  vegetation: 'hydric soil and wetland hydrology',
  soil: 'hydrophytic vegetation and wetland hydrology',
};

function calculateSheetVegetation({ plantTable }, answers) {
  const strata = plantTable.listStrata(answers);
  const plants = readPlants(answers, strata)
    .filter((plant) => plant.stratum !== null)
    .map((plant) => (plantTable.offersAdaptations ? plant : { ...plant, hasAdaptations: false }));
  // A merge that was chosen before a region change stays in the answers.
  const { includedStrata, mergedStrata } = readSparseStrataOptions(answers, strata);
  return calculateVegetation(plants, {
    includedStrata,
    mergedStrata: plantTable.canMergeSparseStrata ? mergedStrata : {},
  });
}

// Alaska does not accept secondary hydrology indicators as support for a problematic soil indicator.
function assessRegionalSoil(sheet, answers, hydrology) {
  const soil = assessSoil(sheet.soilBoxes, answers);
  const hasOnlySecondaryIndicators = hydrology.evidence === EVIDENCE.present && hydrology.counts.primaryCount === 0;
  if (soil.evidence === EVIDENCE.conditional && needsPrimaryHydrology(sheet, answers) && hasOnlySecondaryIndicators) {
    return { evidence: EVIDENCE.absent, reason: `The ${soil.basis} counts only with a primary hydrology indicator.` };
  }
  return soil;
}

function describeFinding(factor, { evidence, reason, basis }, condition) {
  if (evidence !== EVIDENCE.conditional || condition === CONDITION.met) return reason;
  if (condition === CONDITION.pending) return `${reason} This holds only if ${NEEDED_FACTORS[factor]} are present.`;
  if (condition === CONDITION.failed) return `The ${basis} counts only with ${NEEDED_FACTORS[factor]}.`;
  return `Vegetation and soil each count only if the other does (${basis}). Decide one of them yourself.`;
}

/**
 * @param {object} sheet - an entry of REGIONAL_SHEETS, with its plant table and boxes
 * @param {object} answers
 * @returns {{outcome: object, isWetland: boolean|null, verdicts: object, vegetation: object, hydrology: object}} each
 *   verdict is `{ value, calculatedValue, condition, reason }`
 */
export function calculateRegionalResults(sheet, answers) {
  const vegetation = calculateSheetVegetation(sheet, answers);
  const hydrology = assessHydrology(sheet, answers, vegetation);
  const findings = {
    vegetation: assessVegetation(sheet.vegetationIndicators, answers, vegetation),
    soil: assessRegionalSoil(sheet, answers, hydrology),
    hydrology,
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
    hydrology: hydrology.counts,
  };
}
