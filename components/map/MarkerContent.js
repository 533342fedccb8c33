import { LABEL_FONT_SIZE_PX, LABEL_HEIGHT_PX, SYMBOL_FRAME_PX } from '@sedgeline/domain/map/markerLayout.js';
import { StyleSheet, View } from 'react-native';
import { useColors } from '../../hooks/useColors.js';
import { radius } from '../../theme.js';
import AppText from '../ui/AppText.js';
import MapSymbol from './MapSymbol.js';

function MarkerText({ color, children }) {
  // A marker's frame is calculated from this font size, so the text must not scale.
  return (
    <AppText variant="smallNumber" color={color} allowFontScaling={false} numberOfLines={1} style={styles.text}>
      {children}
    </AppText>
  );
}

/** Fills the frame of `marker`, a result of layOutMarkers, with its symbol and label or with its cluster's count. */
export default function MarkerContent({ marker: { symbol, label, cluster, isSelected } }) {
  const colors = useColors();

  if (cluster) {
    return (
      <View style={[styles.cluster, { backgroundColor: colors.primary, borderColor: colors.surface }]}>
        <MarkerText color="onPrimary">{cluster.pointCount}</MarkerText>
      </View>
    );
  }

  return (
    <View style={styles.row}>
      {symbol && (
        <View style={[styles.symbolFrame, { borderColor: isSelected ? colors.text : 'transparent' }]}>
          <MapSymbol {...symbol} />
        </View>
      )}
      {Boolean(label) && (
        <View style={[styles.label, { backgroundColor: isSelected ? colors.inverseSurface : colors.surface }]}>
          <MarkerText color={isSelected ? 'inverseOnSurface' : 'text'}>{label}</MarkerText>
        </View>
      )}
    </View>
  );
}

const centered = { alignItems: 'center', justifyContent: 'center', borderRadius: radius.pill };

const styles = StyleSheet.create({
  row: { flex: 1, flexDirection: 'row', alignItems: 'center' },
  symbolFrame: { ...centered, width: SYMBOL_FRAME_PX, height: SYMBOL_FRAME_PX, borderWidth: 2 },
  label: { ...centered, flex: 1, height: LABEL_HEIGHT_PX, opacity: 0.92 },
  cluster: { ...centered, flex: 1, borderWidth: 2 },
  text: { fontSize: LABEL_FONT_SIZE_PX, lineHeight: LABEL_HEIGHT_PX },
});
