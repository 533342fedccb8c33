import { isValid } from 'date-fns/isValid';
import { lightFormat } from 'date-fns/lightFormat';
import { mapValues } from 'es-toolkit';
import { strFromU8 } from 'fflate';
// The package's main entry requires Node's streams.
import { open as openShapefile } from 'shapefile/dist/shapefile.js';
import { mapWithYields } from '../yielding.js';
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

function openRecords(shpBytes, dbfBytes) {
  assertCompleteShp(shpBytes);
  // The phone's TextDecoder supports only UTF-8.
  return openShapefile(shpBytes, dbfBytes, { encoding: 'utf-8' });
}

function convertRecord({ geometry, properties = {} }, convertPosition) {
  return {
    geometry: geometry && { ...geometry, coordinates: convertCoordinates(geometry.coordinates, convertPosition) },
    properties: mapValues(properties, convertAttribute),
  };
}

async function readShapefile(shpEntry, entries, yieldToUi) {
  const shapefileName = `${shpEntry.baseName.split(/[/\\]/).pop()}.shp`;
  const siblings = entries.filter(({ baseName }) => baseName.toLowerCase() === shpEntry.baseName.toLowerCase());
  const prjEntry = siblings.find(({ extension }) => extension === 'prj');
  const dbfEntry = siblings.find(({ extension }) => extension === 'dbf');
  if (!prjEntry) throw new LayerFileError('missing_projection', { shapefileName });
  const convertPosition = createDegreeConverter(strFromU8(prjEntry.bytes), shapefileName);

  try {
    const source = await openRecords(shpEntry.bytes, dbfEntry?.bytes);
    const features = [];
    for (let result = await source.read(); !result.done; result = await source.read()) {
      features.push(convertRecord(result.value, convertPosition));
      assertShapeCount(features.length);
      await yieldToUi();
    }
    return features;
  } catch (error) {
    if (error instanceof LayerFileError) throw error;
    throw new LayerFileError('damaged_file', { formatName: `shapefile ${shapefileName}`, cause: error });
  }
}

/**
 * @param {Array<{baseName: string, extension: string, bytes: Uint8Array}>} entries - from readArchive
 * @param {() => Promise<void>} yieldToUi
 * @returns {Promise<object[]>} the GeoJSON features of every shapefile, in degrees
 */
export async function readShapefiles(entries, yieldToUi) {
  const shpEntries = entries.filter(({ extension }) => extension === 'shp');
  const featureLists = await mapWithYields(
    shpEntries,
    (shpEntry) => readShapefile(shpEntry, entries, yieldToUi),
    yieldToUi,
  );
  return featureLists.flat();
}
