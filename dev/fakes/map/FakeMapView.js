import {
  calculateCamera,
  calculateViewportBounds,
  convertPixelToPosition,
  createProjection,
} from '@sedgeline/domain/map/viewport.js';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import FakeMapShapes from './FakeMapShapes.js';
import FakeMapTiles from './FakeMapTiles.js';
import { useMapGestures } from './useMapGestures.js';

function Markers({ markers, viewport }) {
  const project = createProjection(viewport);
  return markers.map(({ id, position, frame: { width, height, anchorX }, zIndex, content }) => {
    const { x, y } = project(position);
    const frameStyle = { left: x - anchorX, top: y - height / 2, width, height, zIndex };
    return (
      <View key={id} testID="map-marker" style={[styles.marker, frameStyle]}>
        {content}
      </View>
    );
  });
}

function MapSurface({ size, cameraBounds, tileSets, markers, onPress, onBoundsChange, ...shapeProps }) {
  // As on a phone, a gesture's camera applies until the app passes other cameraBounds, and a resize keeps the camera.
  const createState = () => ({ cameraBounds, camera: calculateCamera(cameraBounds, size) });
  const [state, setState] = useState(createState);
  if (state.cameraBounds !== cameraBounds) setState(createState());
  const viewport = { ...state.camera, ...size };

  const gestureHandlers = useMapGestures({
    viewport,
    onMove: (camera) => setState({ cameraBounds, camera }),
    onMoveEnd: (camera) => onBoundsChange(calculateViewportBounds({ ...camera, ...size })),
    onTap: (pixel) => onPress(convertPixelToPosition(pixel, viewport)),
  });

  return (
    <View testID="map-surface" style={styles.surface} {...gestureHandlers}>
      <View style={styles.content}>
        {tileSets.map((tileSet) => (
          <FakeMapTiles key={tileSet.id} tileSet={tileSet} viewport={viewport} />
        ))}
        <FakeMapShapes viewport={viewport} {...shapeProps} />
        <Markers markers={markers} viewport={viewport} />
      </View>
    </View>
  );
}

/** A fake of device/map/MapView.js, with the same props. Drag to pan; pinch or scroll to zoom. */
export default function FakeMapView(props) {
  const [size, setSize] = useState(null);

  function handleLayout({ nativeEvent: { layout } }) {
    if (layout.height > 0) setSize({ width: layout.width, height: layout.height });
  }

  return (
    <View testID="map-view" style={StyleSheet.absoluteFill} onLayout={handleLayout}>
      {size && <MapSurface size={size} {...props} />}
    </View>
  );
}

const styles = StyleSheet.create({
  surface: { flex: 1, overflow: 'hidden', userSelect: 'none' },
  content: { flex: 1, pointerEvents: 'none' },
  marker: { position: 'absolute' },
});
