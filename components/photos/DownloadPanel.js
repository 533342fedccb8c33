import { formatCount } from '@sedgeline/domain/text.js';
import { partition } from 'es-toolkit';
import { getUserMessage } from '../../hooks/errorMessages.js';
import AppText from '../ui/AppText.js';
import Banner from '../ui/Banner.js';
import Button from '../ui/Button.js';
import ProgressBar from '../ui/ProgressBar.js';
import { useMissingPhotos, usePhotoDownload } from './usePhotoDownload.js';

const formatPhotosAre = (photos) => formatCount(photos.length, 'photo is', 'photos are');

/** Says which of `photos` are available offline, and downloads the others. */
export default function DownloadPanel({ photos, buttonVariant = 'primary' }) {
  const { data: missingPhotos } = useMissingPhotos(photos);
  const { startDownload, cancelDownload, progress, error } = usePhotoDownload();

  if (progress) {
    const { completedCount, totalCount } = progress;
    return (
      <>
        <ProgressBar
          label={`Downloading ${completedCount + 1} of ${totalCount}. Keep this screen open.`}
          fraction={completedCount / totalCount}
        />
        <Button variant="outlined" label="Cancel" onPress={cancelDownload} />
      </>
    );
  }
  if (!missingPhotos) return null;
  if (missingPhotos.length === 0) return <Banner tone="success" message="All these photos are available offline." />;

  const [uploadedPhotos, pendingPhotos] = partition(missingPhotos, (photo) => Boolean(photo.remoteKey));
  return (
    <>
      {pendingPhotos.length > 0 && (
        <Banner message={`${formatPhotosAre(pendingPhotos)} still on another phone, waiting to upload.`} />
      )}
      {uploadedPhotos.length > 0 && (
        <>
          {error && <Banner tone="error" message={getUserMessage(error)} />}
          <AppText variant="caption" color="textSecondary">
            {`${formatPhotosAre(uploadedPhotos)} not available offline.`}
          </AppText>
          <Button
            variant={buttonVariant}
            icon="cloud-download-outline"
            label="Download photos"
            onPress={() => startDownload(uploadedPhotos)}
          />
        </>
      )}
    </>
  );
}
