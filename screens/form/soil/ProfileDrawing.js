import { getColorName } from '@sedgeline/domain/calc/soil/colorCharts.js';
import { readLayer } from '@sedgeline/domain/calc/soil/layers.js';
import { readSoilLayers } from '@sedgeline/domain/forms/soil/index.js';
import { findDepthError } from '@sedgeline/domain/forms/soil/validateSoil.js';
import { range } from 'es-toolkit';
import { StyleSheet, View } from 'react-native';
import Svg, { G, Line, Path, Rect, Text } from 'react-native-svg';
import { useColors } from '../../../hooks/useColors.js';
import { fonts, spacing, typography } from '../../../theme.js';
import { useFormState } from '../formState.js';
import { getChipColors } from './chipColors.js';

// Lengths are in units of the viewBox.
const WIDTH = 300;
const MARGIN = 8;
const COLUMN = { left: 42, width: 108, height: 112 };
const HEIGHT = COLUMN.height + 2 * MARGIN;
const TICK_LENGTH = 5;
const FONT_SIZE = typography.badge.fontSize;
const BASELINE_OFFSET = FONT_SIZE / 3;
const SPOT_RADIUS = 2;
const MAX_SPOT_COUNT = 200;

const MIN_SCALE_INCHES = 20;
const TICK_INTERVAL_COUNT = 4;
// Steps of the R2 low-discrepancy sequence, which spreads spots evenly and in the same way at every render.
const SPOT_STEPS = { x: 0.754878, y: 0.56984 };

// Spots that together cover about `percent` of the band. `seed` keeps the spots of two colors apart.
function buildSpotsPath({ y, height }, percent, seed) {
  const diameter = 2 * SPOT_RADIUS;
  if (height < diameter) return '';

  const spotCount = Math.ceil((COLUMN.width * height * percent) / 100 / (Math.PI * SPOT_RADIUS ** 2));
  const firstIndex = seed * MAX_SPOT_COUNT + 1;
  const arc = `a${SPOT_RADIUS} ${SPOT_RADIUS} 0 1 0`;
  return range(firstIndex, firstIndex + Math.min(spotCount, MAX_SPOT_COUNT))
    .map((index) => {
      const left = COLUMN.left + ((index * SPOT_STEPS.x) % 1) * (COLUMN.width - diameter);
      const middle = y + SPOT_RADIUS + ((index * SPOT_STEPS.y) % 1) * (height - diameter);
      return `M${left.toFixed(1)} ${middle.toFixed(1)}${arc} ${diameter} 0${arc} -${diameter} 0`;
    })
    .join('');
}

function LayerBand({ layer, scale }) {
  const colors = useColors();
  const { dominantColor } = layer;
  const band = { y: MARGIN + layer.top * scale, height: (layer.bottom - layer.top) * scale };
  const spotEntries = [...layer.matrixColors, ...layer.features].filter(
    ({ color, percent }) => color && percent && color !== dominantColor,
  );

  return (
    <G>
      <Rect x={COLUMN.left} width={COLUMN.width} {...band} fill={getChipColors(dominantColor).fill} />
      {spotEntries.map(({ color, percent }, index) => (
        <Path key={index} d={buildSpotsPath(band, percent, index)} fill={getChipColors(color).fill} />
      ))}
      {band.height >= FONT_SIZE && (
        <Text
          x={COLUMN.left + COLUMN.width + MARGIN}
          y={band.y + band.height / 2 + BASELINE_OFFSET}
          fill={colors.text}
          fontFamily={fonts.medium}
          fontSize={FONT_SIZE}
        >
          {getColorName(dominantColor) ?? dominantColor.notation}
        </Text>
      )}
    </G>
  );
}

function DepthTick({ depth, scale }) {
  const colors = useColors();
  const y = MARGIN + depth * scale;

  return (
    <G>
      <Line x1={COLUMN.left - TICK_LENGTH} x2={COLUMN.left} y1={y} y2={y} stroke={colors.outline} />
      <Text
        x={COLUMN.left - MARGIN}
        y={y + BASELINE_OFFSET}
        textAnchor="end"
        fill={colors.textSecondary}
        fontFamily={fonts.mono}
        fontSize={FONT_SIZE}
      >
        {depth === 0 ? '0 in' : String(depth)}
      </Text>
    </G>
  );
}

const isDrawable = ({ top, bottom, dominantColor }) =>
  dominantColor && top !== null && top >= 0 && bottom > top && !findDepthError(bottom);

/** The profile to scale, with each redox feature as spots that cover its percent. */
export default function ProfileDrawing() {
  const colors = useColors();
  const layers = useFormState(({ answers }) => readSoilLayers(answers).map(readLayer).filter(isDrawable));
  if (layers.length === 0) return null;

  const pitDepth = Math.max(...layers.map((layer) => layer.bottom));
  const tickInterval = Math.ceil(Math.max(pitDepth, MIN_SCALE_INCHES) / TICK_INTERVAL_COUNT);
  const scale = COLUMN.height / (tickInterval * TICK_INTERVAL_COUNT);

  return (
    <View accessible role="img" aria-label={`Drawing of the profile to ${pitDepth} inches`} style={styles.frame}>
      <Svg width="100%" height="100%" viewBox={`0 0 ${WIDTH} ${HEIGHT}`}>
        {layers.map((layer) => (
          <LayerBand key={layer.id} layer={layer} scale={scale} />
        ))}
        <Rect
          x={COLUMN.left}
          y={MARGIN}
          width={COLUMN.width}
          height={pitDepth * scale}
          fill="none"
          stroke={colors.outline}
        />
        <Line x1={COLUMN.left} x2={COLUMN.left} y1={MARGIN} y2={MARGIN + COLUMN.height} stroke={colors.outline} />
        {range(TICK_INTERVAL_COUNT + 1).map((index) => (
          <DepthTick key={index} depth={index * tickInterval} scale={scale} />
        ))}
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { width: '100%', maxWidth: 400, aspectRatio: WIDTH / HEIGHT, marginTop: spacing.md },
});
