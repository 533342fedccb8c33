/**
 * Writes a page's content stream as text. pdf-lib's drawing methods build and validate an object for each operand,
 * which is too slow without a JIT for pages with hundreds of labels.
 *
 * Lengths are in points. The origin is the page's top left corner, and y grows downward. A color is '#rrggbb'.
 *
 * An operator follows its operands (ISO 32000-1, annex A):
 *
 * - State: `q` save, `Q` restore, `cm` transform, `gs` opacity, `rg` fill color, `RG` stroke color.
 * - Lines: `w` width, `d` dash, `j` join.
 * - Paths: `m` move, `l` line, `c` curve, `re` rectangle, `h` close.
 * - Painting: `S` stroke, `f*` fill, `B*` both, `W n` clip, `Do` image.
 * - Text: `BT` begin, `Td` position, `Tf` font, `Tj` show, `ET` end.
 *
 * @typedef {{x: number, y: number, width: number, height: number}} Box
 * @typedef {{fill?: string, fillOpacity?: number, stroke?: string, lineWidth?: number, dash?: number[]}} Paint
 */
import { memoize } from 'es-toolkit';

export const BLACK = '#000000';
export const DEFAULT_FONT_SIZE = 8;

/**
 * Dark blue, so that a reviewer tells answers from the form's own text. Text of this color goes in a second stream, on
 * top, which lets pages with the same form share the first.
 */
export const ANSWER_COLOR = '#0b2a75';

const DEFAULT_LINE_WIDTH = 0.5;
export const ALIGN_SHIFTS = { left: 0, center: 0.5, right: 1 };
// The control point distance at which four Bézier curves approximate a unit circle.
const CIRCLE_KAPPA = 0.5523;

const roundOperand = (value) => Math.round(value * 100) / 100;

const formatColor = memoize((color) => {
  const channels = color.slice(1).match(/../g);
  return channels.map((channel) => roundOperand(parseInt(channel, 16) / 255)).join(' ');
});

function getPaintOperator({ fill, stroke }) {
  if (!fill) return 'S';
  return stroke ? 'B*' : 'f*';
}

/**
 * @param {{width: number, height: number}} pageSize
 * @param {object} typefaces - by font style
 * @returns {{canvas: object, getContent: Function}} `getContent` returns `{ streams, images, opacities }`
 */
export function createCanvas(pageSize, typefaces) {
  const operators = [];
  const answerOperators = [`${formatColor(ANSWER_COLOR)} rg`];
  const images = {};
  const opacities = {};
  const formatPoint = (x, y) => `${roundOperand(x)} ${roundOperand(pageSize.height - y)}`;
  const formatBox = ({ x, y, width, height }) =>
    `${formatPoint(x, y + height)} ${roundOperand(width)} ${roundOperand(height)} re`;

  function paintPath(path, paint) {
    const { fill, fillOpacity, stroke, lineWidth, dash } = paint;
    operators.push('q');
    if (fill) operators.push(`${formatColor(fill)} rg`);
    if (stroke) operators.push(`${formatColor(stroke)} RG`);
    if (lineWidth) operators.push(`${roundOperand(lineWidth)} w`);
    if (dash) operators.push(`[${dash.join(' ')}] 0 d`);
    if (fillOpacity !== undefined) {
      const name = `opacity${Math.round(fillOpacity * 100)}`;
      opacities[name] = { ca: fillOpacity };
      operators.push(`/${name} gs`);
    }
    operators.push(`${path} ${getPaintOperator(paint)} Q`);
  }

  const canvas = {
    ...pageSize,

    /** Draws one line of text. `y` is its baseline; `x` is its left end, center or right end, according to `align`. */
    drawText(text, { x, y, size = DEFAULT_FONT_SIZE, style = 'regular', align = 'left', color }) {
      const { width, runs } = typefaces[style].shapeText(text);
      if (runs.length === 0) return;

      let operator = `BT ${formatPoint(x - width * size * ALIGN_SHIFTS[align], y)} Td`;
      for (const { fontName, codes } of runs) operator += `/${fontName} ${size} Tf<${codes}>Tj`;
      if (color === ANSWER_COLOR) answerOperators.push(`${operator} ET`);
      else operators.push(color ? `q ${formatColor(color)} rg ${operator} ET Q` : `${operator} ET`);
    },

    /** Draws a thin black line. */
    drawLine(startX, startY, endX, endY) {
      operators.push(`${formatPoint(startX, startY)} m ${formatPoint(endX, endY)} l S`);
    },

    drawRectangle(box, paint = { stroke: BLACK }) {
      paintPath(formatBox(box), paint);
    },

    /** Draws an open line through `points`, each `[x, y]`. */
    drawPolyline(points, paint) {
      paintPath(formatPolyline(points), paint);
    },

    /** Draws closed `rings` of `[x, y]`. A ring inside another is a hole. */
    drawPolygon(rings, paint) {
      paintPath(rings.map((ring) => `${formatPolyline(ring)} h`).join('\n'), paint);
    },

    drawCircle({ x, y, radius }, paint) {
      const handle = radius * CIRCLE_KAPPA;
      const formatOffset = (offsetX, offsetY) => formatPoint(x + offsetX, y + offsetY);
      const path = [
        `${formatOffset(radius, 0)} m`,
        `${formatOffset(radius, handle)} ${formatOffset(handle, radius)} ${formatOffset(0, radius)} c`,
        `${formatOffset(-handle, radius)} ${formatOffset(-radius, handle)} ${formatOffset(-radius, 0)} c`,
        `${formatOffset(-radius, -handle)} ${formatOffset(-handle, -radius)} ${formatOffset(0, -radius)} c`,
        `${formatOffset(handle, -radius)} ${formatOffset(radius, -handle)} ${formatOffset(radius, 0)} c h`,
      ];
      paintPath(path.join(' '), paint);
    },

    /** Stretches an image from `pdf.embedJpeg` over `box`. */
    drawImage(image, { x, y, width, height }) {
      const name = `image${image.ref.objectNumber}`;
      images[name] = image.ref;
      operators.push(
        `q ${roundOperand(width)} 0 0 ${roundOperand(height)} ${formatPoint(x, y + height)} cm /${name} Do Q`,
      );
    },

    /** Calls `draw`, and hides what it draws outside `box`. */
    clipTo(box, draw) {
      operators.push(`q ${formatBox(box)} W n`);
      draw();
      operators.push('Q');
    },
  };

  function formatPolyline(points) {
    return points.map(([x, y], index) => `${formatPoint(x, y)} ${index === 0 ? 'm' : 'l'}`).join('\n');
  }

  // Round line joins, so that a sharp corner of a boundary has no spike.
  operators.push(`${DEFAULT_LINE_WIDTH} w 1 j`);
  const getContent = () => ({
    streams: [operators, answerOperators].map((lines) => `${lines.join('\n')}\n`),
    images,
    opacities,
  });
  return { canvas, getContent };
}
