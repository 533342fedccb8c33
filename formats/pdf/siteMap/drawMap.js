import { wrapPosition } from '@sedgeline/domain/calc/geometryPositions.js';
import { formatCoordinates } from '../../../location/fixLabels.js';
import { BLACK } from '../canvas.js';
import { getBaseline } from '../layout/rows.js';
import { createLabelPlacer } from './labelPlacer.js';
import { drawLabel } from './labels.js';
import { drawMarker, GRAY, SYMBOLS, WHITE } from './symbols.js';

export const FRAME_PAINT = { stroke: BLACK, lineWidth: 1 };

const CORNER_LABEL = { width: 112, height: 11, size: 6 };

/** Draws the `outlines` of a Figure. */
function drawOutlines(canvas, outlines) {
  for (const { symbolId, paths } of outlines) {
    const { type, paint } = SYMBOLS[symbolId];
    if (type === 'area') canvas.drawPolygon(paths, paint);
    else paths.forEach((path) => canvas.drawPolyline(path, paint));
  }
}

// Two known corners let a reviewer georeference the printed figure.
function listCornerLabels({ frame, bounds: [west, south, east, north] }) {
  const { width, height } = CORNER_LABEL;
  const corners = [
    { name: 'NW', position: [west, north], x: frame.x, y: frame.y },
    { name: 'SE', position: [east, south], x: frame.x + frame.width - width, y: frame.y + frame.height - height },
  ];
  return corners.map(({ name, position, x, y }) => {
    const [lon, lat] = wrapPosition(position);
    return { text: `${name} corner ${formatCoordinates({ lat, lon })}`, box: { x, y, width, height } };
  });
}

function drawCornerLabel(canvas, { text, box }) {
  const { size } = CORNER_LABEL;
  const origin = { x: box.x + box.width / 2, y: box.y + getBaseline(box.height, size) };
  canvas.drawRectangle(box, { fill: WHITE });
  canvas.drawText(text, { ...origin, size, align: 'center', color: GRAY });
}

/**
 * @param {object} pdf - from createPdf
 * @param {object} canvas
 * @param {import('./figures.js').Figure} figure
 * @returns {number} the number of required labels that do not fit
 */
export function drawMap(pdf, canvas, { view, outlines, markers, labels }) {
  canvas.clipTo(view.frame, () => {
    drawOutlines(canvas, outlines);
    for (const marker of markers) drawMarker(canvas, marker);
  });

  const placer = createLabelPlacer(view.frame);
  for (const path of outlines.flatMap((outline) => outline.paths)) placer.reserveLine(path);
  for (const { symbolId, point } of markers) placer.reserveMarker(point, SYMBOLS[symbolId].radius);
  for (const cornerLabel of listCornerLabels(view)) {
    drawCornerLabel(canvas, cornerLabel);
    placer.reserveText(cornerLabel.box);
  }

  let omittedLabelCount = 0;
  for (const label of labels) {
    const isDrawn = drawLabel({ pdf, canvas, placer }, label);
    if (!isDrawn && !label.isOptional) omittedLabelCount += 1;
  }
  canvas.drawRectangle(view.frame, FRAME_PAINT);
  return omittedLabelCount;
}
