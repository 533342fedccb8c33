import { formatCount, formatTimestamp } from '@sedgeline/domain/text.js';
import { useMutation } from '@tanstack/react-query';
import { formatDistanceStrict } from 'date-fns/formatDistanceStrict';
import { StyleSheet, View } from 'react-native';
import AppText from '../../components/ui/AppText.js';
import Banner from '../../components/ui/Banner.js';
import Button from '../../components/ui/Button.js';
import Card from '../../components/ui/Card.js';
import ProgressBar from '../../components/ui/ProgressBar.js';
import { useFileTransfers } from '../../hooks/useRecordFile.js';
import { useSync, useUnsyncedCount } from '../../hooks/useSync.js';
import { spacing } from '../../theme.js';
import MissingLayersBanner from './MissingLayersBanner.js';

const PHASE_LABELS = { push: 'Sending records', pull: 'Receiving projects', upload: 'Uploading files' };
const OUTCOME_TONES = { synced: 'success', incomplete: 'warning', failed: 'error', canceled: 'neutral' };

function getHeadline({ unsyncedCount, conflictCount, drawingCount }) {
  if (unsyncedCount > 0) return `${formatCount(unsyncedCount, 'record')} only on this phone`;
  if (conflictCount > 0) return `${formatCount(conflictCount, 'conflict')} to review`;
  if (drawingCount > 0) return `${formatCount(drawingCount, 'drawing')} to save`;
  return 'All your work is on the server';
}

function describeClockError(clockErrorMs) {
  const offset = `${formatDistanceStrict(clockErrorMs, 0)} ${clockErrorMs > 0 ? 'ahead' : 'behind'}`;
  return `This phone’s clock is ${offset}. Correct it in the phone’s settings, and check your sampling dates.`;
}

function SyncProgress({ progress }) {
  if (!progress?.totalCount) return <ProgressBar label="Connecting" />;

  const { phase, completedCount, totalCount, fileFraction = 0 } = progress;
  return (
    <ProgressBar
      label={`${PHASE_LABELS[phase]}: ${completedCount} of ${totalCount}`}
      fraction={(completedCount + fileFraction) / totalCount}
    />
  );
}

/** What is unsynced, how the last sync ended or how the current one is going, and the button that starts one. */
export default function SyncSummary({ conflictCount, drawingCount }) {
  const { isSyncing, progress, lastResult, clockErrorMs, startSync, cancelSync } = useSync();
  const { retryUploads } = useFileTransfers();
  const retrying = useMutation({ mutationFn: retryUploads });
  const unsyncedCount = useUnsyncedCount();
  const needsRetry = ['failed', 'incomplete'].includes(lastResult?.outcome);
  // Under a count of unsynced records, the success of an earlier sync would read as if they had been sent.
  const isResultOutdated = lastResult?.outcome === 'synced' && unsyncedCount > 0;

  return (
    <View style={styles.summary}>
      {clockErrorMs !== null && <Banner icon="clock-alert-outline" message={describeClockError(clockErrorMs)} />}
      <Card>
        <View>
          <AppText role="heading" variant="heading">
            {getHeadline({ unsyncedCount, conflictCount, drawingCount })}
          </AppText>
          <AppText variant="caption" color="textSecondary">
            {lastResult ? `Last attempt ${formatTimestamp(lastResult.finishedAt)}` : 'Not synced yet'}
          </AppText>
        </View>
        <Button
          icon="sync"
          label={needsRetry ? 'Retry' : 'Sync now'}
          isBusy={isSyncing}
          onPress={() => (needsRetry ? retrying.mutate() : startSync())}
        />
        {!isSyncing && lastResult && !isResultOutdated && (
          <Banner tone={OUTCOME_TONES[lastResult.outcome]} message={lastResult.message} />
        )}
        {isSyncing && <SyncProgress progress={progress} />}
        {isSyncing && <Button variant="text" label="Cancel sync" onPress={() => cancelSync()} />}
      </Card>
      <MissingLayersBanner />
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { gap: spacing.md },
});
