import { listRegionLrrs, REGION_NAMES } from '../../regions.js';
import { isAnswered, readText } from '../answerTypes.js';
import { listCheckedItems } from '../fields.js';
import { UNPAIRED_WETLAND_MESSAGE } from '../pairedUpland.js';
import { DISTURBED_FIELD, PROBLEMATIC_FIELD } from './siteSection.js';

/** Header fields that are optional, but that reviewers expect. */
const EXPECTED_FIELD_LABELS = {
  applicantOwner: 'Applicant/Owner',
  slopePercent: 'Slope',
  soilMapUnit: 'Soil map unit name',
  nwiClassification: 'NWI classification',
};

const REMARKS_FIELD_IDS = ['siteRemarks', 'vegetationRemarks', 'soilRemarks', 'hydrologyRemarks'];

function listBlankFieldWarnings(answers) {
  return Object.entries(EXPECTED_FIELD_LABELS)
    .filter(([fieldId]) => !isAnswered(answers[fieldId]))
    .map(([fieldId, label]) => ({ fieldId, message: `${label} is blank.` }));
}

/**
 * @param {object} answers
 * @returns {Array<{fieldId: string, message: string}>} a warning for each atypical condition, unless there is a remark
 */
export function listUnexplainedConditionWarnings(answers) {
  if (REMARKS_FIELD_IDS.some((fieldId) => readText(answers[fieldId]))) return [];

  const checkedItems = listCheckedItems([...DISTURBED_FIELD.items, ...PROBLEMATIC_FIELD.items], answers);
  const conditions = [
    answers.climateTypical === false && 'Conditions not typical for this time of year',
    answers.normalCircumstances === false && 'Normal circumstances not present',
    ...checkedItems.map((item) => item.label),
  ];
  return conditions
    .filter(Boolean)
    .map((condition) => ({ fieldId: 'siteRemarks', message: `${condition}: explain this in the remarks.` }));
}

function listLocationWarnings({ region }, answers, { mappedSite, samplePoint }) {
  const lrr = readText(answers.lrr);
  const state = readText(answers.state);
  const warnings = [];
  if (lrr && !listRegionLrrs(region).includes(lrr)) {
    warnings.push({ fieldId: 'lrr', message: `LRR ${lrr} is outside the ${REGION_NAMES[region]} region.` });
  }
  if (mappedSite?.region && mappedSite.region !== region) {
    const message = `The map puts this point in the ${REGION_NAMES[mappedSite.region]} region.`;
    warnings.push({ fieldId: 'position', message });
  }
  if (state && samplePoint?.state && samplePoint.state !== state) {
    warnings.push({ fieldId: 'state', message: `The sheet says ${state}, but its point is in ${samplePoint.state}.` });
  }
  return warnings;
}

/**
 * @param {object} sheet - an entry of REGIONAL_SHEETS
 * @param {object} answers
 * @param {object} results - calculated from `answers`
 * @param {{samplePoint?: object, mappedSite?: {region: ?string}, hasPairedUpland?: boolean}} context - a check is
 *   skipped when its key is absent
 * @returns {Array<{fieldId: string, message: string}>}
 */
export function listSiteWarnings(sheet, answers, results, context) {
  const lacksPairedUpland = results.isWetland === true && context.hasPairedUpland === false;
  return [
    ...listBlankFieldWarnings(answers),
    ...listUnexplainedConditionWarnings(answers),
    ...listLocationWarnings(sheet, answers, context),
    ...(lacksPairedUpland ? [{ fieldId: 'position', message: UNPAIRED_WETLAND_MESSAGE }] : []),
  ];
}
