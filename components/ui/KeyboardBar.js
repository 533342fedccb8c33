import { StyleSheet, View } from 'react-native';
import { KeyboardToolbar, useKeyboardState } from 'react-native-keyboard-controller';

/** Previous, Next and Done above the keyboard. iOS's numeric keypad has no key that closes it. */
export default function KeyboardBar() {
  const isKeyboardVisible = useKeyboardState((state) => state.isVisible);

  // The toolbar stays mounted below the screen: it enables its arrows from a focus event that precedes the keyboard.
  return (
    <View aria-hidden={!isKeyboardVisible} style={[StyleSheet.absoluteFill, styles.frame]}>
      <KeyboardToolbar />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { overflow: 'hidden', pointerEvents: 'box-none' },
});
