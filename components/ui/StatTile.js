import { StyleSheet, View } from 'react-native';
import { useColors } from '../../hooks/useColors.js';
import { radius, spacing } from '../../theme.js';
import AppText from './AppText.js';

const TONES = {
  calculated: { fill: 'secondaryContainer', content: 'secondary' },
  neutral: { fill: 'surfaceVariant', content: 'text' },
};
const EMPHASIZED_TONE = { fill: 'secondary', content: 'onSecondary' };

/**
 * A value under its label. Screen readers read it as "label: value".
 *
 * @param {object} props
 * @param {string} props.label
 * @param {string} props.value
 * @param {boolean} [props.isEmphasized] - filled, for a verdict
 * @param {'calculated'|'neutral'} [props.tone] - neutral for a reading, which the app did not calculate
 */
export default function StatTile({ label, value, isEmphasized = false, tone = 'calculated', style }) {
  const colors = useColors();
  const { fill, content } = isEmphasized ? EMPHASIZED_TONE : TONES[tone];

  return (
    <View accessible aria-label={`${label}: ${value}`} style={[styles.tile, { backgroundColor: colors[fill] }, style]}>
      <AppText variant="badge" color={content} numberOfLines={1} adjustsFontSizeToFit>
        {label}
      </AppText>
      <AppText variant="number" color={content} numberOfLines={1} adjustsFontSizeToFit>
        {value}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { flexGrow: 1, gap: 2, padding: spacing.sm, paddingRight: 2, borderRadius: radius.control },
});
