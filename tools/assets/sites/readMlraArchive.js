import { readFile } from 'node:fs/promises';
import { mapKeys } from 'es-toolkit';
import { unzipSync } from 'fflate';
import { read as readShapefile } from 'shapefile';

function getArchiveEntry(entries, extension, archivePath) {
  const name = Object.keys(entries).find((entryName) => entryName.toLowerCase().endsWith(extension));
  if (!name) throw new Error(`${archivePath} has no ${extension} file; expected the NRCS MLRA shapefile`);
  return entries[name];
}

function readSymbols(attributes, archivePath) {
  const { MLRARSYM, LRRSYM } = mapKeys(attributes, (value, key) => key.toUpperCase());
  if (!MLRARSYM || !LRRSYM) throw new Error(`${archivePath} has a feature without MLRARSYM or LRRSYM`);
  // Alaska's LRRs are coded W1, W2, X1 and X2; the data sheets and the soil indicators use the letter alone.
  return { mlra: String(MLRARSYM), lrr: LRRSYM[0] };
}

/**
 * Reads the NRCS MLRA Geographic Database.
 *
 * @param {string} archivePath - zip archive with one shapefile in WGS 84 degrees
 * @returns {Promise<Array<{geometry: object, properties: {mlra: string, lrr: string}}>>}
 */
export async function readMlraArchive(archivePath) {
  const entries = unzipSync(await readFile(archivePath), { filter: ({ name }) => !name.startsWith('__MACOSX/') });
  const { features, bbox } = await readShapefile(
    getArchiveEntry(entries, '.shp', archivePath),
    getArchiveEntry(entries, '.dbf', archivePath),
  );
  if (bbox.some((coordinate) => Math.abs(coordinate) > 360)) {
    throw new Error(`${archivePath} has the extent ${bbox.join(', ')}; expected degrees, not projected coordinates`);
  }

  return features.map(({ geometry, properties }) => ({ geometry, properties: readSymbols(properties, archivePath) }));
}
