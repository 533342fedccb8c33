import { StyleSheet } from 'react-native';
import { useColors } from '../../hooks/useColors.js';
import { radius, sizes, spacing } from '../../theme.js';
import AppText from './AppText.js';
import Icon from './Icon.js';
import Touchable from './Touchable.js';

/**
 * Looks like an input and opens a picker.
 *
 * @param {object} props - and any prop of Touchable
 * @param {string} props.label - for screen readers
 * @param {string} [props.valueText] - the current choice
 */
export default function PickerButton({
  label,
  valueText,
  placeholder = 'Choose',
  icon = 'chevron-down',
  hasError,
  ...touchableProps
}) {
  const colors = useColors();
  const colorStyle = { backgroundColor: colors.surface, borderColor: hasError ? colors.error : colors.outline };

  return (
    <Touchable aria-label={label} aria-valuetext={valueText} style={[styles.button, colorStyle]} {...touchableProps}>
      <AppText color={valueText ? 'text' : 'textSecondary'} style={styles.value}>
        {valueText ?? placeholder}
      </AppText>
      <Icon name={icon} color="textSecondary" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radius.control,
    borderWidth: 1,
  },
  value: { flex: 1 },
});
