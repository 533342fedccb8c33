/** The column beside the map: legend, sizes, locator, notes, scale and title block. Lengths are in points. */
import { sumAcreageRows, sumByCowardinClass } from '@sedgeline/domain/features/acreage.js';
import { STATE_NAMES } from '@sedgeline/domain/states.js';
import { formatCount, joinDetails } from '@sedgeline/domain/text.js';
import { format } from 'date-fns/format';
import { compact } from 'es-toolkit';
import { drawRows } from '../layout/pages.js';
import { createRule, createSpacer, getBaseline, indentRows, layOutText, measureRows } from '../layout/rows.js';
import { layOutTable } from '../layout/table.js';
import { FRAME_PAINT } from './drawMap.js';
import { createScaleRow } from './scaleRow.js';
import { describeSizeBasis, formatSize } from './sizes.js';
import { drawSwatch, RED, SYMBOLS } from './symbols.js';

const PADDING = 8;

export const PANEL_WIDTH = 176;
export const PANEL_CONTENT_WIDTH = PANEL_WIDTH - 2 * PADDING;

const LEGEND_ROW = { height: 12, swatchWidth: 20, swatchHeight: 8, textX: 27, size: 7.5 };
const SIZE_COLUMN_WIDTH = 54;
const FONTS = {
  heading: { size: 7.5, style: 'bold', lineHeight: 12 },
  note: { size: 6.5 },
  detail: { size: 7.5 },
  project: { size: 8.5, style: 'bold' },
  title: { size: 11, style: 'bold' },
};

const layOutPanelText = (pdf, text, font) => layOutText(pdf, text, { width: PANEL_CONTENT_WIDTH, ...font });

function layOutSection(pdf, heading, rows) {
  if (rows.length === 0) return [];
  return [...layOutPanelText(pdf, heading, FONTS.heading), ...rows, createSpacer(PADDING)];
}

function layOutLegend({ outlines, markers }) {
  const { height, swatchWidth, swatchHeight, textX, size } = LEGEND_ROW;
  const drawnIds = new Set([...outlines, ...markers].map(({ symbolId }) => symbolId));
  const symbolIds = Object.keys(SYMBOLS).filter((symbolId) => drawnIds.has(symbolId));
  return symbolIds.map((symbolId) => ({
    height,
    draw(canvas, x, y) {
      drawSwatch(canvas, symbolId, { x, y: y + (height - swatchHeight) / 2, width: swatchWidth, height: swatchHeight });
      canvas.drawText(SYMBOLS[symbolId].label, { x: x + textX, y: y + getBaseline(height, size), size });
    },
  }));
}

// Returns the table by Cowardin class if it fits in `maxHeight`, and otherwise the total alone.
function layOutSizes(pdf, { site, shapes }, maxHeight) {
  const classSums = sumByCowardinClass(shapes);
  if (classSums.length === 0) return [];

  const sizeTitles = site.hasStudyArea ? ['Mapped', 'In study area'] : ['Mapped'];
  const columns = [
    { title: 'Class', width: PANEL_CONTENT_WIDTH - sizeTitles.length * SIZE_COLUMN_WIDTH },
    ...sizeTitles.map((title) => ({ title, width: SIZE_COLUMN_WIDTH, align: 'right' })),
  ];
  const createRecord = (name, { total, inside }) => [name, formatSize(total, '\n'), formatSize(inside, '\n')];
  const layOutRecords = (records) =>
    layOutSection(pdf, 'AQUATIC RESOURCES', layOutTable(pdf, { columns, records, size: 7 }));

  const classRecords = classSums.map((sums) => createRecord(sums.cowardinClass ?? 'No class', sums));
  const totalRecord = createRecord('Total', sumAcreageRows(shapes));
  const rows = layOutRecords(classRecords.length === 1 ? classRecords : [...classRecords, totalRecord]);
  return measureRows(rows) <= maxHeight ? rows : layOutRecords([totalRecord]);
}

function layOutNotes(pdf, { site, omittedLabelCount }) {
  const { declaredDatum, warning } = site.datums;
  const notes = compact([
    `Datum: ${declaredDatum}.`,
    warning && 'Some positions were recorded in another datum, and are not converted.',
    'True north is up. This is not a land survey.',
    omittedLabelCount > 0 && `${formatCount(omittedLabelCount, 'label')} omitted for lack of room; see the GIS files.`,
  ]);
  const basisFont = site.isStudyAreaMissing ? { ...FONTS.note, style: 'bold', color: RED } : FONTS.note;
  return [
    ...layOutPanelText(pdf, describeSizeBasis(site), basisFont),
    ...layOutPanelText(pdf, notes.join(' '), FONTS.note),
  ];
}

function layOutTitleBlock(pdf, { site: { project, loadedAt }, figure }) {
  return [
    ...layOutPanelText(pdf, `Figure ${figure.number}. ${figure.title}`, FONTS.title),
    ...layOutPanelText(pdf, 'Aquatic resource delineation', FONTS.detail),
    createSpacer(PADDING / 2),
    ...layOutPanelText(pdf, project.name, FONTS.project),
    ...layOutPanelText(pdf, joinDetails([project.client, STATE_NAMES[project.state]]), FONTS.detail),
    ...layOutPanelText(pdf, `Prepared ${format(loadedAt, 'MMMM d, yyyy')}`, FONTS.detail),
  ];
}

/**
 * @param {object} pdf - from createPdf
 * @param {object} canvas
 * @param {object} box - the panel's box on the page
 * @param {object} content
 * @param {object} content.site - from createSite
 * @param {import('./figures.js').Figure} content.figure
 * @param {object[]} content.shapes - those whose sizes are summed
 * @param {object[]} content.locatorRows - dropped when they do not fit
 * @param {number} content.omittedLabelCount
 */
export function drawPanel(pdf, canvas, box, content) {
  const divider = [createSpacer(PADDING), ...indentRows([createRule(PANEL_WIDTH)], -PADDING), createSpacer(PADDING)];
  const bottomRows = [
    ...layOutNotes(pdf, content),
    ...divider,
    createScaleRow(content.figure.view.feetPerInch),
    ...divider,
    ...layOutTitleBlock(pdf, content),
  ];
  const bottomY = box.y + box.height - PADDING - measureRows(bottomRows);

  const topRows = layOutSection(pdf, 'LEGEND', layOutLegend(content.figure));
  const measureFreeHeight = () => bottomY - box.y - PADDING - measureRows(topRows);
  const optionalSections = [
    layOutSizes(pdf, content, measureFreeHeight()),
    layOutSection(pdf, 'LOCATION ON SITE', content.locatorRows),
  ];
  for (const rows of optionalSections) {
    if (measureRows(rows) <= measureFreeHeight()) topRows.push(...rows);
  }

  drawRows(canvas, topRows, box.x + PADDING, box.y + PADDING);
  drawRows(canvas, bottomRows, box.x + PADDING, bottomY);
  canvas.drawRectangle(box, FRAME_PAINT);
}
