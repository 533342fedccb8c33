/** Converts laid-out shapes, markers and tile sets to the props of the MapView service. */
import { calculateMarkerFrame } from '@sedgeline/domain/map/markerLayout.js';
import { simplifyPath } from '@sedgeline/domain/map/shapeLayout.js';
import { isBaseMap } from './layerItems.js';
import MarkerContent from './MarkerContent.js';

// The alpha channel of a #RRGGBBAA color: 18%.
const FILL_ALPHA = '2E';
// 70%, so that a line shows even where a native map draws its casing above it.
const CASING_ALPHA = 'B3';
const LINE_WIDTHS = { reference: 2, feature: 3, selected: 5, casing: 6 };
const MARKER_Z_INDEXES = { position: 1, thin: 2, cluster: 3, keep: 4 };
const POSITION_MARKER = { symbol: { outline: 'circle', fill: 'solid', color: 'mapPosition', size: 15 } };
const MIN_CLOSED_PATH_LENGTH = 4;

// The base map's lines are too coarse to show at site scale. The native views enlarge a tile by at most 8 levels.
const BASE_MAP_OVERZOOM_LEVELS = 3;
const IMAGERY_OVERZOOM_LEVELS = 8;
const DARK_BASE_MAP_OPACITY = 0.6;

// Reusing the arrays lets the map skip shapes that a pan did not change.
const simplifiedPathsByShape = new WeakMap();

function getSimplifiedPaths(shape, zoom) {
  const cached = simplifiedPathsByShape.get(shape);
  if (cached?.zoom === zoom) return cached.paths;

  const paths = shape.paths.map((path) => simplifyPath(path, zoom));
  simplifiedPathsByShape.set(shape, { zoom, paths });
  return paths;
}

function getLineWidth(shape, selectedId) {
  if (shape.id === selectedId) return LINE_WIDTHS.selected;
  return shape.isReference ? LINE_WIDTHS.reference : LINE_WIDTHS.feature;
}

// The gray dashes of a study area cannot be seen on an aerial image without a band under them.
function createCasings(shapeId, paths, colors) {
  const style = { color: colors.mapBackground + CASING_ALPHA, width: LINE_WIDTHS.casing, isDashed: false };
  return paths.map((positions, index) => ({ id: `${shapeId}:${index}:casing`, positions, ...style }));
}

/**
 * @param {object[]} shapes
 * @param {{zoom: number, colors: object, selectedId?: string, hasImagery?: boolean}} options
 * @returns {{polygons: object[], lines: object[]}}
 */
export function createShapeOverlays(shapes, { zoom, colors, selectedId, hasImagery = false }) {
  const polygons = [];
  const lines = [];
  for (const shape of shapes) {
    const { id, isClosed, isFilled, isDashed = false } = shape;
    const paths = getSimplifiedPaths(shape, Math.ceil(zoom));
    const color = colors[shape.color];
    const width = getLineWidth(shape, selectedId);
    if (isClosed && isFilled && paths[0].length >= MIN_CLOSED_PATH_LENGTH) {
      polygons.push({ id, rings: paths, color: color + FILL_ALPHA });
    }
    if (hasImagery && isDashed) lines.push(...createCasings(id, paths, colors));
    // Android never clears a dash pattern, so the id includes it.
    paths.forEach((positions, index) =>
      lines.push({ id: `${id}:${index}:${isDashed}`, positions, color, width, isDashed }),
    );
  }
  return { polygons, lines };
}

/** Returns the MapView marker of `marker`, a result of layOutMarkers. Its id changes with its appearance. */
export function createMarkerOverlay(marker, isDark) {
  const { id, position, label, symbol, cluster, isSelected, overflow = 'thin' } = marker;
  return {
    id: JSON.stringify([id, label, symbol, cluster?.pointCount, isSelected, isDark]),
    position,
    frame: calculateMarkerFrame(marker),
    zIndex: MARKER_Z_INDEXES[overflow],
    content: <MarkerContent marker={marker} />,
  };
}

/**
 * @param {object|null} fix
 * @param {{colors: object, dark: boolean}} theme
 * @returns {{circles: object[], markers: object[]}} the user's position and its accuracy circle
 */
export function createPositionOverlays(fix, { colors, dark }) {
  if (!fix) return { circles: [], markers: [] };

  const position = [fix.lon, fix.lat];
  const circle = { id: 'accuracy', position, radiusM: fix.accuracyM, color: colors.mapPosition + FILL_ALPHA };
  const marker = createMarkerOverlay({ ...POSITION_MARKER, id: 'position', position }, dark);
  return { circles: fix.accuracyM ? [circle] : [], markers: [{ ...marker, zIndex: MARKER_Z_INDEXES.position }] };
}

/** Adds how each of `tileSets` is displayed. */
export function createTileOverlays(tileSets, isDark) {
  return tileSets.map((tileSet) => ({
    ...tileSet,
    maxDisplayZoom: tileSet.maxZoom + (isBaseMap(tileSet) ? BASE_MAP_OVERZOOM_LEVELS : IMAGERY_OVERZOOM_LEVELS),
    opacity: isBaseMap(tileSet) && isDark ? DARK_BASE_MAP_OPACITY : 1,
  }));
}
