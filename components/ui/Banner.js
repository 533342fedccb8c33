import { StyleSheet, View } from 'react-native';
import { useColors } from '../../hooks/useColors.js';
import { radius, sizes, spacing } from '../../theme.js';
import AppText from './AppText.js';
import Icon from './Icon.js';
import { TONES } from './tones.js';
import Touchable from './Touchable.js';

/**
 * A message that stays on screen, with an optional action.
 *
 * @param {object} props
 * @param {string} props.message
 * @param {'neutral'|'success'|'calculated'|'warning'|'error'} [props.tone]
 * @param {string} [props.actionLabel]
 * @param {() => void} [props.onAction]
 */
export default function Banner({ message, tone = 'warning', icon, actionLabel, onAction, style }) {
  const colors = useColors();
  const { fill, content, icon: toneIcon } = TONES[tone];

  return (
    <View style={[styles.banner, { backgroundColor: colors[fill] }, style]}>
      <Icon name={icon ?? toneIcon} color={content} size={20} />
      <AppText role="alert" aria-live="polite" variant="caption" color={content} style={styles.message}>
        {message}
      </AppText>
      {actionLabel && (
        <Touchable onPress={onAction} style={styles.action}>
          <AppText variant="button" color={content} style={styles.actionLabel}>
            {actionLabel}
          </AppText>
        </Touchable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    borderRadius: radius.control,
  },
  message: { flex: 1, paddingVertical: spacing.md, fontSize: 14.5 },
  action: { minHeight: sizes.touchTarget, minWidth: sizes.touchTarget, maxWidth: '34%', justifyContent: 'center' },
  actionLabel: { textAlign: 'center', textDecorationLine: 'underline' },
});
