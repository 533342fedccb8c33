import { strFromU8 } from 'fflate';
import {
  buildExportFeature,
  buildExportPoint,
  buildExportProject,
  RECEIVER_FIX,
  SPECIAL_TEXT,
} from '../../../dev/testing/export/projectData.js';
import { SITE_ORIGIN } from '../../../dev/testing/siteGeometry.js';
import { CORRECTION_DATUMS } from '../../../location/locationSettings.js';
import { readVectorFile } from '../../layers/readLayerFile.js';
import { summarizeDatums } from '../datums.js';
import { buildFlagCsvFiles, buildGeoJsonFiles, buildKmlFiles, buildShapefileFiles } from '../index.js';

async function readAttributes(pendingFiles) {
  const files = await pendingFiles;
  const layers = await Promise.all(files.map(({ fileName, bytes }) => readVectorFile(fileName, bytes)));
  return layers.flatMap((layer) => layer.features.map((feature) => feature.properties));
}

function buildProjectWithPoint(overrides) {
  return { ...buildExportProject(), samplePoints: [buildExportPoint('SP-1', overrides)], features: [] };
}

describe.each([
  ['GeoJSON', buildGeoJsonFiles],
  ['KML', buildKmlFiles],
  ['shapefiles', buildShapefileFiles],
])('%s', (_formatName, buildFiles) => {
  it.each(CORRECTION_DATUMS)('can be imported as a map layer when recorded in %s', async (horizontalDatum) => {
    const rows = await readAttributes(buildFiles(buildExportProject({ ...RECEIVER_FIX, horizontalDatum })));

    expect(rows.map((row) => row.LABEL).join()).toBe('SP-2,SP-10,A-1,A-2,A-3,A-4,A-5,A-6,A-7,A-8,Stream 1,Wetland A');
  });

  it("keeps the user's text as it is", async () => {
    const [row] = await readAttributes(buildFiles(buildExportProject()));

    expect(row.NOTE).toBe(SPECIAL_TEXT);
  });

  it('stays readable when text has control characters and an unpaired surrogate', async () => {
    const [row] = await readAttributes(buildFiles(buildProjectWithPoint({ note: 'a\0\u0007\uD800 🌿' })));

    expect(row.NOTE).toContain('🌿');
  });

  it('leaves out a deleted point and the link to it', async () => {
    const point = buildExportPoint('SP-1', { deleted: true });
    const features = [buildExportFeature({ samplePointId: point.id })];

    const rows = await readAttributes(buildFiles({ ...buildExportProject(), samplePoints: [point], features }));

    expect(rows.map((row) => [row.LABEL, row.POINT])).toEqual([['Wetland A', undefined]]);
  });

  it('writes no file for an empty project', async () => {
    expect(await buildFiles({ ...buildExportProject(), samplePoints: [], features: [] })).toEqual([]);
  });
});

it('cuts long shapefile text between characters', async () => {
  const [row] = await readAttributes(buildShapefileFiles(buildProjectWithPoint({ note: 'ō'.repeat(200) })));

  expect(row.NOTE).toBe(`${'ō'.repeat(125)}…`);
});

it('does not credit typed coordinates to the phone', async () => {
  const projectData = buildProjectWithPoint({ fixSource: 'phone', fixQuality: 'none' });

  const [row] = await readAttributes(buildGeoJsonFiles(projectData));

  expect(row.SOURCE).toBe('Typed');
});

it('starts each row of the flag CSV with the label and coordinates', async () => {
  const [{ bytes }] = await buildFlagCsvFiles(buildExportProject());

  expect(strFromU8(bytes)).toContain(`\r\nA-4,${SITE_ORIGIN[1]},${SITE_ORIGIN[0]},WGS84,`);
});

describe('summarizeDatums', () => {
  const nad83Project = buildExportProject({ ...RECEIVER_FIX, horizontalDatum: 'NAD83(2011)' });

  it('declares the one datum of a project without a warning', () => {
    expect(summarizeDatums(nad83Project)).toMatchObject({ declaredDatum: 'NAD83(2011)', warning: null });
  });

  it('declares the most frequent of mixed datums and warns with their counts', () => {
    const summary = summarizeDatums({ ...nad83Project, samplePoints: [buildExportPoint('SP-1')] });

    expect(summary).toMatchObject({
      declaredDatum: 'NAD83(2011)',
      warning: expect.stringContaining('NAD83(2011): 8, WGS84: 1'),
    });
  });

  it('warns about a position without a datum', () => {
    expect(summarizeDatums(buildProjectWithPoint({ horizontalDatum: null })).warning).toContain('Not recorded: 1');
  });

  it('ignores vertices that were placed on the map', () => {
    const features = [buildExportFeature({ vertices: Array(4).fill({ method: 'tap' }) })];

    expect(summarizeDatums({ ...nad83Project, features }).warning).toBeNull();
  });
});
