/** A vector layer is stored and synced as gzipped GeoJSON, whatever format it was imported from. */
import { bbox } from '@turf/bbox';
import { gunzipSync, gzipSync, strToU8 } from 'fflate';
import { LayerFileError } from './layerErrors.js';
import { MAX_STORED_GEOJSON_BYTES } from './limits.js';
import { normalizeFeatures } from './normalizeFeatures.js';
import { readGeoJson } from './readGeoJson.js';

// A gzip file ends with its uncompressed length.
const GZIP_LENGTH_FIELD_BYTES = 4;

function assertStoredSize(byteCount) {
  if (byteCount > MAX_STORED_GEOJSON_BYTES) {
    throw new LayerFileError('content_too_large', { maxBytes: MAX_STORED_GEOJSON_BYTES });
  }
}

/**
 * @param {object} featureCollection - from readVectorFile
 * @returns {Uint8Array} the layer's file
 */
export function encodeVectorLayer(featureCollection) {
  const jsonBytes = strToU8(JSON.stringify(featureCollection));
  assertStoredSize(jsonBytes.length);
  return gzipSync(jsonBytes, { level: 1 });
}

/**
 * Validates the file again, because it may come from another phone.
 *
 * @param {Uint8Array} bytes - the layer's file
 * @returns {object} a GeoJSON FeatureCollection
 */
export function decodeVectorLayer(bytes) {
  try {
    const view = new DataView(bytes.buffer, bytes.byteOffset, bytes.length);
    assertStoredSize(view.getUint32(bytes.length - GZIP_LENGTH_FIELD_BYTES, true));
    return normalizeFeatures(readGeoJson(gunzipSync(bytes)));
  } catch (error) {
    throw new LayerFileError('damaged_file', { formatName: 'layer file', cause: error });
  }
}

/**
 * @param {object} featureCollection
 * @returns {{bounds: number[], shapeCount: number, polygonCount: number}} fields of the mapLayer record
 */
export function summarizeVectorLayer(featureCollection) {
  return {
    bounds: bbox(featureCollection),
    shapeCount: featureCollection.features.length,
    polygonCount: featureCollection.features.filter(({ geometry }) => geometry.type.endsWith('Polygon')).length,
  };
}
