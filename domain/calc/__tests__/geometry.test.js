import { kinks } from '@turf/kinks';
import fc from 'fast-check';
import {
  buildPath,
  buildPosition,
  buildSquare,
  calculateErrorPercent,
  calculateReferenceAreaM2,
  calculateReferenceLengthM,
  SITE_ORIGIN,
} from '../../../dev/testing/siteGeometry.js';
import {
  calculateAreaM2,
  calculateBearingDeg,
  calculateLengthM,
  calculatePerimeterM,
  findSelfIntersection,
} from '../geometry.js';
import { closeRing, normalizeRing } from '../geometryPositions.js';

const ANTIMERIDIAN_ORIGIN = [179.9999, 51.9];
const ORIGINS = [
  ['American Samoa', [-170.7, -14.3]],
  ['Guam', [144.8, 13.4]],
  ['New York', SITE_ORIGIN],
  ['the North Slope', [-156.8, 71.3]],
  ['the Aleutians, across 180°', ANTIMERIDIAN_ORIGIN],
];
const CONCAVE_PATH = '0,0 400,30 380,500 200,120 -60,420';

describe('calculateAreaM2', () => {
  it.each(ORIGINS)('agrees with GeographicLib in %s', (_name, origin) => {
    const ring = buildPath(CONCAVE_PATH, origin);

    expect(calculateErrorPercent(calculateAreaM2(ring), calculateReferenceAreaM2(ring))).toBeLessThan(0.001);
  });

  it('gives the same area in either winding', () => {
    expect(calculateAreaM2(buildSquare([0, 0], 20).reverse())).toBeCloseTo(400, 2);
  });

  it('ignores repeated and closing vertices', () => {
    expect(calculateAreaM2(buildPath('0,0 20,0 20,0 20,20 0,20 0,0 0,0'))).toBeCloseTo(400, 2);
  });

  it.each([0, 1, 2])('returns 0 for %i vertices', (vertexCount) => {
    expect(calculateAreaM2(buildSquare([0, 0], 20).slice(0, vertexCount))).toBe(0);
  });
});

describe('calculateLengthM', () => {
  it.each(ORIGINS)('agrees with GeographicLib in %s', (_name, origin) => {
    const line = buildPath(CONCAVE_PATH, origin);

    expect(calculateErrorPercent(calculateLengthM(line), calculateReferenceLengthM(line))).toBeLessThan(0.001);
  });
});

describe('calculatePerimeterM', () => {
  it('includes the closing edge', () => {
    expect(calculatePerimeterM(buildSquare([0, 0], 20))).toBeCloseTo(80, 4);
  });
});

describe('calculateBearingDeg', () => {
  it('measures clockwise from true north', () => {
    expect(calculateBearingDeg(SITE_ORIGIN, buildPosition([-50, 50]))).toBeCloseTo(315, 2);
  });
});

describe('findSelfIntersection', () => {
  it('returns the position of a crossing', () => {
    const [lon, lat] = buildPosition([10, 10]);

    expect(findSelfIntersection(buildPath('0,0 20,20 20,0 0,20'))).toEqual([
      expect.closeTo(lon, 7),
      expect.closeTo(lat, 7),
    ]);
  });

  it('finds a ring that touches itself at a vertex', () => {
    expect(findSelfIntersection(buildPath('0,0 20,0 10,10 20,20 0,20 10,10'))).not.toBeNull();
  });

  it('ignores repeated and closing vertices', () => {
    expect(findSelfIntersection(buildPath('0,0 20,0 20,0 20,20 0,20 0,0 0,0'))).toBeNull();
  });

  it('accepts a concave ring across the antimeridian', () => {
    expect(findSelfIntersection(buildPath(CONCAVE_PATH, ANTIMERIDIAN_ORIGIN))).toBeNull();
  });

  it('wraps the longitude of a crossing beyond the antimeridian', () => {
    const [lon] = findSelfIntersection(buildPath('0,0 80,80 80,0 0,80', ANTIMERIDIAN_ORIGIN));

    expect(lon).toBeCloseTo(-179.9995, 4);
  });

  it('agrees with plain @turf/kinks on random rings', () => {
    const gridPosition = fc.tuple(fc.nat(8), fc.nat(8));
    const rings = fc.array(gridPosition, { minLength: 4, maxLength: 9 }).map((ring) => normalizeRing(ring));

    fc.assert(
      fc.property(rings, (ring) => {
        fc.pre(ring.length > 3);
        const expected = kinks({ type: 'Polygon', coordinates: [closeRing(ring)] }).features.length > 0;
        expect(findSelfIntersection(ring) !== null).toBe(expected);
      }),
      { seed: 1, numRuns: 3000 },
    );
  });
});
