import { createHash } from 'node:crypto';
import { writeFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import path from 'node:path';
import { Resvg } from '@resvg/resvg-js';
import { zipSync } from 'fflate';
import { drawTileSvg, hasUnitedStatesLand, loadAtlas } from './drawTileSvg.js';

const require = createRequire(import.meta.url);

// Each further level triples the archive and the build time.
const MAX_ZOOM = 7;

// Deeper tiles exist only over the United States. The map fills the rest from a lower zoom.
const MAX_WORLD_ZOOM = 3;

// A fixed time keeps the archive's bytes, and so the name of its directory on the phone, the same in every build.
const ARCHIVE_TIME = '2020-01-01T00:00:00';

const RENDER_OPTIONS = {
  logLevel: 'off',
  font: {
    loadSystemFonts: false,
    fontFiles: [require.resolve('@expo-google-fonts/manrope/600SemiBold/Manrope_600SemiBold.ttf')],
  },
};

function listChildTiles({ zoom, x, y }) {
  return [0, 1].flatMap((column) => [0, 1].map((row) => ({ zoom: zoom + 1, x: 2 * x + column, y: 2 * y + row })));
}

function listTiles(atlas, tile) {
  if (tile.zoom > MAX_ZOOM) return [];
  if (tile.zoom > MAX_WORLD_ZOOM && !hasUnitedStatesLand(atlas, tile)) return [];
  return [tile, ...listChildTiles(tile).flatMap((child) => listTiles(atlas, child))];
}

function renderArchive() {
  const atlas = loadAtlas();
  const entries = listTiles(atlas, { zoom: 0, x: 0, y: 0 }).map((tile) => [
    `${tile.zoom}/${tile.x}/${tile.y}`,
    new Resvg(drawTileSvg(atlas, tile), RENDER_OPTIONS).render().asPng(),
  ]);
  // PNG is already compressed, and stored entries cost the phone no time to inflate.
  return zipSync(Object.fromEntries(entries), { level: 0, mtime: ARCHIVE_TIME });
}

/**
 * Writes tiles.zip, whose PNG entries are named "z/x/y", and manifest.json.
 *
 * @param {{outputDirectory: string}} options
 */
export function buildAsset({ outputDirectory }) {
  const archive = renderArchive();
  const version = createHash('sha256').update(archive).digest('hex');
  writeFileSync(path.join(outputDirectory, 'tiles.zip'), archive);
  writeFileSync(path.join(outputDirectory, 'manifest.json'), JSON.stringify({ version, maxZoom: MAX_ZOOM }));
}
