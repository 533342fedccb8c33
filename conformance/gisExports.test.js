import { buildExportProject, RECEIVER_FIX, SPECIAL_TEXT } from '../dev/testing/export/projectData.js';
import { SITE_ORIGIN } from '../dev/testing/siteGeometry.js';
import { buildFlagCsvFiles, buildGeoJsonFiles, buildKmlFiles, buildShapefileFiles } from '../formats/gis/index.js';
import { buildTableCsvFiles, buildWorkbookFiles } from '../formats/tables/index.js';
import { createGdalDirectory } from './gdal.js';

const BUILDERS = [
  buildGeoJsonFiles,
  buildKmlFiles,
  buildShapefileFiles,
  buildFlagCsvFiles,
  buildTableCsvFiles,
  buildWorkbookFiles,
];
const [ORIGIN_LON, ORIGIN_LAT] = SITE_ORIGIN;
const SQUARE_METERS_PER_ACRE = 4046.8564224;

const getLayerName = (title) => title.toLowerCase().replace(' ', '_');

// Each gives the file and the layer name under which GDAL finds the layer `title`.
const locateGeoJson = (title) => [`Cedar Run - ${title}.geojson`, getLayerName(title)];
const locateKml = (title) => ['Cedar Run - Delineation.kml', title];
const locateShapefile = (title) => ['/vsizip/Cedar Run - Shapefiles.zip', getLayerName(title)];

let gdal;

async function writeExports(projectData) {
  for (const buildFiles of BUILDERS) {
    for (const { fileName, bytes } of await buildFiles(projectData)) gdal.writeFile(fileName, bytes);
  }
}

// ogrinfo prints a value as "  NAME (Type) = value".
function selectRows([fileName, layerName], columns = '*') {
  const sql = `SELECT ${columns} FROM "${layerName}"`;
  const output = gdal.runProgram('ogrinfo', ['-ro', '-q', '-geom=NO', '-dialect', 'SQLite', '-sql', sql, fileName]);
  const [, ...featureTexts] = output.split(/^OGRFeature.*$/m);
  return featureTexts.map((text) => {
    const fields = [...text.matchAll(/^ {2}(.+?) \((String|Real|Integer)\) = (.*)$/gm)];
    return Object.fromEntries(fields.map(([, name, type, value]) => [name, type === 'String' ? value : Number(value)]));
  });
}

beforeEach(async () => {
  gdal = createGdalDirectory();
  await writeExports(buildExportProject());
});

afterEach(() => gdal.remove());

describe.each([
  ['GeoJSON', locateGeoJson, 'ST_IsPolygonCCW'],
  ['KML', locateKml, 'ST_IsPolygonCCW'],
  ['shapefiles', locateShapefile, 'ST_IsPolygonCW'],
])('%s', (_formatName, locateLayer, ringOrderFunction) => {
  it.each([
    ['Sample points', 2],
    ['Flags', 8],
    ['Lines', 1],
    ['Polygons', 1],
  ])('has the layer %s with %d rows', (title, expectedCount) => {
    expect(selectRows(locateLayer(title))).toHaveLength(expectedCount);
  });

  it('has the results of a sample point', () => {
    const [point] = selectRows(locateLayer('Sample points'));

    expect(point).toMatchObject({ LABEL: 'SP-2', RESULT: 'Wetland', DOM_PCT: 100, HYD_PRIM: 'A2, A3' });
  });

  it('has the position and GNSS metadata of a flag', () => {
    const flags = selectRows(locateLayer('Flags'), '*, ST_X(geometry) AS x, ST_Y(geometry) AS y');

    expect(flags[3]).toMatchObject({
      LABEL: 'A-4',
      x: ORIGIN_LON,
      y: ORIGIN_LAT,
      LONGITUDE: ORIGIN_LON,
      FIX_TYPE: 'RTK fixed',
      ACC_FT: 0.1,
      SATELLITES: 21,
    });
  });

  it("keeps the user's text", () => {
    expect(selectRows(locateLayer('Lines'))).toMatchObject([{ WATERWAY: SPECIAL_TEXT }]);
  });

  it("has a valid polygon in the format's ring order", () => {
    const columns = `ST_IsValid(geometry) AS isValid, ${ringOrderFunction}(geometry) AS hasRingOrder`;

    expect(selectRows(locateLayer('Polygons'), columns)).toEqual([{ isValid: 1, hasRingOrder: 1 }]);
  });

  it('states the acres that GDAL measures on the ellipsoid, net of the inclusion', () => {
    const [polygon] = selectRows(locateLayer('Polygons'), 'ACRES, ST_Area(geometry, 1) AS areaM2');

    expect(polygon).toEqual({
      areaM2: expect.closeTo(9600, 1),
      ACRES: expect.closeTo(9600 / SQUARE_METERS_PER_ACRE, 5),
    });
  });

  it('states the feet that GDAL measures on the ellipsoid', () => {
    const [line] = selectRows(locateLayer('Lines'), 'LENGTH_FT, ST_Length(geometry, 1) / 0.3048 AS lengthFt');

    expect(line.LENGTH_FT).toBeCloseTo(line.lengthFt, 2);
  });
});

describe.each([
  ['GeoJSON', locateGeoJson],
  ['shapefiles', locateShapefile],
])('the datum of %s', (_formatName, locateLayer) => {
  it.each([
    ['WGS84', 4326],
    ['NAD83(2011)', 6318],
    ['NAD83(PA11)', 6322],
    ['NAD83(MA11)', 6325],
    ['ITRF2014', 9000],
    ['ITRF2020', 9990],
  ])('is identified for %s as EPSG:%d', async (horizontalDatum, epsgCode) => {
    await writeExports(buildExportProject({ ...RECEIVER_FIX, horizontalDatum }));

    const summary = gdal.runProgram('ogrinfo', ['-ro', '-so', ...locateLayer('Flags')]);

    expect(summary).toContain(`ID["EPSG",${epsgCode}]]`);
  });
});

it('has every flag in the flag CSV', () => {
  const flags = selectRows(['Cedar Run - Flags.csv', 'Cedar Run - Flags']);

  expect(flags.map((flag) => flag.LABEL).join()).toBe('A-1,A-2,A-3,A-4,A-5,A-6,A-7,A-8');
});

it('has numbers as numbers and text as text in the workbook', () => {
  const [stream] = selectRows(['Cedar Run - Tables.xlsx', 'Aquatic resources']);

  expect(stream).toMatchObject({
    Amount: 656.17,
    Longitude: expect.closeTo(ORIGIN_LON, 2),
    Local_Waterway: SPECIAL_TEXT,
  });
});

it('has an apostrophe before text that starts like a formula in CSV', () => {
  const [stream] = selectRows(['Cedar Run - Aquatic resources.csv', 'Cedar Run - Aquatic resources']);

  expect(stream.Local_Waterway).toBe(`'${SPECIAL_TEXT}`);
});
