import { StyleSheet, View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { contentColumn, sizes, spacing } from '../../theme.js';

/** A screen's padded, scrolling column. It keeps the focused field above the keyboard. Takes ScrollView's props. */
export default function ScrollContent({ children, contentStyle, ...scrollViewProps }) {
  const insets = useSafeAreaInsets();

  return (
    <KeyboardAwareScrollView
      bottomOffset={sizes.keyboardToolbar + spacing.xxl}
      keyboardShouldPersistTaps="handled"
      {...scrollViewProps}
    >
      <View style={[styles.column, { paddingBottom: spacing.xl + insets.bottom }, contentStyle]}>{children}</View>
    </KeyboardAwareScrollView>
  );
}

const styles = StyleSheet.create({
  column: { ...contentColumn, gap: spacing.md, padding: spacing.lg },
});
