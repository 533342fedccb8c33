import { StyleSheet, View } from 'react-native';
import { useColors } from '../../hooks/useColors.js';
import { radius } from '../../theme.js';

const CORNER_RADIUS = 3;
const STROKE_FRACTION = 0.19;
const DOT_FRACTION = 0.3;

/**
 * A marker's symbol. It is made of plain views, which are complete when Android takes its one snapshot of a marker.
 *
 * @param {object} props
 * @param {'circle'|'square'|'diamond'|'triangle'} props.outline
 * @param {'solid'|'hollow'|'dot'} [props.fill] - a triangle is always solid
 * @param {string} props.color - a color token's name
 * @param {number} props.size - in dp
 */
export default function MapSymbol({ outline, fill, color, size }) {
  const colors = useColors();

  if (outline === 'triangle') {
    const edges = { borderBottomWidth: size, borderLeftWidth: size / 2, borderRightWidth: size / 2 };
    return <View style={[styles.triangle, edges, { borderBottomColor: colors[color] }]} />;
  }

  const borderRadius = outline === 'circle' ? radius.pill : CORNER_RADIUS;
  const bodyStyle = {
    width: size,
    height: size,
    borderRadius,
    borderWidth: size * STROKE_FRACTION,
    borderColor: colors[color],
    backgroundColor: fill === 'solid' ? colors[color] : colors.surface,
  };
  const dotStyle = { width: size * DOT_FRACTION, aspectRatio: 1, borderRadius, backgroundColor: colors[color] };

  return (
    <View
      style={[styles.halo, { borderRadius, backgroundColor: colors.surface }, outline === 'diamond' && styles.diamond]}
    >
      <View style={[styles.body, bodyStyle]}>{fill === 'dot' && <View style={dotStyle} />}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  halo: { padding: 1.5 },
  body: { alignItems: 'center', justifyContent: 'center' },
  diamond: { transform: [{ rotate: '45deg' }] },
  triangle: { borderLeftColor: 'transparent', borderRightColor: 'transparent' },
});
