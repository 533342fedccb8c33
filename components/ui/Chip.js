import { StyleSheet } from 'react-native';
import { useColors } from '../../hooks/useColors.js';
import { radius, sizes, spacing } from '../../theme.js';
import AppText from './AppText.js';
import Icon from './Icon.js';
import Touchable from './Touchable.js';

/**
 * A one-tap choice. It is a button, or a radio or checkbox when `role` says so.
 *
 * @param {object} props - and any prop of Touchable
 * @param {string} props.label
 * @param {boolean} [props.isSelected]
 * @param {string} [props.icon]
 * @param {boolean} [props.fillsRow] - takes a share of its row's spare width in place of most of its padding
 */
export default function Chip({ label, isSelected, icon, fillsRow = false, style, ...touchableProps }) {
  const colors = useColors();
  const contentColor = isSelected ? 'onPrimary' : 'text';
  const colorStyle = isSelected
    ? { backgroundColor: colors.primary, borderColor: colors.primary }
    : { backgroundColor: colors.surface, borderColor: colors.outline };

  return (
    <Touchable
      aria-label={label}
      aria-checked={isSelected}
      style={[styles.chip, fillsRow && styles.filling, colorStyle, style]}
      {...touchableProps}
    >
      {icon && <Icon name={icon} color={contentColor} size={18} />}
      <AppText variant="label" color={contentColor} style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  chip: {
    minHeight: sizes.touchTarget,
    minWidth: sizes.touchTarget,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: radius.control,
    borderWidth: 1,
  },
  filling: { flexGrow: 1, flexShrink: 1, paddingHorizontal: 6 },
  label: { flexShrink: 1, textAlign: 'center' },
});
