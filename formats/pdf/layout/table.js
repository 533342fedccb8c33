import { sumBy } from 'es-toolkit';
import { joinColumns } from './columns.js';
import { createRule, createSpacer, keepTogether, keepWithNext, layOutText } from './rows.js';

const CELL_PADDING_X = 3;
const CELL_PADDING_Y = 2;
const HEADER_FILL = '#ececec';

function layOutCells(pdf, cells, columns, font) {
  let left = 0;
  const cellColumns = columns.map(({ width, align, style }, index) => {
    const x = left + CELL_PADDING_X;
    left += width;
    return {
      x,
      rows: layOutText(pdf, cells[index] ?? '', { width: width - 2 * CELL_PADDING_X, align, style, ...font }),
    };
  });
  return [createSpacer(CELL_PADDING_Y), ...joinColumns(cellColumns), createSpacer(CELL_PADDING_Y)];
}

function layOutHeader(pdf, columns, width, size) {
  if (!columns.some((column) => column.title)) return [createRule(width)];

  const titles = columns.map((column) => column.title);
  const rows = layOutCells(pdf, titles, columns, { size, style: 'bold' });
  const height = sumBy(rows, (row) => row.height);
  const background = {
    height: 0,
    draw: (canvas, x, y) => canvas.drawRectangle({ x, y, width, height }, { fill: HEADER_FILL }),
  };
  return [background, createRule(width), ...rows, createRule(width)];
}

/**
 * Lays out a ruled table whose cells wrap and whose header repeats on each page.
 *
 * @param {object} pdf - from createPdf
 * @param {object} table
 * @param {Array<{width: number, title?: string, align?: string, style?: string}>} table.columns - widths in points
 * @param {string[][]} table.records - the cells of each line of the table
 * @param {number} [table.size] - the font size
 * @returns {object[]} rows
 */
export function layOutTable(pdf, { columns, records, size }) {
  const width = sumBy(columns, (column) => column.width);
  const headerRows = keepWithNext(layOutHeader(pdf, columns, width, size));
  const bodyRows = records.flatMap((cells) =>
    keepTogether([...layOutCells(pdf, cells, columns, { size }), createRule(width)]),
  );
  return [...headerRows, ...bodyRows.map((row) => ({ ...row, continuationRows: headerRows }))];
}
