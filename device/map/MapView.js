import { unwrapLongitude } from '@sedgeline/domain/calc/geometryPositions.js';
import { Fragment, useEffect, useRef, useState } from 'react';
import { Platform, StyleSheet } from 'react-native';
import NativeMapView from 'react-native-maps';
import { BlankTiles, MapCircle, MapLine, MapMarker, MapPolygon, MapTiles } from './overlays.js';

const CAMERA_ANIMATION_MS = 300;
// iOS can report a tap on a marker again as a tap on the map, after its double-tap timeout.
const DUPLICATE_PRESS_INTERVAL_MS = 500;

function convertBoundsToRegion([west, south, east, north]) {
  return {
    latitude: (south + north) / 2,
    longitude: unwrapLongitude((west + east) / 2, 0),
    latitudeDelta: north - south,
    longitudeDelta: east - west,
  };
}

function convertRegionToBounds({ latitude, longitude, latitudeDelta, longitudeDelta }) {
  // Android subtracts the edges' longitudes, which gives a negative delta across the antimeridian.
  const widthDeg = longitudeDelta < 0 ? longitudeDelta + 360 : longitudeDelta;
  return [
    longitude - widthDeg / 2,
    latitude - latitudeDelta / 2,
    longitude + widthDeg / 2,
    latitude + latitudeDelta / 2,
  ];
}

/**
 * A north-up map that requests no vendor tiles. Positions are `[lon, lat]`; bounds are `[west, south, east, north]`.
 *
 * @param {object} props
 * @param {number[]} props.cameraBounds - the map moves there whenever this is a new array
 * @param {object[]} props.tileSets - `{ id, directoryUri, minZoom, maxZoom, maxDisplayZoom, opacity }`, bottom first
 * @param {object[]} props.polygons - fills without an outline: `{ id, rings, color }`, closed rings, the outer first
 * @param {object[]} props.lines - `{ id, positions, color, width, isDashed }`
 * @param {object[]} props.circles - `{ id, position, radiusM, color }`
 * @param {object[]} props.markers - `{ id, position, frame: { width, height, anchorX }, zIndex, content }`; `content`
 *   is drawn once, so `id` must change with its appearance
 * @param {boolean} props.isDark
 * @param {(position: number[]) => void} props.onPress - a tap on a marker reports the marker's position
 * @param {(bounds: number[]) => void} props.onBoundsChange - called when the map comes to rest
 */
export default function MapView(props) {
  const { cameraBounds, tileSets, polygons, lines, circles, markers, isDark, onPress, onBoundsChange } = props;
  const mapRef = useRef(null);
  const markerPressTimeRef = useRef(-Infinity);
  const [initialRegion] = useState(() => convertBoundsToRegion(cameraBounds));
  const [readyCount, setReadyCount] = useState(0);
  const isReady = readyCount > 0;

  useEffect(() => {
    if (isReady) mapRef.current.animateToRegion(convertBoundsToRegion(cameraBounds), CAMERA_ANIMATION_MS);
  }, [cameraBounds, isReady]);

  function handleMarkerPress({ nativeEvent: { coordinate } }) {
    markerPressTimeRef.current = performance.now();
    onPress([coordinate.longitude, coordinate.latitude]);
  }

  function handlePress({ nativeEvent: { action, coordinate } }) {
    const isDuplicate = performance.now() - markerPressTimeRef.current < DUPLICATE_PRESS_INTERVAL_MS;
    if (action !== 'marker-press' && !isDuplicate) onPress([coordinate.longitude, coordinate.latitude]);
  }

  // iOS stacks overlays in the order of mounting, so all are remounted to stay above a tile set that is added later.
  // Android reports `onMapReady` again when a covered screen returns, and restores each shape with its first props.
  const overlaysKey = [readyCount, ...tileSets.map((tileSet) => tileSet.directoryUri)].join();

  return (
    <NativeMapView
      ref={mapRef}
      style={StyleSheet.absoluteFill}
      initialRegion={initialRegion}
      mapType={Platform.select({ android: 'none', ios: 'standard' })}
      userInterfaceStyle={isDark ? 'dark' : 'light'}
      rotateEnabled={false}
      pitchEnabled={false}
      toolbarEnabled={false}
      moveOnMarkerPress={false}
      onMapReady={() => setReadyCount((count) => count + 1)}
      onPress={handlePress}
      onMarkerPress={handleMarkerPress}
      onRegionChangeComplete={(region) => onBoundsChange(convertRegionToBounds(region))}
    >
      {Platform.OS === 'ios' && <BlankTiles />}
      <Fragment key={overlaysKey}>
        {tileSets.map((tileSet, index) => (
          // Android ignores a polygon's zIndex and draws it at 0, so tiles take negative values.
          <MapTiles key={tileSet.id} tileSet={tileSet} zIndex={index - tileSets.length} />
        ))}
        {polygons.map((polygon) => (
          <MapPolygon key={polygon.id} {...polygon} />
        ))}
        {circles.map((circle) => (
          <MapCircle key={circle.id} {...circle} />
        ))}
        {lines.map((line) => (
          <MapLine key={line.id} {...line} />
        ))}
      </Fragment>
      {markers.map((marker) => (
        <MapMarker key={marker.id} {...marker} />
      ))}
    </NativeMapView>
  );
}
