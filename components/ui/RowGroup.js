import { Children } from 'react';
import { StyleSheet, View } from 'react-native';
import { useColors } from '../../hooks/useColors.js';
import Card from './Card.js';

/** A card of rows, with a divider between each two. Takes the accessibility props of View. */
export default function RowGroup({ children, ...viewProps }) {
  const colors = useColors();

  return (
    <Card style={styles.group} {...viewProps}>
      {Children.toArray(children).map((row, index) => (
        <View key={row.key} style={index > 0 && { borderTopWidth: 1, borderTopColor: colors.border }}>
          {row}
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  group: { gap: 0, paddingVertical: 0 },
});
