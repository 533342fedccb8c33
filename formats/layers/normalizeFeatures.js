import { isEqual, pickBy, round } from 'es-toolkit';
import { mapWithYields } from '../yielding.js';
import { LayerFileError } from './layerErrors.js';
import { MAX_LAYER_VERTEX_COUNT, MAX_SHAPE_COUNT } from './limits.js';

export const MIN_LINE_LENGTH = 2;
export const MIN_CLOSED_RING_LENGTH = 4;

// A step is about 1 mm.
const STEPS_PER_DEGREE = 1e8;

const roundDegrees = (degrees) => Math.round(degrees * STEPS_PER_DEGREE) / STEPS_PER_DEGREE;

// Each function takes `progress`, { shapeNumber, vertexCount }, to count vertices and to name the shape in an error.
function assertList(list, minLength, progress) {
  if (!Array.isArray(list) || list.length < minLength) throw new LayerFileError('invalid_shape', progress);
}

function normalizePosition(position, progress) {
  assertList(position, 2, progress);
  const lon = position[0];
  const lat = position[1];
  if (!Number.isFinite(lon) || !Number.isFinite(lat)) throw new LayerFileError('invalid_shape', progress);
  if (Math.abs(lon) > 180 || Math.abs(lat) > 90) {
    throw new LayerFileError('not_degrees', { position: [round(lon, 2), round(lat, 2)] });
  }

  progress.vertexCount += 1;
  if (progress.vertexCount > MAX_LAYER_VERTEX_COUNT) {
    throw new LayerFileError('too_many_items', { maxCount: MAX_LAYER_VERTEX_COUNT, itemName: 'vertices' });
  }
  return [roundDegrees(lon), roundDegrees(lat)];
}

function createListNormalizer(normalizeItem, minLength = 1) {
  return (list, progress) => {
    assertList(list, minLength, progress);
    return list.map((item) => normalizeItem(item, progress));
  };
}

const normalizeLine = createListNormalizer(normalizePosition, MIN_LINE_LENGTH);

function normalizeRing(positions, progress) {
  const line = normalizeLine(positions, progress);
  const ring = isEqual(line[0], line.at(-1)) ? line : [...line, line[0]];
  assertList(ring, MIN_CLOSED_RING_LENGTH, progress);
  return ring;
}

const normalizePolygon = createListNormalizer(normalizeRing);

const COORDINATE_NORMALIZERS = new Map([
  ['Point', normalizePosition],
  ['MultiPoint', createListNormalizer(normalizePosition)],
  ['LineString', normalizeLine],
  ['MultiLineString', createListNormalizer(normalizeLine)],
  ['Polygon', normalizePolygon],
  ['MultiPolygon', createListNormalizer(normalizePolygon)],
]);

function listGeometries(geometry, progress) {
  const isEmpty = geometry === null || geometry?.coordinates?.length === 0;
  if (isEmpty) return [];

  if (geometry?.type === 'GeometryCollection') {
    assertList(geometry.geometries, 0, progress);
    return geometry.geometries.flatMap((member) => listGeometries(member, progress));
  }

  const normalizeCoordinates = COORDINATE_NORMALIZERS.get(geometry?.type);
  if (!normalizeCoordinates) throw new LayerFileError('invalid_shape', progress);
  return [{ type: geometry.type, coordinates: normalizeCoordinates(geometry.coordinates, progress) }];
}

const isDisplayable = (value) => ['string', 'number', 'boolean'].includes(typeof value) && value !== '';

/**
 * @param {number} shapeCount
 * @throws {LayerFileError} when `shapeCount` exceeds MAX_SHAPE_COUNT
 */
export function assertShapeCount(shapeCount) {
  if (shapeCount > MAX_SHAPE_COUNT) {
    throw new LayerFileError('too_many_items', { maxCount: MAX_SHAPE_COUNT, itemName: 'shapes' });
  }
}

/**
 * Validates features from any reader and reduces them to what the map draws: two-dimensional positions, closed rings,
 * no empty geometries or geometry collections, and only text, number and boolean attributes.
 *
 * @param {object[]} sourceFeatures - GeoJSON features in degrees
 * @param {() => Promise<void>} [yieldToUi]
 * @returns {Promise<object>} a GeoJSON FeatureCollection with at least one feature
 */
export async function normalizeFeatures(sourceFeatures, yieldToUi) {
  assertShapeCount(sourceFeatures.length);

  const progress = { shapeNumber: 0, vertexCount: 0 };
  function normalizeFeature(feature) {
    progress.shapeNumber += 1;
    const properties = pickBy(feature?.properties ?? {}, isDisplayable);
    return listGeometries(feature?.geometry, progress).map((geometry) => ({ type: 'Feature', properties, geometry }));
  }

  const features = (await mapWithYields(sourceFeatures, normalizeFeature, yieldToUi)).flat();
  assertShapeCount(features.length);
  if (features.length === 0) throw new LayerFileError('no_shapes');
  return { type: 'FeatureCollection', features };
}
