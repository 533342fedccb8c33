import { useEffect } from 'react';
import DownloadPanel from '../../components/photos/DownloadPanel.js';
import { useMissingPhotos } from '../../components/photos/usePhotoDownload.js';

/** Offers to download the missing `photos`, and calls `onDownloaded` once any of them is on the phone. */
export default function PhotoDownload({ photos, onDownloaded }) {
  const { data: missingPhotos = photos } = useMissingPhotos(photos);
  const hasDownloaded = missingPhotos.length < photos.length;

  useEffect(() => {
    if (hasDownloaded) onDownloaded();
  }, [hasDownloaded, onDownloaded]);

  return <DownloadPanel photos={photos} buttonVariant="outlined" />;
}
