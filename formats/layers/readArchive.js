import { unzipSync } from 'fflate';
import { splitFileName } from '../fileNames.js';
import { LayerFileError } from './layerErrors.js';
import { MAX_VECTOR_BYTES } from './limits.js';

// macOS adds a metadata entry, "__MACOSX/._site.shp", beside each file that it zips.
const MACOS_METADATA_PATH = /(^|[/\\])(__MACOSX[/\\]|\._)/;

/**
 * Unzips the entries that have one of `extensions`. Each entry's size is checked before it is inflated.
 *
 * @param {Uint8Array} bytes - a zip archive
 * @param {string[]} extensions - in lower case, without the dot
 * @returns {Array<{baseName: string, extension: string, bytes: Uint8Array}>} `baseName` includes the directories
 */
export function readArchive(bytes, extensions) {
  let unpackedByteCount = 0;

  function selectEntry({ name, originalSize }) {
    if (MACOS_METADATA_PATH.test(name) || !extensions.includes(splitFileName(name).extension)) return false;

    unpackedByteCount += originalSize;
    if (unpackedByteCount > MAX_VECTOR_BYTES) {
      throw new LayerFileError('content_too_large', { maxBytes: MAX_VECTOR_BYTES });
    }
    return true;
  }

  try {
    const entries = Object.entries(unzipSync(bytes, { filter: selectEntry }));
    return entries.map(([name, entryBytes]) => ({ ...splitFileName(name), bytes: entryBytes }));
  } catch (error) {
    throw error instanceof LayerFileError ? error : new LayerFileError('invalid_archive', { cause: error });
  }
}
