/**
 * Area, length and bearing on the WGS84 ellipsoid. Positions are `[lon, lat]` in degrees, and rings are unclosed.
 *
 * Turf measures on a sphere of radius R, which differs from GIS by up to 0.6%. Its results are scaled with the
 * ellipsoid's meridional (M) and prime vertical (N) radii of curvature:
 *
 *   area   × M·N / R²                          at the ring's middle latitude
 *   length × sqrt(M²·cos²α + N²·sin²α) / R     for each segment, where α is its bearing
 */
import { area } from '@turf/area';
import { bbox } from '@turf/bbox';
import { bearing } from '@turf/bearing';
import { bearingToAzimuth, degreesToRadians, earthRadius, multiPoint, polygon, radiansToDegrees } from '@turf/helpers';
import { length } from '@turf/length';
import { sumBy } from 'es-toolkit';
import { closeRing, normalizeRing, wrapPosition } from './geometryPositions.js';
import { buildSegmentTree, findRingIntersection } from './geometrySegments.js';

export const MIN_RING_VERTEX_COUNT = 3;

const SEMI_MAJOR_AXIS_M = 6_378_137;
const FLATTENING = 1 / 298.257223563;
const ECCENTRICITY_SQUARED = FLATTENING * (2 - FLATTENING);

/** Returns M / R and N / R at the latitude `lat`. */
function calculateScales(lat) {
  const curvatureTerm = 1 - ECCENTRICITY_SQUARED * Math.sin(degreesToRadians(lat)) ** 2;
  const primeVerticalRadiusM = SEMI_MAJOR_AXIS_M / Math.sqrt(curvatureTerm);
  const meridionalRadiusM = (primeVerticalRadiusM * (1 - ECCENTRICITY_SQUARED)) / curvatureTerm;
  return { northScale: meridionalRadiusM / earthRadius, eastScale: primeVerticalRadiusM / earthRadius };
}

/** Returns the ellipsoidal components of one spherical meter from `start` toward `end`. */
function calculateDirection(start, end) {
  const { northScale, eastScale } = calculateScales((start[1] + end[1]) / 2);
  const bearingRad = degreesToRadians(bearing(start, end));
  return { north: northScale * Math.cos(bearingRad), east: eastScale * Math.sin(bearingRad) };
}

/** Returns the distance in meters between the positions `start` and `end`. */
export function calculateDistanceM(start, end) {
  const { north, east } = calculateDirection(start, end);
  const sphericalLengthM = length({ type: 'LineString', coordinates: [start, end] }, { units: 'meters' });
  return sphericalLengthM * Math.hypot(north, east);
}

/** Returns the bearing from `start` to `end` in degrees clockwise from true north, from 0 to 360. */
export function calculateBearingDeg(start, end) {
  const { north, east } = calculateDirection(start, end);
  return bearingToAzimuth(radiansToDegrees(Math.atan2(east, north)));
}

/** Returns the length in meters of the open line `coordinates`; 0 for fewer than 2 vertices. */
export function calculateLengthM(coordinates) {
  let lengthM = 0;
  for (let index = 1; index < coordinates.length; index += 1) {
    lengthM += calculateDistanceM(coordinates[index - 1], coordinates[index]);
  }
  return lengthM;
}

/** Returns the length in meters of the ring `coordinates`, with its closing edge once it has 3 vertices. */
export function calculatePerimeterM(coordinates) {
  return calculateLengthM(coordinates.length < MIN_RING_VERTEX_COUNT ? coordinates : closeRing(coordinates));
}

/**
 * Rotates the sphere so that `center` is at 0°, 0°. Turf's edges are straight on a cylindrical projection, and follow
 * the shortest path only near the equator: elsewhere a 500 m edge changes the area by up to 0.003%.
 */
function rotateToEquator(ring, center) {
  const sinCenterLat = Math.sin(degreesToRadians(center[1]));
  const cosCenterLat = Math.cos(degreesToRadians(center[1]));
  return ring.map((position) => {
    const lonRad = degreesToRadians(position[0] - center[0]);
    const latRad = degreesToRadians(position[1]);
    const x = Math.cos(latRad) * Math.cos(lonRad);
    const y = Math.cos(latRad) * Math.sin(lonRad);
    const z = Math.sin(latRad);
    const rotatedLonRad = Math.atan2(y, x * cosCenterLat + z * sinCenterLat);
    const rotatedLatRad = Math.asin(z * cosCenterLat - x * sinCenterLat);
    return [radiansToDegrees(rotatedLonRad), radiansToDegrees(rotatedLatRad)];
  });
}

/** Returns the area in square meters of the ring `coordinates`, in either winding; 0 for fewer than 3 vertices. */
export function calculateAreaM2(coordinates) {
  const ring = normalizeRing(coordinates);
  if (ring.length < MIN_RING_VERTEX_COUNT) return 0;

  const [west, south, east, north] = bbox(multiPoint(ring));
  const center = [(west + east) / 2, (south + north) / 2];
  const { northScale, eastScale } = calculateScales(center[1]);
  return area(polygon([closeRing(rotateToEquator(ring, center))])) * northScale * eastScale;
}

/** Returns the area in square meters of the ring `coordinates`, less that of the rings `holes` inside it. */
export function calculateNetAreaM2({ coordinates, holes = [] }) {
  return Math.max(0, calculateAreaM2(coordinates) - sumBy(holes, calculateAreaM2));
}

/**
 * @param {number[][]} coordinates - a ring; consecutive duplicates are ignored
 * @returns {number[]|null} a position where the ring crosses or touches itself, or null
 */
export function findSelfIntersection(coordinates) {
  const ring = normalizeRing(coordinates);
  if (ring.length <= MIN_RING_VERTEX_COUNT) return null;

  const position = findRingIntersection(buildSegmentTree(closeRing(ring)));
  return position && wrapPosition(position);
}
