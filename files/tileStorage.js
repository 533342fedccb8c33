import { delay } from 'es-toolkit';

/**
 * Lets React render and handle a tap on Cancel. File writes resolve without leaving the current task.
 *
 * @param {AbortSignal} [signal]
 * @throws {Error} when `signal` is aborted
 */
export async function yieldUnlessAborted(signal) {
  await delay(0);
  if (signal?.aborted) throw new Error('signal was aborted');
}

/**
 * Fills a temporary directory and renames it at the end. A directory at `directoryUri` is therefore always complete,
 * even when the app is killed or the disk fills.
 *
 * @param {object} options
 * @param {object} options.fileSystem
 * @param {string} options.directoryUri - without a trailing slash
 * @param {(onBatch: Function) => Promise<void>} options.readBatches - awaits `onBatch([{ path, bytes }])` repeatedly
 * @param {(writtenCount: number) => void} [options.onProgress]
 * @param {AbortSignal} [options.signal]
 */
export async function writeTileDirectory({ fileSystem, directoryUri, readBatches, onProgress, signal }) {
  const partialUri = `${directoryUri}.partial`;
  let writtenCount = 0;

  async function writeBatch(tiles) {
    for (const { path, bytes } of tiles) await fileSystem.writeBytes(`${partialUri}/${path}`, bytes);
    writtenCount += tiles.length;
    onProgress?.(writtenCount);
    await yieldUnlessAborted(signal);
  }

  try {
    await fileSystem.remove(partialUri);
    await readBatches(writeBatch);
    await fileSystem.move(partialUri, directoryUri);
  } catch (error) {
    await fileSystem.remove(partialUri);
    throw error;
  }
}
