import { StyleSheet, View } from 'react-native';
import { useColors } from '../../hooks/useColors.js';
import { describeFix } from '../../location/fixLabels.js';
import { assessAccuracy } from '../../location/fixRules.js';
import { radius, spacing } from '../../theme.js';
import AppText from '../ui/AppText.js';
import Icon from '../ui/Icon.js';
import { TONES } from '../ui/tones.js';

const APPEARANCES = {
  waiting: { tone: 'neutral', icon: 'crosshairs-question' },
  accepted: { tone: 'success', icon: 'crosshairs-gps', suffix: '' },
  missesTarget: { tone: 'warning', icon: 'alert-outline', suffix: ' · misses target' },
  rejected: { tone: 'error', icon: 'alert-circle-outline', suffix: ' · too poor' },
};

/**
 * The source, quality and accuracy of the current fix on one line.
 *
 * @param {object} props
 * @param {object|null} props.fix
 * @param {number|null} [props.accuracyTargetM] - the project's target
 */
export default function FixChip({ fix, accuracyTargetM, style }) {
  const colors = useColors();
  const { tone, icon, suffix } = APPEARANCES[fix ? assessAccuracy(fix.accuracyM, accuracyTargetM) : 'waiting'];
  const { fill, content } = TONES[tone];

  return (
    <View style={[styles.chip, { backgroundColor: colors[fill] }, style]}>
      <Icon name={icon} color={content} size={16} />
      <AppText variant="badge" color={content} style={styles.text}>
        {fix ? describeFix(fix) + suffix : 'Waiting for a position'}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'flex-start',
    maxWidth: '100%',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radius.card,
  },
  text: { flexShrink: 1 },
});
