import { gzipSync, strToU8 } from 'fflate';
import { buildMbtiles, buildTileImage } from '../../../dev/testing/layerFiles.js';
import { openNodeDatabaseBytes } from '../../../dev/testing/openNodeDatabaseBytes.js';
import { MAX_TILE_COUNT } from '../limits.js';
import { inspectMbtiles, readTileBatches } from '../mbtiles.js';

let database;

afterEach(() => database.closeAsync());

async function listBatches() {
  const batches = [];
  await readTileBatches(database, async (tiles) => batches.push(tiles));
  return batches;
}

it('derives the zoom range and the bounds from the tiles', async () => {
  database = await openNodeDatabaseBytes(await buildMbtiles({ zoom: 2, column: 1, row: 2 }));

  const summary = await inspectMbtiles(database);

  expect(summary).toEqual({ tileCount: 1, minZoom: 2, maxZoom: 2, bounds: [-90, 0, 0, expect.closeTo(66.51326, 5)] });
});

it('flips the TMS row', async () => {
  database = await openNodeDatabaseBytes(await buildMbtiles({ zoom: 11, column: 327, row: 1256 }));

  const [[tile]] = await listBatches();

  expect(tile.path).toBe('11/327/791');
});

it('reads every tile once, in batches', async () => {
  database = await openNodeDatabaseBytes(await buildMbtiles({ tileCount: 70 }));

  const batches = await listBatches();

  expect(batches.map((tiles) => tiles.length)).toEqual([32, 32, 6]);
});

it.each([
  ['vector_tiles', { tileBytes: gzipSync(strToU8('protocol buffer')) }],
  ['unsupported_tile_size', { tileBytes: buildTileImage(512) }],
  ['no_tiles', { tileCount: 0 }],
  ['too_many_items', { tileCount: MAX_TILE_COUNT + 1 }],
  ['damaged_file', { zoom: 2, column: 1, row: 4 }],
  ['damaged_file', { column: '../other' }],
])('refuses a file with %s', async (code, options) => {
  database = await openNodeDatabaseBytes(await buildMbtiles(options));

  await expect(inspectMbtiles(database)).rejects.toMatchObject({ code });
});

it('refuses a file that is not a database', async () => {
  database = await openNodeDatabaseBytes(strToU8('<html>Sign in to download this file</html>'));

  await expect(inspectMbtiles(database)).rejects.toMatchObject({ code: 'damaged_file' });
});
