import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useColors } from '../../hooks/useColors.js';
import { contentColumn, spacing } from '../../theme.js';

/** The bar that holds a screen's main action, clear of the home bar. */
export default function Footer({ children, style }) {
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const barStyle = { backgroundColor: colors.surface, borderTopColor: colors.border, paddingBottom: insets.bottom };

  return (
    <View style={[styles.bar, barStyle]}>
      <View style={[styles.content, style]}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { borderTopWidth: 1 },
  content: { ...contentColumn, gap: spacing.sm, paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
});
