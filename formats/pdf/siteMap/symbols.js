/** Symbols differ in shape or dash as well as in color, because reports are often printed in gray. */
import { BLACK } from '../canvas.js';

export const WHITE = '#ffffff';
export const GRAY = '#555555';
export const RED = '#c62020';
const GREEN = '#1b6b3a';
const BLUE = '#1262b0';
const ORANGE = '#a85400';
const PURPLE = '#5b4b9e';

const ARROW_OUTLINE = [
  [0, -8],
  [4.5, -1],
  [1.4, -1],
  [1.4, 6],
  [-1.4, 6],
  [-1.4, -1],
  [-4.5, -1],
];
const TRIANGLE_OUTLINE = [
  [0, -4],
  [3.8, 2.8],
  [-3.8, 2.8],
];
const DIAMOND_OUTLINE = [
  [0, -4],
  [4, 0],
  [0, 4],
  [-4, 0],
];

const defineArea = (label, stroke, fill) => ({
  type: 'area',
  label,
  paint: { stroke, fill, fillOpacity: 0.55, lineWidth: 1 },
});
const defineLine = (label, stroke, lineWidth, dash) => ({ type: 'line', label, paint: { stroke, lineWidth, dash } });
const defineMarker = (label, fill, shape) => ({ type: 'marker', label, paint: { fill, stroke: BLACK }, ...shape });

/** In the legend's order. A feature's id is its `kind` and `geometryType`. A marker with no `outline` is round. */
export const SYMBOLS = {
  studyArea: defineLine('Study area', RED, 1.2, [8, 2.5, 2, 2.5]),
  'wetland_boundary/polygon': defineArea('Delineated wetland', GREEN, '#9fd6a8'),
  'wetland_boundary/line': defineLine('Open wetland boundary', GREEN, 1),
  inclusion: defineArea('Upland inclusion', GRAY, '#f3e6c0'),
  'stream_centerline/line': defineLine('Stream centerline', BLUE, 1.8),
  'stream_centerline/polygon': defineArea('Stream channel', BLUE, '#a9d1f5'),
  'ohwm_line/line': defineLine('Ordinary high water mark', ORANGE, 1, [4, 2]),
  'ohwm_line/polygon': defineArea('Area below the OHWM', ORANGE, '#a9d1f5'),
  'other/polygon': defineArea('Other area', PURPLE, '#cfc7ee'),
  'other/line': defineLine('Other line', PURPLE, 1.2, [1.5, 1.5]),
  resource: defineMarker('Resource (see numbered figure)', '#3fae62', {
    radius: 3.2,
    outline: DIAMOND_OUTLINE,
    rotationDeg: 45,
  }),
  offSite: defineMarker('Continues off site', BLACK, { radius: 7, outline: ARROW_OUTLINE, rotationDeg: 90 }),
  flag: defineMarker('Flag', '#f0438c', { radius: 1.7 }),
  wetlandPoint: defineMarker('Wetland sample point', GREEN, { radius: 3.2 }),
  uplandPoint: defineMarker('Upland sample point', '#ffd23f', { radius: 3.6, outline: TRIANGLE_OUTLINE }),
  undeterminedPoint: defineMarker('Sample point, undetermined', WHITE, { radius: 3.2 }),
  streamPoint: defineMarker('Stream or OHWM point', BLUE, { radius: 3.6, outline: DIAMOND_OUTLINE }),
  observationPoint: defineMarker('Observation point', WHITE, { radius: 3.6, outline: DIAMOND_OUTLINE }),
};

/**
 * @param {object} canvas
 * @param {{symbolId: string, point: number[], rotationDeg?: number}} marker - `rotationDeg` is clockwise
 */
export function drawMarker(canvas, { symbolId, point: [x, y], rotationDeg = SYMBOLS[symbolId].rotationDeg ?? 0 }) {
  const { outline, radius, paint } = SYMBOLS[symbolId];
  if (!outline) {
    canvas.drawCircle({ x, y, radius }, paint);
    return;
  }

  const angleRad = (rotationDeg * Math.PI) / 180;
  const sine = Math.sin(angleRad);
  const cosine = Math.cos(angleRad);
  const ring = outline.map(([right, down]) => [x + right * cosine - down * sine, y + right * sine + down * cosine]);
  canvas.drawPolygon([ring], paint);
}

/** Draws the legend's sample of the symbol `symbolId` on `canvas`, in `box` (points). */
export function drawSwatch(canvas, symbolId, box) {
  const { type, paint } = SYMBOLS[symbolId];
  const getMidlinePoint = (fraction) => [box.x + box.width * fraction, box.y + box.height / 2];
  if (type === 'area') canvas.drawRectangle(box, paint);
  if (type === 'line') canvas.drawPolyline([getMidlinePoint(0), getMidlinePoint(1)], paint);
  if (type === 'marker') drawMarker(canvas, { symbolId, point: getMidlinePoint(0.5) });
}
