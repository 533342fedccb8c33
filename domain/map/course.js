import { calculateBearingDeg, calculateDistanceM } from '../calc/geometry.js';
import { formatDistance } from '../calc/units.js';

const COMPASS_POINTS = ['N', 'NE', 'E', 'SE', 'S', 'SW', 'W', 'NW'];

/**
 * @param {number[]} start - `[lon, lat]`
 * @param {number[]} end - `[lon, lat]`
 * @returns {{bearingDeg: number, text: string}} the true bearing, and text such as "420 ft · NE 47° true"
 */
export function describeCourse(start, end) {
  const bearingDeg = calculateBearingDeg(start, end);
  const compassPoint = COMPASS_POINTS[Math.round((bearingDeg / 360) * COMPASS_POINTS.length) % COMPASS_POINTS.length];
  const distance = formatDistance(calculateDistanceM(start, end));
  return { bearingDeg, text: `${distance} · ${compassPoint} ${Math.round(bearingDeg) % 360}° true` };
}
