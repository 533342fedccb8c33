import { closeRing, normalizeRing } from '@sedgeline/domain/calc/geometryPositions.js';
import { booleanClockwise } from '@turf/boolean-clockwise';

function orientRing(coordinates, { isClockwise }) {
  const ring = closeRing(normalizeRing(coordinates));
  return booleanClockwise(ring) === isClockwise ? ring : ring.reverse();
}

/**
 * @param {object} feature - a feature record, drawn in either direction
 * @returns {object} a GeoJSON LineString, or a Polygon with a counterclockwise boundary and clockwise inclusions
 */
export function buildFeatureGeometry({ geometryType, coordinates, inclusions }) {
  if (geometryType === 'line') return { type: 'LineString', coordinates };

  const holes = inclusions.map((inclusion) => orientRing(inclusion.coordinates, { isClockwise: true }));
  return { type: 'Polygon', coordinates: [orientRing(coordinates, { isClockwise: false }), ...holes] };
}

/**
 * @param {object} feature - a feature record
 * @returns {object[]} the vertex metadata of its boundary and its inclusions
 */
export function listVertices(feature) {
  return [feature, ...feature.inclusions].flatMap((ring) => ring.vertices);
}
