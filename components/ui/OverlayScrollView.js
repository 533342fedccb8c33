import { noop } from 'es-toolkit';
import { useRef } from 'react';
import { ScrollView, View } from 'react-native';
import { spacing } from '../../theme.js';

/**
 * The scrolling body of a sheet or dialog. It keeps the focused input in view when the keyboard shortens it.
 *
 * KeyboardAwareScrollView does not fit here: it assumes that the scroll view stays in place under the keyboard.
 */
export default function OverlayScrollView({ contentStyle, children }) {
  const scrollViewRef = useRef(null);
  const contentRef = useRef(null);
  const focusedInputRef = useRef(null);
  const scrollOffsetRef = useRef(0);

  function revealFocusedInput({ nativeEvent: { layout } }) {
    function scrollToFrame(x, y, width, height) {
      const minOffset = y + height + spacing.md - layout.height;
      if (minOffset > scrollOffsetRef.current) scrollViewRef.current?.scrollTo({ y: minOffset, animated: false });
    }
    focusedInputRef.current?.measureLayout(contentRef.current, scrollToFrame, noop);
  }

  return (
    <ScrollView
      ref={scrollViewRef}
      keyboardShouldPersistTaps="handled"
      onLayout={revealFocusedInput}
      onScroll={({ nativeEvent }) => (scrollOffsetRef.current = nativeEvent.contentOffset.y)}
    >
      <View
        ref={contentRef}
        collapsable={false}
        onFocus={({ target }) => (focusedInputRef.current = target)}
        onBlur={() => (focusedInputRef.current = null)}
        style={contentStyle}
      >
        {children}
      </View>
    </ScrollView>
  );
}
