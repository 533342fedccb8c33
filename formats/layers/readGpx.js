import { assertShapeCount, MIN_LINE_LENGTH } from './normalizeFeatures.js';
import { getChildTexts, parseXml } from './parseXml.js';

const ATTRIBUTE_NAMES = ['name', 'desc', 'cmt', 'type', 'sym', 'time'];

const readPosition = ({ attributes }) => [parseFloat(attributes.lon), parseFloat(attributes.lat)];

// A receiver that is switched on and off at once leaves a segment of one point.
function createLineGeometry(segments) {
  const lines = segments.filter((segment) => segment.length >= MIN_LINE_LENGTH);
  if (lines.length === 1) return { type: 'LineString', coordinates: lines[0] };
  return { type: 'MultiLineString', coordinates: lines };
}

/**
 * @param {Uint8Array} bytes - a GPX file
 * @param {() => Promise<void>} yieldToUi
 * @returns {Promise<object[]>} a GeoJSON feature for each waypoint, route and track
 */
export async function readGpx(bytes, yieldToUi) {
  const features = [];
  const pendingPositions = [];
  const pendingSegments = [];

  function addFeature(element, geometry) {
    features.push({ geometry, properties: getChildTexts(element, ATTRIBUTE_NAMES) });
    assertShapeCount(features.length);
  }

  const handlers = {
    wpt: (waypoint) => addFeature(waypoint, { type: 'Point', coordinates: readPosition(waypoint) }),
    rtept: (point) => pendingPositions.push(readPosition(point)),
    rte: (route) => addFeature(route, createLineGeometry([pendingPositions.splice(0)])),
    trkpt: (point) => pendingPositions.push(readPosition(point)),
    trkseg: () => pendingSegments.push(pendingPositions.splice(0)),
    trk: (track) => addFeature(track, createLineGeometry(pendingSegments.splice(0))),
  };
  await parseXml(bytes, { formatName: 'GPX', handlers, yieldToUi });
  return features;
}
