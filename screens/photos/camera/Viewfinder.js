import { formatBearing } from '@sedgeline/domain/photos/photoLabels.js';
import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import FixChip from '../../../components/location/FixChip.js';
import LocationBanner from '../../../components/location/LocationBanner.js';
import Badge from '../../../components/ui/Badge.js';
import EmptyState from '../../../components/ui/EmptyState.js';
import { useColors } from '../../../hooks/useColors.js';
import { useServices } from '../../../hooks/useServices.js';
import { spacing } from '../../../theme.js';

// A device without a back camera, or one that another app holds, reports no error.
const START_TIMEOUT_MS = 8000;

/** The camera's picture under the `fix` and `bearingDeg` that the next photo gets. `ref` is the CameraView's. */
export default function Viewfinder({ ref, fix, bearingDeg, isActive, isReady, onReadyChange }) {
  const colors = useColors();
  const { CameraView } = useServices();
  const [hasFailed, setHasFailed] = useState(false);
  const isStarting = isActive && !isReady && !hasFailed;

  useEffect(() => {
    if (!isStarting) return undefined;

    const timeoutId = setTimeout(() => setHasFailed(true), START_TIMEOUT_MS);
    return () => clearTimeout(timeoutId);
  }, [isStarting]);

  function handleError() {
    onReadyChange(false);
    setHasFailed(true);
  }

  if (hasFailed) {
    return (
      <EmptyState
        icon="camera-off-outline"
        message="The camera is not available. Close any other app that is using it."
        actionLabel="Try again"
        onAction={() => setHasFailed(false)}
      />
    );
  }

  const hasBearing = bearingDeg !== null;
  return (
    <View style={[styles.fill, { backgroundColor: colors.photoBackground }]}>
      <CameraView
        ref={ref}
        isActive={isActive}
        onReadyChange={onReadyChange}
        onError={handleError}
        style={styles.fill}
      />
      <View style={styles.overlay}>
        <View style={styles.readings}>
          <FixChip fix={fix} style={styles.fixChip} />
          <Badge
            icon="compass-outline"
            tone={hasBearing ? 'success' : 'neutral'}
            label={hasBearing ? formatBearing(bearingDeg) : 'No bearing'}
          />
        </View>
        <LocationBanner />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  overlay: { position: 'absolute', top: spacing.md, left: spacing.md, right: spacing.md, gap: spacing.sm },
  readings: { flexDirection: 'row', justifyContent: 'space-between', gap: spacing.sm },
  fixChip: { flexShrink: 1 },
});
