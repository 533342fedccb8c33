import { noop } from 'es-toolkit';
import { Zip, ZipDeflate, ZipPassThrough } from 'fflate';
import { concatenateChunks, pushChunks } from './byteChunks.js';
import { splitFileName } from './fileNames.js';

// fflate writes no Zip64 records. The byte limit leaves room below 4 GiB for the central directory.
const MAX_ZIP_BYTE_COUNT = 4_000_000_000;
const MAX_ENTRY_COUNT = 0xffff;
const COMPRESSED_EXTENSIONS = new Set(['jpg', 'pdf', 'xlsx', 'zip']);

class ZipLimitError extends RangeError {
  userMessage = 'This export is larger than one zip file can hold (4 GB). Export the photos of fewer sheets at a time.';
}

function createEntry(path) {
  const isCompressed = COMPRESSED_EXTENSIONS.has(splitFileName(path).extension);
  return isCompressed ? new ZipPassThrough(path) : new ZipDeflate(path, { level: 1 });
}

/**
 * Streams a zip to `write`, so that memory holds only the file that is being added.
 *
 * @param {{write: (bytes: Uint8Array) => Promise<void>, yieldToUi?: Function}} options
 * @returns {{addFile: Function, finish: Function}} await each `addFile(path, bytes)`, then `finish()`
 */
export function createZipWriter({ write, yieldToUi = noop }) {
  const pendingChunks = [];
  let byteCount = 0;
  let entryCount = 0;
  const zip = new Zip((error, chunk) => {
    if (error) throw error;
    if (chunk.length > 0) pendingChunks.push(chunk);
  });

  async function flushChunks() {
    for (const chunk of pendingChunks.splice(0)) {
      byteCount += chunk.length;
      await write(chunk);
    }
  }

  async function addFile(path, bytes) {
    entryCount += 1;
    if (entryCount > MAX_ENTRY_COUNT || byteCount + bytes.length > MAX_ZIP_BYTE_COUNT) {
      throw new ZipLimitError(`entry ${entryCount} of ${bytes.length} bytes does not fit after ${byteCount} bytes`);
    }

    const entry = createEntry(path);
    zip.add(entry);
    await pushChunks(entry, bytes, async () => {
      await flushChunks();
      await yieldToUi();
    });
    await flushChunks();
  }

  async function finish() {
    zip.end();
    await flushChunks();
  }

  return { addFile, finish };
}

/**
 * @param {Array<[string, Uint8Array]>} entries - paths and contents
 * @param {() => Promise<void>} [yieldToUi]
 * @returns {Promise<Uint8Array>} a zip of `entries`, built in memory
 */
export async function buildZip(entries, yieldToUi) {
  const chunks = [];
  const zip = createZipWriter({ write: (chunk) => chunks.push(chunk), yieldToUi });
  for (const [path, bytes] of entries) await zip.addFile(path, bytes);
  await zip.finish();
  return concatenateChunks(chunks);
}
