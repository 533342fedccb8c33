import { EVIDENCE } from '../../calc/determination.js';
import { readText } from '../answerTypes.js';
import { formatPercent, formatPrevalenceIndex } from '../formatValues.js';

export const UNRATED_DOMINANTS_REASON =
  'Cannot be determined: the dominants without a status decide the dominance test. Identify them, or set their status.';

function defineJudgment(fieldId, label) {
  return {
    label,
    isConditional: true,
    isUsed: (vegetation, answers) => answers[fieldId] === true,
    isMet: (vegetation, answers) => answers[fieldId] === true && readText(answers.vegetationRemarks) !== '',
    describe: () => label.toLowerCase(),
  };
}

/** The hydrophytic vegetation indicators, by id. A conditional one also needs hydric soil and wetland hydrology. */
export const VEGETATION_INDICATORS = {
  rapidTest: {
    label: 'Rapid test: all dominants OBL or FACW',
    isMet: (vegetation) => vegetation.passesRapidTest,
    describe: () => 'rapid test',
  },
  dominanceTest: {
    label: 'Dominance test is over 50%',
    isMet: (vegetation) => vegetation.passesDominanceTest,
    describe: (vegetation) => `dominance test ${formatPercent(vegetation.dominancePercent)}`,
  },
  prevalenceIndex: {
    label: 'Prevalence index is 3.0 or less',
    isConditional: true,
    isMet: (vegetation) => vegetation.passesPrevalenceTest,
    describe: (vegetation) => `prevalence index ${formatPrevalenceIndex(vegetation.prevalenceIndex)}`,
  },
  adaptations: {
    label: 'Morphological adaptations',
    isConditional: true,
    isUsed: ({ withAdaptations }) => withAdaptations !== null,
    isMet: ({ withAdaptations }) =>
      Boolean(withAdaptations?.passesDominanceTest || withAdaptations?.passesPrevalenceTest),
    describe: () => 'morphological adaptations',
  },
  nonVascularPlants: defineJudgment('nonVascularPlants', 'Wetland non-vascular plants'),
  problematicVegetation: defineJudgment('problematicVegetation', 'Problematic hydrophytic vegetation'),
};

function describeFailure({ dominancePercent, prevalenceIndex }) {
  const dominanceText = `The dominance test fails: ${formatPercent(dominancePercent)} is not more than 50%.`;
  if (prevalenceIndex === null) return `${dominanceText} Too little cover is rated for the prevalence index.`;
  return `${dominanceText} The prevalence index of ${formatPrevalenceIndex(prevalenceIndex)} is over 3.0.`;
}

/**
 * Applies a sheet's vegetation indicators in order. One is enough.
 *
 * @param {string[]} indicatorIds - keys of VEGETATION_INDICATORS
 * @param {object} answers
 * @param {object} vegetation - the result of calculateVegetation
 * @returns {{evidence: string, reason: string, basis?: string}} `basis` names the indicator that is met
 */
export function assessVegetation(indicatorIds, answers, vegetation) {
  const indicator = indicatorIds.map((id) => VEGETATION_INDICATORS[id]).find(({ isMet }) => isMet(vegetation, answers));
  if (indicator) {
    const basis = indicator.describe(vegetation);
    const evidence = indicator.isConditional ? EVIDENCE.conditional : EVIDENCE.present;
    return { evidence, basis, reason: `Hydrophytic (${basis}).` };
  }
  if (vegetation.mayPassDominanceTest) return { evidence: EVIDENCE.unanswered, reason: UNRATED_DOMINANTS_REASON };
  if (vegetation.dominantCount > 0) return { evidence: EVIDENCE.absent, reason: describeFailure(vegetation) };

  const reason =
    vegetation.excludedStrata.length > 0
      ? 'Cannot be determined: every stratum has under 5% cover. Select dominants in one of them.'
      : 'Add the plants and their cover.';
  return { evidence: EVIDENCE.unanswered, reason };
}
