import { useQuery } from '@tanstack/react-query';
import { getUserMessage } from '../../hooks/errorMessages.js';
import { getLayerCacheQuery, useLayerContext } from '../../hooks/useLayerCache.js';
import { useFileTransfers } from '../../hooks/useRecordFile.js';
import { useSync } from '../../hooks/useSync.js';

const BADGES = {
  cached: { label: 'Available offline', icon: 'check' },
  downloading: { label: 'Downloading', tone: 'warning', icon: 'cloud-download-outline' },
  notCached: { label: 'Not on this phone', tone: 'error', icon: 'cloud-off-outline' },
  awaitingTeammate: { label: 'Waiting for a teammate to upload', tone: 'warning', icon: 'clock-outline' },
  uploadPending: { label: 'Uploads when you sync', tone: 'warning', icon: 'cloud-upload-outline' },
  uploading: { label: 'Uploading', tone: 'warning', icon: 'cloud-upload-outline' },
  uploadFailed: { label: 'Upload failed', tone: 'error', icon: 'cloud-off-outline' },
};

/**
 * @param {object} layer - a mapLayer record
 * @returns {{badge: object, uploadFraction?: number, failure?: {message: string, retry: Function}}} the state of the
 *   layer's file; `badge` holds the props of a Badge
 */
export function useLayerTransfer(layer) {
  const { uploads, retryUploads } = useFileTransfers();
  const { progress } = useSync();
  const cacheQuery = useQuery(getLayerCacheQuery(useLayerContext(), layer));
  const upload = uploads.find(({ id }) => id === layer.id);

  if (progress?.fileId === layer.id) return { badge: BADGES.uploading, uploadFraction: progress.fileFraction };
  if (upload?.uploadState === 'failed') {
    return { badge: BADGES.uploadFailed, failure: { message: upload.lastError, retry: retryUploads } };
  }
  if (upload) return { badge: BADGES.uploadPending };
  if (cacheQuery.isSuccess) return { badge: BADGES.cached };
  if (!layer.remoteKey) return { badge: BADGES.awaitingTeammate };
  if (cacheQuery.isPending) return { badge: BADGES.downloading };
  return { badge: BADGES.notCached, failure: { message: getUserMessage(cacheQuery.error), retry: cacheQuery.refetch } };
}
