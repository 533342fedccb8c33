import { isValid } from 'date-fns/isValid';
import { lightFormat } from 'date-fns/lightFormat';
import { mapValues } from 'es-toolkit';
import { strFromU8 } from 'fflate';
// The package's main entry requires Node's streams.
import { open as openShapefile } from 'shapefile/dist/shapefile.js';
import { LayerFileError } from './layerErrors.js';
import { assertShapeCount } from './normalizeFeatures.js';
import { createDegreeConverter } from './projection.js';

export const SHAPEFILE_EXTENSIONS = ['shp', 'dbf', 'prj'];

const FILE_LENGTH_OFFSET = 24;
const BYTES_PER_WORD = 2;
const MIN_DATE_YEAR = 1900;

function convertCoordinates(coordinates, convertPosition) {
  if (typeof coordinates[0] === 'number') return convertPosition(coordinates);
  return coordinates.map((child) => convertCoordinates(child, convertPosition));
}

// The library reads a date as local midnight, and an empty one as a date in 1899.
function convertAttribute(value) {
  if (!(value instanceof Date)) return value;
  return isValid(value) && value.getFullYear() >= MIN_DATE_YEAR ? lightFormat(value, 'yyyy-MM-dd') : null;
}

// The library reads a file that was cut off between two records as a shorter one.
function assertCompleteShp(bytes) {
  const declaredLength = new DataView(bytes.buffer, bytes.byteOffset).getInt32(FILE_LENGTH_OFFSET) * BYTES_PER_WORD;
  if (bytes.length < declaredLength) throw new RangeError(`shp has ${bytes.length} bytes, expected ${declaredLength}`);
}

async function readRecords(shpBytes, dbfBytes) {
  assertCompleteShp(shpBytes);
  // The phone's TextDecoder supports only UTF-8.
  const source = await openShapefile(shpBytes, dbfBytes, { encoding: 'utf-8' });
  const records = [];
  for (let result = await source.read(); !result.done; result = await source.read()) {
    records.push(result.value);
    assertShapeCount(records.length);
  }
  return records;
}

async function readShapefile(shpEntry, entries) {
  const shapefileName = `${shpEntry.baseName.split(/[/\\]/).pop()}.shp`;
  const siblings = entries.filter(({ baseName }) => baseName.toLowerCase() === shpEntry.baseName.toLowerCase());
  const prjEntry = siblings.find(({ extension }) => extension === 'prj');
  const dbfEntry = siblings.find(({ extension }) => extension === 'dbf');
  if (!prjEntry) throw new LayerFileError('missing_projection', { shapefileName });
  const convertPosition = createDegreeConverter(strFromU8(prjEntry.bytes), shapefileName);

  try {
    const records = await readRecords(shpEntry.bytes, dbfEntry?.bytes);
    return records.map(({ geometry, properties = {} }) => ({
      geometry: geometry && { ...geometry, coordinates: convertCoordinates(geometry.coordinates, convertPosition) },
      properties: mapValues(properties, convertAttribute),
    }));
  } catch (error) {
    if (error instanceof LayerFileError) throw error;
    throw new LayerFileError('damaged_file', { formatName: `shapefile ${shapefileName}`, cause: error });
  }
}

/**
 * @param {Array<{baseName: string, extension: string, bytes: Uint8Array}>} entries - from readArchive
 * @returns {Promise<object[]>} the GeoJSON features of every shapefile, in degrees
 */
export async function readShapefiles(entries) {
  const shpEntries = entries.filter(({ extension }) => extension === 'shp');
  const featureLists = await Promise.all(shpEntries.map((shpEntry) => readShapefile(shpEntry, entries)));
  return featureLists.flat();
}
