import { buildFeature, buildPath, buildSquare } from '../../../dev/testing/siteGeometry.js';
import { MAX_VERTEX_COUNT } from '../../records/limits.js';
import { validateFeatureGeometry } from '../validateFeatureGeometry.js';

const buildWithInclusions = (...rings) => buildFeature({ inclusions: rings.map((coordinates) => ({ coordinates })) });

describe('a polygon', () => {
  it('is valid with 3 vertices', () => {
    expect(validateFeatureGeometry(buildFeature({ coordinates: buildPath('0,0 20,0 0,20') }))).toBeNull();
  });

  it.each([
    ['two vertices', '0,0 20,0', 'too_few_vertices'],
    ['two distinct vertices and a repeat', '0,0 20,0 20,0', 'too_few_vertices'],
    ['two vertices that alternate', '0,0 20,0 0,0 20,0', 'too_few_vertices'],
    ['three collinear vertices', '0,0 10,10 20,20', 'zero_area'],
    ['three collinear vertices 200 m apart', '0,0 140,140 280,280', 'zero_area'],
    ['less than 0.1 square meter', '0,0 0.3,0 0,0.3', 'zero_area'],
    ['a symmetric crossing', '0,0 20,20 20,0 0,20', 'self_intersection'],
  ])('is refused with %s', (_description, path, code) => {
    expect(validateFeatureGeometry(buildFeature({ coordinates: buildPath(path) }))).toMatchObject({ code });
  });

  it('is refused when its rings together have more vertices than one push can hold', () => {
    const ring = new Array(MAX_VERTEX_COUNT).fill([0, 0]);

    expect(validateFeatureGeometry(buildWithInclusions(ring))).toMatchObject({ code: 'too_many_vertices' });
  });

  it('is refused when its vertices do not match its coordinates', () => {
    const feature = buildFeature({ vertices: [{ method: 'tap' }] });

    expect(validateFeatureGeometry(feature)).toMatchObject({ code: 'vertex_count_mismatch' });
  });
});

describe('a line', () => {
  const buildLine = (path) => buildFeature({ geometryType: 'line', coordinates: buildPath(path) });

  it.each([
    ['has 2 vertices', '0,0 20,0'],
    ['crosses itself', '0,0 20,20 20,0 0,20'],
    ['returns to its start', '0,0 20,0 0,0'],
  ])('is valid when it %s', (_description, path) => {
    expect(validateFeatureGeometry(buildLine(path))).toBeNull();
  });

  it('is refused with one repeated vertex', () => {
    expect(validateFeatureGeometry(buildLine('5,5 5,5'))).toMatchObject({ code: 'line_too_few_vertices' });
  });

  it('is refused with an inclusion', () => {
    const feature = { ...buildWithInclusions(buildSquare([10, 10], 10)), geometryType: 'line' };

    expect(validateFeatureGeometry(feature)).toMatchObject({ code: 'inclusion_on_line' });
  });
});

describe('an inclusion', () => {
  it('is valid inside the boundary and apart from the others', () => {
    const feature = buildWithInclusions(buildSquare([10, 10], 20), buildSquare([50, 50], 20));

    expect(validateFeatureGeometry(feature)).toBeNull();
  });

  it('is valid on the other side of the antimeridian', () => {
    const origin = [179.9999, 51.9];
    const inclusions = [{ coordinates: buildSquare([50, 50], 20, origin) }];

    expect(
      validateFeatureGeometry(buildFeature({ coordinates: buildSquare([0, 0], 100, origin), inclusions })),
    ).toBeNull();
  });

  it.each([
    ['crosses the boundary', buildSquare([90, 10], 20), /crosses or touches the boundary/],
    ['touches the boundary', buildPath('0,0 20,10 10,20'), /crosses or touches the boundary/],
    ['lies outside the boundary', buildSquare([200, 10], 20), /lies outside the boundary/],
    ['surrounds the boundary', buildSquare([-50, -50], 300), /lies outside the boundary/],
    ['crosses itself', buildPath('10,10 30,30 30,10 10,30'), /inclusion crosses itself/],
  ])('is refused with a message and a position when it %s', (_description, ring, message) => {
    expect(validateFeatureGeometry(buildWithInclusions(ring))).toMatchObject({
      message: expect.stringMatching(message),
      position: [expect.any(Number), expect.any(Number)],
    });
  });

  it.each([
    ['crosses', buildSquare([40, 40], 30)],
    ['lies within', buildSquare([30, 30], 5)],
    ['surrounds', buildSquare([10, 10], 70)],
    ['repeats', buildSquare([20, 20], 30)],
  ])('is refused when it %s another', (_description, ring) => {
    const feature = buildWithInclusions(buildSquare([20, 20], 30), ring);

    expect(validateFeatureGeometry(feature)).toMatchObject({ code: 'inclusions_overlap' });
  });

  it('is refused with 2 vertices', () => {
    const feature = buildWithInclusions(buildPath('10,10 20,20'));

    expect(validateFeatureGeometry(feature)).toMatchObject({ code: 'inclusion_too_few_vertices' });
  });
});
