/**
 * Keeps each map layer usable offline. `context` is `{ fileSystem, openDatabaseFile, createId }` from the services,
 * the user's `userId` and record `store`, and `ensureLocalFile`, which downloads a record's file unless it is cached.
 */
import { createYieldToUi } from '../formats/yielding.js';
import { getTileDirectoryUri, tileMutex, unpackImagery } from './imageryTiles.js';

/**
 * @param {object} context
 * @param {object} layer - a mapLayer record
 * @returns {Promise<string>} the URI of a vector layer's file, or of an imagery layer's tile directory
 */
export async function ensureLayerCached(context, layer) {
  if (layer.kind === 'vector') return context.ensureLocalFile('mapLayer', layer);

  const directoryUri = getTileDirectoryUri(context, layer.id);
  if (await context.fileSystem.exists(directoryUri)) return directoryUri;

  const fileUri = await context.ensureLocalFile('mapLayer', layer);
  await tileMutex.runExclusive(() => unpackImagery(context, { layerId: layer.id, fileUri }));
  return directoryUri;
}

/**
 * @param {object} context
 * @param {string} fileUri - from ensureLayerCached
 * @returns {Promise<object>} the vector layer's GeoJSON FeatureCollection
 */
export async function readLayerShapes(context, fileUri) {
  const { decodeVectorLayer } = await import('../formats/layers/vectorLayer.js');
  return decodeVectorLayer(await context.fileSystem.readBytes(fileUri), createYieldToUi());
}
