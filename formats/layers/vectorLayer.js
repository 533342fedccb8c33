/** A vector layer is stored and synced as gzipped GeoJSON, whatever format it was imported from. */
import { bbox } from '@turf/bbox';
import { Gunzip, Gzip, strToU8 } from 'fflate';
import { concatenateChunks, pushChunks } from '../byteChunks.js';
import { LayerFileError } from './layerErrors.js';
import { MAX_STORED_GEOJSON_BYTES } from './limits.js';
import { normalizeFeatures } from './normalizeFeatures.js';
import { readGeoJson } from './readGeoJson.js';

function assertStoredSize(byteCount) {
  if (byteCount > MAX_STORED_GEOJSON_BYTES) {
    throw new LayerFileError('content_too_large', { maxBytes: MAX_STORED_GEOJSON_BYTES });
  }
}

/**
 * @param {object} featureCollection - from readVectorFile
 * @param {() => Promise<void>} [yieldToUi]
 * @returns {Promise<Uint8Array>} the layer's file
 */
export async function encodeVectorLayer(featureCollection, yieldToUi) {
  const jsonBytes = strToU8(JSON.stringify(featureCollection));
  assertStoredSize(jsonBytes.length);

  const chunks = [];
  const compressor = new Gzip({ level: 1 }, (chunk) => chunks.push(chunk));
  await pushChunks(compressor, jsonBytes, yieldToUi);
  return concatenateChunks(chunks);
}

async function decompressLayer(bytes, yieldToUi) {
  const chunks = [];
  let byteCount = 0;
  const decompressor = new Gunzip((chunk) => {
    byteCount += chunk.length;
    assertStoredSize(byteCount);
    chunks.push(chunk);
  });
  await pushChunks(decompressor, bytes, yieldToUi);
  return concatenateChunks(chunks);
}

/**
 * Validates the file again, because it may come from another phone.
 *
 * @param {Uint8Array} bytes - the layer's file
 * @param {() => Promise<void>} [yieldToUi]
 * @returns {Promise<object>} a GeoJSON FeatureCollection
 */
export async function decodeVectorLayer(bytes, yieldToUi) {
  try {
    const features = readGeoJson(await decompressLayer(bytes, yieldToUi));
    return await normalizeFeatures(features, yieldToUi);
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
