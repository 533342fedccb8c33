import { formatSoilLayer } from '@sedgeline/domain/forms/soil/index.js';
import { LAYER_ROW_PREFIX } from '@sedgeline/domain/forms/soil/soilAnswers.js';
import { listTableRows } from '@sedgeline/domain/forms/tableRows.js';
import { compact, range, upperFirst } from 'es-toolkit';
import { COMPACT_LINE_HEIGHT, layOutLine, layOutLines } from './formLines.js';

const MAX_CELL_LINE_COUNT = 6;

const COLUMNS = [
  { key: 'depth', label: '(inches)', width: 52 },
  { key: 'matrixColor', label: 'Color (moist)', width: 70 },
  { key: 'matrixPercent', label: '%', width: 30 },
  { key: 'color', label: 'Color (moist)', width: 72 },
  { key: 'percent', label: '%', width: 30 },
  { key: 'type', label: 'Type¹', width: 30 },
  { key: 'location', label: 'Loc²', width: 30 },
  { key: 'texture', label: 'Texture', width: 78 },
  { key: 'remarks', label: 'Remarks', width: 143, align: 'left' },
];

const HEADER_LINES = [
  [
    { label: 'Depth', width: 52, align: 'center' },
    { label: 'Matrix', width: 100, align: 'center', isUnderlined: true },
    { label: 'Redox Features', width: 162, align: 'center', isUnderlined: true },
  ],
  COLUMNS.map(({ label, width }) => ({ label, width, align: 'center', isUnderlined: true })),
];

const FOOTNOTE_CELLS = [
  { label: '¹Type: C=Concentration, D=Depletion, RM=Reduced Matrix, MS=Masked Sand Grains.', width: 345 },
  { label: '²Location: PL=Pore Lining, M=Matrix.' },
];

// As on paper, a layer's further matrix colors and redox features go on the lines below it.
function listLayerLines(row) {
  const { depth, matrixColors, redoxFeatures, texture, remarks } = formatSoilLayer(row);
  return range(Math.max(1, matrixColors.length, redoxFeatures.length)).map((index) => {
    const feature = redoxFeatures[index];
    const contrastRemark = feature?.contrast && `${upperFirst(feature.contrast)} contrast`;
    return {
      ...feature,
      ...(index === 0 && { depth, texture }),
      matrixColor: matrixColors[index]?.color,
      matrixPercent: matrixColors[index]?.percent,
      remarks: compact([contrastRemark, index === 0 && remarks]).join('; '),
    };
  });
}

/**
 * @param {object} sheet - from createSheet
 * @param {{lineCount: number, lineHeight: number}} layout - the table grows past `lineCount` to hold every layer
 * @returns {object[]} the rows of the Corps profile table
 */
export function layOutSoilProfile(sheet, { lineCount, lineHeight }) {
  const lines = listTableRows(sheet.answers, LAYER_ROW_PREFIX).flatMap(listLayerLines);
  const headerRows = layOutLines(sheet, HEADER_LINES, COMPACT_LINE_HEIGHT);
  const lineRows = range(Math.max(lineCount, lines.length)).map((index) => {
    const cells = COLUMNS.map(({ key, label, width, align = 'center' }) => ({
      name: `Soil profile, line ${index + 1}, ${label}:`,
      value: lines[index]?.[key] ?? '',
      width,
      align,
    }));
    return { ...layOutLine(sheet, cells, lineHeight, MAX_CELL_LINE_COUNT), continuationRows: headerRows };
  });
  return [...headerRows, ...lineRows, layOutLine(sheet, FOOTNOTE_CELLS)];
}
