import { CONDITION } from '@sedgeline/domain/calc/determination.js';
import { STATUS_WEIGHTS } from '@sedgeline/domain/calc/vegetation.js';
import { formatNumber, formatPercent, formatPrevalenceIndex } from '@sedgeline/domain/forms/formatValues.js';
import { VEGETATION_INDICATORS } from '@sedgeline/domain/forms/regional/vegetationFinding.js';
import { createRule, createSpacer, FRAME_PADDING, indentRows, layOutText, measureRows } from '../layout/rows.js';
import { BLOCK_PADDING } from '../sheets/blocks.js';
import {
  COMPACT_LINE_HEIGHT,
  createYesNoCells,
  layOutCheckbox,
  layOutLine,
  layOutLines,
  layOutSubheading,
  TEXT_LINE_HEIGHT,
} from '../sheets/formLines.js';

export const WORKSHEET_WIDTH = 192;

const DIVIDER_ROWS = [
  createSpacer(BLOCK_PADDING),
  ...indentRows([createRule(WORKSHEET_WIDTH + 2 * FRAME_PADDING)], -FRAME_PADDING),
];

const INDICATOR_LABELS = {
  rapidTest: 'Rapid Test for Hydrophytic Vegetation',
  dominanceTest: 'Dominance Test is >50%',
  prevalenceIndex: 'Prevalence Index is ≤3.0¹',
  adaptations: 'Morphological Adaptations¹ (Provide supporting data in Remarks or on a separate sheet)',
  nonVascularPlants: 'Wetland Non-Vascular Plants¹',
  problematicVegetation: 'Problematic Hydrophytic Vegetation¹ (Explain)',
};
const INDICATOR_FOOTNOTE =
  '¹Indicators of hydric soil and wetland hydrology must be present, unless disturbed or problematic.';

// A sheet without plants has empty worksheets, not zeros.
function createResultCell({ results }, text, width, label) {
  const hasPlants = results.vegetation.ratedSharePercent !== null;
  return { label, value: hasPlants ? text : '', width, align: 'center' };
}

function layOutDominanceTest(sheet, lineHeight) {
  const { hydrophyteCount, dominantCount, dominancePercent } = sheet.results.vegetation;
  const entries = [
    ['Number of Dominant Species', 'That Are OBL, FACW, or FAC:', String(hydrophyteCount), '(A)'],
    ['Total Number of Dominant', 'Species Across All Strata:', String(dominantCount), '(B)'],
    ['Percent of Dominant Species', 'That Are OBL, FACW, or FAC:', formatPercent(dominancePercent), '(A/B)'],
  ];
  const rows = entries.flatMap(([firstLabel, secondLabel, text, symbol]) => [
    layOutLine(sheet, [{ label: firstLabel }], 2 * lineHeight - TEXT_LINE_HEIGHT),
    layOutLine(
      sheet,
      [{ label: secondLabel, width: 118 }, createResultCell(sheet, text, 55), { label: symbol }],
      TEXT_LINE_HEIGHT,
    ),
  ]);
  return [layOutSubheading(sheet, 'Dominance Test worksheet:'), ...rows];
}

function layOutPrevalenceIndex(sheet, lineHeight) {
  const { coverByStatus, ratedCover, weightedCover, prevalenceIndex } = sheet.results.vegetation;
  const createCoverCells = (label, cover, middleLabel, product) => [
    { label, width: 57 },
    createResultCell(sheet, formatNumber(cover), 52),
    { label: middleLabel, width: 22 },
    createResultCell(sheet, formatNumber(product), 50),
  ];
  const lines = [
    [
      { label: 'Total % Cover of:', width: 109, align: 'center', isUnderlined: true },
      { label: 'Multiply by:', width: 72, align: 'center', isUnderlined: true },
    ],
    ...Object.entries(STATUS_WEIGHTS).map(([status, weight]) =>
      createCoverCells(`${status} species`, coverByStatus[status], `x ${weight} =`, coverByStatus[status] * weight),
    ),
    [...createCoverCells('Column Totals:', ratedCover, '(A)', weightedCover), { label: '(B)' }],
    [{ width: 32 }, createResultCell(sheet, formatPrevalenceIndex(prevalenceIndex), 149, 'Prevalence Index = B/A =')],
  ];
  return [layOutSubheading(sheet, 'Prevalence Index worksheet:'), ...layOutLines(sheet, lines, lineHeight)];
}

function isIndicatorCounted({ answers, results }, indicatorId) {
  const { isMet, isConditional } = VEGETATION_INDICATORS[indicatorId];
  const isConditionFailed = isConditional && results.verdicts.vegetation.condition === CONDITION.failed;
  return isMet(results.vegetation, answers) && !isConditionFailed;
}

function layOutIndicators(sheet, { vegetationIndicators, worksheetLineHeight }) {
  // The sheets that have the rapid test number their indicators, apart from problematic vegetation.
  const isNumbered = (id) => vegetationIndicators.includes('rapidTest') && id !== 'problematicVegetation';
  const boxes = vegetationIndicators.map((id, index) => ({
    label: isNumbered(id) ? `${index + 1} - ${INDICATOR_LABELS[id]}` : INDICATOR_LABELS[id],
    isChecked: isIndicatorCounted(sheet, id),
  }));
  return [
    layOutSubheading(sheet, 'Hydrophytic Vegetation Indicators:'),
    ...boxes.flatMap((box) => layOutCheckbox(sheet, box, WORKSHEET_WIDTH, worksheetLineHeight)),
    ...layOutParagraph(sheet, INDICATOR_FOOTNOTE),
  ];
}

function layOutParagraph({ pdf }, text) {
  return [createSpacer(FRAME_PADDING), ...layOutText(pdf, text, { width: WORKSHEET_WIDTH })];
}

function layOutDefinitions(sheet, { definitions = {} }) {
  const strata = sheet.getField('plants').listStrata(sheet.answers);
  const rows = strata.flatMap(({ id, label, definition }) =>
    layOutParagraph(sheet, `${label} – ${definitions[id] ?? definition}`),
  );
  return [layOutSubheading(sheet, 'Definitions of Vegetation Strata:'), ...rows];
}

function layOutVerdict(sheet) {
  const lines = [
    [{ label: 'Hydrophytic Vegetation', style: 'bold' }],
    [
      { label: 'Present?', style: 'bold', width: 100 },
      ...createYesNoCells(sheet.results.verdicts.vegetation.value, 'bold'),
    ],
  ];
  return [...layOutLines(sheet, lines, COMPACT_LINE_HEIGHT), createSpacer(FRAME_PADDING)];
}

/**
 * @param {object} sheet - from createSheet
 * @param {object} layout - as for layOutSiteSection
 * @param {number} height - of the strata beside the worksheets, in points; the verdict goes at the bottom
 * @returns {object[]} the rows of the vegetation section's right column
 */
export function layOutWorksheets(sheet, layout, height) {
  const worksheetRows = [
    ...layOutDominanceTest(sheet, layout.worksheetLineHeight),
    ...DIVIDER_ROWS,
    ...layOutPrevalenceIndex(sheet, layout.worksheetLineHeight),
    ...DIVIDER_ROWS,
    ...layOutIndicators(sheet, layout),
    ...(layout.hasStrataDefinitions ? [...DIVIDER_ROWS, ...layOutDefinitions(sheet, layout)] : []),
  ];
  const verdictRows = [...DIVIDER_ROWS, ...layOutVerdict(sheet)];
  const gap = Math.max(0, height - measureRows(worksheetRows) - measureRows(verdictRows));
  return [...worksheetRows, createSpacer(gap), ...verdictRows];
}
