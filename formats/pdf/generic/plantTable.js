import { formatNumber } from '@sedgeline/domain/forms/formatValues.js';
import { compact, sumBy } from 'es-toolkit';
import { createSpacer, keepWithNext, repeatOnContinuation } from '../layout/rows.js';
import { BLOCK_PADDING, INNER_WIDTH, layOutParagraphs } from '../sheets/blocks.js';
import { layOutLine } from '../sheets/formLines.js';
import { listPlantGroups } from '../sheets/plantGroups.js';
import { listPlantRemarks, listSparseStratumRemarks } from '../sheets/remarks.js';
import { layOutAnswerTable } from './answerTable.js';

const STRATUM_LINE_HEIGHT = 18;

function listColumns({ results }, { statusList, rowFlag }) {
  const ratingColumns = compact([
    { key: 'cover', title: '% Cover', width: 45 },
    results.vegetation?.dominants && { key: 'dominance', title: 'Dominant?', width: 55 },
    { key: 'status', title: statusList?.label ?? 'Indicator status', width: 70 },
    rowFlag && { key: 'flag', title: `${rowFlag.label}?`, width: 85 },
  ]);
  const nameWidth = (INNER_WIDTH - sumBy(ratingColumns, (column) => column.width)) / 2;
  return [
    { key: 'species', title: 'Scientific name', width: nameWidth, style: 'italic' },
    { key: 'commonName', title: 'Common name', width: nameWidth },
    ...ratingColumns.map((column) => ({ ...column, align: 'center' })),
  ];
}

function layOutStratum(sheet, columns, { stratum, plotSize, totalCover, plants }) {
  const cells = [
    { label: `${stratum.label} stratum`, style: 'bold', width: 200 },
    { label: 'Plot size:', name: `${stratum.label} plot size:`, value: plotSize, width: 210 },
    { label: 'Total cover (%):', value: sheet.isBlank ? '' : formatNumber(totalCover), width: 125, align: 'center' },
  ];
  const titleRow = layOutLine(sheet, cells, STRATUM_LINE_HEIGHT);
  if (plants.length === 0 && !sheet.isBlank) return [titleRow];

  const records = plants.map((plant) => columns.map(({ key }) => plant[key]));
  return [...keepWithNext([titleRow]), ...repeatOnContinuation([titleRow], layOutAnswerTable(sheet, columns, records))];
}

/**
 * @param {object} sheet - from createSheet
 * @param {object} field - a plant table
 * @returns {{rows: object[]}} a table for each stratum, then the remarks on the plants
 */
export function layOutPlantTable(sheet, field) {
  const columns = listColumns(sheet, field);
  const groups = listPlantGroups(sheet, field);
  const remarks = [...listPlantRemarks(sheet, field), ...listSparseStratumRemarks(sheet, groups)];
  const strataRows = groups.flatMap((group) => layOutStratum(sheet, columns, group));
  return { rows: [...strataRows, createSpacer(BLOCK_PADDING), ...layOutParagraphs(sheet, remarks)] };
}
