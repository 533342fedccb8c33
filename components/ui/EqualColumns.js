import { Children } from 'react';
import { StyleSheet, View } from 'react-native';
import { useHasLargeText } from '../../hooks/useHasLargeText.js';
import { spacing } from '../../theme.js';

/**
 * Lays its children out side by side at equal widths: two buttons, two fields, a row of tiles. With large text, a
 * column that needs more width takes it from the others.
 *
 * @param {object} props
 * @param {boolean} [props.isGridRow] - keeps the widths equal at every text size
 */
export default function EqualColumns({ isGridRow = false, children, style }) {
  const hasLargeText = useHasLargeText();
  const columnStyle = hasLargeText && !isGridRow ? styles.fittedColumn : styles.equalColumn;

  return (
    <View style={[styles.row, style]}>
      {Children.toArray(children).map((child) => (
        <View key={child.key} style={columnStyle}>
          {child}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.sm },
  equalColumn: { flex: 1 },
  fittedColumn: { flexGrow: 1, flexShrink: 1 },
});
