import { wrapPosition } from '@sedgeline/domain/calc/geometryPositions.js';
import { findTappedItem } from '@sedgeline/domain/map/hitTest.js';
import { layOutMarkers } from '@sedgeline/domain/map/markerLayout.js';
import { selectShapes } from '@sedgeline/domain/map/shapeLayout.js';
import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { useColors } from '../../hooks/useColors.js';
import { useServices } from '../../hooks/useServices.js';
import { isBaseMap } from './layerItems.js';
import MapControls from './MapControls.js';
import { createMarkerOverlay, createPositionOverlays, createShapeOverlays, createTileOverlays } from './mapOverlays.js';

function markSelectedPoint(points, selectedId) {
  return points.map((point) => (point.id === selectedId ? { ...point, isSelected: true, overflow: 'keep' } : point));
}

function MapContent({ camera, tileSets, shapes, points, fix, selectedId, onPress, ...controlProps }) {
  const { MapView } = useServices();
  const theme = useTheme();
  const { colors, dark: isDark } = theme;
  const { viewport } = camera;
  const hasImagery = !tileSets.every(isBaseMap);

  // A fix arrives every second, and must not lay out the project again.
  const visible = useMemo(() => selectShapes(shapes, viewport), [shapes, viewport]);
  const markers = useMemo(
    () => layOutMarkers(markSelectedPoint(points, selectedId), viewport),
    [points, selectedId, viewport],
  );
  const shapeOverlays = useMemo(
    () => createShapeOverlays(visible.shapes, { zoom: viewport.zoom, colors, selectedId, hasImagery }),
    [visible, viewport.zoom, colors, selectedId, hasImagery],
  );
  const markerOverlays = useMemo(() => markers.map((marker) => createMarkerOverlay(marker, isDark)), [markers, isDark]);
  const positionOverlays = createPositionOverlays(fix, theme);

  function handlePress(position) {
    camera.keepCurrentView();
    const item = findTappedItem(position, { markers, shapes: visible.shapes, viewport });
    onPress?.({ position: wrapPosition(position), item });
  }

  return (
    <>
      <MapView
        cameraBounds={camera.cameraBounds}
        tileSets={createTileOverlays(tileSets, isDark)}
        polygons={shapeOverlays.polygons}
        lines={shapeOverlays.lines}
        circles={positionOverlays.circles}
        markers={[...positionOverlays.markers, ...markerOverlays]}
        isDark={isDark}
        onPress={handlePress}
        onBoundsChange={camera.handleBoundsChange}
      />
      <MapControls camera={camera} hasOmittedShapes={visible.omittedCount > 0} {...controlProps} />
    </>
  );
}

/**
 * A map that fills its parent, with a scale bar and zoom buttons. mapItems.js creates its shapes and points.
 *
 * @param {object} props - and the slots of MapControls
 * @param {object} props.camera - from useMapCamera
 * @param {object[]} props.tileSets - from useMapLayers
 * @param {object[]} props.shapes - bottom first; keep the array stable between renders
 * @param {object[]} props.points - most important first; keep the array stable between renders
 * @param {object|null} [props.fix] - the user's position
 * @param {string} [props.selectedId] - the id of the highlighted shape or point
 * @param {(press: {position: number[], item: object|null}) => void} [props.onPress]
 */
export default function MapCanvas(props) {
  const colors = useColors();

  return (
    <View
      testID="map"
      onLayout={props.camera.handleLayout}
      style={[styles.map, { backgroundColor: colors.mapBackground }]}
    >
      {props.camera.viewport && <MapContent {...props} />}
    </View>
  );
}

const styles = StyleSheet.create({
  map: { flex: 1, overflow: 'hidden' },
});
