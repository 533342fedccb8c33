import { SPECIAL_TEXT } from '../dev/testing/export/projectData.js';
import { setUpExportTest } from '../dev/testing/export/exportTest.js';
import { createGdalDirectory } from './gdal.js';

const SQUARE_METERS_PER_ACRE = 4046.8564224;
// GDAL opens these inside the export, which also checks the zip with a reader other than its writer.
const SHAPEFILES = '/vsizip/{/vsizip/export.zip/GIS/Cedar Run Solar - Shapefiles.zip}';
const KML = '/vsizip/export.zip/GIS/Cedar Run Solar - Delineation.kml';
const GEOJSON = '/vsizip/export.zip/GIS/Cedar Run Solar - Polygons.geojson';

const WORKBOOK = 'tables.xlsx';

const fixture = setUpExportTest();
let directory;
let files;

beforeEach(async () => {
  await fixture.addPhoto(fixture.datasheets[0], { caption: SPECIAL_TEXT });
  const result = await fixture.runExport();
  files = result.files;
  directory = createGdalDirectory();
  directory.writeFile('export.zip', result.bytes);
  directory.writeFile(WORKBOOK, files['Tables/Cedar Run Solar - Tables.xlsx']);
});

afterEach(() => directory.remove());

function readPdfText(contentName) {
  directory.writeFile('document.pdf', files[`Cedar Run Solar - ${contentName}.pdf`]);
  return directory.runProgram('pdftotext', ['-raw', 'document.pdf', '-']).replace(/\s+/g, ' ');
}

it('has every sheet, in order', () => {
  expect([...new Set(readPdfText('Data sheets').match(/SP-\d/g))].join()).toBe('SP-1,SP-2,SP-3,SP-4,SP-5,SP-6');
});

it('has the caption as it was typed', () => {
  expect(readPdfText('Photo log')).toContain(SPECIAL_TEXT);
});

it.each([
  [SHAPEFILES, 'sample_points', 6],
  [KML, 'Flags', 102],
  [GEOJSON, 'polygons', 4],
  [WORKBOOK, 'Aquatic resources', 4],
])('has in %s the layer %s with %i rows', (path, layerName, rowCount) => {
  expect(directory.runProgram('ogrinfo', ['-ro', '-so', path, layerName])).toContain(`Feature Count: ${rowCount}\n`);
});

it('prints on the site map the acreage that GDAL measures in the shapefile', () => {
  const sql = "SELECT ST_Area(geometry, 1) AS area FROM polygons WHERE LABEL = 'Wetland A'";

  const output = directory.runProgram('ogrinfo', ['-ro', '-q', '-dialect', 'SQLite', '-sql', sql, SHAPEFILES]);

  const acres = Number(/area \(Real\) = (\S+)/.exec(output)[1]) / SQUARE_METERS_PER_ACRE;
  expect(readPdfText('Site map')).toContain(`Wetland A PFO · ${acres.toFixed(3)} ac`);
});
