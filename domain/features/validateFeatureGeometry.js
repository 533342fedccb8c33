/** The geometry rules that the phone applies at Save and the server applies to every pushed feature. */
import { booleanPointInPolygon } from '@turf/boolean-point-in-polygon';
import { polygon } from '@turf/helpers';
import { maxBy, sumBy } from 'es-toolkit';
import { calculateAreaM2, findSelfIntersection, MIN_RING_VERTEX_COUNT } from '../calc/geometry.js';
import { closeRing, isSamePosition, normalizeRing, wrapPosition } from '../calc/geometryPositions.js';
import { buildSegmentTree, findIntersection } from '../calc/geometrySegments.js';
import { MAX_VERTEX_COUNT } from '../records/limits.js';

const MIN_LINE_VERTEX_COUNT = 2;
const MIN_AREA_M2 = 0.1;
// Rounded coordinates give a long collinear ring more than MIN_AREA_M2, so its width is tested too (about 1 cm).
const MIN_WIDTH_DEG = 1e-7;

const MESSAGES = {
  vertex_count_mismatch: 'The flag details do not match the points of this shape.',
  too_many_vertices: 'This shape and its inclusions hold too many points to sync. Remove some, or an inclusion.',
  line_too_few_vertices: 'Add at least 2 points to make this line.',
  too_few_vertices: 'Add at least 3 points to close this boundary.',
  self_intersection: 'The boundary crosses itself. Move or delete a point near the mark.',
  zero_area: 'These points enclose no area. Add or move a point to open the boundary.',
  inclusion_on_line: 'Only a closed boundary can have upland inclusions.',
  inclusion_too_few_vertices: 'Add at least 3 points to close the upland inclusion.',
  inclusion_self_intersection: 'An upland inclusion crosses itself. Move or delete a point near the mark.',
  inclusion_zero_area: 'An upland inclusion encloses no area. Add or move one of its points.',
  inclusion_crosses_boundary: 'An upland inclusion crosses or touches the boundary. Keep it fully inside.',
  inclusion_outside_boundary: 'An upland inclusion lies outside the boundary. Move it inside or remove it.',
  inclusions_overlap: 'Two upland inclusions overlap or touch. Move them apart or draw them as one.',
};

function createProblem(code, position) {
  const problem = { code, message: MESSAGES[code] };
  return position ? { ...problem, position: wrapPosition(position) } : problem;
}

function hasDistinctPositions(coordinates, requiredCount) {
  const distinctPositions = [];
  for (const position of normalizeRing(coordinates)) {
    if (!distinctPositions.some((other) => isSamePosition(other, position))) distinctPositions.push(position);
    if (distinctPositions.length === requiredCount) return true;
  }
  return false;
}

function isCollinear(coordinates) {
  const [origin, ...positions] = normalizeRing(coordinates);
  const offsets = positions.map((position) => [position[0] - origin[0], position[1] - origin[1]]);
  const [axisLon, axisLat] = maxBy(offsets, (offset) => Math.hypot(offset[0], offset[1]));
  const maxCrossProduct = MIN_WIDTH_DEG * Math.hypot(axisLon, axisLat);
  return offsets.every(([lon, lat]) => Math.abs(axisLon * lat - axisLat * lon) < maxCrossProduct);
}

function validateRing(coordinates) {
  if (!hasDistinctPositions(coordinates, MIN_RING_VERTEX_COUNT)) return createProblem('too_few_vertices');
  if (isCollinear(coordinates)) return createProblem('zero_area');

  const position = findSelfIntersection(coordinates);
  if (position) return createProblem('self_intersection', position);
  return calculateAreaM2(coordinates) < MIN_AREA_M2 ? createProblem('zero_area') : null;
}

function indexRing(coordinates, referenceLon) {
  const path = closeRing(normalizeRing(coordinates, referenceLon));
  return { firstPosition: path[0], shape: polygon([path]), tree: buildSegmentTree(path) };
}

/** Valid only for indexed rings whose edges do not intersect. */
function containsRing(outerRing, innerRing) {
  return booleanPointInPolygon(innerRing.firstPosition, outerRing.shape);
}

function validateContainment(inclusion, boundary) {
  const position = findIntersection(inclusion.tree, boundary.tree);
  if (position) return createProblem('inclusion_crosses_boundary', position);
  if (!containsRing(boundary, inclusion)) return createProblem('inclusion_outside_boundary', inclusion.firstPosition);
  return null;
}

function validateSeparation(inclusion, otherInclusions) {
  for (const other of otherInclusions) {
    const position = findIntersection(inclusion.tree, other.tree);
    if (position) return createProblem('inclusions_overlap', position);
    if (containsRing(other, inclusion)) return createProblem('inclusions_overlap', inclusion.firstPosition);
    if (containsRing(inclusion, other)) return createProblem('inclusions_overlap', other.firstPosition);
  }
  return null;
}

function validateInclusions(boundaryCoordinates, inclusions) {
  if (inclusions.length === 0) return null;

  const boundary = indexRing(boundaryCoordinates);
  const validInclusions = [];
  for (const { coordinates } of inclusions) {
    const ringProblem = validateRing(coordinates);
    if (ringProblem) return createProblem(`inclusion_${ringProblem.code}`, ringProblem.position);

    const inclusion = indexRing(coordinates, boundary.firstPosition[0]);
    const problem = validateContainment(inclusion, boundary) ?? validateSeparation(inclusion, validInclusions);
    if (problem) return problem;
    validInclusions.push(inclusion);
  }
  return null;
}

function hasMatchingVertices({ coordinates, vertices = [] }) {
  return vertices.length === 0 || vertices.length === coordinates.length;
}

/**
 * @param {{geometryType: string, coordinates: number[][], vertices?: object[], inclusions?: object[]}} feature
 * @returns {{code: string, message: string, position?: number[]}|null} the first problem, with a user-facing message
 *   and the `[lon, lat]` to mark on the map; null when the geometry is valid
 */
export function validateFeatureGeometry(feature) {
  const { geometryType, coordinates, inclusions = [] } = feature;
  const paths = [feature, ...inclusions];
  if (!paths.every(hasMatchingVertices)) return createProblem('vertex_count_mismatch');
  if (sumBy(paths, (path) => path.coordinates.length) > MAX_VERTEX_COUNT) return createProblem('too_many_vertices');
  if (geometryType === 'polygon') return validateRing(coordinates) ?? validateInclusions(coordinates, inclusions);

  if (inclusions.length > 0) return createProblem('inclusion_on_line');
  return hasDistinctPositions(coordinates, MIN_LINE_VERTEX_COUNT) ? null : createProblem('line_too_few_vertices');
}

/** Returns whether `problem`, a result of validateFeatureGeometry, only means that more vertices are needed. */
export function isIncompleteGeometry(problem) {
  return problem?.code.endsWith('too_few_vertices') ?? false;
}
