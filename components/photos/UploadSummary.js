import { formatCount } from '@sedgeline/domain/text.js';
import { useMutation } from '@tanstack/react-query';
import { useFileTransfers } from '../../hooks/useRecordFile.js';
import { useSnackbar } from '../../hooks/useSnackbar.js';
import { useSync } from '../../hooks/useSync.js';
import Banner from '../ui/Banner.js';
import ProgressBar from '../ui/ProgressBar.js';

/** The state of this phone's uploads among `photos`: in progress, waiting or failed. Renders nothing without any. */
export default function UploadSummary({ photos }) {
  const { uploads: allUploads, retryUploads } = useFileTransfers();
  const { progress, isOnline } = useSync();
  const showSnackbar = useSnackbar();
  const retry = useMutation({
    mutationFn: retryUploads,
    onSuccess({ outcome, message }) {
      if (outcome === 'failed') showSnackbar({ message });
    },
  });

  const photoIds = new Set(photos.map((photo) => photo.id));
  const uploads = allUploads.filter((upload) => photoIds.has(upload.id));
  const failures = uploads.filter((upload) => upload.uploadState === 'failed');

  if (uploads.length === 0) return null;
  if (progress?.phase === 'upload' && uploads.length > failures.length) {
    const { completedCount, totalCount, fileFraction } = progress;
    return (
      <ProgressBar
        label={`Uploading ${completedCount + 1} of ${totalCount}`}
        fraction={(completedCount + fileFraction) / totalCount}
      />
    );
  }
  if (failures.length === 0) {
    return (
      <Banner
        icon="cloud-upload-outline"
        message={`${formatCount(uploads.length, 'photo is', 'photos are')} only on this phone.`}
        actionLabel={isOnline ? 'Upload' : undefined}
        onAction={() => retry.mutate()}
      />
    );
  }
  return (
    <Banner
      tone="error"
      message={`${formatCount(failures.length, 'photo')} did not upload. ${failures[0].lastError}`}
      actionLabel="Retry"
      onAction={() => retry.mutate()}
    />
  );
}
