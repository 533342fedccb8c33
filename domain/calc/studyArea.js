/** The area of a polygon and the length of a line inside a study area. Its edge counts as inside. */
import { bboxClip } from '@turf/bbox-clip';
import { booleanPointInPolygon } from '@turf/boolean-point-in-polygon';
import { featureCollection, multiPolygon, polygon } from '@turf/helpers';
import { intersect } from '@turf/intersect';
import { groupBy, memoize, sumBy, windowed } from 'es-toolkit';
import { calculateDistanceM, calculateNetAreaM2, MIN_RING_VERTEX_COUNT } from './geometry.js';
import { calculateBounds, hasOverlap, padBounds } from './geometryBounds.js';
import { closeRing, listPolygons, normalizeRing, unwrapCoordinates, unwrapLongitude } from './geometryPositions.js';
import { buildSegmentTree, findIntersection, listIntersections } from './geometrySegments.js';

// About 10 m. Cropping leaves false edges along the crop's bounds, which must stay clear of the measured shape.
const CROP_MARGIN_DEG = 1e-4;

/** Returns closed rings without degenerate holes, or no rings when the outer one is degenerate. */
function normalizePolygon(rings) {
  const normalizedRings = rings.map((ring) => normalizeRing(ring, rings[0][0]?.[0]));
  const validRings = normalizedRings.filter((ring) => ring.length >= MIN_RING_VERTEX_COUNT);
  return validRings[0] === normalizedRings[0] ? validRings.map(closeRing) : [];
}

// Every feature of a project is measured against the same study area.
const listStudyPolygons = memoize(
  (studyArea) =>
    listPolygons(studyArea)
      .map(normalizePolygon)
      .filter((rings) => rings.length > 0)
      .map((rings) => ({ rings, bounds: calculateBounds(rings[0]) })),
  { cache: new WeakMap() },
);

/** Returns the part of `studyArea` around the unwrapped `path`, so that a long corridor clips as fast as a short one. */
function cropStudyArea(studyArea, path) {
  const cropBounds = padBounds(calculateBounds(path), CROP_MARGIN_DEG);

  function cropPolygon({ rings, bounds }) {
    const nearRings = rings.map((ring) => unwrapCoordinates(ring, unwrapLongitude(bounds[0], cropBounds[0])));
    return bboxClip(polygon(nearRings), cropBounds).geometry.coordinates;
  }

  const polygons = listStudyPolygons(studyArea)
    .filter(({ bounds }) => hasOverlap(bounds, cropBounds))
    .map(cropPolygon)
    .filter((rings) => rings.length > 0);
  return { studyShape: multiPolygon(polygons), studyRings: polygons.flat() };
}

/** Returns whether any part of `studyRings` crosses, touches or lies within the polygon `rings`. */
function containsStudyEdge(rings, studyRings) {
  const shape = polygon(rings);
  const trees = rings.map(buildSegmentTree);
  return studyRings.some((studyRing) => {
    const studyTree = buildSegmentTree(studyRing);
    return trees.some((tree) => findIntersection(tree, studyTree)) || booleanPointInPolygon(studyRing[0], shape);
  });
}

/**
 * @param {{coordinates: number[][], holes?: number[][][]}} shape - unclosed rings of `[lon, lat]`
 * @param {object} studyArea - a GeoJSON Polygon or MultiPolygon, whose parts may touch or overlap
 * @returns {number} square meters
 */
export function calculateAreaInsideM2({ coordinates, holes = [] }, studyArea) {
  const rings = normalizePolygon([coordinates, ...holes]);
  if (rings.length === 0) return 0;

  const { studyShape, studyRings } = cropStudyArea(studyArea, rings[0]);
  // Clipping uses arbitrary-precision arithmetic, so it is skipped for a shape that is wholly inside or outside.
  if (!containsStudyEdge(rings, studyRings)) {
    return booleanPointInPolygon(rings[0][0], studyShape) ? calculateNetAreaM2({ coordinates, holes }) : 0;
  }

  const clippedShape = intersect(featureCollection([polygon(rings), studyShape]));
  if (!clippedShape) return 0;
  return sumBy(listPolygons(clippedShape.geometry), ([outerRing, ...innerRings]) =>
    calculateNetAreaM2({ coordinates: outerRing, holes: innerRings }),
  );
}

/** Splits the segment from `start` to `end` at `positions`, and returns the parts as `[start, end]` pairs. */
function splitSegment(start, end, positions) {
  const calculateOffset = (position) => Math.hypot(position[0] - start[0], position[1] - start[1]);
  const endpoints = [start, ...positions, end].sort(
    (first, second) => calculateOffset(first) - calculateOffset(second),
  );
  return windowed(endpoints, 2);
}

function isMidpointInside([start, end], studyShape) {
  return booleanPointInPolygon([(start[0] + end[0]) / 2, (start[1] + end[1]) / 2], studyShape);
}

/**
 * @param {number[][]} coordinates - an open line of `[lon, lat]`, which may leave and re-enter the study area
 * @param {object} studyArea - a GeoJSON Polygon or MultiPolygon, whose parts may touch or overlap
 * @returns {number} meters
 */
export function calculateLengthInsideM(coordinates, studyArea) {
  if (coordinates.length < 2) return 0;

  const line = unwrapCoordinates(coordinates);
  const lineTree = buildSegmentTree(line);
  const { studyShape, studyRings } = cropStudyArea(studyArea, line);
  const intersections = studyRings.flatMap((ring) => listIntersections(lineTree, buildSegmentTree(ring)));
  const intersectionsByIndex = groupBy(intersections, (intersection) => intersection.index);

  let lengthM = 0;
  let isInside = false;
  for (let index = 0; index < line.length - 1; index += 1) {
    const positions = (intersectionsByIndex[index] ?? []).map((intersection) => intersection.position);
    // The line changes sides only at an intersection, which rounding may assign to either segment of a vertex.
    const mayChangeSides = index === 0 || index in intersectionsByIndex || index - 1 in intersectionsByIndex;
    for (const part of splitSegment(line[index], line[index + 1], positions)) {
      if (mayChangeSides) isInside = isMidpointInside(part, studyShape);
      if (isInside) lengthM += calculateDistanceM(...part);
    }
  }
  return lengthM;
}
