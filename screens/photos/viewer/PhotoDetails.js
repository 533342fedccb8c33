import { formatBearing, formatTakenAt } from '@sedgeline/domain/photos/photoLabels.js';
import { joinDetails } from '@sedgeline/domain/text.js';
import { StyleSheet, View } from 'react-native';
import { UPLOAD_BADGES } from '../../../components/photos/uploadBadges.js';
import UploadSummary from '../../../components/photos/UploadSummary.js';
import AppText from '../../../components/ui/AppText.js';
import Badge from '../../../components/ui/Badge.js';
import { useFileTransfers } from '../../../hooks/useRecordFile.js';
import { formatCoordinates } from '../../../location/fixLabels.js';
import { spacing } from '../../../theme.js';

/** A photo's caption, upload state, time, position and bearing. */
export default function PhotoDetails({ photo }) {
  const { getUploadState } = useFileTransfers();
  const uploadState = getUploadState(photo);
  const position = photo.lat === null || photo.lon === null ? 'No position' : formatCoordinates(photo);
  const bearing = photo.bearingDeg === null ? 'No bearing' : `${formatBearing(photo.bearingDeg)} true`;

  return (
    <>
      <View style={styles.titleRow}>
        <AppText
          variant="label"
          color={photo.caption ? 'text' : 'textSecondary'}
          numberOfLines={5}
          style={styles.caption}
        >
          {photo.caption || 'No caption'}
        </AppText>
        <Badge {...UPLOAD_BADGES[uploadState]} />
      </View>
      <View>
        <AppText variant="caption" color="textSecondary">
          {formatTakenAt(photo)}
        </AppText>
        <AppText selectable variant="caption" color="textSecondary">
          {joinDetails([position, bearing])}
        </AppText>
      </View>
      {uploadState === 'failed' && <UploadSummary photos={[photo]} />}
    </>
  );
}

const styles = StyleSheet.create({
  titleRow: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.sm },
  caption: { flex: 1, alignSelf: 'center' },
});
