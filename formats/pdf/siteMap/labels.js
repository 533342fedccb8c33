/** A label is a `title` and lines of `details` at an `anchor` on the page, with a style. Lengths are in points. */
import { sumAcreageRows } from '@sedgeline/domain/features/acreage.js';
import { joinDetails } from '@sedgeline/domain/text.js';
import { compact } from 'es-toolkit';
import { BLACK } from '../canvas.js';
import { getBaseline } from '../layout/rows.js';
import { describeSize } from './sizes.js';
import { GRAY, SYMBOLS, WHITE } from './symbols.js';

const MAX_LINE_WIDTH = 130;
const LINE_SPACING = 1.15;
const BACKING_PAINT = { fill: WHITE, fillOpacity: 0.7 };
const LEADER_PAINT = { stroke: GRAY, lineWidth: 0.35 };

const STYLES = {
  resource: { size: 7, titleStyle: 'bold', distances: [0, 14, 26, 40, 58, 80, 105, 135, 170, 210] },
  feature: { size: 8.5, titleStyle: 'bold', distances: [0, 14, 45, 70, 100, 140, 190] },
  neighbor: { size: 7, titleStyle: 'italic', color: GRAY, distances: [0, 14, 30], isOptional: true },
  point: { size: 7, titleStyle: 'bold', distances: [6.5, 8.5, 16, 26, 40] },
  overviewPoint: { size: 6, titleStyle: 'regular', distances: [6.5, 8.5, 16] },
  flag: { size: 6, titleStyle: 'regular', distances: [4.5, 6, 13, 20] },
  figureNumber: { size: 7, titleStyle: 'bold', distances: [12, 22, 32, 44, 58] },
};

/** Returns the overview's label of `resource`, at the page point `anchor`. */
export function createResourceLabel({ name, figureNumber, shapes }, anchor) {
  const details = joinDetails([describeSize(sumAcreageRows(shapes)), `Fig. ${figureNumber}`]);
  return { ...STYLES.resource, anchor, title: name, details: [details] };
}

/** Returns the label of `shape` on its own figure, at the page point `anchor`. */
export function createFeatureLabel(shape, anchor) {
  const { name, cowardinClass, continuesOffSite } = shape.feature;
  const summary = joinDetails([cowardinClass, shape.exclusionReason === null && describeSize(shape)]);
  const details = compact([summary, continuesOffSite && 'Continues off site']);
  return { ...STYLES.feature, anchor, title: name, details, color: SYMBOLS[shape.symbolId].paint.stroke };
}

/** Returns the one-line label `title` at the page point `anchor`. `styleName` is a key of STYLES. */
export function createTextLabel(styleName, title, anchor) {
  return { ...STYLES[styleName], anchor, title, details: [] };
}

function listLines(pdf, { title, details, size, titleStyle }) {
  const wrapText = (text, font) => pdf.wrapText(text, MAX_LINE_WIDTH, font).map((line) => ({ text: line, font }));
  return [...wrapText(title, { size, style: titleStyle }), ...details.flatMap((text) => wrapText(text, { size }))];
}

/**
 * @param {{pdf: object, canvas: object, placer: object}} context
 * @param {object} label
 * @returns {boolean} false when `label` does not fit and is not drawn
 */
export function drawLabel({ pdf, canvas, placer }, label) {
  const { size, color = BLACK } = label;
  const lines = listLines(pdf, label);
  const lineHeight = size * LINE_SPACING;
  const width = Math.max(...lines.map(({ text, font }) => pdf.measureText(text, font)));
  const placement = placer.placeLabel({ ...label, width, height: lines.length * lineHeight });
  if (!placement) return false;

  const { box, leader } = placement;
  if (leader) canvas.drawPolyline(leader, LEADER_PAINT);
  canvas.drawRectangle(box, BACKING_PAINT);
  for (const [index, { text, font }] of lines.entries()) {
    const y = box.y + index * lineHeight + getBaseline(lineHeight, size);
    canvas.drawText(text, { ...font, color, x: box.x + width / 2, y, align: 'center' });
  }
  return true;
}
