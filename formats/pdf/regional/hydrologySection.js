import { WATER_OBSERVATIONS } from '@sedgeline/domain/forms/regional/hydrologyObservations.js';
import { startCase } from 'es-toolkit';
import { joinColumns } from '../layout/columns.js';
import { continueSection, layOutBlock, layOutDividedBlock, layOutHeading, layOutRemarks } from '../sheets/blocks.js';
import { layOutCheckColumns } from '../sheets/checkColumns.js';
import { createYesNoCells, layOutLines } from '../sheets/formLines.js';
import { describeOverride } from '../sheets/remarks.js';

const TITLE = 'HYDROLOGY';
const RECORDED_DATA_LABEL =
  'Describe Recorded Data (stream gauge, monitoring well, aerial photos, previous inspections), if available:';
const PRIMARY_COLUMN_WIDTHS = [175, 185];
const SECONDARY_COLUMN = { x: 360, width: 173 };

const PRIMARY_HEADING_LINES = [
  [{ label: 'Wetland Hydrology Indicators:', style: 'bold' }],
  [{ label: 'Primary Indicators (minimum of one is required; check all that apply)', isUnderlined: true, width: 345 }],
];
const SECONDARY_HEADING_LINES = [[{ label: 'Secondary Indicators (minimum of two required)', isUnderlined: true }]];
const FINDING_DIVIDER_X = 305;

function layOutIndicators(sheet, lineHeight) {
  const layOutList = (headingLines, fieldId, columnWidths) => [
    ...layOutLines(sheet, headingLines, lineHeight),
    ...layOutCheckColumns(sheet, sheet.getField(fieldId).items, columnWidths, lineHeight),
  ];
  return joinColumns([
    { x: 0, rows: layOutList(PRIMARY_HEADING_LINES, 'primaryIndicators', PRIMARY_COLUMN_WIDTHS) },
    {
      x: SECONDARY_COLUMN.x,
      rows: layOutList(SECONDARY_HEADING_LINES, 'secondaryIndicators', [SECONDARY_COLUMN.width]),
    },
  ]);
}

function layOutObservations(sheet) {
  const observationLines = [
    [{ label: 'Field Observations:', style: 'bold' }],
    ...WATER_OBSERVATIONS.map(({ label, presentFieldId, depthFieldId }) => [
      { label: `${startCase(label)} Present?`, width: 108 },
      ...createYesNoCells(sheet.answers[presentFieldId]),
      {
        label: 'Depth (inches):',
        name: `${label} depth:`,
        value: sheet.formatUnitlessAnswer(depthFieldId),
        width: 110,
        align: 'center',
      },
    ]),
    [{ label: '(includes capillary fringe)' }],
  ];
  const verdictLine = [
    { label: 'Wetland Hydrology Present?', style: 'bold', width: 138 },
    ...createYesNoCells(sheet.results.verdicts.hydrology.value, 'bold'),
  ];
  return layOutDividedBlock(sheet, observationLines, FINDING_DIVIDER_X, [[], [], [], verdictLine]);
}

function describeFacNeutralTest({ answers, results }) {
  const { facNeutral, passesFacNeutralTest, ratedCover } = results.vegetation;
  if (answers.secondaryD5 !== true || ratedCover === 0) return null;

  const basis = facNeutral.basis === 'dominants' ? 'dominants' : 'all species, because the dominants are tied';
  const counts = `${facNeutral.wetterCount} OBL or FACW to ${facNeutral.drierCount} FACU or UPL`;
  return `FAC-neutral test (${basis}): ${counts}.${passesFacNeutralTest ? '' : ' It fails, so D5 is not counted.'}`;
}

/**
 * @param {object} sheet - from createSheet
 * @param {object} layout - as for layOutSiteSection
 * @returns {object[]} the rows of the hydrology section
 */
export function layOutHydrologySection(sheet, { indicatorLineHeight }) {
  const remarks = [
    sheet.formatAnswer('hydrologyRemarks'),
    describeOverride(sheet, sheet.getField('hydrologyOverride')),
    describeFacNeutralTest(sheet),
  ];
  const rows = [
    ...layOutBlock(layOutIndicators(sheet, indicatorLineHeight)),
    ...layOutObservations(sheet),
    ...layOutRemarks(sheet, RECORDED_DATA_LABEL, [sheet.formatAnswer('recordedData')], { height: indicatorLineHeight }),
    ...layOutRemarks(sheet, 'Remarks:', remarks),
  ];
  return [...layOutHeading(sheet, TITLE), ...continueSection(sheet, TITLE, rows)];
}
