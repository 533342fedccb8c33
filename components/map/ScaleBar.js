import { calculateScaleBar } from '@sedgeline/domain/map/scaleBar.js';
import { StyleSheet, View } from 'react-native';
import { useColors } from '../../hooks/useColors.js';
import { spacing } from '../../theme.js';
import AppText from '../ui/AppText.js';

/** The scale of `viewport`, on its own background so that it can be read over imagery. */
export default function ScaleBar({ viewport }) {
  const colors = useColors();
  const { widthPx, label } = calculateScaleBar(viewport);

  return (
    <View accessible aria-label={`Scale: ${label}`} style={[styles.scale, { backgroundColor: colors.mapBackground }]}>
      <AppText variant="smallNumber">{label}</AppText>
      <View style={[styles.bar, { width: widthPx, borderColor: colors.text }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  scale: { paddingHorizontal: spacing.xs, paddingBottom: spacing.xs, borderRadius: spacing.xs, opacity: 0.9 },
  bar: { height: 6, marginTop: -2, borderWidth: 2, borderTopWidth: 0 },
});
