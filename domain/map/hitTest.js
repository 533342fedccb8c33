/** Finds what a tap selects. Only clusters, and the markers and shapes that have a `target`, can be selected. */
import { booleanPointInPolygon } from '@turf/boolean-point-in-polygon';
import { minBy } from 'es-toolkit';
import { unwrapCoordinates } from '../calc/geometryPositions.js';
import { calculateSpanDeg, hasOverlap } from '../calc/geometryBounds.js';
import { calculateSegmentDistance } from '../calc/segmentDistance.js';
import { isOnLabel } from './markerLayout.js';
import { calculateViewportBounds, createProjection } from './viewport.js';

const MARKER_HIT_RADIUS_PX = 24;
const EDGE_HIT_RADIUS_PX = 16;

function calculateEdgeDistancePx(pixel, shape, projectPosition) {
  let distancePx = Infinity;
  for (const path of shape.paths) {
    const pixels = path.map(projectPosition);
    for (let index = 1; index < pixels.length; index += 1) {
      distancePx = Math.min(distancePx, calculateSegmentDistance(pixel, pixels[index - 1], pixels[index]));
    }
  }
  return distancePx;
}

function findNearest(items, maxDistancePx, calculateDistancePx) {
  const candidates = items
    .map((item) => ({ item, distancePx: calculateDistancePx(item) }))
    .filter((candidate) => candidate.distancePx <= maxDistancePx);
  return minBy(candidates, (candidate) => candidate.distancePx)?.item ?? null;
}

function findMarker(pixel, markers) {
  const candidates = markers.filter((marker) => marker.target ?? marker.cluster);
  const calculateDistancePx = (marker) => Math.hypot(marker.pixel.x - pixel.x, marker.pixel.y - pixel.y);
  const nearestMarker = findNearest(candidates, MARKER_HIT_RADIUS_PX, calculateDistancePx);
  return nearestMarker ?? candidates.find((marker) => isOnLabel(pixel, marker));
}

function containsPosition(shape, position) {
  if (!shape.isClosed) return false;

  const coordinates = shape.paths.map((path) => unwrapCoordinates(path, position[0]));
  return booleanPointInPolygon(position, { type: 'Polygon', coordinates });
}

function findShape(position, shapes, projectPosition) {
  const pixel = projectPosition(position);
  const edgeShape = findNearest(shapes, EDGE_HIT_RADIUS_PX, (shape) =>
    calculateEdgeDistancePx(pixel, shape, projectPosition),
  );
  if (edgeShape) return edgeShape;

  const enclosingShapes = shapes.filter((shape) => containsPosition(shape, position));
  return minBy(enclosingShapes, (shape) => calculateSpanDeg(shape.bounds)) ?? null;
}

/**
 * @param {number[]} position - the tapped `[lon, lat]`
 * @param {{markers: object[], shapes: object[], viewport: object}} scene
 * @returns {object|null} the nearest marker, else the shape with the nearest edge, else the smallest enclosing polygon
 */
export function findTappedItem(position, { markers, shapes, viewport }) {
  const projectPosition = createProjection(viewport);
  const tappedMarker = findMarker(projectPosition(position), markers);
  if (tappedMarker) return tappedMarker;

  const tapViewport = { center: position, zoom: viewport.zoom, width: 0, height: 0 };
  const tapBounds = calculateViewportBounds(tapViewport, EDGE_HIT_RADIUS_PX);
  const nearShapes = shapes.filter((shape) => shape.target && hasOverlap(shape.bounds, tapBounds));
  return findShape(position, nearShapes, projectPosition);
}
