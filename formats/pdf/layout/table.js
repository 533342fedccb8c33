import { sumBy } from 'es-toolkit';
import { BLACK } from '../canvas.js';
import { joinColumns } from './columns.js';
import { attachRow, createRule, createSpacer, keepTogether, keepWithNext, layOutText } from './rows.js';

const CELL_PADDING_X = 3;
const CELL_PADDING_Y = 2;
const HEADER_FILL = '#ececec';

function layOutCells(pdf, cells, columns, font) {
  let left = 0;
  const cellColumns = columns.map(({ width, align, style, color }, index) => {
    const x = left + CELL_PADDING_X;
    left += width;
    return {
      x,
      rows: layOutText(pdf, cells[index] ?? '', { width: width - 2 * CELL_PADDING_X, align, style, color, ...font }),
    };
  });
  const padding = createSpacer(CELL_PADDING_Y);
  return [...keepWithNext([padding]), ...attachRow(joinColumns(cellColumns), padding)];
}

function layOutHeader(pdf, columns, width, size) {
  if (!columns.some((column) => column.title)) return [createRule(width)];

  const titles = columns.map((column) => column.title);
  const rows = layOutCells(pdf, titles, columns, { size, style: 'bold', color: BLACK });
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
 * @param {object[]} table.columns - each has its `width` in points, and optionally `title`, `align`, `style` and `color`
 * @param {string[][]} table.records - the cells of each line of the table
 * @param {number} [table.size] - the font size
 * @returns {object[]} rows
 */
export function layOutTable(pdf, { columns, records, size }) {
  const width = sumBy(columns, (column) => column.width);
  const headerRows = keepWithNext(layOutHeader(pdf, columns, width, size));
  const bodyRows = records.flatMap((cells) =>
    keepTogether(attachRow(layOutCells(pdf, cells, columns, { size }), createRule(width))),
  );
  return [...headerRows, ...bodyRows.map((row) => ({ ...row, continuationRows: headerRows }))];
}
