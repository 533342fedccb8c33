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

function MatrixLines({ matrixColors, texture }) {
  const textureSuffix = texture && ` · ${texture}`;

  return (
    <View style={styles.text}>
      {matrixColors.length === 0 && <Caption>No color{textureSuffix}</Caption>}
      {matrixColors.map(({ color, percent, isPercentCalculated }, index) => (
        <Caption key={index}>
          <AppText variant="number" style={styles.number}>{`${color} `}</AppText>
          {percent !== '' && <Caption isCalculated={isPercentCalculated}>{percent}%</Caption>}
          {index === 0 && textureSuffix}
        </Caption>
      ))}
    </View>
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
        <View style={styles.titleRow}>
          <MatrixLines matrixColors={matrixColors} texture={texture} />
          <AppText variant="number" style={[styles.number, styles.depth]}>
            {depth}
          </AppText>
        </View>
        {redoxFeatures.length === 0 && <Caption>No redox features</Caption>}
        {redoxFeatures.map((feature, index) => (
          <Caption key={index}>
            {describeRedoxFeature(feature)}
            {feature.contrast !== '' && <Caption isCalculated> · {feature.contrast}</Caption>}
          </Caption>
        ))}
        {remarks !== '' && <Caption>{remarks}</Caption>}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.sm, paddingVertical: spacing.md },
  titleRow: { flexDirection: 'row', gap: spacing.sm },
  text: { flex: 1, gap: 2 },
  number: { fontSize: typography.label.fontSize, lineHeight: typography.caption.lineHeight },
  depth: { maxWidth: '30%' },
});
