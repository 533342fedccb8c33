/** The blocks that every kind of sheet is made of. */
import { clamp } from 'es-toolkit';
import { describeFix } from '../../../location/fixLabels.js';
import { ANSWER_COLOR } from '../canvas.js';
import { divideColumns, joinColumns } from '../layout/columns.js';
import { CONTENT_WIDTH } from '../layout/pages.js';
import {
  attachRow,
  createSpacer,
  FRAME_PADDING,
  frameRows,
  keepTogether,
  keepWithNext,
  layOutText,
  repeatOnContinuation,
} from '../layout/rows.js';
import { COMPACT_LINE_HEIGHT, layOutLine, layOutLines, LINE_HEIGHT } from './formLines.js';

/** The width inside a full-width frame, in points. */
export const INNER_WIDTH = CONTENT_WIDTH - 2 * FRAME_PADDING;

export const BLOCK_PADDING = 3;
const TITLE_WIDTH = 405;
const HEADING_FONT = { size: 10, style: 'bold', lineHeight: LINE_HEIGHT + BLOCK_PADDING };
const POINT_CELL_MARGIN = 75;
const MIN_POINT_LABEL_WIDTH = 50;
const MAX_POINT_LABEL_WIDTH = 160;
const LABEL_LINE_HEIGHT = 13;
const MIN_REMARKS_SPACE = 6;

/** Returns `rows`, laid out for INNER_WIDTH, in a full-width frame that stays on one page if it can. */
export function layOutBlock(rows) {
  return keepTogether(frameRows(attachRow(rows, createSpacer(BLOCK_PADDING)), CONTENT_WIDTH));
}

/**
 * @param {object} sheet - from createSheet
 * @param {object[][]} leftLines - the cells of each line
 * @param {number} dividerX - the divider's offset from the left edge, in points
 * @param {object[][]} rightLines
 * @returns {object[]} the rows of a full-width frame with two columns
 */
export function layOutDividedBlock(sheet, leftLines, dividerX, rightLines) {
  const layOutSide = (lines) => [...layOutLines(sheet, lines, COMPACT_LINE_HEIGHT), createSpacer(BLOCK_PADDING)];
  return keepTogether(frameRows(divideColumns(layOutSide(leftLines), dividerX, layOutSide(rightLines)), CONTENT_WIDTH));
}

function layOutCenteredLines(pdf, lines, width) {
  const rows = lines.flatMap(({ text, ...font }) => layOutText(pdf, text, { ...font, width, align: 'center' }));
  return [createSpacer(FRAME_PADDING), ...rows, createSpacer(BLOCK_PADDING)];
}

function listStatusLines({ isBlank, point, results }) {
  if (isBlank) return [];
  return [
    { text: point.label, size: 10, style: 'bold', color: ANSWER_COLOR },
    { text: results.outcome.label, size: 9, style: 'bold', color: ANSWER_COLOR },
    { text: describeFix(point), size: 6.5 },
  ];
}

/**
 * @param {object} sheet - from createSheet
 * @param {Array<{text: string, size: number, style?: string}>} titleLines
 * @returns {object[]} the framed title, beside the point's label, outcome and position quality
 */
export function layOutTitle(sheet, titleLines) {
  const titleRows = layOutCenteredLines(sheet.pdf, titleLines, TITLE_WIDTH - FRAME_PADDING);
  const statusRows = layOutCenteredLines(sheet.pdf, listStatusLines(sheet), INNER_WIDTH - TITLE_WIDTH - FRAME_PADDING);
  return frameRows(divideColumns(titleRows, TITLE_WIDTH, statusRows), CONTENT_WIDTH);
}

/** Returns the rows of a section's `title` on `sheet`, wrapped to `width` points. */
export function layOutHeading({ pdf }, title, width = CONTENT_WIDTH) {
  return keepWithNext(layOutText(pdf, title, { ...HEADING_FONT, width }));
}

/** Returns the rows of a section's `title`, with the sampling point of `sheet` at the right. */
export function layOutPointHeading(sheet, title) {
  const value = sheet.point?.label ?? '';
  const width = POINT_CELL_MARGIN + clamp(sheet.pdf.measureText(value), MIN_POINT_LABEL_WIDTH, MAX_POINT_LABEL_WIDTH);
  const pointRow = layOutLine(sheet, [{ label: 'Sampling Point:', value, width, align: 'center' }]);
  return joinColumns([
    { x: 0, rows: layOutHeading(sheet, title, CONTENT_WIDTH - width) },
    { x: CONTENT_WIDTH - width, rows: [pointRow] },
  ]);
}

/** Returns `rows`, under "`title` Continued" on each further page of `sheet` that they reach. */
export function continueSection(sheet, title, rows) {
  return repeatOnContinuation(layOutPointHeading(sheet, `${title} Continued`), rows);
}

/** Returns the rows of the non-empty `paragraphs` on `sheet`, INNER_WIDTH wide and in the color of answers. */
export function layOutParagraphs({ pdf }, paragraphs) {
  return paragraphs
    .filter(Boolean)
    .flatMap((text) => layOutText(pdf, text, { width: INNER_WIDTH, color: ANSWER_COLOR }));
}

/** Returns the rows of a `label` on `sheet`, which stay on the page of the row after them. */
export function layOutLabel({ pdf }, label) {
  return keepWithNext(layOutText(pdf, label, { width: INNER_WIDTH, lineHeight: LABEL_LINE_HEIGHT }));
}

/** Returns the rows of `label` and its `paragraphs`. The label repeats on each page of `sheet` that they reach. */
export function layOutLabeledText(sheet, label, paragraphs) {
  const labelRows = layOutLabel(sheet, label);
  return [...labelRows, ...repeatOnContinuation(labelRows, layOutParagraphs(sheet, paragraphs))];
}

/**
 * @param {object} sheet - from createSheet
 * @param {string} label
 * @param {Array<string|null|false>} paragraphs - falsy ones are left out
 * @param {{height: number, isStretchable?: boolean}} [space] - below the text; by default, what the page has left
 * @returns {object[]} a framed block of text that continues on as many pages as it needs
 */
export function layOutRemarks(sheet, label, paragraphs, space = { height: MIN_REMARKS_SPACE, isStretchable: true }) {
  const spacer = { ...createSpacer(space.height), ...space };
  return frameRows(attachRow(layOutLabeledText(sheet, label, paragraphs), spacer), CONTENT_WIDTH);
}

/** Returns the block of the values that did not fit their blanks. Call it after the rest of `sheet` is laid out. */
export function layOutNotes(sheet) {
  if (sheet.notes.size === 0) return [];

  const rows = [...sheet.notes.values()].flatMap(({ number, name, text }) =>
    layOutRemarks(sheet, `Note ${number}. ${name}`, [text], { height: BLOCK_PADDING }),
  );
  return [...layOutPointHeading(sheet, 'NOTES – Long entries in full'), ...continueSection(sheet, 'NOTES', rows)];
}
