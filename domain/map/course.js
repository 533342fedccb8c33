import { calculateBearingDeg, calculateDistanceM } from '../calc/geometry.js';
import { formatDistance } from '../calc/units.js';
import { formatBearing } from '../photos/photoLabels.js';

/**
 * @param {number[]} start - `[lon, lat]`
 * @param {number[]} end - `[lon, lat]`
 * @returns {{bearingDeg: number, text: string}} the true bearing, and text such as "420 ft · NE 47° true"
 */
export function describeCourse(start, end) {
  const bearingDeg = calculateBearingDeg(start, end);
  const distance = formatDistance(calculateDistanceM(start, end));
  return { bearingDeg, text: `${distance} · ${formatBearing(bearingDeg)} true` };
}
