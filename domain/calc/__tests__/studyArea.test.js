import {
  buildPath,
  buildPolygon,
  buildSquare,
  calculateErrorPercent,
  calculateReferenceAreaM2,
  calculateReferenceLengthM,
} from '../../../dev/testing/siteGeometry.js';
import { calculateAreaInsideM2, calculateLengthInsideM } from '../studyArea.js';
import { SQUARE_METERS_PER_ACRE } from '../units.js';

const STUDY_AREA = buildPolygon(buildSquare([0, 0], 100));
const ANTIMERIDIAN_ORIGIN = [179.9999, 51.9];

function buildMultiPolygon(...rings) {
  return { type: 'MultiPolygon', coordinates: rings.map((ring) => buildPolygon(ring).coordinates) };
}

describe('calculateAreaInsideM2', () => {
  it('measures a 1-acre square with a 0.1-acre inclusion, both cut by the study area, within 0.001%', () => {
    const sideM = Math.sqrt(SQUARE_METERS_PER_ACRE);
    const inclusionSideM = Math.sqrt(SQUARE_METERS_PER_ACRE / 10);
    const shape = { coordinates: buildSquare([0, 0], sideM), holes: [buildSquare([30, 20], inclusionSideM)] };
    const studyArea = buildPolygon(buildPath('-10,-10 40,-10 40,80 -10,80'));
    const inclusionTopM = 20 + inclusionSideM;
    const expectedAreaM2 =
      calculateReferenceAreaM2(buildPath(`0,0 40,0 40,${sideM} 0,${sideM}`)) -
      calculateReferenceAreaM2(buildPath(`30,20 40,20 40,${inclusionTopM} 30,${inclusionTopM}`));

    const areaM2 = calculateAreaInsideM2(shape, studyArea);

    expect(calculateErrorPercent(areaM2, expectedAreaM2)).toBeLessThan(0.001);
  });

  it.each([
    ['is wholly inside', buildSquare([10, 10], 20), 400],
    ['is wholly outside', buildSquare([200, 10], 20), 0],
    ['surrounds the study area', buildSquare([-50, -50], 300), 10_000],
    ['equals the study area', buildSquare([0, 0], 100), 10_000],
    ['touches the study area from outside', buildSquare([100, 0], 100), 0],
  ])('measures a polygon that %s', (_description, coordinates, expectedAreaM2) => {
    expect(calculateAreaInsideM2({ coordinates }, STUDY_AREA)).toBeCloseTo(expectedAreaM2, 1);
  });

  it('measures a polygon across both arms of a concave study area', () => {
    const studyArea = buildPolygon(buildPath('0,-500 50,-500 50,500 40,500 40,-400 10,-400 10,500 0,500'));

    expect(calculateAreaInsideM2({ coordinates: buildSquare([-5, 0], 60) }, studyArea)).toBeCloseTo(1200, 1);
  });

  it('measures nothing within a hole of the study area', () => {
    const studyArea = buildPolygon(buildSquare([-500, -500], 1000), buildSquare([-100, -100], 200));

    expect(calculateAreaInsideM2({ coordinates: buildSquare([0, 0], 20) }, studyArea)).toBe(0);
  });

  it('subtracts a hole of the study area', () => {
    const studyArea = buildPolygon(buildSquare([0, 0], 100), buildSquare([15, 15], 10));

    expect(calculateAreaInsideM2({ coordinates: buildSquare([10, 10], 20) }, studyArea)).toBeCloseTo(300, 1);
  });

  it.each([
    ['touch', 100],
    ['overlap', 95],
  ])('counts the area once where two parcels %s', (_description, secondWestM) => {
    const studyArea = buildMultiPolygon(buildSquare([0, 0], 100), buildSquare([secondWestM, 0], 100));

    expect(calculateAreaInsideM2({ coordinates: buildSquare([90, 10], 20) }, studyArea)).toBeCloseTo(400, 1);
  });

  it('clips across the antimeridian', () => {
    const studyArea = buildPolygon(buildSquare([0, 0], 100, ANTIMERIDIAN_ORIGIN));
    const coordinates = buildSquare([90, 10], 20, ANTIMERIDIAN_ORIGIN);

    expect(calculateAreaInsideM2({ coordinates }, studyArea)).toBeCloseTo(200, 1);
  });
});

describe('calculateLengthInsideM', () => {
  it('measures a stream that leaves and re-enters the study area within 0.001%', () => {
    const stream = buildPath('20,10 60,20 140,40 140,60 60,80 -20,80');
    const expectedLengthM =
      calculateReferenceLengthM(buildPath('20,10 60,20 100,30')) +
      calculateReferenceLengthM(buildPath('100,70 60,80 0,80'));

    const lengthM = calculateLengthInsideM(stream, STUDY_AREA);

    expect(calculateErrorPercent(lengthM, expectedLengthM)).toBeLessThan(0.001);
  });

  it.each([
    ['crosses the whole study area in one segment', '-50,50 150,50', 100],
    ['is wholly inside', '10,10 40,10 40,50', 70],
    ['is wholly outside', '-50,50 -10,50', 0],
    ['follows an edge between its corners', '0,0 100,0', 100],
    ['touches a corner from outside', '-30,40 0,0 40,-30', 0],
  ])('measures a line that %s', (_description, path, expectedLengthM) => {
    expect(calculateLengthInsideM(buildPath(path), STUDY_AREA)).toBeCloseTo(expectedLengthM, 2);
  });

  it('counts the length once where two parcels overlap', () => {
    const studyArea = buildMultiPolygon(buildSquare([0, 0], 100), buildSquare([50, 0], 100));

    expect(calculateLengthInsideM(buildPath('-20,50 200,50'), studyArea)).toBeCloseTo(150, 2);
  });

  it('clips across the antimeridian', () => {
    const studyArea = buildPolygon(buildSquare([0, 0], 100, ANTIMERIDIAN_ORIGIN));

    expect(calculateLengthInsideM(buildPath('150,50 -50,50', ANTIMERIDIAN_ORIGIN), studyArea)).toBeCloseTo(100, 2);
  });
});
