/** Creates the points of a draft, and decides whether a fix is far enough from the previous point. */
import { mapValues, round } from 'es-toolkit';
import { calculateDistanceM } from '../../calc/geometry.js';
import { MAX_VERTEX_COUNT } from '../../records/limits.js';

// Closer spacing records the fix's noise, which inflates lengths and makes the boundary cross itself.
const MIN_WALK_SPACING_M = 1;
const WALK_SPACING_PER_ACCURACY = 1.5;
const MIN_POINT_SPACING_M = 0.15;

// Both are about a millimeter. Further digits are noise, and double the size of a long walk on a slow link.
const DEGREE_DECIMALS = 8;
const METER_DECIMALS = 3;

/** Returns the point for `position`, a `[lon, lat]` that was chosen on the map and has no measured accuracy. */
export function createMapPoint(position) {
  return { position, vertex: { method: 'tap', flagNumber: null } };
}

/** Returns the point for `fix`, recorded while walking. */
export function createWalkPoint({ lon, lat, ...metadata }) {
  const position = [round(lon, DEGREE_DECIMALS), round(lat, DEGREE_DECIMALS)];
  const roundedMetadata = mapValues(metadata, (value) =>
    Number.isFinite(value) ? round(value, METER_DECIMALS) : value,
  );
  return { position, vertex: { ...roundedMetadata, method: 'walk', flagNumber: null } };
}

/** Returns the point for a flag numbered `flagNumber` at `fix`. */
export function createFlagPoint({ lon, lat, ...metadata }, flagNumber) {
  return { position: [lon, lat], vertex: { ...metadata, method: 'flag', flagNumber } };
}

/** Returns the number after the highest flag number in `rings`. */
export function getNextFlagNumber(rings) {
  return rings.flat().reduce((highest, point) => Math.max(highest, point.vertex?.flagNumber ?? 0), 0) + 1;
}

/** Returns whether `fix` is at least max(1 m, 1.5 × its accuracy) from the last point of `ring`. */
export function hasMinWalkSpacing(ring, fix) {
  if (ring.length === 0) return true;

  const spacingM = Math.max(MIN_WALK_SPACING_M, WALK_SPACING_PER_ACCURACY * (fix.accuracyM ?? 0));
  return calculateDistanceM(ring.at(-1).position, [fix.lon, fix.lat]) >= spacingM;
}

/**
 * @param {object[]} ring - a ring of a draft
 * @param {number} index - where the point would be inserted
 * @param {number[]} position - `[lon, lat]`
 * @returns {string|null} the user-facing reason that the point is refused, or null
 */
export function validateInsertion(ring, index, position) {
  if (ring.length >= MAX_VERTEX_COUNT) return 'This shape cannot hold more points. Save it and start another.';

  const neighbors = [ring[index - 1], ring[index]].filter(Boolean);
  const isRepeat = neighbors.some((point) => calculateDistanceM(point.position, position) < MIN_POINT_SPACING_M);
  return isRepeat ? 'There is already a point here. Move to the next one first.' : null;
}
