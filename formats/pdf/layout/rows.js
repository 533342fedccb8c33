/**
 * Content is a list of rows, and a page can end after any of them. Long content is many short rows, so that none is
 * taller than a page. Every length and font size is in points.
 *
 * @typedef {object} Row
 * @property {number} height - in points
 * @property {(canvas: object, x: number, y: number, height: number) => void} draw - from the top left corner
 * @property {boolean} [keepsWithNext] - the page does not end after this row
 * @property {boolean} [prefersNext] - the same, unless the rows so joined are taller than a page
 * @property {Row[]} [continuationRows] - repeated above this row when it starts a page, such as a table's header
 * @property {boolean} [isStretchable] - shares the height that its page has left, which `draw` gets as `height`
 * @property {number} [frameWidth] - the width of the frame to close when a page starts or ends at this row
 */
import { sumBy } from 'es-toolkit';
import { ALIGN_SHIFTS, DEFAULT_FONT_SIZE } from '../canvas.js';

const LINE_SPACING = 1.25;
const CAP_HEIGHT_EM = 0.72;

export const FRAME_PADDING = 5;

/** Returns the total height of `rows`. */
export function measureRows(rows) {
  return sumBy(rows, (row) => row.height);
}

/** Returns the offset of the baseline that centers capitals of font `size` in a line of `lineHeight`. */
export function getBaseline(lineHeight, size = DEFAULT_FONT_SIZE) {
  return (lineHeight + size * CAP_HEIGHT_EM) / 2;
}

/** Returns an empty row of `height`. */
export function createSpacer(height) {
  return { height, draw() {} };
}

/**
 * @param {object} pdf - from createPdf
 * @param {string} text
 * @param {object} options - `width`, and optionally `size`, `style`, `color`, `align` and `lineHeight`
 * @returns {Row[]} one for each line
 */
export function layOutText(pdf, text, options) {
  const { width, size = DEFAULT_FONT_SIZE, style, color, align = 'left', lineHeight = size * LINE_SPACING } = options;
  const offsetX = width * ALIGN_SHIFTS[align];
  const offsetY = getBaseline(lineHeight, size);
  return pdf.wrapText(text, width, options).map((line) => ({
    height: lineHeight,
    draw: (canvas, x, y) => canvas.drawText(line, { x: x + offsetX, y: y + offsetY, size, style, color, align }),
  }));
}

/** Returns `rows` moved right by `offset`. */
export function indentRows(rows, offset) {
  return rows.map((row) => ({ ...row, draw: (canvas, x, y) => row.draw(canvas, x + offset, y) }));
}

/** Returns `rows` marked to stay on the page of the row that follows them, as a heading does. */
export function keepWithNext(rows) {
  return rows.map((row) => ({ ...row, keepsWithNext: true }));
}

/** Returns `rows` marked to stay on one page, if they fit on one. */
export function keepTogether(rows) {
  return rows.map((row, index) => (index === rows.length - 1 ? row : { ...row, prefersNext: true }));
}

/** Returns `rows` followed by `lastRow`, which never starts a page by itself. */
export function attachRow(rows, lastRow) {
  return [...rows.slice(0, -1), ...keepWithNext(rows.slice(-1)), lastRow];
}

/** Returns `rows`, with `headingRows` repeated above them on each page onto which they continue. */
export function repeatOnContinuation(headingRows, rows) {
  return rows.map((row, index) =>
    index === 0 ? row : { ...row, continuationRows: [...headingRows, ...(row.continuationRows ?? [])] },
  );
}

function frameRow(row, width) {
  return {
    ...row,
    frameWidth: width,
    continuationRows: row.continuationRows?.map((headingRow) => frameRow(headingRow, width)),
    draw(canvas, x, y, height = row.height) {
      canvas.drawLine(x, y, x, y + height);
      canvas.drawLine(x + width, y, x + width, y + height);
      row.draw(canvas, x + FRAME_PADDING, y);
    },
  };
}

/** Returns a row of no height that draws a horizontal line of `width`. */
export function createRule(width) {
  return { height: 0, draw: (canvas, x, y) => canvas.drawLine(x, y, x + width, y) };
}

/**
 * @param {Row[]} rows - laid out for `width` less twice FRAME_PADDING
 * @param {number} width
 * @returns {Row[]} the rows inside a border
 */
export function frameRows(rows, width) {
  const framedRows = rows.map((row) => frameRow(row, width));
  return [...keepWithNext([createRule(width)]), ...attachRow(framedRows, createRule(width))];
}
