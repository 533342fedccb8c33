/**
 * The lines of a paper form: labels, and blanks with their answers.
 *
 * @typedef {object} Cell
 * @property {string} [label]
 * @property {string} [value] - printed on a blank that fills the cell after the label; '' is an empty blank
 * @property {number} [width] - in points; the label's own width by default
 * @property {string} [style] - the label's font style
 * @property {string} [valueStyle]
 * @property {'left'|'center'} [align] - of the value, or of a label without one
 * @property {boolean} [isUnderlined] - rules a label, as a column heading
 * @property {string} [name] - identifies the value in a note; `label` by default
 */
import { sumBy } from 'es-toolkit';
import { ALIGN_SHIFTS, ANSWER_COLOR, DEFAULT_FONT_SIZE } from '../canvas.js';

export const LINE_HEIGHT = 15;
export const COMPACT_LINE_HEIGHT = 12;
export const TEXT_LINE_HEIGHT = 10;

const CELL_GAP = 5;
const LABEL_GAP = 3;
const BASELINE_GAP = 2.5;
const MIN_FONT_SIZE = 6.5;
const WRAPPED_LINE_HEIGHT = 7;
const MIN_PREVIEW_WIDTH = 80;
const CHECK_WIDTH = 19;
const YES_WIDTH = 41;
const NO_WIDTH = 37;
// Keeps the X of Yes from being read as that of No.
const YES_NO_GAP = 8;

// A value that is printed on every page, such as the point's label, has one note.
function addNote(notes, name, text) {
  const key = `${name} ${text}`;
  if (!notes.has(key)) notes.set(key, { number: notes.size + 1, name, text });
  return notes.get(key).number;
}

function fitValue({ pdf, notes }, cell, width, maxLineCount) {
  const font = { size: MIN_FONT_SIZE, style: cell.valueStyle };
  const lines = pdf.wrapText(cell.value, width, font);
  if (lines.length === 1) {
    const fittingSize = (MIN_FONT_SIZE * width) / pdf.measureText(cell.value, font);
    return { lines, size: Math.min(DEFAULT_FONT_SIZE, Math.floor(fittingSize * 10) / 10) };
  }
  if (lines.length <= maxLineCount) return { lines, size: MIN_FONT_SIZE };

  const noteNumber = addNote(notes, cell.name ?? cell.label, cell.value);
  const suffix = `… (note ${noteNumber})`;
  const previewWidth = width - pdf.measureText(suffix, font);
  const text =
    previewWidth < MIN_PREVIEW_WIDTH ? `Note ${noteNumber}` : pdf.wrapText(lines[0], previewWidth, font)[0] + suffix;
  return { lines: pdf.wrapText(text, width, font), size: MIN_FONT_SIZE };
}

function placeCells(sheet, cells, maxLineCount) {
  let nextLeft = 0;
  return cells.map((cell) => {
    const labelWidth = cell.label ? sheet.pdf.measureText(cell.label, cell) : 0;
    const left = nextLeft;
    nextLeft += cell.width ?? labelWidth + CELL_GAP;

    const right = nextLeft - CELL_GAP;
    const blankLeft = cell.label ? left + labelWidth + LABEL_GAP : left;
    const answer = cell.value ? fitValue(sheet, cell, right - blankLeft, maxLineCount) : null;
    return { cell, left, right, blankLeft, answer };
  });
}

function drawLabel(canvas, { cell, left, right }, x, bottom) {
  const { label, style, align = 'left' } = cell;
  canvas.drawText(label, {
    x: x + left + (right - left) * ALIGN_SHIFTS[align],
    y: bottom - BASELINE_GAP,
    style,
    align,
  });
  if (cell.isUnderlined) canvas.drawLine(x + left, bottom, x + right, bottom);
}

function drawBlank(canvas, { cell, left, right, blankLeft, answer }, x, bottom) {
  if (cell.label) canvas.drawText(cell.label, { x: x + left, y: bottom - BASELINE_GAP, style: cell.style });
  canvas.drawLine(x + blankLeft, bottom, x + right, bottom);
  if (!answer) return;

  const { valueStyle: style, align = 'left' } = cell;
  const textX = x + blankLeft + (right - blankLeft) * ALIGN_SHIFTS[align];
  answer.lines.forEach((line, index) => {
    const y = bottom - BASELINE_GAP - (answer.lines.length - 1 - index) * WRAPPED_LINE_HEIGHT;
    canvas.drawText(line, { x: textX, y, size: answer.size, style, align, color: ANSWER_COLOR });
  });
}

/**
 * Lays out cells from left to right. A value that is too long for its blank shrinks, then wraps, and past
 * `maxLineCount` lines is added to `sheet.notes` and referred to by number.
 *
 * @param {object} sheet - from createSheet
 * @param {Cell[]} cells
 * @param {number} [minHeight] - in points
 * @param {number} [maxLineCount] - by default, as many as fit in `minHeight`
 * @returns {object} a row
 */
export function layOutLine(sheet, cells, minHeight = LINE_HEIGHT, maxLineCount = minHeight / WRAPPED_LINE_HEIGHT) {
  const placements = placeCells(sheet, cells, maxLineCount);
  const lineCount = Math.max(1, ...placements.map(({ answer }) => answer?.lines.length ?? 1));
  const height = Math.max(minHeight, lineCount * WRAPPED_LINE_HEIGHT + BASELINE_GAP);
  return {
    height,
    draw(canvas, x, y) {
      for (const placement of placements) {
        if (placement.cell.value !== undefined) drawBlank(canvas, placement, x, y + height);
        else if (placement.cell.label) drawLabel(canvas, placement, x, y + height);
      }
    },
  };
}

/** Returns a row of `sheet`, at least `height` points tall, for each list of cells in `lines`. */
export function layOutLines(sheet, lines, height) {
  return lines.map((cells) => layOutLine(sheet, cells, height));
}

/** Returns the total width of `cells` in the fonts of `sheet`, in points. */
export function measureCells({ pdf }, cells) {
  return sumBy(cells, (cell) => cell.width ?? pdf.measureText(cell.label, cell) + CELL_GAP);
}

/** Returns the row of a bold `label` on `sheet`. */
export function layOutSubheading(sheet, label) {
  return layOutLine(sheet, [{ label, style: 'bold' }], COMPACT_LINE_HEIGHT);
}

/** Returns the cell, `width` points wide, of `label` and the answer to `fieldId` on `sheet`. */
export function createAnswerCell(sheet, label, fieldId, width) {
  return { label, value: sheet.formatAnswer(fieldId), width };
}

/** Returns the cell, `width` points wide, of a blank that holds an X when `isChecked`. */
export function createCheckCell(isChecked, width = CHECK_WIDTH) {
  return { value: isChecked ? 'X' : '', width, align: 'center' };
}

/** Returns the cells "Yes __ No __" in the font `style`, with neither checked unless `answer` is a boolean. */
export function createYesNoCells(answer, style) {
  return [
    { ...createCheckCell(answer === true, YES_WIDTH), label: 'Yes', style },
    { width: YES_NO_GAP },
    { ...createCheckCell(answer === false, NO_WIDTH), label: 'No', style },
  ];
}

/**
 * @param {object} sheet - from createSheet
 * @param {{label: string, isChecked: boolean, restriction?: string}} box - `restriction` follows the label in bold
 * @param {number} width - in points
 * @param {number} [lineHeight]
 * @returns {object[]} rows
 */
export function layOutCheckbox(sheet, { label, isChecked, restriction }, width, lineHeight = COMPACT_LINE_HEIGHT) {
  const { pdf } = sheet;
  const textWidth = width - CHECK_WIDTH;
  const wrapLabel = (text, style) => pdf.wrapText(text, textWidth, { style }).map((line) => [{ label: line, style }]);
  const lines = wrapLabel(label);

  if (restriction) {
    const cell = { label: `(${restriction})`, style: 'bold' };
    const lastLine = lines.at(-1);
    const joinedWidth = pdf.measureText(lastLine[0].label) + CELL_GAP + pdf.measureText(cell.label, cell);
    if (joinedWidth + LABEL_GAP <= textWidth) lastLine.push(cell);
    else lines.push(...wrapLabel(cell.label, cell.style));
  }

  const [firstLine, ...furtherLines] = lines;
  return [
    layOutLine(sheet, [createCheckCell(isChecked), ...firstLine], lineHeight),
    ...furtherLines.map((cells) => layOutLine(sheet, [{ width: CHECK_WIDTH }, ...cells], TEXT_LINE_HEIGHT)),
  ];
}
