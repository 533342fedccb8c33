import { BLACK } from '../canvas.js';
import { listOutlines } from './figures.js';
import { createMapView } from './mapView.js';
import { GRAY, SYMBOLS } from './symbols.js';

const HEIGHT = 76;
const MIN_EXTENT_SIZE = 5;
const MIN_SEGMENT_LENGTH = 0.5;
const LINE_WIDTH = 0.4;
const EXTENT_PAINT = { stroke: BLACK, lineWidth: 1, fill: '#ffd23f', fillOpacity: 0.4 };

// Every figure repeats the locator, so it keeps only the vertices that show at its size.
function simplifyPath(path) {
  const keptPoints = [path[0]];
  for (const point of path) {
    const [lastX, lastY] = keptPoints.at(-1);
    if (Math.hypot(point[0] - lastX, point[1] - lastY) >= MIN_SEGMENT_LENGTH) keptPoints.push(point);
  }
  return keptPoints;
}

function enlargeBox({ x, y, width, height }) {
  const margin = Math.max(0, MIN_EXTENT_SIZE - width) / 2;
  return { x: x - margin, y: y - margin, width: width + 2 * margin, height: height + 2 * margin };
}

/**
 * @param {object} site - from createSite
 * @param {number} width - in points
 * @returns {(bounds: number[]) => object} creates a row with a small map of the site, on which `bounds` is marked
 */
export function createLocator(site, width) {
  const view = createMapView(site.bounds, { x: 0, y: 0, width, height: HEIGHT });
  const lines = listOutlines(site, site.shapes, view)
    .flatMap(({ symbolId, paths }) => paths.map((path) => ({ symbolId, points: simplifyPath(path) })))
    .filter(({ points }) => points.length > 1);

  return (bounds) => ({
    height: HEIGHT,
    draw(canvas, left, top) {
      const translateBox = (box) => ({ ...box, x: left + box.x, y: top + box.y });
      canvas.clipTo(translateBox(view.frame), () => {
        for (const { symbolId, points } of lines) {
          const translatedPoints = points.map(([x, y]) => [left + x, top + y]);
          canvas.drawPolyline(translatedPoints, { stroke: SYMBOLS[symbolId].paint.stroke, lineWidth: LINE_WIDTH });
        }
        canvas.drawRectangle(translateBox(enlargeBox(view.projectBounds(bounds))), EXTENT_PAINT);
      });
      canvas.drawRectangle(translateBox(view.frame), { stroke: GRAY });
    },
  });
}
