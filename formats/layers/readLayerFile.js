import { noop } from 'es-toolkit';
import { splitFileName } from '../fileNames.js';
import { LayerFileError } from './layerErrors.js';
import { MAX_IMAGERY_BYTES, MAX_VECTOR_BYTES } from './limits.js';
import { normalizeFeatures } from './normalizeFeatures.js';
import { readArchive } from './readArchive.js';
import { readGeoJson } from './readGeoJson.js';
import { readGpx } from './readGpx.js';
import { readKml } from './readKml.js';
import { readShapefiles, SHAPEFILE_EXTENSIONS } from './readShapefiles.js';

// Mail programs rename a KMZ to .zip, so the entries decide how an archive is read.
function readZip(bytes, yieldToUi) {
  const entries = readArchive(bytes, [...SHAPEFILE_EXTENSIONS, 'kml']);
  if (entries.some(({ extension }) => extension === 'shp')) return readShapefiles(entries, yieldToUi);

  const documents = entries.filter(({ extension }) => extension === 'kml').map((entry) => entry.bytes);
  if (documents.length === 0) throw new LayerFileError('no_layer_in_archive');
  return readKml(documents, yieldToUi);
}

const VECTOR_READERS = new Map([
  ['kml', (bytes, yieldToUi) => readKml([bytes], yieldToUi)],
  ['kmz', readZip],
  ['zip', readZip],
  ['geojson', readGeoJson],
  ['json', readGeoJson],
  ['gpx', readGpx],
]);

/**
 * Refuses a file by its name and size, before any of it is read.
 *
 * @param {{name: string, byteCount: number}} file
 * @returns {'vector'|'imagery'}
 * @throws {LayerFileError}
 */
export function classifyLayerFile({ name, byteCount }) {
  const { extension } = splitFileName(name);
  const isImagery = extension === 'mbtiles';
  if (SHAPEFILE_EXTENSIONS.includes(extension)) throw new LayerFileError('loose_shapefile');
  if (!isImagery && !VECTOR_READERS.has(extension)) throw new LayerFileError('unsupported_type');

  const maxBytes = isImagery ? MAX_IMAGERY_BYTES : MAX_VECTOR_BYTES;
  if (byteCount === 0) throw new LayerFileError('empty_file');
  if (byteCount > maxBytes) throw new LayerFileError('file_too_large', { maxBytes });
  return isImagery ? 'imagery' : 'vector';
}

/**
 * @param {string} fileName - a name that classifyLayerFile reports as vector
 * @param {Uint8Array} bytes
 * @param {() => Promise<void>} [yieldToUi] - see ../yielding.js
 * @returns {Promise<object>} a GeoJSON FeatureCollection in degrees
 * @throws {LayerFileError}
 */
export async function readVectorFile(fileName, bytes, yieldToUi = noop) {
  const readFeatures = VECTOR_READERS.get(splitFileName(fileName).extension);
  return normalizeFeatures(await readFeatures(bytes, yieldToUi), yieldToUi);
}
