/** Finds polygons that share area, which the project's totals would count twice. */
import { calculateBounds, hasOverlap } from '../calc/geometryBounds.js';
import { closeRing } from '../calc/geometryPositions.js';
import { SQUARE_METERS_PER_ACRE } from '../calc/units.js';
import { measureFeatureInside } from './measureFeature.js';

// Smaller slivers along a shared edge do not show in a total of three decimals.
const MIN_OVERLAP_M2 = SQUARE_METERS_PER_ACRE / 1000;

/**
 * @param {object[]} features
 * @returns {object[][]} the pairs of polygons whose bounds overlap
 */
export function listOverlapCandidates(features) {
  const polygons = features
    .filter((feature) => feature.geometryType === 'polygon')
    .map((feature) => ({ feature, bounds: calculateBounds(feature.coordinates) }));

  return polygons.flatMap((first, index) =>
    polygons
      .slice(index + 1)
      .filter((second) => hasOverlap(first.bounds, second.bounds))
      .map((second) => [first.feature, second.feature]),
  );
}

/**
 * @param {object[]} pair - two polygon features
 * @returns {{names: string[], areaM2: number}|null} their shared area, or null when it is under 0.001 acre
 */
export function measureOverlap([first, second]) {
  const rings = [second, ...second.inclusions].map((ring) => closeRing(ring.coordinates));
  const { areaM2 } = measureFeatureInside(first, { type: 'Polygon', coordinates: rings });
  return areaM2 < MIN_OVERLAP_M2 ? null : { names: [first.name, second.name], areaM2 };
}
