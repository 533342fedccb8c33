import { formatCount } from '@sedgeline/domain/text.js';
import { useMutation } from '@tanstack/react-query';
import { useFileTransfers } from '../../hooks/useRecordFile.js';
import { useSync } from '../../hooks/useSync.js';
import Banner from '../ui/Banner.js';
import ProgressBar from '../ui/ProgressBar.js';

/** The progress of the uploads among `photos`, or their failures with Retry. Renders nothing otherwise. */
export default function UploadSummary({ photos }) {
  const { uploads: allUploads, retryUploads } = useFileTransfers();
  const { progress } = useSync();
  const retry = useMutation({ mutationFn: retryUploads });

  const photoIds = new Set(photos.map((photo) => photo.id));
  const uploads = allUploads.filter((upload) => photoIds.has(upload.id));
  const failures = uploads.filter((upload) => upload.uploadState === 'failed');

  if (progress?.phase === 'upload' && uploads.length > failures.length) {
    const { completedCount, totalCount, fileFraction } = progress;
    return (
      <ProgressBar
        label={`Uploading ${completedCount + 1} of ${totalCount}`}
        fraction={(completedCount + fileFraction) / totalCount}
      />
    );
  }
  if (failures.length === 0) return null;

  return (
    <Banner
      tone="error"
      message={`${formatCount(failures.length, 'photo')} did not upload. ${failures[0].lastError}`}
      actionLabel="Retry"
      onAction={() => retry.mutate()}
    />
  );
}
