import { fromByteArray } from 'base64-js';
import { concatenateChunks } from '../../formats/byteChunks.js';

const trimSlash = (uri) => uri.replace(/\/$/, '');

/**
 * An in-memory fake of `fileSystem`. `setDiskFull(true)` makes every write fail.
 *
 * @param {Map<string, Uint8Array>} [files] - contents by URI
 * @returns {object}
 */
export function createFakeFileSystem(files = new Map()) {
  let isDiskFull = false;

  function listFileUris(uri) {
    if (files.has(uri)) return [uri];
    return [...files.keys()].filter((fileUri) => fileUri.startsWith(`${trimSlash(uri)}/`));
  }

  async function readBytes(uri) {
    if (!files.has(uri)) throw new Error(`ENOENT: ${uri}`);
    return files.get(uri);
  }

  async function writeBytes(uri, bytes) {
    if (isDiskFull) throw new Error('ENOSPC (No space left on device)');
    files.set(uri, new Uint8Array(bytes));
  }

  async function remove(uri) {
    for (const fileUri of listFileUris(uri)) files.delete(fileUri);
  }

  async function copy(sourceUri, destinationUri) {
    const fileUris = listFileUris(sourceUri);
    if (fileUris.length === 0) throw new Error(`sourceUri does not exist: ${sourceUri}`);

    await remove(destinationUri);
    for (const fileUri of fileUris) {
      await writeBytes(trimSlash(destinationUri) + fileUri.slice(trimSlash(sourceUri).length), files.get(fileUri));
    }
  }

  return {
    documentDirectory: 'file:///documents/',
    cacheDirectory: 'file:///cache/',
    readBytes,
    writeBytes,
    remove,
    copy,
    listFileUris,
    exists: async (uri) => listFileUris(uri).length > 0,
    getByteCount: async (uri) => (await readBytes(uri)).length,
    // Browsers read an image's format from its bytes, so one media type serves for all.
    getImageUri: (uri) => (files.has(uri) ? `data:image/jpeg;base64,${fromByteArray(files.get(uri))}` : uri),

    setDiskFull(value) {
      isDiskFull = value;
    },

    async openWriter(uri) {
      const chunks = [];
      await writeBytes(uri, []);
      return {
        async write(bytes) {
          chunks.push(new Uint8Array(bytes));
        },
        close: () => writeBytes(uri, concatenateChunks(chunks)),
      };
    },

    async move(sourceUri, destinationUri) {
      await copy(sourceUri, destinationUri);
      await remove(sourceUri);
    },

    async listNames(directoryUri) {
      const prefixLength = trimSlash(directoryUri).length + 1;
      return [...new Set(listFileUris(directoryUri).map((uri) => uri.slice(prefixLength).split('/')[0]))];
    },
  };
}
