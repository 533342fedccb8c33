import { EXPLANATIONS_FIELD } from '@sedgeline/domain/forms/explanations.js';
import { readText } from '@sedgeline/domain/forms/answerTypes.js';
import { compact, sum } from 'es-toolkit';
import { createSpacer } from '../layout/rows.js';
import { continueSection, layOutDividedBlock, layOutHeading, layOutRemarks, layOutTitle } from '../sheets/blocks.js';
import { createAnswerCell, createCheckCell, createYesNoCells, layOutLines } from '../sheets/formLines.js';
import { createPositionCells } from '../sheets/positionCells.js';
import { describeRows } from '../sheets/remarks.js';

const SUMMARY_TITLE = 'SUMMARY OF FINDINGS';
const SUMMARY_INSTRUCTION = 'Attach site map showing sampling point locations, transects, important features, etc.';
const REMARKS_LABEL = 'Remarks: (Explain alternative procedures here or in a separate report.)';

// The header fields that only some regions have. They share the end of the investigators' line.
const REGIONAL_FIELD_IDS = ['sectionTownshipRange', 'subregionName', 'wardEstate', 'island', 'parcel', 'samplingTime'];
const REGIONAL_FIELDS_WIDTH = 273;
const FACTOR_CHECK_WIDTH = 24;
const FINDING_DIVIDER_X = 265;

function createRegionalCells(sheet) {
  const fields = compact(REGIONAL_FIELD_IDS.map(sheet.getField));
  const labelWidths = fields.map(({ label }) => sheet.pdf.measureText(label));
  const blankWidth = (REGIONAL_FIELDS_WIDTH - sum(labelWidths)) / fields.length;
  return fields.map(({ id, label }, index) =>
    createAnswerCell(sheet, `${label}:`, id, labelWidths[index] + blankWidth),
  );
}

function listIdentityLines(sheet) {
  const { formatAnswer } = sheet;
  const createCell = (label, fieldId, width) => createAnswerCell(sheet, label, fieldId, width);
  const subregion = compact([formatAnswer('lrr'), formatAnswer('mlra') && `MLRA ${formatAnswer('mlra')}`]).join(', ');
  return [
    [
      createCell('Project/Site:', 'projectSite', 272),
      createCell(`${sheet.getField('county').label}:`, 'county', 155),
      createCell('Sampling Date:', 'samplingDate', 118),
    ],
    [
      createCell('Applicant/Owner:', 'applicantOwner', 347),
      { label: 'State:', value: readText(sheet.answers.state), width: 55 },
      { label: 'Sampling Point:', value: sheet.point?.label ?? '', width: 143 },
    ],
    [createCell('Investigator(s):', 'investigators', 272), ...createRegionalCells(sheet)],
    [
      createCell('Landform (hillside, terrace, etc.):', 'landform', 272),
      createCell('Local relief (concave, convex, none):', 'localRelief', 206),
      { label: 'Slope %:', value: sheet.formatUnitlessAnswer('slopePercent'), width: 67 },
    ],
    [{ label: 'Subregion (LRR or MLRA):', value: subregion, width: 200 }, ...createPositionCells(sheet.point)],
    [
      createCell('Soil Map Unit Name:', 'soilMapUnit', 365),
      createCell('NWI classification:', 'nwiClassification', 180),
    ],
  ];
}

function createFactorCells({ answers, getField }, fieldId, question) {
  const [vegetation, soil, hydrology] = getField(fieldId).items.map(({ id }) =>
    createCheckCell(answers[id] === true, FACTOR_CHECK_WIDTH),
  );
  return [
    { label: 'Are Vegetation' },
    vegetation,
    { label: ', Soil' },
    soil,
    { label: ', or Hydrology' },
    hydrology,
    { label: question, width: 105 },
  ];
}

function listConditionLines(sheet) {
  return [
    [
      { label: 'Are climatic / hydrologic conditions on the site typical for this time of year?', width: 314 },
      ...createYesNoCells(sheet.answers.climateTypical),
      { label: '(If no, explain in Remarks.)' },
    ],
    [
      ...createFactorCells(sheet, 'disturbed', 'significantly disturbed?'),
      { label: 'Are “Normal Circumstances” present?', width: 144 },
      ...createYesNoCells(sheet.answers.normalCircumstances),
    ],
    [
      ...createFactorCells(sheet, 'problematic', 'naturally problematic?'),
      { label: '(If needed, explain any answers in Remarks.)' },
    ],
  ];
}

function layOutFindings(sheet) {
  const { verdicts, isWetland } = sheet.results;
  const createFactorLine = (label, verdict) => [{ label, width: 160 }, ...createYesNoCells(verdict.value)];
  const factorLines = [
    createFactorLine('Hydrophytic Vegetation Present?', verdicts.vegetation),
    createFactorLine('Hydric Soil Present?', verdicts.soil),
    createFactorLine('Wetland Hydrology Present?', verdicts.hydrology),
  ];
  const wetlandLines = [
    [{ label: 'Is the Sampled Area', style: 'bold' }],
    [{ label: 'within a Wetland?', style: 'bold', width: 113 }, ...createYesNoCells(isWetland, 'bold')],
    [createAnswerCell(sheet, 'If yes, optional Wetland Site ID:', 'wetlandSiteId', 265)],
  ];
  return layOutDividedBlock(sheet, factorLines, FINDING_DIVIDER_X, wetlandLines);
}

/**
 * @param {object} sheet - from createSheet
 * @param {object} layout - the region's entries of REGIONAL_SHEETS and PAGE_LAYOUTS
 * @returns {object[]} the rows of the title, the header and the summary of findings
 */
export function layOutSiteSection(sheet, layout) {
  const titleLines = [
    { text: 'U.S. Army Corps of Engineers', size: 10, style: 'bold' },
    { text: `WETLAND DETERMINATION DATA SHEET – ${sheet.template.shortTitle} Region`, size: 9, style: 'bold' },
    { text: `See ${layout.supplementReport}; the proponent agency is CECW-COR`, size: 10 },
  ];
  const remarks = [sheet.formatAnswer('siteRemarks'), ...describeRows(sheet, EXPLANATIONS_FIELD)];
  return [
    ...layOutTitle(sheet, titleLines),
    ...layOutLines(sheet, [...listIdentityLines(sheet), ...listConditionLines(sheet)]),
    createSpacer(3),
    ...layOutHeading(sheet, `${SUMMARY_TITLE} – ${SUMMARY_INSTRUCTION}`),
    ...continueSection(sheet, SUMMARY_TITLE, [
      ...layOutFindings(sheet),
      ...layOutRemarks(sheet, REMARKS_LABEL, remarks),
    ]),
  ];
}
