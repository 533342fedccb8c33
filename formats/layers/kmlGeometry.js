/** Google Earth saves a path or polygon after a single click, so a shape with too few positions is skipped. */
import { isEqual } from 'es-toolkit';
import { LayerFileError } from './layerErrors.js';
import { MIN_CLOSED_RING_LENGTH, MIN_LINE_LENGTH } from './normalizeFeatures.js';
import { listChildren } from './parseXml.js';

const NON_NUMERIC_CHARACTER = /[^\d\s,.eE+-]/;
const SPACE_BESIDE_COMMA = /\s,|,\s/;

function parsePosition(text, separator) {
  const values = text.split(separator);
  return [parseFloat(values[0]), parseFloat(values[1])];
}

// Whitespace separates positions, but some programs also write "lon, lat".
function removeCommaSpaces(text) {
  if (!SPACE_BESIDE_COMMA.test(text)) return text;
  const values = text.split(',');
  return values.map((value) => value.trim()).join(',');
}

function readCoordinates(element) {
  const text = listChildren(element, 'coordinates')[0]?.text ?? '';
  if (NON_NUMERIC_CHARACTER.test(text)) throw new LayerFileError('non_numeric_coordinates');

  const positionTexts = removeCommaSpaces(text).match(/\S+/g) ?? [];
  return positionTexts.map((positionText) => parsePosition(positionText, ','));
}

function isRing(positions) {
  const isClosed = isEqual(positions[0], positions.at(-1));
  return positions.length + (isClosed ? 0 : 1) >= MIN_CLOSED_RING_LENGTH;
}

function readRings(polygon, boundaryName) {
  return listChildren(polygon, boundaryName)
    .flatMap((boundary) => listChildren(boundary, 'LinearRing'))
    .map(readCoordinates)
    .filter(isRing);
}

function readPolygon(polygon) {
  const [outerRing] = readRings(polygon, 'outerBoundaryIs');
  return outerRing ? { type: 'Polygon', coordinates: [outerRing, ...readRings(polygon, 'innerBoundaryIs')] } : null;
}

const createPoint = ([position]) => (position ? { type: 'Point', coordinates: position } : null);

function createLine(positions) {
  return positions.length >= MIN_LINE_LENGTH ? { type: 'LineString', coordinates: positions } : null;
}

function readTrack(track) {
  const positions = listChildren(track, 'coord').map(({ text }) => parsePosition(text.trim(), /\s+/));
  return createLine(positions) ?? createPoint(positions);
}

const GEOMETRY_READERS = new Map([
  ['Point', (point) => createPoint(readCoordinates(point))],
  ['LineString', (line) => createLine(readCoordinates(line))],
  ['LinearRing', (ring) => createLine(readCoordinates(ring))],
  ['Polygon', readPolygon],
  ['Track', readTrack],
  ['MultiGeometry', readGeometryCollection],
  ['MultiTrack', readGeometryCollection],
]);

/**
 * @param {object} element - a Placemark, MultiGeometry or MultiTrack (see parseXml.js)
 * @returns {object} a GeoJSON GeometryCollection of its shapes
 */
export function readGeometryCollection(element) {
  const geometries = element.children.map((child) => GEOMETRY_READERS.get(child.name)?.(child));
  return { type: 'GeometryCollection', geometries: geometries.filter(Boolean) };
}
