import { keepPreviousData, useIsFetching, useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { downloadPhotos, listMissingPhotos } from '../../files/photoDownloads.js';
import { useServices } from '../../hooks/useServices.js';
import { useWorkspace } from '../../hooks/useSession.js';
import { THUMBNAIL_QUERY_KEY } from './useThumbnail.js';

const MISSING_QUERY_KEY = ['missingPhotos'];

/**
 * @param {object[]} photos
 * @returns {object} a query of those whose file is not on this phone
 */
export function useMissingPhotos(photos) {
  const { fileSystem } = useServices();
  const { store } = useWorkspace();
  // Tiles download the photos that they show, so the files are checked again each time those loads end.
  const isGridIdle = useIsFetching({ queryKey: THUMBNAIL_QUERY_KEY }) === 0;

  return useQuery({
    queryKey: [...MISSING_QUERY_KEY, photos.map((photo) => photo.remoteKey ?? photo.id)],
    queryFn: () => listMissingPhotos({ store, fileSystem }, photos),
    enabled: ({ state }) => state.data === undefined || (isGridIdle && state.data.length > 0),
    placeholderData: keepPreviousData,
    staleTime: 0,
    gcTime: 0,
  });
}

/**
 * Downloads photos until it is canceled or the screen closes.
 *
 * @returns {object} `startDownload(photos)`, `cancelDownload()`, `error`, and `progress`, which is
 *   `{ completedCount, totalCount }` during a download and otherwise null
 */
export function usePhotoDownload() {
  const queryClient = useQueryClient();
  const { ensureLocalFile } = useWorkspace();
  const [completedCount, setCompletedCount] = useState(0);

  const { mutate, reset, variables, isPending, error } = useMutation({
    mutationFn: ({ photos, controller }) =>
      downloadPhotos(photos, { ensureLocalFile, signal: controller.signal, onProgress: setCompletedCount }),
    onSettled() {
      queryClient.invalidateQueries({ queryKey: THUMBNAIL_QUERY_KEY });
      return queryClient.refetchQueries({ queryKey: MISSING_QUERY_KEY });
    },
    meta: { showsOwnError: true },
  });

  // `reset` clears `variables`, so this also aborts on Cancel.
  useEffect(() => () => variables?.controller.abort(), [variables]);

  return {
    startDownload: (photos) => mutate({ photos, controller: new AbortController() }),
    cancelDownload: reset,
    progress: isPending ? { completedCount, totalCount: variables.photos.length } : null,
    error,
  };
}
