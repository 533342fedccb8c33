import { combineAlternatives } from '../../../calc/determination.js';
import { runFloridaTests } from '../../../calc/florida.js';
import { findChosenOption } from '../../fields.js';
import { formatNumber, formatYesNo, NO_VALUE } from '../../formatValues.js';
import { describeWetlandOutcome } from '../../outcomes.js';
import { applyOverrides, assessSoilBoxes } from '../findings.js';
import { isDecidedByJudgment, METHOD_FIELD } from './conclusion.js';
import { assessHydrology } from './hydrology.js';
import { assessTestC, OTHER_SUPPORT_FIELD, SOIL_BOXES } from './soil.js';
import { calculateSheetVegetation, createCoverWorksheet, formatWetlandPlantPercent } from './vegetation.js';

export const TEST_DESCRIPTIONS = {
  A: 'OBL cover is greater than Upland cover, with support',
  B: 'OBL and FACW are 80% or more of the cover, with support',
  C: 'A soil that is a wetland by itself',
  D: 'Hydric soil and a hydrologic indicator',
};

const SUPPORT_NOTE = 'Support is hydric soil, a hydrologic indicator or another listed substrate.';

const SURFACE_WATER_OUTCOME = { label: 'Surface water', tone: 'negative' };

function assessFactors(answers, vegetation) {
  const { soil } = applyOverrides({ soil: assessSoilBoxes(SOIL_BOXES, answers) }, answers);
  return {
    vegetation: { value: combineAlternatives([vegetation.passesTestA, vegetation.passesTestB]) },
    soil,
    hydrology: assessHydrology(answers, soil.value),
  };
}

/**
 * @param {object} answers
 * @returns {{outcome: object, isWetland: ?boolean, tests: object, verdicts: object, vegetation: object}}
 */
export function calculateResults(answers) {
  const vegetation = calculateSheetVegetation(answers);
  const verdicts = assessFactors(answers, vegetation);
  const testResults = runFloridaTests({
    passesTestA: vegetation.passesTestA,
    passesTestB: vegetation.passesTestB,
    hasHydricSoil: verdicts.soil.value,
    hasHydrologicIndicator: verdicts.hydrology.value,
    hasOtherSupport: findChosenOption(OTHER_SUPPORT_FIELD, answers) !== null,
    hasTestCSoil: assessTestC(answers, verdicts.soil.value),
  });

  const judgment = typeof answers.isJudgedWetland === 'boolean' ? answers.isJudgedWetland : null;
  const isWetland = isDecidedByJudgment(answers) ? judgment : testResults.isWetland;
  const isSurfaceWater = isWetland === false && answers.isSurfaceWater === true;
  const outcome = isSurfaceWater ? SURFACE_WATER_OUTCOME : describeWetlandOutcome(isWetland);
  return { outcome, isWetland, tests: testResults.tests, verdicts, vegetation };
}

/**
 * @param {object} results - from calculateResults
 * @param {string} [sectionId] - the open section
 * @returns {Array<{label: string, value: string, isEmphasized?: boolean}>}
 */
export function listResultTiles({ tests, vegetation, isWetland }, sectionId) {
  if (sectionId === 'vegetation') {
    const covers = [vegetation.obligateCover, vegetation.uplandCover].map((cover) => formatNumber(cover));
    return [
      { label: 'Stratum', value: vegetation.stratumLabel ?? NO_VALUE },
      { label: 'OBL : Upland', value: vegetation.passesTestA === null ? NO_VALUE : covers.join(' : ') },
      { label: 'OBL + FACW', value: formatWetlandPlantPercent(vegetation) },
    ];
  }
  return [
    ...Object.entries(tests).map(([letter, isMet]) => ({ label: `Test ${letter}`, value: formatYesNo(isMet) })),
    { label: 'Wetland', value: formatYesNo(isWetland), isEmphasized: isWetland !== null },
  ];
}

/**
 * @param {object} answers
 * @returns {object[]} worksheets
 */
export function listWorksheets(answers) {
  const { outcome, tests, verdicts, vegetation } = calculateResults(answers);
  const summary = {
    id: 'summary',
    sectionId: 'site',
    title: 'Summary of findings',
    helpTopic: 'state-methods#FL',
    rows: [
      ['Hydric soil', formatYesNo(verdicts.soil.value)],
      ['Hydrologic indicator', formatYesNo(verdicts.hydrology.value)],
      ...Object.entries(tests).map(([letter, isMet]) => [
        `Test ${letter}: ${TEST_DESCRIPTIONS[letter]}`,
        formatYesNo(isMet),
      ]),
      ['Decided by', findChosenOption(METHOD_FIELD, answers)?.label ?? NO_VALUE],
      ['Point status', outcome.label],
    ],
    note: verdicts.hydrology.value === null ? SUPPORT_NOTE : `${SUPPORT_NOTE} ${verdicts.hydrology.reason}`,
  };
  return [summary, createCoverWorksheet(vegetation)];
}
