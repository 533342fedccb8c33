import { listCheckedItems } from '@sedgeline/domain/forms/fields.js';
import { INDICATORS_FIELD_ID } from '@sedgeline/domain/forms/soil/soilAnswers.js';
import { partition } from 'es-toolkit';
import { joinColumns } from '../layout/columns.js';
import { createSpacer, layOutText } from '../layout/rows.js';
import {
  continueSection,
  layOutBlock,
  layOutDividedBlock,
  layOutPointHeading,
  layOutRemarks,
} from '../sheets/blocks.js';
import { layOutCheckColumns } from '../sheets/checkColumns.js';
import { createAnswerCell, createYesNoCells, layOutSubheading } from '../sheets/formLines.js';
import { describeOverride, describeSoilObservations } from '../sheets/remarks.js';
import { layOutSoilProfile } from '../sheets/soilProfile.js';

const TITLE = 'SOIL';
const PROFILE_TITLE =
  'Profile Description: (Describe to the depth needed to document the indicator or confirm the absence of indicators.)';
const PROBLEMATIC_FOOTNOTE =
  '³Indicators of hydrophytic vegetation and wetland hydrology must be present, unless disturbed or problematic.';
const PRIMARY_HYDROLOGY_FOOTNOTE =
  '³One indicator of hydrophytic vegetation, one primary indicator of wetland hydrology, and an appropriate landscape position must be present, unless disturbed or problematic.';
const HYDRIC_COLUMN_WIDTHS = [158, 187];
const PROBLEMATIC_COLUMN = { x: 345, width: 188 };
const FINDING_DIVIDER_X = 315;

function layOutIndicators(sheet, items, { indicatorLineHeight: lineHeight, problematicSoilNeedsPrimaryHydrology }) {
  const [problematicItems, hydricItems] = partition(items, (item) => item.isProblematic);
  const { x, width } = PROBLEMATIC_COLUMN;
  const footnote = problematicSoilNeedsPrimaryHydrology ? PRIMARY_HYDROLOGY_FOOTNOTE : PROBLEMATIC_FOOTNOTE;
  const hydricRows = [
    layOutSubheading(sheet, 'Hydric Soil Indicators:'),
    ...layOutCheckColumns(sheet, hydricItems, HYDRIC_COLUMN_WIDTHS, lineHeight),
  ];
  const problematicRows = [
    layOutSubheading(sheet, 'Indicators for Problematic Hydric Soils³:'),
    ...layOutCheckColumns(sheet, problematicItems, [width], lineHeight),
    createSpacer(lineHeight / 2),
    ...layOutText(sheet.pdf, footnote, { width }),
  ];
  return joinColumns([
    { x: 0, rows: hydricRows },
    { x, rows: problematicRows },
  ]);
}

function layOutFinding(sheet) {
  const restrictiveLayerLines = [
    [{ label: 'Restrictive Layer (if observed):', style: 'bold' }],
    [{ ...createAnswerCell(sheet, 'Type:', 'restrictiveLayerType', 300), name: 'Restrictive layer type:' }],
    [{ label: 'Depth (inches):', value: sheet.formatUnitlessAnswer('restrictiveLayerDepth'), width: 190 }],
  ];
  const verdictLine = [
    { label: 'Hydric Soil Present?', style: 'bold', width: 128 },
    ...createYesNoCells(sheet.results.verdicts.soil.value, 'bold'),
  ];
  return layOutDividedBlock(sheet, restrictiveLayerLines, FINDING_DIVIDER_X, [[], [], verdictLine]);
}

function listRemarks(sheet, indicatorsField) {
  const { calculatedValue, reason } = sheet.results.verdicts.soil;
  const hasUncountedIndicator =
    calculatedValue === false && listCheckedItems(indicatorsField.items, sheet.answers).length > 0;
  return [
    sheet.formatAnswer('soilRemarks'),
    describeOverride(sheet, sheet.getField('soilOverride')),
    hasUncountedIndicator && reason,
    describeSoilObservations(sheet, indicatorsField),
  ];
}

/**
 * @param {object} sheet - from createSheet
 * @param {object} layout - as for layOutSiteSection
 * @returns {object[]} the rows of the soil section
 */
export function layOutSoilSection(sheet, layout) {
  const indicatorsField = sheet.getField(INDICATORS_FIELD_ID);
  const rows = [
    ...layOutBlock([layOutSubheading(sheet, PROFILE_TITLE), ...layOutSoilProfile(sheet, layout.soilProfile)]),
    ...layOutBlock(layOutIndicators(sheet, indicatorsField.items, layout)),
    ...layOutFinding(sheet),
    ...layOutRemarks(sheet, 'Remarks:', listRemarks(sheet, indicatorsField)),
  ];
  return [...layOutPointHeading(sheet, TITLE), ...continueSection(sheet, TITLE, rows)];
}
