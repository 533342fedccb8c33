import { ActivityIndicator, StyleSheet } from 'react-native';
import { useColors } from '../../hooks/useColors.js';
import { useHasLargeText } from '../../hooks/useHasLargeText.js';
import { radius, sizes, spacing } from '../../theme.js';
import AppText from './AppText.js';
import Icon from './Icon.js';
import Touchable from './Touchable.js';

const VARIANT_COLORS = {
  primary: { fill: 'primary', border: 'primary', content: 'onPrimary' },
  outlined: { fill: 'surface', border: 'primary', content: 'primary' },
  danger: { fill: 'surface', border: 'error', content: 'error' },
  text: { content: 'primary' },
};

/**
 * A pill button.
 *
 * @param {object} props - and any prop of Touchable
 * @param {string} props.label
 * @param {'primary'|'outlined'|'danger'|'text'} [props.variant]
 * @param {string} [props.icon]
 * @param {boolean} [props.isBusy] - shows a spinner and ignores presses
 */
export default function Button({ label, variant = 'primary', icon, isBusy = false, disabled, style, ...otherProps }) {
  const colors = useColors();
  const hasLargeText = useHasLargeText();
  const { fill, border, content } = VARIANT_COLORS[variant];
  const colorStyle = { backgroundColor: colors[fill], borderColor: colors[border] ?? 'transparent' };

  return (
    <Touchable
      aria-label={label}
      aria-busy={isBusy}
      disabled={disabled || isBusy}
      style={[styles.button, hasLargeText && styles.narrowPadding, colorStyle, style]}
      {...otherProps}
    >
      {isBusy && <ActivityIndicator color={colors[content]} />}
      {icon && !isBusy && <Icon name={icon} color={content} size={20} />}
      <AppText variant="button" color={content} style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: sizes.button,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xs,
    borderRadius: radius.pill,
    borderWidth: 1.5,
  },
  narrowPadding: { paddingHorizontal: 10 },
  label: { flexShrink: 1, textAlign: 'center' },
});
