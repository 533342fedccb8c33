import { clamp } from 'es-toolkit';

/**
 * @param {{x: number, y: number}} point - on a plane, as are `start` and `end`
 * @param {{x: number, y: number}} start
 * @param {{x: number, y: number}} end
 * @returns {number} the distance from `point` to the segment from `start` to `end`, in the unit of their coordinates
 */
export function calculateSegmentDistance(point, start, end) {
  const deltaX = end.x - start.x;
  const deltaY = end.y - start.y;
  const lengthSquared = deltaX ** 2 + deltaY ** 2;
  const dotProduct = (point.x - start.x) * deltaX + (point.y - start.y) * deltaY;
  const fraction = lengthSquared === 0 ? 0 : clamp(dotProduct / lengthSquared, 0, 1);
  return Math.hypot(point.x - start.x - fraction * deltaX, point.y - start.y - fraction * deltaY);
}
