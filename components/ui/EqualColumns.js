import { Children } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme.js';

/** Lays its children out side by side at equal widths: two buttons, two fields, a row of tiles. */
export default function EqualColumns({ children, style }) {
  return (
    <View style={[styles.row, style]}>
      {Children.toArray(children).map((child) => (
        <View key={child.key} style={styles.column}>
          {child}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.sm },
  column: { flex: 1 },
});
