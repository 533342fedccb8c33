import { useLayoutEffect } from 'react';
import { Keyboard, Pressable, StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView, KeyboardToolbar } from 'react-native-keyboard-controller';
import { Portal } from 'react-native-paper';
import Animated, { FadeIn } from 'react-native-reanimated';
import { useBackButton } from '../../hooks/useBackButton.js';
import { useColors } from '../../hooks/useColors.js';
import { sizes } from '../../theme.js';

const FADE_IN = FadeIn.duration(140);

/**
 * Dims the screen under its children, which stay above the keyboard. A tap outside and Android's Back call `onClose`.
 *
 * It uses a Portal because on Android a transparent Modal can open empty beside a Reanimated view, and then swallows
 * every touch.
 */
export default function Overlay({ onClose, style, children }) {
  const colors = useColors();
  useBackButton(onClose);

  // Typing must not go on in a covered input. This runs before the Portal mounts an input that has `autoFocus`.
  useLayoutEffect(() => {
    Keyboard.dismiss();
  }, []);

  return (
    <Portal>
      <Animated.View entering={FADE_IN} aria-modal onAccessibilityEscape={onClose} style={StyleSheet.absoluteFill}>
        {/* The group keeps the keyboard's Previous and Next from reaching the covered inputs. */}
        <KeyboardToolbar.Group style={StyleSheet.absoluteFill}>
          <Pressable
            aria-hidden
            accessible={false}
            onPress={onClose}
            style={[StyleSheet.absoluteFill, { backgroundColor: colors.backdrop }]}
          />
          <KeyboardAvoidingView behavior="padding" keyboardVerticalOffset={sizes.keyboardToolbar} style={styles.layer}>
            <View style={[styles.layer, style]}>{children}</View>
          </KeyboardAvoidingView>
        </KeyboardToolbar.Group>
      </Animated.View>
    </Portal>
  );
}

const styles = StyleSheet.create({
  layer: { flex: 1, pointerEvents: 'box-none' },
});
