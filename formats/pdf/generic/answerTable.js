import { range } from 'es-toolkit';
import { ANSWER_COLOR } from '../canvas.js';
import { createSpacer, keepWithNext } from '../layout/rows.js';
import { layOutTable } from '../layout/table.js';
import { BLOCK_PADDING } from '../sheets/blocks.js';

const BLANK_RECORD_COUNT = 6;

/**
 * @param {object} sheet - from createSheet
 * @param {object[]} columns - as for layOutTable; cells have the color of answers by default
 * @param {string[][]} records - a blank form without any gets empty lines
 * @returns {object[]} rows
 */
export function layOutAnswerTable({ pdf, isBlank }, columns, records) {
  const needsEmptyLines = isBlank && records.length === 0;
  const rows = layOutTable(pdf, {
    columns: columns.map((column) => ({ color: ANSWER_COLOR, ...column })),
    records: needsEmptyLines ? range(BLANK_RECORD_COUNT).map(() => []) : records,
  });
  return [...keepWithNext([createSpacer(BLOCK_PADDING)]), ...rows];
}
