import { startTransition, useOptimistic, useState } from 'react';
import { StyleSheet, TextInput } from 'react-native';
import { useTheme } from 'react-native-paper';
import { fonts, radius, sizes, spacing } from '../../theme.js';

/**
 * An outlined text input with no visible label; give it an `aria-label`, or use TextField.
 *
 * @param {object} props - and any prop of TextInput, `ref` included
 * @param {boolean} [props.isNumeric] - decimal keypad and monospaced digits
 * @param {boolean} [props.hasError]
 */
export default function Input(props) {
  const { value, isNumeric, hasError, selectTextOnFocus, onChangeText, onFocus, onBlur, style, ...inputProps } = props;
  const { colors, dark } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  const [shownText, showTypedText] = useOptimistic(value);
  // The selection can come after the first keystroke, on Android at the next layout, and the second one then replaces it.
  const hasTextToReplace = !isFocused && value !== '';

  // Inside a Portal, `value` arrives one render late. TextInput would restore the old text meanwhile, which moves the
  // cursor and interrupts the keyboard's composition.
  function handleChangeText(text) {
    if (value !== undefined) startTransition(() => showTypedText(text));
    onChangeText(text);
  }

  function handleFocus(event) {
    setIsFocused(true);
    onFocus?.(event);
  }

  function handleBlur(event) {
    setIsFocused(false);
    onBlur?.(event);
  }

  return (
    <TextInput
      value={shownText}
      selectTextOnFocus={selectTextOnFocus && hasTextToReplace}
      inputMode={isNumeric && !inputProps.keyboardType ? 'decimal' : undefined}
      keyboardAppearance={dark ? 'dark' : 'light'}
      placeholderTextColor={colors.textSecondary}
      cursorColor={colors.primary}
      onChangeText={handleChangeText}
      onFocus={handleFocus}
      onBlur={handleBlur}
      style={[
        styles.input,
        { color: colors.text, backgroundColor: colors.surface, borderColor: colors.outline },
        isNumeric && styles.numeric,
        inputProps.multiline && styles.multiline,
        inputProps.readOnly && { backgroundColor: colors.surfaceVariant, borderColor: colors.border },
        isFocused && [styles.focused, { borderColor: colors.primary, outlineColor: colors.primary }],
        hasError && { borderColor: colors.error, outlineColor: colors.error },
        style,
      ]}
      {...inputProps}
    />
  );
}

const styles = StyleSheet.create({
  input: {
    minHeight: sizes.touchTarget,
    minWidth: 0,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radius.control,
    borderWidth: 1,
    fontFamily: fonts.medium,
    fontSize: 16,
  },
  numeric: { fontFamily: fonts.monoBold, fontSize: 17 },
  multiline: { minHeight: 96, paddingTop: spacing.md, textAlignVertical: 'top' },
  focused: { outlineWidth: 1, outlineStyle: 'solid' },
});
