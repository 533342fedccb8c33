import { formatPercent, formatPrevalenceIndex } from '@sedgeline/domain/forms/formatValues.js';
import { describeInvalidIndex } from '@sedgeline/domain/forms/plants/vegetationWorksheets.js';
import { VEGETATION_INDICATORS } from '@sedgeline/domain/forms/regional/vegetationFinding.js';
import { chunk } from 'es-toolkit';
import { divideColumns } from '../layout/columns.js';
import { CONTENT_WIDTH } from '../layout/pages.js';
import { createSpacer, FRAME_PADDING, frameRows, keepTogether, measureRows } from '../layout/rows.js';
import {
  BLOCK_PADDING,
  continueSection,
  INNER_WIDTH,
  layOutBlock,
  layOutPointHeading,
  layOutRemarks,
} from '../sheets/blocks.js';
import { layOutLines } from '../sheets/formLines.js';
import { listPlantGroups } from '../sheets/plantGroups.js';
import { describeOverride, listPlantRemarks, listSparseStratumRemarks } from '../sheets/remarks.js';
import { FIVE_STRATA_LINE_COUNTS } from './pageLayouts.js';
import { layOutExtraPlants, layOutStrata } from './plantLines.js';
import { layOutWorksheets, WORKSHEET_WIDTH } from './vegetationWorksheets.js';

const TITLE = 'VEGETATION';
const INSTRUCTION = 'Use scientific names of plants.';
const REMARKS_LABEL = 'Remarks: (Include photo numbers here or on a separate sheet.)';
const STRATA_WIDTH = INNER_WIDTH - WORKSHEET_WIDTH - FRAME_PADDING;

function listGroups(sheet, layout) {
  const field = sheet.getField('plants');
  const usesFiveStrata = field.listStrata(sheet.answers).length === FIVE_STRATA_LINE_COUNTS.length;
  const lineCounts = usesFiveStrata ? FIVE_STRATA_LINE_COUNTS : layout.plantLineCounts;
  return listPlantGroups(sheet, field).map((group, index) => ({ ...group, lineCount: lineCounts[index] ?? 0 }));
}

function layOutGroundCover(sheet, { groundCoverFields = [], plantLineHeight }) {
  const cells = groundCoverFields.map(({ id, label }) => ({
    label: `% ${label}`,
    value: sheet.formatUnitlessAnswer(id),
    width: STRATA_WIDTH / 2,
    align: 'center',
  }));
  return layOutLines(sheet, chunk(cells, 2), plantLineHeight);
}

function describeAdaptedTests({ withAdaptations }) {
  if (!withAdaptations) return null;

  const dominance = formatPercent(withAdaptations.dominancePercent);
  const index = formatPrevalenceIndex(withAdaptations.prevalenceIndex);
  return `With adapted FACU plants rated FAC, the dominance test is ${dominance} and the prevalence index is ${index}.`;
}

function listRemarks(sheet, layout, groups) {
  const { answers, results, photos } = sheet;
  const { calculatedValue, reason } = results.verdicts.vegetation;
  const isAnyIndicatorMet = layout.vegetationIndicators.some((id) =>
    VEGETATION_INDICATORS[id].isMet(results.vegetation, answers),
  );
  return [
    sheet.formatAnswer('vegetationRemarks'),
    describeOverride(sheet, sheet.getField('vegetationOverride')),
    calculatedValue === false && isAnyIndicatorMet && reason,
    ...listPlantRemarks(sheet, sheet.getField('plants')),
    describeAdaptedTests(results.vegetation),
    ...listSparseStratumRemarks(sheet, groups),
    describeInvalidIndex(results.vegetation),
    photos.length > 0 && `Photo log numbers: ${photos.map((photo) => photo.number).join(', ')}.`,
  ];
}

/**
 * @param {object} sheet - from createSheet
 * @param {object} layout - as for layOutSiteSection
 * @returns {object[]} the rows of the vegetation section
 */
export function layOutVegetationSection(sheet, layout) {
  const groups = listGroups(sheet, layout);
  const strataRows = [
    ...layOutStrata(sheet, groups, layout),
    ...layOutGroundCover(sheet, layout),
    createSpacer(BLOCK_PADDING),
  ];
  const worksheetRows = layOutWorksheets(sheet, layout, measureRows(strataRows));
  const rows = [
    ...keepTogether(frameRows(divideColumns(strataRows, STRATA_WIDTH, worksheetRows), CONTENT_WIDTH)),
    ...layOutRemarks(sheet, REMARKS_LABEL, listRemarks(sheet, layout, groups)),
  ];
  return [...layOutPointHeading(sheet, `${TITLE} – ${INSTRUCTION}`), ...continueSection(sheet, TITLE, rows)];
}

/**
 * @param {object} sheet - from createSheet
 * @param {object} layout - as for layOutSiteSection
 * @returns {object[]} the rows of the page for the plants past the section's last line; empty when all plants fit
 */
export function layOutVegetationContinuation(sheet, layout) {
  const rows = layOutExtraPlants(sheet, listGroups(sheet, layout));
  if (rows.length === 0) return [];
  return [
    ...layOutPointHeading(sheet, `${TITLE} Continued – ${INSTRUCTION}`),
    ...continueSection(sheet, TITLE, layOutBlock(rows)),
  ];
}
