import { Pressable, StyleSheet } from 'react-native';

/** A Pressable that dims while it is pressed or disabled. Its role is `button` unless another is given. */
export default function Touchable({ role = 'button', disabled, style, ...pressableProps }) {
  // The answers of a locked sheet must stay readable, so a disabled control that holds one is not dimmed.
  const holdsValue = Boolean(pressableProps['aria-checked'] || pressableProps['aria-valuetext']);

  return (
    <Pressable
      role={role}
      disabled={disabled}
      style={({ pressed }) => [style, pressed && styles.pressed, disabled && !holdsValue && styles.disabled]}
      {...pressableProps}
    />
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: 0.65 },
  disabled: { opacity: 0.55 },
});
