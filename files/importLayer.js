import { mapLayerSchema } from '@sedgeline/domain/records/schemas.js';
import { splitFileName } from '../formats/fileNames.js';
import { classifyLayerFile, readVectorFile } from '../formats/layers/readLayerFile.js';
import { encodeVectorLayer, summarizeVectorLayer } from '../formats/layers/vectorLayer.js';
import { createYieldToUi } from '../formats/yielding.js';
import { getTileDirectoryUri, tileMutex, unpackImagery } from './imageryTiles.js';
import { yieldUnlessAborted } from './tileStorage.js';

function getLayerName(fileName) {
  const name = splitFileName(fileName).baseName.trim() || fileName;
  return name.slice(0, mapLayerSchema.shape.name.maxLength);
}

async function storeVectorFile({ fileSystem, store }, { layerId, file, signal }) {
  const yieldToUi = createYieldToUi(signal);
  const featureCollection = await readVectorFile(file.name, await fileSystem.readBytes(file.uri), yieldToUi);
  const bytes = await encodeVectorLayer(featureCollection, yieldToUi);
  await fileSystem.writeBytes(store.getFileUri('mapLayer', layerId), bytes);
  return summarizeVectorLayer(featureCollection);
}

async function storeImageryFile(context, { layerId, file, onProgress, signal }) {
  const layerFields = await unpackImagery(context, { layerId, fileUri: file.uri, onProgress, signal });
  await context.fileSystem.move(file.uri, context.store.getFileUri('mapLayer', layerId));
  return layerFields;
}

// The record is created last, so no layer is ever listed without its files.
async function createLayer(context, options) {
  const { fileSystem, store } = context;
  const { layerId, projectId, file, signal } = options;

  // The size is measured here because some Android file providers report none to the picker.
  const kind = classifyLayerFile({ name: file.name, byteCount: await fileSystem.getByteCount(file.uri) });
  const storeFile = kind === 'vector' ? storeVectorFile : storeImageryFile;
  await yieldUnlessAborted(signal);
  const layerFields = await storeFile(context, options);
  await yieldUnlessAborted(signal);

  const name = getLayerName(file.name);
  const byteCount = await fileSystem.getByteCount(store.getFileUri('mapLayer', layerId));
  return store.createRecord('mapLayer', { id: layerId, projectId, name, kind, byteCount, ...layerFields });
}

/**
 * Imports a file as a map layer. A refused, failed or canceled import leaves no record and no file.
 *
 * @param {object} context - see layerCache.js
 * @param {object} options
 * @param {string} options.projectId
 * @param {{uri: string, name: string}} options.file - the picker's temporary copy, which is removed
 * @param {(fraction: number) => void} [options.onProgress] - called for imagery only
 * @param {AbortSignal} [options.signal]
 * @returns {Promise<object>} the mapLayer record
 */
export async function importLayer(context, options) {
  const { fileSystem, store } = context;
  const layerId = context.createId();
  try {
    return await tileMutex.runExclusive(() => createLayer(context, { ...options, layerId }));
  } catch (error) {
    await fileSystem.remove(store.getFileUri('mapLayer', layerId));
    await fileSystem.remove(getTileDirectoryUri(context, layerId));
    throw error;
  } finally {
    await fileSystem.remove(options.file.uri);
  }
}
