/**
 * The field types that own several answers. Each function takes the `sheet` from createSheet and a template's `field`,
 * and returns `{ rows }`. Widths and heights are in points.
 */
import { formatBearing, formatTakenAt } from '@sedgeline/domain/photos/photoLabels.js';
import { sumBy } from 'es-toolkit';
import { joinColumns } from '../layout/columns.js';
import { createSpacer, layOutText } from '../layout/rows.js';
import { BLOCK_PADDING, INNER_WIDTH, layOutLabeledText, layOutParagraphs } from '../sheets/blocks.js';
import { COMPACT_LINE_HEIGHT, createCheckCell, layOutLine, measureCells } from '../sheets/formLines.js';
import { describeRows, describeSoilObservations } from '../sheets/remarks.js';
import { layOutSoilProfile } from '../sheets/soilProfile.js';
import { layOutAnswerTable } from './answerTable.js';
import { layOutChecklist } from './simpleFields.js';

const SUB_ITEM_INDENT = 14;
const DETAIL_WIDTHS = { number: 75, choice: 125 };
const MAX_DETAIL_LINE_COUNT = 4;
const BLANK_SOIL_PROFILE = { lineCount: 7, lineHeight: 18 };
const FILLED_SOIL_PROFILE = { lineCount: 1, lineHeight: 15 };

const PHOTO_COLUMNS = [
  { title: 'Photo', width: 40 },
  { title: 'Description', width: 320 },
  { title: 'Facing', width: 55 },
  { title: 'Taken', width: 115 },
];

function createItemCells({ answers }, { id, parentId, label, shortLabel }) {
  return [
    { width: parentId ? SUB_ITEM_INDENT : 0 },
    createCheckCell(answers[id] === true),
    { label: shortLabel ?? label },
  ];
}

// The texts share the width that the other details leave.
function createDetailCells(sheet, details, totalWidth) {
  const freeWidth = totalWidth - sumBy(details, ({ type }) => DETAIL_WIDTHS[type] ?? 0);
  const textCount = details.filter(({ type }) => !DETAIL_WIDTHS[type]).length;
  return details.map(({ id, type, label, shortLabel, unit }) => ({
    label: unit ? `${shortLabel} (${unit}):` : `${shortLabel}:`,
    name: `${label}:`,
    value: unit ? sheet.formatUnitlessAnswer(id) : sheet.formatAnswer(id),
    width: DETAIL_WIDTHS[type] ?? freeWidth / textCount,
  }));
}

/** Lays out a line for each indicator, with its details once it is checked. */
export function layOutIndicatorList(sheet, { items }) {
  const itemWidth = Math.max(...items.map((item) => measureCells(sheet, createItemCells(sheet, item))));
  const rows = items.map((item) => {
    const itemCells = createItemCells(sheet, item);
    const details = sheet.isBlank || sheet.answers[item.id] === true ? item.details : [];
    const cells = [
      ...itemCells,
      { width: itemWidth - measureCells(sheet, itemCells) },
      ...createDetailCells(sheet, details, INNER_WIDTH - itemWidth),
    ];
    return layOutLine(sheet, cells, COMPACT_LINE_HEIGHT, MAX_DETAIL_LINE_COUNT);
  });
  return { rows };
}

/** Lays out a metric's descriptions side by side, above its scores. */
export function layOutScoredMetric(sheet, { bands, subfields }) {
  const bandWidth = INNER_WIDTH / bands.length;
  const bandColumns = bands.map(({ description, scores }, index) => ({
    x: index * bandWidth,
    rows: layOutText(sheet.pdf, `${scores[0]}–${scores.at(-1)}: ${description}`, { width: bandWidth - BLOCK_PADDING }),
  }));
  const scoreCells = subfields.map(({ id, label, weight }) => ({
    label: `${label} (weight ${weight}):`,
    value: sheet.formatAnswer(id),
    width: INNER_WIDTH / Math.max(2, subfields.length),
    align: 'center',
  }));
  return { rows: [...joinColumns(bandColumns), layOutLine(sheet, scoreCells, COMPACT_LINE_HEIGHT)] };
}

/** Lays out the soil layers, or empty lines on a blank form. */
export function layOutSoilLayers(sheet) {
  return { rows: layOutSoilProfile(sheet, sheet.isBlank ? BLANK_SOIL_PROFILE : FILLED_SOIL_PROFILE) };
}

/** Lays out the hydric soil boxes and the observations behind them. */
export function layOutSoilIndicators(sheet, field) {
  const observationRows = layOutParagraphs(sheet, [describeSoilObservations(sheet, field)]);
  return { rows: [...layOutChecklist(sheet, field).rows, createSpacer(BLOCK_PADDING), ...observationRows] };
}

/** Lays out the explained warnings. */
export function layOutExplanations(sheet, field) {
  return { rows: layOutParagraphs(sheet, describeRows(sheet, field)) };
}

/** Lays out the sheet's photos by their numbers in the photo log, or the reason that there are none. */
export function layOutPhotoLog(sheet, { subfields: [reasonField] }) {
  if (!sheet.isBlank && sheet.photos.length === 0) {
    return { rows: layOutLabeledText(sheet, 'No photos.', [sheet.formatAnswer(reasonField.id)]) };
  }

  const records = sheet.photos.map((photo) => [
    String(photo.number),
    photo.caption ?? '',
    photo.bearingDeg === null ? '' : formatBearing(photo.bearingDeg),
    formatTakenAt(photo),
  ]);
  return { rows: layOutAnswerTable(sheet, PHOTO_COLUMNS, records) };
}
