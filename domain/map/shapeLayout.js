/**
 * Chooses and simplifies the shapes of a viewport. A shape is `{ id, isClosed, paths, bounds }`: one open path, or a
 * polygon's closed outer ring followed by its holes.
 */
import { calculateSpanDeg, hasOverlap } from '../calc/geometryBounds.js';
import { calculateViewportBounds, calculateWorldSizePx } from './viewport.js';

export const MAX_SHAPE_COUNT = 300;

// Shapes just outside the viewport are drawn too, so that a short pan reveals no gap.
const VIEWPORT_MARGIN_PX = 200;
const MAX_UNSIMPLIFIED_VERTEX_COUNT = 50;
const SIMPLIFICATION_TOLERANCE_PX = 1;

/**
 * @param {object[]} shapes - in drawing order; those with `isReference` are dropped first, the smallest before others
 * @param {object} viewport
 * @returns {{shapes: object[], omittedCount: number}} at most MAX_SHAPE_COUNT shapes near the viewport, in order
 */
export function selectShapes(shapes, viewport) {
  const viewportBounds = calculateViewportBounds(viewport, VIEWPORT_MARGIN_PX);
  const nearShapes = shapes.filter((shape) => hasOverlap(shape.bounds, viewportBounds));
  if (nearShapes.length <= MAX_SHAPE_COUNT) return { shapes: nearShapes, omittedCount: 0 };

  const selectedShapes = new Set(
    nearShapes
      .map((shape) => ({ shape, rank: shape.isReference ? 1 : 0, spanDeg: calculateSpanDeg(shape.bounds) }))
      .sort((first, second) => first.rank - second.rank || second.spanDeg - first.spanDeg)
      .slice(0, MAX_SHAPE_COUNT)
      .map(({ shape }) => shape),
  );
  return {
    shapes: nearShapes.filter((shape) => selectedShapes.has(shape)),
    omittedCount: nearShapes.length - MAX_SHAPE_COUNT,
  };
}

/**
 * @param {number[][]} path
 * @param {number} zoom
 * @returns {number[][]} `path` for display, with both ends and without the vertices within a pixel of the previous one
 */
export function simplifyPath(path, zoom) {
  if (path.length <= MAX_UNSIMPLIFIED_VERTEX_COUNT) return path;

  const toleranceDeg = (SIMPLIFICATION_TOLERANCE_PX * 360) / calculateWorldSizePx(zoom);
  let previous = path[0];
  const simplifiedPath = [previous];
  for (const position of path.slice(1, -1)) {
    if (Math.abs(position[0] - previous[0]) + Math.abs(position[1] - previous[1]) < toleranceDeg) continue;
    simplifiedPath.push(position);
    previous = position;
  }
  simplifiedPath.push(path.at(-1));
  return simplifiedPath;
}
