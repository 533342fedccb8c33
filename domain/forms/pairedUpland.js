import { intersectionBy } from 'es-toolkit';
import { calculateDistanceM } from '../calc/geometry.js';
import { normalizeLabel } from '../labels.js';
import { UPLAND_OUTCOME } from './outcomes.js';

export const UNPAIRED_WETLAND_MESSAGE = 'This wetland point has no paired upland point yet.';

const MAX_PAIR_DISTANCE_M = 100;
// Over 110 m. An export checks every pair of points, and this limit skips most distance calculations.
const MAX_PAIR_LATITUDE_DEG = 0.001;

function isPair(first, second) {
  if (first.resourceNames.length > 0 && second.resourceNames.length > 0) {
    return intersectionBy(first.resourceNames, second.resourceNames, normalizeLabel).length > 0;
  }
  if (Math.abs(first.lat - second.lat) > MAX_PAIR_LATITUDE_DEG) return false;
  return calculateDistanceM([first.lon, first.lat], [second.lon, second.lat]) <= MAX_PAIR_DISTANCE_M;
}

/**
 * @param {object} samplePoint
 * @param {object[]} samplePoints - the project's points, each with its `datasheets` summaries
 * @returns {boolean} whether another point is an upland of the same resource, or within 100 m when either point names
 *   no resource
 */
export function hasPairedUpland(samplePoint, samplePoints) {
  return samplePoints
    .filter((other) => other.id !== samplePoint.id)
    .filter((other) => other.datasheets.some((datasheet) => datasheet.outcome?.label === UPLAND_OUTCOME.label))
    .some((other) => isPair(samplePoint, other));
}
