import { StyleSheet, View } from 'react-native';
import { useColors } from '../../../hooks/useColors.js';
import { radius, sizes } from '../../../theme.js';
import { getChipColors } from './chipColors.js';

const MAX_SPOT_COUNT = 4;

/**
 * @param {object} props
 * @param {object|null} props.color - a MunsellColor; the swatch is blank without one
 * @param {object[]} [props.spotColors] - MunsellColors of redox features
 */
export default function Swatch({ color, spotColors = [] }) {
  const colors = useColors();
  const backgroundColor = color ? getChipColors(color).fill : colors.surfaceVariant;

  return (
    <View aria-hidden style={[styles.swatch, { backgroundColor, borderColor: colors.outline }]}>
      {spotColors.slice(0, MAX_SPOT_COUNT).map((spotColor, index) => (
        <View key={index} style={[styles.spot, { backgroundColor: getChipColors(spotColor).fill }]} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  swatch: {
    width: 42,
    height: sizes.touchTarget,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'center',
    justifyContent: 'center',
    gap: 3,
    borderRadius: radius.control,
    borderWidth: StyleSheet.hairlineWidth,
  },
  spot: { width: 12, height: 12, borderRadius: radius.pill },
});
