/** The loose tiles of imagery layers. `context` is described in layerCache.js. */
import { Mutex } from 'async-mutex';
import { getUserDirectoryUri } from './recordFiles.js';
import { writeTileDirectory } from './tileStorage.js';

/** Held while tiles are written or removed, so that cleanup never removes those of an import in progress. */
export const tileMutex = new Mutex();

const getTileRootUri = ({ fileSystem, userId }) => `${getUserDirectoryUri(fileSystem, userId)}/tiles`;

/**
 * @param {object} context
 * @param {string} layerId
 * @returns {string} the URI of the directory that holds the layer's "z/x/y" files
 */
export function getTileDirectoryUri(context, layerId) {
  return `${getTileRootUri(context)}/${layerId}`;
}

/**
 * Validates an MBTiles file and unpacks it. The caller holds `tileMutex`.
 *
 * @param {object} context
 * @param {{layerId: string, fileUri: string, onProgress?: (fraction: number) => void, signal?: AbortSignal}} options
 * @returns {Promise<{minZoom: number, maxZoom: number, bounds: number[]}>} fields of the mapLayer record
 */
export async function unpackImagery(context, { layerId, fileUri, onProgress, signal }) {
  const { inspectMbtiles, readTileBatches } = await import('../formats/layers/mbtiles.js');
  const database = await context.openDatabaseFile(fileUri);
  try {
    const { tileCount, ...layerFields } = await inspectMbtiles(database);
    await writeTileDirectory({
      fileSystem: context.fileSystem,
      directoryUri: getTileDirectoryUri(context, layerId),
      readBatches: (onBatch) => readTileBatches(database, onBatch),
      onProgress: (writtenCount) => onProgress?.(writtenCount / tileCount),
      signal,
    });
    return layerFields;
  } finally {
    await database.closeAsync();
  }
}

/**
 * Removes the tiles of deleted layers and of interrupted imports. A restored layer is unpacked again from its file.
 *
 * @param {object} context
 */
export async function removeUnusedTiles(context) {
  await tileMutex.runExclusive(async () => {
    const layers = await context.store.listRecords('mapLayer');
    const layerIds = new Set(layers.map((layer) => layer.id));
    for (const name of await context.fileSystem.listNames(getTileRootUri(context))) {
      if (!layerIds.has(name)) await context.fileSystem.remove(getTileDirectoryUri(context, name));
    }
  });
}
