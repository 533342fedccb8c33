import { getColorName } from '@sedgeline/domain/calc/soil/colorCharts.js';
import { readMunsellColor } from '@sedgeline/domain/calc/soil/munsell.js';
import { StyleSheet, View } from 'react-native';
import ListRow from '../../../../components/ui/ListRow.js';
import { spacing } from '../../../../theme.js';
import Swatch from '../Swatch.js';

/**
 * A color that opens its editor. Children are controls at its right.
 *
 * @param {object} props
 * @param {string} props.label - for screen readers
 * @param {string} props.notation - possibly invalid or empty
 * @param {string} [props.details] - shown in place of the color's name
 */
export default function ColorRow({ label, notation, details, onPress, children }) {
  const color = readMunsellColor(notation);

  return (
    <View style={styles.row}>
      <ListRow
        aria-label={`${label}: ${notation}`}
        leading={<Swatch color={color} />}
        title={notation || 'No color'}
        subtitle={details || (color && getColorName(color))}
        trailing={null}
        onPress={onPress}
        style={styles.color}
      />
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  color: { flex: 1 },
});
