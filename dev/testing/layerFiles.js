/** Builds small map layer files for tests. */
import { readFileSync } from 'node:fs';
import { Resvg } from '@resvg/resvg-js';
import { strToU8 } from 'fflate';
import { openNodeDatabaseBytes } from './openNodeDatabaseBytes.js';

export const PARCEL_RING = [
  [-76.5, 42.44],
  [-76.49, 42.44],
  [-76.49, 42.45],
  [-76.5, 42.44],
];

/**
 * @param {string} content - the XML inside the Document element
 * @returns {Uint8Array}
 */
export function buildKml(content) {
  return strToU8(`<kml xmlns="http://www.opengis.net/kml/2.2"><Document>${content}</Document></kml>`);
}

/**
 * @param {{coordinateText?: string, content?: string}} [options] - `content` is further XML inside the Placemark
 * @returns {Uint8Array} a KML file with one polygon
 */
export function buildParcelKml({ coordinateText = PARCEL_RING.join(' '), content = '<name>Parcel</name>' } = {}) {
  const ring = `<LinearRing><coordinates>${coordinateText}</coordinates></LinearRing>`;
  return buildKml(`<Placemark>${content}<Polygon><outerBoundaryIs>${ring}</outerBoundaryIs></Polygon></Placemark>`);
}

/**
 * @param {number} [sizePx]
 * @returns {Uint8Array} a square green PNG
 */
export function buildTileImage(sizePx = 256) {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${sizePx}" height="${sizePx}"/>`;
  return new Uint8Array(new Resvg(svg, { background: 'green', font: { loadSystemFonts: false } }).render().asPng());
}

/**
 * @param {{tileCount?: number, zoom?: number, column?: number, row?: number, tileBytes?: Uint8Array}} [options] - the
 *   tiles run east from `column`; `row` counts from the south
 * @returns {Promise<Uint8Array>} an MBTiles file
 */
export async function buildMbtiles(options = {}) {
  const { tileCount = 1, zoom = 16, column = 18841, row = 41316, tileBytes = buildTileImage() } = options;
  const database = await openNodeDatabaseBytes(new Uint8Array());
  await database.execAsync(`
    BEGIN;
    CREATE TABLE tiles (zoom_level INTEGER, tile_column INTEGER, tile_row INTEGER, tile_data BLOB);
    CREATE UNIQUE INDEX tile_index ON tiles (zoom_level, tile_column, tile_row)`);
  for (let index = 0; index < tileCount; index += 1) {
    await database.runAsync('INSERT INTO tiles VALUES (?, ?, ?, ?)', [zoom, column + index, row, tileBytes]);
  }
  await database.execAsync('COMMIT');

  const bytes = new Uint8Array(readFileSync(database.filePath));
  await database.closeAsync();
  return bytes;
}
