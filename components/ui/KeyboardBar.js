import { KeyboardToolbar, useKeyboardState } from 'react-native-keyboard-controller';

/** Previous, Next and Done above the keyboard. iOS's numeric keypad has no key that closes it. */
export default function KeyboardBar() {
  const isKeyboardVisible = useKeyboardState((state) => state.isVisible);
  return isKeyboardVisible ? <KeyboardToolbar /> : null;
}
