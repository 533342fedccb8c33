/** The children of MapView. Its JSDoc describes their props. */
import { memo } from 'react';
import { PixelRatio, Platform, View } from 'react-native';
import { Circle, Marker, Polygon, Polyline, UrlTile } from 'react-native-maps';

const DASH_PATTERN_DP = [8, 6];
const LINE_Z_INDEX = 1;
// The library requires a template, but reads only `tileCachePath` in offline mode.
const UNUSED_URL_TEMPLATE = 'file:///{z}/{x}/{y}';

function convertPosition(position) {
  return { latitude: position[1], longitude: position[0] };
}

/** An empty overlay that stops MapKit from loading Apple's tiles, also before the first tile set is ready. */
export function BlankTiles() {
  // `maximumNativeZ` selects the library's own overlay class, the only one that honors `offlineMode`.
  return <UrlTile urlTemplate={UNUSED_URL_TEMPLATE} maximumNativeZ={1} offlineMode shouldReplaceMapContent />;
}

/** Loose raster tiles at `{directoryUri}/{z}/{x}/{y}`. */
export function MapTiles({ tileSet, zIndex }) {
  return (
    <UrlTile
      urlTemplate={UNUSED_URL_TEMPLATE}
      tileCachePath={tileSet.directoryUri.replace(/\/$/, '')}
      offlineMode
      shouldReplaceMapContent
      minimumZ={tileSet.minZoom}
      maximumNativeZ={tileSet.maxZoom}
      maximumZ={tileSet.maxDisplayZoom}
      opacity={tileSet.opacity}
      zIndex={zIndex}
    />
  );
}

/** A fill without an outline. Outlines are lines, because Android cannot dash a polygon's stroke. */
export const MapPolygon = memo(function MapPolygon({ rings, color }) {
  const [outerRing, ...holes] = rings.map((ring) => ring.map(convertPosition));
  return (
    <Polygon
      coordinates={outerRing}
      holes={holes}
      fillColor={color}
      strokeColor="transparent"
      strokeWidth={0}
      tappable={false}
    />
  );
});

/** A solid or dashed line. */
export const MapLine = memo(function MapLine({ positions, color, width, isDashed }) {
  // Android takes the pattern in physical pixels, and draws dots instead of dashes with a round cap.
  const dashScale = Platform.OS === 'android' ? PixelRatio.get() : 1;
  return (
    <Polyline
      coordinates={positions.map(convertPosition)}
      strokeColor={color}
      strokeWidth={width}
      lineCap={isDashed ? 'butt' : 'round'}
      lineJoin="round"
      lineDashPattern={isDashed ? DASH_PATTERN_DP.map((lengthDp) => lengthDp * dashScale) : undefined}
      tappable={false}
      zIndex={LINE_Z_INDEX}
    />
  );
});

/** A filled circle with a radius in meters. */
export function MapCircle({ position, radiusM, color }) {
  return <Circle center={convertPosition(position)} radius={radiusM} fillColor={color} strokeColor={color} />;
}

/** A view at a position. Android positions it by `anchor` and iOS by `centerOffset`. */
export const MapMarker = memo(function MapMarker({ position, frame, zIndex, content }) {
  const { width, height, anchorX } = frame;
  return (
    <Marker
      coordinate={convertPosition(position)}
      anchor={{ x: anchorX / width, y: 0.5 }}
      centerOffset={{ x: width / 2 - anchorX, y: 0 }}
      tracksViewChanges={false}
      zIndex={zIndex}
    >
      {/* Android sizes the marker's bitmap from its first child, which therefore must not be flattened. */}
      <View collapsable={false} style={{ width, height }}>
        {content}
      </View>
    </Marker>
  );
});
