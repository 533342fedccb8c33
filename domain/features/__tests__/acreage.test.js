import { buildFeature, buildPath, buildPolygon, buildSquare } from '../../../dev/testing/siteGeometry.js';
import { createAcreageRow, sumAcreageRows, sumByCowardinClass } from '../acreage.js';

const LINE = { geometryType: 'line', coordinates: buildPath('0,10 100,10') };

const createRows = (overrides, project) => overrides.map((fields) => createAcreageRow(buildFeature(fields), project));

it('subtracts upland inclusions from the total', () => {
  const rows = createRows([{ inclusions: [{ coordinates: buildSquare([10, 10], 20) }] }]);

  expect(sumAcreageRows(rows).total.areaM2).toBeCloseTo(9600, 1);
});

it('does not add the perimeter of a polygon to stream length', () => {
  const rows = createRows([{}, { ...LINE, kind: 'stream_centerline' }]);

  expect(sumAcreageRows(rows).total.lengthM).toBeCloseTo(100, 3);
});

it('sums the parts inside the study area', () => {
  const studyArea = buildPolygon(buildSquare([-160, -50], 200));

  const rows = createRows([{}, { ...LINE, kind: 'stream_centerline' }], { studyArea });

  expect(sumAcreageRows(rows).inside).toEqual({ areaM2: expect.closeTo(4000, 1), lengthM: expect.closeTo(40, 3) });
});

it('has no inside values without a study area', () => {
  expect(sumAcreageRows(createRows([{}])).inside).toEqual({ areaM2: null, lengthM: null });
});

it.each([
  ['the study area itself', { id: 'site' }],
  ['an OHWM line', { ...LINE, kind: 'ohwm_line' }],
  ['an open wetland boundary', LINE],
  ['an Other feature without a Cowardin class', { kind: 'other' }],
])('does not count %s', (_description, fields) => {
  expect(sumAcreageRows(createRows([fields], { studyAreaId: 'site' })).featureCount).toBe(0);
});

it('counts an Other feature that has a Cowardin class', () => {
  expect(sumAcreageRows(createRows([{ kind: 'other', cowardinClass: 'PUB' }])).featureCount).toBe(1);
});

it('groups by Cowardin class in any case, with unclassified features last', () => {
  const rows = createRows([null, 'PFO', 'PEM', 'pem'].map((cowardinClass) => ({ cowardinClass })));

  expect(sumByCowardinClass(rows)).toMatchObject([
    { cowardinClass: 'PEM', total: { areaM2: expect.closeTo(20_000, 1) } },
    { cowardinClass: 'PFO', featureCount: 1 },
    { cowardinClass: null, featureCount: 1 },
  ]);
});
