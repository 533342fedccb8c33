import { Semaphore } from 'async-mutex';
import { RecordError } from '../db/RecordError.js';

// A grid of photos asks for all its files at once, which would starve each of them on a slow link.
const MAX_CONCURRENT_DOWNLOADS = 3;

/**
 * @param {{api: object, fileSystem: object, recordFiles: object}} dependencies
 * @returns {(entity: string, record: object) => Promise<string>} resolves to the URI of the record's file, which it
 *   downloads first when it is not on the phone
 */
export function createFileLoader({ api, fileSystem, recordFiles }) {
  const semaphore = new Semaphore(MAX_CONCURRENT_DOWNLOADS);
  const pendingLoads = new Map();

  async function loadFile(entity, { id, remoteKey }) {
    const fileUri = recordFiles.getFileUri(entity, id);
    if (await fileSystem.exists(fileUri)) return fileUri;
    if (!remoteKey) {
      throw new RecordError(
        `${entity} ${id} has no remoteKey`,
        'The phone that added this file has not uploaded it yet.',
      );
    }

    // Only a complete file gets the final name, so an interrupted download is never read as the file.
    const partialUri = `${fileSystem.cacheDirectory}downloads/${id}`;
    try {
      await semaphore.runExclusive(() => api.downloadFile({ entity, id, fileUri: partialUri }));
      await fileSystem.move(partialUri, fileUri);
      return fileUri;
    } finally {
      await fileSystem.remove(partialUri);
    }
  }

  return function ensureLocalFile(entity, record) {
    if (!pendingLoads.has(record.id)) {
      const load = loadFile(entity, record).finally(() => pendingLoads.delete(record.id));
      pendingLoads.set(record.id, load);
    }
    return pendingLoads.get(record.id);
  };
}
