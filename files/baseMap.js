import { chunk } from 'es-toolkit';
import { unzipSync } from 'fflate';
import { writeTileDirectory } from './tileStorage.js';

const TILE_BATCH_SIZE = 32;

/**
 * Unpacks the bundled base map on first use, in place of the one from an earlier app version.
 *
 * @param {object} options
 * @param {object} options.fileSystem
 * @param {string} options.version - identifies the archive's contents
 * @param {() => Promise<string>} options.loadArchiveUri - a zip of tiles named "z/x/y"
 * @returns {Promise<string>} the URI of the tile directory
 */
export async function ensureBaseMap({ fileSystem, version, loadArchiveUri }) {
  const parentUri = `${fileSystem.documentDirectory}base-map`;
  const directoryUri = `${parentUri}/${version}`;
  if (await fileSystem.exists(directoryUri)) return directoryUri;

  async function readBatches(onBatch) {
    const archive = await fileSystem.readBytes(await loadArchiveUri());
    const tiles = Object.entries(unzipSync(archive)).map(([path, bytes]) => ({ path, bytes }));
    for (const batch of chunk(tiles, TILE_BATCH_SIZE)) await onBatch(batch);
  }

  await fileSystem.remove(parentUri);
  await writeTileDirectory({ fileSystem, directoryUri, readBatches });
  return directoryUri;
}
