import { useIsFocused } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import { delay } from 'es-toolkit';
import { writeThumbnail } from '../../files/photoFiles.js';
import { getThumbnailUri } from '../../files/recordFiles.js';
import { useServices } from '../../hooks/useServices.js';
import { useSession, useWorkspace } from '../../hooks/useSession.js';

export const THUMBNAIL_QUERY_KEY = ['thumbnail'];

// A tile that is scrolled past within this time starts no download and no resize.
const SCROLL_DEBOUNCE_MS = 150;

/**
 * @param {object} photo
 * @returns {object} a query of the thumbnail's URI; it downloads a teammate's photo first
 */
export function useThumbnail(photo) {
  const services = useServices();
  const { ensureLocalFile } = useWorkspace();
  const { isOnline } = useSession();
  const isFocused = useIsFocused();

  async function loadThumbnail({ signal }) {
    const thumbnailUri = getThumbnailUri(services.fileSystem, photo.id);
    if (await services.fileSystem.exists(thumbnailUri)) return thumbnailUri;

    await delay(SCROLL_DEBOUNCE_MS, { signal });
    const photoUri = await ensureLocalFile('photo', photo);
    // On a full disk no thumbnail can be written, and the photo itself is shown.
    return writeThumbnail(services, photo.id, photoUri).catch(() => photoUri);
  }

  return useQuery({
    // A failed load runs again when the photo is uploaded, the network returns or the screen regains focus.
    queryKey: [...THUMBNAIL_QUERY_KEY, photo.id, photo.remoteKey, isOnline],
    queryFn: loadThumbnail,
    enabled: isFocused,
    placeholderData: (uri, previousQuery) => (previousQuery?.queryKey.includes(photo.id) ? uri : undefined),
    // The system may empty the cache directory at any time.
    gcTime: 0,
  });
}
