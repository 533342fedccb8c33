import { takeWhile } from 'es-toolkit';
import { LETTER_PORTRAIT } from '../createPdf.js';
import { layOutText, measureRows } from './rows.js';

export const PAGE_MARGIN = 36;
export const CONTENT_WIDTH = LETTER_PORTRAIT.width - 2 * PAGE_MARGIN;

const FOOTER_FONT_SIZE = 7;
const FOOTER_BOTTOM_MARGIN = 22;
const FOOTER_GAP = 5;
const PAGE_NUMBER_WIDTH = 70;

/** Draws `rows` on `canvas` downward from `x`, `y` (points), and returns the y below them. */
export function drawRows(canvas, rows, x, y) {
  let top = y;
  for (const row of rows) {
    row.draw(canvas, x, top, row.height);
    top += row.height;
  }
  return top;
}

function groupRows(rows, joinsNext) {
  const groups = [];
  let isGroupOpen = false;
  for (const row of rows) {
    if (!isGroupOpen) groups.push([]);
    groups[groups.length - 1].push(row);
    isGroupOpen = joinsNext(row);
  }
  return groups;
}

function stretchRows(rows, pageHeight) {
  const extraHeight = (pageHeight - measureRows(rows)) / rows.filter((row) => row.isStretchable).length;
  return rows.map((row) => (row.isStretchable ? { ...row, height: row.height + extraHeight } : row));
}

const listContinuationRows = (group) => group[0].continuationRows ?? [];

/**
 * @param {object[]} rows
 * @param {number} pageHeight - the height available to rows, in points
 * @returns {object[][]} the rows of each page
 */
export function paginateRows(rows, pageHeight) {
  const fitsOnPage = (group) => measureRows(listContinuationRows(group)) + measureRows(group) <= pageHeight;
  const splitIfTall = (group, joinsNext) => (fitsOnPage(group) ? [group] : groupRows(group, joinsNext));
  const groups = groupRows(rows, (row) => row.keepsWithNext || row.prefersNext)
    .flatMap((group) => splitIfTall(group, (row) => row.keepsWithNext))
    .flatMap((group) => splitIfTall(group, () => false));

  const pages = [];
  let usedHeight = Infinity;
  for (const group of groups) {
    const height = measureRows(group);
    if (usedHeight + height > pageHeight) {
      pages.push([...listContinuationRows(group)]);
      usedHeight = measureRows(listContinuationRows(group));
    }
    pages[pages.length - 1].push(...group);
    usedHeight += height;
  }
  return pages.map((pageRows) => stretchRows(pageRows, pageHeight));
}

function layOutFooter(pdf, text, pageSize) {
  const width = pageSize.width - 2 * PAGE_MARGIN - PAGE_NUMBER_WIDTH;
  const rows = layOutText(pdf, text, { width, size: FOOTER_FONT_SIZE });
  return { rows, top: pageSize.height - FOOTER_BOTTOM_MARGIN - measureRows(rows) };
}

function drawBody(canvas, rows, top) {
  const closeFrame = (row, y) => row?.frameWidth && canvas.drawLine(PAGE_MARGIN, y, PAGE_MARGIN + row.frameWidth, y);
  const bottom = drawRows(canvas, rows, PAGE_MARGIN, top);
  const headingRows = takeWhile(rows, (row) => !row.frameWidth);
  closeFrame(rows[headingRows.length], top + measureRows(headingRows));
  closeFrame(rows.at(-1), bottom);
}

/**
 * @param {object} pdf - from createPdf
 * @param {{pageSize?: object, headerRows?: object[], footerText: string}} options - as for addPages
 * @returns {number} the height between a page's header and footer, in points
 */
export function measureBodyHeight(pdf, { pageSize = LETTER_PORTRAIT, headerRows = [], footerText }) {
  return layOutFooter(pdf, footerText, pageSize).top - FOOTER_GAP - PAGE_MARGIN - measureRows(headerRows);
}

/**
 * Flows rows onto as many pages as they need, numbered "Page 1 of n".
 *
 * @param {object} pdf - from createPdf
 * @param {object[][]} parts - lists of rows; each starts on a new page
 * @param {object} options
 * @param {{width: number, height: number}} [options.pageSize]
 * @param {object[]} [options.headerRows] - at the top of each page
 * @param {string} options.footerText - at the bottom of each page, beside its number
 */
export function addPages(pdf, parts, options) {
  const { pageSize = LETTER_PORTRAIT, headerRows = [], footerText } = options;
  const footer = layOutFooter(pdf, footerText, pageSize);
  const bodyHeight = measureBodyHeight(pdf, options);
  const pages = parts.flatMap((rows) => paginateRows(rows, bodyHeight));
  const numberOptions = { width: pageSize.width - 2 * PAGE_MARGIN, size: FOOTER_FONT_SIZE, align: 'right' };

  for (const [index, rows] of pages.entries()) {
    const numberRows = layOutText(pdf, `Page ${index + 1} of ${pages.length}`, numberOptions);
    pdf.addPage(pageSize, (canvas) => {
      drawBody(canvas, rows, drawRows(canvas, headerRows, PAGE_MARGIN, PAGE_MARGIN));
      drawRows(canvas, footer.rows, PAGE_MARGIN, footer.top);
      drawRows(canvas, numberRows, PAGE_MARGIN, footer.top);
    });
  }
}
