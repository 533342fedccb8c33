/**
 * Web Mercator arithmetic for a north-up map. A viewport is `{ center: [lon, lat], zoom, width, height }`, where the
 * world is 256 × 2^zoom pixels wide and a pixel is one density-independent point.
 */
import { degreesToRadians, radiansToDegrees } from '@turf/helpers';
import { clamp } from 'es-toolkit';
import { unwrapLongitude, wrapPosition } from '../calc/geometryPositions.js';

const TILE_SIZE_PX = 256;
export const MIN_ZOOM = 2;
export const MAX_ZOOM = 21;

/** About 250 ft across a phone, where single flags can be told apart. */
export const SITE_ZOOM = 19;

const MAX_MERCATOR_LAT = 85.0511;
const FIT_PADDING_PX = 64;

/** Returns the fraction of the world's height from its top edge to `lat`. */
function convertLatToWorldY(lat) {
  const latRad = degreesToRadians(clamp(lat, -MAX_MERCATOR_LAT, MAX_MERCATOR_LAT));
  return 0.5 - Math.asinh(Math.tan(latRad)) / (2 * Math.PI);
}

function convertWorldYToLat(worldY) {
  return radiansToDegrees(Math.atan(Math.sinh((0.5 - worldY) * 2 * Math.PI)));
}

/** Returns the width of the world in pixels at `zoom`. */
export function calculateWorldSizePx(zoom) {
  return TILE_SIZE_PX * 2 ** zoom;
}

/** Returns a function that converts `[lon, lat]` to `{ x, y }` pixels from the top left corner of `viewport`. */
export function createProjection({ center, zoom, width, height }) {
  const worldSizePx = calculateWorldSizePx(zoom);
  const centerY = convertLatToWorldY(center[1]);
  return (position) => ({
    x: width / 2 + ((unwrapLongitude(position[0], center[0]) - center[0]) / 360) * worldSizePx,
    y: height / 2 + (convertLatToWorldY(position[1]) - centerY) * worldSizePx,
  });
}

/** Returns the `[lon, lat]` at the pixel `{ x, y }` of `viewport`; the longitude is not wrapped. */
export function convertPixelToPosition({ x, y }, { center, zoom, width, height }) {
  const worldSizePx = calculateWorldSizePx(zoom);
  const lon = center[0] + ((x - width / 2) / worldSizePx) * 360;
  return [lon, convertWorldYToLat(convertLatToWorldY(center[1]) + (y - height / 2) / worldSizePx)];
}

/** Returns the bounds of `viewport`, extended by `marginPx` on each side. */
export function calculateViewportBounds(viewport, marginPx = 0) {
  return [
    ...convertPixelToPosition({ x: -marginPx, y: viewport.height + marginPx }, viewport),
    ...convertPixelToPosition({ x: viewport.width + marginPx, y: -marginPx }, viewport),
  ];
}

/** Returns the `{ center, zoom }` at which `bounds` exactly fit a map of `{ width, height }` pixels. */
export function calculateCamera([west, south, east, north], { width, height }) {
  const top = convertLatToWorldY(north);
  const bottom = convertLatToWorldY(south);
  const worldSizePx = Math.min(width / ((east - west) / 360), height / (bottom - top));
  return {
    center: wrapPosition([(west + east) / 2, convertWorldYToLat((top + bottom) / 2)]),
    zoom: Math.log2(worldSizePx / TILE_SIZE_PX),
  };
}

/**
 * @param {number[]} bounds - `[west, south, east, north]` in degrees
 * @param {{width: number, height: number}} size - of the map, in pixels
 * @returns {{center: number[], zoom: number}} shows `bounds` clear of the map's buttons, at SITE_ZOOM or less
 */
export function fitCamera(bounds, { width, height }) {
  const subtractPadding = (sizePx) => Math.max(sizePx - 2 * FIT_PADDING_PX, sizePx / 2);
  const { center, zoom } = calculateCamera(bounds, { width: subtractPadding(width), height: subtractPadding(height) });
  return { center, zoom: clamp(zoom, MIN_ZOOM, SITE_ZOOM) };
}
