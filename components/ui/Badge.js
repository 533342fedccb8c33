import { StyleSheet, View } from 'react-native';
import { useColors } from '../../hooks/useColors.js';
import { radius, spacing } from '../../theme.js';
import AppText from './AppText.js';
import Icon from './Icon.js';
import { TONES } from './tones.js';

/**
 * @param {object} props
 * @param {string} props.label
 * @param {'neutral'|'success'|'calculated'|'warning'|'error'} [props.tone]
 * @param {string} [props.icon]
 */
export default function Badge({ label, tone = 'neutral', icon, style }) {
  const colors = useColors();
  const { fill, content } = TONES[tone];

  return (
    <View style={[styles.badge, { backgroundColor: colors[fill] }, style]}>
      {icon && <Icon name={icon} color={content} size={14} />}
      <AppText variant="badge" color={content}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: 10,
    paddingVertical: spacing.xs,
    borderRadius: radius.pill,
  },
});
