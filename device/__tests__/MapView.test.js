import { fireEvent, render, screen } from '@testing-library/react-native';
import { PixelRatio, Platform } from 'react-native';
import NativeMapView, { Circle, Marker, Polygon, Polyline, UrlTile } from 'react-native-maps';
import MapView from '../map/MapView.js';

jest.mock('react-native-maps', () => {
  const { Component } = jest.requireActual('react');
  class MockMapView extends Component {
    animateToRegion = jest.fn();

    render() {
      return this.props.children;
    }
  }
  const overlays = { Circle: 'Circle', Marker: 'Marker', Polygon: 'Polygon', Polyline: 'Polyline', UrlTile: 'UrlTile' };
  return { __esModule: true, default: MockMapView, ...overlays };
});

const parsePositions = (text) => text.split(' ').map((pair) => pair.split(',').map(Number));
const parseCoordinates = (text) => parsePositions(text).map(([longitude, latitude]) => ({ longitude, latitude }));

const COORDINATE = { longitude: -76, latitude: 43 };
const TILE_SET = {
  id: 'site',
  directoryUri: 'file:///tiles',
  minZoom: 12,
  maxZoom: 18,
  maxDisplayZoom: 26,
  opacity: 1,
};

function renderMap(overrides) {
  const overlays = { tileSets: [], polygons: [], lines: [], circles: [], markers: [] };
  const props = {
    cameraBounds: [-77, 42, -75, 43],
    ...overlays,
    onPress: jest.fn(),
    onBoundsChange: jest.fn(),
    ...overrides,
  };
  render(<MapView {...props} />);
  return props;
}

const getNativeMap = () => screen.UNSAFE_getByType(NativeMapView);
const getLastProps = (type) => screen.UNSAFE_getAllByType(type).at(-1).props;

describe('tiles', () => {
  it("turns off Google's map on Android", () => {
    renderMap();

    expect(getNativeMap().props.mapType).toBe(Platform.select({ android: 'none', ios: 'standard' }));
  });

  it("replaces Apple's map on iOS before there is a tile set", () => {
    renderMap();

    expect(screen.UNSAFE_queryAllByType(UrlTile).map((tile) => tile.props)).toMatchObject(
      Platform.select({ android: [], ios: [{ offlineMode: true, shouldReplaceMapContent: true }] }),
    );
  });

  it('reads a tile set from its directory only, below the shapes', () => {
    renderMap({ tileSets: [TILE_SET] });

    expect(getLastProps(UrlTile)).toMatchObject({
      tileCachePath: 'file:///tiles',
      offlineMode: true,
      minimumZ: 12,
      maximumNativeZ: 18,
      maximumZ: 26,
      zIndex: -1,
    });
  });
});

describe('the camera', () => {
  it('starts north up at cameraBounds', () => {
    renderMap();

    expect(getNativeMap().props).toMatchObject({
      initialRegion: { longitude: -76, latitude: 42.5, longitudeDelta: 2, latitudeDelta: 1 },
      rotateEnabled: false,
      pitchEnabled: false,
    });
  });

  it('moves to bounds that changed before the map was ready, with a wrapped longitude', () => {
    const props = renderMap();
    screen.rerender(<MapView {...props} cameraBounds={[179, 51, 183, 53]} />);

    fireEvent(getNativeMap(), 'mapReady');

    expect(getNativeMap().instance.animateToRegion.mock.calls).toEqual([
      [{ longitude: -179, latitude: 52, longitudeDelta: 4, latitudeDelta: 2 }, expect.any(Number)],
    ]);
  });

  it.each([2, -358])('reports bounds 2° wide for a longitudeDelta of %i', (longitudeDelta) => {
    const { onBoundsChange } = renderMap();

    fireEvent(getNativeMap(), 'regionChangeComplete', {
      longitude: 180,
      latitude: 52,
      longitudeDelta,
      latitudeDelta: 2,
    });

    expect(onBoundsChange).toHaveBeenCalledWith([179, 51, 181, 53]);
  });
});

describe('taps', () => {
  it('reports the position of a tap on the map', () => {
    const { onPress } = renderMap();

    getNativeMap().props.onPress({ nativeEvent: { coordinate: COORDINATE } });

    expect(onPress).toHaveBeenCalledWith([-76, 43]);
  });

  it('reports a tap on a marker once', () => {
    const { onPress } = renderMap();

    getNativeMap().props.onMarkerPress({ nativeEvent: { coordinate: COORDINATE } });
    getNativeMap().props.onPress({ nativeEvent: { coordinate: COORDINATE } });

    expect(onPress).toHaveBeenCalledTimes(1);
  });
});

describe('overlays', () => {
  it('passes the inner rings of a polygon as holes', () => {
    const [outerRing, hole] = ['0,0 9,0 0,9 0,0', '1,1 2,1 1,2 1,1'];

    renderMap({ polygons: [{ id: 'a', rings: [outerRing, hole].map(parsePositions), color: '#D6246E2E' }] });

    expect(getLastProps(Polygon)).toMatchObject({
      fillColor: '#D6246E2E',
      tappable: false,
      coordinates: parseCoordinates(outerRing),
      holes: [parseCoordinates(hole)],
    });
  });

  it('mounts the shapes again when the native map restarts', () => {
    renderMap({ lines: [{ id: 'a', positions: parsePositions('0,0 1,2'), color: '#000000', width: 2 }] });
    fireEvent(getNativeMap(), 'mapReady');
    const firstLine = screen.UNSAFE_getByType(Polyline);

    fireEvent(getNativeMap(), 'mapReady');

    expect(screen.UNSAFE_getByType(Polyline) === firstLine).toBe(false);
  });

  it("dashes a line in the platform's units", () => {
    const scale = Platform.select({ android: PixelRatio.get(), ios: 1 });

    renderMap({
      lines: [{ id: 'a', positions: parsePositions('0,0 1,2'), color: '#000000', width: 2, isDashed: true }],
    });

    expect(getLastProps(Polyline)).toMatchObject({
      coordinates: parseCoordinates('0,0 1,2'),
      lineCap: 'butt',
      lineDashPattern: [8 * scale, 6 * scale],
    });
  });

  it('passes the radius of a circle in meters', () => {
    renderMap({ circles: [{ id: 'a', position: [-76, 43], radiusM: 4, color: '#1273C42E' }] });

    expect(getLastProps(Circle)).toMatchObject({ center: COORDINATE, radius: 4 });
  });

  it('anchors a marker at its symbol and draws it once', () => {
    renderMap({ markers: [{ id: 'a', position: [-76, 43], frame: { width: 100, height: 28, anchorX: 14 } }] });

    expect(getLastProps(Marker)).toMatchObject({
      coordinate: COORDINATE,
      anchor: { x: 0.14, y: 0.5 },
      centerOffset: { x: 36, y: 0 },
      tracksViewChanges: false,
    });
  });
});
