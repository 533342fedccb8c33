/** Builds test shapes in meters, and measures them with GeographicLib as a reference that is independent of Turf. */
import geographicLib from 'geographiclib-geodesic';
import { DEFAULT_POSITION } from '../fakes/phoneLocation.js';

const { WGS84 } = geographicLib.Geodesic;

/** Where a simulated phone starts. */
export const SITE_ORIGIN = [DEFAULT_POSITION.lon, DEFAULT_POSITION.lat];

/** Returns the `[lon, lat]` that is `eastM` and `northM` meters from `origin`. */
export function buildPosition([eastM, northM], origin = SITE_ORIGIN) {
  const azimuthDeg = (Math.atan2(eastM, northM) * 180) / Math.PI;
  const { lon2, lat2 } = WGS84.Direct(origin[1], origin[0], azimuthDeg, Math.hypot(eastM, northM));
  return [lon2, lat2];
}

/** Returns the `{ lon, lat }` that is `offsetM`, `[east, north]` in meters, from SITE_ORIGIN. */
export function buildLocation(offsetM) {
  const [lon, lat] = buildPosition(offsetM);
  return { lon, lat };
}

/** Converts `text`, pairs of meters east and north of `origin` such as "0,0 20,0 20,20", to positions. */
export function buildPath(text, origin) {
  return text.split(' ').map((pair) => buildPosition(pair.split(',').map(Number), origin));
}

/** Returns the unclosed square of `sideM` meters whose southwest corner is `[west, south]` meters from `origin`. */
export function buildSquare([west, south], sideM, origin) {
  const [east, north] = [west + sideM, south + sideM];
  return buildPath(`${west},${south} ${east},${south} ${east},${north} ${west},${north}`, origin);
}

/** Returns a GeoJSON Polygon of the unclosed `rings`. */
export function buildPolygon(...rings) {
  return { type: 'Polygon', coordinates: rings.map((ring) => [...ring, ring[0]]) };
}

/** Returns the fields of a 100 m square wetland, with `overrides`. */
export function buildFeature(overrides) {
  const coordinates = buildSquare([0, 0], 100);
  const shape = { geometryType: 'polygon', coordinates, vertices: [], inclusions: [] };
  return { name: 'Wetland A', kind: 'wetland_boundary', cowardinClass: null, ...shape, ...overrides };
}

function computeGeodesics(positions, isLine) {
  const accumulator = WGS84.Polygon(isLine);
  for (const [lon, lat] of positions) accumulator.AddPoint(lat, lon);
  return accumulator.Compute(false, true);
}

/** Returns the area of `ring` in square meters. */
export function calculateReferenceAreaM2(ring) {
  return Math.abs(computeGeodesics(ring, false).area);
}

/** Returns the length of the open line `positions` in meters. */
export function calculateReferenceLengthM(positions) {
  return computeGeodesics(positions, true).perimeter;
}

/** Returns the difference of `actual` from `expected` as an unsigned percentage. */
export function calculateErrorPercent(actual, expected) {
  return Math.abs(actual / expected - 1) * 100;
}
