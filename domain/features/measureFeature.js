import { calculateLengthM, calculateNetAreaM2, calculatePerimeterM } from '../calc/geometry.js';
import { calculateAreaInsideM2, calculateLengthInsideM } from '../calc/studyArea.js';
import { formatAcres, formatFeet } from '../calc/units.js';

function getRings({ coordinates, inclusions = [] }) {
  return { coordinates, holes: inclusions.map((inclusion) => inclusion.coordinates) };
}

/**
 * @param {{geometryType: string, coordinates: number[][], inclusions?: object[]}} feature
 * @returns {{areaM2: number|null, lengthM: number}} a polygon's area net of inclusions and its outer perimeter, or a
 *   line's length with a null area
 */
export function measureFeature(feature) {
  if (feature.geometryType === 'line') return { areaM2: null, lengthM: calculateLengthM(feature.coordinates) };
  return { areaM2: calculateNetAreaM2(getRings(feature)), lengthM: calculatePerimeterM(feature.coordinates) };
}

/**
 * @param {{geometryType: string, coordinates: number[][], inclusions?: object[]}} feature
 * @param {object|null} studyArea - a GeoJSON Polygon or MultiPolygon
 * @returns {{areaM2: number|null, lengthM: number|null}} a polygon's net area or a line's length inside `studyArea`;
 *   the other value is null, and both are null without a study area
 */
export function measureFeatureInside(feature, studyArea) {
  if (!studyArea) return { areaM2: null, lengthM: null };
  if (feature.geometryType === 'line') {
    return { areaM2: null, lengthM: calculateLengthInsideM(feature.coordinates, studyArea) };
  }
  return { areaM2: calculateAreaInsideM2(getRings(feature), studyArea), lengthM: null };
}

/**
 * @param {{areaM2: number|null, lengthM: number|null}} measurement - a measurement or a stored feature
 * @returns {string} acres for a polygon, feet for a line
 */
export function formatMeasurement({ areaM2 = null, lengthM }) {
  return areaM2 === null ? formatFeet(lengthM) : formatAcres(areaM2);
}
