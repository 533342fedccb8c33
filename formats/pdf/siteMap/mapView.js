/** Projects positions onto a page. Lengths on the page are in points, y grows downward, and true north is up. */
import { calculateDistanceM } from '@sedgeline/domain/calc/geometry.js';
import { unwrapLongitude } from '@sedgeline/domain/calc/geometryPositions.js';
import { convertMetersToFeet } from '@sedgeline/domain/calc/units.js';
import { bboxClip } from '@turf/bbox-clip';

export const POINTS_PER_INCH = 72;

// A scale in feet per inch is one of these times a power of ten.
const SCALE_MULTIPLIERS = [1, 1.2, 1.5, 2, 2.5, 3, 4, 5, 6, 8, 10];
const MIN_FEET_PER_INCH = 20;
// The rest of the frame is left for labels.
const CONTENT_FRACTION = 0.88;
const SAMPLE_STEP_DEG = 0.001;
// Paths are cut outside the frame, where the edges that the cut adds are hidden.
const CLIP_MARGIN = 10;

/** Returns the feet in one degree east and in one degree north at `[lon, lat]`. */
export function calculateFeetPerDegree([lon, lat]) {
  const measureStep = (end) => convertMetersToFeet(calculateDistanceM([lon, lat], end)) / SAMPLE_STEP_DEG;
  return { east: measureStep([lon + SAMPLE_STEP_DEG, lat]), north: measureStep([lon, lat + SAMPLE_STEP_DEG]) };
}

function roundScaleUp(feetPerInch) {
  const magnitude = 10 ** Math.floor(Math.log10(feetPerInch));
  const scales = SCALE_MULTIPLIERS.map((multiplier) => Math.round(multiplier * magnitude));
  return scales.find((scale) => scale >= feetPerInch);
}

/**
 * @param {number[]} bounds - `[west, south, east, north]` of what must be in view
 * @param {{x: number, y: number, width: number, height: number}} frame
 * @returns {object} the view at the largest round scale that fits, with its `frame`, `feetPerInch` and own `bounds`
 */
export function createMapView([west, south, east, north], frame) {
  const centerLon = (west + east) / 2;
  const centerLat = (south + north) / 2;
  const feetPerDegree = calculateFeetPerDegree([centerLon, centerLat]);
  const minFeetPerPoint = Math.max(
    ((east - west) * feetPerDegree.east) / frame.width,
    ((north - south) * feetPerDegree.north) / frame.height,
  );
  const feetPerInch = roundScaleUp(Math.max(MIN_FEET_PER_INCH, (minFeetPerPoint * POINTS_PER_INCH) / CONTENT_FRACTION));
  const scaleX = (feetPerDegree.east * POINTS_PER_INCH) / feetPerInch;
  const scaleY = (feetPerDegree.north * POINTS_PER_INCH) / feetPerInch;
  const centerX = frame.x + frame.width / 2;
  const centerY = frame.y + frame.height / 2;
  const right = frame.x + frame.width;
  const bottom = frame.y + frame.height;
  const lonRadius = frame.width / 2 / scaleX;
  const latRadius = frame.height / 2 / scaleY;
  const clipBox = [frame.x - CLIP_MARGIN, frame.y - CLIP_MARGIN, right + CLIP_MARGIN, bottom + CLIP_MARGIN];

  function projectPosition(position) {
    const offsetLon = unwrapLongitude(position[0], centerLon) - centerLon;
    return [centerX + offsetLon * scaleX, centerY - (position[1] - centerLat) * scaleY];
  }

  function projectAndClip(type, paths) {
    return bboxClip({ type, coordinates: paths.map((path) => path.map(projectPosition)) }, clipBox).geometry;
  }

  return {
    frame,
    feetPerInch,
    bounds: [centerLon - lonRadius, centerLat - latRadius, centerLon + lonRadius, centerLat + latRadius],
    projectPosition,
    containsPoint: ([x, y]) => x >= frame.x && x <= right && y >= frame.y && y <= bottom,

    /** Returns the box on the page of `[west, south, east, north]`. */
    projectBounds(bounds) {
      const [x, y] = projectPosition([bounds[0], bounds[3]]);
      return { x, y, width: (bounds[2] - bounds[0]) * scaleX, height: (bounds[3] - bounds[1]) * scaleY };
    },

    /** Returns what is in view of the closed `rings`, as closed rings. */
    projectRings: (rings) => projectAndClip('Polygon', rings).coordinates,

    /** Returns the pieces of `paths` that are in view. */
    projectLines(paths) {
      const { type, coordinates } = projectAndClip('MultiLineString', paths);
      return type === 'LineString' ? [coordinates] : coordinates;
    },
  };
}
