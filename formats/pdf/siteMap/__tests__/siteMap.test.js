import { calculateBounds } from '@sedgeline/domain/calc/geometryBounds.js';
import { compact, range } from 'es-toolkit';
import fc from 'fast-check';
import { buildPipelineSite, buildSite, buildSolarSite } from '../../../../dev/testing/export/delineatedSites.js';
import { buildExportFeature, buildExportPoint } from '../../../../dev/testing/export/projectData.js';
import { readFontArchive, readPdfPages } from '../../../../dev/testing/export/pdfFiles.js';
import { buildPath, buildPolygon, buildSquare } from '../../../../dev/testing/siteGeometry.js';
import { createLabelPlacer } from '../labelPlacer.js';
import { createMapView, POINTS_PER_INCH } from '../mapView.js';
import { listOffSiteArrows } from '../offSiteArrows.js';
import { writeSiteMapPdf } from '../writeSiteMapPdf.js';

const FRAME = { x: 0, y: 0, width: 200, height: 200 };

const writeMap = (site) => writeSiteMapPdf(site, { fontArchive: readFontArchive() });
const writePages = async (site) => readPdfPages(await writeMap(site));
const listLines = (page) => page.items.map((item) => item.text);

describe('figures', () => {
  it('has an overview, a figure for each resource and a table', async () => {
    const pages = await writePages(buildSolarSite());

    expect(pages.map((page) => listLines(page).find((line) => /^(Figure \d|MAPPED)/.test(line)))).toEqual([
      'Figure 1. Site overview',
      'Figure 2. Stream 1',
      'Figure 3. Wetland A',
      'Figure 4. Wetland B',
      'Figure 5. Wetland C',
      'MAPPED FEATURES',
    ]);
  });

  it('labels every flag of a wetland and its inclusion', async () => {
    const pages = await writePages(buildSolarSite());

    expect(listLines(pages[2])).toEqual(expect.arrayContaining(range(1, 48).map((number) => `A-${number}`)));
  });

  it('labels a hectare that is half outside the study area with the half inside', async () => {
    const studyArea = buildPolygon(buildSquare([50, -50], 200));

    const [overview] = await writePages(buildSite([], { otherFeatures: [buildExportFeature()], studyArea }));

    expect(overview.text).toContain('Wetland A 1.236 ac in study area');
  });

  it('numbers every resource on the overview of a corridor', async () => {
    const [overview] = await writePages(buildPipelineSite(50));

    expect(listLines(overview)).toEqual(expect.arrayContaining(range(2, 52).map(String)));
  });

  it('counts the labels that do not fit', async () => {
    const [, page] = await writePages(buildSite([{ name: 'Wetland A', center: [0, 0], radius: 300, flagCount: 600 }]));

    const labelCount = listLines(page).filter((line) => /^(A|SP)-\d+$/.test(line)).length;
    expect(page.text).toContain(`${602 - labelCount} labels omitted`);
  });

  it('draws a project of one point', async () => {
    const [overview] = await writePages(buildSite([], { samplePoints: [buildExportPoint('SP-1')] }));

    expect(overview.text).toMatch(/SP-1.*Datum: WGS84.*1 in = 20 ft/);
  });

  it('writes nothing for an empty project', async () => {
    expect(await writeMap(buildSite([]))).toBeNull();
  });
});

it.each([
  ['New York', [-76.2, 43.1]],
  ['the North Slope', [-150, 70]],
  ['the antimeridian', [179.999, 51.5]],
])('draws 500 m to scale, north up, at %s', (_description, origin) => {
  const line = buildPath('0,0 300,400', origin);
  const view = createMapView(calculateBounds(line), FRAME);

  const [start, end] = line.map(view.projectPosition);

  const metersPerPoint = (view.feetPerInch * 0.3048) / POINTS_PER_INCH;
  expect((end[0] - start[0]) * metersPerPoint).toBeCloseTo(300, 0);
  expect((start[1] - end[1]) * metersPerPoint).toBeCloseTo(400, 0);
});

describe('off-site arrows', () => {
  const studyArea = buildPolygon(buildSquare([-100, -100], 200));
  const listBearings = (geometry) =>
    listOffSiteArrows(geometry, studyArea).map(({ bearingDeg }) => Math.round(bearingDeg) % 360);

  it('points out of the side that meets the edge of the study area', () => {
    expect(listBearings(buildPolygon(buildSquare([58, 0], 40)))).toEqual([90]);
  });

  it('marks only the end of a line that leaves the study area', () => {
    expect(listBearings({ type: 'LineString', coordinates: buildPath('0,0 0,-100') })).toEqual([180]);
  });

  it('draws none for a feature far from the edge', () => {
    expect(listBearings(buildPolygon(buildSquare([0, 0], 40)))).toEqual([]);
  });
});

it('never places two labels over each other', () => {
  const coordinate = fc.integer({ min: 0, max: FRAME.width });
  const label = fc.record({ anchor: fc.tuple(coordinate, coordinate), width: fc.integer({ min: 1, max: 60 }) });
  const hasOverlap = (first, second) =>
    first.x < second.x + second.width &&
    second.x < first.x + first.width &&
    Math.abs(first.y - second.y) < first.height;

  fc.assert(
    fc.property(fc.array(label, { minLength: 30 }), (labels) => {
      const placer = createLabelPlacer(FRAME);

      const boxes = compact(
        labels.map((fields) => placer.placeLabel({ ...fields, height: 7, distances: [0, 5, 20] })?.box),
      );

      expect(boxes).not.toEqual([]);
      expect(boxes.filter((box) => boxes.some((other) => other !== box && hasOverlap(box, other)))).toEqual([]);
    }),
  );
});
