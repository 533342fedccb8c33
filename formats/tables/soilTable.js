import { formatSoilLayer } from '@sedgeline/domain/forms/soil/index.js';
import { LAYER_ROW_PREFIX } from '@sedgeline/domain/forms/soil/soilAnswers.js';
import { listTableRows } from '@sedgeline/domain/forms/tableRows.js';
import { range } from 'es-toolkit';
import { listSheetItems, SHEET_COLUMNS } from './sheetColumns.js';
import { ANSWER_DECIMALS, createTable, defineNumberColumn, defineTextColumn } from './table.js';

// formatSoilLayer gives every percent as text.
const readPercent = (entry) => (/^\d+(\.\d+)?$/.test(entry?.percent) ? Number(entry.percent) : entry?.percent);

const COLUMNS = [
  ...SHEET_COLUMNS,
  defineNumberColumn('Top (in)', ANSWER_DECIMALS, (line) => line.topDepth),
  defineNumberColumn('Bottom (in)', ANSWER_DECIMALS, (line) => line.bottomDepth),
  defineTextColumn('Matrix color', (line) => line.matrix?.color),
  defineNumberColumn('Matrix (%)', ANSWER_DECIMALS, (line) => readPercent(line.matrix)),
  defineTextColumn('Redox color', (line) => line.redox?.color),
  defineNumberColumn('Redox (%)', ANSWER_DECIMALS, (line) => readPercent(line.redox)),
  defineTextColumn('Redox type', (line) => line.redox?.type),
  defineTextColumn('Redox location', (line) => line.redox?.location),
  defineTextColumn('Contrast', (line) => line.redox?.contrast),
  defineTextColumn('Texture', (line) => line.texture),
  defineTextColumn('Remarks', (line) => line.remarks),
];

function listLayerLines(row) {
  const { matrixColors, redoxFeatures, texture, remarks } = formatSoilLayer(row);
  const layerCells = { topDepth: row.topDepth, bottomDepth: row.bottomDepth, texture, remarks };
  const lineCount = Math.max(1, matrixColors.length, redoxFeatures.length);
  return range(lineCount).map((index) => ({ ...layerCells, matrix: matrixColors[index], redox: redoxFeatures[index] }));
}

/**
 * @param {object[]} points - from joinExportRecords
 * @returns {object} a table in which a layer's further colors continue on further rows, as on the Corps sheet
 */
export function createSoilTable(points) {
  const listLines = ({ answers }) => listTableRows(answers, LAYER_ROW_PREFIX).flatMap(listLayerLines);
  return createTable('Soil', COLUMNS, listSheetItems(points, listLines));
}
