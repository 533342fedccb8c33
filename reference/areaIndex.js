// An area is one polygon: `{ properties, bbox, rings }`. Each ring is a string of integer steps from vertex to vertex,
// which keeps the asset small and lets a lookup decode only the few areas whose bbox holds the position.
import { calculateSegmentDistance } from '@sedgeline/domain/calc/segmentDistance.js';
import { booleanPointInPolygon } from '@turf/boolean-point-in-polygon';
import { minBy } from 'es-toolkit';

const STEPS_PER_DEGREE = 1000;
const KM_PER_DEGREE = 111.2;
const ORIGIN = { x: 0, y: 0 };

/**
 * @param {number[][]} ring - closed ring of `[lon, lat]`, in degrees
 * @returns {string} comma-separated steps of 0.001 degrees
 */
export function encodeRing(ring) {
  const vertices = ring.map((vertex) => vertex.map((degrees) => Math.round(degrees * STEPS_PER_DEGREE)));
  const steps = vertices.map(([x, y], index) => {
    const [previousX, previousY] = vertices[index - 1] ?? [0, 0];
    return `${x - previousX},${y - previousY}`;
  });
  return steps.join(',');
}

function decodeRing(encodedRing) {
  const steps = JSON.parse(`[${encodedRing}]`);
  const ring = [];
  let x = 0;
  let y = 0;
  for (let index = 0; index < steps.length; index += 2) {
    x += steps[index];
    y += steps[index + 1];
    ring.push([x / STEPS_PER_DEGREE, y / STEPS_PER_DEGREE]);
  }
  return ring;
}

/** Projects a vertex to kilometers east and north of `origin`; accurate only near `origin`. */
function projectVertex([lon, lat], origin) {
  const longitudeScale = Math.cos((origin.lat * Math.PI) / 180);
  return { x: (lon - origin.lon) * longitudeScale * KM_PER_DEGREE, y: (lat - origin.lat) * KM_PER_DEGREE };
}

function measureBoundaryDistanceKm(area, position) {
  let distanceKm = Infinity;
  for (const encodedRing of area.rings) {
    const vertices = decodeRing(encodedRing).map((vertex) => projectVertex(vertex, position));
    for (let index = 1; index < vertices.length; index += 1) {
      distanceKm = Math.min(distanceKm, calculateSegmentDistance(ORIGIN, vertices[index - 1], vertices[index]));
    }
  }
  return distanceKm;
}

function containsPosition(area, { lat, lon }) {
  return booleanPointInPolygon([lon, lat], { type: 'Polygon', coordinates: area.rings.map(decodeRing) });
}

function filterByBbox(areas, { lat, lon }, marginKm) {
  const latMargin = marginKm / KM_PER_DEGREE;
  const lonMargin = latMargin / Math.cos((lat * Math.PI) / 180);
  return areas.filter(
    ({ bbox }) =>
      lon >= bbox.west - lonMargin &&
      lon <= bbox.east + lonMargin &&
      lat >= bbox.south - latMargin &&
      lat <= bbox.north + latMargin,
  );
}

/**
 * Finds the area that contains a position or, failing that, the nearest one.
 *
 * @param {Array<{properties: object, bbox: object, rings: string[]}>} areas
 * @param {{lat: number, lon: number}} position - degrees
 * @param {number} toleranceKm - how far outside an area the position may be
 * @returns {object|null} the area's `properties`
 */
export function findArea(areas, position, toleranceKm) {
  const candidates = filterByBbox(areas, position, toleranceKm);
  const containingArea = candidates.find((area) => containsPosition(area, position));
  if (containingArea) return containingArea.properties;

  const distances = candidates.map((area) => ({ area, distanceKm: measureBoundaryDistanceKm(area, position) }));
  const nearest = minBy(distances, ({ distanceKm }) => distanceKm);
  return nearest && nearest.distanceKm <= toleranceKm ? nearest.area.properties : null;
}
