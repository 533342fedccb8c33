/** Bounds are `[west, south, east, north]` in degrees. Across the antimeridian, one longitude is beyond ±180. */
import { unwrapLongitude } from './geometryPositions.js';

/** Returns the bounds of the `[lon, lat]` array `positions`, or null when it is empty. */
export function calculateBounds(positions) {
  if (positions.length === 0) return null;

  const referenceLon = positions[0][0];
  let [west, south] = positions[0];
  let [east, north] = positions[0];
  for (const position of positions) {
    const lon = unwrapLongitude(position[0], referenceLon);
    if (lon < west) west = lon;
    if (lon > east) east = lon;
    if (position[1] < south) south = position[1];
    if (position[1] > north) north = position[1];
  }
  return [west, south, east, north];
}

/** Returns the southwest and northeast positions of `bounds`. */
export function listCorners([west, south, east, north]) {
  return [
    [west, south],
    [east, north],
  ];
}

/** Returns the bounds of all `shapes` (each with `bounds`) and `points` (each with `position`), or null for none. */
export function calculateContentBounds({ shapes = [], points = [] }) {
  const corners = shapes.flatMap((shape) => listCorners(shape.bounds));
  return calculateBounds([...corners, ...points.map((point) => point.position)]);
}

/** Returns `bounds` extended by `marginDeg` degrees on each side. */
export function padBounds([west, south, east, north], marginDeg) {
  return [west - marginDeg, south - marginDeg, east + marginDeg, north + marginDeg];
}

/** Returns whether the bounds `first` and `second` overlap. */
export function hasOverlap(first, second) {
  if (first[1] > second[3] || second[1] > first[3]) return false;

  const firstLon = (first[0] + first[2]) / 2;
  const secondLon = unwrapLongitude((second[0] + second[2]) / 2, firstLon);
  return Math.abs(firstLon - secondLon) <= (first[2] - first[0] + second[2] - second[0]) / 2;
}

/** Returns the longer side of `bounds` in degrees. */
export function calculateSpanDeg(bounds) {
  return Math.max(bounds[2] - bounds[0], bounds[3] - bounds[1]);
}
