/** Reads raster MBTiles 1.3. Its rows count from the south (TMS); the map's `y` counts from the north. */
import { imageDimensionsFromData } from 'image-dimensions';
import { LayerFileError } from './layerErrors.js';
import { MAX_TILE_COUNT, MAX_TILE_ZOOM, MAX_UNPACKED_IMAGERY_BYTES } from './limits.js';

const TILE_BATCH_SIZE = 32;
// A zoom, column and row that sort before every tile.
const INITIAL_TILE_CURSOR = [-1, -1, -1];

// Android crops an enlarged tile as if it had this size, so a tile of another size would be misaligned.
const TILE_SIZE_PX = 256;

// The LIMIT bounds the time that an oversized file takes to be refused.
const SELECT_TOTALS = `
  SELECT COUNT(*) AS tileCount, TOTAL(byte_count) AS byteCount, MIN(zoom_level) AS minZoom, MAX(zoom_level) AS maxZoom,
    TOTAL(zoom_level BETWEEN 0 AND ${MAX_TILE_ZOOM}
      AND tile_column BETWEEN 0 AND (1 << zoom_level) - 1
      AND tile_row BETWEEN 0 AND (1 << zoom_level) - 1
      AND byte_count IS NOT NULL) AS validTileCount
  FROM (
    SELECT zoom_level, tile_column, tile_row, LENGTH(tile_data) AS byte_count FROM tiles LIMIT ${MAX_TILE_COUNT + 1}
  )`;

const SELECT_FIRST_TILE = 'SELECT tile_data AS bytes FROM tiles WHERE LENGTH(tile_data) > 0 LIMIT 1';

const SELECT_EXTENT = `
  SELECT MIN(tile_column) AS minColumn, MAX(tile_column) AS maxColumn, MIN(tile_row) AS minRow, MAX(tile_row) AS maxRow
  FROM tiles WHERE zoom_level = ?`;

const SELECT_TILES_AFTER = `
  SELECT zoom_level AS zoom, tile_column AS x, tile_row AS tmsRow, tile_data AS bytes FROM tiles
  WHERE (zoom_level, tile_column, tile_row) > (?, ?, ?)
  ORDER BY zoom_level, tile_column, tile_row LIMIT ${TILE_BATCH_SIZE}`;

const createDamagedFileError = (cause) => new LayerFileError('damaged_file', { formatName: 'MBTiles file', cause });

async function selectRows(database, sql, parameters = []) {
  try {
    return await database.getAllAsync(sql, parameters);
  } catch (error) {
    throw createDamagedFileError(error);
  }
}

async function assertTileFormat(database) {
  const [{ bytes }] = await selectRows(database, SELECT_FIRST_TILE);
  const image = imageDimensionsFromData(bytes);
  if (!image) throw new LayerFileError('vector_tiles');
  if (image.width !== TILE_SIZE_PX) {
    throw new LayerFileError('unsupported_tile_size', { widthPx: image.width, expectedWidthPx: TILE_SIZE_PX });
  }
}

const getWestEdge = (column, zoom) => (column / 2 ** zoom) * 360 - 180;

function getSouthEdge(tmsRow, zoom) {
  const mercatorY = Math.PI * ((2 * tmsRow) / 2 ** zoom - 1);
  return (Math.atan(Math.sinh(mercatorY)) * 180) / Math.PI;
}

async function readBounds(database, zoom) {
  const [{ minColumn, maxColumn, minRow, maxRow }] = await selectRows(database, SELECT_EXTENT, [zoom]);
  return [
    getWestEdge(minColumn, zoom),
    getSouthEdge(minRow, zoom),
    getWestEdge(maxColumn + 1, zoom),
    getSouthEdge(maxRow + 1, zoom),
  ];
}

/**
 * Validates an MBTiles file. Every value comes from the tiles, because the metadata rows are optional.
 *
 * @param {{getAllAsync: Function}} database - the open file
 * @returns {Promise<{tileCount: number, minZoom: number, maxZoom: number, bounds: number[]}>} bounds in degrees
 * @throws {LayerFileError}
 */
export async function inspectMbtiles(database) {
  const [{ tileCount, validTileCount, byteCount, minZoom, maxZoom }] = await selectRows(database, SELECT_TOTALS);
  if (tileCount === 0) throw new LayerFileError('no_tiles');
  if (tileCount > MAX_TILE_COUNT) {
    throw new LayerFileError('too_many_items', { maxCount: MAX_TILE_COUNT, itemName: 'tiles' });
  }
  if (byteCount > MAX_UNPACKED_IMAGERY_BYTES) {
    throw new LayerFileError('content_too_large', { maxBytes: MAX_UNPACKED_IMAGERY_BYTES });
  }
  if (validTileCount < tileCount || byteCount === 0) throw createDamagedFileError();

  await assertTileFormat(database);
  return { tileCount, minZoom, maxZoom, bounds: await readBounds(database, maxZoom) };
}

/**
 * Reads every tile, holding one batch in memory at a time.
 *
 * @param {{getAllAsync: Function}} database - a file that inspectMbtiles accepted
 * @param {(tiles: Array<{path: string, bytes: Uint8Array}>) => Promise<void>} onBatch - `path` is "z/x/y"
 */
export async function readTileBatches(database, onBatch) {
  let rows = await selectRows(database, SELECT_TILES_AFTER, INITIAL_TILE_CURSOR);
  while (rows.length > 0) {
    await onBatch(
      rows.map(({ zoom, x, tmsRow, bytes }) => ({ path: `${zoom}/${x}/${2 ** zoom - 1 - tmsRow}`, bytes })),
    );
    const lastRow = rows.at(-1);
    rows = await selectRows(database, SELECT_TILES_AFTER, [lastRow.zoom, lastRow.x, lastRow.tmsRow]);
  }
}
