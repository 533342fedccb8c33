import { StyleSheet, View } from 'react-native';
import { contentColumn, spacing } from '../../theme.js';
import Badge from '../ui/Badge.js';
import MapButton from './MapButton.js';
import ScaleBar from './ScaleBar.js';

// Both native maps draw their required attribution in the bottom left corner.
const ATTRIBUTION_HEIGHT = 20;

/**
 * Lays out what floats over a map. Touches between the controls reach the map.
 *
 * @param {object} props
 * @param {object} props.camera - from useMapCamera
 * @param {boolean} props.hasOmittedShapes
 * @param {import('react').ReactNode} [props.status] - at the top left
 * @param {import('react').ReactNode} [props.topButtons] - above the zoom buttons
 * @param {import('react').ReactNode} [props.bottomButtons] - beside the scale bar
 * @param {import('react').ReactNode} [props.centerMark] - at the center of the map
 * @param {import('react').ReactNode} [props.footer] - across the bottom
 */
export default function MapControls({
  camera,
  hasOmittedShapes,
  status,
  topButtons,
  bottomButtons,
  centerMark,
  footer,
}) {
  return (
    <>
      {centerMark && <View style={[StyleSheet.absoluteFill, styles.center]}>{centerMark}</View>}
      <View style={[StyleSheet.absoluteFill, styles.top]}>
        <View style={styles.status}>
          {status}
          {hasOmittedShapes && <Badge tone="warning" label="Zoom in to see every shape" />}
        </View>
        <View style={styles.buttonColumn}>
          {topButtons}
          <MapButton icon="plus" label="Zoom in" onPress={() => camera.zoomBy(1)} />
          <MapButton icon="minus" label="Zoom out" onPress={() => camera.zoomBy(-1)} />
        </View>
      </View>
      <View style={[StyleSheet.absoluteFill, styles.bottom]}>
        <View style={styles.bottomRow}>
          <View style={styles.scale}>
            <ScaleBar viewport={camera.viewport} />
          </View>
          {bottomButtons}
        </View>
        {footer && <View style={contentColumn}>{footer}</View>}
      </View>
    </>
  );
}

const group = { gap: spacing.sm, pointerEvents: 'box-none' };

const styles = StyleSheet.create({
  center: { alignItems: 'center', justifyContent: 'center', pointerEvents: 'none' },
  top: { ...group, flexDirection: 'row', padding: spacing.md },
  status: { ...group, flex: 1 },
  buttonColumn: group,
  bottom: { ...group, justifyContent: 'flex-end', padding: spacing.md },
  bottomRow: { ...group, flexDirection: 'row', alignItems: 'flex-end' },
  scale: { flex: 1, alignItems: 'flex-start', paddingBottom: ATTRIBUTION_HEIGHT, pointerEvents: 'none' },
});
