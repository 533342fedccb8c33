import { DATASHEET_STATUS_LABELS } from '@sedgeline/domain/records/displayNames.js';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../theme.js';
import Badge from './ui/Badge.js';

const STATUS_BADGE_PROPS = {
  draft: { tone: 'neutral' },
  complete: { tone: 'success', icon: 'check' },
  synced_locked: { tone: 'success', icon: 'lock' },
};

/** A datasheet's status, and its outcome once there is one. */
export default function DatasheetBadges({ status, outcome }) {
  return (
    <View style={styles.badges}>
      {outcome && outcome.tone !== 'undetermined' && <Badge tone="calculated" label={outcome.label} />}
      <Badge label={DATASHEET_STATUS_LABELS[status]} {...STATUS_BADGE_PROPS[status]} />
    </View>
  );
}

const styles = StyleSheet.create({
  badges: { alignItems: 'flex-end', gap: spacing.xs },
});
