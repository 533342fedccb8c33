import { convertFeetToMeters, formatFeet } from '@sedgeline/domain/calc/units.js';
import { range } from 'es-toolkit';
import { BLACK } from '../canvas.js';
import { POINTS_PER_INCH } from './mapView.js';
import { WHITE } from './symbols.js';

const ROW_HEIGHT = 36;
const ARROW = { halfWidth: 7, tipY: 11, notchY: 28, baseY: 34, letterY: 8 };
const BAR = { x: 40, y: 14, height: 4, segmentCount: 4, tickLabelY: 11, captionY: 30 };
const FONT_SIZE = 6.5;

const formatLength = (lengthFt) => formatFeet(convertFeetToMeters(lengthFt));

function drawNorthArrow(canvas, left, top) {
  const centerX = left + ARROW.halfWidth;
  const createHalf = (baseX) => [
    [centerX, top + ARROW.tipY],
    [baseX, top + ARROW.baseY],
    [centerX, top + ARROW.notchY],
  ];
  canvas.drawText('N', { x: centerX, y: top + ARROW.letterY, size: 10, style: 'bold', align: 'center' });
  canvas.drawPolygon([createHalf(left)], { fill: BLACK, stroke: BLACK });
  canvas.drawPolygon([createHalf(centerX + ARROW.halfWidth)], { fill: WHITE, stroke: BLACK });
}

function drawScaleBar(canvas, left, top, feetPerInch) {
  const width = POINTS_PER_INCH / BAR.segmentCount;
  for (const index of range(BAR.segmentCount)) {
    const box = { x: left + index * width, y: top + BAR.y, width, height: BAR.height };
    canvas.drawRectangle(box, { fill: index % 2 === 0 ? BLACK : WHITE, stroke: BLACK });
  }

  const tickOptions = { y: top + BAR.tickLabelY, size: FONT_SIZE, align: 'center' };
  canvas.drawText('0', { ...tickOptions, x: left });
  canvas.drawText(formatLength(feetPerInch), { ...tickOptions, x: left + POINTS_PER_INCH });
  const caption = `1 in = ${formatLength(feetPerInch)} on 11 × 8.5 in`;
  canvas.drawText(caption, { x: left, y: top + BAR.captionY, size: FONT_SIZE });
}

/** Returns a row with the north arrow and a one-inch bar of the scale `feetPerInch`. */
export function createScaleRow(feetPerInch) {
  return {
    height: ROW_HEIGHT,
    draw(canvas, x, y) {
      drawNorthArrow(canvas, x, y);
      drawScaleBar(canvas, x + BAR.x, y, feetPerInch);
    },
  };
}
