import { PARCEL_RING } from '../dev/testing/layerFiles.js';
import { openNodeDatabaseBytes } from '../dev/testing/openNodeDatabaseBytes.js';
import { inspectMbtiles, readTileBatches } from '../formats/layers/mbtiles.js';
import { readVectorFile } from '../formats/layers/readLayerFile.js';
import { createGdalDirectory } from './gdal.js';

const NAME = 'Peñasco ʻōhiʻa ≤ 5';

let gdal;

beforeEach(() => {
  gdal = createGdalDirectory();
});

afterEach(() => gdal.remove());

function convertPoint(coordinates, fileName, options) {
  const feature = { type: 'Feature', properties: { name: NAME }, geometry: { type: 'Point', coordinates } };
  gdal.writeFile('source.geojson', JSON.stringify(feature));
  gdal.runProgram('ogr2ogr', [...options.split(' '), fileName, 'source.geojson']);
  return gdal.readFile(fileName);
}

it.each([
  ['site.kml', '-f KML'],
  ['site.kmz', '-f LIBKML'],
  ['site.gpx', '-f GPX'],
  ['site.geojson', '-t_srs EPSG:4269'],
  ['site.shp.zip', '-lco ENCODING=UTF-8 -dim XYZM'],
])('reads %s as GDAL writes it', async (fileName, options) => {
  const { features } = await readVectorFile(fileName, convertPoint(PARCEL_RING[0], fileName, options));

  expect(features).toMatchObject([{ properties: { name: NAME }, geometry: { coordinates: PARCEL_RING[0] } }]);
});

it.each([
  ['New York Central, US feet', 4269, 2261, [-76.5, 42.44]],
  ['Pennsylvania South, US feet', 6318, 6565, [-77.1, 40.2]],
  ['Oregon North, international feet', 6318, 6559, [-122.7, 45.5]],
  ['Alaska zone 1', 4269, 26931, [-134.4, 58.3]],
  ['Hawaii zone 3', 6322, 6633, [-157.8, 21.4]],
  ['UTM 18N', 4269, 26918, [-76.5, 42.44]],
  ['Conus Albers', 4269, 5070, [-93.6, 42.0]],
  ['Web Mercator', 4326, 3857, [-76.5, 42.44]],
])('converts a shapefile in %s to within 1 cm', async (_systemName, degreeCode, projectedCode, [lon, lat]) => {
  const bytes = convertPoint([lon, lat], 'site.shp.zip', `-s_srs EPSG:${degreeCode} -t_srs EPSG:${projectedCode}`);

  const { features } = await readVectorFile('site.zip', bytes);

  expect(features[0].geometry.coordinates).toEqual([expect.closeTo(lon, 7), expect.closeTo(lat, 7)]);
});

it('unpacks imagery to the tile that holds its position', async () => {
  // A 2 × 2 px image of about 250 m, inside tile 14/4710/6055.
  gdal.writeFile('aerial.ppm', `P6 2 2 255\n${'abc'.repeat(4)}`);
  const options = '-outsize 26 26 -a_srs EPSG:3857 -a_ullr -8516000 5226000 -8515750 5225750';
  gdal.runProgram('gdal_translate', [...options.split(' '), 'aerial.ppm', 'aerial.mbtiles']);
  const database = await openNodeDatabaseBytes(gdal.readFile('aerial.mbtiles'));
  const onBatch = jest.fn();

  await readTileBatches(database, onBatch).finally(database.closeAsync);

  expect(onBatch.mock.calls).toMatchObject([[[{ path: '14/4710/6055' }]]]);
});

it('refuses vector MBTiles', async () => {
  const database = await openNodeDatabaseBytes(convertPoint(PARCEL_RING[0], 'site.mbtiles', '-f MBTiles'));

  await expect(inspectMbtiles(database).finally(database.closeAsync)).rejects.toMatchObject({ code: 'vector_tiles' });
});
