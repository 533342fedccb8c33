/**
 * The field types with one answer or one list of boxes. Each function takes the `sheet` from createSheet and a
 * template's `field`. It returns `{ cells }`, which can share a line with other fields, or `{ rows }`. Widths and
 * heights are in points.
 */
import { isAnswered } from '@sedgeline/domain/forms/answerTypes.js';
import { BLOCK_PADDING, INNER_WIDTH, layOutLabel, layOutLabeledText, layOutParagraphs } from '../sheets/blocks.js';
import { createSpacer } from '../layout/rows.js';
import { layOutCheckColumns } from '../sheets/checkColumns.js';
import { createCheckCell, createYesNoCells, layOutCheckbox, layOutLine, measureCells } from '../sheets/formLines.js';
import { createPositionCells } from '../sheets/positionCells.js';
import { describeOverride } from '../sheets/remarks.js';

const MAX_LISTED_OPTION_COUNT = 6;
const MIN_BLANK_WIDTH = 50;
const HANDWRITING_WIDTH = 150;
const HANDWRITING_HEIGHT = 40;
// Wide, so that an X is not read as belonging to the option before it.
const OPTION_GAP = 16;
const LIST_COLUMN_WIDTHS = [INNER_WIDTH / 2, INNER_WIDTH / 2];

function layOutLongText(sheet, { id, label }) {
  const rows = layOutLabeledText(sheet, formatLabel(label), [sheet.formatAnswer(id)]);
  return { rows: [...rows, createSpacer(sheet.isBlank ? HANDWRITING_HEIGHT : 0)] };
}

function formatLabel(label) {
  return label.endsWith('?') ? label : `${label}:`;
}

/** Lays out a text, number or date on a blank, or as a paragraph when a line is too short for it. */
export function layOutValue(sheet, field) {
  const label = formatLabel(field.unit ? `${field.label} (${field.unit})` : field.label);
  const value = field.unit ? sheet.formatUnitlessAnswer(field.id) : sheet.formatAnswer(field.id);
  const minBlankWidth = sheet.isBlank && field.type === 'text' ? HANDWRITING_WIDTH : MIN_BLANK_WIDTH;
  const width = measureCells(sheet, [{ label }]) + Math.max(minBlankWidth, measureCells(sheet, [{ label: value }]));
  return field.isMultiline || width > INNER_WIDTH ? layOutLongText(sheet, field) : { cells: [{ label, value, width }] };
}

/** Lays out a question with its Yes and No. */
export function layOutYesNo(sheet, { id, label }) {
  const answerCells = createYesNoCells(sheet.answers[id]);
  const cells = [{ label }, ...answerCells];
  if (measureCells(sheet, cells) <= INNER_WIDTH) return { cells };
  return { rows: [...layOutLabel(sheet, label), layOutLine(sheet, answerCells)] };
}

/** Lays out one check box. */
export function layOutCheckboxField(sheet, { id, label }) {
  return { rows: layOutCheckbox(sheet, { label, isChecked: sheet.answers[id] === true }, INNER_WIDTH) };
}

function layOutOptions(sheet, field, boxes) {
  const label = formatLabel(field.label);
  const boxCells = boxes.flatMap((box) => [
    { width: OPTION_GAP },
    createCheckCell(box.isChecked),
    { label: box.label },
  ]);
  const cells = [{ label }, ...boxCells];
  if (measureCells(sheet, cells) <= INNER_WIDTH) return { cells };
  return { rows: [...layOutLabel(sheet, label), ...boxes.flatMap((box) => layOutCheckbox(sheet, box, INNER_WIDTH))] };
}

/** Lays out a few options as check boxes, and only the chosen one of many. */
export function layOutChoice(sheet, field) {
  const answer = sheet.answers[field.id];
  const boxes = field.options.map(({ value, label }) => ({ label, isChecked: value === answer }));
  const isUnlisted = isAnswered(answer) && !boxes.some((box) => box.isChecked);
  return isUnlisted || boxes.length > MAX_LISTED_OPTION_COUNT
    ? layOutValue(sheet, field)
    : layOutOptions(sheet, field, boxes);
}

/** Lays out a question with its check boxes. */
export function layOutChipList(sheet, field) {
  if (field.items.length > MAX_LISTED_OPTION_COUNT) {
    return { rows: [...layOutLabel(sheet, formatLabel(field.label)), ...layOutChecklist(sheet, field).rows] };
  }

  const boxes = field.items.map(({ id, label, shortLabel }) => ({
    label: shortLabel ?? label,
    isChecked: sheet.answers[id] === true,
  }));
  return layOutOptions(sheet, field, boxes);
}

/** Lays out a list of check boxes in two columns. */
export function layOutChecklist(sheet, field) {
  return { rows: layOutCheckColumns(sheet, field.items, LIST_COLUMN_WIDTHS) };
}

/** Lays out a calculated Yes or No, with its override. */
export function layOutVerdict(sheet, field) {
  const cells = [
    { label: field.label, style: 'bold' },
    ...createYesNoCells(sheet.results.verdicts[field.factor].value, 'bold'),
  ];
  return {
    rows: [
      layOutLine(sheet, cells),
      createSpacer(BLOCK_PADDING),
      ...layOutParagraphs(sheet, [describeOverride(sheet, field)]),
    ],
  };
}

/** Lays out the sample point's coordinates. */
export function layOutPosition(sheet) {
  return { cells: createPositionCells(sheet.point) };
}
