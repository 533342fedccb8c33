import { formatAcres, formatFeet } from '@sedgeline/domain/calc/units.js';
import { StyleSheet, View } from 'react-native';
import StatTile from '../../../../components/ui/StatTile.js';
import { spacing } from '../../../../theme.js';

/** The draft's live area, length and point count. `session` is from useDraftSession. */
export default function DraftMeasurements({ session }) {
  const { draft, measurement, problem } = session;
  const isPolygon = measurement.areaM2 !== null;
  const points = draft.rings.flat();
  const hasOnlyFlags = points.length > 0 && points.every((point) => point.vertex?.flagNumber);

  return (
    <View style={styles.row}>
      {/* The parts of a crossed ring cancel each other, so its area would mislead. */}
      {isPolygon && (
        <StatTile label="Area" value={problem ? '–' : formatAcres(measurement.areaM2)} style={styles.wideTile} />
      )}
      <StatTile
        label={isPolygon ? 'Perimeter' : 'Length'}
        value={formatFeet(measurement.lengthM)}
        style={styles.wideTile}
      />
      <StatTile label={hasOnlyFlags ? 'Flags' : 'Points'} value={String(points.length)} style={styles.narrowTile} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.sm },
  wideTile: { flexBasis: 0, flexGrow: 2 },
  narrowTile: { flexBasis: 0 },
});
