import { readLayer } from '@sedgeline/domain/calc/soil/layers.js';
import { describeRedoxFeature, formatSoilLayer } from '@sedgeline/domain/forms/soil/describeSoil.js';
import { StyleSheet, View } from 'react-native';
import AppText from '../../../components/ui/AppText.js';
import { spacing, typography } from '../../../theme.js';
import Swatch from './Swatch.js';

function Caption({ isCalculated = false, children }) {
  return (
    <AppText variant="caption" color={isCalculated ? 'secondary' : 'textSecondary'}>
      {children}
    </AppText>
  );
}

/** One line of the profile table: the layer's colors, redox features, texture and depths. */
export default function LayerSummary({ row }) {
  const layer = readLayer(row);
  const { depth, matrixColors, redoxFeatures, texture, remarks } = formatSoilLayer(row);

  return (
    <View style={styles.row}>
      <Swatch color={layer.dominantColor} spotColors={layer.features.map((feature) => feature.color).filter(Boolean)} />
      <View style={styles.text}>
        {matrixColors.length === 0 && <Caption>{texture ? `No color · ${texture}` : 'No color'}</Caption>}
        {matrixColors.map(({ color, percent, isPercentCalculated }, index) => (
          <Caption key={index}>
            <AppText variant="number" style={styles.number}>
              {color}
            </AppText>
            {percent !== '' && <Caption isCalculated={isPercentCalculated}> {percent}%</Caption>}
            {index === 0 && texture !== '' && ` · ${texture}`}
          </Caption>
        ))}
        {redoxFeatures.length === 0 && <Caption>No redox features</Caption>}
        {redoxFeatures.map((feature, index) => (
          <Caption key={index}>
            {describeRedoxFeature(feature)}
            {feature.contrast !== '' && <Caption isCalculated> · {feature.contrast}</Caption>}
          </Caption>
        ))}
        {remarks !== '' && <Caption>{remarks}</Caption>}
      </View>
      <AppText variant="number" style={[styles.number, styles.depth]}>
        {depth}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, paddingVertical: spacing.md },
  text: { flex: 1, gap: 2 },
  number: { fontSize: typography.label.fontSize, lineHeight: typography.caption.lineHeight },
  depth: { maxWidth: '30%' },
});
