/**
 * Chooses the markers of a viewport. Native markers are costly, so their number is capped whatever the project's size.
 *
 * A point is `{ id, position, label?, symbol?, overflow? }`. `overflow` says what happens where points are
 * dense: 'cluster' merges them into a count, 'keep' always shows the point, and by default earlier ones hide later ones.
 */
import { groupBy } from 'es-toolkit';
import { wrapPosition } from '../calc/geometryPositions.js';
import { calculateBounds } from '../calc/geometryBounds.js';
import { createProjection } from './viewport.js';

export const MAX_MARKER_COUNT = 200;
export const SYMBOL_FRAME_PX = 28;
const CLUSTER_FRAME_PX = 40;
export const LABEL_FONT_SIZE_PX = 12;
export const LABEL_HEIGHT_PX = 18;

const MAX_UNCLUSTERED_COUNT = 120;
const CLUSTER_CELL_PX = 64;
const THINNING_CELL_PX = 12;
const VIEWPORT_MARGIN_PX = 48;
const SYMBOL_RADIUS_PX = 8;
const MAX_LABEL_LENGTH = 24;
const LABEL_PADDING_PX = 10;
// Labels are monospaced, so their width is known without measuring.
const LABEL_CHARACTER_WIDTH_PX = 0.6 * LABEL_FONT_SIZE_PX;

/** Groups `points` by grid cell, doubling `cellPx` until there are at most `maxGroupCount` groups. */
function groupByCell(points, { zoom, cellPx, maxGroupCount }) {
  // The grid is fixed to the world at a whole zoom level, so that panning does not regroup the points.
  const project = createProjection({ center: [0, 0], zoom: Math.floor(zoom), width: 0, height: 0 });
  const origin = project([-180, 90]);
  const groups = new Map();
  for (const point of points) {
    const { x, y } = project(point.position);
    const cellKey = `${Math.floor((x - origin.x) / cellPx)},${Math.floor((y - origin.y) / cellPx)}`;
    if (!groups.has(cellKey)) groups.set(cellKey, []);
    groups.get(cellKey).push(point);
    if (groups.size > maxGroupCount) return groupByCell(points, { zoom, cellPx: cellPx * 2, maxGroupCount });
  }
  return [...groups.values()];
}

function createCluster(points) {
  const bounds = calculateBounds(points.map((point) => point.position));
  return {
    id: `cluster:${points[0].id}`,
    position: wrapPosition([(bounds[0] + bounds[2]) / 2, (bounds[1] + bounds[3]) / 2]),
    cluster: { pointCount: points.length, bounds },
  };
}

function clusterPoints(points, zoom) {
  if (points.length <= MAX_UNCLUSTERED_COUNT) return points;

  const groups = groupByCell(points, { zoom, cellPx: CLUSTER_CELL_PX, maxGroupCount: MAX_UNCLUSTERED_COUNT });
  return groups.map((group) => (group.length === 1 ? group[0] : createCluster(group)));
}

function selectPoints(points, zoom) {
  const { keep = [], cluster = [], thin = [] } = groupBy(points, (point) => point.overflow ?? 'thin');
  const selectedPoints = [...keep, ...clusterPoints(cluster, zoom)];
  const maxGroupCount = Math.max(1, MAX_MARKER_COUNT - selectedPoints.length);
  const groups = groupByCell(thin, { zoom, cellPx: THINNING_CELL_PX, maxGroupCount });
  return [...selectedPoints, ...groups.map((group) => group[0])];
}

function truncateLabel(label) {
  const characters = [...label];
  return characters.length > MAX_LABEL_LENGTH ? `${characters.slice(0, MAX_LABEL_LENGTH - 1).join('')}…` : label;
}

function calculateLabelWidthPx(label) {
  return label ? Math.ceil(label.length * LABEL_CHARACTER_WIDTH_PX) + LABEL_PADDING_PX : 0;
}

/**
 * @param {{label?: string|null, symbol?: object, cluster?: object}} marker
 * @returns {{width: number, height: number, anchorX: number}} the size of the marker's view in pixels, and the offset
 *   of its position from the left edge; a label is to the right of a symbol, or centered without one
 */
export function calculateMarkerFrame({ label, symbol, cluster }) {
  if (cluster) return { width: CLUSTER_FRAME_PX, height: CLUSTER_FRAME_PX, anchorX: CLUSTER_FRAME_PX / 2 };

  const labelWidth = calculateLabelWidthPx(label);
  if (!symbol) return { width: labelWidth, height: LABEL_HEIGHT_PX, anchorX: labelWidth / 2 };
  return { width: SYMBOL_FRAME_PX + labelWidth, height: SYMBOL_FRAME_PX, anchorX: SYMBOL_FRAME_PX / 2 };
}

function calculateLabelBox({ pixel, label, symbol }) {
  const halfWidth = calculateLabelWidthPx(label) / 2;
  const x = symbol ? pixel.x + SYMBOL_FRAME_PX / 2 + halfWidth : pixel.x;
  return { x, y: pixel.y, halfWidth, halfHeight: LABEL_HEIGHT_PX / 2 };
}

function calculateSymbolBox({ pixel, cluster }) {
  const radius = cluster ? CLUSTER_FRAME_PX / 2 : SYMBOL_RADIUS_PX;
  return { x: pixel.x, y: pixel.y, halfWidth: radius, halfHeight: radius };
}

function hasCollision(first, second) {
  return (
    Math.abs(first.y - second.y) < first.halfHeight + second.halfHeight &&
    Math.abs(first.x - second.x) < first.halfWidth + second.halfWidth
  );
}

/** Returns whether the label of `marker`, a result of layOutMarkers, covers the pixel `{ x, y }`. */
export function isOnLabel(pixel, marker) {
  return Boolean(marker.label) && hasCollision(calculateLabelBox(marker), { ...pixel, halfWidth: 0, halfHeight: 0 });
}

const hasGraphic = (marker) => Boolean(marker.symbol ?? marker.cluster);

function removeCollidingLabels(markers) {
  const occupiedBoxes = markers.filter(hasGraphic).map(calculateSymbolBox);
  return markers.flatMap((marker) => {
    if (!marker.label) return marker;

    const labelBox = calculateLabelBox(marker);
    if (occupiedBoxes.some((box) => hasCollision(box, labelBox))) {
      return hasGraphic(marker) ? { ...marker, label: null } : [];
    }
    occupiedBoxes.push(labelBox);
    return marker;
  });
}

/**
 * @param {object[]} points - most important first
 * @param {object} viewport
 * @returns {object[]} at most MAX_MARKER_COUNT points and clusters (with `cluster: { pointCount, bounds }`),
 *   each with its `pixel`; a label that would cover another marker is null
 */
export function layOutMarkers(points, viewport) {
  const project = createProjection(viewport);
  const visiblePoints = points.filter((point) => {
    const { x, y } = project(point.position);
    return Math.min(x, y, viewport.width - x, viewport.height - y) >= -VIEWPORT_MARGIN_PX;
  });
  const markers = selectPoints(visiblePoints, viewport.zoom).map((point) => ({
    ...point,
    label: point.label ? truncateLabel(point.label) : null,
    pixel: project(point.position),
  }));
  return removeCollidingLabels(markers);
}
