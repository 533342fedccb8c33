/** A feature does not record where it continues off site. That is taken to be at the edge of the study area. */
import { calculateBearingDeg } from '@sedgeline/domain/calc/geometry.js';
import { booleanPointInPolygon } from '@turf/boolean-point-in-polygon';
import { range } from 'es-toolkit';
import { calculateFeetPerDegree } from './mapView.js';

// A boundary that ends this near the edge has reached it.
const EDGE_TOLERANCE_FT = 25;
const MAX_TESTED_EDGE_COUNT = 60;

function isLeavingArea({ position, bearingDeg }, studyArea) {
  const { east, north } = calculateFeetPerDegree(position);
  const bearingRad = (bearingDeg * Math.PI) / 180;
  const positionAhead = [
    position[0] + (EDGE_TOLERANCE_FT * Math.sin(bearingRad)) / east,
    position[1] + (EDGE_TOLERANCE_FT * Math.cos(bearingRad)) / north,
  ];
  return !booleanPointInPolygon(positionAhead, studyArea);
}

function listEndArrows(line) {
  return [
    { position: line[0], bearingDeg: calculateBearingDeg(line[1], line[0]) },
    { position: line.at(-1), bearingDeg: calculateBearingDeg(line.at(-2), line.at(-1)) },
  ];
}

// The ring is counterclockwise, so its outside is on the right.
function listEdgeArrows(ring) {
  const edgeCount = ring.length - 1;
  return range(0, edgeCount, Math.ceil(edgeCount / MAX_TESTED_EDGE_COUNT)).map((index) => {
    const start = ring[index];
    const end = ring[index + 1];
    const position = [(start[0] + end[0]) / 2, (start[1] + end[1]) / 2];
    return { position, bearingDeg: calculateBearingDeg(start, end) + 90 };
  });
}

// Returns the middle item of each run of matching items in a circular list.
function listRunMiddles(items, isMatch) {
  const runs = [[]];
  for (const item of items) {
    if (isMatch(item)) runs.at(-1).push(item);
    else runs.push([]);
  }
  // When every item matches, no run has a middle.
  if (runs.length === 1) return [];

  const joinedRuns = [[...runs.at(-1), ...runs[0]], ...runs.slice(1, -1)];
  return joinedRuns.filter((run) => run.length > 0).map((run) => run[Math.floor(run.length / 2)]);
}

/**
 * @param {object} geometry - from buildFeatureGeometry
 * @param {object} studyArea - a GeoJSON Polygon or MultiPolygon
 * @returns {Array<{position: number[], bearingDeg: number}>} an outward arrow for each part that leaves `studyArea`
 */
export function listOffSiteArrows({ type, coordinates }, studyArea) {
  const isLeaving = (arrow) => isLeavingArea(arrow, studyArea);
  if (type === 'LineString') return listEndArrows(coordinates).filter(isLeaving);
  return listRunMiddles(listEdgeArrows(coordinates[0]), isLeaving);
}
