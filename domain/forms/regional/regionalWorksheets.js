import { CONDITION } from '../../calc/determination.js';
import { formatPercent, formatPrevalenceIndex, formatYesNo } from '../formatValues.js';
import {
  createDominanceWorksheet,
  createFacNeutralWorksheet,
  createPrevalenceWorksheet,
} from '../plants/vegetationWorksheets.js';
import { VEGETATION_INDICATORS } from './vegetationFinding.js';

const createFinalTile = (label, value) => ({ label, value: formatYesNo(value), isEmphasized: value !== null });

/**
 * @param {object} results - from calculateRegionalResults
 * @param {string} [sectionId] - the open section
 * @returns {Array<{label: string, value: string, isEmphasized?: boolean}>}
 */
export function listRegionalTiles({ verdicts, vegetation, isWetland }, sectionId) {
  if (sectionId === 'vegetation') {
    return [
      { label: 'Dominance', value: formatPercent(vegetation.dominancePercent) },
      { label: 'Prevalence', value: formatPrevalenceIndex(vegetation.prevalenceIndex) },
      createFinalTile('Hydrophytic', verdicts.vegetation.value),
    ];
  }
  return [
    { label: 'Vegetation', value: formatYesNo(verdicts.vegetation.value) },
    { label: 'Soil', value: formatYesNo(verdicts.soil.value) },
    { label: 'Hydrology', value: formatYesNo(verdicts.hydrology.value) },
    createFinalTile('Wetland', isWetland),
  ];
}

function formatVerdict({ value, calculatedValue }) {
  return value === calculatedValue ? formatYesNo(value) : `${formatYesNo(value)} (override)`;
}

function createSummaryWorksheet({ verdicts, isWetland }) {
  return {
    id: 'summary',
    sectionId: 'site',
    title: 'Summary of findings',
    rows: [
      ['Hydrophytic vegetation present?', formatVerdict(verdicts.vegetation)],
      ['Hydric soil present?', formatVerdict(verdicts.soil)],
      ['Wetland hydrology present?', formatVerdict(verdicts.hydrology)],
      ['Is the sampled area within a wetland?', formatYesNo(isWetland)],
    ],
    note: null,
  };
}

function createIndicatorWorksheet(sheet, answers, { vegetation, verdicts }) {
  const isConditionFailed = verdicts.vegetation.condition === CONDITION.failed;
  const rows = sheet.vegetationIndicators.map((id) => {
    const { label, isConditional, isMet, isUsed = () => true } = VEGETATION_INDICATORS[id];
    const rowLabel = isConditional ? `${label}*` : label;
    if (!isMet(vegetation, answers)) return [rowLabel, isUsed(vegetation, answers) ? 'Not met' : 'Not used'];
    return [rowLabel, isConditional && isConditionFailed ? 'Not counted' : 'Met'];
  });
  return {
    id: 'vegetationIndicators',
    sectionId: 'vegetation',
    title: 'Hydrophytic vegetation indicators',
    rows,
    note: '*Needs hydric soil and wetland hydrology, unless they are disturbed or problematic.',
  };
}

/**
 * @param {object} sheet - an entry of REGIONAL_SHEETS
 * @param {object} answers
 * @param {object} results - calculated from `answers`
 * @returns {object[]} worksheets
 */
export function listRegionalWorksheets(sheet, answers, results) {
  return [
    createSummaryWorksheet(results),
    createIndicatorWorksheet(sheet, answers, results),
    createDominanceWorksheet(results.vegetation),
    createPrevalenceWorksheet(results.vegetation),
    createFacNeutralWorksheet(results.vegetation),
  ];
}
