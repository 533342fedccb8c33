import { useQuery } from '@tanstack/react-query';
import { UPLOAD_TOPICS } from '../db/topics.js';
import { useWorkspace } from './useSession.js';
import { useStoreQuery } from './useStoreQuery.js';

/**
 * - `uploads`: the files that this phone has yet to upload, as `{ id, entity, projectId, uploadState, lastError }`.
 * - `getUploadState(record)`: `pending`, `uploaded` or `failed`. A teammate's file is pending until they upload it.
 * - `ensureLocalFile(entity, record)`: resolves to the file's URI, after downloading it if needed.
 * - `retryUploads()`: resets the failed uploads and syncs.
 *
 * @returns {object} those values, for photos and map layers
 */
export function useFileTransfers() {
  const { engine, ensureLocalFile, store } = useWorkspace();
  const { data: uploads = [] } = useStoreQuery({ key: ['uploads'], topics: UPLOAD_TOPICS, read: store.listUploads });

  function getUploadState(record) {
    if (record.remoteKey) return 'uploaded';
    return uploads.find((upload) => upload.id === record.id)?.uploadState ?? 'pending';
  }

  async function retryUploads() {
    await store.resetFailedUploads();
    return engine.startSync();
  }

  return { uploads, getUploadState, ensureLocalFile, retryUploads };
}

/**
 * @param {'photo'|'mapLayer'} entity
 * @param {object} record
 * @returns {object} a query of the URI of the record's file, which it downloads when it is not on the phone
 */
export function useRecordFile(entity, record) {
  const { ensureLocalFile, userId } = useWorkspace();

  return useQuery({
    queryKey: ['recordFile', userId, record.id, record.remoteKey],
    queryFn: () => ensureLocalFile(entity, record),
    // Keeps the image on screen when its own upload sets `remoteKey`.
    placeholderData: (uri, previousQuery) => (previousQuery?.queryKey.includes(record.id) ? uri : undefined),
    networkMode: 'always',
    retry: false,
  });
}
