import { mapKeys, omit } from 'es-toolkit';
import { strToU8, zipSync } from 'fflate';
import { writeDbf } from '../../gis/writeDbf.js';
import { writeShp } from '../../gis/writeShp.js';
import { readVectorFile } from '../readLayerFile.js';

const NAD83 =
  'GEOGCS["GCS_North_American_1983",DATUM["D_North_American_1983",SPHEROID["GRS_1980",6378137.0,298.257222101]],' +
  'PRIMEM["Greenwich",0.0],UNIT["Degree",0.0174532925199433]]';
const STATE_PLANE_FEET =
  `PROJCS["NAD_1983_StatePlane_New_York_Central_FIPS_3102_Feet",${NAD83},PROJECTION["Transverse_Mercator"],` +
  'PARAMETER["False_Easting",820208.333],PARAMETER["False_Northing",0.0],' +
  'PARAMETER["Central_Meridian",-76.5833333333333],PARAMETER["Scale_Factor",0.9999375],' +
  'PARAMETER["Latitude_Of_Origin",40.0],UNIT["Foot_US",0.304800609601219]]';
const UTM_18N =
  `PROJCS["NAD_1983_UTM_Zone_18N",${NAD83},PROJECTION["Transverse_Mercator"],PARAMETER["False_Easting",500000.0],` +
  'PARAMETER["False_Northing",0.0],PARAMETER["Central_Meridian",-75.0],PARAMETER["Scale_Factor",0.9996],' +
  'PARAMETER["Latitude_Of_Origin",0.0],UNIT["Meter",1.0]]';
const NAVD88 = 'VERTCS["NAVD_1988",VDATUM["North_American_Vertical_Datum_1988"],UNIT["Meter",1.0]]';

// GDAL's gdaltransform gave the projected positions.
const DEGREE_POSITION = [-76.5, 42.44];
const STATE_PLANE_POSITION = [842701.839898, 889002.168484];
const UTM_POSITION = [376631.749473, 4699720.685663];

let dbfBytes;

beforeAll(async () => {
  dbfBytes = await writeDbf({ columns: [{ name: 'NAME', type: 'text' }], rows: [['Peñasco']] });
});

function buildEntries({ baseName = 'site', wkt = NAD83, position = DEGREE_POSITION } = {}) {
  return {
    [`${baseName}.shp`]: writeShp([{ type: 'Point', coordinates: position }]).shp,
    [`${baseName}.dbf`]: dbfBytes,
    [`${baseName}.prj`]: strToU8(wkt),
  };
}

const readEntries = (entries) => readVectorFile('site.zip', zipSync(entries));

it.each([
  ['State Plane feet', STATE_PLANE_FEET, STATE_PLANE_POSITION],
  ['State Plane feet with heights in meters', `${STATE_PLANE_FEET},${NAVD88}`, STATE_PLANE_POSITION],
  ['UTM', UTM_18N, UTM_POSITION],
])('converts %s to degrees', async (_description, wkt, position) => {
  const { features } = await readEntries(buildEntries({ wkt, position }));

  expect(features[0].geometry.coordinates).toEqual(DEGREE_POSITION);
});

it('reads attributes', async () => {
  const { features } = await readEntries(buildEntries());

  expect(features[0].properties).toEqual({ NAME: 'Peñasco' });
});

it('reads each shapefile of nested directories with its own .prj', async () => {
  const utmEntries = buildEntries({ baseName: 'GIS/utm/site', wkt: UTM_18N, position: UTM_POSITION });

  const { features } = await readEntries({ ...buildEntries({ baseName: 'GIS/site' }), ...utmEntries });

  expect(features.map((feature) => feature.geometry.coordinates)).toEqual([DEGREE_POSITION, DEGREE_POSITION]);
});

it('matches names without regard to case', async () => {
  const entries = mapKeys(buildEntries(), (_bytes, name) => (name.endsWith('.prj') ? name : name.toUpperCase()));

  expect((await readEntries(entries)).features).toHaveLength(1);
});

it('ignores macOS metadata entries', async () => {
  const entries = { ...buildEntries(), '__MACOSX/._site.shp': strToU8('metadata') };

  expect((await readEntries(entries)).features).toHaveLength(1);
});

it('refuses the whole zip when one shapefile has no .prj, and names it', async () => {
  const entries = { ...buildEntries(), ...omit(buildEntries({ baseName: 'GIS/roads' }), ['GIS/roads.prj']) };

  await expect(readEntries(entries)).rejects.toMatchObject({
    userMessage: expect.stringMatching(/^roads.shp has no .prj file/),
  });
});

it.each([
  ['unsupported_datum', NAD83.replaceAll('1983', '1927')],
  ['unsupported_projection', UTM_18N.replace('Transverse_Mercator', 'Local')],
  ['unsupported_projection', 'LOCAL_CS["Site grid"]'],
])('refuses a .prj with %s', async (code, wkt) => {
  await expect(readEntries(buildEntries({ wkt }))).rejects.toMatchObject({ code });
});

it('refuses a .shp that is cut off between records', async () => {
  const entries = buildEntries();
  entries['site.shp'] = entries['site.shp'].slice(0, 100);

  await expect(readEntries(entries)).rejects.toMatchObject({ code: 'damaged_file' });
});
