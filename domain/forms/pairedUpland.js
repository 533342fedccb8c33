import { intersection } from 'es-toolkit';
import { calculateDistanceM } from '../calc/geometry.js';

const MAX_PAIR_DISTANCE_M = 100;

function isPair(first, second) {
  if (intersection(first.resourceNames, second.resourceNames).length > 0) return true;
  return calculateDistanceM([first.lon, first.lat], [second.lon, second.lat]) <= MAX_PAIR_DISTANCE_M;
}

/**
 * @param {object} samplePoint
 * @param {object[]} samplePoints - the project's points, each with its `datasheets` summaries
 * @returns {boolean} whether another point is an upland, and is within 100 m or documents the same resource
 */
export function hasPairedUpland(samplePoint, samplePoints) {
  return samplePoints
    .filter((other) => other.id !== samplePoint.id)
    .filter((other) => other.datasheets.some((datasheet) => datasheet.outcome?.label === 'Upland'))
    .some((other) => isPair(samplePoint, other));
}
